import { hasFlag } from '../lexicon';
import { isExistential } from '../semantics';
import type { Argument, Clause, ClausePlan, Head } from '../transfer/clause-model';
import { ADVERBIAL, OBJECT, SETTING, SUBJECT } from '../transfer/role-map';
import type { Phrase } from '../tree';
import { translateAdverbs, type Adverbs } from './adverbs';
import { markOblique } from './arguments';
import { placeClitics } from './clitics';
import { planExistence } from './existence';
import { markNounPhrase } from './marking';
import { planNonverbalClause } from './nonverbal-clause';
import { joinWords } from './text';
import { planVerbalClause } from './verbal-clause';

export interface ClauseText {
  /** What precedes even a subordinate clause: "gayunpaman,". */
  opening: string;
  text: string;
}

function holdsQuestionWord(phrase: Phrase): boolean {
  const isOwnQuestion = phrase.words.some((word) => hasFlag(word.lexemes[0], 'question'));
  return (
    isOwnQuestion ||
    phrase.dependents.some((dependent) => dependent.link?.type !== 'question' && holdsQuestionWord(dependent))
  );
}

function listClitics(clause: Clause, adverbs: Adverbs): string[] {
  const { predicate, options, phrase } = clause;
  const hasQuestionModal = predicate.layers.some(({ modal, isNegative }) => modal?.question && !isNegative);
  const asksYesOrNo =
    predicate.isQuestion && !hasQuestionModal && !options.isEmbeddedQuestion && !holdsQuestionWord(phrase);
  const experience = predicate.features.includes('experiential')
    ? [predicate.layers[0].isNegative ? 'pa' : 'na']
    : [];
  const clitics = [...predicate.clitics, ...adverbs.clitics, ...experience];
  return asksYesOrNo && !clitics.includes('kaya') ? [...clitics, 'ba'] : clitics;
}

function planClause(clause: Clause, hasClitics: boolean): [ClausePlan, Argument[]] {
  if (isExistential(clause.lexemes)) return planExistence(clause, hasClitics);
  return clause.lexemes[0].verb ? planVerbalClause(clause) : planNonverbalClause(clause);
}

/** A subject or an object that is asked about or singled out is a cleft: "Sino ang dumating?", "Tubig lang ang iniinom ko". */
function findCleftArgument({
  arguments: clauseArguments,
  predicate,
  options,
  lexemes,
}: Clause): Argument | undefined {
  if (options.antecedent) return undefined;
  const isExclusive = ({ role, nounPhrase }: Argument): boolean =>
    (role === SUBJECT || role === OBJECT) &&
    nounPhrase.text.endsWith(' lang') &&
    nounPhrase.head.kind !== 'quantity';
  const isPlainStatement =
    predicate.mood === 'statement' &&
    !predicate.isQuestion &&
    options.position === 'main' &&
    !isExistential(lexemes);
  if (isPlainStatement && !options.isEmbeddedQuestion) return clauseArguments.find(isExclusive);
  if (!predicate.isQuestion && !options.isEmbeddedQuestion) return undefined;
  return clauseArguments.find(
    ({ role, nounPhrase }) =>
      (role === SUBJECT || role === OBJECT || lexemes[0].roles?.[role] === '{}') &&
      nounPhrase.isQuestion &&
      nounPhrase.head.kind !== 'time',
  );
}

/** A scene that the source sets off as a topic opens the Tagalog clause too. */
function isScene({ marker, isTopic, role, nounPhrase }: Argument, { options, context }: Clause): boolean {
  if (options.position === 'relative' || nounPhrase.isQuestion) return false;
  return (
    marker?.isFronted === true ||
    (context.isImpersonal && (role === SETTING || (isTopic && role !== ADVERBIAL)))
  );
}

/** Relative to the other phrases: the recipient and the place come first, the time and a clause last. */
function getBodyRank({ role, nounPhrase }: Argument): number {
  if (nounPhrase.isClause) return 4;
  if (role === 'の代わりに') return 3;
  if (role === 'から' && nounPhrase.head.kind === 'noun' && nounPhrase.head.semanticClass === 'time')
    return 3;
  if (role === ADVERBIAL) return nounPhrase.head.kind === 'quantity' ? 0 : 2;
  return nounPhrase.head.kind === 'date' || nounPhrase.head.kind === 'time' ? 2 : 1;
}

