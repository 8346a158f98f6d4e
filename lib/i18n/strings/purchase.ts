import type { Messages } from '../message';

export const purchase = {
  title: { en: 'Remove ads', tl: 'Alisin ang ads', ja: '広告を非表示にする' },
  terms: {
    en: 'Pay once. No subscription.',
    tl: 'Isang bayad lang. Walang subscription.',
    ja: '買い切りです。月額料金はかかりません。',
  },
  buy: { en: 'Buy', tl: 'Bilhin', ja: '購入' },
  restore: { en: 'Restore purchase', tl: 'Ibalik ang nabili', ja: '購入を復元' },
  removedTitle: { en: 'Ads removed', tl: 'Wala nang ads', ja: '広告は非表示です' },
  removedMessage: {
    en: 'Thank you for supporting Tulay.',
    tl: 'Salamat sa pagsuporta sa Tulay.',
    ja: 'Tulayを応援していただき、ありがとうございます。',
  },
  purchased: {
    en: 'Thank you! The ads are gone.',
    tl: 'Salamat! Wala nang ads.',
    ja: 'ご購入ありがとうございます。広告を非表示にしました。',
  },
  already_owned: {
    en: 'You already own this. The ads are gone.',
    tl: 'Nabili mo na ito dati. Wala nang ads.',
    ja: '購入済みです。広告を非表示にしました。',
  },
  restored: {
    en: 'Purchase restored. The ads are gone.',
    tl: 'Naibalik ang nabili mo. Wala nang ads.',
    ja: '購入を復元し、広告を非表示にしました。',
  },
  cancelled: {
    en: 'Cancelled. You weren’t charged.',
    tl: 'Kinansela. Hindi ka siningil.',
    ja: 'キャンセルしました。料金はかかりません。',
  },
  pending: {
    en: 'Your payment is pending. The ads will go as soon as the store confirms it.',
    tl: 'Hinihintay pa ang bayad mo. Mawawala ang ads kapag nakumpirma na ito ng store.',
    ja: 'お支払いの確認待ちです。ストアで確認され次第、広告が非表示になります。',
  },
  failed: {
    en: 'The purchase didn’t go through. Check your connection and payment method, then try again.',
    tl: 'Hindi natuloy ang pagbili. Tingnan ang koneksiyon at paraan ng pagbabayad, saka subukan ulit.',
    ja: '購入を完了できませんでした。通信状況とお支払い方法を確認して、もう一度お試しください。',
  },
  nothing_to_restore: {
    en: 'Nothing to restore. Sign in to the store with the account that you bought it with.',
    tl: 'Walang maibabalik. Mag-sign in sa store gamit ang account na ipinambili mo.',
    ja: '復元できる購入がありません。購入時のアカウントでストアにログインしてください。',
  },
  restore_failed: {
    en: 'Couldn’t reach the store. Check your connection and try again.',
    tl: 'Hindi makakonekta sa store. Tingnan ang koneksiyon at subukan ulit.',
    ja: 'ストアに接続できません。通信状況を確認して、もう一度お試しください。',
  },
  ad: { en: 'Ad', tl: 'Ad', ja: '広告' },
  advertisement: { en: 'Advertisement', tl: 'Patalastas', ja: '広告枠' },
} satisfies Messages;
