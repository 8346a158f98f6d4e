import { MODALS } from '../grammar/modals';
import { hasFlag, type Lexeme } from '../lexicon';
import { hasClass, isPseudoVerb } from '../semantics';
import {
  findArgument,
  getMood,
  isComparative,
  markAsGap,
  type Argument,
  type Clause,
  type ClausePlan,
} from '../transfer/clause-model';
import { OBJECT, SUBJECT } from '../transfer/role-map';
import { getHeadWord, hasFeature } from '../tree';
import { addCoreArgument, getClitic, isFrontedSubject } from './arguments';
import { hasGenitiveAuxiliary } from './auxiliaries';
import { applyTemplate, markNounPhrase } from './marking';
import { countWords, joinWords } from './text';
import { deriveAbilityVerb, getVerbTail } from './verb-forms';
import { attachResult, attachSubjectToAuxiliary, listRequestHeads, listVerbHeads } from './verb-heads';
import { selectVerb } from './voice';

/** An object of more words than this follows the subject. */
const MAX_LEADING_OBJECT_LENGTH = 2;

/** 誰も来ない is "walang dumarating", and 何か食べた is "may kinain". */
function findIndefinite(clause: Clause): Argument | undefined {
  const { layers } = clause.predicate;
  if (
    getMood(clause) !== 'statement' ||
    layers.some(({ modal }) => modal?.attachment === 'linked' || modal === MODALS.wishOfOther) ||
    clause.arguments.some(({ isGap }) => isGap)
  )
    return undefined;
  return clause.arguments.find(({ role, nounPhrase }) => {
    const isBare = (role === SUBJECT || role === OBJECT) && nounPhrase.text === nounPhrase.head.tl;
    return isBare && hasFlag(nounPhrase.head, layers[0].isNegative ? 'negative' : 'indefinite');
  });
}

