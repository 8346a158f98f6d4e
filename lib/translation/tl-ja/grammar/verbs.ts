// Rules keyed by the Japanese verb, which covers every Tagalog word that translates to it.
import { createTable, createWordSet, type Notation } from './table';

/** A sa phrase of place marks where these end up (に), not where they happen (で). */
export const GOAL_VERBS = createWordSet(`
  行かせる 来させる 帰らせる 入らせる 行く 来る 帰る 戻る 着く 到着する 入る 住む 泊まる 座る 乗る 置く 入れる 送る 運ぶ 持っていく 持って行く 持ってくる 持って来る
  連れて行く 連れていく 連れてくる 届く 届ける 引っ越す 移る 移す 書く 記入する 貼る 付ける つける 掛ける かける 戻す 返す 提出する
  出す 捨てる 残る 残す 置いていく 隠す 隠れる 寄る 立ち寄る 向かう 通う 登る 上る 上がる 落ちる 落とす 避難する 逃げる 滞在する とどまる
  いる ある 存在する 入院する 入学する 出かける 旅行する 投げる 注ぐ 塗る 保存する 保管する しまう 植える 載せる 乗せる 招待する 近づく
  広がる 加える 追加する 登録する 支払う 払う 預ける 現れる 集まる 一緒に行く 並ぶ 止める 駐車する 取り付ける 渡す あげる 与える 位置する
`);

/** The particle of a sa phrase of place, where it is neither に nor で. */
export const PLACE_PARTICLES = createTable<Notation>({
  '歩く|通る|渡る|曲がる|飛ぶ|散歩する|走る|出発する|去る|辞める|卒業する|降りる|訪ねる|訪れる|訪問する|休む|欠席する|出る':
    'を',
  '出てくる|離れる|取り出す|取り除く|外す|盗む': 'から',
});

/** The particle of a sa phrase, whatever its noun. */
export const FIXED_SA_PARTICLES = createTable<Notation>({ 次第: '', '比べる|比較する': 'と' });

/** A sa phrase of person is the source of these. */
export const SOURCE_VERBS = createWordSet(
  'もらう 受け取る 借りる 買う 盗む 受ける 学ぶ 習う 取る 採る 奪う 手に入れる 得る',
);

/** These state a lasting fact in the plain present, and take no ている. */
export const STATIVE_VERBS = createWordSet(`
  ある いる 要る できる 分かる わかる 見える 聞こえる 思う 意味する 必要とする 違う 異なる かかる 似合う 足りる 痛む 感じる
  お願いする 含む 表す 示す 役に立つ 役立つ なる 気がする 引き起こす もたらす
`);

/** These describe a present state only with ている. */
export const RESULT_VERBS = createWordSet(
  '知る 住む 通う 愛する 持つ 覚える 着る 履く はく かぶる かける つける はめる',
);

/** Nobody does these on purpose, so they take no potential form and are no command. */
export const INVOLUNTARY_VERBS = createWordSet(`
  ある 分かる わかる 見える 聞こえる できる 感じる 経験する 気づく 気付く 知る 役に立つ 役立つ 失う なくす 思いつく 起こる 起きる 発生する
  なる 落ちる 死ぬ 亡くなる 壊れる なくなる 引き起こす もたらす 傷つける 気に入る 増える 減る 変わる 異なる 違う かかる 続く 上がる 下がる
  助かる 垂れる 流れる 影響を受ける 影響を与える つながる 溶ける 割れる 折れる 消える 枯れる 沈む 達する 揺れる 腫れる 痛む 治る 燃える 腐る 漏れる 切れる 濡れる 凍る 光る 鳴る 届く 残る 遅れる 悪化する 現れる 生じる 影響する 倒れる 広がる 始まる 終わる 知り合う 要る 含む 妨げる 止まる 動く 閉まる 刺さる 詰まる
`);

/** These report their complement clause with と. */
export const QUOTING_VERBS = createWordSet(`
  言う 思う 考える 信じる 伝える 答える 書く 話す 述べる 叫ぶ 聞く 聞こえる 感じる 約束する 説明する 発表する 報告する 主張する 期待する
  予想する 予測する 判断する 見なす みなす 推定する 認める 知らせる 警告する 提案する 想像する 望む 願う 疑う 付け加える 言及する 宣言する
  思い込む 尋ねる 表明する 明らかにする 結論づける 非難する 告げる 報じる 推測する 確信する 強調する 教える 頼む 決める 分かる わかる 語る 証言する 指摘する 思っている 言っている
`);

/** After these, a kung clause means "whether". */
export const ASKING_VERBS = createWordSet(`
  知る 分かる わかる 聞く 尋ねる 質問する 確かめる 確認する 調べる 見る チェックする 決める 判断する 考える 不思議に思う 覚える 思い出す 検査する 迷う 検討する よく考える
`);

/** Their complement is an event that is perceived: 泳いでいるのを見る. */
export const PERCEPTION_VERBS = createWordSet('見る 見える 聞こえる 見つける 気づく 待つ');

