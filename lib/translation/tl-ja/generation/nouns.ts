// The choice of word, counter and honorific for the head of a noun phrase.
import {
  getHeadLexeme,
  getPronoun,
  getSemanticClass,
  getVerb,
  hasClass,
  listModifiers,
  namesAction,
} from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import type { Clause, Head, Modifier, NounPhrase, Quantity } from '../analysis/tree';
import { NOUN_SENSES } from '../grammar/noun-classes';
import { KINSHIP_TERMS } from '../grammar/nouns';
import { COUNTERS_BY_CLASS, COUNTERS_BY_NOUN } from '../grammar/numbers';
import type { Notation } from '../grammar/table';
import { ABSTRACT_OBJECT_VERBS } from '../grammar/verbs';
import { refersToTopic, type Context } from './context';
import { createLiteral, join, translateInStyle, translateLexeme, type Phrase } from './phrase';
import { getGeneralCounter } from './values';

export function getCounter(phrase: NounPhrase, quantity: Quantity): Notation {
  const semanticClass = getSemanticClass(phrase);
  const noun = getHeadLexeme(phrase)?.entry.senses[0].ja ?? '';
  // Only things are counted with 個: 20の理由.
  if (
    getGeneralCounter(quantity) !== 'つ' &&
    !COUNTERS_BY_NOUN.has(noun) &&
    !hasClass(phrase, 'thing') &&
    !(semanticClass && COUNTERS_BY_CLASS[semanticClass])
  )
    return '';
  return (
    COUNTERS_BY_NOUN.get(noun) ??
    (semanticClass && COUNTERS_BY_CLASS[semanticClass]) ??
    getGeneralCounter(quantity)
  );
}

/** isang is usually the indefinite article, which Japanese lacks. */
export function isArticle({ digits, approximator, isOrdinal, isWrittenInDigits }: Quantity): boolean {
  return digits === '1' && !approximator && !isOrdinal && !isWrittenInDigits;
}

/** Whether Japanese leaves the possessor unsaid: it is the subject, or the speaker's own body or family. */
export function isImplied(possessor: NounPhrase, phrase: NounPhrase, context: Context): boolean {
  const pronoun = getPronoun(possessor);
  if (!pronoun?.person || possessor.modifiers.length > 0) return false;
  // せい always names whose fault it is.
  if (getHeadLexeme(phrase)?.entry.senses[0].ja === 'せい') return false;
  // 自分 needs no owner.
  if (phrase.head.type === 'grammatical' && phrase.head.noun.span.key === 'sarili') return true;
  const isKin = KINSHIP_TERMS.has(getHeadLexeme(phrase)?.entry.tl ?? '');
  // An unowned body part would be the subject's: 彼は私の手を握った.
  const hasOtherSubject =
    context.hasNounTopic === true || (context.topic !== undefined && context.topic !== pronoun);
  const isOwn =
    pronoun.person === 1 &&
    ((isKin && !context.isIdentification) || (hasClass(phrase, 'body') && !hasOtherSubject));
  return (
    isOwn ||
    refersToTopic(pronoun, context) ||
    // In a question, お父さん can only be the listener's.
    (pronoun.person === 2 && isKin && context.isQuestion && !context.isIdentification) ||
    (pronoun.person === 2 &&
      (context.isQuestion || context.isFormal) &&
      context.level !== 'relative' &&
      hasClass(phrase, 'body', 'illness'))
  );
}

/** Whether the subject owns something that could as well be another's, which Japanese marks with 自分の. */
export function isReflexive(possessor: NounPhrase, phrase: NounPhrase, context: Context): boolean {
  const pronoun = getPronoun(possessor);
  const isSubject = pronoun?.person === 3 && refersToTopic(pronoun, context);
  return (
    isSubject &&
    !context.hasRivalTopic &&
    phrase.modifiers.length === 1 &&
    hasClass(phrase, 'thing', 'document', 'vehicle', 'abstract')
  );
}

