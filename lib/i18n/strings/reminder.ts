import type { Messages } from '../message';

export const reminder = {
  title: { en: 'Daily reminder', tl: 'Paalala', ja: '毎日のリマインダー' },
  time: { en: 'Reminder time', tl: 'Oras ng paalala', ja: '通知する時刻' },
  changeTime: {
    en: 'Reminder time: {{time}}',
    tl: 'Oras ng paalala: {{time}}',
    ja: '通知する時刻：{{time}}',
  },
  blockedTitle: {
    en: 'Notifications are off',
    tl: 'Naka-off ang mga notification',
    ja: '通知がオフになっています',
  },
  blockedMessage: {
    en: 'Allow them in Settings to get your reminder.',
    tl: 'Payagan ang mga ito sa Settings para makatanggap ng paalala.',
    ja: 'リマインダーを受け取るには、設定で通知を許可してください。',
  },
  scheduleFailed: {
    en: 'Couldn’t set your reminder. Turn it off and on again.',
    tl: 'Hindi na-set ang paalala. I-off at i-on ito ulit.',
    ja: 'リマインダーを設定できませんでした。一度オフにして、もう一度オンにしてください。',
  },
  notificationTitle: {
    en: 'Time for today’s words',
    tl: 'Oras na para mag-aral',
    ja: '今日の単語の時間です',
  },
  notificationBody: {
    en: 'Your goal is {{count}} words. It only takes a few minutes.',
    tl: '{{count}} salita ang target mo. Ilang minuto lang ito.',
    ja: '目標は{{count}}語。数分で終わります。',
  },
} satisfies Messages;
