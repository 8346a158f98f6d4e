import type { Ads } from './ads';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Databases } from './database';
import type { Device } from './device';
import type { Dictation } from './dictation';
import type { Display } from './display';
import type { Files } from './files';
import type { Mail } from './mail';
import type { Network } from './network';
import type { Reminders } from './reminders';
import type { Camera, PhotoPicker, TextRecognizer } from './scanning';
import type { Sharing } from './sharing';
import type { Shortcuts } from './shortcuts';
import type { Speech } from './speech';
import type { TimePickerComponent } from './time-picker';
import type { TranslationExport } from './translation-export';
import type { Translator } from './translator';

/** Everything that needs a phone, a store or a server. Each entry point builds one and hands it to AppRoot. */
export interface Services {
  ads: Ads;
  billing: Billing;
  camera: Camera;
  clock: Clock;
  databases: Databases;
  device: Device;
  dictation: Dictation;
  display: Display;
  files: Files;
  mail: Mail;
  network: Network;
  photoPicker: PhotoPicker;
  reminders: Reminders;
  sharing: Sharing;
  shortcuts: Shortcuts;
  speech: Speech;
  textRecognizer: TextRecognizer;
  TimePicker: TimePickerComponent;
  translationExport: TranslationExport;
  translator: Translator;
}
