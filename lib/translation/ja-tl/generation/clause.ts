import { createPredicate } from '../analysis/predicates';
import { LINKS, type Link } from '../grammar/links';
import { hasFlag } from '../lexicon';
import { getHeadLexeme, getHeadWord, getOuterLayer, type Phrase } from '../tree';
import { getMood, selectAspect } from './aspect';
import { buildClause } from './build-clause';
import { findArgument, OBJECT, SUBJECT, type Clause } from './clause-model';
import type { ClauseOptions, Context, NounPhrase } from './context';
import { findNominalizedClause } from './noun-phrase';
import { createAnaphor } from './omitted-arguments';
import { generateSimpleClause } from './simple-clause';
import { fillTemplate, joinWords } from './text';

/** Returns what the omitted subject of a subordinate clause refers to. */
function getSharedSubject(
  clause: Clause,
  link: Link,
  hasFrontedSubject: boolean,
): NounPhrase | null | undefined {
  const subject = findArgument(clause, SUBJECT);
  const isSequence = link.aspect === 'inherited';
  if (
    link.omitsSubject ||
    (hasFrontedSubject && isSequence) ||
    subject?.isGap ||
    clause.options.impliedSubject === null
  )
    return null;
  // A clause joined by "but" or "so" has a subject of its own.
  const isIndependent = link.strength === 3 && (!subject || subject.isImplied || !subject.isTopic);
  if (isIndependent && link !== LINKS.reason) return undefined;
  return subject ? createAnaphor(subject.nounPhrase) : link.strength === 3 ? undefined : null;
}

function getSubordinateOptions(clause: Clause, link: Link, hasFrontedSubject: boolean): ClauseOptions {
  const { predicate, options, context } = clause;
  const impliedSubject = getSharedSubject(clause, link, hasFrontedSubject);
  if (link.aspect !== 'inherited') {
    const isNarrated = context.isPast && link.pastTemplate !== undefined;
    return {
      position: link.strength === 3 ? 'main' : 'subordinate',
      form: isNarrated ? 'completed' : link.aspect,
      impliedSubject,
    };
  }
  const mood = getMood(clause);
  const isOrder = mood !== 'statement' && !getOuterLayer(predicate).isNegative && !predicate.isQuestion;
  const aspect = context.isPast ? 'completed' : selectAspect(clause, predicate.layers[0], 0);
  const form =
    options.form === 'gerund'
      ? 'gerund'
      : aspect === 'infinitive' && !isOrder && options.position === 'main'
        ? undefined
        : aspect;
  return {
    position: options.position,
    form,
    mood: isOrder ? mood : undefined,
    impliedSubject,
    antecedent: options.antecedent,
  };
}

/** 早く寝るように言う reports an order, where ように otherwise gives a purpose. */
function getTemplate(clause: Clause, link: Link): string {
  if (link.template === 'upang {}' && hasFlag(clause.lexemes[0], 'speech') && !findArgument(clause, OBJECT))
    return 'na {}';
  return (
    (clause.context.isPast && link.pastTemplate) ||
    (clause.context.isImpersonal && link.formalTemplate) ||
    link.template
  );
}

/** 〜と思う in the present is the speaker's opinion, and a topic before it belongs to the opinion. */
function rewriteOpinion(phrase: Phrase): Phrase | null {
  const { predicate, dependents } = phrase;
  const quoted = dependents[dependents.length - 1];
  if (!predicate || getHeadWord(phrase).lemma !== '思う' || quoted?.link?.type !== 'quotation') return null;
  const [layer] = predicate.layers;
  const isPlain =
    predicate.layers.length === 1 &&
    !layer.isNegative &&
    !layer.isPast &&
    !layer.isProgressive &&
    predicate.features.length === 0;
  if (!isPlain || phrase.annotation.length > 0) return null;
  const speaker = predicate.isQuestion ? 'ikaw' : 'ako';
  const others = dependents
    .slice(0, -1)
    .filter(
      (dependent) =>
        !(
          dependent.isTopic &&
          dependent.words[0].lexemes[0].tl === speaker &&
          dependent.dependents.length === 0
        ),
    );
  const quotedPredicate = { ...(quoted.predicate ?? createPredicate()), isQuestion: predicate.isQuestion };
  return {
    ...quoted,
    link: phrase.link,
    predicate: quotedPredicate,
    dependents: [...others, ...quoted.dependents],
  };
}

