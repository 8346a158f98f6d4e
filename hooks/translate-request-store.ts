import { create } from 'zustand';

import type { Direction } from '@/lib/language';

/** Text that another screen hands to the Translate tab. It can be too long for a route parameter. */
export interface TranslateRequest {
  text: string;
  direction: Direction;
  origin: 'typed' | 'scan';
}

/** Holds the request until the Translate tab takes it. */
export const useTranslateRequestStore = create<{ request: TranslateRequest | null }>(() => ({
  request: null,
}));
