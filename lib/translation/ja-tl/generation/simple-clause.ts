import { hasFlag } from '../lexicon';
import { hasClass, isExistential, takesRecipient } from '../semantics';
import {
  findArgument,
  findFirstSequenced,
  hasExclusiveCondition,
  markAsGap,
  type Argument,
  type Clause,
  type ClausePlan,
  type Head,
} from '../transfer/clause-model';
import { ADVERBIAL, OBJECT, SETTING, SUBJECT, VOCATIVE, WISHER } from '../transfer/role-map';
import { hasFeature, hasNegation, type Phrase } from '../tree';
import { translateAdverbs, type Adverbs } from './adverbs';
import { listAuxiliaryHeads } from './auxiliaries';
import { findCleftArgument } from './cleft';
import { placeClitics } from './clitics';
import { planExistence } from './existence';
import { markNounPhrase } from './marking';
import { planNonverbalClause } from './nonverbal-clause';
import { markOblique } from './obliques';
import { joinWords } from './text';
import { planVerbalClause } from './verbal-clause';

export interface ClauseText {
  /** What precedes even a subordinate clause: "gayunpaman,". */
  opening: string;
  text: string;
}

/** The arguments that the predicate leaves over, by their position in the clause. */
interface Obliques {
  questions: string[];
  scenes: string[];
  /** Precede the subject and the object: the "sa akin" of "Sinabi sa akin ng doktor". */
  recipients: string[];
  /** Precede the adverbs of manner: the recipient, the place. */
  near: string[];
  /** Follow them: the time, a quoted clause. */
  far: string[];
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
  const hasQuestionOpener =
    predicate.isQuestion && predicate.layers.some(({ modal, isNegative }) => modal?.question && !isNegative);
  const hasPo = listAuxiliaryHeads(clause).some(({ text }) => text.includes(' po '));
  const respect = options.takesPo && !findFirstSequenced(clause) && !hasPo ? ['po'] : [];
  const experience = hasFeature(predicate, 'experiential') ? [hasNegation(predicate) ? 'pa' : 'na'] : [];
  const restriction = hasExclusiveCondition(clause) ? ['lang'] : [];
  const clitics = [...predicate.clitics, ...adverbs.clitics, ...experience, ...restriction, ...respect];
  const isMarkedOtherwise = clitics.includes('kaya') || holdsQuestionWord(phrase) || hasQuestionOpener;
  return predicate.isQuestion && !options.isEmbeddedQuestion && !isMarkedOtherwise
    ? [...clitics, 'ba']
    : clitics;
}

function planClause(clause: Clause, adverbs: Adverbs, hasClitics: boolean): [ClausePlan, Argument[]] {
  if (isExistential(clause.lexemes)) return planExistence(clause, hasClitics);
  return clause.lexemes[0].verb ? planVerbalClause(clause, adverbs.results) : planNonverbalClause(clause);
}

/** A scene that the source sets off as a topic opens the Tagalog clause too. */
function isScene({ marker, isTopic, role }: Argument, clause: Clause): boolean {
  const { options, context } = clause;
  if (options.position === 'relative') return false;
  return (
    role === VOCATIVE ||
    marker?.isFronted === true ||
    (isTopic && marker?.particle === 'のとき') ||
    (isTopic && role === 'で' && findArgument(clause, 'に') !== undefined && !clause.predicate.isQuestion) ||
    (context.isImpersonal && (role === SETTING || (isTopic && role !== ADVERBIAL)))
  );
}

function getBodyRank({ role, nounPhrase: { head, isClause } }: Argument): number {
  if (isClause) return 4;
  // "sa loob ng 14 araw mula sa araw ng paglipat", and "dito sa halip na doon".
  if (role === 'の代わりに' || (role === 'から' && head.kind === 'noun' && hasClass(head, 'time'))) return 3;
  if (role === ADVERBIAL) return head.kind === 'quantity' ? 0 : 2;
  return head.kind === 'date' || head.kind === 'time' ? 2 : 1;
}

function isPronounRecipient({ role, nounPhrase }: Argument, { lexemes }: Clause): boolean {
  const isLonePronoun = nounPhrase.pronoun?.possessive !== undefined && !nounPhrase.listItems;
  return role === 'に' && isLonePronoun && (takesRecipient(lexemes) || hasFlag(lexemes[0], 'speech'));
}

/** A short adverb of manner stays with a verb that has no object: "Tumakbo nang mabilis ang bata". */
function isAdjacentManner(adverb: string, clause: Clause): boolean {
  return /^nang \S+$/.test(adverb) && clause.lexemes[0].verb !== undefined && !findArgument(clause, OBJECT);
}

/** どのくらい asks how long, except about a sum. */
function isAboutMoney(clause: Clause): boolean {
  return clause.arguments.some(
    ({ role, nounPhrase }) => role === SUBJECT && hasClass(nounPhrase.head, 'money'),
  );
}

