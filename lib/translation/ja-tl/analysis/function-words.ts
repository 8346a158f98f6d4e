import { COPULAS } from '../grammar/copulas';
import { ENDINGS } from '../grammar/endings';
import { FOCUS_PARTICLES, GENITIVE, LIKENESS, MANNER, MARKERS, OWNER, type Marker } from '../grammar/markers';
import { matchRule, type RuleMatch } from '../grammar/rule-table';
import { isAnimatePhrase } from '../semantics';
import {
  findSuffix,
  getHeadLexeme,
  getHeadWord,
  hasFocus,
  hasParticle,
  isTemporal,
  joinSurfaces,
  type Phrase,
  type SourceToken,
} from '../tree';
import { readPredicate } from './predicates';
import { findPrecedingFunctionWord } from './token-expansion';

/** A phrase that is being read. */
export interface PhraseReading {
  phrase: Phrase;
  /** The index after the last token read. */
  end: number;
}

/** The words that continue an adjective's く form: 高くない, 高くても. */
const ADJECTIVE_ENDINGS = ['て', 'ては', 'ない', 'なく', 'は', 'も', 'ある', '、'];

const OCCUPATION = /(?:[学校年習]生|[社店務職]員|医者|[護教容理]師|主婦)$/;
const EQUATION = /^[^、。はがを]{1,8}は[^、。はがを]{1,12}(?:です|でした|だ|だった)[よね]?。?$/;

/** The で at `tokens[index]` is the copula after a topic and its value: 熱は37度で、せきはない. */
function endsEquation(tokens: SourceToken[], index: number): boolean {
  const [next, afterNext] = tokens.slice(index + 1, index + 3);
  const precedingText = joinSurfaces(tokens.slice(Math.max(0, index - 6), index));
  const isValue = /[はが](?:[0-9][0-9.,]*[^ぁ-ん]{0,3}|私|僕|あなた|彼女?)$/.test(precedingText);
  const isCleftFocus = /のは[^、をがに]{1,6}(?:さん|様)$/.test(precedingText);
  return (isValue || isCleftFocus) && (next?.key === '、' || /^[はが]$/.test(afterNext?.key ?? ''));
}

/** The で at `tokens[index]` is the copula after someone's occupation, or before a parallel equation: 兄は学生で、弟は3歳です. */
function endsDescription(tokens: SourceToken[], index: number): boolean {
  if (tokens[index + 1]?.key !== '、') return false;
  const precedingText = joinSurfaces(tokens.slice(Math.max(0, index - 6), index));
  if (!/は[^、はがをにで]{1,10}$/.test(precedingText)) return false;
  return OCCUPATION.test(precedingText) || EQUATION.test(joinSurfaces(tokens.slice(index + 2)));
}

/** Whether the function word at `tokens[index]` makes the noun before it a predicate. */
function startsCopula(tokens: SourceToken[], index: number): boolean {
  const [token, next] = tokens.slice(index, index + 2);
  if (!token || token.key === '' || /^(動詞,自立|副詞)/.test(token.pos)) return false;
  if (matchRule(COPULAS, tokens, index)) return true;
  // なら marks a topic (明日なら), unless the noun has a subject (僕が君なら).
  if (token.key === 'なら') return /^(が|もし)$/.test(findPrecedingFunctionWord(tokens, index)?.key ?? '');
  if (token.key === 'か') return !next?.pos.startsWith('名詞') && next?.key !== '、';
  return (
    token.key === 'で' &&
    ((token.pos === '助動詞' && next?.key === '、') ||
      endsEquation(tokens, index) ||
      endsDescription(tokens, index))
  );
}

/** A postposition made of a verb (に基づき) is the verb itself when it inflects further (に基づかない). */
function matchMarker(tokens: SourceToken[], start: number): RuleMatch<Marker> | null {
  const match = matchRule(MARKERS, tokens, start);
  const matchedTokens = tokens.slice(start, start + (match?.tokenCount ?? 0));
  const lastToken = matchedTokens[matchedTokens.length - 1];
  // The で of 私のせいではない is the copula.
  if (match && lastToken?.key === 'で' && matchRule(COPULAS, tokens, start + match.tokenCount - 1))
    return null;
  if (!match || !lastToken || !matchedTokens.some(({ pos }) => pos.startsWith('動詞'))) return match;
  const nextPos = tokens[start + match.tokenCount]?.pos ?? '';
  // The て of を超えてはならない starts an ending.
  const endingTokenCount = matchRule(ENDINGS, tokens, start + match.tokenCount - 1)?.tokenCount ?? 0;
  const inflectsFurther =
    lastToken.key === '' ||
    (lastToken.key === 'て' && endingTokenCount > 1) ||
    /^(助動詞|動詞,(非自立|接尾)|名詞,非自立|助詞,接続助詞|記号,句点)/.test(nextPos);
  if (inflectsFurther) return matchRule(MARKERS, tokens.slice(start, start + 1), 0);
  return lastToken.form === '基本形' ? { ...match, rule: { ...match.rule, isAdnominal: true } } : match;
}

