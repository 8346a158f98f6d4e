import type { Messages } from '../message';

export const share = {
  format: { en: 'Format', tl: 'Format', ja: '形式' },
  text: { en: 'Text', tl: 'Teksto', ja: 'テキスト' },
  image: { en: 'Image', tl: 'Larawan', ja: '画像' },
  pdf: { en: 'PDF', tl: 'PDF', ja: 'PDF' },
  'share-text': { en: 'Share text', tl: 'Ibahagi ang teksto', ja: 'テキストを共有' },
  'share-image': { en: 'Share image', tl: 'Ibahagi ang larawan', ja: '画像を共有' },
  'share-pdf': { en: 'Share PDF', tl: 'Ibahagi ang PDF', ja: 'PDFを共有' },
  pdfTitle: { en: 'Translation', tl: 'Salin', ja: '翻訳' },
  saveText: { en: 'Save as .txt', tl: 'I-save (.txt)', ja: '.txtで保存' },
  saved: { en: 'Saved as a text file', tl: 'Na-save bilang text file', ja: 'テキストファイルに保存しました' },
  background: { en: 'Background', tl: 'Background', ja: '背景' },
  blue: { en: 'Blue', tl: 'Asul', ja: '青' },
  navy: { en: 'Navy', tl: 'Madilim na asul', ja: '紺' },
  green: { en: 'Green', tl: 'Berde', ja: '緑' },
  pink: { en: 'Pink', tl: 'Rosas', ja: 'ピンク' },
  violet: { en: 'Violet', tl: 'Lila', ja: '紫' },
  includeSource: { en: 'Include the original', tl: 'Isama ang orihinal', ja: '原文を含める' },
  includeRomaji: { en: 'Include romaji', tl: 'Isama ang romaji', ja: 'ローマ字を含める' },
  tooLongTitle: {
    en: 'Too long for an image',
    tl: 'Masyadong mahaba para sa larawan',
    ja: '画像にするには長すぎます',
  },
  tooLongMessage: {
    en: 'A PDF holds the whole translation and stays easy to read.',
    tl: 'Kasya sa PDF ang buong salin at madali itong basahin.',
    ja: 'PDFなら全文を読みやすく共有できます。',
  },
  usePdf: { en: 'Use PDF', tl: 'Gamitin ang PDF', ja: 'PDFにする' },
  previewNote: {
    en: 'The preview shows the beginning. Everything is shared.',
    tl: 'Simula lang ang nasa preview. Maibabahagi ang lahat.',
    ja: 'プレビューは冒頭のみです。全文が共有されます。',
  },
} satisfies Messages;
