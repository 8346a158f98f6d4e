import { ACCUSATIVE } from '../grammar/markers';
import { MODALS } from '../grammar/modals';
import { hasFlag, type Lexeme, type Lexicon } from '../lexicon';
import { hasHeadClass, isAnimatePhrase, isExistential, isPronoun, isTransitive } from '../semantics';
import {
  getHeadLexeme,
  getHeadWord,
  hasFeature,
  hasModal,
  hasParticle,
  isTemporal,
  type Phrase,
  type Word,
} from '../tree';
import { listCandidates, type Candidate } from './collocation-keys';

/** The translation of a predicate, after its arguments have selected the sense. */
export interface PredicateSense {
  lexemes: [Lexeme, ...Lexeme[]];
  /** The argument that the translation includes (雨 of 雨が降る), or translates as `lexemes[0].noun`. */
  partner: Phrase | null;
  isAbsorbed: boolean;
  /** Whether the sense stands for できる: 運転ができる is "can drive". */
  isPotential: boolean;
  /** Whether the translation includes the negation: kulang for 足りない, "walang gana" for 食欲がない. */
  holdsNegation: boolean;
  /** Whether the translation includes the causative: masaktan for けがをさせる. */
  holdsCausative?: boolean;
}

/** The collocations whose noun names the activity: 掃除をする, 面倒を見る. */
const ACTIVITY_KEY = /する$|^面倒を|^必要が/;
/** These activities have a person as their object, where the person in 私の掃除 does the cleaning. */
const CARE_NOUN = /世話|面倒|看病|介護|手伝い|診察|案内/;

/** Returns the genitive that is the object of an activity: 部屋 in 部屋の掃除をする. */
export function findActivityObject(activity: Phrase): Phrase | undefined {
  const [genitive, ...others] = activity.dependents;
  if (!genitive || others.length > 0 || genitive.predicate || !hasParticle(genitive, 'の')) return undefined;
  const isObject = isAnimatePhrase(genitive)
    ? CARE_NOUN.test(getHeadWord(activity).lemma)
    : getHeadLexeme(genitive).kind === 'noun' && !isTemporal(genitive);
  return isObject ? { ...genitive, marker: ACCUSATIVE, isAdnominal: false } : undefined;
}

function fitsCandidate(
  lexeme: Lexeme,
  { key, argument, isLexical }: Candidate,
  head: Phrase,
  canTakeObject: boolean,
): boolean {
  const isNegative = head.predicate?.layers[0].isNegative ?? false;
  if (lexeme.kind !== 'verb' && lexeme.kind !== 'adjective') return false;
  if (hasFlag(lexeme, 'negative') && !isNegative) return false;
  // 費用はどのくらいかかる and 3万円かかる name an amount, which "may gastos" has no slot for.
  const namesAmount =
    getHeadLexeme(argument).kind === 'quantity' ||
    head.dependents.some((dependent) => /^(gaano|magkano)/.test(getHeadLexeme(dependent).tl));
  if (namesAmount && isExistential([lexeme]) && getHeadWord(head).lemma === 'かかる') return false;
  if (argument.category === 'adverb' && !argument.marker && !lexeme.isCurated) return false;
  if (key.startsWith('@') || hasFlag(lexeme, 'keep')) return true;
  // A translation that includes the noun has no slot for the noun's modifiers.
  const isCounted = head.dependents.some(
    (dependent) =>
      getHeadWord(dependent).lastToken.pos === '名詞,数' &&
      getHeadLexeme(dependent).noun !== undefined &&
      !dependent.marker,
  );
  return (
    isLexical &&
    !isCounted &&
    !isPronoun(argument) &&
    (argument.dependents.length === 0 || (canTakeObject && findActivityObject(argument) !== undefined)) &&
    argument.annotation.length === 0
  );
}

/** A collocation from the shared data lists one form, and the verb's own row may have the other voice or a verb for may. */
function listOwnAlternatives(first: Lexeme, word: Word): Lexeme[] {
  if (first.isCurated) return [];
  if (isExistential([first])) return word.lexemes;
  return hasFlag(first, 'keep')
    ? word.lexemes.filter(({ verb }) => verb?.pivot === 'を' && verb.root === first.verb?.root)
    : [];
}

