import { COPULAS } from '../grammar/copulas';
import { FOCUS_PARTICLES, GENITIVE, LIST_ITEM, MARKERS, OWNER, type Marker } from '../grammar/markers';
import { matchRule, type RuleMatch } from '../grammar/rule-table';
import type { Lexicon } from '../lexicon';
import {
  findSuffix,
  getHeadLexeme,
  getHeadWord,
  isTemporal,
  type Phrase,
  type SourceToken,
  type Word,
} from '../tree';
import { readPredicate } from './predicates';
import { isInflected } from './word-keys';
import { readWord } from './words';

interface PhraseReading {
  phrase: Phrase;
  /** The index after the phrase's last token. */
  end: number;
}

/** An adjective or adverb that describes a result or a manner behaves like a noun with に. */
const ADVERBIAL: Marker = { particle: 'に', template: 'nang {}' };

const ADJECTIVE_ENDINGS = ['て', 'ては', 'ない', 'なく', 'は', 'も', 'ある'];
const SELF_CONTAINED_KINDS = ['time', 'date', 'duration', 'quantity', 'pronoun'];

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

function isHonorificPrefix(word: Word): boolean {
  return word.lastToken.pos.startsWith('接頭詞') && /^[おご御]$/.test(word.surface);
}

function isSuffix(word: Word): boolean {
  return findSuffix(word) !== undefined || word.lastToken.pos.startsWith('名詞,接尾');
}

