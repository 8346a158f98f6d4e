import type { Messages } from '../message';

export const backup = {
  title: { en: 'Backup', tl: 'Backup', ja: 'バックアップ' },
  contents: { en: 'On this phone', tl: 'Nasa phone na ito', ja: 'この端末のデータ' },
  explanation: {
    en: 'Tulay has no account, so your words live only on this phone. Save a backup before you change phones or reinstall.',
    tl: 'Walang account ang Tulay, kaya nasa phone na ito lang ang mga salita mo. Mag-save ng backup bago magpalit ng phone o mag-install ulit.',
    ja: 'Tulayにはアカウントがなく、データはこの端末にだけ保存されます。機種変更や再インストールの前にバックアップしてください。',
  },
  favourites: { en: 'Favourites', tl: 'Mga paborito', ja: 'お気に入り' },
  user_words: { en: 'My words', tl: 'Sarili kong salita', ja: '自作の単語' },
  bookmarks: { en: 'Bookmarks', tl: 'Naka-save na salin', ja: '保存した訳' },
  history: { en: 'Lookups', tl: 'Mga hinanap', ja: '検索履歴' },
  cards: { en: 'Flashcards', tl: 'Mga flashcard', ja: '単語カード' },
  daily_activity: { en: 'Study days', tl: 'Araw ng pag-aaral', ja: '学習した日数' },
  alsoIncluded: {
    en: 'Game results, badges and settings are included too. Language packs and Remove ads are not: download or restore them.',
    tl: 'Kasama rin ang mga resulta ng laro, badge at settings. Hindi kasama ang language pack at pag-alis ng ads: i-download o ibalik ang mga ito.',
    ja: 'ゲームの結果、バッジ、設定も含まれます。言語パックと広告非表示は含まれないため、再ダウンロードや購入の復元をしてください。',
  },
  export: { en: 'Save a backup', tl: 'Mag-save ng backup', ja: 'バックアップを保存' },
  import: { en: 'Import a backup', tl: 'Mag-import ng backup', ja: 'バックアップを読み込む' },
  exported: { en: 'Backup saved', tl: 'Na-save ang backup', ja: 'バックアップを保存しました' },
  imported: { en: 'Backup imported', tl: 'Na-import ang backup', ja: 'バックアップを読み込みました' },
  confirmTitle: {
    en: 'Import this backup?',
    tl: 'I-import ang backup?',
    ja: 'バックアップを読み込みますか？',
  },
  confirmMessage: {
    en: 'It was saved on {{date}}. Its words and progress are added to this phone’s, and its settings are applied. Nothing is deleted.',
    tl: 'Na-save ito noong {{date}}. Idadagdag sa phone na ito ang mga salita at progreso nito, at gagamitin ang settings nito. Walang mabubura.',
    ja: '{{date}}に保存されたものです。単語と学習記録をこの端末のデータに追加し、設定を反映します。削除されるものはありません。',
  },
  confirm: { en: 'Import', tl: 'I-import', ja: '読み込む' },
  refusedTitle: { en: 'Nothing was changed', tl: 'Walang nabago', ja: 'データは変更されていません' },
  not_backup: {
    en: 'That file isn’t a Tulay backup. Pick one whose name starts with “tulay-backup”.',
    tl: 'Hindi backup ng Tulay ang file na iyon. Piliin ang nagsisimula sa “tulay-backup”.',
    ja: 'Tulayのバックアップではありません。名前が「tulay-backup」で始まるファイルを選んでください。',
  },
  damaged: {
    en: 'That backup is incomplete or damaged. Copy it again, or save a new one.',
    tl: 'Kulang o sira ang backup na iyon. Kopyahin ulit, o mag-save ng bago.',
    ja: 'バックアップが途中で切れているか、壊れています。コピーし直すか、新しく保存してください。',
  },
  newer_version: {
    en: 'A newer version of Tulay made that backup. Update the app, then import it.',
    tl: 'Mas bagong bersiyon ng Tulay ang gumawa ng backup na iyon. I-update ang app, saka i-import.',
    ja: '新しいバージョンのTulayで作られたバックアップです。アプリを更新してから読み込んでください。',
  },
  too_large: {
    en: 'That file is over {{megabytes}} MB, which is too large to import.',
    tl: 'Lampas {{megabytes}} MB ang file na iyon, kaya hindi ito ma-import.',
    ja: 'ファイルが{{megabytes}} MBを超えているため、読み込めません。',
  },
  unreadable: {
    en: 'That file couldn’t be read. Copy it to this phone and try again.',
    tl: 'Hindi mabasa ang file na iyon. Kopyahin ito sa phone na ito at subukan ulit.',
    ja: 'ファイルを開けませんでした。この端末にコピーしてから、もう一度お試しください。',
  },
} satisfies Messages;
