import { MODALS } from '../grammar/modals';
import { hasFlag, type Lexeme } from '../lexicon';
import { getHeadLexeme, getHeadWord, getOuterLayer, getParticle, isTemporal, type Phrase } from '../tree';
import {
  findArgument,
  isExistential,
  isTransitive,
  OBJECT,
  SUBJECT,
  type Argument,
  type Clause,
} from './clause-model';
import type { NounPhrase } from './context';
import { createPronounPhrase, isAnimate } from './marking';
import { isAnimatePhrase } from './roles';

/** What a person has, as opposed to what merely exists: "May lagnat ako", but "May bangko". */
const POSSESSED_CLASSES = ['illness', 'money', 'time', 'document', 'body'];

function createImpliedArgument(role: string, nounPhrase: NounPhrase): Argument {
  return { role, marker: null, nounPhrase, isTopic: false, isImplied: true };
}

/** Returns the role that the antecedent plays in its relative clause, or null when it plays none. */
function findGapRole(clause: Clause, antecedent: Lexeme): string | null {
  const { lexemes, predicate } = clause;
  if (predicate.features.includes('appositive') || hasFlag(antecedent, 'purpose')) return null;
  const lacksSubject = !findArgument(clause, SUBJECT) && !clause.includesSubject;
  const lacksObject = !findArgument(clause, OBJECT) && !clause.infinitive;
  if (predicate.features.includes('passive')) return lacksObject ? OBJECT : null;
  if (isExistential(clause)) return lacksObject ? OBJECT : (lacksSubject && SUBJECT) || null;
  const isPerson = antecedent.semanticClass === 'person' || antecedent.semanticClass === 'animal';
  const isWorkplace =
    antecedent.semanticClass === 'organization' &&
    hasFlag(lexemes[0], 'personal') &&
    predicate.layers[0].isProgressive;
  const isSetting = isWorkplace || ['place', 'time'].includes(antecedent.semanticClass ?? '');
  if (
    lacksObject &&
    isTransitive(lexemes) &&
    !(isPerson && lacksSubject) &&
    !(isSetting && predicate.layers.length > 1)
  )
    return OBJECT;
  if (clause.includesSubject && isPerson) return SUBJECT;
  return lacksSubject && !(isSetting && hasFlag(lexemes[0], 'personal')) ? SUBJECT : null;
}

/** Returns the pronoun that refers back to `nounPhrase`, or null when Tagalog would leave it out. */
export function createAnaphor({ head, pronoun, text, listItems }: NounPhrase): NounPhrase | null {
  if (pronoun && !listItems)
    return pronoun.possessive || pronoun.ang === 'ito' ? createPronounPhrase(pronoun.ang) : null;
  if (head.semanticClass !== 'person') return null;
  return createPronounPhrase(listItems || text.startsWith('mga ') ? 'sila' : 'siya');
}

/** The topic of an earlier clause stays the subject of the clauses that follow it. */
function findEarlierTopic(subordinates: Phrase[]): Phrase | undefined {
  const coordinated = subordinates.filter((subordinate) => subordinate.link?.type === 'coordinate');
  for (const subordinate of coordinated.reverse()) {
    const isSequence = subordinate.link?.strength !== 3;
    const isSubject = (phrase: Phrase): boolean =>
      !phrase.predicate &&
      !isTemporal(phrase) &&
      ((phrase.isTopic && !phrase.marker) ||
        (isSequence && getParticle(phrase) === SUBJECT && isAnimatePhrase(phrase)));
    const topic = subordinate.dependents.find(isSubject) ?? findEarlierTopic(subordinate.dependents);
    if (topic) return topic;
  }
  return undefined;
}

