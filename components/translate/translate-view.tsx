import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  View,
  type LayoutChangeEvent,
  type LayoutRectangle,
  type ScrollView,
} from 'react-native';

import { AD_STRIP_HEIGHT, AdSlot } from '@/components/ads/ad-slot';
import { DirectionToggle } from '@/components/ui/direction-toggle';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { ScreenScrollView } from '@/components/ui/screen';
import { useTranslateForm, type TranslateForm } from '@/hooks/use-translate-form';
import { containsJapanese } from '@/lib/japanese/kana';

import { DictionaryGlosses } from './dictionary-glosses';
import { OnlineConsentDialog } from './online-consent-dialog';
import { OtherInputTiles } from './other-inputs';
import { PackBanner } from './pack-banner';
import { ResultView } from './result-view';
import { TranslateInput } from './translate-input';
import { TranslationErrorView } from './translation-error-view';

/** The space kept below a new outcome's card, which the ad strip takes from the viewport. */
const REVEAL_MARGIN = AD_STRIP_HEIGHT + 12;

interface OutcomeProps {
  form: TranslateForm;
  /** Called once, with the frame of the result or error card in the scroll view. */
  onAppear(cardFrame: LayoutRectangle): void;
}

function Outcome({ form, onAppear }: OutcomeProps): ReactElement {
  const { state, retryTranslation } = form.task;
  const hasAppearedRef = useRef(false);
  const resultText = state.status === 'done' ? state.result.text : null;
  useEffect(() => {
    if (resultText) AccessibilityInfo.announceForAccessibility(resultText);
  }, [resultText]);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (!hasAppearedRef.current) onAppear(nativeEvent.layout);
    hasAppearedRef.current = true;
  }

  return (
    <>
      {state.status === 'done' && (
        <ResultView
          record={{ ...state.result, origin: form.origin, fileName: null }}
          onCardLayout={handleLayout}
        />
      )}
      {state.status === 'failed' && (
        <>
          <View onLayout={handleLayout}>
            <TranslationErrorView error={state.error} onRetry={retryTranslation} />
          </View>
          <DictionaryGlosses text={form.text} direction={form.direction} />
        </>
      )}
    </>
  );
}

export function TranslateView(): ReactElement {
  const { t } = useTranslation();
  const form = useTranslateForm();
  const { status } = form.task.state;
  const scrollRef = useRef<ScrollView>(null);
  const viewportHeightRef = useRef(0);

  /** Scrolls to the card's bottom edge, or to its top edge when it is taller than the viewport. */
  function revealOutcome({ y, height }: LayoutRectangle): void {
    const bottomAlignedOffset = y + height + REVEAL_MARGIN - viewportHeightRef.current;
    scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(y, bottomAlignedOffset)) });
  }

  return (
    <>
      <ScreenScrollView
        ref={scrollRef}
        onLayout={({ nativeEvent }) => {
          // The tallest layout is the one without the keyboard, which is closing when a result appears.
          viewportHeightRef.current = Math.max(viewportHeightRef.current, nativeEvent.layout.height);
        }}
      >
        <DirectionToggle direction={form.direction} onChange={form.changeDirection} />
        {status !== 'failed' && <PackBanner />}
        <TranslateInput form={form} />
        {form.direction === 'tl-ja' && containsJapanese(form.text) && (
          <NoticeBanner
            tone="blue"
            icon="swap-horizontal"
            title={t('common.looksJapanese')}
            message={t('translate.switchHint')}
            action={{ label: t('common.switch'), onPress: () => form.submitText('ja-tl') }}
          />
        )}
        {(status === 'done' || status === 'failed') && (
          <Outcome key={status + form.text} form={form} onAppear={revealOutcome} />
        )}
        {(status === 'idle' || status === 'awaitingConsent') && <OtherInputTiles />}
        <OnlineConsentDialog
          isVisible={status === 'awaitingConsent'}
          onConfirm={form.task.translateOnline}
          onCancel={form.task.resetTranslation}
        />
      </ScreenScrollView>
      {status === 'done' && <AdSlot />}
    </>
  );
}
