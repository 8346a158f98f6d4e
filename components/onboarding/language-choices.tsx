import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceCard } from '@/components/ui/choice-card';
import { GroupLabel } from '@/components/ui/group-label';
import { LanguageSquare } from '@/components/ui/language-square';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useSetting, useUpdateSettings } from '@/hooks/use-settings';

/** Each language is named in itself, so that its speakers can find it. */
export const INTERFACE_LANGUAGE_SEGMENTS = [
  { value: 'en', label: 'English' },
  { value: 'tl', label: 'Tagalog' },
  { value: 'ja', label: '日本語' },
] as const;

/** The interface language and the language being learnt. */
export function LanguageChoices(): ReactElement {
  const { t } = useTranslation();
  const studyLanguage = useSetting('studyLanguage');
  const updateSettings = useUpdateSettings();
  return (
    <>
      <GroupLabel label={t('app.interfaceLanguage')} />
      <SegmentedControl
        label={t('app.interfaceLanguage')}
        segments={INTERFACE_LANGUAGE_SEGMENTS}
        value={useSetting('interfaceLanguage')}
        onChange={(interfaceLanguage) => updateSettings({ interfaceLanguage })}
      />
      <GroupLabel label={t('app.studyLanguage')} />
      <View role="radiogroup" aria-label={t('app.studyLanguage')} className="gap-3">
        {(['ja', 'tl'] as const).map((language) => (
          <ChoiceCard
            key={language}
            leading={<LanguageSquare language={language} />}
            title={t(`common.${language}`)}
            subtitle={t(`app.studyAids-${language}`)}
            isSelected={language === studyLanguage}
            onPress={() => updateSettings({ studyLanguage: language })}
          />
        ))}
      </View>
    </>
  );
}
