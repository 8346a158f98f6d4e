import type { Box, ExifOrientation, Size } from '@/lib/scan/geometry';

/** `width` and `height` are those of the upright photo. */
export interface Photo extends Size {
  uri: string;
  /** How the file's pixels are stored. */
  orientation: ExifOrientation;
}

export interface CameraHandle {
  takePhoto(): Promise<Photo>;
}

export interface CameraPreviewProps {
  isLightOn: boolean;
  /** Called once the camera can take a photo. */
  onReady(handle: CameraHandle): void;
  onError(): void;
}

export interface Camera {
  /** Fills its parent, and holds the camera for as long as it is mounted. */
  Preview: React.ComponentType<CameraPreviewProps>;
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt, unless the user has already decided. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
}

export interface PhotoPicker {
  /** Resolves to null when the user cancels. */
  pickPhoto(): Promise<Photo | null>;
}

/** A Latin word or a stretch of Japanese; `box` is in the pixels of the upright photo. */
export interface RecognizedElement {
  text: string;
  box: Box;
}

export type RecognizedLine = RecognizedElement[];
export type RecognizedBlock = RecognizedLine[];

export interface TextRecognizer {
  /** Reads Latin and Japanese text, on the device. */
  recognizeText(photo: Photo): Promise<RecognizedBlock[]>;
}