/** Such adverbs stand before the last head, which is the predicate, or before the may or wala that introduces it. */
function insertLinkedAdverbs(heads: Head[], adverbs: string[]): Head[] {
  const existenceIndex = heads.findIndex(({ text }) => /^(may|mayroon|wala|marami)$/.test(text));
  const index = existenceIndex >= 0 ? existenceIndex : Math.max(0, heads.length - 1);
  return [
    ...heads.slice(0, index),
    ...adverbs.map((text): Head => ({ text, attachment: 'linked' })),
    ...heads.slice(index),
  ];
}

/** Translates one clause without the clauses that conjunctions join to it. */
export function generateSimpleClause(source: Clause): ClauseText {
  const cleft = findCleftArgument(source);
  const clause = {
    ...source,
    arguments: source.arguments.map((argument) =>
      argument === cleft ? { ...argument, isGap: true } : argument,
    ),
  };
  const adverbs = translateAdverbs(clause);
  const clitics = listClitics(clause, adverbs);
  const [plan, remaining] = planClause(clause, clitics.length > 0);

  const obliques = remaining
    .filter((argument) => !argument.isGap)
    .sort((left, right) => getBodyRank(left) - getBodyRank(right));
  const questions = obliques.filter(({ nounPhrase }) => nounPhrase.isQuestion && !nounPhrase.isClause);
  const scenes = obliques.filter((argument) => isScene(argument, clause) && !argument.nounPhrase.isClause);
  const others = obliques.filter((argument) => !questions.includes(argument) && !scenes.includes(argument));
  const mark = (argument: Argument): string =>
    argument.nounPhrase.isClause ? markNounPhrase(argument.nounPhrase, null) : markOblique(argument, clause);
  const questionHeads = [...questions.map(mark), ...adverbs.questions].map((text): Head => ({
    text: text.replace(/^(nang|sa loob ng) (?=ilan|gaano)/, ''),
    attachment: 'host',
  }));

  const body = joinWords(
    clause.infinitive,
    ...adverbs.results,
    ...plan.body,
    ...others.filter((argument) => getBodyRank(argument) < 2).map(mark),
    ...adverbs.trailing,
    ...others.filter((argument) => getBodyRank(argument) >= 2).map(mark),
  );
  const heads: Head[] = [
    { text: clause.options.host ?? '', attachment: 'host' },
    ...questionHeads,
    ...insertLinkedAdverbs(plan.heads, adverbs.linked),
  ];
  const allClitics = [...plan.clitics, ...clitics];
  const asksAfterSubject = plan.frontedSubject !== undefined && allClitics.includes('ba');
  const predicateText = placeClitics(
    heads,
    asksAfterSubject ? allClitics.filter((clitic) => clitic !== 'ba') : allClitics,
    body,
  );
  const annotation = clause.context.generateSentences(clause.phrase.annotation, clause.context.collocations);
  const cleftText =
    cleft && `${markNounPhrase(cleft.nounPhrase, cleft.nounPhrase.isPersonalName ? 'ang' : null)} ang`;
  const subject = plan.frontedSubject && joinWords(plan.frontedSubject, asksAfterSubject && 'ba', 'ay');
  const isConjecture =
    clause.predicate.features.includes('conjecture') &&
    !clause.predicate.isQuestion &&
    !adverbs.openers.length;
  return {
    opening: joinWords(...adverbs.connectives, clause.predicate.opener),
    text:
      joinWords(
        ...adverbs.openers,
        ...scenes.map((scene) => `${mark(scene)},`),
        isConjecture && 'marahil',
        subject,
        cleftText,
        predicateText,
        annotation && `(${annotation})`,
      ) + (clause.predicate.features.includes('confirmation') ? ', hindi ba' : ''),
  };
}
