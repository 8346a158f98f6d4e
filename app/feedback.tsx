import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FeedbackForm } from '@/components/feedback/feedback-form';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export default function FeedbackRoute(): ReactElement {
  const { t } = useTranslation();
  const { type, word = '' } = useLocalSearchParams<{ type?: string; word?: string }>();
  return (
    <Screen>
      <ScreenHeader title={t('feedback.title')} />
      <FeedbackForm
        initialValues={{
          type: type === 'problem' ? 'problem' : 'missing-word',
          word: String(word),
          message: '',
        }}
      />
    </Screen>
  );
}
