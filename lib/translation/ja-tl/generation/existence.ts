import {
  findArgument,
  type Argument,
  type Clause,
  type ClausePlan,
  type Head,
} from '../transfer/clause-model';
import { OBJECT, SUBJECT } from '../transfer/role-map';
import { getHeadWord } from '../tree';
import { addCoreArgument, getClitic, isFrontedSubject } from './arguments';
import { hasGenitiveAuxiliary, listAuxiliaryHeads } from './auxiliaries';
import { markNounPhrase } from './marking';
import { countWords, joinWords } from './text';

const LOCATIVE_PREDICATES: Record<string, string> = {
  dito: 'narito',
  diyan: 'nariyan',
  doon: 'naroon',
  saan: 'nasaan',
};

const GENERIC_NOUNS = ['tao', 'bagay'];

/** Turns "sa bahay" into "nasa bahay", and "dito" into "narito". */
export function createLocativePredicate(location: string): string {
  return LOCATIVE_PREDICATES[location] ?? location.replace(/^sa /, 'nasa ').replace(/^kay /, 'na kay ');
}

/** Whether the clause tells where a known thing is, as opposed to that something exists. */
function isLocative(clause: Clause, entity: Argument | undefined): boolean {
  const location = findArgument(clause, 'に');
  if (findArgument(clause, SUBJECT) && entity) return false;
  if (!entity || entity.isGap) return location !== undefined;
  const { pronoun, isPersonalName, isDefinite } = entity.nounPhrase;
  if (pronoun?.possessive || isPersonalName) return true;
  // 家族にがんになった人はいますか asks whether there is any such person.
  const isSought = clause.predicate.isQuestion && GENERIC_NOUNS.includes(entity.nounPhrase.head.tl);
  const isKnown =
    entity.isTopic &&
    !isSought &&
    (isDefinite ||
      !(location?.isTopic || clause.predicate.isQuestion || clause.predicate.layers[0].isNegative));
  return location !== undefined && (location.nounPhrase.isQuestion || isKnown);
}

function planLocative(clause: Clause, entity: Argument | undefined): [ClausePlan, Argument[]] {
  const location = findArgument(clause, 'に');
  const place = location ? markNounPhrase(location.nounPhrase, 'sa') : 'dito';
  const plan: ClausePlan = { heads: listAuxiliaryHeads(clause), clitics: [], body: [] };
  if (clause.predicate.layers[0].isNegative) {
    plan.heads.push({ text: 'wala', attachment: 'host' });
  } else {
    // Clitics follow the first noun: "nasa loob siya ng bahay".
    const [, head = '', rest = ''] = /^(\S+(?: \S+)?)(?: (ng .*))?$/.exec(createLocativePredicate(place)) ?? [
      '',
      createLocativePredicate(place),
    ];
    plan.heads.push({ text: head, attachment: 'host' });
    plan.body.push(rest);
  }
  const subject = entity ?? findArgument(clause, SUBJECT);
  if (subject && isFrontedSubject(clause, subject))
    plan.frontedSubject = markNounPhrase(subject.nounPhrase, 'ang');
  else if (subject) addCoreArgument(plan, subject, hasGenitiveAuxiliary(clause) ? 'ng' : 'ang');
  if (clause.predicate.layers[0].isNegative && location) plan.body.push(place);
  return [plan, clause.arguments.filter((argument) => argument !== subject && argument !== location)];
}

function listExistenceHeads(clause: Clause, entityText: string, hasClitics: boolean): Head[] {
  const entityHead: Head = { text: entityText, attachment: 'host' };
  const isNegative = clause.predicate.layers[0].isNegative;
  const auxiliary = clause.predicate.layers[1]?.modal;
  if (
    auxiliary?.aspect === 'infinitive' &&
    !isNegative &&
    entityText &&
    getHeadWord(clause.phrase).lemma !== 'いる'
  ) {
    return [
      { text: 'magkaroon', attachment: 'host' },
      { text: `ng ${entityText}`, attachment: 'opener' },
    ];
  }
  if (isNegative) return [{ text: 'wala', attachment: entityText ? 'linked' : 'host' }, entityHead];
  if (!entityText) return [{ text: 'mayroon', attachment: 'host' }];
  if (entityText.startsWith('maraming '))
    return [
      { text: 'marami', attachment: 'linked' },
      { ...entityHead, text: entityText.slice('maraming '.length) },
    ];
  const isShort = countWords(entityText) === 1;
  return hasClitics && !isShort
    ? [{ text: 'mayroon', attachment: 'linked' }, entityHead]
    : [{ text: 'may', attachment: 'opener' }, entityHead];
}

/** Plans ある, いる and 持っている: may, wala and nasa. */
export function planExistence(clause: Clause, hasClitics: boolean): [ClausePlan, Argument[]] {
  const entity = findArgument(clause, OBJECT);
  if (isLocative(clause, entity)) return planLocative(clause, entity);
  const owner = findArgument(clause, SUBJECT);
  const entityText =
    entity && !entity.isGap
      ? joinWords(entity.nounPhrase.isClause && 'bagay', markNounPhrase(entity.nounPhrase, null))
      : '';
  const hasCliticOwner = owner !== undefined && getClitic(owner.nounPhrase, 'ang') !== null;
  const heads = [
    ...listAuxiliaryHeads(clause),
    ...listExistenceHeads(clause, entityText, hasClitics || hasCliticOwner),
  ];
  const plan: ClausePlan = { heads, clitics: [], body: [] };
  const isLongEntity =
    countWords(entityText) > 3 &&
    owner &&
    !owner.isGap &&
    !hasCliticOwner &&
    clause.options.position !== 'relative';
  if (owner && (isLongEntity || isFrontedSubject(clause, owner)))
    plan.frontedSubject = markNounPhrase(owner.nounPhrase, 'ang');
  else if (owner) addCoreArgument(plan, owner, hasGenitiveAuxiliary(clause) ? 'ng' : 'ang');
  return [plan, clause.arguments.filter((argument) => argument !== entity && argument !== owner)];
}
