import type { AdBanner } from '@/lib/services/ads';

/** Shown in this order. A title and a message each get one line of a 320 dp banner. */
export const BANNERS: readonly AdBanner[] = [
  {
    icon: 'sparkles',
    tone: 'amber',
    title: { en: 'Tulay without ads', tl: 'Tulay na walang ads', ja: '広告なしのTulayへ' },
    message: { en: 'Pay once. No subscription.', tl: 'Isang bayad lang.', ja: '買い切りで、ずっと快適に' },
    path: '/more',
  },
  {
    icon: 'chatbubbles',
    tone: 'green',
    title: { en: 'At the clinic or city hall?', tl: 'Nasa klinika o city hall?', ja: '病院や役所の窓口で' },
    message: {
      en: 'Show a ready-made phrase.',
      tl: 'Ipakita ang handang parirala.',
      ja: '会話集を見せて伝えよう',
    },
    path: '/phrasebook',
  },
  {
    icon: 'camera',
    tone: 'cyan',
    title: { en: 'Can’t read a sign?', tl: 'Hindi mabasa ang karatula?', ja: '読めない看板や手紙に' },
    message: {
      en: 'Scan it and tap any word.',
      tl: 'I-scan at i-tap ang salita.',
      ja: 'スキャンして単語をタップ',
    },
    path: '/scan',
  },
  {
    icon: 'albums',
    tone: 'pink',
    title: { en: 'Make new words stick', tl: 'Tandaan ang bagong salita', ja: '覚えた単語を忘れない' },
    message: {
      en: 'A few flashcards a day.',
      tl: 'Ilang flashcard bawat araw.',
      ja: '1日数分のフラッシュカード',
    },
    path: '/games/flashcards',
  },
  {
    icon: 'document-text',
    tone: 'violet',
    title: { en: 'Got a long document?', tl: 'May mahabang dokumento?', ja: '長い書類もまとめて' },
    message: {
      en: 'Translate a PDF or Word file.',
      tl: 'Isalin ang PDF o Word file.',
      ja: 'PDFやWordを翻訳',
    },
    path: '/file',
  },
];