/** What a particular person can do, or could, is a verb form. What anyone can do takes maaari or puwede. */
function expressPotential(clause: Clause, verb: Lexeme, hasIndefinite: boolean): [Clause, Lexeme] {
  const { predicate, options } = clause;
  const [layer, ...outerLayers] = predicate.layers;
  if (!hasFeature(predicate, 'potential') || isPseudoVerb(verb)) return [clause, verb];
  const subject = findArgument(clause, SUBJECT);
  // この届は郵送で出せます tells what anyone can do with its topic.
  const topic = clause.arguments.find(({ isTopic }) => isTopic)?.nounPhrase.head;
  const isAboutTopic =
    subject?.isImplied && !layer.isNegative && topic && hasClass(topic, 'document', 'money');
  const isParticular =
    subject !== undefined &&
    (subject.nounPhrase.isDefinite ||
      !(
        subject.isTopic ||
        predicate.isQuestion ||
        clause.context.isImpersonal ||
        clause.context.isOfficial
      )) &&
    hasClass(subject.nounPhrase.head, 'person') &&
    !isAboutTopic &&
    !subject.nounPhrase.text.startsWith('kahit ');
  // A maki- verb has no ability form, and いただけますか asks for permission.
  const asksPermission = predicate.isQuestion && subject?.nounPhrase.text === 'ako' && !layer.isPast;
  const hasAbilityForm = verb.verb?.affixClass !== 'maki' && !asksPermission;
  if (
    hasIndefinite ||
    outerLayers.length > 0 ||
    (hasAbilityForm && (isParticular || layer.isPast || options.form))
  )
    return [clause, deriveAbilityVerb(verb)];
  const modal = predicate.isQuestion || isParticular ? MODALS.permission : MODALS.possibility;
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

/** Returns the argument that the verb's voice makes the ang phrase. */
function findPivot(clause: Clause, verb: Lexeme): Argument | undefined {
  if (clause.options.form === 'gerund') return undefined;
  const pivotRole = verb.verb?.pivot;
  // A verb without an object voice, such as masugatan, makes the patient of a passive its ang phrase.
  // An actor verb does not, because its ang phrase would be read as the agent.
  const hasActor =
    !pivotRole && verb.verb?.affixClass !== 'ma' && findArgument(clause, SUBJECT) !== undefined;
  const patient =
    hasFeature(clause.predicate, 'passive') && !hasActor ? findArgument(clause, OBJECT) : undefined;
  return pivotRole
    ? (findArgument(clause, pivotRole) ?? patient)
    : (patient ?? findArgument(clause, SUBJECT));
}

/** Marks an object that is not the ang phrase: ng, or sa for a person. */
function markObject({ nounPhrase }: Argument, verb: Lexeme): string {
  const template = verb.roles?.[OBJECT];
  if (template?.includes('{') && !(template === '{ng}' && nounPhrase.pronoun?.possessive))
    return applyTemplate(template, nounPhrase);
  return markNounPhrase(
    nounPhrase,
    nounPhrase.isPersonalName || nounPhrase.pronoun?.possessive ? 'sa' : 'ng',
  );
}

function addGenitiveAgent(plan: ClausePlan, agent: Argument, clause: Clause): void {
  const hasAuxiliary =
    plan.heads.some(({ attachment }) => attachment === 'linked') &&
    (hasGenitiveAuxiliary(clause) || clause.infinitive !== '');
  if (hasAuxiliary && !getClitic(agent.nounPhrase, 'ng'))
    plan.heads = attachSubjectToAuxiliary(plan.heads, agent.nounPhrase);
  else addCoreArgument(plan, agent, 'ng');
}

function addAngArgument(plan: ClausePlan, argument: Argument, clause: Clause, verb: Lexeme): void {
  // "Gusto ko ng kape", but "gusto ko ang kapeng ito".
  const isIndefiniteWish =
    argument.role === OBJECT &&
    ['gusto', 'kailangan', 'ayaw'].includes(verb.tl) &&
    !argument.nounPhrase.isDefinite &&
    !isComparative(clause) &&
    !(getHeadWord(clause.phrase).lemma.endsWith('好き') && clause.predicate.layers[0].isNegative);
  if (verb.tl === 'ayaw' && argument.role === OBJECT && argument.nounPhrase.pronoun?.possessive)
    plan.body.push(markNounPhrase(argument.nounPhrase, 'sa'));
  else if (!isIndefiniteWish && isFrontedSubject(clause, argument))
    plan.frontedSubject = markNounPhrase(argument.nounPhrase, 'ang');
  else addCoreArgument(plan, argument, isIndefiniteWish ? 'ng' : 'ang');
}

/** A gap is not printed, and a clause is printed last, by the caller. */
function isPrinted(argument: Argument | undefined): argument is Argument {
  return argument !== undefined && !argument.isGap && !argument.isElided && !argument.nounPhrase.isClause;
}

/** Plans a clause whose predicate is a verb. Returns the plan and the arguments that it leaves to the caller. */
export function planVerbalClause(source: Clause, resultAdverbs: string[]): [ClausePlan, Argument[]] {
  const indefinite = findIndefinite(source);
  const gapped = markAsGap(source, indefinite);
  const [clause, verb] = expressPotential(gapped, selectVerb(gapped), indefinite !== undefined);
  const requestHeads = listRequestHeads(clause, verb);
  const result = clause.arguments.filter(({ role }) => role !== OBJECT && verb.roles?.[role] === '{}').pop();
  const resultText = joinWords(
    ...resultAdverbs,
    isPrinted(result) && markNounPhrase(result.nounPhrase, null),
  );
  const [heads, resultRest] = attachResult(
    requestHeads ?? listVerbHeads(clause, verb, indefinite !== undefined),
    resultText,
  );
  const plan: ClausePlan = { heads, clitics: [], body: [], tail: joinWords(getVerbTail(verb), resultRest) };

  const [agent, object, pivot] = [
    findArgument(clause, SUBJECT),
    findArgument(clause, OBJECT),
    findPivot(clause, verb),
  ];
  const isAgentInAng = (pivot === agent && !hasGenitiveAuxiliary(clause)) || indefinite?.role === OBJECT;
  // The subject of "sumama ang pakiramdam" owns the feeling.
  const isOwner =
    getVerbTail(verb).startsWith('ang ') && !verb.verb?.pivot && isPrinted(agent) && !requestHeads;
  if (isOwner) plan.tail = joinWords(getVerbTail(verb), markNounPhrase(agent.nounPhrase, 'ng'), resultRest);
  const printedAgent = isPrinted(agent) && !requestHeads && !isOwner ? agent : undefined;
  const angArgument = isAgentInAng ? printedAgent : pivot === agent ? undefined : pivot;
  const objectText = isPrinted(object) && object !== pivot ? markObject(object, verb) : '';
  const isObjectFirst = countWords(objectText) <= MAX_LEADING_OBJECT_LENGTH + 1;

  if (printedAgent && !isAgentInAng) addGenitiveAgent(plan, printedAgent, clause);
  if (isObjectFirst) plan.body.push(objectText);
  if (isPrinted(angArgument)) addAngArgument(plan, angArgument, clause, verb);
  if (!isObjectFirst) plan.body.push(objectText);
  const placed = [agent, pivot, object, result].filter((argument) => !argument?.nounPhrase.isClause);
  return [plan, clause.arguments.filter((argument) => !placed.includes(argument))];
}
