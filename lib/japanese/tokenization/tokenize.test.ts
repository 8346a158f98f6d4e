import fc from 'fast-check';

import { openJapanesePack } from '@/test/fixtures/japanese-translator';

import { createSqlMorphemeStore } from './morpheme-store';
import { listSurfaceCandidates, tokenizeText } from './tokenize';
import type { Token, TokenizerModel } from './types';

const getPack = openJapanesePack();
let model: TokenizerModel;

beforeAll(async () => {
  model = await createSqlMorphemeStore(getPack()).loadTokenizerModel();
});

async function tokenize(text: string): Promise<Token[]> {
  const morphemes = await createSqlMorphemeStore(getPack()).findMorphemes(listSurfaceCandidates(text));
  return tokenizeText(text, model, morphemes);
}

describe('listSurfaceCandidates', () => {
  it('never splits a surrogate pair', () => {
    expect(listSurfaceCandidates('いいね😊𠮷').filter((surface) => /[\ud800-\udfff]/.test(surface))).toEqual(
      [],
    );
  });
});

describe('tokenizeText', () => {
  it.each([
    ['chooses the cheapest split', 'すもももももももものうち', 'すもも|も|もも|も|もも|の|うち'],
    ['keeps a number with separators whole', '1,500円と2.5kg', '1,500|円|と|2.5|kg'],
    ['keeps an unknown katakana word whole', 'カランカバヤンへ', 'カランカバヤン|へ'],
    ['continues after an emoji', '雨☔️です', '雨|☔️|です'],
  ])('%s', async (_, text, expected) => {
    expect((await tokenize(text)).map(({ surface }) => surface).join('|')).toBe(expected);
  });

  it('gives the dictionary form and the reading of an inflected word', async () => {
    expect((await tokenize('書いた'))[0]).toMatchObject({ surface: '書い', lemma: '書く', reading: 'かい' });
  });

  it('returns surfaces that concatenate to the text', async () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...'日本語をアイー1a、。 ') }),
    );
    await fc.assert(
      fc.asyncProperty(text, async (source) => {
        expect((await tokenize(source)).map(({ surface }) => surface).join('')).toBe(source);
      }),
      { seed: 1 },
    );
  });
});
