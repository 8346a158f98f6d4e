import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconSquare } from '@/components/ui/icon-square';
import { Typography } from '@/components/ui/typography';

const TOPICS = {
  modelWritten: { icon: 'sparkles', tone: 'amber' },
  records: { icon: 'lock-closed', tone: 'green' },
  translation: { icon: 'language', tone: 'blue' },
  sensors: { icon: 'camera', tone: 'cyan' },
  ads: { icon: 'eye-off', tone: 'pink' },
  data: { icon: 'library', tone: 'violet' },
} as const;

export function AboutTopic({ topic }: { topic: keyof typeof TOPICS }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-start gap-3 p-4">
      <IconSquare {...TOPICS[topic]} size={36} />
      <View className="flex-1 gap-1">
        <Typography weight={500}>{t(`about.${topic}Title`)}</Typography>
        <Typography variant="small" color="secondary">
          {t(`about.${topic}`)}
        </Typography>
      </View>
    </View>
  );
}