function createCollocationSense(
  [first, ...others]: Word['lexemes'],
  { key, argument, isLexical }: Candidate,
  word: Word,
): PredicateSense {
  const keepsNoun = hasFlag(first, 'keep');
  // 教会へ行く is as much someone's own activity as 行く is.
  const isActivity = hasFlag(word.lexemes[0], 'personal') && !hasParticle(argument, 'が', '');
  // "Malabo ang mata" for 目がかすむ still needs the owner of the eyes.
  const isSymptom = !keepsNoun && hasHeadClass(argument, 'body') && first.tl.includes(' ang ');
  const isPersonal = !first.isCurated && (isActivity || isSymptom);
  const lexeme: Lexeme = isPersonal ? { ...first, flags: [...(first.flags ?? []), 'personal'] } : first;
  return {
    lexemes: [
      lexeme,
      ...others.filter((other) => hasFlag(other, 'keep') === keepsNoun),
      ...listOwnAlternatives(first, word),
    ],
    partner: isLexical ? argument : null,
    isAbsorbed: !keepsNoun && !key.startsWith('@'),
    isPotential: word.lastToken.key === 'できる' && key.endsWith('する'),
    holdsNegation: hasFlag(first, 'negative') || (word.lemma === 'ない' && key.endsWith('ない')),
    holdsCausative: key.endsWith('させる'),
  };
}

/** Returns the `imperative` rows for a deliberate act and the others for any other, or all when there are none such. */
function selectByMood(lexemes: Lexeme[], isDeliberate: boolean): Lexeme[] {
  const suited = lexemes.filter((lexeme) => hasFlag(lexeme, 'imperative') === isDeliberate);
  return suited.length > 0 ? suited : lexemes;
}

/** Returns the word's own translations that suit its negation, its mood and a favour (聞いてくれる). */
function selectWordLexemes(head: Phrase, isOrder: boolean): Word['lexemes'] {
  const { predicate } = head;
  const { lexemes: listed } = getHeadWord(head);
  const [favoured, ...otherFavoured] = listed.filter((lexeme) => hasFlag(lexeme, 'favoured'));
  if (favoured && predicate && hasFeature(predicate, 'favourGiven', 'favourReceived'))
    return [favoured, ...otherFavoured];
  const lexemes = listed.filter((lexeme) => !hasFlag(lexeme, 'favoured'));
  const negatives = lexemes.filter((lexeme) => hasFlag(lexeme, 'negative') && lexeme.kind !== 'adverb');
  const available =
    predicate?.layers[0].isNegative && negatives.length > 0
      ? negatives
      : lexemes.filter((lexeme) => !hasFlag(lexeme, 'negative'));
  const isWishToAsk =
    predicate !== null && hasModal(predicate, MODALS.desire) && getHeadWord(head).lemma === '聞く';
  const isWatching =
    getHeadWord(head).lemma === '見る' &&
    predicate?.layers[0].isProgressive === true &&
    !predicate.layers[0].isNegative;
  const isDeliberate =
    isOrder ||
    (predicate !== null &&
      (predicate.mood !== 'statement' ||
        hasModal(predicate, MODALS.attempt, MODALS.permission, MODALS.wishOfOther) ||
        hasFeature(predicate, 'humble') ||
        isWishToAsk ||
        isWatching));
  const [first = listed[0], ...others] = selectByMood(available, isDeliberate);
  return [first, ...others];
}

/** `isOrder` says that the clause inherits the mood of a request or a command. */
export function selectSense(head: Phrase, collocations: Lexicon, isOrder = false): PredicateSense {
  for (const candidate of listCandidates(head)) {
    const listed = collocations.get(candidate.key) ?? [];
    const canTakeObject = isTransitive(listed) && ACTIVITY_KEY.test(candidate.key);
    const fitting = listed.filter((lexeme) => fitsCandidate(lexeme, candidate, head, canTakeObject));
    const [first, ...others] = selectByMood(
      fitting,
      isOrder || (head.predicate?.mood ?? 'statement') !== 'statement',
    );
    if (first) return createCollocationSense([first, ...others], candidate, getHeadWord(head));
  }
  const lexemes = selectWordLexemes(head, isOrder);
  return {
    lexemes,
    partner: null,
    isAbsorbed: false,
    isPotential: false,
    holdsNegation: hasFlag(lexemes[0], 'negative'),
  };
}
