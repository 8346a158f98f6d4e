import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SpeakButton } from '@/components/ui/speak-button';
import { SpeechRateControl } from '@/components/word/speech-rate-control';
import { useSetting, useUpdateSettings } from '@/hooks/use-settings';
import type { Language } from '@/lib/language';
import { DAILY_GOALS } from '@/lib/settings';

import { ReminderSetting } from './reminder-setting';

const SPEECH_SAMPLES: Record<Language, string> = {
  tl: 'Magandang araw po. Kumusta kayo?',
  ja: 'こんにちは。おげんきですか。',
};

export function StudySettings(): ReactElement {
  const { t } = useTranslation();
  const studyLanguage = useSetting('studyLanguage');
  const dailyGoal = useSetting('dailyGoal');
  const updateSettings = useUpdateSettings();
  const goalSegments = DAILY_GOALS.map((count) => ({
    value: count,
    label: String(count),
    accessibilityLabel: t('settings.goalWords', { count }),
  }));
  return (
    <ListCard>
      <View>
        <ListRow icon="speedometer" tone="blue" title={t('speech.speed')}>
          <SpeakButton text={SPEECH_SAMPLES[studyLanguage]} language={studyLanguage} />
        </ListRow>
        <View className="-mt-1 px-4 pb-3">
          <SpeechRateControl sampleText={SPEECH_SAMPLES[studyLanguage]} language={studyLanguage} />
        </View>
      </View>
      <View>
        <ListRow
          icon="flag"
          tone="green"
          title={t('settings.dailyGoal')}
          value={t('settings.goalWords', { count: dailyGoal })}
        />
        <View className="-mt-1 px-4 pb-3">
          <SegmentedControl
            isInset
            label={t('settings.dailyGoal')}
            segments={goalSegments}
            value={dailyGoal}
            onChange={(goal) => updateSettings({ dailyGoal: goal })}
          />
        </View>
      </View>
      <ReminderSetting />
    </ListCard>
  );
}
