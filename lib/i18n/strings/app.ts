import type { Messages } from '../message';

export const app = {
  wordCount: {
    en: '{{count, number}} words. Works offline.',
    tl: '{{count, number}} salita. Gumagana kahit offline.',
    ja: '{{count, number}}語収録。オフラインで使えます。',
  },
  interfaceLanguage: { en: 'App language', tl: 'Wika ng app', ja: '表示言語' },
  studyLanguage: { en: 'I am learning', tl: 'Pinag-aaralan ko', ja: '学んでいる言語' },
  'studyAids-ja': {
    en: 'With furigana and romaji',
    tl: 'May furigana at romaji',
    ja: 'ふりがなとローマ字つき',
  },
  'studyAids-tl': {
    en: 'With stress marks and katakana',
    tl: 'May tuldik at katakana',
    ja: 'アクセント記号とカタカナつき',
  },
  getStarted: { en: 'Get started', tl: 'Magsimula', ja: 'はじめる' },
  noAccount: {
    en: 'No account needed. Change these later in More.',
    tl: 'Walang account. Mababago ito sa “Iba pa”.',
    ja: 'アカウントは不要です。\nあとで「その他」から変更できます。',
  },
  recoveryTitle: {
    en: 'Tulay couldn’t open your words',
    tl: 'Hindi mabuksan ng Tulay ang mga salita mo',
    ja: 'データを開けませんでした',
  },
  open_failed: {
    en: 'Nothing has been deleted. Free some storage or restart your phone, then try again. Don’t uninstall Tulay: that erases your words.',
    tl: 'Walang nabura. Magbakante ng storage o i-restart ang phone, saka subukan ulit. Huwag i-uninstall ang Tulay dahil mabubura ang mga salita mo.',
    ja: 'データは削除されていません。空き容量を増やすか端末を再起動して、もう一度お試しください。アンインストールすると保存した単語が消えます。',
  },
  newer_version: {
    en: 'A newer version of Tulay saved them. Update the app to open them. Nothing has been deleted.',
    tl: 'Mas bagong bersiyon ng Tulay ang nag-save sa mga ito. I-update ang app para mabuksan. Walang nabura.',
    ja: '新しいバージョンのTulayで保存されたデータです。アプリを更新してください。データは削除されていません。',
  },
  crashTitle: { en: 'Something went wrong', tl: 'Nagkaproblema', ja: '問題が発生しました' },
  notFoundTitle: { en: 'Not found', tl: 'Hindi makita', ja: '見つかりません' },
  pageMissing: { en: 'This page doesn’t exist', tl: 'Wala ang pahinang ito', ja: 'このページはありません' },
  wordMissing: { en: 'This word isn’t here', tl: 'Wala rito ang salitang ito', ja: 'この単語はありません' },
  notFoundMessage: {
    en: 'The link may be old, or what it pointed to was deleted.',
    tl: 'Maaaring luma na ang link, o nabura na ang itinuturo nito.',
    ja: 'リンクが古いか、リンク先が削除された可能性があります。',
  },
} satisfies Messages;
