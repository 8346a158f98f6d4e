import type { WordClass } from '@/lib/dictionary/entry';

import { convertToRomaji, getSenseRomaji } from './romaji';

test.each([
  ['きゅうりょう', 'kyūryō'],
  ['おもう', 'omou'],
  ['こんにちは', 'konnichiwa'],
  ['きんようび', "kin'yōbi"],
  ['まっちゃ', 'matcha'],
  ['おかあさん', 'okāsan'],
  ['ばあい', 'baai'],
  ['パーティー', 'pātī'],
  ['カフェ', 'kafe'],
  ['もう ごはん を たべました か。', 'Mō gohan o tabemashita ka.'],
  ['はい、 はは は えき へ いきます。 どうぞ！', 'Hai, haha wa eki e ikimasu. Dōzo!'],
  ['びょうき ではありません 。', 'Byōki dewa arimasen.'],
])('converts %s to %s', (reading, expected) => {
  expect(convertToRomaji(reading)).toBe(expected);
});

test.each<[string, string, WordClass, string]>([
  ['追う', 'おう', 'godan', 'ou'],
  ['王', 'おう', 'noun', 'ō'],
  ['火曜', 'かよう', 'noun', 'kayō'],
  ['歯', 'は', 'noun', 'ha'],
  ['お腹が空く', 'おなかがすく', 'godan', 'onaka ga suku'],
  ['食事をする', 'しょくじをする', 'suru', 'shokuji o suru'],
  ['引っ越し', 'ひっこし', 'noun', 'hikkoshi'],
  ['喫茶店', 'kissaten', 'noun', 'kissaten'],
  ['喫茶店', '', 'noun', ''],
])('romanises the sense %s (%s, %s) as %j', (ja, reading, wordClass, expected) => {
  expect(getSenseRomaji({ ja, reading, wordClass })).toBe(expected);
});
