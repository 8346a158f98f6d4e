import { MODALS, type Modal } from '../grammar/modals';
import type { Lexeme } from '../lexicon';
import { isAmountLexeme, isExistential, isPseudoVerb, isTransitive } from '../semantics';
import {
  getHeadLexeme,
  getHeadWord,
  hasArgument,
  hasFeature,
  hasFocus,
  hasParticle,
  isOrderMood,
  isSequenced,
  type Phrase,
  type Predicate,
  type PredicateFeature,
  type PredicateLayer,
} from '../tree';
import type { PredicateSense } from './collocations';

type Lexemes = PredicateSense['lexemes'];

const HUMBLE_VERBS = [
  'いたす',
  '致す',
  '伺う',
  '参る',
  '申す',
  '申し上げる',
  'おる',
  '拝見する',
  'よろしくお願いする',
  '存じる',
  'いただく',
  '頂く',
];
const HONORIFIC_VERBS = ['なさる', 'いらっしゃる', 'おっしゃる', '召し上がる', 'ご存知', 'ご存じ'];

/** The recipient of these is the speaker, and that of the outward ones someone else. */
const INWARD_GIVING_VERBS = ['くれる', 'くださる', '下さる'];
const OUTWARD_GIVING_VERBS = ['あげる', '差し上げる'];

/** Returns the politeness that the verb has by itself, without an ending. */
export function listSpeechLevels(phrase: Phrase): PredicateFeature[] {
  const word = getHeadWord(phrase);
  const { lemma } = word.lastToken;
  if (HUMBLE_VERBS.includes(lemma) || HUMBLE_VERBS.includes(word.lemma)) return ['humble'];
  return HONORIFIC_VERBS.includes(lemma) ? ['honorific'] : [];
}

function listLexicalFeatures(phrase: Phrase, sense: PredicateSense): PredicateFeature[] {
  const { lemma } = getHeadWord(phrase);
  const features: (PredicateFeature | false)[] = [
    sense.isPotential && 'potential',

    INWARD_GIVING_VERBS.includes(lemma) && 'favourGiven',
    OUTWARD_GIVING_VERBS.includes(lemma) && 'favourOffered',
    // 先生に世話になる has the roles of 先生に助けてもらう.
    lemma === 'なる' &&
      sense.partner !== null &&
      getHeadWord(sense.partner).lemma.endsWith('世話') &&
      'favourReceived',
  ];
  return [...features.filter((feature) => feature !== false), ...listSpeechLevels(phrase)];
}

/** も is "also" on a noun, but only stresses a number (3時間も) or a negation (一人も). */
function listFocusClitics({ dependents }: Phrase): string[] {
  return dependents
    .filter((dependent) => !isAmountLexeme(getHeadLexeme(dependent)))
    .flatMap((dependent) => dependent.focusParticles.flatMap(({ clitic }) => clitic ?? []));
}

/** The speaker has the wish of 夫に知られたくない, although the agent is the subject of the Tagalog verb. */
function reassignDesire(layer: PredicateLayer, phrase: Phrase, predicate: Predicate): PredicateLayer {
  const isAgentOther = hasFeature(predicate, 'passive') && hasArgument(phrase, 'に');
  return layer.modal === MODALS.desire && isAgentOther ? { ...layer, modal: MODALS.wishOfOther } : layer;
}

/** Returns the dependent that governs the Tagalog verb as an auxiliary does: もうすぐ and 誰と. */
export function findGoverningPhrase(phrase: Phrase, { layers, mood }: Predicate): [Phrase, Modal] | [] {
  const [{ isNegative, isPast, isProgressive }, governor] = layers;
  if (phrase.category !== 'verb' || mood !== 'statement' || governor || isNegative) return [];
  const findWord = (tl: string): Phrase | undefined =>
    phrase.dependents.find((dependent) => getHeadLexeme(dependent).tl === tl);
  const companion = findWord('sino');
  if (companion && hasParticle(companion, 'と', 'と一緒に') && !getHeadLexeme(phrase).roles?.['と'])
    return [companion, MODALS.companion];
  const adverb = findWord('malapit nang');
  return adverb && !isPast && !isProgressive ? [adverb, MODALS.imminence] : [];
}

