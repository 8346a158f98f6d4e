import { MODALS } from '../grammar/modals';
import type { NounCase } from '../grammar/pronouns';
import { hasFlag, type Lexeme } from '../lexicon';
import {
  findArgument,
  getMood,
  isComparative,
  type Argument,
  type Clause,
  type ClausePlan,
  type Head,
} from '../transfer/clause-model';
import { OBJECT, SUBJECT } from '../transfer/role-map';
import { getHeadWord } from '../tree';
import { addCoreArgument, getClitic, isFrontedSubject } from './arguments';
import { selectAspect } from './aspect';
import { createNegator, hasGenitiveAuxiliary, listAuxiliaryHeads } from './auxiliaries';
import { applyTemplate, markNounPhrase } from './marking';
import { countWords } from './text';
import { deriveAbilityVerb, getGerund, getRequestForm, getVerbTail, inflectLexeme } from './verb-forms';
import { selectVerb } from './voice';

/** An ability in the present is "can" (maaari); one that was used or is lacking is a verb form. */
function expressPotential(clause: Clause, verb: Lexeme): [Clause, Lexeme] {
  const { predicate, options } = clause;
  const [layer, ...outerLayers] = predicate.layers;
  if (!predicate.features.includes('potential') || verb.verb?.affixClass === 'none') return [clause, verb];
  const subject = findArgument(clause, SUBJECT);
  const isPersonal =
    subject?.nounPhrase.pronoun?.possessive !== undefined || subject?.nounPhrase.isPersonalName === true;
  if (layer.isPast || outerLayers.length > 0 || options.form || isPersonal)
    return [clause, deriveAbilityVerb(verb)];
  const modal = predicate.isQuestion ? MODALS.permission : MODALS.possibility;
  return [
    {
      ...clause,
      predicate: {
        ...predicate,
        layers: [
          { ...layer, isNegative: false },
          { ...layer, modal },
        ],
      },
    },
    verb,
  ];
}

function getVerbForm(clause: Clause, verb: Lexeme): string {
  const { predicate, options } = clause;
  const [layer] = predicate.layers;
  if (options.form === 'gerund' && predicate.layers.length === 1) return getGerund(verb).replace(/ .*/, '');
  const aspect = selectAspect(clause, layer, 0);
  // "Hindi ako makatulog" is the usual way to say that one cannot.
  const isInability = predicate.features.includes('potential') && layer.isNegative && aspect === 'ongoing';
  return inflectLexeme(verb, isInability ? 'infinitive' : aspect);
}

/** A request takes paki- or mangyaring, and then needs no pronoun. Returns null for any other clause. */
function createRequestHeads(clause: Clause, verb: Lexeme): Head[] | null {
  const { predicate, options, subordinates } = clause;
  const hasImperativeAdverb = clause.adverbs.some((adverb) =>
    getHeadWord(adverb).lexemes.some((lexeme) => hasFlag(lexeme, 'imperative')),
  );
  const isPolite = getMood(clause) === 'request' || (getMood(clause) === 'command' && hasImperativeAdverb);
  if (!isPolite || predicate.isQuestion || predicate.layers.length > 1 || predicate.layers[0].isNegative)
    return null;
  if (!findArgument(clause, SUBJECT)?.isImplied) return null;
  const infinitive: Head = { text: inflectLexeme(verb, 'infinitive'), attachment: 'host' };
  const hasLinkedAdverb = clause.adverbs.some((adverb) =>
    getHeadWord(adverb).lexemes.every((lexeme) => hasFlag(lexeme, 'front')),
  );
  const isInSeries =
    hasImperativeAdverb || hasLinkedAdverb || subordinates.some(({ link }) => link?.aspect === 'inherited');
  if (isInSeries) return [infinitive];
  const requestForm =
    options.position === 'main' && !clause.context.isImpersonal ? getRequestForm(verb) : null;
  return requestForm
    ? [{ text: requestForm, attachment: 'host' }]
    : [{ text: 'mangyaring', attachment: 'opener' }, infinitive];
}

/** 誰も来ない is "walang dumarating", and 何か食べた is "may kinain". */
function findIndefinite(clause: Clause): Argument | undefined {
  const { isNegative } = clause.predicate.layers[0];
  if (
    getMood(clause) !== 'statement' ||
    clause.arguments.some((argument) => argument.isGap) ||
    clause.predicate.layers.length > 1
  )
    return undefined;
  return clause.arguments.find(({ role, nounPhrase }) => {
    const isBare = (role === SUBJECT || role === OBJECT) && nounPhrase.text === nounPhrase.head.tl;
    return isBare && hasFlag(nounPhrase.head, isNegative ? 'negative' : 'indefinite');
  });
}

function listVerbHeads(clause: Clause, verb: Lexeme, hasIndefinite: boolean): Head[] {
  const { isNegative } = clause.predicate.layers[0];
  const isPreferred = verb.tl === 'gusto' && isComparative(clause);
  const verbHead: Head = {
    text: isPreferred ? 'mas gusto' : getVerbForm(clause, verb),
    attachment: clause.infinitive ? 'linked' : 'host',
  };
  if (hasIndefinite) return [{ text: isNegative ? 'wala' : 'mayroon', attachment: 'linked' }, verbHead];
  if (isNegative && verb.tl === 'gusto' && clause.phrase.words[0].lemma.startsWith('欲'))
    return [...listAuxiliaryHeads(clause), { ...verbHead, text: 'ayaw' }];
  const excessive: Head[] = clause.predicate.features.includes('excessive')
    ? [{ text: 'masyado', attachment: 'linked' }]
    : [];
  return [
    ...listAuxiliaryHeads(clause),
    ...(isNegative ? [createNegator(clause, 0)] : []),
    ...excessive,
    verbHead,
  ];
}

