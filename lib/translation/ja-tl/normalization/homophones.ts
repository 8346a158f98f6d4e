/** The spelling of `kana` at the start of a phrase. */
interface Homophone {
  kana: string;
  spelling: string;
  /** The sources of regular expressions for the text after `kana`, and for the end of the phrase before it. */
  following?: string;
  preceding?: string;
}

/** Words and verb stems that share their kana, with the one that notices and clinics mean. The first row wins. */
const HOMOPHONES: Homophone[] = [
  { kana: 'きょう', spelling: '今日', following: '[はのも 、]|から|まで' },
  { kana: 'あさ', spelling: '朝', following: '[はのに 、]|から|と' },
  { kana: 'よる', spelling: '夜', following: '[はのに 、]|から|と' },
  { kana: 'ひ', spelling: '日', following: '[はに] ' },
  { kana: 'ひ', spelling: '火', following: 'を|が ?[でつき]' },
  { kana: 'かみ', spelling: '紙', following: 'に |を ?[もだく]' },
  { kana: 'いき', spelling: '息', following: '[をが]' },
  { kana: 'て', spelling: '手', following: '[をがで] ' },
  { kana: 'め', spelling: '目', following: '[をがに] ' },
  { kana: 'は', spelling: '歯', following: 'が ?いた|を ?みが' },
  { kana: 'かぜ', spelling: '風邪', following: 'を ?ひ|です|の ?くすり|で ' },
  { kana: 'じしん', spelling: '地震' },
  { kana: 'きゅうきゅうしゃ', spelling: '救急車' },
  { kana: 'ちかく', spelling: '近く' },
  { kana: 'いた', spelling: '痛', following: 'い|く|かっ' },
  { kana: 'たか', spelling: '高', following: 'い|く|かっ' },
  { kana: 'なく', spelling: '無く', following: 'し' },
  { kana: 'き', spelling: '着', following: 'て|ま', preceding: '(?:ふく|うわぎ|シャツ|服)を' },
  { kana: 'き', spelling: '来', following: 'て|ま[すせし]|たら|た ' },
  { kana: 'こ', spelling: '来', following: 'な[いく]|られ' },
  { kana: 'き', spelling: '聞', following: 'いて|きま' },
  {
    kana: 'い',
    spelling: '言',
    following: 'って|いま|わな',
    preceding: '[をと]|(?:せんせい|先生|ひと|人|わたし|私)に',
  },
  { kana: 'い', spelling: '行', following: 'って|きま|かな|きたい|ったら' },
  { kana: 'い', spelling: '要', following: 'りま|らな' },
  { kana: 'よ', spelling: '呼', following: 'んで|びま', preceding: '(?:しゃ|ひと|[ー車者人])を' },
  { kana: 'よ', spelling: '読', following: 'んで' },
  { kana: 'か', spelling: '飼', following: '[うっえい]', preceding: '(?:ペット|いぬ|ねこ|どうぶつ)[をは]' },
  { kana: 'か', spelling: '買', following: 'って|いま' },
  { kana: 'か', spelling: '書', following: 'いて|きま' },
  { kana: 'ま', spelling: '待', following: 'って' },
  { kana: 'も', spelling: '持', following: 'って' },
  { kana: 'かえ', spelling: '帰', following: 'って|りま|らな' },
  { kana: 'お', spelling: '押', following: 'さない|して' },
  { kana: 'あ', spelling: '挙', following: 'げ', preceding: '手を' },
  { kana: 'す', spelling: '吸', following: 'っ|い|わ', preceding: '(?:息|たばこ|タバコ)を' },
];

const HOMOPHONE_PATTERNS = HOMOPHONES.map(({ kana, spelling, following = '', preceding }) => ({
  pattern: new RegExp(`(${preceding ? `(?:${preceding}) ` : '^|[ 、。]'})${kana}(?=${following})`, 'g'),
  spelling,
}));

/** Writes the homophones of `text`, whose phrases are separated by spaces, in kanji. */
export function respellHomophones(text: string): string {
  return HOMOPHONE_PATTERNS.reduce(
    (current, { pattern, spelling }) => current.replace(pattern, `$1${spelling}`),
    text,
  );
}
