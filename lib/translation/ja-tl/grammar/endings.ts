import type { Ending } from './ending-model';
import { MODALITY } from './modal-endings';
import { MODALS } from './modals';
import { createRuleTable } from './rule-table';

/** Expands ください and the questions that are polite requests, after each of `connectors`. */
function listRequests(connectors: string): string {
  const requests = [
    'くださる ない か',
    'くれる ない か',
    'くれる か',
    'くれる ない ?',
    'くれる ?',
    'くださる か',
  ];
  const potentials = ['もらえる', 'いただける'].flatMap((verb) =>
    ['か', '?', 'ない か', 'ない ?', 'だろう か', 'ない だろう か', 'と 幸い', 'と 助かる'].map(
      (end) => `${verb} ${end}`,
    ),
  );
  return connectors
    .split('|')
    .flatMap((connector) => [...requests, ...potentials].map((request) => `${connector} ${request}`))
    .join('|');
}

const TENSE_AND_VOICE: [string, Ending][] = [
  ['ない|なく|ない で おく|ない で あげる|で は なく|で なく', { isNegative: true }],
  ['まい', { isNegative: true, feature: 'conjecture' }],
  [
    'で は ない|で ない|で は ある ない|で ある ない|で も ない|で も ある ない|で は ござる ない|は ない|も ない|ある ない|は ある ない|も ある ない|は する ない|も する ない',
    { isNegative: true },
  ],
  ['た', { isPast: true }],
  [
    'だ|な|と なる|と なる て いる|と なる て おる|よう な|で ある|で も ある|で は ある|で ござる|で いらっしゃる|の だ|の で ある|もの だ|もの で ある|わけ だ|だけ の こと だ',
    {},
  ],
  [
    'て いる|て は いる|て も いる|て おる|つつ ある|て いる ところ だ|て いる 最中 だ',
    { isProgressive: true },
  ],
  ['て いらっしゃる|て らっしゃる|て らする', { isProgressive: true, feature: 'honorific' }],
  ['て ない|て なんか いる ない|て など いる ない|ない で いる', { isProgressive: true, isNegative: true }],
  ['て ある', { isPast: true, feature: 'passive', isAgentless: true }],
  ['て しまう', { feature: 'unintended' }],
  [
    'て おく|て いく|て くる|て まいる|て みせる|きる|切る|込む|こむ|たり する|たり は する|たり も する|こと と する|もの と する',
    {},
  ],
  ['こと に なる|こと と なる', { feature: 'arranged' }],
  ['がる', { feature: 'thirdPerson' }],
  ['て あげる|て やる|て さしあげる', { feature: 'favourOffered' }],
  ['て くれる|て くださる', { feature: 'favourGiven' }],
  ['て もらう', { feature: 'favourReceived' }],
  ['て いただく|いただく', { feature: 'honorific' }],
  ['て もらえる|て いただける|いただける', { modal: MODALS.possibility, feature: 'favourReceived' }],
  ['て もらえる ない', { isNegative: true, feature: 'favourReceived' }],
  ['せる て いただく|せる て もらう|申し上げる', { feature: 'humble' }],
  ['れる', { feature: 'passive' }],
  ['せる', { feature: 'causative' }],
  [
    'こと が できる|こと は できる|こと も できる|できる|たり できる|たり は できる|たり も できる|て いける|て こる れる',
    { feature: 'potential' },
  ],
  ['た こと が ある|た こと ある|た こと は ある|た こと も ある', { isPast: true, feature: 'experiential' }],
  [
    'た こと が ない|た こと ない|た こと は ない|た こと も ない',
    { isPast: true, isNegative: true, feature: 'experiential' },
  ],
  ['た ばかり|た ところ だ|た ところ 。', { isPast: true, clitic: 'lang', feature: 'recent' }],
  ['だけ|のみ|に すぎる ない|に すぎない', { clitic: 'lang' }],
  ['と いう|という|と の|って いう|といった', { feature: 'appositive' }],
  ['すぎる|て たまる ない|て 仕方 が ない|て しかた が ない', { feature: 'excessive' }],
  ['よう に なる', { clitic: 'na' }],
  ['ない なる', { isNegative: true, clitic: 'na' }],
  ['た まま だ', { isPast: true, clitic: 'pa rin', feature: 'unchanged' }],
];

