// Nouns that take another translation or particle in some constructions.
import type { SemanticClass } from '@/lib/dictionary/entry';

import { createTable, createWordSet, type Notation } from './table';

/** Nouns whose sense depends on the class of the noun that modifies them. */
export const NOUN_SENSES = createTable<Partial<Record<SemanticClass, Notation>>>({
  sakit: { body: '痛み=いたみ' },
  balat: { food: '皮=かわ', plant: '皮=かわ' },
  baboy: { unit: '豚肉=ぶたにく' },
  baka: { unit: '牛肉=ぎゅうにく' },
  manok: { unit: '鶏肉=とりにく' },
  kabataan: { person: '若い=わかい 頃=ころ' },
  salamin: { person: '眼鏡=めがね', place: 'ガラス', thing: 'ガラス', vehicle: 'ガラス' },
  'dami|bilang': { person: '数=かず', animal: '数=かず', vehicle: '数=かず', thing: '数=かず' },
  halaga: { money: '金額=きんがく', thing: '値段=ねだん', food: '値段=ねだん' },

  presyon: { person: '血圧=けつあつ' },
  temperatura: { person: '体温=たいおん', body: '体温=たいおん' },
  timbang: { person: '体重=たいじゅう', thing: '重さ=おもさ', food: '重さ=おもさ' },
  taas: { person: '身長=しんちょう' },
  makina: { vehicle: 'エンジン' },
  talatanungan: { illness: '問診票=もんしんひょう', body: '問診票=もんしんひょう' },

  buhay: { animal: '命=いのち' },
  'pinuno|ulo': { organization: '長=ちょう' },
});

/** Terms of address that Japanese leaves unsaid, since it calls these people by name. */
export const ENDEARMENTS = createWordSet('anak iho iha pare mare');

/** The Japanese nouns that take たち for mga; others leave the plural unsaid. */
export const PLURALIZED_NOUNS = createWordSet('子供 子ども 男の子 女の子 学生 生徒 少年 少女');

/** After sa, these Japanese nouns are the means of an action rather than its object. */
export const MEANS_NOUNS = createWordSet(
  '電話 携帯電話 メール インターネット ネット テレビ ラジオ アプリ ウェブサイト 郵便 ファックス',
);

/** After sa, these Japanese nouns say when rather than where. */
export const HOLIDAY_NOUNS = createWordSet('休み 休暇 夏休み 冬休み 連休 誕生日 クリスマス 正月 お正月 新年');

/** As a predicate, these are perceived (がする) rather than what the subject is. */
export const SENSATION_NOUNS = createWordSet('amoy lasa');

/** After sa, these Japanese nouns surround the action: 雨の中を歩く. */
export const WEATHER_NOUNS = createWordSet('雨 雪 嵐 霧 暗闇');

/** As an object, these say how rather than what: そう思います. */
export const MANNER_PRONOUNS = createTable<Notation>({
  ganito: 'こう',
  'ganiyan|ganyan|ganoon|ganon|ganun|gayon': 'そう',
});

/** What ano becomes when it asks for one of these. */
export const QUESTION_WORDS_BY_NOUN = createTable<Notation>({
  'taas|tangkad|timbang|bigat|haba|lalim|lapad|laki|layo|bilis': 'どのくらい',
  'lasa|lagay|kalagayan|pakiramdam|panahon|resulta': 'どう',
});

/** Somebody writes in these, rather than on or to them. */
export const VENUE_NOUNS = createWordSet('家 部屋 教室 図書館 公園 台所 カフェ 喫茶店 ホテル 電車 待合室');