/** A noun that is the subject of gusto or kailangan follows that word: "gusto ni Ana na kumain". */
function attachSubjectToAuxiliary(heads: Head[], subject: Argument, clause: Clause): Head[] {
  const auxiliaryIndex = heads.findIndex((head) => head.attachment === 'linked');
  const marked = markNounPhrase(subject.nounPhrase, 'ng');
  const isLinkedToNext = auxiliaryIndex < heads.length - 1 || clause.infinitive !== '';
  const subjectHead: Head = { text: isLinkedToNext ? `${marked} na` : marked, attachment: 'opener' };
  return heads.flatMap((head, index) =>
    index === auxiliaryIndex ? [{ ...head, attachment: 'host' }, subjectHead] : [head],
  );
}

function addObject(plan: ClausePlan, object: Argument, verb: Lexeme): void {
  const { nounPhrase } = object;
  const template = verb.roles?.[OBJECT];
  const isPerson = nounPhrase.isPersonalName || nounPhrase.pronoun?.possessive !== undefined;
  if (object.isGap) return;
  if (template?.includes('{')) plan.body.push(applyTemplate(template, nounPhrase));
  else plan.body.push(markNounPhrase(nounPhrase, isPerson ? 'sa' : 'ng'));
}

/** Plans a clause whose predicate is a verb. Returns the plan and the arguments that it leaves to the caller. */
export function planVerbalClause(source: Clause): [ClausePlan, Argument[]] {
  const indefinite = findIndefinite(source);
  const gapped = {
    ...source,
    arguments: source.arguments.map((argument) =>
      argument === indefinite ? { ...argument, isGap: true } : argument,
    ),
  };
  const listedVerb = selectVerb(gapped);
  const isPotential = source.predicate.features.includes('potential');
  const [clause, verb] = indefinite
    ? [gapped, isPotential ? deriveAbilityVerb(listedVerb) : listedVerb]
    : expressPotential(gapped, listedVerb);
  const isGerund = clause.options.form === 'gerund';
  const pivotRole = isGerund ? null : (verb.verb?.pivot ?? null);
  const requestHeads = createRequestHeads(clause, verb);
  const plan: ClausePlan = {
    heads: requestHeads ?? listVerbHeads(clause, verb, indefinite !== undefined),
    clitics: [],
    body: [],
  };

  const isPassive = clause.predicate.features.includes('passive');
  const agent = findArgument(clause, SUBJECT);
  const object = findArgument(clause, OBJECT);
  // A verb without an object voice, such as masugatan, makes the patient of a passive its ang phrase.
  const pivot = pivotRole
    ? (findArgument(clause, pivotRole) ?? (isPassive ? object : undefined))
    : isPassive
      ? object
      : agent;
  const isAgentPivot = pivot === agent && !isGerund && !hasGenitiveAuxiliary(clause);
  const agentCase: NounCase = isAgentPivot || (indefinite && indefinite.role === OBJECT) ? 'ang' : 'ng';
  const hasSubject =
    agent && !(requestHeads && agent.isImplied) && !agent.nounPhrase.isClause && !agent.isElided;

  const resultComplements = clause.arguments
    .filter(({ role }) => verb.roles?.[role] === '{}' && role !== OBJECT)
    .slice(-1);
  plan.body.push(
    getVerbTail(verb),
    ...resultComplements
      .filter(({ isGap }) => !isGap)
      .map(({ nounPhrase }) => markNounPhrase(nounPhrase, null)),
  );
  const followsAuxiliary =
    hasSubject &&
    !agent.isGap &&
    agentCase === 'ng' &&
    !getClitic(agent.nounPhrase, 'ng') &&
    (hasGenitiveAuxiliary(clause) || clause.infinitive !== '');
  if (followsAuxiliary) plan.heads = attachSubjectToAuxiliary(plan.heads, agent, clause);
  else if (hasSubject && agentCase === 'ng') addCoreArgument(plan, agent, 'ng');

  const angArgument = hasSubject && agentCase === 'ang' ? agent : pivot === agent ? undefined : pivot;
  const otherObject = object === pivot ? undefined : object;
  const isObjectFirst =
    otherObject && !otherObject.nounPhrase.isClause && countWords(otherObject.nounPhrase.text) <= 2;
  if (otherObject && isObjectFirst) addObject(plan, otherObject, verb);
  if (angArgument && isFrontedSubject(clause, angArgument))
    plan.frontedSubject = markNounPhrase(angArgument.nounPhrase, 'ang');
  else if (angArgument && !angArgument.nounPhrase.isClause)
    addCoreArgument(plan, angArgument, isIndefiniteWish(verb, angArgument) ? 'ng' : 'ang');
  if (otherObject && !isObjectFirst && !otherObject.nounPhrase.isClause) addObject(plan, otherObject, verb);

  const placed = [agent, pivot, object, ...resultComplements].filter(
    (argument) => !argument?.nounPhrase.isClause,
  );
  return [plan, clause.arguments.filter((argument) => !placed.includes(argument))];
}

/** "Gusto ko ng kape", but "gusto ko ang kapeng ito". */
function isIndefiniteWish(verb: Lexeme, { nounPhrase, role }: Argument): boolean {
  return role === OBJECT && ['gusto', 'kailangan', 'ayaw'].includes(verb.tl) && !nounPhrase.isDefinite;
}
