import type { Clock } from './clock';
import type { Databases } from './database';
import type { Device } from './device';
import type { Dictation } from './dictation';
import type { Display } from './display';
import type { Files } from './files';
import type { Network } from './network';
import type { Sharing } from './sharing';
import type { Speech } from './speech';
import type { TranslationExport } from './translation-export';
import type { Translator } from './translator';

/** Everything that needs a phone, a store or a server. Each entry point builds one and hands it to AppRoot. */
export interface Services {
  clock: Clock;
  databases: Databases;
  device: Device;
  dictation: Dictation;
  display: Display;
  files: Files;
  network: Network;
  sharing: Sharing;
  speech: Speech;
  translationExport: TranslationExport;
  translator: Translator;
}