const MOOD: [string, Ending][] = [
  ['て ください|ください|願う', { mood: 'request' }],
  ['て ちょうだい|て おくれ|て くれ', { mood: 'command' }],
  ['ない で くれ|ない で ちょうだい', { mood: 'command', isNegative: true }],
  [
    'よう お願い する|よう に お願い する|よう お願い 申し上げる|いただく よう お願い する|ください よう お願い する|くださる よう お願い する|くださる よう お願い 申し上げる|いただく よう お願い 申し上げる',
    { mood: 'request' },
  ],
  [
    'ない で ください|ない よう に する て ください|ない よう 願う|ない よう に 願う|ない よう お願い する|ない よう に お願い する',
    { isNegative: true, mood: 'request' },
  ],
  [
    `せる て ください|${listRequests('せる て')}`,
    { modal: MODALS.permission, feature: 'humble', isQuestion: true },
  ],
  [listRequests('て|'), { mood: 'request', isQuestion: true }],
  [listRequests('ない で'), { mood: 'request', isQuestion: true, isNegative: true }],
  [
    'て もらう て も いい|て もらう て いい|て いただく て も いい|て いただく て も よろしい',
    { mood: 'request', isQuestion: true },
  ],
  [
    'こと は やめる ください|こと は やめる て ください|の は やめる ください|の は やめる て ください',
    { isNegative: true, mood: 'request' },
  ],
  ['なさい', { mood: 'command' }],
  ['な(禁止)', { mood: 'command', isNegative: true }],
  ['う', { mood: 'hortative' }],
  ['だろう|の だろう|で ある う', { feature: 'conjecture' }],
  ['とのこと|らしい|と の こと|と いう こと だ', { clitic: 'raw' }],
  ['の で は ない か|の で は ない だろう か|の で は ある ない か', { modal: MODALS.chance }],
  ['か|の か|かい|だい|の かい|っけ|だろう か|の だろう か', { isQuestion: true }],
  ['かな|かしら|の かな|か なあ|か ね', { isQuestion: true, clitic: 'kaya' }],
  [
    'じゃ(確認) ない|じゃ(確認) ない か|じゃ(確認) ない だ か|じゃ(確認) ある ない か|じゃん|の で は ない ?|の で は ない だ か|という こと だ ね|という こと で よろしい だ か|という こと で いい だ か|という こと で よろしい だろう か|よ ね|だろう ?|だろ ?|だろ 。',
    { feature: 'confirmation' },
  ],
  ['ね', { feature: 'shared' }],
  ['よ|わ|ぞ|ぜ|さ|なあ|なぁ|ねえ|の 。|の ?|の よ|の ね|もん|とも|ー|や 。', {}],
];

/** A sentence that stops at a conjunction implies its rest. */
const ELLIPSES: [string, Ending][] = [
  ['て 。|て て 。|て ている 。|て ね 。|て よ 。|よう に 。|よう に ね 。|こと 。', { mood: 'command' }],
  ['ない で 。|ない で ね 。|ない で よ 。', { mood: 'command', isNegative: true }],
  ['ない と 。|ない ば 。|ない て は 。', { modal: MODALS.obligation }],
  ['が 。|けど 。|の だ が 。|の だ けど 。|し 。|けど ね 。', {}],
  ['から 。|ので 。|から ね 。|の だ から 。', { clitic: 'kasi' }],
  ['のに 。', { clitic: 'sana' }],
  ['たら ?|たら どう ?', { mood: 'request', isQuestion: true }],
  ['って 。|だって 。|の だって 。|の だって ね|と いう 。|という 。', { clitic: 'raw' }],
];

export const ENDINGS = createRuleTable([...TENSE_AND_VOICE, ...MODALITY, ...MOOD, ...ELLIPSES]);
