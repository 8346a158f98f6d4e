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
import { findNominalizedClause, getHeadLexeme, getHeadWord, hasFeature, type Phrase } from '../tree';
import { addCoreArgument, isFrontedSubject } from './arguments';
import { hasGenitiveAuxiliary } from './auxiliaries';
import { applyDegree, applyDegrees } from './degree';
import { createLocativePredicate } from './existence';
import { applyMarker, applyTemplate, createPronounPhrase, markNounPhrase } from './marking';
import { listNonverbalHeads } from './nonverbal-heads';
import { generateNounPhrase } from './noun-phrase';
import { countWords, splitPredicate } from './text';

/** A nominal predicate of more words than this follows its subject, after ay. */
const MAX_LEADING_PREDICATE_LENGTH = 3;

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

/** In 私のものです and 祭りのためのものです, もの adds nothing to the phrase before it. */
function findPredicativeModifier(phrase: Phrase): Phrase | undefined {
  const modifiers = phrase.dependents.filter((dependent) => dependent.isAdnominal);
  const [modifier] = modifiers;
  const isDummy = phrase.words.length === 1 && getHeadWord(phrase).lastToken.key === 'もの';
  return isDummy && modifiers.length === 1 && modifier?.marker && !modifier.predicate ? modifier : undefined;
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

/** これが私の本です singles out its subject: "Ito ang libro ko". */
function isIdentifying(clause: Clause, subject: Argument, nounPhrase: NounPhrase): boolean {
  const isPlain =
    clause.predicate.layers.length === 1 && !clause.predicate.layers[0].isNegative && !clause.phrase.marker;
  const isEquation = subject.nounPhrase.pronoun !== undefined || subject.nounPhrase.isPersonalName;
  return (
    isPlain &&
    isEquation &&
    (!subject.isTopic || nounPhrase.isDefinite) &&
    nounPhrase.head.kind === 'noun' &&
    !nounPhrase.isQuestion &&
    !subject.isImplied &&
    subject.nounPhrase.head.semanticClass !== 'place' &&
    !findPredicativeModifier(clause.phrase)
  );
}

function addSubject(
  plan: ClausePlan,
  clause: Clause,
  subject: Argument,
  text: string,
  nounPhrase: NounPhrase | null,
): void {
  const [tail = ''] = plan.body;
  const canLead = !subject.isGap && !subject.nounPhrase.isClause && clause.options.position !== 'relative';
  const { isNegative } = clause.predicate.layers[0];
  const isIndefinite =
    !nounPhrase &&
    clause.predicate.layers.length === 1 &&
    subject.nounPhrase.text === subject.nounPhrase.head.tl &&
    hasFlag(subject.nounPhrase.head, isNegative ? 'negative' : 'indefinite');
  if (isIndefinite) {
    // 誰も住んでいない is "walang nakatira".
    plan.heads = [
      { text: isNegative ? 'wala' : 'mayroon', attachment: 'linked' },
      ...plan.heads.slice(Number(isNegative)),
    ];
  } else if (tail.startsWith('ang ') && !subject.isGap) {
    // The subject of "masama ang pakiramdam" owns the feeling.
    plan.body[0] = `${tail} ${markNounPhrase(subject.nounPhrase, 'ng')}`;
  } else if (nounPhrase && canLead && isIdentifying(clause, subject, nounPhrase)) {
    plan.heads = [
      {
        text: markNounPhrase(subject.nounPhrase, subject.nounPhrase.isPersonalName ? 'ang' : null),
        attachment: 'host',
      },
    ];
    plan.body = [markNounPhrase(nounPhrase, 'ang')];
    plan.clitics = [];
  } else if (
    isFrontedSubject(clause, subject) ||
    (canLead && findNominalizedClause(clause.phrase) !== undefined) ||
    (canLead && nounPhrase && !nounPhrase.isQuestion && countWords(text) > MAX_LEADING_PREDICATE_LENGTH)
  ) {
    plan.frontedSubject = markNounPhrase(subject.nounPhrase, 'ang');
  } else {
    const isExclamation =
      !nounPhrase &&
      text.startsWith('napaka') &&
      plan.heads.filter(({ attachment }) => attachment !== 'opener').length === 1;
    addCoreArgument(plan, subject, isExclamation || hasGenitiveAuxiliary(clause) ? 'ng' : 'ang');
  }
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
  // ここは教室です is "Silid-aralan ito", where ここは寒い is "Malamig dito".
  const isThisPlace = nounPhrase !== null && subject?.nounPhrase.text === 'dito' && !nounPhrase.isQuestion;
  if (subject)
    addSubject(
      plan,
      clause,
      isThisPlace ? { ...subject, nounPhrase: createPronounPhrase('ito') } : subject,
      text,
      nounPhrase,
    );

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
