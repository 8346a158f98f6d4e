import { LINKS } from '../grammar/links';
import { getHeadLexeme, getHeadWord, type Phrase, type Predicate } from '../tree';

function addAlready(predicate: Predicate): Predicate {
  return { ...predicate, clitics: [...predicate.clitics, 'na'] };
}

function convertToSince(dependent: Phrase, start: Phrase): Phrase {
  return dependent === start ? { ...start, link: LINKS.since } : dependent;
}

/** 日本に来て3年だ or 3年になる is "Tatlong taon na mula nang dumating ako sa Japan". */
export function restructureElapsedTime(phrase: Phrase): Phrase | null {
  const { predicate, dependents } = phrase;
  // 歩いて10分 tells how far, not how long ago.
  const sequence = dependents.find(
    (dependent) =>
      dependent.link === LINKS.after ||
      (dependent.link === LINKS.sequence && !/^(歩く|走る)$/.test(getHeadWord(dependent).lemma)),
  );
  if (predicate && sequence && getHeadLexeme(phrase).kind === 'duration' && sequence.category === 'verb') {
    return {
      ...phrase,
      predicate: addAlready(predicate),
      dependents: dependents.map((dependent) => convertToSince(dependent, sequence)),
    };
  }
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
  if (!sequence) return null;
  const others = dependents.slice(0, -1).map((dependent) => convertToSince(dependent, sequence));
  return {
    ...duration,
    marker: null,
    link: phrase.link,
    isAdnominal: phrase.isAdnominal,
    predicate: addAlready(predicate),
    dependents: [...others, ...duration.dependents],
  };
}
