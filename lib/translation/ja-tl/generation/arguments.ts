import type { NounPhrase } from '../context';
import { MODALS } from '../grammar/modals';
import { CLITIC_ORDER, type NounCase } from '../grammar/pronouns';
import { hasFlag } from '../lexicon';
import { hasClass, isAnimate, isPseudoVerb, isTransitive, takesRecipient } from '../semantics';
import { findArgument, type Argument, type Clause, type ClausePlan } from '../transfer/clause-model';
import { ADVERBIAL, BENEFICIARY, OBJECT, SUBJECT, VOCATIVE } from '../transfer/role-map';
import { getHeadWord, hasFeature, hasModal } from '../tree';
import { applyMarker, applyTemplate, markNounPhrase, markTime } from './marking';
import { countWords, joinLinked } from './text';

/** A subject of more words than this precedes the predicate, so that the reader meets the topic early. */
const MAX_POSTPOSED_SUBJECT_LENGTH = 4;

/** The person in the に phrase of these verbs is the one for whom the thing is got. */
const PROCURING_VERBS = ['買う', '買ってくる', '作る', '取る', '用意する'];

const HINDERED_VERBS = [
  '休む',
  '遅れる',
  '遅刻する',
  '欠席する',
  '止まる',
  '中止する',
  '遅くなる',
  '早退する',
];
const HINDRANCE =
  /^(trabaho|overtime|lakad|aksidente|ulan|bagyo|niyebe|trapik|lindol|baha|stress|ingay|init|lamig)\b/;

/** Returns the clitic form of a lone pronoun, or null for any other noun phrase. */
export function getClitic({ pronoun, text, listItems }: NounPhrase, nounCase: NounCase): string | null {
  if (!pronoun || listItems || text !== pronoun.ang) return null;
  const form = pronoun[nounCase].replace(/^ikaw$/, 'ka');
  return CLITIC_ORDER.includes(form) ? form : null;
}

/** Adds a core argument to `plan`: a pronoun as a clitic, and any other phrase to the body. */
export function addCoreArgument(plan: ClausePlan, { nounPhrase, isGap }: Argument, nounCase: NounCase): void {
  if (isGap) return;
  const clitic = getClitic(nounPhrase, nounCase);
  if (clitic) plan.clitics.push(clitic);
  else plan.body.push(markNounPhrase(nounPhrase, nounCase));
}

/** Whether the ang argument should open the clause, with ay. */
export function isFrontedSubject({ options, predicate }: Clause, argument: Argument): boolean {
  const { nounPhrase, isTopic, isGap } = argument;
  if (
    isGap ||
    nounPhrase.isClause ||
    options.position === 'relative' ||
    options.form === 'gerund' ||
    options.form === 'infinitive'
  )
    return false;
  if (predicate.isQuestion || predicate.mood !== 'statement' || nounPhrase.pronoun) return false;
  return isTopic && countWords(markNounPhrase(nounPhrase, null)) > MAX_POSTPOSED_SUBJECT_LENGTH;
}

/** Translates an argument that is neither subject nor object, with its preposition. */
export function markOblique({ role, marker, nounPhrase, isTopic }: Argument, clause: Clause): string {
  const { lexemes, context } = clause;
  const { kind } = nounPhrase.head;
  const template = lexemes[0].roles?.[role];
  const isPointInTime = kind === 'date' || kind === 'time';
  if (template?.includes('{') && template !== '{}' && !isPointInTime)
    return applyTemplate(template, nounPhrase);
  if (role === BENEFICIARY) return applyTemplate('para {sa}', nounPhrase);
  if (role === VOCATIVE) return markNounPhrase(nounPhrase, null);
  if (role === 'より' && (!lexemes[0].verb || isPseudoVerb(lexemes[0])))
    return applyTemplate('kaysa {sa}', nounPhrase);
  if (role === 'に' && hasModal(clause.predicate, MODALS.compulsion) && isAnimate(nounPhrase.head))
    return applyTemplate('dahil {sa}', nounPhrase);
  const isBeneficiary =
    role === 'に' &&
    (hasFeature(clause.predicate, 'favourOffered', 'favourGiven') ||
      PROCURING_VERBS.includes(getHeadWord(clause.phrase).lemma)) &&
    hasClass(nounPhrase.head, 'person');
  if (
    isBeneficiary &&
    !hasFlag(lexemes[0], 'speaker') &&
    !hasFlag(lexemes[0], 'speech') &&
    !takesRecipient(lexemes) &&
    !hasFeature(clause.predicate, 'causative')
  )
    return applyTemplate('para {sa}', nounPhrase);
  // What happens to someone has a cause, not a means: 薬で気分が悪くなる.
  const isUndergone =
    !isTransitive(lexemes) &&
    (lexemes[0].verb?.affixClass === 'ma' ||
      hasFlag(lexemes[0], 'impersonal') ||
      clause.includesSubject ||
      lexemes[0].tl.includes(' ang '));
  if (role === 'で' && !template && isUndergone && hasClass(nounPhrase.head, 'thing', 'substance'))
    return applyTemplate('dahil {sa}', nounPhrase);
  // 仕事で行けない and 雨で遅れた give a reason.
  const isHindered =
    (hasFeature(clause.predicate, 'potential') && clause.predicate.layers[0].isNegative) ||
    HINDERED_VERBS.includes(getHeadWord(clause.phrase).lemma);
  if (role === 'で' && isHindered && !isTopic && HINDRANCE.test(nounPhrase.head.tl))
    return applyTemplate('dahil {sa}', nounPhrase);
  // A topic with で is a place, never a means, and so is the vehicle of 電車で財布を盗まれた.
  const isInVehicle =
    hasClass(nounPhrase.head, 'vehicle') &&
    (hasFeature(clause.predicate, 'passive') || lexemes[0].verb?.affixClass === 'ma');
  if (role === 'で' && (isTopic || isInVehicle) && !isPointInTime) return markNounPhrase(nounPhrase, 'sa');
  if (role === 'へ') return applyTemplate('papunta {sa}', nounPhrase);
  // AをBとする: と names what the object is taken for.
  if (
    role === 'と' &&
    lexemes[0].verb &&
    findArgument(clause, OBJECT) &&
    (kind === 'quantity' || !isAnimate(nounPhrase.head))
  )
    return applyTemplate('bilang {}', nounPhrase);
  if (role === 'に' && isPointInTime) return markTime(nounPhrase, context);
  if (role === ADVERBIAL) {
    // A difference in age is "tatlong taon", without gulang.
    if (!lexemes[0].verb && nounPhrase.text.endsWith(' taong gulang'))
      return `nang ${nounPhrase.text.replace(/g gulang$/, '')}`;
    if (kind === 'quantity' && /^mas (matanda|bata)$/.test(lexemes[0].tl))
      return `nang ${joinLinked(nounPhrase.text, 'taon')}`;
    if (kind === 'quantity')
      return applyTemplate(
        nounPhrase.isQuestion || /^(kahit|lahat)/.test(nounPhrase.text) ? '{}' : 'nang {}',
        nounPhrase,
      );
    return markTime(nounPhrase, context);
  }
  if (marker?.particle === role && role !== SUBJECT && role !== OBJECT)
    return applyMarker(marker, nounPhrase, context);
  return markNounPhrase(nounPhrase, role === OBJECT || role === SUBJECT ? 'ng' : 'sa');
}
