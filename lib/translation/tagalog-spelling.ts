/** Each standard spelling with the chat spellings and contractions that stand for it. */
const SPELLING_VARIANTS: Record<string, string> = {
  ako: 'aq ak0 aku',
  akong: 'aqng akng',
  ko: "q qo 'ko",
  kong: "qng 'kong",
  ikaw: 'ikw',
  siya: 'sya xa cya sha',
  siyang: 'syang xang cyang',
  niya: 'nya nia',
  niyang: 'nyang',
  ninyo: 'nyo niyo nio',
  ninyong: 'nyong niyong',
  kaniya: 'kanya',
  pasensiya: 'pasensya sensya pasencia',
  sorry: 'sori sory',
  kaniyang: 'kanyang',
  kayo: 'kau kyo',
  tayo: 'tau tyo',
  kami: 'kmi',
  sila: 'cla',
  namin: 'nmin',
  natin: 'ntin',
  'sa akin': "sakin sa'kin saken skin",
  'sa amin': "samin sa'min",
  'sa atin': "satin sa'tin",
  'sa iyo': "sayo sa'yo sau",
  'sa iyong': "sayong sa'yong sayo'ng",
  'sa inyo': 'sainyo senyo',
  'sa kaniya': 'sakanya sakaniya',
  ito: "to 'to e2 i2",
  itong: "tong 'tong etong",
  iyan: "yan 'yan",
  iyang: "yang 'yang",
  iyon: "yon 'yon yun 'yun un",
  yung: "'yung ung yng yong 'yong",
  dito: 'd2 dto rito',
  diyan: 'dyan jan dian riyan ryan',
  doon: 'dun don roon ron dn',
  niyan: 'nyan',
  niyon: 'nyon nun',
  noong: 'nung',
  nandito: 'andito nand2 narito naririto',
  nandiyan: 'andyan andiyan nandyan anjan nanjan nariyan',
  nandoon: 'andun nandun andoon naroon naroroon',
  hindi: "d di 'di hnd hndi hinde indi",
  'hindi ko': 'dko',
  'hindi pa': 'dpa',
  'hindi ba': 'diba dba',
  huwag: "wag 'wag hwag",
  wala: 'wla',
  walang: 'wlang',
  mayroon: 'meron mron mayron',
  mayroong: 'merong mayrong',
  puwede: 'pwede pede pwd pde pwde puede pupuwede',
  puwedeng: 'pwedeng pedeng pwdeng',
  maaari: 'maari',
  maaaring: 'maaring',
  kailangan: 'kelangan kylangan klangan',
  kailangang: 'kelangang',
  gusto: 'gsto',
  'ayaw ko': 'ayoko ayaoko',
  'ayaw kong': 'ayokong',
  ano: 'anu',
  anong: "anung ano'ng",
  saan: "san sa'n wer",
  nasaan: "nasan asan nasa'n asaan",
  kailan: 'kelan',
  paano: "pano pa'no papaano papano",
  bakit: "bkit bkt bat ba't",
  magkano: 'mgkano mkano',
  kumusta: 'kamusta musta kmusta',
  naman: 'nmn nman namn',
  lang: 'lng lamang',
  'na lang': 'nalang nlng nlang',
  'pa lang': 'palang',
  'pa rin': 'parin padin',
  'na rin': 'narin nadin',
  'na naman': 'nanaman',
  'ka na': 'kana',
  'ka ba': 'kba',
  'mo ba': 'moba',
  'na ba': 'naba',
  'pa ba': 'paba',
  rin: 'din',
  raw: 'daw',
  po: 'poh pow ho',
  pong: 'hong',
  opo: 'oho',
  talaga: 'tlga tlaga',
  'ani niya': 'aniya',
  na: 'n',
  ka: 'k u',
  ba: 'b',
  pa: 'p',
  sa: 's',
  nasa: 'nsa',
  ng: 'nq',
  may: 'mai',
  muna: 'mna',
  sana: 'sna',
  dapat: 'dpat dpt',
  bahay: 'bhay bhy',
  trabaho: 'trbho trbaho',
  kanina: 'knina',
  pala: 'pla',
  kaya: 'kya',
  lahat: 'lhat',
  para: 'pra',
  baka: 'bka',
  alam: 'alm',
  kasi: 'kc kse kase ksi',
  kapag: "pag 'pag kpag pagka",
  kung: 'kng',
  pero: 'pro',
  tapos: 'tpos',
  saka: 'tsaka tska',
  sige: 'cge sge geh',
  salamat: 'slmat slamat tnx thx ty',
  ngayon: 'ngaun ngyon ngayun',
  mamaya: 'mmya mamya',
  bukas: 'bkas',
  mga: 'mg',
  kaunti: 'konti onti unti',
  kaunting: 'konting onting',
  okay: 'ok oks okey',
  please: 'pls plz',
};

