// pumasok with no place, which is going to work or school when the clause is about a day or an absence.
import {
  getAspect,
  getHeadLexeme,
  getPronoun,
  getSubject,
  getVerb,
  hasClass,
  listArguments,
  listDependents,
} from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import { isNegated } from '../analysis/negation';
import type { Clause, NounPhrase } from '../analysis/tree';
import { isProhibited } from '../clause-queries';
import { TODAY } from '../grammar/nouns';
import { SA } from '../grammar/prepositions';
import { LISTENER } from '../grammar/pronouns';
import { createWordSet } from '../grammar/table';
import type { LexiconSense } from '../lexicon/store';
import { replaceVerb, withSense, type Rewrite } from './editing';

const PUPILS = createWordSet('anak bata apo estudyante mag-aaral kaklase');
const WORKERS = createWordSet(
  'asawa mister misis nanay tatay empleyado manggagawa kawani katrabaho boss amo',
);
const DAY_WORDS = /bukas|kahapon|makalawa|araw|linggo/;

const INTRANSITIVE = { particle: 'に', isTransitive: false };
const GO_TO_SCHOOL: LexiconSense = {
  ja: '登校する',
  reading: 'とうこうする',
  wordClass: 'suru',
  ...INTRANSITIVE,
};
const GO_TO_WORK: LexiconSense = {
  ja: '出勤する',
  reading: 'しゅっきんする',
  wordClass: 'suru',
  ...INTRANSITIVE,
};
const GO_TO_EITHER: LexiconSense = {
  ja: '仕事や学校に行く',
  reading: 'しごと や がっこう に いく',
  wordClass: 'godan',
  ...INTRANSITIVE,
};
const GO: LexiconSense = { ja: '行く', reading: 'いく', wordClass: 'godan', ...INTRANSITIVE };

function hasDestination(clause: Clause): boolean {
  const saPhrases = listDependents(clause, 'oblique').filter(({ preposition }) => preposition === SA);
  const ngPhrases = listArguments(clause, 'ng').filter(({ isExperiencer }) => !isExperiencer);
  return [...saPhrases, ...ngPhrases].some(({ phrase }) => !hasClass(phrase, 'time'));
}

function isDay({ head }: NounPhrase): boolean {
  if (head.type === 'grammatical') return head.noun.rule === TODAY || DAY_WORDS.test(head.noun.span.key);
  return head.type === 'date';
}

function isScheduled(clause: Clause): boolean {
  return (
    listDependents(clause, 'oblique').some(({ phrase }) => isDay(phrase)) ||
    listDependents(clause, 'manner').some(({ lexeme }) => lexeme.span.key.endsWith('maaga'))
  );
}

function mentionsIllness({ predicate, dependents }: Clause): boolean {
  return [predicate, ...dependents].some(
    (part) =>
      ('phrase' in part && hasClass(part.phrase, 'illness')) ||
      ('lexeme' in part && /sakit|lagnat/.test(part.lexeme.entry.tl)) ||
      ('clause' in part && mentionsIllness(part.clause)),
  );
}

function isAbsence(clause: Clause, verb: Lexeme): boolean {
  return isNegated(clause) && (getAspect(verb) === 'future' || mentionsIllness(clause));
}

/** Only a noun tells work from school. Advice to a sick listener names both. */
function selectAttendanceSense(clause: Clause, subject: NounPhrase | undefined): LexiconSense {
  const noun = getHeadLexeme(subject)?.entry.tl ?? '';
  if (PUPILS.has(noun)) return GO_TO_SCHOOL;
  if (WORKERS.has(noun)) return GO_TO_WORK;
  const isAdvice = getPronoun(subject) === LISTENER && isProhibited(clause) && mentionsIllness(clause);
  return isAdvice ? GO_TO_EITHER : GO;
}

/** "Hindi pumasok ang anak ko kahapon" → 登校しませんでした. */
export const readAsAttendance: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const subject = getSubject(clause);
  if (verb?.entry.root !== 'pasok' || verb.entry.senses[0].ja !== '入る') return undefined;
  if (!hasClass(subject, 'person') || hasDestination(clause)) return undefined;
  if (!isScheduled(clause) && !isAbsence(clause, verb)) return undefined;
  const sense = selectAttendanceSense(clause, subject);
  return replaceVerb(clause, withSense(verb, sense));
};