function canHavePersonalSubject(clause: Clause): boolean {
  const [lexeme] = clause.lexemes;
  const isWanted = clause.predicate.layers.some(
    ({ modal }) => modal === MODALS.desire || modal === MODALS.intention,
  );
  if (lexeme.tl === 'kailangan' && !isWanted)
    return !findArgument(clause, 'に') && !hasFlag(lexeme, 'impersonal');
  if (hasFlag(lexeme, 'personal') || isWanted) return !clause.predicate.features.includes('passive');
  if (clause.includesSubject || hasFlag(lexeme, 'impersonal')) return false;
  if (hasFlag(lexeme, 'relational')) return false;
  if (!isExistential(clause))
    return lexeme.verb !== undefined && !clause.predicate.features.includes('passive');
  const entity = findArgument(clause, OBJECT)?.nounPhrase.head;
  const hasLocation = clause.arguments.some(
    ({ role, nounPhrase }) => /^[にで]$/.test(role) && nounPhrase.head.semanticClass !== 'time',
  );
  const isAskedAbout =
    entity?.semanticClass === 'abstract' && (clause.predicate.isQuestion || !clause.context.isOfficial);
  const isPossessed =
    isAskedAbout ||
    POSSESSED_CLASSES.includes(entity?.semanticClass ?? '') ||
    (entity !== undefined &&
      (hasFlag(entity, 'owned') || hasFlag(entity, 'personal') || entity.noun !== undefined));
  return (
    getHeadWord(clause.phrase).lemma.startsWith('持') ||
    (isPossessed && !hasLocation && entity?.kind === 'noun')
  );
}

/** Returns the speaker or the listener, as the mood and the honorifics indicate. */
function inferParticipant({ predicate, context, options, phrase, lexemes }: Clause): string | null {
  const { features, isQuestion, layers } = predicate;
  const mood = predicate.mood === 'statement' ? (options.mood ?? 'statement') : predicate.mood;
  if (mood === 'hortative') return features.includes('humble') ? 'ako' : 'tayo';
  if (mood !== 'statement' || features.includes('honorific')) return 'ikaw';
  if (features.includes('humble')) return context.isImpersonal ? 'kami' : 'ako';
  const impliedSubject = layers.map(({ modal }) => modal?.impliedSubject).find(Boolean);
  if (impliedSubject === 'none') return null;
  if (impliedSubject === 'reversed') return isQuestion ? 'ako' : 'ikaw';
  if (features.includes('favourGiven') || features.includes('favourReceived'))
    return isQuestion ? 'ikaw' : null;
  // 申請できます and 使えません state a rule, where 泳げます tells what the speaker can do.
  const isRule = isQuestion || /する$|^使う$|^入る$/.test(getHeadWord(phrase).lemma);
  if (
    isRule &&
    features.includes('potential') &&
    !getOuterLayer(predicate).isPast &&
    lexemes[0].verb?.pivot !== OBJECT
  )
    return null;
  if (
    isQuestion &&
    features.includes('potential') &&
    !getOuterLayer(predicate).isPast &&
    !hasFlag(lexemes[0], 'stative')
  )
    return null;
  const isWish = layers.some(({ modal }) => modal === MODALS.desire || modal === MODALS.intention);
  if (isWish && !isQuestion && options.position === 'main') return 'ako';
  if (isQuestion || features.includes('confirmation')) return 'ikaw';
  const isReported =
    predicate.clitics.includes('raw') ||
    features.includes('conjecture') ||
    predicate.opener !== undefined ||
    layers.some(
      ({ modal }) =>
        modal?.attachment === 'opener' &&
        ![MODALS.chance, MODALS.appearance, MODALS.apology, MODALS.regret].some((own) => own === modal),
    );
  const isOwnActivity =
    layers.length === 1 &&
    !features.includes('potential') &&
    (hasFlag(lexemes[0], 'personal') || layers[0].isProgressive) &&
    lexemes[0].tl !== 'kailangan';
  return context.isImpersonal || isReported || (context.isOfficial && !isOwnActivity) ? null : 'ako';
}

