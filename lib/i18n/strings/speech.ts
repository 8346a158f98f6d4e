import type { Messages } from '../message';

export const speech = {
  'noVoice-tl': {
    en: 'No Filipino voice is installed. Add one in your phone’s text-to-speech settings.',
    tl: 'Walang naka-install na boses na Filipino. Magdagdag sa text-to-speech settings ng phone mo.',
    ja: 'フィリピン語の音声がありません。端末の読み上げ設定で追加してください。',
  },
  'noVoice-ja': {
    en: 'No Japanese voice is installed. Add one in your phone’s text-to-speech settings.',
    tl: 'Walang naka-install na boses na Hapon. Magdagdag sa text-to-speech settings ng phone mo.',
    ja: '日本語の音声がありません。端末の読み上げ設定で追加してください。',
  },
  substituteVoice: {
    en: 'This phone has no Filipino voice, so a similar language’s voice is reading.',
    tl: 'Walang boses na Filipino ang phone na ito, kaya boses ng kahawig na wika ang gamit.',
    ja: 'フィリピン語の音声がないため、発音の近い言語の音声で読み上げます。',
  },
  stop: { en: 'Stop', tl: 'Itigil', ja: '停止' },
  speed: { en: 'Speech speed', tl: 'Bilis ng pagbigkas', ja: '読み上げ速度' },
  speedValue: { en: 'Speed {{rate}}×', tl: 'Bilis {{rate}}×', ja: '速度 {{rate}}×' },
} satisfies Messages;
