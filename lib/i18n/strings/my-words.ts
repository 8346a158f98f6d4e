import type { Messages } from '../message';

export const myWords = {
  favourites: { en: 'Favourites', tl: 'Paborito', ja: 'お気に入り' },
  history: { en: 'History', tl: 'History', ja: '履歴' },
  words: { en: 'My Words', tl: 'Akin', ja: '自作' },
  bookmarks: { en: 'Bookmarks', tl: 'Naka-save', ja: '保存した訳' },
  clearHistory: { en: 'Clear history', tl: 'Burahin lahat', ja: '履歴を消去' },
  clearTitle: { en: 'Clear history?', tl: 'Burahin ang history?', ja: '履歴を消去しますか？' },
  clearMessage: {
    en: {
      one: 'This removes {{count}} lookup. Favourites and your own words stay.',
      other: 'This removes all {{count, number}} lookups. Favourites and your own words stay.',
    },
    tl: 'Mabubura ang {{count, number}} paghahanap. Mananatili ang mga paborito at sarili mong salita.',
    ja: '{{count, number}}件の履歴をすべて消去します。お気に入りと自作の単語は残ります。',
  },
  removed: { en: 'Removed “{{word}}”', tl: 'Inalis ang “{{word}}”', ja: '「{{word}}」を削除しました' },
  noFavourites: { en: 'No favourites yet', tl: 'Wala pang paborito', ja: 'お気に入りはまだありません' },
  noFavouritesMessage: {
    en: 'Tap the heart on a word to keep it here. Save 4 to unlock a quiz.',
    tl: 'I-tap ang puso sa isang salita para maitabi rito. Mag-save ng 4 para mabuksan ang pagsusulit.',
    ja: '単語のハートをタップするとここに保存されます。4語でクイズができます。',
  },
  noHistory: { en: 'No lookups yet', tl: 'Wala ka pang hinanap', ja: '履歴はまだありません' },
  noHistoryMessage: {
    en: 'Every word you open appears here.',
    tl: 'Lalabas dito ang mga binuksan mong salita.',
    ja: '開いた単語がここに表示されます。',
  },
  noWords: {
    en: 'No words of your own yet',
    tl: 'Wala ka pang sariling salita',
    ja: '自作の単語はまだありません',
  },
  noWordsMessage: {
    en: 'Add a word from work or home. You can search and study it like any other.',
    tl: 'Magdagdag ng salita mula sa trabaho o bahay. Mahahanap at mapag-aaralan mo ito tulad ng iba.',
    ja: '職場や家庭で使う単語を追加すると、ほかの単語と同じように検索・学習できます。',
  },
} satisfies Messages;
