import type { Messages } from '../message';

export const file = {
  title: { en: 'File Translate', tl: 'Isalin ang File', ja: 'ファイル翻訳' },
  introTitle: { en: 'Translate a document', tl: 'Magsalin ng dokumento', ja: '書類を翻訳する' },
  introMessage: {
    en: 'Open a school notice, a letter or a payslip, and read it beside its translation.',
    tl: 'Magbukas ng abiso ng paaralan, sulat o payslip, at basahin ito katabi ng salin.',
    ja: '学校のお知らせ、手紙、給与明細などを開いて、訳文と並べて読めます。',
  },
  limits: {
    en: 'Up to {{megabytes}} MB and {{characters, number}} characters',
    tl: 'Hanggang {{megabytes}} MB at {{characters, number}} karakter',
    ja: '{{megabytes}} MB、{{characters, number}}文字まで',
  },
  choose: { en: 'Choose a file', tl: 'Pumili ng file', ja: 'ファイルを選ぶ' },
  chooseAnother: { en: 'Choose another file', tl: 'Pumili ng ibang file', ja: '別のファイルを選ぶ' },
  reading: { en: 'Reading the file', tl: 'Binabasa ang file', ja: 'ファイルを読み込み中' },
  paragraphCount: {
    en: { one: '{{count}} paragraph', other: '{{count}} paragraphs' },
    tl: '{{count}} talata',
    ja: '{{count}}段落',
  },
  position: {
    en: 'Paragraph {{position}} of {{count}}',
    tl: 'Talata {{position}} ng {{count}}',
    ja: '{{count}}段落中 {{position}}段落目',
  },
  translatedCount: {
    en: '{{translatedCount}} of {{count}} translated',
    tl: '{{translatedCount}} sa {{count}} ang naisalin',
    ja: '{{count}}段落中 {{translatedCount}}段落を翻訳済み',
  },
  progress: { en: 'Translation progress', tl: 'Usad ng pagsasalin', ja: '翻訳の進み具合' },
  waiting: { en: 'Waiting', tl: 'Naghihintay', ja: '待機中' },
  translating: { en: 'Translating', tl: 'Isinasalin', ja: '翻訳中' },
  failed: { en: 'Not translated', tl: 'Hindi naisalin', ja: '翻訳できません' },
  continue: { en: 'Continue translating', tl: 'Ituloy ang pagsasalin', ja: '翻訳を続ける' },
  retryFailed: {
    en: { one: 'Retry {{count}} paragraph', other: 'Retry {{count}} paragraphs' },
    tl: 'Subukan ulit ang {{count}} talata',
    ja: '{{count}}段落を再翻訳',
  },
  'errorTitle-cannot_open': {
    en: 'Cannot open this file',
    tl: 'Hindi mabuksan ang file na ito',
    ja: 'このファイルは開けません',
  },
  'errorMessage-cannot_open': {
    en: 'It may be damaged or protected by a password. Tulay reads PDF, Word (.docx) and text (.txt) files.',
    tl: 'Baka sira ito o may password. Nababasa ng Tulay ang PDF, Word (.docx) at text (.txt).',
    ja: 'ファイルが壊れているか、パスワードで保護されている可能性があります。PDF、Word（.docx）、テキスト（.txt）に対応しています。',
  },
  'errorTitle-no_text': {
    en: 'No text found; try Scan',
    tl: 'Walang nakitang teksto; subukan ang Scan',
    ja: '文字が見つかりません。スキャンをお試しください',
  },
  'errorMessage-no_text': {
    en: 'This file may hold only pictures. Scan reads a photo or a screenshot of the page.',
    tl: 'Baka puro larawan ang file na ito. Nababasa ng Scan ang litrato o screenshot ng pahina.',
    ja: '画像だけのファイルのようです。スキャンなら、ページの写真やスクリーンショットを読み取れます。',
  },
  'errorTitle-too_large': {
    en: 'This file is too large',
    tl: 'Masyadong malaki ang file',
    ja: 'ファイルが大きすぎます',
  },
  'errorMessage-too_large': {
    en: 'The limit is {{megabytes}} MB, and compressed content counts too. Save only the pages you need.',
    tl: 'Hanggang {{megabytes}} MB lang, kasama ang naka-compress na laman. I-save lang ang mga pahinang kailangan mo.',
    ja: '上限は{{megabytes}} MBです（圧縮された内容も含みます）。必要なページだけを保存してください。',
  },
  'errorTitle-too_long': {
    en: 'This file is too long',
    tl: 'Masyadong mahaba ang file',
    ja: '文章が長すぎます',
  },
  'errorMessage-too_long': {
    en: 'The limit is {{characters, number}} characters. Split the file and translate one part at a time.',
    tl: 'Hanggang {{characters, number}} karakter lang. Hatiin ang file at isalin nang paisa-isa.',
    ja: '上限は{{characters, number}}文字です。ファイルを分けて、順に翻訳してください。',
  },
} satisfies Messages;
