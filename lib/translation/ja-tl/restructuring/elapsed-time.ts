import { LINKS } from '../grammar/links';
import { getHeadLexeme, getHeadWord, type Phrase } from '../tree';

/** 日本に来て3年になる is "Tatlong taon na mula nang dumating ako sa Japan". */
export function restructureElapsedTime(phrase: Phrase): Phrase | null {
  const { predicate, dependents } = phrase;
  const duration = dependents[dependents.length - 1];
  const isElapsing =
    /^(なる|経つ|たつ|経過する|過ぎる)$/.test(getHeadWord(phrase).lemma) && predicate?.layers.length === 1;
  if (
    !predicate ||
    !isElapsing ||
    !duration ||
    getHeadLexeme(duration).kind !== 'duration' ||
    predicate.layers[0].isNegative
  )
    return null;
  const start = dependents.find(({ link }) => link === LINKS.sequence || link === LINKS.after);
  if (!start) return null;
  const others = dependents
    .slice(0, -1)
    .map((dependent) => (dependent === start ? { ...start, link: LINKS.since } : dependent));
  return {
    ...duration,
    marker: null,
    link: phrase.link,
    isAdnominal: phrase.isAdnominal,
    predicate: { ...predicate, clitics: [...predicate.clitics, 'na'] },
    dependents: [...others, ...duration.dependents],
  };
}
