import type { Messages } from '../message';

export const feedback = {
  title: { en: 'Feedback', tl: 'Feedback', ja: 'ご意見・ご要望' },
  type: { en: 'Type of feedback', tl: 'Uri ng feedback', ja: '種類' },
  'missing-word': { en: 'Missing word', tl: 'Kulang na salita', ja: '単語の追加' },
  problem: { en: 'Problem', tl: 'Problema', ja: '不具合・誤り' },
  word: { en: 'Word', tl: 'Salita', ja: '単語' },
  message: { en: 'Message', tl: 'Mensahe', ja: 'メッセージ' },
  messageHint: {
    en: 'At least {{minimum}} characters',
    tl: 'Hindi bababa sa {{minimum}} karakter',
    ja: '{{minimum}}文字以上',
  },
  'placeholder-missing-word': {
    en: 'Where did you see or hear it?',
    tl: 'Saan mo ito nakita o narinig?',
    ja: 'どこで見聞きした言葉ですか？',
  },
  'placeholder-problem': {
    en: 'What is wrong, and what did you expect?',
    tl: 'Ano ang mali, at ano ang inaasahan mo?',
    ja: 'どこが、どのように違っていましたか？',
  },
  counter: {
    en: '{{length, number}} / {{maximum, number}}',
    tl: '{{length, number}} / {{maximum, number}}',
    ja: '{{length, number}} / {{maximum, number}}',
  },
  tooShort: {
    en: 'Write at least {{minimum}} characters.',
    tl: 'Sumulat ng hindi bababa sa {{minimum}} karakter.',
    ja: '{{minimum}}文字以上で入力してください。',
  },
  tooLong: {
    en: 'Use at most {{maximum, number}} characters.',
    tl: 'Hanggang {{maximum, number}} karakter lang.',
    ja: '{{maximum, number}}文字以内で入力してください。',
  },
  explanation: {
    en: 'Your mail app opens with this message filled in. Nothing is sent until you send it.',
    tl: 'Bubukas ang mensaheng ito sa mail app mo. Ikaw pa rin ang magpapadala.',
    ja: 'この内容でメールアプリが開きます。ご自身で送信するまで、何も送られません。',
  },
  continue: { en: 'Continue in mail', tl: 'Ituloy sa mail', ja: 'メールアプリで続ける' },
  noMailTitle: {
    en: 'No mail app is set up',
    tl: 'Walang mail app',
    ja: 'メールアプリが設定されていません',
  },
  noMailMessage: {
    en: 'Copy or share your message, and send it to {{address}}.',
    tl: 'Kopyahin o ibahagi ang mensahe mo, at ipadala sa {{address}}.',
    ja: 'メッセージをコピーまたは共有して、{{address}} までお送りください。',
  },
  thanksTitle: { en: 'Thank you', tl: 'Maraming salamat', ja: 'ありがとうございます' },
  thanksMessage: {
    en: 'Once your mail app has sent it, your message will help improve Tulay.',
    tl: 'Kapag naipadala na ng mail app mo, makakatulong ang mensahe mo sa pagpapahusay ng Tulay.',
    ja: 'メールアプリから送信された内容は、Tulayの改善に役立てます。',
  },
  done: { en: 'Done', tl: 'Tapos na', ja: '完了' },
  backToMessage: { en: 'Back to my message', tl: 'Bumalik sa mensahe', ja: 'メッセージに戻る' },
} satisfies Messages;
