// How long something has lasted, and since when.
import {
  addDependents,
  getSubject,
  getVerb,
  hasClass,
  hasQuestionWord,
  isAnimate,
  listArguments,
  listDependents,
} from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import type { Dependent, NounPhrase, Predicate } from '../analysis/tree';
import { findSubordinate } from '../clause-queries';
import { BEFORE, UNTIL } from '../grammar/conjunctions';
import { HANGGANG, MULA, NASA, SA } from '../grammar/prepositions';
import { BECOME, TAKE_TIME } from '../grammar/pseudo-verbs';
import { NO_SPAN, removeDependents, replaceDependent, type Rewrite } from './editing';

/** "Tatlong taon na mula nang dumating ako" → 来てから3年になります. */
export const readAsElapsedTime: Rewrite = (clause) => {
  const { predicate } = clause;
  const start = listDependents(clause, 'subordinate').find(({ conjunction }) =>
    conjunction.suffix.startsWith('から'),
  );
  if (!start || predicate.type !== 'nominal') return undefined;
  const [subject] = listArguments(clause, 'ang');
  // A subject after the clause is that clause's own.
  if (
    subject &&
    !getSubject(start.clause) &&
    clause.dependents.indexOf(subject) > clause.dependents.indexOf(start)
  ) {
    const completed = { ...start, clause: addDependents(start.clause, subject) };
    return readAsElapsedTime(removeDependents(replaceDependent(clause, start, completed), subject));
  }
  const { head } = predicate.phrase;
  if (subject || head.type !== 'amount' || !hasClass(predicate.phrase, 'time')) return undefined;
  const { approximator } = head.quantity;
  const quantity = { ...head.quantity, approximator: approximator?.isAgo ? undefined : approximator };
  const phrase: NounPhrase = { ...predicate.phrase, head: { ...head, quantity } };
  const lexeme: Lexeme = { span: NO_SPAN, entry: BECOME, steps: ['future'], cost: 0 };
  const duration: Dependent = { type: 'argument', case: 'bare', phrase };
  return { ...clause, predicate: { type: 'verb', lexeme }, dependents: [...clause.dependents, duration] };
};

/** "Kahapon pa masakit" has lasted since then: 昨日から痛いです. */
export const readPaAsSince: Rewrite = (clause) => {
  const start = listDependents(clause, 'oblique').find(
    ({ preposition, phrase: { head } }) =>
      preposition === SA &&
      head.type === 'grammatical' &&
      (head.noun.rule.isPast || head.noun.span.key === 'kailan'),
  );
  const isLasting = getVerb(clause)?.steps.includes('ongoing') ?? clause.predicate.type !== 'nominal';
  const isFirst = start !== undefined && clause.dependents[0] === start;
  if (!isFirst || !isLasting || !clause.enclitics.includes('pa') || clause.enclitics.includes('rin'))
    return undefined;
  return {
    ...replaceDependent(clause, start, { ...start, preposition: MULA }),
    enclitics: clause.enclitics.filter((enclitic) => enclitic !== 'pa'),
  };
};

/** Returns the predicate as a phrase that says how long, if it is one. */
function getDuration(predicate: Predicate): Dependent | undefined {
  if (predicate.type === 'oblique')
    return predicate.preposition === HANGGANG && hasClass(predicate.phrase, 'time') ? predicate : undefined;
  if (predicate.type !== 'nominal') return undefined;
  const { head } = predicate.phrase;
  if (head.type === 'grammatical' && head.noun.span.key === 'gaano katagal')
    return {
      type: 'adverb',
      adverb: { rule: { ja: head.noun.rule.ja, isQuestion: true }, span: head.noun.span },
    };
  const isPeriod = head.type === 'amount' && hasClass(predicate.phrase, 'time');
  return isPeriod ? { type: 'oblique', preposition: SA, phrase: predicate.phrase } : undefined;
}

/** "Tatlong taon na ako sa Japan" and "Hanggang kailan ka rito?" say how long somebody stays: 3年間日本にいます. */
export const readAsStay: Rewrite = (clause) => {
  const duration = getDuration(clause.predicate);
  const place = listDependents(clause, 'oblique').find(
    ({ preposition, phrase }) => preposition === SA && hasClass(phrase, 'place', 'organization'),
  );
  if (!duration || !place || !isAnimate(getSubject(clause))) return undefined;
  return { ...replaceDependent(clause, place, duration), predicate: { ...place, preposition: NASA } };
};

/** "Gaano katagal ang biyahe?" asks how long an event takes: どのくらいかかりますか. */
export const readAsTimeTaken: Rewrite = (clause) => {
  const duration = getDuration(clause.predicate);
  if (duration?.type !== 'adverb' || !hasClass(getSubject(clause), 'event')) return undefined;
  const lexeme: Lexeme = { span: NO_SPAN, entry: TAKE_TIME, steps: ['future'], cost: 0 };
  return { ...addDependents(clause, duration), predicate: { type: 'verb', lexeme } };
};

/** "Ilang araw bago dumating?" asks how long it takes: 着くまで何日かかりますか. */
export const readAsDuration: Rewrite = (clause) => {
  const { predicate } = clause;
  const limit = findSubordinate(clause, BEFORE);
  const amount =
    predicate.type === 'nominal' &&
    predicate.phrase.head.type === 'amount' &&
    hasClass(predicate.phrase, 'time')
      ? predicate.phrase
      : undefined;
  const isLong = predicate.type === 'adjective' && predicate.lexeme.entry.tl === 'matagal';
  if (!limit || getSubject(clause) || !(amount || isLong)) return undefined;
  const lexeme: Lexeme = { span: NO_SPAN, entry: TAKE_TIME, steps: ['future'], cost: 0 };
  const durations: Dependent[] = amount
    ? [{ type: 'oblique', preposition: SA, phrase: amount }]
    : hasQuestionWord(clause)
      ? []
      : [{ type: 'adverb', adverb: { rule: { ja: '長く=ながく' }, span: NO_SPAN } }];
  const rewritten = replaceDependent(clause, limit, { ...limit, conjunction: UNTIL });
  return {
    ...rewritten,
    predicate: { type: 'verb', lexeme },
    dependents: [...durations, ...rewritten.dependents],
  };
};

/** "Gaano katagal bago gumaling" asks the time until then, where bago is otherwise "before". */
export const readBagoAsUntil: Rewrite = (clause) => {
  const { predicate } = clause;
  const event = listDependents(clause, 'subordinate').find(
    ({ conjunction, offset }) => conjunction === BEFORE && !offset,
  );
  const head = predicate.type === 'nominal' ? predicate.phrase.head : undefined;
  const isDuration =
    (head?.type === 'amount' && head.unit?.semanticClass === 'time') ||
    (head?.type === 'grammatical' && head.noun.span.key === 'gaano katagal') ||
    getVerb(clause)?.entry.senses[0].ja === 'かかる';
  return event && isDuration ? replaceDependent(clause, event, { ...event, conjunction: UNTIL }) : undefined;
};
