// Japanese verbs by how their event concerns the speaker.
import { createWordSet } from './table';

/** Done to the speaker, these are a favour, and take てくれる. */
export const HELPFUL_VERBS = createWordSet(`
  見せる 教える 貸す 送る 送金する 手伝う 助ける 救う 作る 料理する 紹介する 招待する 誘う 待つ 直す 修理する 払う 支払う 返す 許す 許可する 説明する
  連れて行く 連れていく 連れてくる 迎えに行く 迎えに来る 案内する 付き添う 世話をする 世話する 持ってくる 届ける 贈る おごる 守る 励ます 信じる 知らせる 助言する 診る 打ち明ける
`);

/** Done to a person, these are told from that person's side, in the passive. */
export const HARMFUL_VERBS = createWordSet(`
  盗む 奪う ひったくる 叱る 怒鳴る 殴る 叩く たたく 蹴る 刺す 噛む 騙す だます 脅す いじめる 傷つける 笑う からかう 侮辱する 責める 非難する
  追い出す 解雇する 捕まえる 逮捕する 請求する 断る 無視する 裏切る 虐待する 襲う 追いかける 疑う 押す 突き飛ばす 訴える 見捨てる
`);

/** Like harm, esteem is told from the side of the person who gets it. */
export const ESTEEMING_VERBS = createWordSet('尊敬する 褒める ほめる 好む 嫌う');

/** Done by accident, these are regretted, and take てしまう. */
export const MISHAP_VERBS = createWordSet(`
  なくす なくなる 忘れる 落とす 割る 割れる 壊す 壊れる 踏む こぼす こぼれる 間違える 枯れる 腐る 破る 破れる 折る 折れる 汚す 焦げる 消す
  寝過ごす 寝坊する 乗り遅れる 転ぶ 迷う 道に迷う 飲み込む 切れる ぶつける
`);

/** These concern a person rather than act on one, so the person takes のこと. */
export const REGARDING_VERBS = createWordSet('忘れる 分かる 心配する 考える 覚える 思い出す');

/** A patient receives these (手術を受ける), where another verb would be passive. */
export const TREATMENT_VERBS = createWordSet(
  '手術する 治療する 検査する 診察する 輸血する 注射する 麻酔する 面接する',
);

export const CAUSATIVE_ENDING = /[かがさたなばまらわ]せる$/;

/** With a question as their object, these are an attempt to find out, and take てみる. */
export const INQUIRING_VERBS = createWordSet('見る 聞く 尋ねる 考える 調べる 確かめる');
