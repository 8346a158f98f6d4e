import type { Messages } from '../message';

export const tabs = {
  dictionary: { en: 'Dictionary', tl: 'Diksyunaryo', ja: '辞書' },
  translate: { en: 'Translate', tl: 'Isalin', ja: '翻訳' },
  learn: { en: 'Learn', tl: 'Mag-aral', ja: '学習' },
  myWords: { en: 'My Words', tl: 'Mga Salita', ja: '単語帳' },
  more: { en: 'More', tl: 'Iba pa', ja: 'その他' },
} satisfies Messages;
