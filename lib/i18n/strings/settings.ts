import type { Messages } from '../message';

export const settings = {
  dailyGoal: { en: 'Daily goal', tl: 'Target bawat araw', ja: '1日の目標' },
  goalWords: { en: '{{count}} words', tl: '{{count}} salita', ja: '{{count}}語' },
  languageAndTheme: { en: 'Language & theme', tl: 'Wika at tema', ja: '言語とテーマ' },
  theme: { en: 'Theme', tl: 'Tema', ja: 'テーマ' },
  'theme-dark': { en: 'Dark', tl: 'Madilim', ja: 'ダーク' },
  'theme-light': { en: 'Light', tl: 'Maliwanag', ja: 'ライト' },
  'theme-system': { en: 'System', tl: 'Sa phone', ja: '自動' },
  packsReady: { en: '{{count}} ready', tl: '{{count}} handa', ja: '{{count}}つ準備完了' },
  version: { en: 'Tulay {{version}}', tl: 'Tulay {{version}}', ja: 'Tulay {{version}}' },
} satisfies Messages;