export function translateWord(lexeme: Lexeme, phrase: NounPhrase, context: Context): Phrase {
  const kinshipTerm = KINSHIP_TERMS.get(lexeme.entry.tl);
  const [possessor] = listModifiers(phrase, 'possessor');
  const modifierClass = getSemanticClass(
    (possessor && !getPronoun(possessor.phrase) ? possessor : listModifiers(phrase, 'oblique')[0])?.phrase,
  );
  const kinshipNotation =
    kinshipTerm &&
    possessor &&
    (getPronoun(possessor.phrase)?.person === 1 ? kinshipTerm.own : kinshipTerm.other);
  const ownerClass =
    modifierClass ?? getSemanticClass((possessor ?? listModifiers(phrase, 'attribute')[0])?.phrase);
  const notation = kinshipNotation ?? (ownerClass && NOUN_SENSES.get(lexeme.entry.tl)?.[ownerClass]);
  // 人々 is people at large; those whom a clause describes are 人.
  if (lexeme.entry.senses[0].ja === '人々' && listModifiers(phrase, 'relative').length > 0)
    return translateLexeme(lexeme, { ja: '人', reading: 'ひと', wordClass: 'noun' });
  if (!notation) return translateInStyle(lexeme, lexeme.entry.senses[0], context.isFormal);
  const { text, reading } = join(notation);
  return translateLexeme(lexeme, { ja: text, reading, wordClass: 'noun' });
}

/** Returns the noun that a relative clause without one implies. */
export function getImpliedNoun(clause: Clause, phrase: NounPhrase): Notation {
  if (phrase.isCleft) return 'の';
  if (hasClass(phrase, 'person')) return '人=ひと';
  if (namesAction(clause)) return 'こと';
  return ABSTRACT_OBJECT_VERBS.has(getVerb(clause)?.entry.senses[0].ja ?? '') ? 'こと' : 'もの';
}

export function spellName({ text, parts }: Head & { type: 'name' }): Phrase {
  if (!parts) return createLiteral(text);
  return join(...parts.flatMap((part, index) => [index > 0 ? '・' : '', translateLexeme(part)]));
}

/** さん marks a name in Latin letters as a person's, and follows any name when the speaker says po. */
export function translateName(head: Head & { type: 'name' }, context: Context): Phrase {
  const { parts, isPersonal, title } = head;
  const needsHonorific = isPersonal && (context.isRespectful || (!parts && !context.isFormal));
  return join(spellName(head), title ?? (needsHonorific ? 'さん' : ''));
}

export function isTimeOfDay(phrase: NounPhrase): boolean {
  return (
    phrase.head.type === 'clock' ||
    /^(umaga|tanghali|hapon|gabi|madaling-araw)$/.test(getHeadLexeme(phrase)?.entry.tl ?? '')
  );
}

/** Talk repeats と between up to this many items. */
const SPOKEN_LIST_LENGTH = 3;

/** Joins the items of a list. Talk says か for または. */
export function joinItems(items: readonly Phrase[], conjunction: Notation, context: Context): Phrase {
  const isSpoken = !context.isFormal && !context.isHeading;
  const getSeparator = (index: number): Notation => {
    if (conjunction === 'と') return items.length <= (isSpoken ? SPOKEN_LIST_LENGTH : 2) ? 'と' : '、';
    if (index < items.length - 1) return '、';
    return isSpoken && conjunction === 'または' ? 'か' : conjunction;
  };
  return join(...items.flatMap((item, index) => [index === 0 ? '' : getSeparator(index), item]));
}

/** Beside another number, isang is "one" rather than the article: 3本の鉛筆と1冊のノート. */
export function countEveryItem(items: readonly NounPhrase[]): readonly NounPhrase[] {
  const isCounted = items.some((item) =>
    listModifiers(item, 'quantity').some(({ quantity }) => !isArticle(quantity)),
  );
  const keepNumber = (modifier: Modifier): Modifier =>
    modifier.type === 'quantity'
      ? { ...modifier, quantity: { ...modifier.quantity, isWrittenInDigits: true } }
      : modifier;
  return isCounted ? items.map((item) => ({ ...item, modifiers: item.modifiers.map(keepNumber) })) : items;
}
