import TextRecognition, { TextRecognitionScript, type Frame } from '@react-native-ml-kit/text-recognition';
import { Platform } from 'react-native';

import { orientBox, type Box } from '@/lib/scan/geometry';
import type { Photo, TextRecognizer } from '@/lib/services/scanning';

/** ML Kit measures in the stored pixels on iOS, and in the upright photo on Android. */
function convertFrame({ left, top, width, height }: Frame, photo: Photo): Box {
  return orientBox({ x: left, y: top, width, height }, Platform.OS === 'ios' ? photo.orientation : 1, photo);
}

export const textRecognizer: TextRecognizer = {
  async recognizeText(photo) {
    // The Japanese model reads Latin script too, so the user need not choose a language.
    const { blocks } = await TextRecognition.recognize(photo.uri, TextRecognitionScript.JAPANESE);
    return blocks.map(({ lines }) =>
      lines.map(({ elements }) =>
        elements.flatMap(({ text, frame }) => (frame ? [{ text, box: convertFrame(frame, photo) }] : [])),
      ),
    );
  },
};
