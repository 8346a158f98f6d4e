import type { NounPhrase } from '../context';
import { hasFlag } from '../lexicon';
import {
  findArgument,
  isComparative,
  type Argument,
  type Clause,
  type ClausePlan,
} from '../transfer/clause-model';
import { OBJECT, SUBJECT } from '../transfer/role-map';
import { findPredicativeModifier, getHeadLexeme, hasFeature } from '../tree';
import { applyDegree, applyDegrees } from './degree';
import { createLocativePredicate } from './existence';
import { applyMarker, applyTemplate, markNounPhrase } from './marking';
import { listNonverbalHeads } from './nonverbal-heads';
import { addSubject } from './nonverbal-subject';
import { generateNounPhrase } from './noun-phrase';
import { splitPredicate } from './text';

function translateAdjective(clause: Clause): string {
  const { phrase, lexemes, predicate, context, adverbs } = clause;
  const isCompound = phrase.words.length > 1 && lexemes[0] === getHeadLexeme(phrase);
  const adjective = isCompound
    ? generateNounPhrase({ ...phrase, dependents: [] }, context).text
    : lexemes[0].tl;
  const text = applyDegrees(adverbs, adjective);
  if (hasFeature(predicate, 'excessive')) return applyDegree('masyadong {}', text);
  return isComparative(clause) && !/\bmas |pinaka/.test(text) ? `mas ${text}` : text;
}

function translateNoun(
  { phrase, context, predicate }: Clause,
  nounPhrase: NounPhrase,
  subject: Argument | undefined,
): string {
  if (phrase.marker) return applyMarker(phrase.marker, nounPhrase, context);
  const modifier = findPredicativeModifier(phrase);
  if (modifier?.marker) {
    return applyTemplate(
      modifier.marker.particle === 'の' ? '{sa}' : modifier.marker.template,
      generateNounPhrase(modifier, context),
    );
  }
  const { pronoun, isPersonalName, isDefinite, head, text } = nounPhrase;
  if (pronoun && subject && head.semanticClass === 'place') return createLocativePredicate(text);
  // 駅の前です tells where something is, but 日本の首都です what it is.
  if (
    hasFlag(head, 'relational') &&
    head.tl !== 'kabisera' &&
    phrase.dependents.some(({ isAdnominal }) => isAdnominal)
  )
    return createLocativePredicate(markNounPhrase(nounPhrase, 'sa'));
  const isNaming = subject?.nounPhrase.head.tl === 'pangalan';
  // A described member of a class takes isang: "ay isang sinaunang wika".
  const isClassifying =
    subject?.isTopic &&
    subject.nounPhrase.text !== 'ito' &&
    head.kind === 'noun' &&
    !isDefinite &&
    !nounPhrase.listItems &&
    !predicate.layers[0].isNegative;
  const isDescribed = phrase.dependents.some((dependent) => dependent.predicate && dependent.isAdnominal);
  if (
    isClassifying &&
    isDescribed &&
    !/^(isa|mga|pinaka)/.test(text) &&
    !subject.nounPhrase.text.startsWith('mga')
  )
    return `isang ${text}`;
  return markNounPhrase(nounPhrase, isPersonalName && !isNaming ? 'ang' : null);
}

/** Plans a clause whose predicate is an adjective or a noun. */
export function planNonverbalClause(clause: Clause): [ClausePlan, Argument[]] {
  const { phrase, context, lexemes } = clause;
  const subject = findArgument(clause, SUBJECT);
  const isDescription =
    phrase.category === 'verb' || phrase.category === 'adjective' || lexemes[0] !== getHeadLexeme(phrase);
  const nounPhrase = isDescription ? null : generateNounPhrase(phrase, context);
  const text = nounPhrase
    ? applyDegrees(clause.adverbs, translateNoun(clause, nounPhrase, subject))
    : translateAdjective(clause);
  const [fullHead, tail] = clause.infinitive ? [text, ''] : splitPredicate(text);
  // The possessor of a one-word predicate is a clitic: "hindi ko kasalanan", "kaibigan kita".
  const [, head = fullHead, ...clitics] = /^(\S+) (ko|mo|niya|namin|natin|ninyo|nila)$/.exec(fullHead) ?? [];
  // The ng complement of katulad or nakasuot follows it directly.
  const complements = clause.arguments.filter(
    ({ role, isGap }) => lexemes[0].roles?.[role] === '{ng}' && role !== SUBJECT && !isGap,
  );
  const complementTexts = complements.map((complement) => markNounPhrase(complement.nounPhrase, 'ng'));
  const plan: ClausePlan = {
    heads: listNonverbalHeads(clause, head),
    clitics,
    body: [tail, ...complementTexts],
  };
  if (subject) addSubject(plan, clause, subject, { text, nounPhrase });

  const object = clause.arguments.find(
    (argument) =>
      argument.role === OBJECT && !argument.nounPhrase.isClause && !complements.includes(argument),
  );
  if (object && !object.isGap)
    plan.body.push(
      applyTemplate(lexemes[0].roles?.[OBJECT] ?? (subject ? '{sa}' : '{ang}'), object.nounPhrase),
    );
  return [
    plan,
    clause.arguments.filter(
      (argument) => argument !== subject && argument !== object && !complements.includes(argument),
    ),
  ];
}
