import type { Messages } from '../message';

export const bookmarks = {
  title: { en: 'Bookmark', tl: 'Naka-save na salin', ja: '保存した訳' },
  added: { en: 'Saved to Bookmarks in My Words', tl: 'Na-save sa Mga Salita', ja: '単語帳に保存しました' },
  removed: { en: 'Bookmark removed', tl: 'Inalis sa mga naka-save', ja: '保存を解除しました' },
  typed: { en: 'Typed', tl: 'Na-type', ja: '入力' },
  file: { en: 'File', tl: 'File', ja: 'ファイル' },
  scan: { en: 'Scanned', tl: 'Na-scan', ja: 'スキャン' },
  phrase: { en: 'Phrasebook', tl: 'Parirala', ja: '会話集' },
  edit: { en: 'Edit in Translate', tl: 'Baguhin sa Isalin', ja: '翻訳画面で編集' },
  emptyTitle: {
    en: 'No bookmarks yet',
    tl: 'Wala pang naka-save na salin',
    ja: '保存した訳はまだありません',
  },
  emptyMessage: {
    en: 'Bookmark a translation to open it again later, even with no connection.',
    tl: 'I-save ang isang salin para mabuksan ulit, kahit walang koneksiyon.',
    ja: '訳を保存すると、通信がなくてもあとで開けます。',
  },
  emptyAction: { en: 'Translate something', tl: 'Magsalin', ja: '翻訳する' },
} satisfies Messages;
