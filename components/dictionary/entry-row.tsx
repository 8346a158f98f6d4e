import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HighlightedText } from '@/components/ui/highlighted-text';
import { SpeakButton } from '@/components/ui/speak-button';
import type { SwipeButtonProps } from '@/components/ui/swipe-row';
import { Tag } from '@/components/ui/tag';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { openWord } from '@/hooks/navigation';
import { useReadingAids } from '@/hooks/use-settings';
import type { Entry, Sense } from '@/lib/dictionary/entry';
import { getKanaReading, getSpokenText } from '@/lib/dictionary/sense-text';
import { findSense } from '@/lib/dictionary/word-reference';
import { getSenseRomaji } from '@/lib/japanese/romaji';
import { getKatakanaGuide } from '@/lib/tagalog/pronunciation';

interface EntryRowProps extends SwipeButtonProps {
  entry: Entry;
  /** Leads the row with this sense of `entry`. */
  japaneseWord?: string | null;
  /** The other Tagalog entries for `japaneseWord`. */
  synonyms?: readonly Entry[];
  /** Highlighted in the headword. */
  query?: string;
  /** The inflected form that found this row. */
  searchedForm?: string;
  showsPartOfSpeech?: boolean;
  /** Replaces the speak button, as part of the row's own button. */
  trailing?: ReactNode;
}

/** "びょういん · byōin"; a kana word needs only its romaji. */
function formatReading(sense: Sense): string {
  const kana = getKanaReading(sense);
  return [kana !== sense.ja && kana, getSenseRomaji(sense)].filter(Boolean).join(' · ');
}

function ReadingAid({ text }: { text: string | null }): ReactElement | null {
  if (!text) return null;
  return (
    <Typography variant="small" color="muted" className="shrink">
      {text}
    </Typography>
  );
}

/** A word in a list; a press opens its Word Detail. */
export function EntryRow({
  entry,
  japaneseWord = null,
  synonyms = [],
  query,
  searchedForm,
  showsPartOfSpeech,
  trailing,
  ...swipeButtonProps
}: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { showsJapaneseAids, showsTagalogAids } = useReadingAids();
  const sense = findSense(entry, japaneseWord);
  const isJapaneseFirst = japaneseWord !== null;
  const japaneseAid = showsJapaneseAids ? formatReading(sense) : null;
  const tagalogAid =
    showsTagalogAids && synonyms.length === 0 ? getKatakanaGuide(entry.stressedTl, entry.labels) : null;
  const tagalogText = [entry, ...synonyms].map(({ stressedTl }) => stressedTl).join(', ');
  const japaneseText =
    isJapaneseFirst || showsJapaneseAids ? sense.ja : entry.senses.map(({ ja }) => ja).join('、');

  return (
    <View className="flex-row items-center">
      <Touchable
        {...swipeButtonProps}
        feedback="fill"
        onPress={() => openWord({ entryId: entry.id, japaneseWord }, searchedForm)}
        className="min-h-[60px] flex-1 flex-row items-center gap-2 px-4 py-2"
      >
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <HighlightedText
              variant="strong"
              className="shrink"
              text={isJapaneseFirst ? japaneseText : tagalogText}
              query={query}
            />
            <ReadingAid text={isJapaneseFirst ? japaneseAid : tagalogAid} />
            {showsPartOfSpeech && entry.pos && <Tag label={t(`grammar.${entry.pos}`)} />}
            {entry.labels.includes('vulgar') && <Tag label={t('grammar.vulgar')} tone="red" />}
            {[entry, ...synonyms].some(({ source }) => source === 'user') && (
              <Tag label={t('dictionary.mine')} tone="violet" icon="person" />
            )}
          </View>
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Typography color="secondary" className="shrink">
              {isJapaneseFirst ? tagalogText : japaneseText}
            </Typography>
            <ReadingAid text={isJapaneseFirst ? tagalogAid : japaneseAid} />
          </View>
        </View>
        {trailing}
      </Touchable>
      {!trailing && (
        <View className="pr-2">
          <SpeakButton
            {...(showsJapaneseAids
              ? { text: getSpokenText(sense), language: 'ja' }
              : { text: entry.tl, language: 'tl' })}
          />
        </View>
      )}
    </View>
  );
}
