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
import { hasModal, isProhibited } from '../clause-queries';
import { AVERSION } from '../grammar/modals';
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
const SEND_TO_SCHOOL: LexiconSense = {
  ja: '登校させる',
  reading: 'とうこうさせる',
  wordClass: 'ichidan',
  particle: null,
  isTransitive: true,
};
const GO: LexiconSense = { ja: '行く', reading: 'いく', wordClass: 'godan', ...INTRANSITIVE };

function hasDestination(clause: Clause): boolean {
  const saPhrases = listDependents(clause, 'oblique').filter(({ preposition }) => preposition === SA);
  const ngPhrases = listArguments(clause, 'ng').filter(({ phrase }) => !hasClass(phrase, 'person'));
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
      ('lexeme' in part && /sakit|lagnat|\b(ubo|sipon)\b/.test(part.lexeme.entry.tl)) ||
      ('clause' in part && mentionsIllness(part.clause)),
  );
}

/** The first noun decides, since "anak ninyo" and "mga bata" are each one lexeme. */
export function isPupil(phrase: NounPhrase | undefined): boolean {
  return PUPILS.has(
    getHeadLexeme(phrase)
      ?.entry.tl.split(' ')
      .find((word) => word !== 'mga') ?? '',
  );
}

/** Returns the noun that `phrase` is, or that siya repeats from a subordinate clause. */
function resolveNoun(clause: Clause, phrase: NounPhrase | undefined): NounPhrase | undefined {
  const [subordinate] = listDependents(clause, 'subordinate');
  return getPronoun(phrase)?.person === 3 && subordinate ? getSubject(subordinate.clause) : phrase;
}

function isAbsence(clause: Clause, verb: Lexeme): boolean {
  return isNegated(clause) && (getAspect(verb) === 'future' || mentionsIllness(clause));
}

/** Only a noun tells work from school. Advice to a sick listener names both. */
function selectAttendanceSense(clause: Clause, subject: NounPhrase | undefined): LexiconSense {
  const noun = resolveNoun(clause, subject);
  if (isPupil(noun)) return GO_TO_SCHOOL;
  if (WORKERS.has(getHeadLexeme(noun)?.entry.tl ?? '')) return GO_TO_WORK;
  const isAdvice = getPronoun(subject) === LISTENER && isProhibited(clause) && mentionsIllness(clause);
  return isAdvice ? GO_TO_EITHER : GO;
}

/** "Hindi pumasok ang anak ko kahapon" → 登校しませんでした. */
export const readAsAttendance: Rewrite = (clause) => {
  const verb = getVerb(clause);
  if (verb?.entry.root !== 'pasok' || verb.entry.senses[0].ja !== '入る') return undefined;
  const subject = getSubject(clause) ?? listArguments(clause, 'ng')[0]?.phrase;
  if (!hasClass(subject, 'person') || hasDestination(clause)) return undefined;
  const isRefusal = hasModal(clause, AVERSION) && isPupil(subject);
  if (!isScheduled(clause) && !isAbsence(clause, verb) && !isRefusal) return undefined;
  const sense = selectAttendanceSense(clause, subject);
  return replaceVerb(clause, withSense(verb, sense));
};

/** "Huwag papasukin ang bata bukas" keeps a child from school: 登校させないでください. */
export const readAsSendingToSchool: Rewrite = (clause) => {
  const verb = getVerb(clause);
  if (verb?.entry.tl !== 'papasukin' || hasDestination(clause)) return undefined;
  if (!isPupil(resolveNoun(clause, getSubject(clause)))) return undefined;
  if (!isScheduled(clause) && !isAbsence(clause, verb) && !mentionsIllness(clause)) return undefined;
  return replaceVerb(clause, withSense(verb, SEND_TO_SCHOOL));
};
