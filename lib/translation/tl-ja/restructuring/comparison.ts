// mas and kasing-: Japanese marks the favoured side or the standard, and leaves the adjective as it is.
import {
  getPronoun,
  getSubject,
  hasClass,
  isAnimate,
  isQuestionPhrase,
  listDependents,
} from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import { isNegated } from '../analysis/negation';
import type { Clause, Dependent, Head, NounPhrase } from '../analysis/tree';
import { findSubordinate, getPredicateWord, hasPreposition } from '../clause-queries';
import { MORE } from '../grammar/adverbs';
import { THAN } from '../grammar/conjunctions';
import { DESIRE, PREFERENCE } from '../grammar/modals';
import { WHICH_OF_TWO } from '../grammar/nouns';
import { KAYSA } from '../grammar/prepositions';
import { createTable } from '../grammar/table';
import type { LexiconSense } from '../lexicon/store';
import { removeDependents, replaceDependent, type Rewrite } from './editing';

const EQUATIVE_PREFIX = /^(同じくらい|おなじ ?くらい ?)/;

const AGE_COMPARATIVES = createTable<LexiconSense>({
  matanda: { ja: '年上', reading: 'としうえ', wordClass: 'no-adjective', particle: null },
  bata: { ja: '年下', reading: 'としした', wordClass: 'no-adjective', particle: null },
});

function findComparative(clause: Clause): Dependent | undefined {
  return listDependents(clause, 'adverb').find(({ adverb }) => adverb.rule === MORE);
}

/** Makes sino or alin ask about two things. Any other phrase is returned as it is. */
export function askWhichOfTwo(phrase: NounPhrase): NounPhrase {
  const { head } = phrase;
  if (head.type !== 'grammatical' || !/^(sino|alin)$/.test(head.noun.span.key)) return phrase;
  const rule = { ...WHICH_OF_TWO, semanticClass: head.noun.rule.semanticClass };
  return { ...phrase, head: { ...head, noun: { ...head.noun, rule } } };
}

/** Whether the subject is compared with another thing, rather than with itself at another time or place. */
function comparesSubject(clause: Clause, subject: NounPhrase): boolean {
  if (isQuestionPhrase(subject)) return true;
  const hasSetting = clause.dependents.some(
    (each) =>
      each.type === 'subordinate' ||
      (each.type === 'modal' && !each.modal.rule.isEvidential) ||
      each.type === 'coordinate' ||
      (each.type === 'oblique' && !hasClass(each.phrase, 'person')),
  );
  const changes = clause.enclitics.some((enclitic) => /^(na|pa|sana)$/.test(enclitic));
  return !hasSetting && !changes && !getPronoun(subject)?.person && !hasClass(subject, 'body', 'illness');
}

/** "Mas mura ito" and "Mas gusto ko ang tsaa" → これの方が安い, お茶の方が好き. */
export const markPreferredSubject: Rewrite = (clause) => {
  const { predicate } = clause;
  const comparative = findComparative(clause);
  const subject = listDependents(clause, 'argument').find((each) => each.phrase === getSubject(clause));
  if (!comparative || !subject || isNegated(clause)) return undefined;
  const hasStandard = hasPreposition(clause, KAYSA);
  const isPreference = predicate.type === 'modal' && predicate.modal.rule === DESIRE;
  const isComparison =
    predicate.type === 'adjective' && !hasStandard && comparesSubject(clause, subject.phrase);
  if (!isPreference && !isComparison) return undefined;
  const compared = askWhichOfTwo(subject.phrase);
  const phrase =
    isQuestionPhrase(compared) && !isPreference
      ? compared
      : { ...compared, isFocused: true, enclitics: ['mas'] };
  return removeDependents(replaceDependent(clause, subject, { ...subject, phrase }), comparative);
};

/** "Mas gusto kong maglakad" prefers the action, and does not want more of it. */
export const readAsPreference: Rewrite = (clause) => {
  const comparative = findComparative(clause);
  const desire = comparative && clause.dependents[clause.dependents.indexOf(comparative) + 1];
  if (!comparative || desire?.type !== 'modal' || desire.modal.rule !== DESIRE) return undefined;
  const preference: Dependent = { ...desire, modal: { ...desire.modal, rule: PREFERENCE } };
  return removeDependents(replaceDependent(clause, desire, preference), comparative);
};