const STANDARD_SPELLINGS = new Map(
  Object.entries(SPELLING_VARIANTS).flatMap(([standard, variants]) =>
    variants.split(' ').map((variant) => [variant, standard] as const),
  ),
);

/** Capitalised, these are names (San Juan, Ryan) rather than chat spellings. */
const NAME_HOMOGRAPHS = new Set(['Don', 'Jan', 'Ron', 'Ryan', 'Pro', 'UN', 'Tong', 'Yang', 'Ho', 'Hong']);
/** Words that lose their last consonant before 'y or 't. */
const CONTRACTED_STEMS: Partial<Record<string, string>> = {
  ika: 'ikaw',
  ngayo: 'ngayon',
  noo: 'noon',
  doo: 'doon',
  iya: 'iyan',
  aki: 'akin',
  ami: 'amin',
  ati: 'atin',
  nama: 'naman',
  minsa: 'minsan',
  kahapo: 'kahapon',
  nami: 'namin',
  nati: 'natin',
};
const WORD = /['’]?[A-Za-zÑñ0-9]+(?:['’\-./@:_][A-Za-zÑñ0-9]+)*/g;
const STRESS_MARK = /[\u0300-\u0302]/g;

function standardizeWord(word: string, precedingText: string, followingText: string): string {
  const spelling = word.toLowerCase().replace(/’/g, "'");
  const isLetter = word.length === 1 && (word !== spelling || /^[.)]/.test(followingText));
  const isName = isLetter || NAME_HOMOGRAPHS.has(word) || (word === 'San' && /^ [A-Z]/.test(followingText));
  const isUnit = /\d ?$/.test(precedingText) && /^(mg|to|s|k)$/.test(spelling);
  const isMarkedName = /^[A-Z][a-z]+$/.test(word) && /\b(si|ni|kay) $/i.test(precedingText);
  if (isName || isMarkedName || isUnit) return word;
  const standard = STANDARD_SPELLINGS.get(spelling);
  if (standard) return standard;
  const [, stem, contraction] = /^(.+[aeiou])['’]([yt])$/i.exec(word) ?? [];
  if (!stem || /^(iba|isa|kaya|nguni|bagama|sapagka|subali|bawa|hangga|basta)$/i.test(stem)) return word;
  const fullStem = CONTRACTED_STEMS[stem.toLowerCase()] ?? STANDARD_SPELLINGS.get(stem.toLowerCase());
  return `${fullStem ?? stem} ${contraction === 'y' ? 'ay' : 'at'}`;
}

/** Expands chat spellings and contractions (aq, d2, ako'y), and removes stress marks and width variants. */
export function standardizeTagalog(text: string): string {
  const plainText = text.normalize('NFKD').replace(STRESS_MARK, '').normalize('NFC');
  const standardText = plainText.replace(WORD, (word: string, index: number) =>
    standardizeWord(
      word,
      plainText.slice(Math.max(0, index - 5), index),
      plainText.slice(index + word.length, index + word.length + 2),
    ),
  );
  // ko precedes na and pa, so after them it is a clipped ako.
  return standardText.replace(/\b(na|pa) ko\b/g, '$1 ako');
}