/** With maka-, these name a skill, so the ongoing aspect means "can" too. */
export const SKILL_VERBS = createWordSet(
  '話す 読む 書く 泳ぐ 歩く 運転する 食べる 飲む 歌う 走る 料理する 使う 息をする 呼吸する 動く 働く 立つ 弾く',
);

/** Done once, so that hanggang sets their deadline (までに) rather than their duration (まで). */
export const DEADLINE_VERBS = createWordSet(
  '提出する 払う 支払う 返す 出す 送る 終える 終わる 申し込む 申請する 連絡する 戻る 帰る 来る 着く 渡す 持ってくる 更新する 予約する 答える 知らせる',
);

/** What these say, do or concern is a matter (こと) rather than a thing (もの). */
export const ABSTRACT_OBJECT_VERBS = createWordSet(
  '言う する 思う 考える 知る 話す 聞く 学ぶ 感じる 頼む できる 起こる 起きる 意味する 分かる 経験する',
);

/** Tagalog marks the person with sa, and Japanese with を. */
export const DIRECT_OBJECT_VERBS = createWordSet(
  '受ける 手伝う 助ける 待つ 見る 愛する 信じる 信頼する 訪ねる 心配する 怖がる かわいそうに思う 世話する 支える 笑う 殺す 探す 尊敬する',
);

/** Transitive verbs whose sa phrase of person receives the object, even when that is unsaid. */
export const RECIPIENT_VERBS = createWordSet(
  '質問する 貸す 売る 見せる 示す 任せる 勧める 紹介する 求める する 読む 歌う 送金する 提供する 申請する 感謝する 謝る',
);

/** The involuntary verbs that happen to people rather than to things. */
export const HUMAN_EVENT_VERBS = createWordSet(
  '分かる 感じる 経験する 気づく 知る 失う なくす 死ぬ 亡くなる 助かる 遅れる 倒れる 治る 影響を受ける 見える 聞こえる 傷つく けがをする 感染する 病気になる',
);

/** What people do with a language. */
export const LANGUAGE_VERBS = createWordSet(
  '言う 話す 書く 読む 訳す 翻訳する 勉強する 学ぶ 覚える 教える 教わる 習う 分かる 説明する 答える',
);

/** These take a clause as their object, without quoting it. */
export const KNOWING_VERBS = createWordSet('知る 不思議に思う 覚える 思い出す 気づく 発見する');

/** Their particle is for a person or a thing, so a sa phrase of place only says where. */
export const SETTING_PREDICATES = createWordSet(
  '加入する 会う 話す 結婚する 出会う 遊ぶ 勝つ 負ける 好き 上手 危険 必要 大切 弱い 強い 悪い いい 便利',
);

/** Done every day, so that "already?" asks about today rather than about ever. */
export const ROUTINE_VERBS = createWordSet(
  '食べる 寝る 眠る 払う 帰る 着く たどり着く 受け取る もらう 買う 決める 送る 送金する 出発する 出かける 戻る 起きる',
);

/** The actions that people choose although Tagalog gives them the ma- of accidents, by their Tagalog headword. */
export const DELIBERATE_MA_VERBS = createWordSet(
  'matulog maupo makinig maligo matuto mauna mahiga maniwala magalit',
);

/** Involuntary verbs that still take an object. */
export const EXPERIENCE_VERBS = createWordSet('失う なくす 感じる 経験する');

/** A request to do these is for the speaker, who then goes unsaid. */
export const FAVOUR_VERBS = createWordSet('手伝う 助ける 待つ 付き添う');

/** What is said of a whole day. */
export const DAILY_EVENTS = createWordSet(
  '欠席 欠席する 休む 休み 欠勤する 遅刻する 遅刻した 残業する 残業 出勤 出勤する 早退する 授業 予約 誕生日 給料日 会議',
);

/** These take the amount of the change with no particle, and the time that it took with で. */
export const CHANGE_VERBS = createWordSet(
  '上がる 下がる 増える 減る 伸びる 太る 痩せる やせる 変わる なる 上げる 下げる 増やす 減らす',
);

/** These last for the time in "sa loob ng" (間); with any other verb that time is a limit (以内に). */
export const DURATIVE_VERBS = createWordSet(
  '働く 住む 待つ 休む 続く 続ける 寝る とどまる 滞在する 勉強する 飲む 食べる 使う ある いる 避ける 保管する 保つ 押さえる 冷やす 煮る 有効 入院する 暮らす',
);

/** With a period that starts at an event, these durative verbs mean "use up": 開けてから3日以内に使う. */
export const CONSUMPTION_VERBS = createWordSet('食べる 使う');

/** "Already?" with these asks whether it has ever happened. */
export const LIFE_EVENT_VERBS = createWordSet(
  '診断する 診断される 入院する 手術する 手術を受ける 輸血する 妊娠する 外国に行く',
);

