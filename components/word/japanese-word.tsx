import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from '@/components/ui/card';
import { FuriganaText } from '@/components/ui/furigana-text';
import { GroupLabel } from '@/components/ui/group-label';
import { Tag } from '@/components/ui/tag';
import { Typography } from '@/components/ui/typography';
import { openWord } from '@/hooks/navigation';
import { useReadingAids } from '@/hooks/use-settings';
import type { Entry } from '@/lib/dictionary/entry';
import { getKanaReading, getSpokenText } from '@/lib/dictionary/sense-text';
import type { JapaneseWordDetails } from '@/lib/dictionary/word-details';
import { getConjugationTable } from '@/lib/japanese/conjugation';
import { convertToRomaji, getSenseRomaji } from '@/lib/japanese/romaji';
import { getKatakanaGuide } from '@/lib/tagalog/pronunciation';

import { ExampleCard } from './example-card';
import { FormsTable } from './forms-table';
import { getHeadwordVariant } from './headword-variant';
import { MeaningRow } from './meaning-row';
import { WordHero } from './word-hero';

export function TranslationRow({ entry, index }: { entry: Entry; index: number }): ReactElement {
  const { t } = useTranslation();
  // The voice is what tells the verbs for one Japanese word apart: kumain and kainin for 食べる.
  const voice = entry.verb && entry.verb.affixClass !== 'none' ? t(`grammar.${entry.verb.voice}`) : null;
  const aids = useReadingAids().showsTagalogAids
    ? [getKatakanaGuide(entry.stressedTl, entry.labels), voice].filter(Boolean)
    : [];
  return (
    <MeaningRow
      index={index}
      spokenText={entry.tl}
      language="tl"
      onPress={() => openWord({ entryId: entry.id, japaneseWord: null })}
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Typography variant="heading" weight={500} className="shrink">
          {entry.stressedTl}
        </Typography>
        {entry.labels.map((label) => (
          <Tag key={label} label={t(`grammar.${label}`)} tone={label === 'vulgar' ? 'red' : 'neutral'} />
        ))}
        {entry.source === 'user' && <Tag label={t('dictionary.mine')} tone="violet" icon="person" />}
      </View>
      {aids.length > 0 && (
        <Typography variant="small" color="muted">
          {aids.join(' · ')}
        </Typography>
      )}
    </MeaningRow>
  );
}

/** Memoised, because scrolling past the hero changes only the screen's header. */
export const JapaneseWord = memo(function JapaneseWord({
  details,
  searchedForm,
}: {
  details: JapaneseWordDetails;
  searchedForm?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { showsJapaneseAids } = useReadingAids();
  const { entry, sense, translations, example } = details;
  const conjugationRows = getConjugationTable(sense).map(({ form, text, reading }) => ({
    label: t(`grammar.${form}`),
    cells: [{ text, note: showsJapaneseAids ? convertToRomaji(reading) : undefined }],
  }));
  return (
    <>
      <WordHero
        entry={entry}
        language="ja"
        spokenText={getSpokenText(sense)}
        grammarTags={sense.wordClass === 'expression' ? [] : [t(`grammar.${sense.wordClass}`)]}
      >
        <FuriganaText
          text={sense.ja}
          reading={getKanaReading(sense)}
          variant={getHeadwordVariant(sense.ja)}
          color="white"
          readingColor="white"
        />
        {showsJapaneseAids && <Typography color="white">{getSenseRomaji(sense)}</Typography>}
      </WordHero>
      <GroupLabel label={t('word.meanings')} />
      <ListCard>
        {translations.map((translation, index) => (
          <TranslationRow key={translation.id} entry={translation} index={index} />
        ))}
      </ListCard>
      {example && <ExampleCard example={example} leadingLanguage="ja" />}
      {conjugationRows.length > 0 && (
        <>
          <GroupLabel label={t('word.conjugations')} />
          <FormsTable rows={conjugationRows} searchedForm={searchedForm} />
        </>
      )}
    </>
  );
});