/** 来たのはなぜですか asks the same as なぜ来たのですか. */
function rewriteCleftQuestion(phrase: Phrase): Phrase | null {
  const topic = phrase.dependents.find((dependent) => dependent.isTopic && findNominalizedClause(dependent));
  const clause = topic && findNominalizedClause(topic);
  const lexeme = getHeadLexeme(phrase);
  const isAdverbial = hasFlag(lexeme, 'question') && (lexeme.kind === 'adverb' || lexeme.kind === 'time');
  if (!isAdverbial || !clause?.predicate || topic?.dependents.length !== 1 || phrase.dependents.length !== 1)
    return null;
  const questionWord = { ...phrase, predicate: null, link: null, dependents: [] };
  return {
    ...clause,
    isAdnominal: false,
    predicate: { ...clause.predicate, isQuestion: true },
    dependents: [questionWord, ...clause.dependents],
  };
}

/** A relative clause in which the antecedent is neither subject nor object needs a conjunction. */
function getRelativeConjunction({ options, arguments: clauseArguments, predicate }: Clause): string {
  const { antecedent } = options;
  if (
    !antecedent ||
    clauseArguments.some((argument) => argument.isGap) ||
    predicate.features.includes('appositive')
  )
    return '';
  if (antecedent.semanticClass === 'place') return 'kung saan';
  if (antecedent.tl === 'dahilan') return 'kung bakit';
  return antecedent.semanticClass === 'time' && !hasFlag(antecedent, 'purpose') ? 'kung kailan' : '';
}

/** Translates the clause that `phrase` heads, with its subordinate clauses. */
export function generateClause(phrase: Phrase, context: Context, options: ClauseOptions): string {
  const opinion = options.position === 'main' ? rewriteOpinion(phrase) : null;
  if (opinion)
    return joinWords(
      opinion.predicate?.isQuestion ? 'sa tingin mo,' : 'sa tingin ko,',
      generateClause(opinion, context, options),
    );

  const question = rewriteCleftQuestion(phrase);
  if (question) return generateClause(question, context, options);

  const isPurpose =
    hasFlag(options.antecedent, 'purpose') &&
    !phrase.predicate?.layers[0].isPast &&
    phrase.category === 'verb';
  const clause = buildClause(
    phrase,
    phrase.predicate ?? createPredicate(),
    context,
    isPurpose ? { ...options, form: 'infinitive' } : options,
  );
  const { opening, text } = generateSimpleClause(clause);
  const leading: string[] = [];
  const trailing: string[] = [];
  for (const subordinate of clause.subordinates) {
    const link = subordinate.link ?? LINKS.juxtaposition;
    const subordinateText = generateClause(
      subordinate,
      clause.context,
      getSubordinateOptions(clause, link, opening.endsWith(' ay')),
    );
    const linkedText = fillTemplate(getTemplate(clause, link), subordinateText);
    const isTrailing =
      link.position === 'after' || (link.type === 'adverbial' && options.position === 'relative');
    if (isTrailing) trailing.push(linkedText.replace(/,$/, ''));
    else leading.push(linkedText);
  }
  // The opening precedes the clauses that share its subject, and follows those with a topic of their own.
  const sharesOpening =
    clause.subordinates.every(({ link }) => link?.position === 'after' || link?.aspect === 'inherited') ||
    !opening.endsWith(' ay');
  const start = sharesOpening ? [opening, ...leading] : [...leading, opening];
  return joinWords(getRelativeConjunction(clause), ...start, text, ...trailing);
}
