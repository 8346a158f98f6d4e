import { create } from 'zustand';

import type { Language } from '@/lib/language';
import type { TranslationRecord } from '@/lib/translation/result';

export interface TextPair {
  /** The large text, for the other person. */
  text: string;
  language: Language;
  /** Its meaning, for the phone's owner. */
  sourceText: string;
  romaji?: string;
  /** Adds a caution for the reader: a translation can be wrong even when it is not marked approximate. */
  isMachineTranslation?: boolean;
}

interface Presentation {
  fullScreenPair: TextPair | null;
  sharedRecord: TranslationRecord | null;
}

/** What Full-screen View and Share display. The texts can be too long for route parameters. */
export const usePresentationStore = create<Presentation>(() => ({
  fullScreenPair: null,
  sharedRecord: null,
}));
