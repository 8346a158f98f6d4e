import type { SemanticClass } from '@/lib/dictionary/entry';

import type { LexemeKind } from '../lexicon';
import { createRuleTable } from './rule-table';

/** A case particle or a postposition. In its templates, {ang}, {ng} and {sa} mark the noun, and {} does not. */
export interface Marker {
  /** The particle that verbs and collocations refer to. */
  particle: string;
  template: string;
  /** Replaces `template` for a noun of this semantic class or lexeme kind. */
  variants?: Partial<Record<SemanticClass | LexemeKind | 'clock', string>>;
  /** Replaces `template` before a noun: 東京への道. */
  adnominalTemplate?: string;
  /** The conjunction when the phrase is an item of a list. */
  conjunction?: string;
  /** Whether the phrase opens the Tagalog clause. */
  isFronted?: boolean;
  /** Whether the marker modifies a noun by itself: に関する. */
  isAdnominal?: boolean;
}

export interface FocusParticle {
  key: string;
  /** The Tagalog around the noun. */
  template: string;
  /** A clitic for the clause, in place of a word at the noun. */
  clitic?: string;
}

export const NOMINATIVE: Marker = { particle: 'が', template: '{ang}' };
export const ACCUSATIVE: Marker = { particle: 'を', template: '{ng}' };
export const GENITIVE: Marker = { particle: 'の', template: '{ng}', isAdnominal: true };
/** An adjective that tells the manner or the result behaves like a noun with に. */
export const MANNER: Marker = { particle: 'に', template: 'nang {}' };
export const LIKENESS: Marker = { particle: 'ほど', template: 'tulad {ng}' };
export const BENEFICIARY: Marker = { particle: 'のために', template: 'para {sa}' };
export const OWNER: Marker = { particle: 'のもの', template: '{sa}' };
export const REASON_MARKER: Marker = { particle: 'のせいで', template: 'dahil {sa}' };
export const RANGE_START: Marker = { particle: 'や', template: '{}', conjunction: 'hanggang' };
export const LIST_ITEM: Marker = { particle: '、', template: '{}', conjunction: 'at' };

const CASE_PARTICLES: Marker[] = [
  NOMINATIVE,
  ACCUSATIVE,
  { particle: 'に', template: '{sa}', variants: { duration: 'sa loob ng {}' } },
  { particle: 'へ', template: '{sa}', adnominalTemplate: '{sa}' },
  {
    particle: 'で',
    template: '{sa}',
    variants: {
      vehicle: 'sakay {ng}',
      illness: 'dahil {sa}',
      thing: 'gamit {ang}',
      substance: 'gamit {ang}',
      duration: 'sa loob ng {}',
    },
  },
  {
    particle: 'と',
    template: '{sa}',
    variants: { person: 'kasama {ng}', animal: 'kasama {ng}', organization: 'kasama {ng}' },
    conjunction: 'at',
    adnominalTemplate: '{sa}',
  },
  { particle: 'から', template: 'mula {sa}', variants: { time: 'mula {}', date: 'mula {}' } },
  {
    particle: 'まで',
    template: 'hanggang {sa}',
    variants: {
      time: 'hanggang {}',
      date: 'hanggang {}',
      duration: 'hanggang {}',
      quantity: 'hanggang {}',
      person: '{sa}',
      organization: '{sa}',
    },
  },
  { particle: 'より', template: 'kaysa {sa}', variants: { date: 'mula {}' } },
];

function definePostposition(
  patterns: string,
  template: string,
  details: Partial<Marker> = {},
): [string, Marker] {
  return [patterns, { particle: patterns.replace(/\|.*| /g, ''), template, ...details }];
}

function defineConjunction(patterns: string, conjunction: string): [string, Marker] {
  return [patterns, { ...LIST_ITEM, particle: 'や', conjunction }];
}

const ADNOMINAL = { isAdnominal: true };
const FRONTED = { isFronted: true };

