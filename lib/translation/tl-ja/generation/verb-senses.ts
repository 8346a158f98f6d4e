// Selects a verb's sense from its roles, and from who speaks to whom.
import { hasClass, isAnimate } from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import { isNegated } from '../analysis/negation';
import type { Clause } from '../analysis/tree';
import type { Notation } from '../grammar/table';
import { TRANSITIVE_COUNTERPARTS } from '../grammar/transitive-verbs';
import type { LexiconSense } from '../lexicon/store';
import type { Context } from './context';
import { join } from './phrase';
import type { Roles } from './roles';
import {
  asksToBeTold,
  forbidsTouching,
  hasAgentAndObject,
  hasComplement,
  hasFiniteComplement,
  hasIndefiniteObject,
  hasPlaceObject,
  hasRequestPrefix,
  isAttentive,
  isBankTransfer,
  isCarriedByChild,
  isCaughtFromPerson,
  isCausation,
  isDeliberate,
  isDeniedFuture,
  isForSpeaker,
  isFoundOut,
  isManufacture,
  isMeeting,
  isMislaid,
  isOwnArrival,
  isOwnFeeling,
  isOwnRequest,
  isPassedOn,
  isRelayRequest,
  isReported,
  isRequestForSpeaker,
  isRetained,
  isSummons,
  isTakenElsewhere,
  isTowardSpeaker,
  isUncertainty,
  isUnrecalled,
  joinsScheme,
  listensToPerson,
  namesTask,
  playsGame,
} from './sense-conditions';
import type { VerbTense } from './tense';

function createSense(
  notation: Notation,
  wordClass: LexiconSense['wordClass'],
  particle: string | null = null,
): LexiconSense {
  const { text, reading } = join(notation);
  return { ja: text, reading, wordClass, particle, isTransitive: particle === null };
}

/** magkaroon is "there comes to be", "come to have" or "fall ill with", by its object. */
function selectAcquisitionSense({ actor, themes: [theme] }: Roles): LexiconSense {
  if (hasClass(theme, 'illness') && actor) return createSense('なる', 'godan', 'に');
  if (isAnimate(theme)) return createSense('できる', 'ichidan', 'が');
  return actor && hasClass(theme, 'thing', 'vehicle', 'place', 'money')
    ? createSense('持つ=もつ', 'godan')
    : createSense('ある', 'godan', 'が');
}

export interface VerbUse {
  clause: Clause;
  verb: Lexeme;
  roles: Roles;
  tense: VerbTense;
  context: Context;
}

/** Replaces a Japanese verb where its Tagalog counterpart covers more than it does. */
interface SenseRule {
  verbs: readonly string[];
  applies: (use: VerbUse) => boolean;
  sense: LexiconSense;
}

