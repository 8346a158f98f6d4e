import { MODALS } from '../grammar/modals';
import { hasFlag } from '../lexicon';
import { hasClass, isAnimate, isPseudoVerb, isTransitive, takesRecipient } from '../semantics';
import { findArgument, type Argument, type Clause } from '../transfer/clause-model';
import { ADVERBIAL, BENEFICIARY, OBJECT, SUBJECT, VOCATIVE } from '../transfer/role-map';
import { getHeadWord, hasFeature, hasModal } from '../tree';
import { applyMarker, applyTemplate, markNounPhrase, markTime } from './marking';
import { joinLinked } from './text';

/** The person in the に phrase of these verbs is the one for whom the thing is got. */
const PROCURING_VERBS = ['買う', '買ってくる', '作る', '取る', '用意する'];

/** With these verbs, a `HINDRANCE` with で is the reason. */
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
const HINDRANCE = /^(trabaho|overtime|lakad|aksidente|niyebe|lindol|baha|ingay|init|lamig)\b/;
/** These are a reason with any verb. */
const DISRUPTION = /^(ulan|bagyo|trapik|stress)\b/;

function isPointInTime({ nounPhrase }: Argument): boolean {
  return nounPhrase.head.kind === 'date' || nounPhrase.head.kind === 'time';
}

/** The に of 母に花を買う names a beneficiary, and that of 会社に残業させられる a cause. */
function findDativeTemplate(
  { nounPhrase: { head } }: Argument,
  { predicate, lexemes, phrase }: Clause,
): string | null {
  if (hasModal(predicate, MODALS.compulsion) && isAnimate(head)) return 'dahil {sa}';
  const isService =
    hasFeature(predicate, 'favourOffered', 'favourGiven') ||
    PROCURING_VERBS.includes(getHeadWord(phrase).lemma);
  const isAddressee =
    hasFlag(lexemes[0], 'speaker') ||
    hasFlag(lexemes[0], 'speech') ||
    takesRecipient(lexemes) ||
    hasFeature(predicate, 'causative');
  return isService && !isAddressee && hasClass(head, 'person') ? 'para {sa}' : null;
}

/** What happens to someone has a cause, not a means: 薬で気分が悪くなる, 仕事で行けない. */
function isCause({ nounPhrase: { head }, isTopic }: Argument, clause: Clause): boolean {
  const { lexemes, predicate, phrase } = clause;
  const [verb] = lexemes;
  const isUndergone =
    !isTransitive(lexemes) &&
    (verb.verb?.affixClass === 'ma' ||
      hasFlag(verb, 'impersonal') ||
      clause.includesSubject ||
      verb.tl.includes(' ang '));
  const isHindered =
    (hasFeature(predicate, 'potential') && predicate.layers[0].isNegative) ||
    HINDERED_VERBS.includes(getHeadWord(phrase).lemma);
  return (
    (isUndergone && hasClass(head, 'thing', 'substance')) ||
    (!isTopic && (DISRUPTION.test(head.tl) || (isHindered && HINDRANCE.test(head.tl))))
  );
}

/** A topic with で is a place, never a means, and so is the vehicle of 電車で財布を盗まれた. */
function findInstrumentalTemplate(argument: Argument, clause: Clause): string | null {
  if (isCause(argument, clause)) return 'dahil {sa}';
  const isInVehicle =
    hasClass(argument.nounPhrase.head, 'vehicle') &&
    (hasFeature(clause.predicate, 'passive') || clause.lexemes[0].verb?.affixClass === 'ma');
  return (argument.isTopic || isInVehicle) && !isPointInTime(argument) ? '{sa}' : null;
}

/** Returns the template that the clause gives the role, or null when the marker's own applies. */
function findRoleTemplate(argument: Argument, clause: Clause): string | null {
  const [verb] = clause.lexemes;
  const { head } = argument.nounPhrase;
  switch (argument.role) {
    case BENEFICIARY:
      return 'para {sa}';
    case VOCATIVE:
      return '{}';
    case 'に':
      return findDativeTemplate(argument, clause);
    case 'で':
      return findInstrumentalTemplate(argument, clause);
    case 'へ':
      return 'papunta {sa}';
    case 'より':
      return !verb.verb || isPseudoVerb(verb) ? 'kaysa {sa}' : null;
    // AをBとする: と names what the object is taken for.
    case 'と':
      return verb.verb && findArgument(clause, OBJECT) && (head.kind === 'quantity' || !isAnimate(head))
        ? 'bilang {}'
        : null;
    default:
      return null;
  }
}

function markAdverbial({ nounPhrase }: Argument, { lexemes, context }: Clause): string {
  const { text, head, isQuestion } = nounPhrase;
  // A difference in age is "tatlong taon", without gulang.
  if (!lexemes[0].verb && text.endsWith(' taong gulang')) return `nang ${text.replace(/g gulang$/, '')}`;
  if (head.kind !== 'quantity') return markTime(nounPhrase, context);
  if (/^mas (matanda|bata)$/.test(lexemes[0].tl)) return `nang ${joinLinked(text, 'taon')}`;
  return applyTemplate(isQuestion || /^(kahit|lahat)/.test(text) ? '{}' : 'nang {}', nounPhrase);
}

/** Translates an argument that is neither subject nor object, with its preposition. */
export function markOblique(argument: Argument, clause: Clause): string {
  const { role, marker, nounPhrase } = argument;
  const listed = clause.lexemes[0].roles?.[role];
  const isListed = listed?.includes('{') && listed !== '{}' && !isPointInTime(argument);
  const template = isListed ? listed : findRoleTemplate(argument, clause);
  if (template) return applyTemplate(template, nounPhrase);
  if (role === 'に' && isPointInTime(argument)) return markTime(nounPhrase, clause.context);
  if (role === ADVERBIAL) return markAdverbial(argument, clause);
  if (role === SUBJECT || role === OBJECT) return markNounPhrase(nounPhrase, 'ng');
  return marker?.particle === role
    ? applyMarker(marker, nounPhrase, clause.context)
    : markNounPhrase(nounPhrase, 'sa');
}
