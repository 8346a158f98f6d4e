import { isJapaneseVerb } from '@/lib/japanese/conjugation';

import type { Auxiliary } from '../grammar/auxiliaries';
import type { ClauseEnding, ClauseForm } from '../grammar/conjunctions';
import type { JapaneseClause } from './context';
import {
  attach,
  deriveVerb,
  EMPTY_PHRASE,
  inflect,
  join,
  makeInflectable,
  type Inflectable,
  type Phrase,
} from './phrase';

const NEGATIVE_ICHIDAN_VERB = /([えけせてねべめれ]|でき|足り|[てで]い|出)ない$/;

function takesCopula({ wordClass }: Inflectable): boolean {
  return wordClass === 'noun' || wordClass === 'na-adjective' || wordClass === 'no-adjective';
}

/** Returns the negative of `predicate` as the adjective in ない that it is. */
function negate(predicate: Inflectable): Inflectable {
  return makeInflectable(inflect(predicate, 'negative'), 'i-adjective');
}

function endPolitely({ predicate, isNegated, isPast, mood }: JapaneseClause): Phrase {
  // ください is itself the request form of くれる.
  if (mood === 'request' && !isNegated && predicate.text.endsWith('くれる'))
    return replaceEnding(predicate, /くれる$/, 'ください');
  if (mood === 'request') {
    const verb = isJapaneseVerb(predicate)
      ? predicate
      : makeInflectable(join(inflect(predicate, 'adverbial'), 'する'), 'suru');
    return join(isNegated ? attach(inflect(verb, 'negative'), 'で') : inflect(verb, 'te'), 'ください');
  }
  if (mood === 'conjecture')
    return join(endPredicate({ body: EMPTY_PHRASE, predicate, isNegated, isPast, mood }, 'bare'), 'でしょう');
  if (mood === 'invitation') {
    return isNegated
      ? join(inflect(predicate, 'negative'), 'よう に しましょう')
      : inflect(predicate, 'politeVolitional');
  }
  // A dictionary adjective that is a negative verb conjugates as that verb: 眠れない, 眠れません.
  if (!isNegated && predicate.wordClass === 'i-adjective' && NEGATIVE_ICHIDAN_VERB.test(predicate.text))
    return replaceEnding(predicate, /ない$/, isPast ? 'ませんでした' : 'ません');
  // The copula is a word of its own in the reading.
  const word = takesCopula(predicate) ? { ...predicate, reading: `${predicate.reading} ` } : predicate;
  if (isNegated) return inflect(word, isPast ? 'politePastNegative' : 'politeNegative');
  return inflect(word, isPast ? 'politePast' : 'polite');
}

export function replaceEnding(phrase: Phrase, ending: RegExp, kana: string): Phrase {
  return {
    ...phrase,
    text: phrase.text.replace(ending, kana),
    reading: phrase.reading.replace(ending, kana),
  };
}

function endContinuatively({ predicate, isNegated }: JapaneseClause): Phrase {
  const isState = predicate.wordClass === 'past-verb' || /([てで]いる|ある|^いる)$/.test(predicate.text);
  if (!isNegated && takesCopula(predicate)) return attach(predicate, 'であり');
  if (!isNegated && predicate.wordClass === 'i-adjective') return inflect(predicate, 'adverbial');
  if (!isNegated && /[てで]いる$/.test(predicate.text)) return replaceEnding(predicate, /いる$/, 'おり');
  if (!isNegated && predicate.text.endsWith('ある')) return inflect(predicate, 'continuative');
  if (!isJapaneseVerb(predicate) || isState) {
    const word = isNegated ? negate(predicate) : predicate;
    return inflect(word, word.wordClass === 'i-adjective' && isNegated ? 'adverbial' : 'te');
  }
  if (!isNegated) return inflect(predicate, [...predicate.reading].length <= 2 ? 'te' : 'continuative');
  const stem = inflect(predicate, 'negativeStem');
  if (predicate.wordClass !== 'suru') return attach(stem, 'ず');
  return replaceEnding(stem, /し$/, 'せず');
}

function endPredicate(clause: JapaneseClause, form: ClauseForm): Phrase {
  const word = clause.isNegated ? negate(clause.predicate) : clause.predicate;
  const precedesNoun = form === 'nonPast' || (form === 'attributive' && !clause.isPast);
  if (precedesNoun && word.isPrenominal) return word;
  if (form === 'attributive' && precedesNoun && clause.body.text === '' && /^(大き|小さ)い$/.test(word.text))
    return replaceEnding(word, /い$/, 'な');
  switch (form) {
    case 'polite':
      return endPolitely(clause);
    case 'continuative':
      return endContinuatively(clause);
    case 'te':
      return inflect(word, 'te');
    case 'conditional':
      return takesCopula(word) ? inflect(word, 'conditional') : attach(inflect(word, 'past'), 'ら');
    case 'past':
      return inflect(word, 'past');
    case 'nonPast':
      return inflect(word, 'attributive');
    default:
      if (clause.isPast) return inflect(word, 'past');
      if (form === 'nominalized' && takesCopula(word)) return attach(word, 'である');
      if (form === 'attributive') return inflect(word, 'attributive');
      if (word.wordClass === 'past-verb') return inflect(word, 'progressive');
      return takesCopula(word) && form !== 'bare' ? attach(word, form === 'plain' ? 'だ' : 'な') : word;
  }
}

export function endClause(clause: JapaneseClause, form: ClauseForm): Phrase {
  return join(clause.body, endPredicate(clause, form));
}

export function applyEnding(clause: JapaneseClause, { form, suffix }: ClauseEnding): Phrase {
  return join(endClause(clause, form), suffix);
}

function getAuxiliaryBase(clause: JapaneseClause, { after, suffix }: Auxiliary): Phrase {
  // A state is 疲れた before a noun, and 疲れている before よう.
  const isState = clause.predicate.wordClass === 'past-verb' && !clause.isNegated;
  if ('clauseForm' in after)
    return endPredicate(
      isState ? { ...clause, predicate: deriveVerb(clause.predicate, 'progressive') } : clause,
      after.clauseForm,
    );
  const word = clause.isNegated ? negate(clause.predicate) : clause.predicate;
  const state =
    word.wordClass === 'past-verb' ? makeInflectable(inflect(word, 'progressive'), 'ichidan') : word;
  if (isJapaneseVerb(state) || after.verbForm === 'te' || after.verbForm === 'conditional')
    return inflect(state, after.verbForm);
  if (after.verbForm === 'negativeStem')
    return takesCopula(state) ? attach(state, 'で') : inflect(state, 'negativeStem');
  // An auxiliary that needs a verb gets ある: 静かでありたい.
  const verb = makeInflectable(
    attach(inflect(state, takesCopula(state) ? 'te' : 'adverbial'), 'ある'),
    'godan',
  );
  return suffix.startsWith(' ') && !takesCopula(state) ? state : inflect(verb, after.verbForm);
}

/** Adds `auxiliary` to the clause's predicate, which takes its negation inside. */
export function addAuxiliary(clause: JapaneseClause, auxiliary: Auxiliary): JapaneseClause {
  return {
    ...clause,
    predicate: makeInflectable(
      attach(getAuxiliaryBase(clause, auxiliary), auxiliary.suffix),
      auxiliary.wordClass,
    ),
    isNegated: auxiliary.isNegative ?? false,
    isPast: auxiliary.isPast ?? ('verbForm' in auxiliary.after && clause.isPast),
    mood: 'verbForm' in auxiliary.after ? clause.mood : 'statement',
  };
}
