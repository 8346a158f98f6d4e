import type { Ending } from '../grammar/ending-model';
import { ENDINGS } from '../grammar/endings';
import { LINK_RULES, LINKS, type Link } from '../grammar/links';
import { MODALS } from '../grammar/modals';
import { matchRule } from '../grammar/rule-table';
import {
  getOuterLayer,
  hasFeature,
  hasModal,
  joinKeys,
  type Predicate,
  type SourceToken,
  type Word,
} from '../tree';
import { isConditionalTo } from './conditional-to';

export interface PredicateReading {
  predicate: Predicate;
  link: Link | null;
  isAdnominal: boolean;
  /** The index after the last function word. */
  end: number;
}

const STATIVE_VERBS = ['なる', 'できる', '異なる', 'かかる'];

const COST_PREDICATES = /^(かかる|掛かる|必要|要る|使う|便利|役立つ|役に立つ|苦労|十分)$/;

export function createPredicate(): Predicate {
  const layer = { modal: null, isNegative: false, isPast: false, isProgressive: false };
  return {
    layers: [layer],
    mood: 'statement',
    isQuestion: false,
    isPolite: false,
    features: [],
    clitics: [],
  };
}

function applyEnding(predicate: Predicate, ending: Ending): void {
  if (ending.negatesVerb) getOuterLayer(predicate).isNegative = true;
  if (ending.modal) predicate.layers.push({ ...createPredicate().layers[0], modal: ending.modal });
  const layer = getOuterLayer(predicate);
  if (ending.isNegative) layer.isNegative = !layer.isNegative;
  layer.isPast ||= ending.isPast ?? false;
  layer.isProgressive ||= ending.isProgressive ?? false;
  predicate.isQuestion ||= ending.isQuestion ?? false;
  predicate.isAgentless ||= ending.isAgentless;
  predicate.mood = ending.mood ?? predicate.mood;
  if (ending.feature) predicate.features.push(ending.feature);
  if (ending.clitic) predicate.clitics.push(ending.clitic);
}

/** ため gives a reason after a state or a past event, and a purpose after an action. */
function isReason(word: Word, predicate: Predicate, linkTokens: SourceToken[]): boolean {
  const layer = getOuterLayer(predicate);
  const isBare = linkTokens.length === 1;
  const isState =
    word.category !== 'verb' ||
    /^(ある|いる)$/.test(word.lemma) ||
    (isBare && (STATIVE_VERBS.includes(word.lemma) || predicate.features.length > 0));
  const isNegativeFact = layer.isNegative && linkTokens.length === 1;
  return (
    isState ||
    isNegativeFact ||
    layer.isPast ||
    layer.isProgressive ||
    (layer.modal !== null && linkTokens.length === 1 && !layer.modal.hasGenitiveSubject)
  );
}

/** Chooses between the meanings of a conjunction that has two. */
function refineLink(
  link: Link,
  word: Word,
  predicate: Predicate,
  linkTokens: SourceToken[],
  following: SourceToken[],
): Link {
  const [firstToken] = linkTokens;
  if (firstToken?.key === 'ため' && isReason(word, predicate, linkTokens)) return LINKS.cause;
  const { isNegative, isPast, isProgressive } = getOuterLayer(predicate);
  const isAction = word.category === 'verb' && !isPast && !isProgressive;
  // 読めないどころか adds something worse, where 治るどころか names what did not happen.
  if (link === LINKS.replacement && isNegative) return LINKS.escalation;
  // 作るのに時間がかかる tells what for, where 作ったのに食べない concedes.

  const hasCost = following.slice(0, 8).some(({ key }) => COST_PREDICATES.test(key));
  if (joinKeys(linkTokens) === 'のに' && isAction && !isNegative && hasCost) return LINKS.purpose;
  // 母がそうであるように compares, where 分かるように gives a purpose.
  if (link === LINKS.intent && !isNegative && !isAction) return LINKS.similarity;
  const isPlainTo = linkTokens.length === 1 && firstToken?.key === 'と';
  if (isPlainTo && isConditionalTo(word, predicate, firstToken, following)) return LINKS.generalCondition;
  return link;
}

/** 行く and 来る are auxiliaries after an action (歩いて行く), but verbs after a state (用事があって行かない). */
function isSeparateMotion({ lemma, category }: Word, token: SourceToken | undefined): boolean {
  return (
    /^[行来]/.test(token?.surface ?? '') && (category !== 'verb' || lemma === 'ある' || lemma === 'いる')
  );
}

