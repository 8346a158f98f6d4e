import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpeakButton } from '@/components/ui/speak-button';
import type { SwipeButtonProps } from '@/components/ui/swipe-row';
import { Touchable } from '@/components/ui/touchable';
import { openWord } from '@/hooks/navigation';
import { useReadingAids } from '@/hooks/use-settings';
import { getSpokenText } from '@/lib/dictionary/sense-text';
import { findSense } from '@/lib/dictionary/word-reference';

import { EntrySummary, type EntrySummaryProps } from './entry-summary';

interface EntryRowProps extends EntrySummaryProps, SwipeButtonProps {
  /** The inflected form that found this row. */
  searchedForm?: string;
  /** Replaces the speak button, as part of the row's own button. */
  trailing?: ReactNode;
}

// Every keystroke renders this for a screenful of rows, so it avoids NativeWind's cost per element.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 8 },
  button: { flex: 1, minHeight: 60, justifyContent: 'center', paddingHorizontal: 16, paddingVertical: 8 },
});

/** A word in a list; a press opens its Word Detail. */
export function EntryRow({
  entry,
  japaneseWord = null,
  synonyms,
  query,
  showsPartOfSpeech,
  searchedForm,
  trailing,
  ...swipeButtonProps
}: EntryRowProps): ReactElement {
  const { showsJapaneseAids } = useReadingAids();
  const summary = <EntrySummary {...{ entry, japaneseWord, synonyms, query, showsPartOfSpeech }} />;
  const buttonProps = {
    ...swipeButtonProps,
    feedback: 'fill',
    onPress: () => openWord({ entryId: entry.id, japaneseWord }, searchedForm),
  } as const;

  if (trailing) {
    return (
      <Touchable {...buttonProps} className="min-h-[60px] flex-row items-center gap-2 px-4 py-2">
        <View className="flex-1">{summary}</View>
        {trailing}
      </Touchable>
    );
  }
  return (
    <View cssInterop={false} style={styles.row}>
      <Touchable {...buttonProps} cssInterop={false} style={styles.button}>
        {summary}
      </Touchable>
      <SpeakButton
        {...(showsJapaneseAids
          ? { text: getSpokenText(findSense(entry, japaneseWord)), language: 'ja' }
          : { text: entry.tl, language: 'tl' })}
      />
    </View>
  );
}