function inferSubject(clause: Clause): NounPhrase | null {
  const { options, predicate, subordinates } = clause;
  if (options.impliedSubject === null || predicate.features.includes('governed')) return null;
  const topic = predicate.mood === 'statement' ? findEarlierTopic(subordinates) : undefined;
  if (topic && (isAnimatePhrase(topic) || !isTransitive(clause.lexemes))) {
    const head = getHeadLexeme(topic);
    const isSequence = subordinates.every(({ link }) => link?.strength !== 3);
    if (head.kind === 'pronoun') return createAnaphor(createPronounPhrase(head.tl));
    if (isSequence || clause.includesSubject) return null;
    return createPronounPhrase(
      isAnimatePhrase(topic) && head.semanticClass !== 'organization' ? 'siya' : 'ito',
    );
  }
  const isOrder = (options.mood ?? predicate.mood) !== 'statement' && clause.lexemes[0].verb !== undefined;
  if ((!canHavePersonalSubject(clause) && !isOrder) || clause.lexemes[0].tl === 'pahingi') return null;
  if (options.impliedSubject) return options.impliedSubject;
  const participant = inferParticipant(clause);
  return participant ? createPronounPhrase(participant) : null;
}

/** 手伝ってください and 殴られた concern the speaker, whom Japanese leaves unsaid. */
function concernsSpeaker(clause: Clause): boolean {
  const { predicate, context, lexemes, options } = clause;
  if (options.position !== 'main' || context.isImpersonal || context.isOfficial) return false;
  const agent = findArgument(clause, SUBJECT);
  if (predicate.features.includes('passive')) return agent !== undefined && isAnimate(agent.nounPhrase.head);
  if (agent?.nounPhrase.head.tl === 'ako') return false;
  const isFavour =
    predicate.layers[1]?.modal === MODALS.thanks ||
    predicate.mood === 'request' ||
    predicate.mood === 'command' ||
    predicate.features.some((feature) => feature.startsWith('favour'));
  return isFavour && hasFlag(lexemes[0], 'speaker');
}

/** Returns the arguments that Tagalog needs and the Japanese clause leaves out. */
export function listOmittedArguments(clause: Clause): Argument[] {
  const { antecedent } = clause.options;
  const gapRole = antecedent && findGapRole(clause, antecedent);
  if (antecedent && gapRole) {
    const nounPhrase = { ...createPronounPhrase(''), head: antecedent };
    const gap = { ...createImpliedArgument(gapRole, nounPhrase), isGap: true };
    const isOwnAction =
      gapRole === OBJECT &&
      !findArgument(clause, SUBJECT) &&
      !clause.context.isImpersonal &&
      !clause.predicate.features.includes('passive') &&
      !isExistential(clause);
    const isSpecificAction =
      clause.predicate.layers[0].isPast ||
      clause.predicate.layers.length > 1 ||
      clause.lexemes[0].verb?.affixClass === 'none';
    return isOwnAction && isSpecificAction
      ? [
          gap,
          createImpliedArgument(SUBJECT, createPronounPhrase(clause.context.isAddressed ? 'ikaw' : 'ako')),
        ]
      : [gap];
  }
  if (antecedent) return [];
  const subject = findArgument(clause, SUBJECT) ? null : inferSubject(clause);
  const omitted = subject ? [createImpliedArgument(SUBJECT, subject)] : [];
  if (!concernsSpeaker(clause) || subject?.head.tl === 'ako') return omitted;
  const takesRecipient =
    clause.lexemes.some(({ verb }) => verb?.pivot === 'に') ||
    clause.lexemes[0].roles?.['に'] === '{sa}' ||
    findArgument(clause, OBJECT) !== undefined;
  const role = takesRecipient ? 'に' : OBJECT;
  const isNamed =
    findArgument(clause, role) !== undefined ||
    findArgument(clause, 'まで') !== undefined ||
    (role === 'に' && clause.predicate.features.includes('passive'));
  return isNamed ? omitted : [...omitted, createImpliedArgument(role, createPronounPhrase('ako'))];
}
