import type { Messages } from '../message';

export const scan = {
  pickPhoto: { en: 'Pick photo', tl: 'Pumili ng litrato', ja: '写真を選ぶ' },
  takePhoto: { en: 'Take photo', tl: 'Kumuha ng litrato', ja: '撮影する' },
  retake: { en: 'Retake', tl: 'Ulitin', ja: '撮り直す' },
  light: { en: 'Light', tl: 'Ilaw', ja: 'ライト' },
  aim: {
    en: 'Point the camera at Tagalog or Japanese text',
    tl: 'Itutok sa tekstong Tagalog o Hapon',
    ja: 'タガログ語か日本語の文字にカメラを向けてください',
  },
  photo: { en: 'Scanned photo', tl: 'Na-scan na litrato', ja: 'スキャンした写真' },
  recognizing: { en: 'Reading the text', tl: 'Binabasa ang teksto', ja: '文字を読み取っています' },
  wordCount: {
    en: { one: '{{count}} word found. Tap it.', other: '{{count}} words found. Tap one.' },
    tl: '{{count}} salita ang nakita. Pumili ng isa.',
    ja: '{{count}}語見つかりました。タップしてください。',
  },
  zoomIn: { en: 'Zoom in', tl: 'Palakihin', ja: '拡大' },
  zoomOut: { en: 'Zoom out', tl: 'Paliitin', ja: '縮小' },
  translateAll: { en: 'Translate all', tl: 'Isalin lahat', ja: '全文を翻訳' },
  translateWord: { en: 'Translate word', tl: 'Isalin ito', ja: 'この語を翻訳' },
  openWord: { en: 'Open word', tl: 'Buksan ang salita', ja: '単語を開く' },
  closeWord: { en: 'Hide meaning', tl: 'Itago ang kahulugan', ja: '意味を閉じる' },
  notFound: { en: 'Not found', tl: 'Hindi nahanap', ja: '見つかりません' },
  notFoundMessage: {
    en: 'This isn’t in the dictionary. It may be a name, or a letter may have been misread.',
    tl: 'Wala ito sa diksyunaryo. Baka pangalan ito, o may maling nabasang titik.',
    ja: '辞書にない語です。名前か、文字の読み取り違いかもしれません。',
  },
  noTextTitle: { en: 'No text found', tl: 'Walang nakitang teksto', ja: '文字が見つかりません' },
  noTextMessage: {
    en: 'Move closer, hold the phone steady and use more light.',
    tl: 'Lumapit, huwag igalaw ang phone at dagdagan ang liwanag.',
    ja: '明るい場所で、近づいて、ぶれないように撮影してください。',
  },
  failedTitle: {
    en: 'Couldn’t read this photo',
    tl: 'Hindi mabasa ang litrato',
    ja: '写真を読み取れませんでした',
  },
  failedMessage: {
    en: 'Take it again, or pick another photo.',
    tl: 'Kunan ulit, o pumili ng ibang litrato.',
    ja: '撮り直すか、別の写真を選んでください。',
  },
  deniedTitle: {
    en: 'Camera access is off',
    tl: 'Walang access sa camera',
    ja: 'カメラへのアクセスがオフです',
  },
  deniedMessage: {
    en: 'Pick a photo to scan instead, or allow the camera in Settings.',
    tl: 'Pumili na lang ng litrato, o payagan ang camera sa Settings.',
    ja: '写真を選んで読み取るか、設定でカメラを許可してください。',
  },
  unavailableTitle: {
    en: 'The camera didn’t start',
    tl: 'Hindi bumukas ang camera',
    ja: 'カメラを起動できません',
  },
  unavailableMessage: {
    en: 'Another app may be using it. You can still scan a photo.',
    tl: 'Baka gamit ito ng ibang app. Puwede ka pa ring mag-scan ng litrato.',
    ja: 'ほかのアプリが使用中かもしれません。写真からは読み取れます。',
  },
} satisfies Messages;
