import type { Messages } from '../message';

export const dictionary = {
  'search-tl-ja': { en: 'Search in Tagalog', tl: 'Maghanap sa Tagalog', ja: 'タガログ語で検索' },
  'search-ja-tl': {
    en: 'Search in Japanese or romaji',
    tl: 'Maghanap sa Hapon o romaji',
    ja: '日本語で検索',
  },
  searchDictionary: { en: 'Search the dictionary', tl: 'Maghanap sa diksyunaryo', ja: '辞書で調べる' },
  scan: { en: 'Scan text', tl: 'I-scan ang teksto', ja: '文字をスキャン' },
  wordOfDay: { en: 'Word of the Day', tl: 'Salita ng Araw', ja: '今日の単語' },
  recent: { en: 'Recent', tl: 'Kamakailan', ja: '最近調べた単語' },
  seeAll: { en: 'See all', tl: 'Tingnan lahat', ja: 'すべて見る' },
  trySearching: { en: 'Try searching', tl: 'Subukang hanapin', ja: '検索してみましょう' },
  'searchTip-tl-ja': {
    en: 'Type a word as you heard it. Tulay finds the dictionary form.',
    tl: 'I-type ang salita kung paano mo narinig. Hahanapin ng Tulay ang anyong nasa diksyunaryo.',
    ja: '活用した形のままで大丈夫です。辞書の形を見つけます。',
  },
  'searchTip-ja-tl': {
    en: 'Type kanji, kana or romaji, in any form.',
    tl: 'Mag-type ng kanji, kana o romaji, kahit anong anyo.',
    ja: '漢字・かな・ローマ字のどれでも、活用した形でも検索できます。',
  },
  matchCount: {
    en: { one: '{{count}} match', other: '{{count}} matches' },
    tl: '{{count}} resulta',
    ja: '{{count}}件',
  },
  topMatches: { en: 'Top {{count}} matches', tl: 'Unang {{count}} resulta', ja: '上位{{count}}件' },
  noMatch: { en: 'No match', tl: 'Walang tugma', ja: '見つかりません' },
  noMatchMessage: {
    en: '“{{query}}” isn’t in the dictionary yet.',
    tl: 'Wala pa sa diksyunaryo ang “{{query}}”.',
    ja: '「{{query}}」はまだ辞書にありません。',
  },
  'noMatch-ja-tl': {
    en: 'No Japanese word matches “{{query}}”.',
    tl: 'Walang salitang Hapon na tugma sa “{{query}}”.',
    ja: '「{{query}}」に一致する日本語はありません。',
  },
  'noMatch-tl-ja': {
    en: 'No Tagalog word matches “{{query}}”.',
    tl: 'Walang salitang Tagalog na tugma sa “{{query}}”.',
    ja: '「{{query}}」に一致するタガログ語はありません。',
  },
  addThisWord: { en: 'Add this word', tl: 'Idagdag ang salitang ito', ja: 'この単語を追加' },
  translateAsSentence: { en: 'Translate as sentence', tl: 'Isalin bilang pangungusap', ja: '文として翻訳' },
  didYouMean: { en: 'Did you mean', tl: 'Baka ito', ja: 'もしかして' },
  switchQuestion: {
    en: 'Search Japanese to Tagalog?',
    tl: 'Maghanap mula Hapon patungong Tagalog?',
    ja: '日本語からタガログ語を検索しますか？',
  },
  mine: { en: 'Mine', tl: 'Akin', ja: '自作' },
  derivation: {
    en: '<form/> is a form of <headword/>: {{steps}}.',
    tl: 'Ang <form/> ay anyo ng <headword/>: {{steps}}.',
    ja: '<form/> は <headword/> の{{steps}}です。',
  },
  stepSeparator: { en: ', ', tl: ', ', ja: '・' },
  derivationRoot: { en: 'Root: {{root}}', tl: 'Ugat: {{root}}', ja: '語根：{{root}}' },
} satisfies Messages;
