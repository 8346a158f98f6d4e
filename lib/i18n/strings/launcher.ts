import type { Messages } from '../message';

export const launcher = {
  search: { en: 'Search', tl: 'Maghanap', ja: '検索' },
  translate: { en: 'Translate', tl: 'Isalin', ja: '翻訳' },
  scan: { en: 'Scan', tl: 'I-scan', ja: 'スキャン' },
  quiz: { en: 'Quiz', tl: 'Quiz', ja: 'クイズ' },
} satisfies Messages;