function arrangeObliques(remaining: Argument[], clause: Clause): Obliques {
  const obliques: Obliques = { questions: [], scenes: [], recipients: [], near: [], far: [] };
  for (const argument of remaining
    .filter(({ isGap, role }) => !isGap && role !== WISHER)
    .sort((left, right) => getBodyRank(left) - getBodyRank(right))) {
    const { isClause, isQuestion } = argument.nounPhrase;
    const text = isClause ? argument.nounPhrase.text : markOblique(argument, clause);
    if (isQuestion && !isClause)
      obliques.questions.push(text.replace(/^(?:nang|sa loob ng) (?=ilan|gaano)/, ''));
    else if (isScene(argument, clause) && !isClause) obliques.scenes.push(`${text},`);
    else if (isPronounRecipient(argument, clause)) obliques.recipients.push(text);
    else (getBodyRank(argument) < 2 ? obliques.near : obliques.far).push(text);
  }
  return obliques;
}

/** Such adverbs stand before the last head, which is the predicate, or before the may or wala that introduces it. */
function insertLinkedAdverbs(heads: Head[], { linked, frequencies }: Adverbs): Head[] {
  const existenceIndex = heads.findIndex(({ text }) => ['may', 'mayroon', 'wala', 'marami'].includes(text));
  // Gaano stays inside the negation: "wala akong gaanong pera".
  const followsWala =
    heads[existenceIndex]?.attachment === 'linked' &&
    heads[existenceIndex]?.text === 'wala' &&
    linked.includes('gaano');
  const index = existenceIndex >= 0 ? existenceIndex + Number(followsWala) : Math.max(0, heads.length - 1);
  const negatorIndex = heads[index - 1]?.text === 'hindi' ? index - 1 : index;
  const createHeads = (adverbs: string[]): Head[] =>
    adverbs
      .filter((text) => !heads.some((head) => head.text === text))
      .map((text) => ({ text, attachment: 'linked' }));
  return [
    ...heads.slice(0, negatorIndex),
    ...createHeads(frequencies),
    ...heads.slice(negatorIndex, index),
    ...createHeads(linked),
    ...heads.slice(index),
  ];
}

/** Returns the subject with ay, or the cleft with ang, and the clitics that remain for the predicate. */
function generatePreposedPhrase(
  plan: ClausePlan,
  cleft: Argument | undefined,
  clauseClitics: string[],
): [string, string[]] {
  const focus = cleft && markNounPhrase(cleft.nounPhrase, cleft.nounPhrase.isPersonalName ? 'ang' : null);
  // The po follows the first phrase: "Ano po ang kakainin ninyo?"
  const cleftText = focus && joinWords(focus, clauseClitics.includes('po') && 'po', 'ang');
  const clitics = focus ? clauseClitics.filter((clitic) => clitic !== 'po') : clauseClitics;
  if (!plan.frontedSubject) return [cleftText ?? '', clitics];
  const text = joinWords(plan.frontedSubject, clitics.includes('ba') && 'ba', 'ay', cleftText);
  return [text, clitics.filter((clitic) => clitic !== 'ba')];
}

/** Translates one clause without the clauses that conjunctions join to it. */
export function generateSimpleClause(source: Clause): ClauseText {
  const cleft = findCleftArgument(source);
  const clause = markAsGap(source, cleft);
  const { predicate, context, options } = clause;
  const adverbs = translateAdverbs(clause);
  const clauseClitics = listClitics(clause, adverbs);
  const [plan, remaining] = planClause(clause, adverbs, clauseClitics.length > 0);
  const obliques = arrangeObliques(remaining, clause);
  const [preposed, clitics] = generatePreposedPhrase(plan, cleft, [...plan.clitics, ...clauseClitics]);

  const resumption = hasExclusiveCondition(clause) ? 'saka' : '';
  const leadingHeads = [options.host ?? resumption, ...obliques.questions, ...adverbs.questions].map(
    (text): Head => ({
      text: text === 'gaano katagal' && isAboutMoney(clause) ? 'magkano' : text,
      attachment: 'host',
    }),
  );
  // The verb or a "kasama ng" phrase may already say what an adverb does.
  const namesCompanion = obliques.near.some((text) => text.startsWith('kasama '));
  const trailing = adverbs.trailing.filter(
    (adverb) => adverb !== plan.tail && !(namesCompanion && adverb === 'nang magkasama'),
  );
  const body = joinWords(
    clause.infinitive,
    plan.tail,
    ...obliques.recipients,
    ...trailing.filter((adverb) => isAdjacentManner(adverb, clause)),
    ...plan.body,
    ...obliques.near,
    ...trailing.filter((adverb) => !isAdjacentManner(adverb, clause)),
    ...obliques.far,
  );
  const predicateText = placeClitics(
    [...leadingHeads, ...insertLinkedAdverbs(plan.heads, adverbs)],
    clitics,
    body,
  );
  const annotation = context.generateSentences(clause.phrase.annotation, context.collocations);
  const isGuess =
    hasFeature(predicate, 'conjecture') && !predicate.isQuestion && adverbs.openers.length === 0;
  const text = joinWords(
    ...adverbs.openers,
    ...obliques.scenes,
    isGuess && 'marahil',
    preposed,
    predicateText,
    annotation && `(${annotation})`,
  );
  return {
    opening: joinWords(...adverbs.connectives, predicate.opener),
    text: hasFeature(predicate, 'confirmation') ? `${text}, hindi ba` : text,
  };
}
