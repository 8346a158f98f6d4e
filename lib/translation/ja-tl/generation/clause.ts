import { createPredicate } from '../analysis/predicates';
import type { ClauseOptions, Context } from '../context';
import { LINKS, type Link } from '../grammar/links';
import { hasFlag } from '../lexicon';
import { isExistential } from '../semantics';
import { buildClause } from '../transfer/build-clause';
import {
  findArgument,
  findFirstSequenced,
  getMood,
  type Argument,
  type Clause,
} from '../transfer/clause-model';
import { isConditionOfGuidance, mayDescribeListener } from '../transfer/listener-evidence';
import { REASON_NOUNS } from '../transfer/relative-gap';
import { OBJECT, SUBJECT } from '../transfer/role-map';
import { findSharedSubject } from '../transfer/shared-subject';
import {
  getHeadLexeme,
  getHeadWord,
  getOuterLayer,
  hasFeature,
  hasParticle,
  isAddressed,
  isSequenced,
  type Phrase,
} from '../tree';
import { selectAspect } from './aspect';
import { generateSimpleClause } from './simple-clause';
import { fillTemplate, joinWords } from './text';

const ACCIDENT_VERB = /^(倒れる|転ぶ|ぶつかる|おぼれる|溺れる)$/;

function isMishap(phrase: Phrase): boolean {
  const isUndergone = !!phrase.predicate && hasFeature(phrase.predicate, 'passive', 'unintended');
  return isUndergone || (phrase.link === LINKS.sequence && ACCIDENT_VERB.test(getHeadWord(phrase).lemma));
}

/** A て clause has the tense and the mood of the clause that it leads to. */
function getSequenceOptions(subordinate: Phrase, clause: Clause): Pick<ClauseOptions, 'form' | 'mood'> {
  const { predicate, options, context } = clause;
  const mood = getMood(clause);
  if (mood !== 'statement' && !getOuterLayer(predicate).isNegative && !predicate.isQuestion) return { mood };
  if (options.form === 'gerund') return { form: 'gerund' };
  // What makes someone glad or sorry has happened, and so has the fall in 倒れて意識がない.
  const isState = clause.lexemes[0].kind === 'adjective' || isExistential(clause.lexemes);
  const isAftermath = isState && predicate.layers.length === 1 && !context.isImpersonal;
  // So has the cause of a present state: かまれて腫れている.
  const isCause = predicate.layers[0].isProgressive
    ? isMishap(subordinate) ||
      hasFlag(clause.lexemes[0], 'impersonal') ||
      hasFlag(getHeadLexeme(subordinate), 'resultative') ||
      hasFlag(getHeadLexeme(subordinate), 'impersonal')
    : isMishap(subordinate) && !context.isImpersonal;
  const aspect =
    context.isPast || isAftermath || isCause ? 'completed' : selectAspect(clause, predicate.layers[0], 0);
  return { form: aspect === 'infinitive' && options.form !== 'infinitive' ? undefined : aspect };
}

/** 飲まないように言う reports a prohibition, which takes huwag. */
function isReportedProhibition({ predicate }: Phrase, link: Link, { lexemes }: Clause): boolean {
  return link === LINKS.intent && hasFlag(lexemes[0], 'speech') && predicate?.layers[0].isNegative === true;
}

function generateSubordinate(subordinate: Phrase, link: Link, clause: Clause): string {
  const { context, options } = clause;
  const impliedSubject = findSharedSubject(clause, subordinate, link);
  if (link.aspect === 'inherited') {
    const { position, antecedent } = options;
    return generateClause(subordinate, context, {
      position,
      antecedent,
      impliedSubject,
      takesPo: options.takesPo && subordinate === findFirstSequenced(clause),
      ...getSequenceOptions(subordinate, clause),
    });
  }
  if (link.strength === 3) {
    return generateClause(
      subordinate,
      {
        ...context,
        isAddressed: isAddressed(subordinate),
        mayDescribeListener: mayDescribeListener(subordinate, clause.phrase),
      },
      { position: 'main', impliedSubject },
    );
  }
  // The question word of 何をしても comes first, as in a question: "kahit ano ang gawin".
  const isEmbeddedQuestion = link === LINKS.concession;
  const form = context.isPast && link.pastTemplate ? 'completed' : link.aspect;
  const isAboutListener = !context.isAddressed && isConditionOfGuidance(subordinate, clause.phrase);
  return generateClause(subordinate, isAboutListener ? { ...context, mayDescribeListener: true } : context, {
    position: 'subordinate',
    mood: isReportedProhibition(subordinate, link, clause) ? 'command' : undefined,
    form,
    impliedSubject,
    host: link.host,
    isEmbeddedQuestion,
  });
}

