import { MODALS } from '../grammar/modals';
import { hasFlag } from '../lexicon';
import { hasClass, isExistential } from '../semantics';
import { getHeadWord, hasFeature, hasModal } from '../tree';
import { findArgument, getMood, type Clause } from './clause-model';
import { OBJECT } from './role-map';

/** These exist without an owner: 返事がない does not say that the speaker has no answer. */
const UNOWNED_NOUN =
  /^(sagot|reply|balita|kontak|paliwanag|pagkakaiba|pagbabago|epekto|paraan|dahilan|patakaran|limitasyon|kahulugan|abnormalidad|panganib|reaksiyon|kurso|sistema|tsismis)\b/;
/** Events that someone has, where others (an accident, a festival) take place. */
const ENGAGEMENTS = ['trabaho', 'lakad', 'appointment', 'pasok'];
/** These translations of 〜がない hold their noun, and still need the one who lacks it. */
const PERSONAL_LACK = /^walang (gana|pera|oras|malay|trabaho|lakas)$/;
/** Before an infinitive these feelings hold for anyone: 一人で住むのは寂しい. */
const GENERAL_FEELINGS = ['malungkot', 'masaya'];

/** Whether someone has the thing, as opposed to its merely existing: "May lagnat ako", but "May bangko". */
function isPossession(clause: Clause): boolean {
  const entity = findArgument(clause, OBJECT)?.nounPhrase.head;
  const { lemma } = getHeadWord(clause.phrase);
  // 家にいました tells where someone was.
  const isWhereabouts = lemma === 'いる' && !entity && findArgument(clause, 'に') !== undefined;
  if (isWhereabouts) return true;
  if (lemma.startsWith('持'))
    return !clause.arguments.some(({ marker, role }) => role === 'に' && marker?.particle === 'が');
  const hasLocation = clause.arguments.some(
    ({ role, nounPhrase }) => ['に', 'で', 'から'].includes(role) && !hasClass(nounPhrase.head, 'time'),
  );
  if (entity?.kind !== 'noun' || hasLocation) return false;
  if (hasClass(entity, 'abstract'))
    return !UNOWNED_NOUN.test(entity.tl) && (clause.predicate.isQuestion || !clause.context.isOfficial);
  const isRelative = hasFlag(entity, 'owned') || hasFlag(entity, 'personal') || entity.noun !== undefined;
  return (
    isRelative ||
    ENGAGEMENTS.includes(entity.tl) ||
    hasClass(entity, 'illness', 'money', 'time', 'document', 'body')
  );
}

function describesPerson(clause: Clause): boolean {
  const [lexeme] = clause.lexemes;
  const isAge = [lexeme.tl, ...clause.arguments.map(({ nounPhrase }) => nounPhrase.text)].some((text) =>
    text.endsWith(' taong gulang'),
  );
  return isAge || PERSONAL_LACK.test(lexeme.tl) || (hasFlag(lexeme, 'personal') && lexeme.kind !== 'noun');
}

/** Whether the omitted subject of `clause` may be the speaker or the listener. */
export function canHavePersonalSubject(clause: Clause): boolean {
  const { lexemes, predicate } = clause;
  const [lexeme] = lexemes;
  if (hasFeature(predicate, 'passive') || lexeme.tl === 'pahingi') return false;
  if (hasModal(predicate, MODALS.desire, MODALS.intention) || getMood(clause) !== 'statement') return true;
  // 申請には書類が必要だ is the application's need, and a polite お弁当が必要です as often the listener's.
  if (lexeme.tl === 'kailangan')
    return !predicate.isPolite && !findArgument(clause, 'に') && !hasFlag(lexeme, 'impersonal');
  if (clause.infinitive && GENERAL_FEELINGS.includes(lexeme.tl)) return false;
  if (describesPerson(clause)) return true;
  if (clause.includesSubject || hasFlag(lexeme, 'impersonal')) return false;
  return isExistential(lexemes) ? isPossession(clause) : lexeme.verb !== undefined;
}