function extendsCompound(previous: Word, word: Word): boolean {
  if (previous.lastToken.pos.startsWith('接頭詞') || previous.lexemes[0].kind === 'prefix')
    return word.category === 'noun';
  const isNewQuotation =
    previous.lastToken.quotation !== undefined &&
    (word.lastToken.quotation !== undefined || /[。?!]」$|^[(【]/.test(previous.surface));
  if (previous.category !== 'noun' || isInflected(word.lastToken) || isNewQuotation) return false;
  const [previousKind, kind] = [previous.lexemes[0].kind, word.lexemes[0].kind];
  // After いつ or たくさん, 家 and 人 are words of their own.
  const takesAnySuffix = !SELF_CONTAINED_KINDS.includes(previousKind) || previous.lastToken.pos === '名詞,数';
  const isBound =
    word.surface.length > 1 ||
    (word.lastToken.pos.includes('接尾') && previousKind !== 'quantity') ||
    /^[中前後頃]$/.test(word.surface);
  if (isSuffix(word) && (takesAnySuffix || isBound)) return true;
  if (word.category !== 'noun') return false;
  if (previousKind === 'quantity')
    return !previous.lastToken.pos.includes('副詞') && kind !== 'quantity' && /[0-9]$/.test(previous.surface);
  if (previousKind === 'date' || previousKind === 'time') return kind === 'date' || kind === 'time';
  const isAdverbial = /^名詞,(非自立|接尾,副詞可能)/.test(previous.lastToken.pos);
  return (
    !isAdverbial && !SELF_CONTAINED_KINDS.includes(previousKind) && kind !== 'time' && kind !== 'pronoun'
  );
}

/** Whether `tokens[index]` can start a content word. */
function isContentToken(tokens: SourceToken[], index: number): boolean {
  const token = tokens[index];
  return (
    !!token &&
    token.key !== '' &&
    (!/^(記号|助詞|助動詞|フィラー|その他)/.test(token.pos) || token.key === 'ない')
  );
}

/** The dot in a foreign name (ジョン・レノン) separates no list. */
function isNameSeparator(previous: Word, tokens: SourceToken[], index: number): boolean {
  const isKatakanaName = previous.lexemes[0].kind === 'name' && /^[ァ-ー]+$/.test(previous.surface);
  const isBetweenLatinWords =
    /[A-Za-z0-9]$/.test(previous.surface) && /^[A-Za-z0-9]/.test(tokens[index + 1]?.surface ?? '');
  const separator = tokens[index]?.surface ?? '';
  return (
    (/^[・=]$/.test(separator) && isKatakanaName && /^[ァ-ーA-Z]/.test(tokens[index + 1]?.surface ?? '')) ||
    (separator === ' ' && isBetweenLatinWords)
  );
}

function readWords(firstWord: Word, tokens: SourceToken[], start: number, lexicon: Lexicon): PhraseReading {
  let words: Phrase['words'] = [firstWord];
  let previous = firstWord;
  let end = start + firstWord.tokenCount;
  for (;;) {
    const index = isNameSeparator(previous, tokens, end) ? end + 1 : end;
    const token = tokens[index];
    const isFunctional = matchMarker(tokens, index) ?? matchRule(FOCUS_PARTICLES, tokens, index);
    if (!token || !isContentToken(tokens, index) || isFunctional || startsCopula(tokens, index)) break;
    const word = readWord(tokens, index, token, lexicon);
    if (isHonorificPrefix(previous) && words.length === 1) words = [word];
    else if (!extendsCompound(previous, word)) break;
    else if (!isHonorificPrefix(word)) words.push(word);
    previous = word;
    end = index + word.tokenCount;
  }
  return { phrase: createPhrase(words), end };
}

function startsCopula(tokens: SourceToken[], index: number): boolean {
  const [token, next] = tokens.slice(index, index + 2);
  if (!token || token.key === '' || (token.key === 'すぎる' && /^[をが]$/.test(tokens[index - 1]?.key ?? '')))
    return false;
  if (matchRule(COPULAS, tokens, index)) return true;
  if (token.key === 'か') return !next?.pos.startsWith('名詞') && next?.key !== '、';
  return token.key === 'で' && token.pos === '助動詞' && next?.key === '、';
}

/** A postposition made of a verb (に基づき) is the verb itself when it inflects further (に基づかない). */
function matchMarker(tokens: SourceToken[], start: number): RuleMatch<Marker> | null {
  const match = matchRule(MARKERS, tokens, start);
  const matchedTokens = tokens.slice(start, start + (match?.tokenCount ?? 0));
  const lastToken = matchedTokens[matchedTokens.length - 1];
  if (!match || !lastToken || !matchedTokens.some(({ pos }) => pos.startsWith('動詞'))) return match;
  const next = tokens[start + match.tokenCount];
  const inflectsFurther =
    lastToken.key === '' ||
    /^(助動詞|動詞,(非自立|接尾)|名詞,非自立|助詞,接続助詞|記号,句点)/.test(next?.pos ?? '');
  if (inflectsFurther) return matchRule(MARKERS, tokens.slice(start, start + 1), 0);
  return lastToken.form === '基本形' ? { ...match, rule: { ...match.rule, isAdnominal: true } } : match;
}

function readMarkers({ phrase, end: start }: PhraseReading, tokens: SourceToken[]): PhraseReading {
  let end = start;
  while (!phrase.isAdnominal && !startsCopula(tokens, end)) {
    const marker = phrase.marker ? null : matchMarker(tokens, end);
    const focus = matchRule(FOCUS_PARTICLES, tokens, end);
    if (marker && marker.tokenCount >= (focus?.tokenCount ?? 0)) {
      phrase.marker = marker.rule;
      phrase.isAdnominal = marker.rule.isAdnominal ?? false;
      end += marker.tokenCount;
    } else if (focus) {
      if (focus.rule.key === 'は') phrase.isTopic = true;
      else phrase.focusParticles.push(focus.rule);
      end += focus.tokenCount;
    } else if (tokens[end]?.key === 'の') {
      phrase.marker ??= GENITIVE;
      phrase.isAdnominal = true;
      end++;
    } else {
      break;
    }
  }
  return { phrase, end };
}

function readEndings({ phrase, end: start }: PhraseReading, tokens: SourceToken[]): PhraseReading {
  const { end, ...reading } = readPredicate(getHeadWord(phrase), tokens, start);
  const isDescriptive =
    phrase.category !== 'verb' &&
    !phrase.marker &&
    phrase.words.every((word) => !findSuffix(word) || word === phrase.words[0]) &&
    ['adjective', 'verb'].includes(getHeadLexeme(phrase).kind);
  const category = isDescriptive ? 'adjective' : phrase.category;
  return { phrase: { ...phrase, ...reading, category }, end };
}

/** 早く in 早く寝る, as opposed to 早くない and 早く、安い. */
function isAdverbialAdjective({ phrase, end }: PhraseReading, tokens: SourceToken[]): boolean {
  const word = getHeadWord(phrase);
  const nextKey = tokens[end]?.key ?? '';
  const isContinuative =
    word.category === 'adjective' && word.surface.endsWith('く') && word.lemma !== 'ない';
  return isContinuative && nextKey !== '、' && !ADJECTIVE_ENDINGS.includes(nextKey);
}

/** Whether a noun or an adjectival noun is the predicate of its clause. */
function isNominalPredicate({ phrase, end }: PhraseReading, tokens: SourceToken[]): boolean {
  const isAdjective = ['adjective', 'verb'].includes(getHeadLexeme(phrase).kind) && !phrase.marker;
  return startsCopula(tokens, end) || (isAdjective && /^(で|なら)$/.test(tokens[end]?.key ?? ''));
}

function readFunctionWords(reading: PhraseReading, tokens: SourceToken[]): PhraseReading {
  const { phrase, end } = reading;
  if (isAdverbialAdjective(reading, tokens)) {
    const isNominal = tokens[end]?.key === 'の';
    return readMarkers(
      { phrase: { ...phrase, category: 'adverb', marker: isNominal ? null : ADVERBIAL }, end },
      tokens,
    );
  }
  if (phrase.category === 'verb' || phrase.category === 'adjective') return readEndings(reading, tokens);
  if (phrase.category === 'determiner' && !startsCopula(tokens, end))
    return { phrase: { ...phrase, isAdnominal: true }, end };
  if (phrase.category === 'conjunction' || phrase.category === 'interjection') return reading;
  if (isNominalPredicate(reading, tokens)) return readEndings(reading, tokens);
  const marked = readMarkers(reading, tokens);
  if (startsCopula(tokens, marked.end)) {
    // 私のです: the genitive is the predicate.
    const marker = phrase.marker === GENITIVE ? OWNER : phrase.marker;
    return readEndings({ ...marked, phrase: { ...phrase, marker } }, tokens);
  }
  if (phrase.marker?.particle === 'に' && getHeadLexeme(phrase).kind === 'adjective') {
    return { ...marked, phrase: { ...phrase, category: 'adverb', marker: ADVERBIAL } };
  }
  return marked;
}

/** A bare noun before a comma is an item of a list, unless it tells the time. */
function addComma(phrase: Phrase, next: Word | null): void {
  phrase.hasComma = true;
  const isBareNoun = phrase.category === 'noun' && !phrase.marker && !phrase.predicate && !phrase.isTopic;
  const isDateList =
    getHeadLexeme(phrase).kind === 'date' &&
    /曜日?$|^祝日$/.test(next?.surface ?? '') &&
    /曜日?$/.test(getHeadWord(phrase).surface);
  if (isBareNoun && (!isTemporal(phrase) || isDateList) && phrase.focusParticles.length === 0)
    phrase.marker = LIST_ITEM;
}

/** Symbols that carry meaning are kept: emoji, arrows, check boxes. */
function isMeaningfulSymbol(token: SourceToken): boolean {
  return (
    token.pos.startsWith('記号') &&
    !/^[\s、。,.!?・…‥「」『』()<>[\]【】"“”~〜ー―—;:/*-]+$/.test(token.surface)
  );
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
    const previous = phrases[phrases.length - 1];
    const startsWord = isContentToken(tokens, index) || isMeaningfulSymbol(token);
    const word = startsWord || !previous ? readWord(tokens, index, token, lexicon) : null;
    if (word && (startsWord || word.category === 'conjunction' || word.category === 'interjection')) {
      const { phrase, end } = readFunctionWords(readWords(word, tokens, index, lexicon), tokens);
      phrase.hasComma = tokens[end - 1]?.key === '、';
      attachBrackets(phrase, tokens.slice(index, end));
      phrases.push(phrase);
      index = end;
      continue;
    }
    if (previous) {
      attachBrackets(previous, [token]);
      const next = tokens[index + 1];
      if (/^[、\s;:]/.test(token.key))
        addComma(previous, next ? readWord(tokens, index + 1, next, lexicon) : null);
      previous.isIrregular ||= /^助(動詞|詞,(格|接続))/.test(token.pos) && token.key !== '';
    }
    index++;
  }
  return phrases;
}
