import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HighlightedText } from '@/components/ui/highlighted-text';
import { Typography } from '@/components/ui/typography';
import { useReadingAids } from '@/hooks/use-settings';
import type { Entry, Sense } from '@/lib/dictionary/entry';
import { getKanaReading } from '@/lib/dictionary/sense-text';
import { findSense } from '@/lib/dictionary/word-reference';
import { getSenseRomaji } from '@/lib/japanese/romaji';
import { getKatakanaGuide } from '@/lib/tagalog/pronunciation';

import { EntryTags } from './entry-tags';

export interface EntrySummaryProps {
  entry: Entry;
  /** Leads the row with this sense of `entry`. */
  japaneseWord?: string | null;
  /** The other Tagalog entries for `japaneseWord`. */
  synonyms?: readonly Entry[];
  /** Highlighted in the headword. */
  query?: string;
  showsPartOfSpeech?: boolean;
}

// Every keystroke renders this for a screenful of rows, so it avoids NativeWind's cost per element.
const styles = StyleSheet.create({
  headwordLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  meaningLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  text: { flexShrink: 1 },
});

/** "びょういん · byōin"; a kana word needs only its romaji. */
function formatReading(sense: Sense): string {
  const kana = getKanaReading(sense);
  return [kana !== sense.ja && kana, getSenseRomaji(sense)].filter(Boolean).join(' · ');
}

function ReadingAid({ text }: { text: string | null }): ReactElement | null {
  if (!text) return null;
  return (
    <Typography variant="small" color="muted" style={styles.text}>
      {text}
    </Typography>
  );
}

/** The two lines of a word in a list: its headword and its meaning, each with its reading aid. */
export function EntrySummary({
  entry,
  japaneseWord = null,
  synonyms = [],
  query,
  showsPartOfSpeech,
}: EntrySummaryProps): ReactElement {
  const { showsJapaneseAids, showsTagalogAids } = useReadingAids();
  const sense = findSense(entry, japaneseWord);
  const isJapaneseFirst = japaneseWord !== null;
  const tagalogEntries = [entry, ...synonyms];
  const japaneseAid = showsJapaneseAids ? formatReading(sense) : null;
  const tagalogAid =
    showsTagalogAids && synonyms.length === 0 ? getKatakanaGuide(entry.stressedTl, entry.labels) : null;
  const tagalogText = tagalogEntries.map(({ stressedTl }) => stressedTl).join(', ');
  const japaneseText =
    isJapaneseFirst || showsJapaneseAids ? sense.ja : entry.senses.map(({ ja }) => ja).join('、');

  return (
    <>
      <View cssInterop={false} style={styles.headwordLine}>
        <HighlightedText
          variant="strong"
          style={styles.text}
          text={isJapaneseFirst ? japaneseText : tagalogText}
          query={query}
        />
        <ReadingAid text={isJapaneseFirst ? japaneseAid : tagalogAid} />
        <EntryTags
          partOfSpeech={showsPartOfSpeech ? entry.pos : null}
          isVulgar={entry.labels.includes('vulgar')}
          isUserWord={tagalogEntries.some(({ source }) => source === 'user')}
        />
      </View>
      <View cssInterop={false} style={styles.meaningLine}>
        <Typography color="secondary" style={styles.text}>
          {isJapaneseFirst ? tagalogText : japaneseText}
        </Typography>
        <ReadingAid text={isJapaneseFirst ? tagalogAid : japaneseAid} />
      </View>
    </>
  );
}
