import type { TFunction } from 'i18next';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryRow } from '@/components/dictionary/entry-row';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { GroupLabel } from '@/components/ui/group-label';
import { Icon } from '@/components/ui/icon';
import { Typography } from '@/components/ui/typography';
import type { AffixClass, Entry } from '@/lib/dictionary/entry';
import { findExampleForm, getVerbColumns, type TagalogWordDetails } from '@/lib/dictionary/word-details';

import { ExampleCard } from './example-card';
import { FormsTable } from './forms-table';
import { getHeadwordVariant } from './headword-variant';
import { PronunciationGuide } from './pronunciation-guide';
import { SenseList } from './sense-list';
import { WordHero } from './word-hero';

const ASPECTS = ['infinitive', 'completed', 'ongoing', 'future'] as const;
const COLLAPSED_RELATED_COUNT = 6;

/** Writes an affix as grammars do: -um-, -in, mag-, pa-…-in. */
function formatAffix(affixClass: AffixClass): string {
  if (affixClass === 'um') return '-um-';
  if (affixClass === 'in' || affixClass === 'an') return `-${affixClass}`;
  return affixClass.includes('-') ? affixClass.replace('-', '-…-') : `${affixClass}-`;
}

function listGrammarTags({ verb, pos, root, labels }: Entry, t: TFunction): string[] {
  const hasAffix = verb !== null && verb.affixClass !== 'none';
  return [
    hasAffix ? t('word.affixVerb', { affix: formatAffix(verb.affixClass) }) : pos && t(`grammar.${pos}`),
    root && t('dictionary.derivationRoot', { root }),
    ...labels.map((label) => t(`grammar.${label}`)),
  ].filter((tag): tag is string => Boolean(tag));
}

function RelatedWords({ entry, relatedEntries }: TagalogWordDetails): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEntries = isExpanded ? relatedEntries : relatedEntries.slice(0, COLLAPSED_RELATED_COUNT);
  return (
    <>
      <GroupLabel label={t('word.sameRoot', { root: entry.root ?? entry.tl })} />
      <ListCard>
        {visibleEntries.map((relatedEntry) => (
          <EntryRow
            key={relatedEntry.id}
            entry={relatedEntry}
            showsPartOfSpeech
            trailing={<Icon name="chevron-forward" size={18} color="muted" />}
          />
        ))}
        {visibleEntries.length < relatedEntries.length && (
          <Button label={t('dictionary.seeAll')} variant="ghost" onPress={() => setIsExpanded(true)} />
        )}
      </ListCard>
    </>
  );
}

/** Memoised, because scrolling past the hero changes only the screen's header. */
export const TagalogWord = memo(function TagalogWord({
  details,
  searchedForm,
}: {
  details: TagalogWordDetails;
  searchedForm?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { entry, relatedEntries } = details;
  const verbColumns = getVerbColumns(details);
  return (
    <>
      <WordHero entry={entry} language="tl" spokenText={entry.tl} grammarTags={listGrammarTags(entry, t)}>
        <Typography role="heading" variant={getHeadwordVariant(entry.tl)} color="white">
          {entry.stressedTl}
        </Typography>
        <PronunciationGuide entry={entry} />
      </WordHero>
      <SenseList entry={entry} />
      {entry.variants.length > 0 && (
        <Typography variant="small" color="muted" className="px-1">
          {t('word.alsoWritten', { variants: entry.variants.join(', ') })}
        </Typography>
      )}
      {entry.example && (
        <ExampleCard example={entry.example} leadingLanguage="tl" highlightedForm={findExampleForm(entry)} />
      )}
      {verbColumns.length > 0 && (
        <>
          <GroupLabel label={t('word.verbForms')} />
          <FormsTable
            searchedForm={searchedForm}
            headings={[t('grammar.aspect'), ...verbColumns.map(({ voice }) => t(`grammar.${voice}`))]}
            rows={ASPECTS.map((aspect) => ({
              label: t(`grammar.${aspect}`),
              cells: verbColumns.map(({ forms }) => ({ text: forms[aspect] })),
            }))}
          />
        </>
      )}
      {relatedEntries.length > 0 && <RelatedWords {...details} />}
    </>
  );
});
