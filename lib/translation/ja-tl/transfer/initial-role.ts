import { MODALS } from '../grammar/modals';
import { hasFlag } from '../lexicon';
import { hasClass, hasHeadClass } from '../semantics';
import {
  getHeadLexeme,
  getHeadWord,
  getParticle,
  hasArgument,
  hasFeature,
  hasFocus,
  hasModal,
  hasParticle,
  isTemporal,
  joinSurfaces,
  type Phrase,
} from '../tree';
import { ADVERBIAL, OBJECT, SETTING, SUBJECT, UNMARKED, VOCATIVE, type RoleInput } from './role-map';

const ADDRESS_TERM = /(先生|さん|ちゃん|様|ママ|パパ|長)$/;
/** The listener's children are spoken about with these nouns, and not called by them. */
const LISTENER_CHILD = /^(お子|息子|娘|お孫|赤)(さん|様|さま|ちゃん)$/;

function isAdverbial(phrase: Phrase, { head, nominals }: RoleInput): boolean {
  const { kind } = getHeadLexeme(phrase);
  // 月曜日は休みだ has a date as its subject.
  const isOnlyTopic = phrase.isTopic && kind !== 'time' && head.category === 'noun' && nominals.length === 1;
  const isBound =
    phrase.words[0].lexemes[0].kind === 'quantity' && /^(以上|以下|未満)$/.test(getHeadWord(phrase).surface);
  const isBareQuantity =
    (kind === 'quantity' || isBound) &&
    !phrase.isTopic &&
    phrase.dependents.every(({ category }) => category !== 'noun');
  return !isOnlyTopic && (isTemporal(phrase) || isBareQuantity);
}

/** 私に説明させてください asks that the speaker may explain. */
function isPermittedSpeaker(phrase: Phrase, { predicate }: RoleInput): boolean {
  return (
    getHeadLexeme(phrase).tl === 'ako' &&
    hasModal(predicate, MODALS.permission) &&
    hasFeature(predicate, 'humble')
  );
}

function getDativeRole(phrase: Phrase, input: RoleInput): string {
  const lexeme = getHeadLexeme(phrase);
  const listedRole = input.lexemes[0].roles?.['に'];
  if (isPermittedSpeaker(phrase, input)) return SUBJECT;
  const isPointInTime = isTemporal(phrase) && (lexeme.kind !== 'duration' || phrase.words.length > 1);
  if (isPointInTime && listedRole !== '{}') return ADVERBIAL;
  // The に of もらう names the giver and that of くれる the recipient, which 誕生日に is not.
  const namesPerson = listedRole?.startsWith('mula') || getHeadWord(input.head).lemma === 'くれる';
  return namesPerson && hasClass(lexeme, 'time', 'event') ? SETTING : 'に';
}

function getAccusativeRole(phrase: Phrase, input: RoleInput): string {
  if (isPermittedSpeaker(phrase, input)) return SUBJECT;
  // どこを探す asks where, not what.
  const isRoute = input.lexemes[0].roles?.[OBJECT] === '{sa}' || getHeadWord(input.head).lemma === '探す';
  return isRoute && getHeadLexeme(phrase).tl === 'saan' ? SETTING : OBJECT;
}

/** 先生、質問があります and ママ、お腹すいた address the person, where 彼、来た？ may be about him. */
function isSpokenTo(phrase: Phrase, { head, predicate }: RoleInput): boolean {
  const hasBodySubject = head.dependents.some((dependent) => hasHeadClass(dependent, 'body'));
  const isTitle =
    phrase === head.dependents[0] &&
    ADDRESS_TERM.test(getHeadWord(phrase).surface) &&
    !LISTENER_CHILD.test(joinSurfaces(phrase.words));
  // お父さん、鍵を知らない？ and ママ、私の靴はどこ？ ask that person about a thing.
  const isThing = (dependent: Phrase): boolean =>
    hasParticle(dependent, OBJECT) || dependent.dependents.some((owner) => getHeadLexeme(owner).tl === 'ako');
  const asksAboutThing = predicate.isQuestion && head.dependents.some(isThing);
  return (
    predicate.mood !== 'statement' ||
    (isTitle && (predicate.isPolite || asksAboutThing || (hasBodySubject && !predicate.isQuestion)))
  );
}

function getUnmarkedRole(phrase: Phrase, input: RoleInput): string {
  const lexeme = getHeadLexeme(phrase);
  const isCalled =
    hasParticle(phrase, '、') &&
    (lexeme.kind === 'name' || hasClass(lexeme, 'person')) &&
    lexeme.kind !== 'pronoun';
  if (isCalled && isSpokenTo(phrase, input)) return VOCATIVE;
  if (hasFocus(phrase, 'でも') && hasClass(lexeme, 'place', 'organization')) return 'で';
  if (getHeadWord(phrase).quotation && !phrase.isTopic) return 'と';
  return isAdverbial(phrase, input) ? ADVERBIAL : UNMARKED;
}

/** Returns the role that the particle of `phrase` indicates, before the voice and the other phrases are considered. */
export function getInitialRole(phrase: Phrase, input: RoleInput): string {
  const lexeme = getHeadLexeme(phrase);
  const particle = getParticle(phrase);
  switch (particle) {
    case 'の':
      return SUBJECT;
    // いつがいいですか asks when.
    case 'が':
      return hasFlag(lexeme, 'question') && isTemporal(phrase) && !input.lexemes[0].verb
        ? ADVERBIAL
        : SUBJECT;
    case 'を':
      return getAccusativeRole(phrase, input);
    case 'に':
      return getDativeRole(phrase, input);
    case 'へ':
      return input.nominals.some((nominal) => hasParticle(nominal, 'から')) ? 'へ' : 'に';
    case 'と':
      return lexeme.tl === 'ano' && !hasArgument(input.head, 'を') ? OBJECT : 'と';
    case '':
    case '、':
    case 'や':
      return getUnmarkedRole(phrase, input);
    default:
      return particle;
  }
}
