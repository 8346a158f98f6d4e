import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeroPanel } from '@/components/ui/hero-panel';
import { SpeakButton } from '@/components/ui/speak-button';
import { Tag } from '@/components/ui/tag';
import { useSetting } from '@/hooks/use-settings';
import { CATEGORY_NAMES } from '@/lib/dictionary/categories';
import type { Entry } from '@/lib/dictionary/entry';
import type { Language } from '@/lib/language';

interface WordHeroProps {
  entry: Entry;
  language: Language;
  spokenText: string;
  /** Shown before the category. */
  grammarTags: string[];
  /** The headword and its pronunciation. */
  children: ReactNode;
}

export function WordHero({
  entry,
  language,
  spokenText,
  grammarTags,
  children,
}: WordHeroProps): ReactElement {
  const { t } = useTranslation();
  const interfaceLanguage = useSetting('interfaceLanguage');
  const tags = entry.categoryId
    ? [...grammarTags, CATEGORY_NAMES[entry.categoryId][interfaceLanguage]]
    : grammarTags;
  return (
    <HeroPanel className="gap-3 py-5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">{children}</View>
        <SpeakButton text={spokenText} language={language} variant="onHero" size={56} />
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {entry.source === 'user' && <Tag tone="onHero" icon="person" label={t('dictionary.mine')} />}
        {tags.map((label) => (
          <Tag key={label} tone="onHero" label={label} />
        ))}
      </View>
    </HeroPanel>
  );
}
