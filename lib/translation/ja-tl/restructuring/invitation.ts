import { MODALS } from '../grammar/modals';
import { hasFlag } from '../lexicon';
import { isQuestionWord, isTransitive } from '../semantics';
import {
  getHeadLexeme,
  getHeadWord,
  getOuterLayer,
  hasFocus,
  hasModal,
  hasParticle,
  isComplement,
  type Phrase,
} from '../tree';

const INVITATION_VERBS = /^(?:遊び|(?:座る|休む|休憩する|遊ぶ|会う|踊る|参加する|始める|寄る)$)/;

function suggestsInvitation(dependent: Phrase): boolean {
  const isTogether = /^(一緒|いっしょ)/.test(getHeadWord(dependent).surface) || hasFocus(dependent, 'でも');
  return isTogether || dependent.link?.isGoal === true || hasFlag(getHeadLexeme(dependent), 'future');
}

/** 一緒に行きませんか invites. A negative question without such a sign (お酒は飲みませんか) stays negative. */
export function restructureInvitation(phrase: Phrase): Phrase | null {
  const { predicate, dependents } = phrase;
  if (
    !predicate?.isQuestion ||
    predicate.isExplanatory ||
    phrase.category !== 'verb' ||
    predicate.layers.length > 1 + Number(hasModal(predicate, MODALS.attempt)) ||
    predicate.features.length > 0
  )
    return null;
  const layer = getOuterLayer(predicate);
  const isAboutOthers = dependents.some(
    (dependent) =>
      hasParticle(dependent, 'が') || (dependent.isTopic && !dependent.marker) || isQuestionWord(dependent),
  );
  const isAction =
    getHeadLexeme(phrase).tl !== 'mayroon' &&
    !hasFlag(getHeadLexeme(phrase), 'impersonal') &&
    !hasFlag(getHeadLexeme(phrase), 'stative');
  const hasSign =
    dependents.some(suggestsInvitation) ||
    layer.modal === MODALS.attempt ||
    INVITATION_VERBS.test(getHeadWord(phrase).lemma);
  if (!layer.isNegative || layer.isPast || layer.isProgressive || isAboutOthers || !isAction || !hasSign)
    return null;
  const affirmative = { ...predicate.layers[0], isNegative: false };
  return {
    ...phrase,
    predicate: { ...predicate, layers: [affirmative, { ...affirmative, modal: MODALS.desire }] },
  };
}

/** 手伝いましょうか offers: "Gusto mo bang tulungan kita?" 行きましょうか stays a proposal. */
export function restructureOffer(phrase: Phrase): Phrase | null {
  const { predicate, dependents } = phrase;
  if (predicate?.mood !== 'hortative' || !predicate.isQuestion || predicate.layers.length > 1) return null;
  // 変えようか迷っている deliberates, and offers nothing.
  if (isComplement(phrase)) return null;
  const { lexemes } = getHeadWord(phrase);
  const isShared = dependents.some((dependent) => suggestsInvitation(dependent) || isQuestionWord(dependent));
  if (
    isShared ||
    !isTransitive(lexemes) ||
    hasFlag(lexemes[0], 'personal') ||
    /^(食べる|飲む|始める)$/.test(getHeadWord(phrase).lemma)
  )
    return null;
  const [layer] = predicate.layers;
  return {
    ...phrase,
    predicate: { ...predicate, mood: 'statement', layers: [layer, { ...layer, modal: MODALS.wishOfOther }] },
  };
}
