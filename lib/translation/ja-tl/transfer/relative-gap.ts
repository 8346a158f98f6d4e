import { hasFlag, type Lexeme } from '../lexicon';
import { hasClass, isExistential, isTransitive } from '../semantics';
import { getHeadWord, hasFeature } from '../tree';
import { findArgument, type Clause } from './clause-model';
import { OBJECT, SUBJECT } from './role-map';

/** The clause before these nouns is what they explain: 遅れた理由. */
export const REASON_NOUNS = ['dahilan', 'layunin', 'sanhi'];

/** Whether `antecedent` is where or when the clause happens: 働いている会社, 着いた日. */
function isSetting({ lexemes, predicate }: Clause, antecedent: Lexeme): boolean {
  const isWorkplace =
    hasClass(antecedent, 'organization') &&
    hasFlag(lexemes[0], 'personal') &&
    predicate.layers[0].isProgressive;
  return isWorkplace || hasClass(antecedent, 'place', 'time');
}

/** Returns the role that `antecedent` plays in its relative clause, or null when it is neither subject nor object. */
export function findGapRole(clause: Clause, antecedent: Lexeme): string | null {
  const { lexemes, predicate } = clause;
  if (
    hasFeature(predicate, 'appositive') ||
    (REASON_NOUNS.includes(antecedent.tl) &&
      lexemes[0].tl !== 'sabihin' &&
      clause.phrase.category === 'verb') ||
    (hasFlag(antecedent, 'purpose') && lexemes[0].verb && !predicate.layers[0].isPast)
  )
    return null;
  const lacksSubject = !findArgument(clause, SUBJECT) && !clause.includesSubject;
  const lacksObject = !findArgument(clause, OBJECT) && !clause.infinitive;
  if (hasFeature(predicate, 'passive')) return lacksObject ? OBJECT : null;
  if (isExistential(lexemes) && lacksObject) return OBJECT;

  const isActor = hasClass(antecedent, 'person', 'animal');
  // The friend in お金を貸した友達 got the money, or the clause would say 貸してくれた.
  const isRecipient =
    isActor &&
    lacksSubject &&
    !findArgument(clause, 'に') &&
    predicate.layers[0].isPast &&
    !clause.context.isImpersonal &&
    /^(貸す|あげる)$/.test(getHeadWord(clause.phrase).lemma) &&
    !hasFeature(predicate, 'favourGiven', 'favourReceived') &&
    lexemes.some(({ verb }) => verb?.pivot === 'に');
  if (isRecipient) return 'に';
  const canBeObject =
    lacksObject && isTransitive(lexemes) && !(isSetting(clause, antecedent) && predicate.layers.length > 1);
  // 知らない男 is a stranger, not someone who does not know.
  const isStranger = getHeadWord(clause.phrase).lemma === '知る' && predicate.layers[0].isNegative;
  if (canBeObject && (isStranger || !(isActor && lacksSubject))) return OBJECT;
  if (clause.includesSubject) return isActor ? SUBJECT : null;
  return lacksSubject && !(isSetting(clause, antecedent) && hasFlag(lexemes[0], 'personal')) ? SUBJECT : null;
}