function appliesTo({ isFalseMatch, modal }: Ending, word: Word, predicate: Predicate): boolean {
  // The verb after the か of どこに置いたか忘れた is no auxiliary.
  if (modal && predicate.isQuestion) return false;
  // In 話したいことがある, こと is a thing, where 話すことがある is "sometimes speaks".
  if (modal === MODALS.occasion)
    return !hasModal(predicate, MODALS.desire, MODALS.obligation, MODALS.advice, MODALS.wishOfOther);
  // 小さくても大丈夫 concedes, where 座っても大丈夫 permits.
  if (modal === MODALS.permission) return word.category === 'verb';
  return !isFalseMatch;
}

/** Returns the link that the last inflected form implies when no conjunction follows. */
function inferLink(
  predicate: Predicate,
  lastToken: SourceToken | undefined,
  next?: SourceToken,
): Link | null {
  if (!next || next.key === '。' || next.key === '?' || /^[。?]$/.test(lastToken?.key ?? '')) return null;
  if (predicate.isQuestion)
    return next.key === '、' && predicate.isPolite ? LINKS.juxtaposition : LINKS.question;
  if (lastToken?.form.startsWith('連用')) return LINKS.sequence;
  const isComplete =
    predicate.isPolite ||
    predicate.mood !== 'statement' ||
    hasModal(predicate, MODALS.thanks, MODALS.apology) ||
    lastToken?.pos.includes('終助詞');
  const isBeforeBreak = /^(記号|副詞|接続詞)/.test(next.pos) && next.key !== '、';
  return isComplete || isBeforeBreak || (lastToken?.key === 'だ' && next.key === '、')
    ? LINKS.juxtaposition
    : null;
}

/** As a question or a guess, 病気なのではない suspects what it otherwise denies. */
function reinterpretDeniedExplanation(predicate: Predicate): void {
  const layer = getOuterLayer(predicate);
  if (layer.modal !== MODALS.explanation || !(predicate.isQuestion || hasFeature(predicate, 'conjecture')))
    return;
  layer.modal = MODALS.chance;
  layer.isNegative = false;
}

function isImperative([verbToken, ...auxiliaryTokens]: SourceToken[], link: Link | null): boolean {
  const lastInflected = auxiliaryTokens.filter(({ form }) => form !== '').pop();
  // Before と, IPADIC tags the imperative いけ as the conditional form that it shares its spelling with.
  const imperativeForm = link === LINKS.quotation ? /^(命令|仮定)/ : /^命令/;
  return lastInflected
    ? imperativeForm.test(lastInflected.form) && !['', 'ください'].includes(lastInflected.key)
    : imperativeForm.test(verbToken?.form ?? '');
}

/** Records what `tokens`, a word and its function words, show apart from their endings. */
function applyInflection(predicate: Predicate, tokens: SourceToken[], link: Link | null): void {
  const listIndex = tokens.findIndex(({ key }) => key === 'たり');
  predicate.isPolite = tokens.some(({ lemma }) => lemma === 'ます' || lemma === 'です');
  predicate.isExplanatory = tokens.some(({ key }) => key === 'の');
  predicate.isAssertive = tokens.some(({ key }) => key === 'よ');
  predicate.isListed = listIndex >= 0;
  predicate.isNegatedItem = tokens[listIndex - 1]?.key === 'ない';
  if (predicate.mood === 'statement' && isImperative(tokens, link)) predicate.mood = 'command';
}

/** Reads the auxiliaries and the conjunction that follow `word`, from `tokens[start]`. */
export function readPredicate(word: Word, tokens: SourceToken[], start: number): PredicateReading {
  const predicate = createPredicate();
  if (word.isPotential) predicate.features.push('potential');
  if (word.lastToken.politeness) predicate.features.push(word.lastToken.politeness);
  if (word.lemma === 'ない') predicate.layers[0].isNegative = true;
  let end = start;
  let link: Link | null = null;
  while (end < tokens.length && !link) {
    const match = matchRule(ENDINGS, tokens, end);
    const ending =
      match && appliesTo(match.rule, word, predicate) && !isSeparateMotion(word, tokens[end + 1])
        ? match
        : null;
    const linkMatch = matchRule(LINK_RULES, tokens, end);
    if (tokens[end]?.key === '') {
      end++;
    } else if (linkMatch && linkMatch.tokenCount >= (ending?.tokenCount ?? 0)) {
      const linkTokens = tokens.slice(end, end + linkMatch.tokenCount);
      end += linkMatch.tokenCount;
      link = refineLink(linkMatch.rule, word, predicate, linkTokens, tokens.slice(end));
    } else if (ending) {
      applyEnding(predicate, ending.rule);
      end += ending.tokenCount;
    } else {
      break;
    }
  }
  reinterpretDeniedExplanation(predicate);
  applyInflection(predicate, tokens.slice(start - 1, end), link);
  if (link && tokens[end]?.key === 'の') return { predicate, link, isAdnominal: true, end: end + 1 };
  link ??= inferLink(predicate, tokens[end - 1], tokens[end]);
  return { predicate, link, isAdnominal: link === null, end };
}
