import { isQuantityPhrase } from './analysis/attachment';
import { isListItem } from './analysis/list-items';
import { LINKS } from './grammar/links';
import { MODALS } from './grammar/modals';
import type { Lexicon } from './lexicon';
import { isAnimatePhrase, isPersonNoun, isPronoun, isQuestionWord, takesRecipient } from './semantics';
import { selectSense } from './transfer/collocations';
import { announcesTreatment } from './transfer/service-statements';
import {
  findSuffix,
  getHeadWord,
  hasArgument,
  hasModal,
  hasParticle,
  isPlainTopic,
  isSequenced,
  isTemporal,
  type Phrase,
} from './tree';

/** Beyond these sizes the dependencies of a sentence are often wrong. */
const MAX_RELIABLE_VERB_COUNT = 4;
const MAX_RELIABLE_PHRASE_COUNT = 12;

/** Verbs with so many senses that the first one is usually wrong when no collocation selects another. */
const POLYSEMOUS_VERBS =
  /^(する|かける|掛ける|つける|付ける|つく|付く|引く|切る|切れる|取れる|とる|あう|当たる|下ろす|立てる|抜く|通る|回る|きく|出す|出る|おく|はる|さす)$/;

/** Nouns that are part of a grammatical construction, so that one left as a word shows an uncovered construction. */
const FORMAL_NOUNS = /^(わけ|はず|まま|よう|限り|つもり|ため|とおり|次第|ふう|度|間|際)$/;

/** Evidence that the translation of `phrase` may be wrong. */
type ReliabilityCheck = (phrase: Phrase, collocations: Lexicon) => boolean;

const hasUnreliableWord: ReliabilityCheck = ({ words }) =>
  words.some((word) => word.isUnknown || word.isGuessed);

const isIrregular: ReliabilityCheck = (phrase) => phrase.isIrregular;

const isUncoveredFormalNoun: ReliabilityCheck = (phrase) =>
  phrase.words.length === 1 &&
  FORMAL_NOUNS.test(phrase.words[0].lastToken.key) &&
  phrase.words[0].tokenCount === 1 &&
  phrase.words[0].lastToken.pos.startsWith('名詞,非自立');

/** The person before a relative clause may be its subject or the main verb's, which only meaning decides. */
const hasAmbiguousSubject: ReliabilityCheck = ({ category, dependents, isAdnominal, predicate }) => {
  const hasSubject = dependents.some((dependent) => dependent.isTopic || hasParticle(dependent, 'が'));
  if (category !== 'verb' || isAdnominal || hasSubject || predicate?.mood !== 'statement') return false;
  return (dependents[0]?.dependents ?? []).some(
    (clause) =>
      clause.category === 'verb' &&
      clause.dependents.some((argument) => hasParticle(argument, 'が') && isAnimatePhrase(argument)),
  );
};

/** A clause before a comma may be a sentence of its own, and not a modifier of the next noun. */
const isDetachedModifier: ReliabilityCheck = ({ predicate, isAdnominal, hasComma }) =>
  predicate !== null && isAdnominal && hasComma;

/** The negation of 食べて行かなかった may cover the first verb too. */
const hasAmbiguousNegation: ReliabilityCheck = ({ predicate, dependents }) =>
  predicate?.layers[0].isNegative === true &&
  predicate.mood === 'statement' &&
  dependents.some(
    ({ link, hasComma, category }) => link === LINKS.sequence && !hasComma && category === 'verb',
  );

/** Beside an object or another topic, the role of a thing with は is a guess: 傘は柄を持つ. */
const hasGuessedRole: ReliabilityCheck = (phrase) => {
  const topics = phrase.dependents.filter(
    (dependent) => isPlainTopic(dependent) && !isAnimatePhrase(dependent),
  );
  return phrase.category === 'verb' && topics.length + Number(hasArgument(phrase, 'を')) > 1;
};

/** Two phrases with one particle belong to different predicates, or one of them has an idiomatic role. */
const hasRepeatedParticle: ReliabilityCheck = ({ dependents, predicate }) =>
  predicate !== null &&
  ['が', 'を', 'に'].some(
    (particle) =>
      dependents.filter(
        (dependent) =>
          dependent.category === 'noun' && hasParticle(dependent, particle) && !isTemporal(dependent),
      ).length > 1,
  );

/** A compound that no table lists is translated word by word: 記入|漏れ. */
const isUnlistedCompound: ReliabilityCheck = ({ words }) =>
  words.filter((word) => word.lexemes[0].kind === 'noun' && !findSuffix(word)).length > 1;

