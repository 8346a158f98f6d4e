import fc from 'fast-check';

import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

const NEGATION = /\b(hindi|huwag|wala|walang|ayaw|bawal)\b/i;

const names = fc.constantFrom(
  ['田中', 'Tanaka'],
  ['山田', 'Yamada'],
  ['鈴木', 'Suzuki'],
  ['マリア', 'Maria'],
);
const things = fc.constantFrom(
  ['魚', 'isda'],
  ['卵', 'itlog'],
  ['傘', 'payong'],
  ['鍵', 'susi'],
  ['靴', 'sapatos'],
);
const places = fc.constantFrom(
  ['病院', 'ospital'],
  ['学校', 'paaralan'],
  ['銀行', 'bangko'],
  ['公園', 'parke'],
);
const times = fc.constantFrom(['昨日', 'kahapon'], ['金曜日に', 'Biyernes'], ['先週', 'nakaraang linggo']);
/** Ichidan stems, to which every ending attaches directly. */
const stems = fc.constantFrom('見せ', '捨て', '調べ', '借り', '集め', '見つけ');
const endingPairs = fc.constantFrom(
  ['ます', 'ません'],
  ['ました', 'ませんでした'],
  ['た', 'なかった'],
  ['ている', 'ていない'],
  ['たい', 'たくない'],
  ['てください', 'ないでください'],
  ['てもいい', 'てはいけない'],
  ['ることができる', 'ることができない'],
  ['るかもしれない', 'ないかもしれない'],
  ['たことがある', 'たことがない'],
  ['るそうだ', 'ないそうだ'],
  ['なければならない', 'なくてもいい'],
  ['たほうがいい', 'ないほうがいい'],
);
const fragments = fc.constantFrom(
  ...'私 本 何 誰 の こと は が を に で と も か ない た て ます だ 食べ 高い ため 「 」 （ ） 、 。 ？ 3 万 円 前 中 お ・ {} A 😀 constructor'.split(
    ' ',
  ),
);

async function translateText(sentence: string): Promise<string> {
  return (await translateSentence(sentence)).text;
}

function assertProperty<Values>(property: fc.IAsyncProperty<Values>, numRuns = 150): Promise<void> {
  return fc.assert(property, { seed: 1, numRuns });
}

describe('Japanese to Tagalog invariants', () => {
  it('negates exactly when the source does', () =>
    assertProperty(
      fc.asyncProperty(things, stems, endingPairs, async ([thing], stem, [affirmative, negative]) => {
        expect(await translateText(`${thing}を${stem}${affirmative}。`)).not.toMatch(NEGATION);
        expect(await translateText(`${thing}を${stem}${negative}。`)).toMatch(NEGATION);
      }),
    ));

  it('negates the lack of something once', () => {
    const states = fc.constantFrom('食欲', '意識', '熱', '元気', '時間', '興味', 'お金', '自信');
    const endings = fc.constantFrom('がない', 'がないんだ', 'はありません', 'がなかった');
    return assertProperty(
      fc.asyncProperty(states, endings, async (state, ending) => {
        const negations = (await translateText(`彼は${state}${ending}。`)).match(
          new RegExp(`${NEGATION.source}|matamlay`, 'gi'),
        );
        expect(negations).toHaveLength(1);
      }),
    );
  });

  it('adds no negation for the explanatory ん', () =>
    assertProperty(
      fc.asyncProperty(
        things,
        stems,
        fc.constantFrom('るんだ', 'るんだって', 'たんです', 'るんですか'),
        async ([thing], stem, ending) => {
          expect(await translateText(`${thing}を${stem}${ending}。`)).not.toMatch(NEGATION);
        },
      ),
    ));

  it('keeps an amount of money', () =>
    assertProperty(
      fc.asyncProperty(
        fc.integer({ min: 1, max: 99 }),
        fc.integer({ min: 1, max: 9999 }),
        async (tenThousands, units) => {
          const expected = (tenThousands * 10_000 + units).toLocaleString('en-US');
          expect(await translateText(`私は${tenThousands}万${units}円を払った。`)).toContain(
            `${expected} yen`,
          );
        },
      ),
    ));

  it('keeps the day and the year of a date', () =>
    assertProperty(
      fc.asyncProperty(
        fc.integer({ min: 2, max: 20 }),
        fc.integer({ min: 1, max: 28 }),
        async (eraYear, day) => {
          expect(await translateText(`令和${eraYear}年5月${day}日に届く。`)).toContain(
            `Mayo ${day}, ${2018 + eraYear}`,
          );
        },
      ),
    ));

  it('keeps who does what to whom in every word order and voice', () => {
    const frames = fc.constantFrom(
      '{doer}が{undergoer}を助けた。',
      '{undergoer}を{doer}が助けた。',
      '{doer}は{undergoer}を助けた。',
      '{undergoer}は{doer}に助けられた。',
      '{undergoer}は{doer}に助けてもらった。',
    );
    const people = fc.uniqueArray(names, { minLength: 2, maxLength: 2, selector: ([name]) => name });
    return assertProperty(
      fc.asyncProperty(frames, people, async (frame, [doer, undergoer]) => {
        const source = frame
          .replace('{doer}', `${doer?.[0]}さん`)
          .replace('{undergoer}', `${undergoer?.[0]}さん`);
        expect(await translateText(source)).toBe(`Tinulungan ni ${doer?.[1]} si ${undergoer?.[1]}.`);
      }),
    );
  });

  it('drops no content word, in any order of the phrases', () => {
    const parts = fc
      .tuple(names, things, places, times)
      .map(([name, thing, place, time]) => [
        [`${name[0]}さんが`, name[1]],
        [`${thing[0]}を`, thing[1]],
        [`${place[0]}で`, place[1]],
        [...time],
      ]);
    const shuffledParts = parts.chain((each) => fc.shuffledSubarray(each, { minLength: 2 }));
    return assertProperty(
      fc.asyncProperty(shuffledParts, stems, endingPairs, async (phrases, stem, [ending]) => {
        const text = await translateText(`${phrases.map(([source]) => source).join('')}${stem}${ending}。`);
        for (const [, expected] of phrases) expect(text).toContain(expected);
      }),
    );
  });

  it('translates any string without throwing', () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fragments, maxLength: 30, size: 'max' }),
    );
    return assertProperty(
      fc.asyncProperty(text, async (source) => {
        expect((await translateSentence(source)).source).toBe(source);
      }),
      600,
    );
  });
});
