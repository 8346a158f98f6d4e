import { LINKS } from '../grammar/links';
import {
  getHeadLexeme,
  getHeadWord,
  hasNegation,
  replaceDependent,
  type Phrase,
  type Predicate,
} from '../tree';

function addAlready(predicate: Predicate): Predicate {
  return { ...predicate, clitics: [...predicate.clitics, 'na'] };
}

const ELAPSING_VERBS = /^(なる|経つ|たつ|経過する|過ぎる)$/;
/** 歩いて10分 tells how far, not how long ago. */
const TRAVEL_VERBS = /^(歩く|走る)$/;

function isDuration(phrase: Phrase): boolean {
  return getHeadLexeme(phrase).kind === 'duration' || getHeadLexeme(phrase).tl === 'gaano katagal';
}

function isStartingEvent(phrase: Phrase): boolean {
  return (
    phrase.link === LINKS.after ||
    (phrase.link === LINKS.sequence && !TRAVEL_VERBS.test(getHeadWord(phrase).lemma))
  );
}

/** 日本に来て3年だ or 3年になる is "Tatlong taon na mula nang dumating ako sa Japan". */
export function restructureElapsedTime(phrase: Phrase): Phrase | null {
  const { predicate } = phrase;
  const start = phrase.dependents.find(isStartingEvent);
  if (!predicate || !start) return null;
  const { dependents } = replaceDependent(phrase, start, { ...start, link: LINKS.since });
  if (isDuration(phrase) && start.category === 'verb')
    return { ...phrase, predicate: addAlready(predicate), dependents };

  const duration = dependents[dependents.length - 1];
  const isElapsing =
    ELAPSING_VERBS.test(getHeadWord(phrase).lemma) &&
    predicate.layers.length === 1 &&
    !hasNegation(predicate);
  if (!isElapsing || !duration || !isDuration(duration)) return null;
  return {
    ...duration,
    marker: null,
    link: phrase.link,
    isAdnominal: phrase.isAdnominal,
    predicate: addAlready(predicate),
    dependents: [...dependents.slice(0, -1), ...duration.dependents],
  };
}