function listFeatures(phrase: Phrase, source: Predicate, sense: PredicateSense): PredicateFeature[] {
  const features = source.features.filter((feature) => feature !== 'causative' || !sense.holdsCausative);
  // 書いてもらってください tells the listener to have it written.
  const isDelegation = isOrderMood(source.mood) && !source.isQuestion;
  return [
    ...features.map((feature) => (feature === 'favourReceived' && isDelegation ? 'causative' : feature)),
    ...listLexicalFeatures(phrase, sense),
  ];
}

/** Applies what the sense and the arguments of `phrase` contribute to the grammar of `source`. */
export function completePredicate(phrase: Phrase, source: Predicate, sense: PredicateSense): Predicate {
  // しか becomes lang, and so holds the negation too.
  const holdsNegation =
    sense.holdsNegation ||
    phrase.dependents.some((dependent) => hasFocus(dependent, 'しか') || dependent.link?.holdsNegation);
  const heldLayer = holdsNegation ? source.layers.find((layer) => layer.isNegative) : undefined;
  const [verbLayer = source.layers[0], ...outerLayers] = source.layers.map((layer) =>
    layer === heldLayer ? { ...layer, isNegative: false } : layer,
  );
  const [, modal] = findGoverningPhrase(phrase, source);
  // 貸してあげよう is the speaker's offer, not a proposal to act together.
  const isOffer = source.mood === 'hortative' && !source.isQuestion && hasFeature(source, 'favourOffered');
  return {
    ...source,
    mood: isOffer ? 'statement' : source.mood,
    layers: [
      verbLayer,
      ...outerLayers.map((layer) => reassignDesire(layer, phrase, source)),
      ...(modal ? [{ ...verbLayer, modal }] : []),
    ],
    features: listFeatures(phrase, source, sense),
    clitics: [...source.clitics, ...listFocusClitics(phrase)],
  };
}

/** 疲れている and 疲れた顔 describe a state, which an adjective expresses. */
function findStateAdjective(lexemes: Lexemes, phrase: Phrase, predicate: Predicate): Lexeme | undefined {
  const adjective = lexemes.find(({ kind }) => kind === 'adjective');
  if (!adjective || phrase.category === 'adverb') return adjective;
  const [{ isProgressive, isPast }] = predicate.layers;
  const isState = isProgressive || (phrase.isAdnominal && isPast && phrase.dependents.length === 0);
  const isPlain =
    predicate.mood === 'statement' &&
    predicate.layers[1]?.modal?.attachment !== 'linked' &&
    predicate.features.every((feature) => feature === 'honorific' || feature === 'shared');
  const fitsArguments =
    adjective.roles !== undefined || (!isTransitive(lexemes) && !hasArgument(phrase, 'を'));
  return phrase.category === 'verb' && isState && isPlain && fitsArguments ? adjective : undefined;
}

/** 知っている is alam, but 知った and 知りたい need a verb that inflects: malaman. */
function needsInflection(lexemes: Lexemes, phrase: Phrase, predicate: Predicate): boolean {
  const { mood, layers } = predicate;
  const [{ isPast, isProgressive, isNegative }, governor] = layers;
  if (mood !== 'statement') return true;
  // 傘を持って行く carries, where 傘を持っている has.
  if (isExistential(lexemes))
    return (
      getHeadWord(phrase).lemma === '持つ' &&
      !isProgressive &&
      (isSequenced(phrase) ||
        hasFeature(predicate, 'potential', 'favourOffered', 'favourGiven', 'favourReceived'))
    );
  const isEvent = phrase.category === 'verb' && isPast && !isProgressive && !isNegative;
  return isEvent || governor?.modal?.aspect === 'infinitive';
}

/** Narrows the translations of a sense to the word class that the predicate's form calls for. */
export function selectWordClass(lexemes: Lexemes, phrase: Phrase, predicate: Predicate): Lexemes {
  const adjective = findStateAdjective(lexemes, phrase, predicate);
  if (adjective) return [adjective];
  const [verb, ...otherVerbs] = lexemes.filter((lexeme) => lexeme.verb && !isPseudoVerb(lexeme));
  return verb && needsInflection(lexemes, phrase, predicate) ? [verb, ...otherVerbs] : lexemes;
}