function getTemplate(clause: Clause, link: Link): string {
  const { context, lexemes } = clause;
  // 早く寝るように言う reports an order, where ように otherwise gives a purpose.
  if (link === LINKS.intent && hasFlag(lexemes[0], 'speech') && !findArgument(clause, OBJECT)) return 'na {}';
  // The が of 壊れたんですが、見てもらえますか introduces the question and contrasts nothing.
  if (link === LINKS.contrast && clause.predicate.isQuestion) return LINKS.juxtaposition.template;
  return (
    (context.isPast && link.pastTemplate) ||
    ((context.isImpersonal || context.isOfficial) && link.formalTemplate) ||
    link.template
  );
}

/** A relative clause in which the antecedent is neither subject nor object needs a conjunction. */
function getRelativeConjunction({ options, arguments: clauseArguments, predicate }: Clause): string {
  const { antecedent } = options;
  if (
    !antecedent ||
    clauseArguments.some((argument) => argument.isGap) ||
    hasFeature(predicate, 'appositive')
  )
    return '';
  if (antecedent.semanticClass === 'place' || antecedent.semanticClass === 'organization') return 'kung saan';
  if (REASON_NOUNS.includes(antecedent.tl)) return 'kung bakit';
  if (antecedent.semanticClass !== 'time') return '';
  if (!hasFlag(antecedent, 'purpose')) return 'kung kailan';
  return options.form === 'infinitive' ? 'para' : '';
}

/** 行く予定, and the second verb of 行って聞きたい, are infinitives. */
function adjustOptions({ predicate, category }: Phrase, options: ClauseOptions): ClauseOptions {
  const isPurpose =
    hasFlag(options.antecedent, 'purpose') && !predicate?.layers[0].isPast && category === 'verb';
  return isPurpose || predicate?.features.includes('governed') ? { ...options, form: 'infinitive' } : options;
}

/** "Ngumiti siya at umalis" names its subject once. */
function elideRepeatedSubject(clause: Clause): Clause {
  const previous = clause.subordinates.filter(isSequenced).pop();
  const hasOwnSubject = previous?.dependents.some((dependent) => hasParticle(dependent, SUBJECT));
  // After a passive or a favour the last agent named is someone else.
  const hasOtherAgent =
    !!previous?.predicate && hasFeature(previous.predicate, 'passive', 'favourGiven', 'favourReceived');
  const isAction =
    previous?.category === 'verb' &&
    !hasFlag(getHeadLexeme(previous), 'impersonal') &&
    !hasOwnSubject &&
    !hasOtherAgent;
  const isPlain = clause.predicate.layers.length === 1 && !clause.predicate.layers[0].isNegative;
  if (!isAction || !isPlain) return clause;
  const elide = (argument: Argument): Argument =>
    argument.role === SUBJECT && argument.isImplied ? { ...argument, isElided: true } : argument;
  return { ...clause, arguments: clause.arguments.map(elide) };
}

/** Translates the clause that `phrase` heads, with its subordinate clauses. */
export function generateClause(phrase: Phrase, context: Context, options: ClauseOptions): string {
  const clause = buildClause(
    phrase,
    phrase.predicate ?? createPredicate(),
    context,
    adjustOptions(phrase, options),
  );
  const { opening, text } = generateSimpleClause(elideRepeatedSubject(clause));
  const leading: string[] = [];
  const trailing: string[] = [];
  for (const subordinate of clause.subordinates) {
    const link = subordinate.link ?? LINKS.juxtaposition;
    const linkedText = fillTemplate(
      getTemplate(clause, link),
      generateSubordinate(subordinate, link, clause),
    );
    const isTrailing =
      link.position === 'after' ||
      (link.type === 'adverbial' && options.position !== 'main' && !subordinate.hasComma) ||
      (link.type === 'adverbial' && options.position === 'relative');
    if (isTrailing) trailing.push(linkedText.replace(/,$/, ''));
    else leading.push(linkedText);
  }
  return joinWords(getRelativeConjunction(clause), opening, ...leading, text, ...trailing);
}