/** Their sa phrase is a matter rather than a place, even when it is dito or doon. */
export const ATTITUDE_VERBS = createWordSet(
  '慣れる 賛成する 同意する 反対する 満足する 驚く 飽きる 気づく 答える',
);

/** With naka-, these Tagalog roots name the posture that somebody is in, rather than the move into it. */
export const POSTURE_ROOTS = createWordSet(
  'tayo tindig upo pila higa sandal dungaw tingin titig tanaw luhod dapa harap talikod kapit',
);

/** These change by degrees, so that the ongoing aspect with na says that the change has set in. */
export const GRADUAL_VERBS = createWordSet(
  '治る 冷える 曇る 晴れる 増える 減る 強まる 弱まる 疲れる 慣れる 上がる 下がる 太る 痩せる 腫れる 悪化する 回復する 近づく 伸びる 乾く',
);

/** A state after these is what the actor found. */
export const OBSERVATION_VERBS = createWordSet(
  '行く 来る 着く 見る 探す 開ける 入る 訪ねる 訪れる 調べる 電話する',
);

/** The Tagalog verbs whose ang phrase is a person, so that an unnamed one is 誰か rather than 何か. */
export const ADDRESSING_VERBS = createWordSet(
  'sabihan tawagan tanungin kausapin makausap kasama makilala lapitan hingan utangan pagkatiwalaan sulatan tulungan matulungan saktan masaktan imbitahin imbitahan anyayahan yayain pagalitan sisihin samahan dalawin bisitahin sunduin lokohin pilitin turuan',
);

/** Their ng phrase is what caused the harm, or where it struck. */
export const INJURY_VERBS = createWordSet('やけどする けがをする 傷つく 感電する かぶれる むせる 火事に遭う');

/** In another voice than the actor's, their inanimate ng phrase is what it is done with (で). */
export const INSTRUMENT_VERBS = createWordSet(`
  拭く 洗う すすぐ 磨く こする 掃く 掃除する 消毒する 切る 刻む 削る 剃る 刺す 叩く たたく 殴る 打つ 撃つ 割る 包む 覆う 縛る 結ぶ
  満たす いっぱいにする 飾る 冷やす 温める 濡らす 乾かす 押さえる ふさぐ 塞ぐ 測る 計る 混ぜる かき混ぜる 味付けする 汚す 告発する 起訴する 訴える 非難する
`);

/** With these, muna means "for a moment" rather than "first". */
export const PAUSE_VERBS = createWordSet(
  '休む 休憩する 待つ 座る 横になる 考える 止まる 借りる 貸す 出かける いる',
);

/** Two people do these with each other. */
export const RECIPROCAL_VERBS = createWordSet(
  '会う 出会う けんかする 喧嘩する 話す 話し合う 結婚する 別れる 離婚する 仲直りする 知り合う 握手する',
);

/** Their sa phrase is what the object becomes or is set against, and follows the object. */
export const CONVERTING_VERBS = createWordSet(
  '訳す 翻訳する 分ける 切り分ける 切る 変える 替える 換える 両替する 交換する 比べる 比較する',
);

/** Their sa phrase of place is the office that is addressed. */
export const CONTACTING_VERBS = createWordSet(
  '知らせる 伝える 連絡する 報告する 届け出る 問い合わせる 相談する 電話する 申請する 申し込む',
);

/** The Tagalog roots of accusing and punishing, whose abstract ng phrase is the charge or the penalty. */
export const CHARGING_ROOTS = createWordSet('akusa kaso hatol pataw parusa bintang');

/** A request to do these with lang and a condition forbids them otherwise. */
export const USAGE_VERBS = createWordSet(
  '飲む 服用する 使う 使用する 利用する 押す 開ける 塗る 入る 記入する 署名する 渡る',
);

/** With no agent and no object, these are what is done to the person who waits: 呼ばれるまで. */
export const SUMMONING_VERBS = createWordSet('呼ぶ 呼び出す 許可する 指示する 案内する');

/** A sa phrase that names a medium is how these deliver, not where: メールで送る. */
export const DELIVERY_VERBS = createWordSet('送る 届く 提出する 申請する');

/** Their sa phrase of person is the other party, and takes と. */
export const EXCHANGE_VERBS = createWordSet('交換する 交代する');

/** With ma- and hindi, these say that something has not come. */
export const RECEIVING_VERBS = createWordSet('受け取る もらう');

/** What is said of their object afterwards is said of that occasion. */
export const TASTING_VERBS = createWordSet('食べる 飲む 見る 読む 聞く 受ける 泊まる');

/** A question with these is about the listener's mind, whoever else it names. */
export const MENTAL_VERBS = createWordSet('知る 分かる 覚える 思い出す 思う 信じる');

/** People do these in the rain or the snow, rather than to it. */
export const OUTDOOR_VERBS = createWordSet('歩く 走る 散歩する 遊ぶ 待つ 踊る 働く 運転する');

/** With a number of times and no period, these count the visits of a lifetime. */
export const VISITING_VERBS = createWordSet('行く 来る 登る 訪れる 訪ねる 旅行する 乗る 会う');