/** "Mas malaki nang kaunti" is もう少し大きい. */
export const readAsSlightlyMore: Rewrite = (clause) => {
  const comparative = findComparative(clause);
  const slightly = listDependents(clause, 'adverb').find(({ adverb }) => adverb.span.key.endsWith('kaunti'));
  const hasStandard = hasPreposition(clause, KAYSA);
  if (!comparative || !slightly || hasStandard) return undefined;
  const adverb = { ...slightly.adverb, rule: { ja: 'もう 少し=すこし', isDegree: true } };
  return removeDependents(replaceDependent(clause, comparative, { type: 'adverb', adverb }), slightly);
};

/** "Hindi kasinglaki ng aso" says that it is smaller: 犬ほど大きくない. */
export const readAsInferiority: Rewrite = (clause) => {
  const { predicate } = clause;
  if (predicate.type !== 'adjective' || !isNegated(clause)) return undefined;
  const { entry } = predicate.lexeme;
  const [{ ja, reading, wordClass }] = entry.senses;
  if (!EQUATIVE_PREFIX.test(ja)) return undefined;
  const sense: LexiconSense = {
    ja: ja.replace(EQUATIVE_PREFIX, ''),
    reading: reading.replace(EQUATIVE_PREFIX, ''),
    wordClass,
    particle: null,
  };
  const dependents = clause.dependents.map((each): Dependent => {
    const isStandard =
      (each.type === 'argument' && each.case === 'ng') ||
      (each.type === 'oblique' && each.preposition === KAYSA);
    return isStandard
      ? { type: 'oblique', preposition: { ...KAYSA, adverbial: 'ほど' }, phrase: each.phrase }
      : each;
  });
  const lexeme: Lexeme = { ...predicate.lexeme, entry: { ...entry, senses: [sense] } };
  return { ...clause, predicate: { ...predicate, lexeme }, dependents };
};

/** "Mas matanda sa akin" compares ages, and does not say that anybody is old: 私より年上. */
export const readAsAgeComparison: Rewrite = (clause) => {
  const { predicate } = clause;
  if (predicate.type !== 'adjective' || !findComparative(clause) || !isAnimate(getSubject(clause)))
    return undefined;
  const sense = AGE_COMPARATIVES.get(predicate.lexeme.entry.tl);
  const hasStandard = hasPreposition(clause, KAYSA);
  if (!sense || !hasStandard) return undefined;
  const lexeme: Lexeme = { ...predicate.lexeme, entry: { ...predicate.lexeme.entry, senses: [sense] } };
  return { ...clause, predicate: { ...predicate, lexeme } };
};

/** "Tatlong beses na mas mahal" is a ratio rather than a frequency: 3倍高い. */
export const readTimesAsRatio: Rewrite = (clause) => {
  const comparative = findComparative(clause);
  const times = listDependents(clause, 'oblique').find(
    ({ phrase: { head } }) => head.type === 'amount' && head.unit?.counter.startsWith('回'),
  );
  if (clause.predicate.type !== 'adjective' || !comparative || times?.phrase.head.type !== 'amount')
    return undefined;
  const head: Head = { ...times.phrase.head, unit: { counter: '倍=ばい', semanticClass: 'time' } };
  return removeDependents(
    replaceDependent(clause, times, { ...times, phrase: { ...times.phrase, head } }),
    comparative,
  );
};

/** What somebody expected was thought before: 思ったより. */
export const linkExpectation: Rewrite = (clause) => {
  const standard = findSubordinate(clause, THAN);
  if (!standard || !/^(思う|期待する|予想する|想像する|考える)$/.test(getPredicateWord(standard.clause)))
    return undefined;
  return replaceDependent(clause, standard, {
    ...standard,
    conjunction: { ...THAN, form: 'past', isPunctual: true },
  });
};