export function startsFunctionWord(tokens: SourceToken[], index: number): boolean {
  return (
    (matchMarker(tokens, index) ?? matchRule(FOCUS_PARTICLES, tokens, index)) !== null ||
    startsCopula(tokens, index)
  );
}

/** The とは of 夫とは住まない names a partner, where that of 敷金とは introduces a definition. */
function namesPartner(phrase: Phrase, tokens: SourceToken[], index: number): boolean {
  if (tokens[index]?.key !== 'と' || tokens[index + 1]?.key !== 'は') return false;
  const followingText = joinSurfaces(tokens.slice(index + 2));
  const isDefinition = /(?:こと|もの|人|者|方|何|なん|誰)(?:です|だ|を[いさ言指])/.test(followingText);
  return !isDefinition && (isAnimatePhrase(phrase) || /^、?(?:一緒|違|異な|別|関係)/.test(followingText));
}

function readMarkers({ phrase: source, end: start }: PhraseReading, tokens: SourceToken[]): PhraseReading {
  const phrase = { ...source, focusParticles: [...source.focusParticles] };
  let end = start;
  while (!phrase.isAdnominal && !startsCopula(tokens, end)) {
    const marker = phrase.marker ? null : matchMarker(tokens, end);
    const focus = namesPartner(phrase, tokens, end) ? null : matchRule(FOCUS_PARTICLES, tokens, end);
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

/** Whether `phrase` is an adjectival noun, such as 静か or 好き. */
function isDescriptive(phrase: Phrase): boolean {
  const hasSuffix = phrase.words.slice(1).some(findSuffix);
  return !phrase.marker && !hasSuffix && ['adjective', 'verb'].includes(getHeadLexeme(phrase).kind);
}

function readEndings({ phrase, end: start }: PhraseReading, tokens: SourceToken[]): PhraseReading {
  const { end, ...reading } = readPredicate(getHeadWord(phrase), tokens, start);
  const category = phrase.category !== 'verb' && isDescriptive(phrase) ? 'adjective' : phrase.category;
  return { phrase: { ...phrase, ...reading, category }, end };
}

/** 早く in 早く寝る, as opposed to 早くない and 早く、安い. */
function isAdverbialAdjective({ phrase, end }: PhraseReading, tokens: SourceToken[]): boolean {
  const { category, surface, lemma } = getHeadWord(phrase);
  return (
    category === 'adjective' &&
    surface.endsWith('く') &&
    lemma !== 'ない' &&
    !ADJECTIVE_ENDINGS.includes(tokens[end]?.key ?? '')
  );
}

function readNounFunctionWords(reading: PhraseReading, tokens: SourceToken[]): PhraseReading {
  const isAdjectival = isDescriptive(reading.phrase);
  const nextKey = tokens[reading.end]?.key;
  if (isAdjectival && (nextKey === 'で' || nextKey === 'なら')) return readEndings(reading, tokens);
  const { phrase, end } = readMarkers(reading, tokens);
  if (startsCopula(tokens, end)) {
    // 私のです: the genitive is the predicate.
    return readEndings(
      { phrase: { ...phrase, marker: phrase.marker === GENITIVE ? OWNER : phrase.marker }, end },
      tokens,
    );
  }
  // ほど is "about" after a number, and "as" after a noun: 私ほど高くない.
  const { kind } = getHeadLexeme(phrase);
  const isStandard = isTemporal(phrase)
    ? kind === 'time' && tokens[reading.end]?.key === 'ほど'
    : ['noun', 'name', 'pronoun'].includes(kind);
  if (hasFocus(phrase, 'くらい') && !phrase.marker && isStandard) {
    return { phrase: { ...phrase, focusParticles: [], isTopic: false, marker: LIKENESS }, end };
  }
  const isManner = isAdjectival && hasParticle(phrase, 'に') && getHeadLexeme(phrase).kind === 'adjective';
  return { phrase: isManner ? { ...phrase, category: 'adverb', marker: MANNER } : phrase, end };
}

/** Reads the particles or the endings that follow the content words of `reading`. */
export function readFunctionWords(reading: PhraseReading, tokens: SourceToken[]): PhraseReading {
  const { phrase, end } = reading;
  if (isAdverbialAdjective(reading, tokens)) {
    const marker = tokens[end]?.key === 'の' ? null : MANNER;
    return readMarkers({ phrase: { ...phrase, category: 'adverb', marker }, end }, tokens);
  }
  if (phrase.category === 'verb' || phrase.category === 'adjective') return readEndings(reading, tokens);
  if (phrase.category === 'conjunction' || phrase.category === 'interjection') return reading;
  if (phrase.category === 'determiner' && !startsCopula(tokens, end))
    return { phrase: { ...phrase, isAdnominal: true }, end };
  return readNounFunctionWords(reading, tokens);
}
