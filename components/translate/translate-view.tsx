import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { AdSlot } from '@/components/ads/ad-slot';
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

/** How much of a new result is scrolled into view: a card of three lines with its actions, above the ad strip. */
const REVEALED_HEIGHT = 380;

interface OutcomeProps {
  form: TranslateForm;
  /** Called once, with the outcome's offset in the scroll view. */
  onAppear(offset: number): void;
}

function Outcome({ form, onAppear }: OutcomeProps): ReactElement {
  const { state, retryTranslation } = form.task;
  const hasAppearedRef = useRef(false);
  const resultText = state.status === 'done' ? state.result.text : null;
  useEffect(() => {
    if (resultText) AccessibilityInfo.announceForAccessibility(resultText);
  }, [resultText]);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (!hasAppearedRef.current) onAppear(nativeEvent.layout.y);
    hasAppearedRef.current = true;
  }

  return (
    <View onLayout={handleLayout} className="gap-3">
      {state.status === 'done' && (
        <ResultView record={{ ...state.result, origin: form.origin, fileName: null }} />
      )}
      {state.status === 'failed' && (
        <>
          <TranslationErrorView error={state.error} onRetry={retryTranslation} />
          <DictionaryGlosses text={form.text} direction={form.direction} />
        </>
      )}
    </View>
  );
}

export function TranslateView(): ReactElement {
  const { t } = useTranslation();
  const form = useTranslateForm();
  const { status } = form.task.state;
  const scrollRef = useRef<ScrollView>(null);
  const viewportHeightRef = useRef(0);

  function revealOutcome(offset: number): void {
    scrollRef.current?.scrollTo({
      y: Math.max(0, Math.min(offset, offset + REVEALED_HEIGHT - viewportHeightRef.current)),
    });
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
