import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/action-bar';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ToastClearance } from '@/components/ui/toast-clearance';
import { useFavourite } from '@/hooks/use-favourite';
import { useSetting } from '@/hooks/use-settings';
import { useTextActions } from '@/hooks/use-text-actions';
import {
  formatWordText,
  getDetailsReference,
  getSpokenHeadword,
  type WordDetails,
} from '@/lib/dictionary/word-details';

import { SpeechRateControl } from './speech-rate-control';

/** The bar's height until large text wraps it. */
const SINGLE_ROW_HEIGHT = 61;

export function WordActionBar({ details }: { details: WordDetails }): ReactElement {
  const { t } = useTranslation();
  const { copyText, shareText } = useTextActions();
  const { isFavourite, toggleFavourite } = useFavourite(getDetailsReference(details));
  const speechRate = useSetting('speechRate');
  const [isSpeedSheetVisible, setIsSpeedSheetVisible] = useState(false);
  return (
    <>
      <ToastClearance clearedHeight={SINGLE_ROW_HEIGHT}>
        <ActionBar
          actions={[
            {
              icon: isFavourite ? 'heart' : 'heart-outline',
              color: isFavourite ? 'pink' : undefined,
              label: t('word.favourite'),
              isSelected: isFavourite,
              onPress: toggleFavourite,
            },
            {
              icon: 'copy-outline',
              label: t('common.copy'),
              onPress: () => copyText(formatWordText(details)),
            },
            {
              icon: 'share-social-outline',
              label: t('common.share'),
              onPress: () => shareText(formatWordText(details)),
            },
            {
              icon: 'speedometer-outline',
              label: t('speech.speedValue', { rate: speechRate }),
              onPress: () => setIsSpeedSheetVisible(true),
            },
          ]}
        />
      </ToastClearance>
      <BottomSheet
        isVisible={isSpeedSheetVisible}
        title={t('speech.speed')}
        onClose={() => setIsSpeedSheetVisible(false)}
      >
        <SpeechRateControl language={details.language} sampleText={getSpokenHeadword(details)} />
      </BottomSheet>
    </>
  );
}
