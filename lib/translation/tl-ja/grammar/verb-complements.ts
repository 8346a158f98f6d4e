// How a Japanese verb takes a clause as its complement.
import type { Auxiliary } from './auxiliaries';
import type { ClauseEnding } from './conjunctions';
import { createTable, createWordSet, type Notation } from './table';

export const METHOD: ClauseEnding = { form: 'nonPast', suffix: '方法=ほうほう を' };

/** How an infinitive complement attaches to the verb that governs it. The default is ことを. */
export const INFINITIVE_ENDINGS = createTable<ClauseEnding>({
  '行く|来る|帰る|戻る|出かける|出る|寄る': { form: 'nonPast', suffix: 'ため に' },
  '言う|アドバイスする|助言する|忠告する|警告する|招く|させる|頼む|命じる|命令する|求める|お願いする|伝える|勧める|促す|説得する|要求する|指示する|注意する|誘う|招待する|強制する|依頼する|呼びかける|努める|気をつける':
    { form: 'nonPast', suffix: 'よう に' },
  '禁じる|禁止する|許可する|許す|拒否する|認める': { form: 'nonPast', suffix: 'こと を' },
  '防ぐ|止める|避ける|妨げる|怖がる|楽しみにする|断る|忘れる|手伝う|やめる|待つ|助ける|見る': {
    form: 'nonPast',
    suffix: 'の を',
  },
  '決める|決定する|同意する|成功する|慣れる|失敗する': { form: 'nonPast', suffix: 'こと に' },
  '学ぶ|覚える|習う|教える|勉強する': METHOD,
  '苦労する|役に立つ|役立つ|使う|かかる|付き添う': { form: 'nonPast', suffix: 'の に' },
  約束する: { form: 'nonPast', suffix: 'と' },
  'うれしく思う|喜ぶ|疲れる|驚く|感謝する|楽しむ|安心する': { form: 'te', suffix: '' },
  '飽きる|慣れている': { form: 'nonPast', suffix: 'の に' },
});

export const ENSURE: Auxiliary = {
  after: { verbForm: 'dictionary' },
  suffix: ' よう に する',
  wordClass: 'suru',
};

export const LET: Auxiliary = { after: { verbForm: 'causative' }, suffix: '', wordClass: 'ichidan' };
export const DECIDE: Auxiliary = {
  after: { verbForm: 'dictionary' },
  suffix: ' こと に する',
  wordClass: 'suru',
};
export const LEARN: Auxiliary = {
  after: { verbForm: 'potential' },
  suffix: ' よう に なる',
  wordClass: 'godan',
};

/** Verbs that become an auxiliary only when their actor is the complement's too. */
export const SAME_ACTOR_AUXILIARIES = createTable<Auxiliary>({
  決める: DECIDE,
  学ぶ: LEARN,
  '考える|思いつく': { after: { verbForm: 'volitional' }, suffix: ' と 思う=おもう', wordClass: 'godan' },
});

/** Verbs that become an auxiliary of their complement: nagsimulang umulan, 降り始めた. */
export const AUXILIARY_VERBS = createTable<Auxiliary>({
  '始まる|始める|開始する': {
    after: { verbForm: 'continuative' },
    suffix: '始める=はじめる',
    wordClass: 'ichidan',
  },
  '続く|続ける': { after: { verbForm: 'continuative' }, suffix: '続ける=つづける', wordClass: 'ichidan' },
  '終わる|終える|終わらせる': {
    after: { verbForm: 'continuative' },
    suffix: '終わる=おわる',
    wordClass: 'godan',
  },
  '試みる|努力する': { after: { verbForm: 'volitional' }, suffix: ' と する', wordClass: 'suru' },
  '試す|挑戦する': { after: { verbForm: 'te' }, suffix: 'みる', wordClass: 'ichidan' },
  恥ずかしがる: {
    after: { verbForm: 'dictionary' },
    suffix: ' の が 恥ずかしい=はずかしい',
    wordClass: 'i-adjective',
  },
  やる気がなくなる: {
    after: { verbForm: 'dictionary' },
    suffix: ' の が 面倒=めんどう',
    wordClass: 'na-adjective',
  },
  '怖がる|恐れる': {
    after: { verbForm: 'dictionary' },
    suffix: ' の が 怖い=こわい',
    wordClass: 'i-adjective',
  },
  放っておく: LET,
  できる: { after: { verbForm: 'dictionary' }, suffix: ' こと が できる', wordClass: 'ichidan' },
  '確かめる|確認する|保証する': ENSURE,
});

/** Verbs that become an adverb of their complement: nagmadaling umuwi, 急いで帰った. */
export const ADVERBIAL_VERBS = createTable<Notation>({
  急ぐ: '急いで=いそいで',
  先に行く: '先に=さきに',
  やむを得ずする: '仕方なく=しかたなく',
  '間違える|間違う': '間違えて=まちがえて',
  覚えておく: '忘れず=わすれず に',
});

/** Their complement is an errand, and takes に: 買いに行く. */
export const MOTION_VERBS = createWordSet('行く 来る 帰る 戻る 出かける 寄る');

/** Their infinitive complement is what the addressee is to do. */
export const COMMANDING_VERBS = createWordSet(
  '言う 伝える 頼む お願いする 助言する 命じる 指示する 求める 勧める 注意する アドバイスする 説得する 促す 誘う',
);

/** Their ang phrase is the object of a complement that lacks one. */
export const OBJECT_SHARING_VERBS = createWordSet(
  '試す 試みる 忘れる 始める 続ける 決める うれしく思う 見える 見る 聞こえる 拒否する 避ける',
);

/** People usually say these of themselves. */
export const SELF_REPORTING_VERBS = createWordSet('言う 述べる 約束する 認める 答える 決める 後悔する');

/** These take a finite clause as a fact, with ことを. */
export const FACTIVE_VERBS = createWordSet('意味する 示す 証明する 認める 願う 望む 保証する 明らかにする');

/** The Tagalog verbs that set the manner of their gerund. */
export const MANNER_VERBS = createTable<Notation>({
  bilisan: '速く=はやく',
  'bagalan|dahan-dahanin': 'ゆっくり',
  agahan: '早く=はやく',
  dalasan: '頻繁に=ひんぱんに',
  higpitan: 'しっかり',
  'husayan|galingan|pagbutihin': 'しっかり',
});

/** Their complement has yet to happen, so an -um- verb in it is an infinitive even with a subject of its own. */
export const PROSPECTIVE_VERBS = createWordSet(
  '許可する 禁じる 禁止する 防ぐ 待つ 頼む 命じる 求める お願いする 要求する 勧める 指示する',
);
