import type { Messages } from '../message';

export const packs = {
  title: { en: 'Language Packs', tl: 'Mga Language Pack', ja: '言語パック' },
  'heroTitle-none': { en: 'Translate offline', tl: 'Magsalin offline', ja: 'オフラインで翻訳' },
  'heroTitle-one': { en: 'One more to go', tl: 'Isa na lang', ja: 'あと1つです' },
  'heroTitle-both': { en: 'Ready for offline', tl: 'Handa na offline', ja: 'オフラインで使えます' },
  heroMessage: {
    en: 'With both packs, sentences translate with no connection.',
    tl: 'Kapag may dalawang pack, makapagsasalin ka kahit walang koneksiyon.',
    ja: '2つそろうと、通信なしで文章を翻訳できます。',
  },
  'heroMessage-both': {
    en: 'Your text is translated on this phone and never leaves it.',
    tl: 'Sa phone mo na isinasalin ang teksto. Hindi ito ipinapadala.',
    ja: '文章は端末内で翻訳され、外部には送られません。',
  },
  readyCount: {
    en: '{{installedCount}} of {{total}} packs ready',
    tl: '{{installedCount}} sa {{total}} pack ang handa',
    ja: '{{total}}個中{{installedCount}}個が準備完了',
  },
  available: { en: 'Available packs', tl: 'Mga makukuhang pack', ja: '入手できるパック' },
  onThisPhone: { en: 'On this phone', tl: 'Sa phone na ito', ja: 'この端末' },
  downloadSize: {
    en: '{{size}} download · {{installedSize}} installed',
    tl: '{{size}} data · {{installedSize}} storage',
    ja: '通信量 {{size}}・保存容量 {{installedSize}}',
  },
  installedSize: {
    en: 'Uses {{size}} of storage',
    tl: 'Gumagamit ng {{size}} na storage',
    ja: '保存容量 {{size}}',
  },
  sizeUnknown: {
    en: 'Connect to see the size',
    tl: 'Kumonekta para makita ang laki',
    ja: '接続するとサイズを表示します',
  },
  ready: { en: 'Ready', tl: 'Handa', ja: '準備完了' },
  downloading: { en: 'Downloading', tl: 'Dina-download', ja: 'ダウンロード中' },
  installing: { en: 'Installing', tl: 'Ini-install', ja: 'インストール中' },
  failed: { en: 'Failed', tl: 'Hindi natuloy', ja: '失敗' },
  updateAvailable: { en: 'Update available', tl: 'May update', ja: '更新あり' },
  notDownloaded: { en: 'Not downloaded', tl: 'Hindi pa na-download', ja: '未ダウンロード' },
  downloadedOn: { en: 'Downloaded {{date}}', tl: 'Na-download noong {{date}}', ja: '{{date}}にダウンロード' },
  progress: { en: '{{received}} of {{size}}', tl: '{{received}} sa {{size}}', ja: '{{received}} / {{size}}' },
  download: { en: 'Download', tl: 'I-download', ja: 'ダウンロード' },
  downloadBoth: { en: 'Download both', tl: 'I-download pareho', ja: '2つともダウンロード' },
  update: { en: 'Update', tl: 'I-update', ja: '更新' },
  'reason-cancelled': {
    en: 'You cancelled the download. Nothing was saved.',
    tl: 'Kinansela mo ang download. Walang na-save.',
    ja: 'ダウンロードをキャンセルしました。何も保存されていません。',
  },
  'reason-offline': {
    en: 'You’re offline. Connect and try again.',
    tl: 'Offline ka. Kumonekta at subukan ulit.',
    ja: 'オフラインです。接続してからお試しください。',
  },
  'reason-unreachable': {
    en: 'Couldn’t reach the server. Try again in a moment.',
    tl: 'Hindi maabot ang server. Subukan ulit mamaya.',
    ja: 'サーバーに接続できません。少し待ってからお試しください。',
  },
  'reason-interrupted': {
    en: 'The download stopped. Nothing was saved.',
    tl: 'Huminto ang download. Walang na-save.',
    ja: 'ダウンロードが中断されました。何も保存されていません。',
  },
  'reason-no_space': {
    en: 'There isn’t enough storage. Free some and try again.',
    tl: 'Kulang ang storage. Magbakante at subukan ulit.',
    ja: '空き容量が足りません。容量を空けてからお試しください。',
  },
  'reason-corrupt': {
    en: 'The file was damaged, so it was removed.',
    tl: 'Sira ang file kaya binura ito.',
    ja: 'ファイルが壊れていたため削除しました。',
  },
  'reason-unknown_format': {
    en: 'This pack needs a different version of Tulay. Update the app and try again.',
    tl: 'Ibang bersiyon ng Tulay ang kailangan ng pack na ito. I-update ang app at subukan ulit.',
    ja: 'このバージョンのTulayでは使えないパックです。アプリを更新してからお試しください。',
  },
  previousKept: {
    en: 'Your current pack still works.',
    tl: 'Gumagana pa ang kasalukuyan mong pack.',
    ja: '今のパックは引き続き使えます。',
  },
  dictionaryNote: {
    en: 'Dictionary search already works offline. Packs are only for sentences and files.',
    tl: 'Gumagana na offline ang diksyunaryo. Para lang sa mga pangungusap at file ang mga pack.',
    ja: '辞書検索はパックなしでもオフラインで使えます。パックは文章とファイルの翻訳用です。',
  },
  offlineTitle: { en: 'You’re offline.', tl: 'Offline ka.', ja: 'オフラインです。' },
  offlineMessage: {
    en: 'Connect once to download the packs.',
    tl: 'Kumonekta nang isang beses para ma-download ang mga pack.',
    ja: 'ダウンロードするには一度ネットに接続してください。',
  },
  meteredTitle: {
    en: 'You’re on mobile data.',
    tl: 'Naka-mobile data ka.',
    ja: 'モバイルデータ通信中です。',
  },
  meteredSize: {
    en: 'This uses {{size}} of your data.',
    tl: 'Gagamit ng {{size}} ng data mo ang download na ito.',
    ja: 'ダウンロードに{{size}}の通信量がかかります。',
  },
  meteredUnknownSize: {
    en: 'The download counts toward your data plan.',
    tl: 'Mababawas sa data mo ang download.',
    ja: 'ダウンロードには通信量がかかります。',
  },
  meteredConfirmTitle: {
    en: 'Download on mobile data?',
    tl: 'Mag-download gamit ang mobile data?',
    ja: 'モバイル通信を使いますか？',
  },
  deleteTitle: {
    en: 'Delete the {{language}} pack?',
    tl: 'Burahin ang pack para sa {{language}}?',
    ja: '{{language}}パックを削除しますか？',
  },
  deleteMessage: {
    en: 'Sentences will need a connection until you download it again. Your bookmarks stay.',
    tl: 'Kakailanganin ng koneksiyon sa pagsasalin hanggang i-download mo ulit ito. Mananatili ang mga naka-save mo.',
    ja: 'もう一度ダウンロードするまで、翻訳には通信が必要になります。保存した訳は残ります。',
  },
} satisfies Messages;
