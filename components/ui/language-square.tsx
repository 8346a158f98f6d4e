import type { ReactElement } from 'react';

import type { Language } from '@/lib/language';

import { IconSquare } from './icon-square';

export function LanguageSquare({ language }: { language: Language }): ReactElement {
  return <IconSquare text={language.toUpperCase()} tone={language === 'ja' ? 'pink' : 'amber'} size={44} />;
}
