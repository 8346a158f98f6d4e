import type { Rewrite } from './rewrite';

/** Honorific set phrases, with the plainer honorific or polite form that the grammar covers. */
const HONORIFICS: Rewrite[] = [
  [/(ご[一-鿿]{2}|お[一-鿿][いきしちみりけえめ])になれ(?=ま|ない)/g, '$1いただけ'],
  [/でいらっしゃいます/g, 'です'],
  [/お済みで(?:す|しょう)か/g, '終わりましたか'],
  [/お済みでない/g, '終わっていない'],
  [/存じ(?:上げ)?(?=ません)/g, '知り'],
  [/存じ(?:上げ)?て/g, '知って'],
  [/(と|たく)存じます/g, '$1思います'],
  [/おかけになって(?=お待ち)/g, '座って'],
  [/お気をつけ(?=ください)/g, '気をつけて'],
  [/[おご]?(電話|連絡)を?差し上げ/g, '$1いたし'],
  [/お間違[いえ]の?ない/g, '間違えない'],
  [/お?忘れ物の?ない(?=よう)/g, '忘れ物をしない'],
  [/お忘れ(?:の)?ない(?=よう)/g, '忘れない'],
  [/お忘れなく/g, '忘れないでください'],
  [/お困りの(?=こと|方|点)/g, '困っている'],
  [/(まで|のみ|[人名円日])とさせていただきます/g, '$1です'],
  [/円を?(?:いただき|頂き|頂戴し|頂戴いたし|申し受け)ます/g, '円かかります'],
  [/こちらで(?=負担|手配|対応|処分)/g, '私どもが'],
];

/** The 上 and 下 of a number without a unit are the two blood pressure readings. */
const BLOOD_PRESSURE: Rewrite[] = [
  [/(^|[はの、])上[がは]?([0-9]{2,3})(?:で|、|で、)下[がは]?([0-9]{2,3})/g, '$1$2/$3'],
  [/(血圧[はが][0-9]{2,3})の([0-9]{2,3})/g, '$1/$2'],
  [/(?:血圧の|(^|[は、]))上(?=[がは][0-9]{2,3}(?:以上|以下|未満|[あ-ん、]))/g, '$1最高血圧'],
  [/(?:血圧の|(^|[は、]))下(?=[がは][0-9]{2,3}(?:以上|以下|未満|[あ-ん、]))/g, '$1最低血圧'],
];

const CONSTRUCTIONS: Rewrite[] = [
  // A quoted prohibition is a reported order.
  [/ないで(?:ください|くれ|ね)?(?:と|って)(?=言|頼|お願い|伝|注意)/g, 'ないように'],
  // The exception applies to the whole range, not to its first time.
  [/を除く(?=午前|毎日|[0-9]+時)/g, 'を除いて'],
  // After an object, やってくる is "do and come", not "arrive".
  [/をやって(?=[こきく来])/g, 'をして'],
  [/(以外)(?=口に|飲|食べ|使[わえ])/g, '$1は'],
];

/** Wordings that IPADIC or the grammar would misread, with an equivalent that they read correctly. */
export const PARAPHRASES = [...HONORIFICS, ...BLOOD_PRESSURE, ...CONSTRUCTIONS];