export const MARKERS = createRuleTable<Marker>([
  ...CASE_PARTICLES.map((marker): [string, Marker] => [marker.particle, marker]),
  defineConjunction('や|とか|および|及び|ならびに|並びに|・|/|と か|そして|かつ', 'at'),
  defineConjunction('か|または|又は|あるいは|もしくは|ないし', 'o'),
  ['~|〜', RANGE_START],
  defineConjunction('だけ で なく|だけ で は なく|のみ なら ない', 'pati na rin'),
  definePostposition('まで に', 'bago {ang}', {
    variants: { time: 'nang hindi lalampas {}', date: 'bago matapos {ang}', clock: 'bago {ang}' },
  }),
  definePostposition('にて|をもって|をもちまして', '{sa}'),
  definePostposition('において|に おく て|にあたって|にあたり|に際して|に際し', '{sa}'),
  definePostposition('における|に対する', '{sa}', ADNOMINAL),
  definePostposition('に対して|に対し|宛 に', '{sa}'),
  definePostposition('について|に関して|に関し|につきまして|をめぐって|をめぐり', 'tungkol {sa}'),
  definePostposition('に関する|をめぐる|にまつわる', 'tungkol {sa}', ADNOMINAL),
  definePostposition('によって|により|に よる て', 'dahil {sa}', {
    variants: { thing: 'sa pamamagitan {ng}', document: 'sa pamamagitan {ng}' },
  }),
  definePostposition('による', 'dulot {ng}', {
    ...ADNOMINAL,
    variants: { person: '{ng}', organization: '{ng}' },
  }),
  definePostposition('によって は', 'depende {sa}', FRONTED),
  definePostposition('によると|によれば|に よる と|に よる ば|の 話 で は', 'ayon {sa}', FRONTED),
  definePostposition('にとって|に とる て', 'para {sa}'),
  definePostposition('として|と する て', 'bilang {}'),
  definePostposition('の ため に|に向けて|に 向ける て', 'para {sa}', {
    variants: { illness: 'dahil {sa}' },
  }),
  [
    'の せい で|が 原因 で|を 理由 に|を 理由 として|が 理由 で|の 影響 で|に伴い|に 伴う|に 伴う て',
    REASON_MARKER,
  ],
  definePostposition('の ため の', 'para {sa}', ADNOMINAL),
  definePostposition('の ため', 'dahil {sa}', {
    variants: { abstract: 'para {sa}', person: 'para {sa}' },
  }),
  definePostposition('につき|に つく', 'dahil {sa}', {
    variants: Object.fromEntries(
      ['quantity', 'duration', 'person', 'animal', 'document', 'thing', 'vehicle'].map((name) => [
        name,
        'sa bawat {}',
      ]),
    ),
  }),
  definePostposition('の 間隔 で', 'nang may pagitang {}'),
  definePostposition('を 初日 に', 'simula {sa} bilang unang araw'),
  definePostposition('の うち|の うち で|の 中 で も|の 中 から', '{sa}'),
  definePostposition('の 中 で', '{sa}', {
    variants: { place: 'sa loob {ng}', vehicle: 'sa loob {ng}', thing: 'sa loob {ng}' },
  }),
  definePostposition('の 場合 は|の 場合 に は', 'sa kaso {ng}', {
    ...FRONTED,
    variants: { event: 'kung may {}', illness: 'kung may {}', adjective: 'kung {}' },
  }),
  definePostposition('といえば|と いう ば|と 言う ば', 'pagdating {sa}', FRONTED),
  definePostposition('の 結果 、', 'ayon sa resulta {ng}', FRONTED),
  definePostposition('と は 別 に|と は べつ に', 'bukod {sa}', FRONTED),
  definePostposition('を 使う て|を 用いる て|を 利用 する て', 'gamit {ang}'),
  definePostposition('を 超える て', 'nang higit {sa}'),
  definePostposition('の おかげ で', 'salamat {sa}', FRONTED),
  definePostposition('と 一緒 に|と いっしょ に|とともに|と共に|と 共に', 'kasama {ng}'),
  definePostposition('の よう に|みたい に|と 同様 に|と 同じ よう に|の とおり|の 通り', 'tulad {ng}'),
  definePostposition('の よう な|みたい な|と いった|といった', 'tulad {ng}', ADNOMINAL),
  definePostposition('という|と いう|って いう|と 呼ぶ れる', '{}', { ...ADNOMINAL, particle: 'という' }),
  definePostposition('の 前 に|の 前 で|の 前 は', 'sa harap {ng}', {
    variants: {
      event: 'bago {ang}',
      abstract: 'bago {ang}',
      date: 'bago {ang}',
      time: 'bago {ang}',
      food: 'bago {ang}',
    },
  }),
  definePostposition('の 間 は', 'sa pagitan {ng}', {
    variants: { event: 'sa panahon {ng}', abstract: 'sa panahon {ng}', time: 'sa panahon {ng}' },
  }),
  definePostposition('の 後|の 後 で|の 後 に', 'pagkatapos {ng}'),
  definePostposition('の とき|の とき に|の 際|の 際 に|の ころ|の ころ に', 'sa panahon {ng}', {
    variants: {
      illness: 'kapag may {}',
      adjective: 'kapag {}',
      person: 'noong {} pa',
      quantity: 'noong {}',
      duration: 'noong {}',
    },
  }),
  definePostposition('の 場合|の 場合 に', 'sa kaso {ng}', FRONTED),
  definePostposition('の 代わり に|の かわり に|に 代わる て|に かわる て', 'sa halip {ng}', {
    variants: { person: 'kapalit {ng}' },
  }),
  definePostposition('で は なく|で なく|で は ない て', 'at hindi {}', { particle: 'の代わりに' }),
  definePostposition(
    'の ほか に|の ほか|の 他 に|に加えて|に加え|に 加える|に 加える て',
    'bukod {sa}',
    FRONTED,
  ),
  definePostposition('を 除く て|を 除く|を 除く ば|を 除ける ば|以外 に|以外 は|以外 で は', 'maliban {sa}'),
  definePostposition(
    'の 場合 を 除く|の 場合 を 除く て|の 場合 以外|の とき 以外|の とき を 除く て',
    'maliban sa kaso {ng}',
    FRONTED,
  ),
  definePostposition('以外 で も|以外 でも', 'kahit hindi {ang}'),
  definePostposition('を 含む|を 含める|を 含める て|を はじめ', 'kabilang {ang}'),
  definePostposition('を通じて|を通して|を 通す て|を 介する て|経由 で', 'sa pamamagitan {ng}'),
  definePostposition('に基づいて|に 基づく て|に 基づく|を もと に', 'batay {sa}'),
  definePostposition('に応じて|に 応じる て|に 応じる|次第 で', 'depende {sa}'),
  definePostposition('に従って|に 従う て|に 沿う て|に 合わせる て', 'ayon {sa}'),
  definePostposition(
    'に 比べる て|と 比べる て|に 比べる|と 比べる|と 比べる と|と 比較 する て',
    'kumpara {sa}',
  ),
  definePostposition('にわたって|にわたり|に わたる て|にわたる|に も わたる て', 'sa loob {ng}'),
  definePostposition('にかけて|に かける て', 'hanggang {sa}'),
  definePostposition('に も かかわる ない|に も 関わる ない', 'sa kabila {ng}', FRONTED),
  definePostposition(
    'に かかわる ない|に 関わる ない|を 問う ない|に 関係 ない|に 関係 なく',
    'anuman {ang}',
  ),
  definePostposition('なし で|なし に|抜き で|なく', 'nang walang {}'),
  definePostposition('の まま|の まま で', 'habang {}'),
  definePostposition(
    'を 限度 に|を 限度 として|を 限度 と する て|を 上限 に|を 上限 として|を 上限 と する て',
    'nang hindi hihigit {sa}',
  ),
  definePostposition('を 目安 に|を 目安 として', 'nang humigit-kumulang {}'),
  definePostposition('に する て は|の 割 に|の 割 に は|の わり に', 'para {sa}'),
  definePostposition('ぶり に', 'pagkalipas {ng}'),
]);

export const FOCUS_PARTICLES = createRuleTable<FocusParticle>([
  ['は|って|なら|と は', { key: 'は', template: '{}' }],
  ['も', { key: 'も', template: '{}', clitic: 'din' }],
  ['だけ|のみ|ばかり', { key: 'だけ', template: '{} lang' }],
  ['しか', { key: 'しか', template: '{} lang' }],
  ['でも|だって', { key: 'でも', template: '{}' }],
  ['さえ|すら|で さえ', { key: 'さえ', template: '{}' }],
  ['など|等|なんか|なんて', { key: 'など', template: '{} at iba pa' }],
  ['くらい|ほど|ころ|程度', { key: 'くらい', template: 'mga {}' }],
  ['ずつ', { key: 'ずつ', template: 'tig-{}' }],
  ['こそ', { key: 'こそ', template: '{} mismo' }],
  ['の こと', { key: 'こと', template: '{}' }],
  ['の ほう', { key: 'ほう', template: '{}' }],
]);
