import fc from 'fast-check';

import type { WordClass } from '@/lib/dictionary/entry';

import { conjugateWord, getConjugationTable, type ConjugationForm } from './conjugation';
import { deinflectJapanese } from './deinflection';

test.each<[string, string, WordClass, ConjugationForm, string, string]>([
  ['食べる', 'たべる', 'ichidan', 'politePastNegative', '食べませんでした', 'たべませんでした'],
  ['買う', 'かう', 'godan', 'negative', '買わない', 'かわない'],
  ['泳ぐ', 'およぐ', 'godan', 'past', '泳いだ', 'およいだ'],
  ['行く', 'いく', 'godan', 'te', '行って', 'いって'],
  ['問う', 'とう', 'godan', 'past', '問うた', 'とうた'],
  ['熱がある', 'ねつがある', 'godan', 'pastNegative', '熱がなかった', 'ねつがなかった'],
  ['下さる', 'くださる', 'godan', 'polite', '下さいます', 'くださいます'],
  ['来る', 'くる', 'kuru', 'negative', '来ない', 'こない'],
  ['持ってくる', 'もってくる', 'kuru', 'polite', '持ってきます', 'もってきます'],
  ['勉強する', 'べんきょうする', 'suru', 'potential', '勉強できる', 'べんきょうできる'],
  ['愛する', 'あいする', 'suru', 'negative', '愛さない', 'あいさない'],
  ['いい', 'いい', 'i-adjective', 'past', 'よかった', 'よかった'],
  ['かわいい', 'かわいい', 'i-adjective', 'negative', 'かわいくない', 'かわいくない'],
  ['静か', 'しずか', 'na-adjective', 'attributive', '静かな', 'しずかな'],
  ['疲れた', 'つかれた', 'past-verb', 'polite', '疲れています', 'つかれています'],
  ['すぐ', 'すぐ', 'adverb', 'past', 'すぐ', 'すぐ'],
])('conjugates %s (%s, %s) to the %s form', (ja, reading, wordClass, form, text, expectedReading) => {
  expect(conjugateWord({ ja, reading, wordClass }, form)).toEqual({ text, reading: expectedReading });
});

test.each<[string, WordClass, string[]]>([
  ['かく', 'godan', ['かく', 'かきます', 'かかない', 'かいた', 'かいて', 'かける', 'かこう']],
  ['ある', 'godan', ['ある', 'あります', 'ない', 'あった', 'あって']],
  ['いえ', 'noun', []],
])('the table of %s has only the forms in use', (ja, wordClass, expected) => {
  expect(getConjugationTable({ ja, reading: ja, wordClass }).map(({ text }) => text)).toEqual(expected);
});

test('deinflection undoes every conjugation', () => {
  const endings = fc.constantFrom<[string, WordClass]>(
    ...[...'うくぐすつぬぶむる'].map((ending): [string, WordClass] => [ending, 'godan']),
    ['べる', 'ichidan'],
    ['する', 'suru'],
    ['てくる', 'kuru'],
    ['い', 'i-adjective'],
    ['', 'na-adjective'],
  );
  const forms = fc.constantFrom<ConjugationForm>(
    'polite',
    'politeNegative',
    'politePast',
    'politePastNegative',
    'politeVolitional',
    'negative',
    'past',
    'pastNegative',
    'te',
    'progressive',
    'desire',
    'potential',
    'passive',
    'causative',
    'volitional',
    'imperative',
    'conditional',
  );
  fc.assert(
    fc.property(fc.stringMatching(/^[かたなま]{1,3}$/), endings, forms, (stem, [ending, wordClass], form) => {
      const ja = stem + ending;
      const { text } = conjugateWord({ ja, reading: ja, wordClass }, form);
      fc.pre(text !== ja);
      expect(deinflectJapanese(text)).toContainEqual(expect.objectContaining({ text: ja, state: wordClass }));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('deinflection names the steps from the dictionary form', () => {
  const steps = ['causative', 'progressive', 'polite', 'past'];
  expect(deinflectJapanese('食べさせていました')).toContainEqual({ text: '食べる', state: 'ichidan', steps });
});
