import TextRecognition from '@react-native-ml-kit/text-recognition';
import { Platform } from 'react-native';

import { textRecognizer } from './text-recognizer';

const PHOTO = { uri: 'file:///photo.jpg', width: 300, height: 400, orientation: 6 } as const;
const elements = [{ text: 'salamat', frame: { left: 10, top: 20, width: 100, height: 30 } }, { text: 'po' }];
const recognize = jest.spyOn(TextRecognition, 'recognize').mockResolvedValue({
  text: 'salamat po',
  blocks: [
    {
      text: 'salamat po',
      recognizedLanguages: [],
      lines: [{ text: 'salamat po', recognizedLanguages: [], elements }],
    },
  ],
});

test('uses the model that reads both scripts', async () => {
  await textRecognizer.recognizeText(PHOTO);
  expect(recognize).toHaveBeenCalledWith(PHOTO.uri, 'Japanese');
});

test.each([
  ['ios', { x: 250, y: 10, width: 30, height: 100 }],
  ['android', { x: 10, y: 20, width: 100, height: 30 }],
] as const)('returns the elements that have a frame, upright, on %s', async (platform, box) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(await textRecognizer.recognizeText(PHOTO)).toEqual([[[{ text: 'salamat', box }]]]);
});
