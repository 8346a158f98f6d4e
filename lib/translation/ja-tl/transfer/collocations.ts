import { ACCUSATIVE } from '../grammar/markers';
import { MODALS } from '../grammar/modals';
import { createCollocationKey, hasFlag, type Lexeme, type Lexicon } from '../lexicon';
import { hasClass, isAnimatePhrase, isExistential, isTransitive } from '../semantics';
import {
  findSuffix,
  getHeadLexeme,
  getHeadWord,
  getParticle,
  hasFeature,
  hasModal,
  hasParticle,
  isComplement,
  isPlainTopic,
  isTemporal,
  type Phrase,
  type Word,
} from '../tree';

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

interface Candidate {
  key: string;
  argument: Phrase;
  /** Whether the key names the noun itself, as opposed to its class. */
  isLexical: boolean;
}

const LIGHT_VERBS = ['する', 'できる', '行う', 'やる'];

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

function listParticles(argument: Phrase, head: Phrase): string[] {
  const particle = getParticle(argument);
  if (particle === 'の') return head.isAdnominal ? ['が'] : [];
  if (particle === 'へ') return ['へ', 'に'];
  // The object takes が with a passive, a potential or たい.
  const isDerived =
    head.predicate?.features.some((feature) => feature === 'passive' || feature === 'potential') ||
    head.predicate?.layers.length !== 1;
  const isPerson = getHeadLexeme(argument).semanticClass === 'person';
  const isUnmarked = particle === '' || particle === '、';
  if (isUnmarked || (particle === 'が' && isDerived)) return isPerson ? ['が'] : ['が', 'を'];
  return [particle];
}

/** Returns the spellings under which the predicate of `head` may be listed. 食欲がない is also 食欲がある, negated. */
function listPredicateNames(head: Phrase): string[] {
  const { lemma, lastToken } = getHeadWord(head);
  if (lemma === 'ない') return ['ない', 'ある'];
  if (lemma === 'する' && head.predicate?.features.includes('causative')) return ['させる', 'する'];
  return [...new Set([lemma, lastToken.lemma === lemma ? lastToken.key : lemma])];
}

/** 勉強をする and 運転ができる are the verbs 勉強する and 運転する. */
function listLightVerbKeys(noun: string, particle: string, { lemma, lastToken }: Word): string[] {
  const isLightVerb = lemma === lastToken.lemma && LIGHT_VERBS.includes(lastToken.key);
  return isLightVerb && particle === (lastToken.key === 'できる' ? 'が' : 'を')
    ? [`${noun}する`, `${noun}をする`]
    : [];
}

function listArgumentCandidates(argument: Phrase, head: Phrase): Candidate[] {
  const listKeys = (names: string[], particle: string): string[] =>
    [...new Set(names)].flatMap((name) =>
      listPredicateNames(head).map((predicate) => createCollocationKey(name, particle, predicate)),
    );
  if (argument.link?.isGoal) {
    const createCandidate = (key: string): Candidate => ({ key, argument, isLexical: !key.startsWith('@') });
    return listKeys([getHeadWord(argument).surface, '@clause'], 'に').map(createCandidate);
  }
  if (argument.predicate) {
    const keys = isComplement(argument)
      ? listKeys(['@clause'], argument.link?.type === 'question' ? 'か' : 'と')
      : [];
    return keys.map((key) => ({ key, argument, isLexical: false }));
  }
  const noun = argument.words.map((word) => word.lemma).join('');
  // A suffix (6時間以上) leaves the class to the word before it.
  const lastWord = getHeadWord(argument);
  const { semanticClass, kind } = (
    findSuffix(lastWord) && !findSuffix(lastWord)?.semanticClass ? argument.words[0] : lastWord
  ).lexemes[0];
  // は also stands for に: 風呂は入る.
  const topicKeys =
    (isPlainTopic(argument) || (hasParticle(argument, '', '、') && kind === 'noun')) &&
    !isAnimatePhrase(argument)
      ? listKeys([noun, noun.replace(/^[おご]/, '')], 'に')
      : [];
  const candidates = listParticles(argument, head).flatMap((particle) => {
    const lexicalKeys = [
      ...listKeys([noun, noun.replace(/^[おご]/, '')], particle),
      ...listLightVerbKeys(noun, particle, getHeadWord(head)),
    ];
    // The last word of a compound selects the verb, but is not absorbed by it.
    const classKeys = listKeys([lastWord.lemma, `@${kind}`, `@${semanticClass ?? kind}`], particle);
    return [
      ...lexicalKeys.map((key) => ({ key, argument, isLexical: true })),
      ...classKeys.map((key) => ({ key, argument, isLexical: false })),
    ];
  });
  return [...candidates, ...topicKeys.map((key) => ({ key, argument, isLexical: true }))];
}

/** 横になる and よく読む are listed as they are written, wherever the adverb stands in its clause. */
function listAdverbCandidates(head: Phrase): Candidate[] {
  return head.dependents
    .filter(({ category, words }) => category === 'adverb' && words.length === 1)
    .map((argument) => ({
      key: getHeadWord(argument).surface + getHeadWord(head).lemma,
      argument,
      isLexical: true,
    }));
}

/** Returns the collocations that `head` may be part of: words before classes, and the nearest argument first. */
function listCandidates(head: Phrase): Candidate[] {
  const candidates = [...head.dependents]
    .reverse()
    .flatMap((argument) => listArgumentCandidates(argument, head));
  return [
    ...candidates.filter(({ isLexical }) => isLexical),
    ...candidates.filter(({ isLexical }) => !isLexical),
    ...listAdverbCandidates(head),
  ];
}

/** Returns every lexicon key that `selectSense` may look up for `phrases`. */
export function listCollocationKeys(phrases: Phrase[]): string[] {
  return phrases
    .filter((phrase) => phrase.predicate)
    .flatMap((phrase) => listCandidates(phrase).map(({ key }) => key));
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
  // 費用はどのくらいかかる asks for an amount, which "may gastos" has no place for.
  const asksAmount = head.dependents.some((dependent) =>
    /^(gaano|magkano)/.test(getHeadLexeme(dependent).tl),
  );
  if (asksAmount && isExistential([lexeme]) && getHeadWord(head).lemma === 'かかる') return false;
  if (argument.category === 'adverb' && !argument.marker && !lexeme.isCurated) return false;
  if (key.startsWith('@') || hasFlag(lexeme, 'keep')) return true;
  // A translation that includes the noun has no place for the noun's modifiers.
  const isCounted = head.dependents.some(
    (dependent) =>
      getHeadWord(dependent).lastToken.pos === '名詞,数' &&
      getHeadLexeme(dependent).noun !== undefined &&
      !dependent.marker,
  );
  return (
    isLexical &&
    !isCounted &&
    getHeadLexeme(argument).kind !== 'pronoun' &&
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
  const isSymptom = !keepsNoun && hasClass(getHeadLexeme(argument), 'body') && first.tl.includes(' ang ');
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
        hasModal(predicate, MODALS.attempt, MODALS.permission) ||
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
