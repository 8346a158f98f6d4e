import { LINKS } from '../grammar/links';
import { LIST_ITEM } from '../grammar/markers';
import { hasFlag, type LexemeKind, type Lexicon } from '../lexicon';
import { hasClass } from '../semantics';
import {
  findSuffix,
  getHeadLexeme,
  getHeadWord,
  hasParticle,
  isTemporal,
  type Phrase,
  type SourceToken,
  type Word,
} from '../tree';
import { type PhraseReading, readFunctionWords, startsFunctionWord } from './function-words';
import { isHonorificPrefix } from './honorific-verbs';
import { isInflected } from './word-keys';
import { readWord } from './words';

/** Words of these kinds stand alone: in 今日学校へ行く, 今日学校 is no compound. */
const SELF_CONTAINED_KINDS: LexemeKind[] = ['time', 'date', 'duration', 'quantity', 'pronoun'];
const PUNCTUATION = /^[\s、。,.!?・…‥「」『』()<>[\]【】"“”~〜ー―—;:/*-]+$/;

function createPhrase(words: Phrase['words']): Phrase {
  const flags = { isTopic: false, isAdnominal: false, hasComma: false, isIrregular: false };
  const category = words.length > 1 ? 'noun' : words[0].category;
  return {
    category,
    words,
    annotation: [],
    predicate: null,
    link: null,
    marker: null,
    focusParticles: [],
    dependents: [],
    ...flags,
  };
}

/** After いつ or たくさん, 家 and 人 are words of their own. */
function isSuffixOf(previous: Word, word: Word): boolean {
  const { kind } = previous.lexemes[0];
  const isTagged = word.lastToken.pos.startsWith('名詞,接尾');
  if (!findSuffix(word) && !isTagged) return false;
  const takesAnySuffix = !SELF_CONTAINED_KINDS.includes(kind) || previous.lastToken.pos === '名詞,数';
  return (
    takesAnySuffix ||
    (isTagged &&
      kind !== 'quantity' &&
      word.surface !== '家' &&
      (kind !== 'time' || findSuffix(word) !== undefined)) ||
    /^(?:..+|[中前後])$/.test(word.surface)
  );
}

function extendsCompound(previous: Word, word: Word): boolean {
  const [previousKind, kind] = [previous.lexemes[0].kind, word.lexemes[0].kind];
  if (previousKind === 'prefix' || (previous.lastToken.pos.startsWith('接頭詞') && previousKind !== 'time'))
    return word.category === 'noun';
  const endsQuotation =
    previous.lastToken.quotation && (word.lastToken.quotation || /[。?!]」$|^[(【]/.test(previous.surface));
  if (previous.category !== 'noun' || isInflected(word.lastToken) || endsQuotation) return false;
  if (isSuffixOf(previous, word)) return true;
  if (word.category !== 'noun') return false;
  // 子ども熱出た omits a particle.
  if (
    hasClass(previous.lexemes[0], 'person') &&
    hasClass(word.lexemes[0], 'illness', 'body') &&
    word.surface.length === 1
  )
    return false;
  if (previousKind === 'quantity') return kind !== 'quantity' && /[0-9]$/.test(previous.surface);
  if (previousKind === 'date' || previousKind === 'time') return kind === 'date' || kind === 'time';
  const isAdverbial = /^名詞,(非自立|接尾,副詞可能)/.test(previous.lastToken.pos);
  return (
    !isAdverbial && !SELF_CONTAINED_KINDS.includes(previousKind) && kind !== 'time' && kind !== 'pronoun'
  );
}

function isContentToken({ key, pos }: SourceToken): boolean {
  return key === 'ない' || (key !== '' && !/^(記号|助詞|助動詞|フィラー|その他)/.test(pos));
}

/** The dot in ジョン・レノン and the space in New York separate no phrases. */
function isNameSeparator(previous: Word, tokens: SourceToken[], index: number): boolean {
  const [separator = '', next = ''] = tokens.slice(index, index + 2).map(({ surface }) => surface);
  if (separator === ' ') return /[A-Za-z0-9]$/.test(previous.surface) && /^[A-Za-z0-9]/.test(next);
  const isForeignName =
    previous.lexemes[0].kind === 'name' &&
    !hasClass(previous.lexemes[0], 'place') &&
    /^[ァ-ーA-Z]+$/.test(previous.surface);
  return /^[・=]$/.test(separator) && isForeignName && /^[ァ-ーA-Z]/.test(next);
}

function readContentWords(
  firstWord: Word,
  tokens: SourceToken[],
  start: number,
  lexicon: Lexicon,
): PhraseReading {
  let words: Phrase['words'] = [firstWord];
  let previous = firstWord;
  let end = start + firstWord.tokenCount;
  for (;;) {
    const index = isNameSeparator(previous, tokens, end) ? end + 1 : end;
    const token = tokens[index];
    if (!token || !isContentToken(token) || startsFunctionWord(tokens, index)) break;
    const word = readWord(tokens, index, token, lexicon);
    if (isHonorificPrefix(previous.lastToken) && previous === words[0])
      words = [{ ...word, surface: previous.surface + word.surface }];
    else if (!extendsCompound(previous, word)) break;
    else if (!isHonorificPrefix(word.lastToken)) words.push(word);
    previous = word;
    end = index + word.tokenCount;
  }
  return { phrase: createPhrase(words), end };
}

/** Returns the word that starts a phrase at `token`, or null for punctuation and stray function words. */
function readFirstWord(
  tokens: SourceToken[],
  index: number,
  token: SourceToken,
  lexicon: Lexicon,
): Word | null {
  // Emoji, arrows and check boxes carry meaning.
  if (
    isContentToken(token) ||
    (token.pos.startsWith('記号') && token.surface !== '' && !PUNCTUATION.test(token.surface))
  ) {
    return readWord(tokens, index, token, lexicon);
  }
  // IPADIC reads an opening でも or だから as particles.
  const word = index === 0 ? readWord(tokens, index, token, lexicon) : null;
  return word?.category === 'conjunction' || word?.category === 'interjection' ? word : null;
}

/** A verb stem directly before another verb is half of a compound that the lexicon lacks: 貼り|替える. */
function isUnlistedCompoundStem(
  phrase: Phrase,
  lastToken: SourceToken | undefined,
  next: SourceToken | undefined,
): boolean {
  return (
    phrase.link === LINKS.sequence && lastToken?.pos === '動詞,自立' && next?.pos.startsWith('動詞') === true
  );
}

/** A bare noun before a comma is an item of a list, unless it tells the time or counts the noun `before` it. */
function addComma(phrase: Phrase, before: Phrase | undefined, next: SourceToken | undefined): void {
  const isBareNoun =
    phrase.category === 'noun' &&
    !phrase.marker &&
    !phrase.predicate &&
    !phrase.isTopic &&
    phrase.focusParticles.length === 0;
  const isListOfDays =
    /曜日?$/.test(getHeadWord(phrase).surface) && /曜日?$|^祝日$/.test(next?.surface ?? '');
  phrase.hasComma = true;
  const lexeme = getHeadLexeme(phrase);
  const isAmount = hasFlag(lexeme, 'measure')
    ? !/^[0-9一二三四五六七八九十週月]/.test(next?.surface ?? '')
    : lexeme.kind === 'quantity' && before !== undefined && hasParticle(before, 'を', 'が');
  if (isBareNoun && !isAmount && (!isTemporal(phrase) || isListOfDays)) phrase.marker = LIST_ITEM;
}

/** Groups the tokens of one sentence into phrases. `attachBrackets` receives the tokens of each phrase. */
export function readPhrases(
  tokens: SourceToken[],
  lexicon: Lexicon,
  attachBrackets: (phrase: Phrase, phraseTokens: SourceToken[]) => void,
): Phrase[] {
  const phrases: Phrase[] = [];
  let index = 0;
  for (let token = tokens[0]; token; token = tokens[index]) {
    const word = readFirstWord(tokens, index, token, lexicon);
    const previous = phrases[phrases.length - 1];
    if (word) {
      const { phrase, end } = readFunctionWords(readContentWords(word, tokens, index, lexicon), tokens);
      phrase.hasComma = tokens[end - 1]?.key === '、';
      // The auxiliary ない starts a phrase only when its verb was misread.
      phrase.isIrregular =
        isUnlistedCompoundStem(phrase, tokens[end - 1], tokens[end]) ||
        (token.key === 'ない' &&
          token.pos === '助動詞' &&
          !/^[がはも]$/.test(tokens[index - 1]?.key ?? '') &&
          !tokens[index - 1]?.pos.startsWith('名詞'));
      attachBrackets(phrase, tokens.slice(index, end));
      phrases.push(phrase);
      index = end;
      continue;
    }
    if (previous) {
      attachBrackets(previous, [token]);
      // A label before a colon is the topic of its value.
      if (token.key === ':' && previous.category === 'noun' && !previous.marker && !previous.predicate)
        previous.isTopic = true;
      if (/^[、\s;:]/.test(token.key)) addComma(previous, phrases[phrases.length - 2], tokens[index + 1]);
      previous.isIrregular ||= token.key !== '' && /^助(動詞|詞,(格|接続|並立))/.test(token.pos);
    }
    index++;
  }
  return phrases;
}