/** No collocation selected the sense of a verb that has many, or of a native verb that only the dictionary lists. */
const hasGuessedSense: ReliabilityCheck = (phrase, collocations) => {
  if (phrase.category !== 'verb' || !phrase.predicate) return false;
  const { lemma, lexemes } = getHeadWord(phrase);
  const [lexeme] = selectSense(phrase, collocations).lexemes;
  const hasPronounObject = phrase.dependents.some(
    (dependent) => isPronoun(dependent) && !isAnimatePhrase(dependent),
  );
  // The する of 何をする is plainly "do".
  if (lemma === 'する' && hasPronounObject) return false;
  const isDictionaryOnly = !lexeme.isCurated && !lemma.endsWith('する');
  return lexemes.includes(lexeme) && (POLYSEMOUS_VERBS.test(lemma) || isDictionaryOnly);
};

/** A noun takes no object or goal, so such a dependent belongs to a predicate that the analysis missed. */
const hasUnattachedArgument: ReliabilityCheck = (phrase) =>
  phrase.category === 'noun' &&
  phrase.dependents.some(
    (dependent) =>
      dependent.category === 'noun' &&
      !dependent.isAdnominal &&
      !dependent.isTopic &&
      !isTemporal(dependent) &&
      hasParticle(dependent, 'を', 'に', 'で'),
  );

/** An adverb is printed without its postposition, which may deny it: すぐではなく. */
const hasDeniedAdverb: ReliabilityCheck = (phrase) =>
  phrase.category === 'adverb' && hasParticle(phrase, 'の代わりに');

/** An amount that is listed with something else belongs to a verb that the source omits: 朝は1錠、夜は2錠飲む. */
const hasMisplacedAmount: ReliabilityCheck = (phrase) =>
  phrase.dependents.some(
    (item) =>
      isListItem(item, phrase) &&
      isQuantityPhrase(item) &&
      !isQuantityPhrase(phrase) &&
      item.dependents.length === 0,
  );

/** The か of 本人か家族の方 is "or", when the predicate after it takes no question. */
const hasUnaskedQuestion: ReliabilityCheck = (phrase) =>
  phrase.category !== 'verb' &&
  phrase.dependents.some(
    (dependent) =>
      dependent.link === LINKS.question && dependent.category === 'noun' && !isQuestionWord(dependent),
  );

/** The person in 母に電話してほしい is the one who calls, or the one who is called. */
const hasAmbiguousDative: ReliabilityCheck = (phrase) =>
  phrase.predicate !== null &&
  hasModal(phrase.predicate, MODALS.wishOfOther) &&
  takesRecipient(getHeadWord(phrase).lexemes) &&
  phrase.dependents.some((dependent) => hasParticle(dependent, 'に') && isPersonNoun(dependent));

/** The clinician gives the drip in 点滴をして、明日また来てください, although the request covers both verbs. */
const hasRequestedTreatment: ReliabilityCheck = ({ predicate, dependents }) =>
  predicate?.mood === 'request' &&
  dependents.some((clause) => isSequenced(clause) && announcesTreatment(clause));

const RELIABILITY_CHECKS = [
  hasUnreliableWord,
  isIrregular,
  isUncoveredFormalNoun,
  isUnlistedCompound,
  hasGuessedSense,
  hasGuessedRole,
  hasAmbiguousSubject,
  hasAmbiguousNegation,
  isDetachedModifier,
  hasRepeatedParticle,
  hasUnattachedArgument,
  hasDeniedAdverb,
  hasMisplacedAmount,
  hasUnaskedQuestion,
  hasAmbiguousDative,
  hasRequestedTreatment,
];

/**
 * Whether a sentence has an unknown word, a construction that no rule covers, a guessed sense or role, or too
 * much structure to trust. `phrases` are those of the source, and `reshapedPhrases` those after restructuring.
 */
export function isApproximate(phrases: Phrase[], reshapedPhrases: Phrase[], collocations: Lexicon): boolean {
  const verbCount = phrases.filter((phrase) => phrase.category === 'verb').length;
  return (
    verbCount > MAX_RELIABLE_VERB_COUNT ||
    phrases.length > MAX_RELIABLE_PHRASE_COUNT ||
    reshapedPhrases.some((phrase) => RELIABILITY_CHECKS.some((check) => check(phrase, collocations)))
  );
}