/** The first rule that applies wins. */
const SENSE_RULES: readonly SenseRule[] = [
  { verbs: ['知る'], applies: asksToBeTold, sense: createSense('伺う=うかがう', 'godan') },
  { verbs: ['うらやむ'], applies: isOwnFeeling, sense: createSense('うらやましい', 'i-adjective', 'が') },
  {
    verbs: ['恋しく思う'],
    applies: isOwnFeeling,
    sense: createSense('恋しい=こいしい', 'i-adjective', 'が'),
  },
  {
    verbs: ['かわいそうに思う'],
    applies: isOwnFeeling,
    sense: createSense('かわいそう', 'na-adjective', 'が'),
  },
  { verbs: ['助ける'], applies: namesTask, sense: createSense('手伝う=てつだう', 'godan') },
  { verbs: ['来る'], applies: isOwnArrival, sense: createSense('着く=つく', 'godan', 'に') },
  { verbs: ['遊ぶ'], applies: playsGame, sense: createSense('する', 'suru', 'と') },
  { verbs: ['思いつく'], applies: hasFiniteComplement, sense: createSense('思う=おもう', 'godan') },
  {
    verbs: ['期待する'],
    applies: (use) => hasFiniteComplement(use) && isNegated(use.clause),
    sense: createSense('思う=おもう', 'godan'),
  },
  { verbs: ['大切にする'], applies: hasComplement, sense: createSense('気をつける=きをつける', 'ichidan') },
  { verbs: ['聞く'], applies: listensToPerson, sense: createSense('話=はなし を 聞く=きく', 'godan', 'の') },
  { verbs: ['見える'], applies: isMeeting, sense: createSense('会う=あう', 'godan', 'に') },
  { verbs: ['見える'], applies: isAttentive, sense: createSense('見る=みる', 'ichidan') },
  { verbs: ['聞こえる'], applies: isAttentive, sense: createSense('聞く=きく', 'godan') },
  { verbs: ['できる'], applies: isDeliberate, sense: createSense('する', 'suru') },
  { verbs: ['分かる', 'わかる'], applies: isDeliberate, sense: createSense('理解する=りかいする', 'suru') },
  { verbs: ['行く', '着く'], applies: isTowardSpeaker, sense: createSense('来る=くる', 'kuru', 'に') },
  { verbs: ['あげる', '与える'], applies: isRequestForSpeaker, sense: createSense('くれる', 'ichidan') },
  {
    verbs: ['あげる', '与える'],
    applies: (use) => isForSpeaker(use) && use.roles.actor !== undefined,
    sense: createSense('くれる', 'ichidan'),
  },
  { verbs: ['あげる'], applies: isForSpeaker, sense: createSense('渡す=わたす', 'godan') },
  { verbs: ['言う'], applies: isRequestForSpeaker, sense: createSense('教える=おしえる', 'ichidan') },
  { verbs: ['言う'], applies: isReported, sense: createSense('述べる=のべる', 'ichidan') },
  {
    verbs: ['置いていく', '残す', '残る'],
    applies: isMislaid,
    sense: createSense('忘れる=わすれる', 'ichidan'),
  },
  {
    verbs: ['残す'],
    applies: ({ roles }) => isAnimate(roles.undergoer),
    sense: createSense('置いていく=おいていく', 'godan'),
  },
  {
    verbs: ['遊びに行く'],
    applies: isTowardSpeaker,
    sense: createSense('遊び=あそび に 来る=くる', 'kuru', 'に'),
  },
  {
    verbs: ['連れて行く', '連れていく'],
    applies: isTowardSpeaker,
    sense: createSense('連れてくる=つれてくる', 'kuru'),
  },
  {
    verbs: ['ついていく', 'ついて行く'],
    applies: isForSpeaker,
    sense: createSense('ついてくる', 'kuru', 'に'),
  },
  { verbs: ['持ってくる'], applies: isTakenElsewhere, sense: createSense('持っていく=もっていく', 'godan') },
  { verbs: ['出かける'], applies: hasPlaceObject, sense: createSense('出る=でる', 'ichidan', 'を') },
  {
    verbs: ['行かせる'],
    applies: isSummons,
    sense: createSense('行く=いく よう に 言う=いう', 'godan', 'に'),
  },
  {
    verbs: ['来させる'],
    applies: isSummons,
    sense: createSense('来る=くる よう に 言う=いう', 'godan', 'に'),
  },
  {
    verbs: ['帰らせる'],
    applies: isSummons,
    sense: createSense('帰る=かえる よう に 言う=いう', 'godan', 'に'),
  },
  {
    verbs: ['戻らせる', '戻させる'],
    applies: isSummons,
    sense: createSense('戻る=もどる よう に 言う=いう', 'godan', 'に'),
  },
  { verbs: ['悲しむ'], applies: isOwnFeeling, sense: createSense('悲しい=かなしい', 'i-adjective', 'が') },
  { verbs: ['喜ぶ'], applies: isOwnFeeling, sense: createSense('うれしい', 'i-adjective', 'が') },
  { verbs: ['怖がる'], applies: isOwnFeeling, sense: createSense('怖い=こわい', 'i-adjective', 'が') },
  { verbs: ['寂しがる'], applies: isOwnFeeling, sense: createSense('寂しい=さびしい', 'i-adjective', 'が') },
  {
    verbs: ['恥ずかしがる'],
    applies: isOwnFeeling,
    sense: createSense('恥ずかしい=はずかしい', 'i-adjective', 'が'),
  },
  { verbs: ['思い出す'], applies: isRetained, sense: createSense('覚える=おぼえる', 'ichidan') },
  { verbs: ['求める'], applies: isOwnRequest, sense: createSense('お願いする=おねがいする', 'suru', 'に') },
  { verbs: ['言う'], applies: isRelayRequest, sense: createSense('伝える=つたえる', 'ichidan') },
  { verbs: ['覚える'], applies: isUnrecalled, sense: createSense('思い出す=おもいだす', 'godan') },
  {
    verbs: ['出かける'],
    applies: ({ roles }) => hasClass(roles.actor, 'vehicle'),
    sense: createSense('出発する=しゅっぱつする', 'suru'),
  },
  { verbs: ['手を伸ばす'], applies: isRelayRequest, sense: createSense('渡す=わたす', 'godan', 'を') },
  { verbs: ['手を伸ばす'], applies: hasRequestPrefix, sense: createSense('取る=とる', 'godan', 'を') },
  { verbs: ['預金する'], applies: isBankTransfer, sense: createSense('振り込む=ふりこむ', 'godan') },
  { verbs: ['生きる'], applies: isDeniedFuture, sense: createSense('生きていける=いきていける', 'ichidan') },
  { verbs: ['助ける'], applies: hasComplement, sense: createSense('手伝う=てつだう', 'godan') },
  { verbs: ['する'], applies: isManufacture, sense: createSense('作る=つくる', 'godan') },
  {
    verbs: ['作る'],
    applies: (use) => hasIndefiniteObject(use) || isCausation(use),
    sense: createSense('する', 'suru'),
  },
  {
    verbs: ['始まる'],
    applies: ({ roles }) => isAnimate(roles.actor),
    sense: createSense('始める=はじめる', 'ichidan'),
  },
  {
    verbs: ['試す'],
    applies: (use) => isDeliberate(use) && !hasComplement(use),
    sense: createSense('試してみる=ためしてみる', 'ichidan'),
  },
  { verbs: ['感染する'], applies: isCaughtFromPerson, sense: createSense('うつされる', 'ichidan') },
  { verbs: ['感染する'], applies: isPassedOn, sense: createSense('うつす', 'godan', 'に') },
  {
    verbs: ['入学する', '入学してもらう'],
    applies: joinsScheme,
    sense: createSense('加入する=かにゅうする', 'suru', 'に'),
  },
  { verbs: ['送る'], applies: isCarriedByChild, sense: createSense('持たせる=もたせる', 'ichidan') },
  { verbs: ['つかまる', '持つ'], applies: forbidsTouching, sense: createSense('触る=さわる', 'godan') },
  { verbs: ['知る'], applies: isFoundOut, sense: createSense('分かる=わかる', 'godan', 'が') },
  { verbs: ['知る'], applies: isUncertainty, sense: createSense('分かる=わかる', 'godan', 'が') },
];

