import type { Context } from '../context';
import { hasFlag } from '../lexicon';
import { isAnimatePhrase } from '../semantics';
import {
  getHeadLexeme,
  hasParticle,
  isAddressed,
  isPlainTopic,
  type Phrase,
  type Sentence,
  type Word,
} from '../tree';

/** Sentences with more phrases or more Sino-Japanese terms than these are notices or reports. */
const MAX_CONVERSATIONAL_PHRASE_COUNT = 7;
const MAX_CONVERSATIONAL_TERM_COUNT = 3;
/** A story about the speaker runs longer than other conversation. */
const MAX_NARRATIVE_PHRASE_COUNT = 11;

function isTerm({ lemma, lexemes: [{ kind, semanticClass }] }: Word): boolean {
  const isSinoJapanese = kind === 'noun' ? /^[一-鿿]{2}/.test(lemma) : /^[一-鿿]{2}する$/.test(lemma);
  return isSinoJapanese && semanticClass !== 'person' && semanticClass !== 'time';
}

function refersToSpeaker({ lexemes: [lexeme] }: Word): boolean {
  return lexeme.tl === 'ako' || (lexeme.semanticClass === 'person' && hasFlag(lexeme, 'owned'));
}

function isThirdPersonSubject(phrase: Phrase): boolean {
  return (
    (hasParticle(phrase, 'が') || isPlainTopic(phrase)) &&
    isAnimatePhrase(phrase) &&
    !['ako', 'ikaw'].includes(getHeadLexeme(phrase).tl)
  );
}

/** Infers from its length, vocabulary and endings whom a sentence is about, which Japanese leaves unsaid. */
export function inferRegister({
  root,
  phrases,
  punctuation,
}: Sentence): Pick<Context, 'isImpersonal' | 'isOfficial' | 'isGeneral' | 'isAddressed' | 'hasThirdPerson'> {
  const words = phrases.flatMap((phrase) => phrase.words);
  const predicate = root?.predicate;
  const isPast = predicate?.layers.some((layer) => layer.isPast) ?? false;
  const isPolite = predicate?.isPolite === true || predicate?.mood === 'request';
  const isAddressedSentence = root !== null && isAddressed(root);
  const termCount = words.filter(isTerm).length;

  const isLabel = punctuation === '' && !isPolite && !isAddressedSentence;
  const isRule = !isAddressedSentence && phrases.some(({ link }) => link?.isOfficial);
  const isNarrative =
    isPast &&
    isPolite &&
    !phrases.some(({ isTopic }) => isTopic) &&
    phrases.length <= MAX_NARRATIVE_PHRASE_COUNT;
  const isLong =
    phrases.length > MAX_CONVERSATIONAL_PHRASE_COUNT || termCount > MAX_CONVERSATIONAL_TERM_COUNT;
  const isPersonal = words.some(refersToSpeaker);
  return {
    isImpersonal: !isPersonal && (isLabel || isRule || (isLong && !isNarrative)),
    isOfficial: !isPersonal && isPolite && !isPast && termCount >= 2,
    isGeneral:
      phrases.length > MAX_CONVERSATIONAL_PHRASE_COUNT && !!predicate && !isAddressedSentence && !isPast,
    isAddressed: isAddressedSentence,
    hasThirdPerson: phrases.some(isThirdPersonSubject),
  };
}
