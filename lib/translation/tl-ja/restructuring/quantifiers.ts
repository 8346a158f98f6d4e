// Quantifiers that are the predicate in Tagalog, and an adverb or a particle in Japanese.
import {
  addDependents,
  createNounPhrase,
  getAspect,
  getPronoun,
  getSubject,
  getVerb,
  hasClass,
  isAnimate,
  isInfinitiveClause,
  listDependents,
  listModifiers,
} from '../analysis/features';
import { isNegated } from '../analysis/negation';
import type { Clause, Dependent } from '../analysis/tree';
import { hasDependent, hasPreposition } from '../clause-queries';
import { A_LITTLE, SOMEONE, type Existential } from '../grammar/nouns';
import { KAYSA, SA, TOPIC } from '../grammar/prepositions';
import type { Notation } from '../grammar/table';
import {
  createArgument,
  mergeClauses,
  NO_SPAN,
  PLAIN_NEGATOR,
  removeDependents,
  removeModifier,
  replaceDependent,
  replaceVerb,
  withoutSubject,
  type Rewrite,
} from './editing';

const HAVE: Existential = { takesLinker: false };
const LACK: Existential = { takesLinker: true, isNegative: true };

/** "Mas marami siyang libro" says what he has, not what he is. */
export const readQuantityAsPossession: Rewrite = (clause) => {
  const { predicate } = clause;
  if (predicate.type !== 'nominal' || !isAnimate(getSubject(clause))) return undefined;
  const more = listModifiers(predicate.phrase, 'determiner').find(
    ({ determiner }) => determiner.span.key === 'mas marami',
  );
  if (!more) return undefined;
  const hasStandard = hasPreposition(clause, KAYSA);
  const existential = { ...HAVE, amount: hasStandard ? 'たくさん' : 'もっと たくさん' };
  return {
    ...clause,
    predicate: { type: 'existential', existential, phrase: removeModifier(predicate.phrase, more) },
  };
};

/** "Kaunti lang ang pera ko" → 私のお金は少ししかありません. */
export const readAsOnlyALittle: Rewrite = (clause) => {
  const { predicate, enclitics } = clause;
  const subject = getSubject(clause);
  if (predicate.type !== 'adjective' || predicate.lexeme.entry.tl !== 'kaunti' || !enclitics.includes('lang'))
    return undefined;
  if (!subject || getPronoun(subject) || isNegated(clause)) return undefined;
  const rule = { ...A_LITTLE, semanticClass: isAnimate(subject) ? ('person' as const) : undefined };
  const phrase = {
    ...createNounPhrase({ type: 'grammatical', noun: { rule, span: predicate.lexeme.span } }),
    enclitics: ['kundi'],
  };
  return {
    predicate: { type: 'existential', existential: LACK, phrase },
    dependents: [{ type: 'oblique', preposition: TOPIC, phrase: subject }, ...withoutSubject(clause)],
    enclitics: enclitics.filter((enclitic) => enclitic !== 'lang'),
  };
};

/** "Wala sa kanila ang dumating" → 彼らは誰も来ませんでした. */
export const readAsNoneOf: Rewrite = (clause) => {
  const { predicate } = clause;
  const subject = getSubject(clause);
  const group = listDependents(clause, 'oblique').find(
    ({ preposition, phrase }) =>
      preposition === SA && hasClass(phrase, 'person') && (phrase.isPlural || getPronoun(phrase)?.member),
  );
  if (predicate.type !== 'existential' || !predicate.existential.isNegative || predicate.phrase)
    return undefined;
  if (!group || subject?.head.type !== 'relative' || !hasClass(subject, 'person')) return undefined;
  const dependents: Dependent[] = [
    ...withoutSubject(clause).map((each) => (each === group ? { ...group, preposition: TOPIC } : each)),
    PLAIN_NEGATOR,
    createArgument('ang', createNounPhrase({ type: 'grammatical', noun: { rule: SOMEONE, span: NO_SPAN } })),
  ];
  return mergeClauses(clause, dependents, subject.head.clause);
};

/** "Pareho silang guro" says that both are teachers, not that they are the same teacher. */
export const readAsBoth: Rewrite = (clause) => {
  const { predicate } = clause;
  if (predicate.type !== 'nominal' || !hasClass(predicate.phrase, 'person') || !isAnimate(getSubject(clause)))
    return undefined;
  const both = listModifiers(predicate.phrase, 'determiner').find(
    ({ determiner }) => determiner.span.key === 'pareho',
  );
  if (!both) return undefined;
  const adverb = { rule: { ja: '二人=ふたり とも' }, span: both.determiner.span };
  return {
    ...clause,
    predicate: { ...predicate, phrase: removeModifier(predicate.phrase, both) },
    dependents: [...clause.dependents, { type: 'adverb', adverb }],
  };
};

/** Japanese says "rarely" with a negative verb (めったに飲みません), and "not rarely" as "often". */
export const translateRarely: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const rarely = listDependents(clause, 'adverb').find(({ adverb }) =>
    /^(bihira|madalang)$/.test(adverb.span.key),
  );
  if (!rarely) return undefined;
  const replaceAdverb = (ja: Notation): Clause =>
    replaceDependent(clause, rarely, {
      type: 'adverb',
      adverb: { ...rarely.adverb, rule: { ja, isHabitual: true } },
    });
  const [negator] = listDependents(clause, 'negator');
  if (!negator) {
    const isSimple = !hasDependent(clause, 'modal') && !hasDependent(clause, 'coordinate');
    return verb && isSimple ? addDependents(replaceAdverb('めったに'), PLAIN_NEGATOR) : undefined;
  }
  // In "Bihirang hindi umulan", hindi denies the verb.
  if (clause.dependents.indexOf(negator) > clause.dependents.indexOf(rarely)) return undefined;
  const often = removeDependents(replaceAdverb('よく'), negator);
  // Without its negator, an infinitive would be taken for a command.
  return verb && isInfinitiveClause(clause) ? replaceVerb(often, { ...verb, steps: ['ongoing'] }) : often;
};

/** "Dalawang oras lang ako natulog" finds the amount too small: 2時間しか寝ませんでした. */
export const readAsShortfall: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const [amount] = clause.dependents;
  if (!verb || amount?.type !== 'oblique' || amount.preposition !== SA) return undefined;
  if (amount.phrase.head.type !== 'amount' || amount.phrase.head.quantity.approximator) return undefined;
  const isActual = getAspect(verb) === 'completed' || getAspect(verb) === 'ongoing';
  const isSimple = clause.dependents.every(
    ({ type }) => type === 'argument' || type === 'oblique' || type === 'adverb',
  );
  const enclitics = clause.enclitics.filter((enclitic) => enclitic !== 'lang');
  if (!isActual || !isSimple || !clause.enclitics.includes('lang') || enclitics.some((each) => each !== 'po'))
    return undefined;
  const only = { ...amount, phrase: { ...amount.phrase, enclitics: ['kundi'] } };
  return { ...addDependents(replaceDependent(clause, amount, only), PLAIN_NEGATOR), enclitics };
};