/** Selects among the dictionary's senses by what the verb acts on. */
function selectListedSense({ verb, roles }: VerbUse): LexiconSense {
  const { senses, voice } = verb.entry;
  const [firstSense] = senses;
  // A thing is had done (直してもらう), and a person is made to do (署名させる).
  const causesPerson = firstSense.ja.endsWith('もらう') && hasClass(roles.undergoer, 'person');
  if (causesPerson) return senses.find(({ ja }) => ja.endsWith('せる')) ?? firstSense;
  const hasObject = roles.isActorVoice
    ? roles.themes.some((theme) => !hasClass(theme, 'place', 'time'))
    : voice === 'actor';
  return (hasObject && !firstSense.particle && senses.find((each) => each.isTransitive)) || firstSense;
}

export function selectVerbSense(use: VerbUse): LexiconSense {
  const { senses, tl } = use.verb.entry;
  // A collocation leaves the verb with one sense, which then stands.
  if (tl === 'magkaroon' && senses.length > 1) return selectAcquisitionSense(use.roles);
  const sense = selectListedSense(use);
  if (/[てで]あげる$/.test(sense.ja) && isForSpeaker(use)) {
    return {
      ...sense,
      ja: sense.ja.replace(/あげる$/, 'くれる'),
      reading: sense.reading.replace(/あげる$/, 'くれる'),
    };
  }
  const transitive = TRANSITIVE_COUNTERPARTS.get(sense.ja);
  if (transitive && hasAgentAndObject(use)) return { ...transitive, particle: null, isTransitive: true };
  const rule = SENSE_RULES.find(({ verbs, applies }) => verbs.includes(sense.ja) && applies(use));
  if (!rule) return sense;
  // The particle of a recipient stays, as in bigyan; the が of perception does not.
  return sense.particle === 'に' && !rule.sense.particle ? { ...rule.sense, particle: 'に' } : rule.sense;
}
