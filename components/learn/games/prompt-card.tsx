import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/components/ui/class-names';
import { HeroPanel } from '@/components/ui/hero-panel';
import { Typography } from '@/components/ui/typography';
import { getHeadwordVariant } from '@/components/word/headword-variant';
import { useIsTablet } from '@/hooks/use-is-tablet';
import type { Entry } from '@/lib/dictionary/entry';
import type { Language } from '@/lib/language';
import { getWordText } from '@/lib/study/word-text';

import { WordText } from './word-text';

export function InstructionLabel({ instruction }: { instruction: string }): ReactElement {
  return (
    <View className="max-w-full self-start rounded-2xl bg-primary-deep px-3 py-1.5">
      <Typography role="heading" variant="label" color="white">
        {instruction}
      </Typography>
    </View>
  );
}

export function PromptWord({ entry, language }: { entry: Entry; language: Language }): ReactElement {
  const isTablet = useIsTablet();
  return (
    <WordText
      entry={entry}
      language={language}
      variant={isTablet ? 'displayLarge' : getHeadwordVariant(getWordText(entry, language))}
      isCentered={isTablet}
      color="white"
      showsPartOfSpeech
    />
  );
}

interface PromptCardProps {
  instruction: string;
  /** Audio buttons. They move below a word that is too long to share the row. */
  controls: ReactNode;
  className?: string;
  children: ReactNode;
}

/** On a tablet, the word is centred above its controls. */
export function PromptCard({ instruction, controls, className, children }: PromptCardProps): ReactElement {
  return (
    <HeroPanel className={mergeClassNames('gap-3 p-5 md:p-8', className)}>
      <InstructionLabel instruction={instruction} />
      <View className="min-h-[72px] flex-row flex-wrap content-center items-center justify-end gap-2 md:min-h-40 md:grow md:flex-col md:flex-nowrap md:justify-center md:gap-5">
        <View className="max-w-full grow md:grow-0">{children}</View>
        <View className="flex-row items-center gap-2">{controls}</View>
      </View>
    </HeroPanel>
  );
}
