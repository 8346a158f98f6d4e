import fc from 'fast-check';

import { containsKanji } from '@/lib/japanese/kana';
import { compilePattern } from '@/lib/translation/patterns';
import { createSampleTranslator } from '@/test/fixtures/tagalog-lexicon';

const translateSentence = createSampleTranslator();
const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

const BEINGS = { guro: '先生', doktor: '医者', bata: '子供', aso: '犬', pusa: '猫' };
const CONTENT_WORDS = {
  ...BEINGS,
  mangga: 'マンゴー',
  libro: '本',
  bahay: '家',
  malaki: '大き',
  binili: '買',
  tumatakbo: '走',
};
const FUNCTION_WORDS = 'ang ng sa na ay at o hindi may mga ko siya kung dahil pero gusto , ( ) ?'.split(' ');

const twoBeings = fc.shuffledSubarray(Object.entries(BEINGS), { minLength: 2, maxLength: 2 });
const wordSequence = fc.array(fc.constantFrom(...Object.keys(CONTENT_WORDS), ...FUNCTION_WORDS), {
  maxLength: 12,
});

describe('the result', () => {
  it('has a reading with spaces between words', async () => {
    expect((await translateSentence('Bumili siya ng tatlong libro.')).reading).toBe(
      'かれ は ほん を 3さつ かいました。',
    );
  });

  it('glosses each word in the sense that the translation uses', async () => {
    expect((await translateSentence('Nagsuot ang bata ng sapatos.')).glosses).toEqual([
      { source: 'Nagsuot', target: '履く', entryId: 'magsuot' },
      { source: 'bata', target: '子供', entryId: 'bata' },
      { source: 'sapatos', target: '靴', entryId: 'sapatos' },
    ]);
  });

  it('glosses an idiom as a whole', async () => {
    const { glosses } = await translateSentence('Nagbayad siya ng buwis.');
    expect(glosses[0]).toEqual({
      source: 'Nagbayad ng buwis',
      target: '納税する',
      entryId: 'magbayad ng buwis',
    });
  });

  it('does not gloss the noun of an idiom again', async () => {
    const { glosses } = await translateSentence('Nagbayad siya ng buwis.');
    expect(glosses.map(({ source }) => source)).toEqual(['Nagbayad ng buwis', 'siya']);
  });

  it('keeps an unknown word and is approximate', async () => {
    expect(await translateSentence('Bumili siya ng xyzzy.')).toMatchObject({
      text: '彼はxyzzyを買いました。',
      isApproximate: true,
      glosses: expect.arrayContaining([{ source: 'xyzzy', target: null, entryId: null }]),
    });
  });

  it('is approximate when its parts have no grammatical relation', async () => {
    expect((await translateSentence('ng ng libro ang ay bahay sa')).isApproximate).toBe(true);
  });

  it('is approximate when it has more than three clauses', async () => {
    const sentence = 'Sinabi ng guro na umuwi ang bata dahil may lagnat siya pero kumain siya.';
    expect((await translateSentence(sentence)).isApproximate).toBe(true);
  });

  it('falls back to short phrases for a sentence that is too ambiguous', async () => {
    const { text, isApproximate } = await translateSentence('bata ng '.repeat(48));
    expect({ count: text.match(/子供/g)?.length, isApproximate }).toEqual({ count: 48, isApproximate: true });
  });
});

describe('a slotted pattern', () => {
  const translateWithPattern = createSampleTranslator([
    compilePattern('Pahingi ng {noun}.', 'tl', '{noun}をください。', '{noun} を ください。'),
  ]);

  it('is filled with the translated phrase', async () => {
    expect(await translateWithPattern('Pahingi po ng gamot ng bata.')).toMatchObject({
      text: '子供の薬をください。',
      reading: 'こども の くすり を ください。',
      isApproximate: false,
    });
  });

  it('does not apply when a location follows the date in its slot', async () => {
    const translateWithDate = createSampleTranslator([
      compilePattern('Sarado sa {date}.', 'tl', '{date}は休業です。', '{date} は きゅうぎょう です。'),
    ]);
    const { text } = await translateWithDate('Sarado sa Abril sa bahay ng guro.');
    expect(text).not.toContain('休業');
  });

  it('does not apply when the slot holds more than a phrase', async () => {
    expect((await translateWithPattern('Pahingi ng gamot kasi masakit ang ulo ko.')).text).not.toContain(
      'をください',
    );
  });
});

describe('invariants', () => {
  it('translates any string without throwing', () =>
    fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 60 }), async (text) => {
        expect(typeof (await translateSentence(text)).text).toBe('string');
      }),
      PROPERTY_OPTIONS,
    ));

  it('drops no content word from any sequence of words', () =>
    fc.assert(
      fc.asyncProperty(wordSequence, async (words) => {
        const { text } = await translateSentence(words.join(' '));
        const missingWords = Object.entries(CONTENT_WORDS).filter(
          ([tl, ja]) => words.includes(tl) && !text.includes(ja),
        );
        expect(missingWords).toEqual([]);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 1000 },
    ));

  it('has no kanji in the reading', () =>
    fc.assert(
      fc.asyncProperty(wordSequence, async (words) => {
        expect(containsKanji((await translateSentence(words.join(' '))).reading)).toBe(false);
      }),
      PROPERTY_OPTIONS,
    ));

  it('is negative exactly when the source is', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(
          'kumain',
          'kumakain',
          'kakain',
          'makakain',
          'puwedeng kumain',
          'masakit',
          'pagod',
          'doktor',
          'nasa bahay',
        ),
        fc.constantFrom('ang bata', 'si Ana', 'ang mga guro'),
        fc.constantFrom('', 'po ', 'na ', 'pa ', 'talaga '),
        fc.boolean(),
        async (predicate, subject, particle, isNegated) => {
          const { text } = await translateSentence(
            isNegated ? `Hindi ${particle}${predicate} ${subject}.` : `${predicate} ${subject}.`,
          );
          expect(/ません|ない/.test(text)).toBe(isNegated);
        },
      ),
      PROPERTY_OPTIONS,
    ));

  it('keeps numbers', () =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 0, max: 999999 }),
        fc.constantFrom('libro', 'na mangga', 'yen', 'kilo ng tinapay'),
        async (count, noun) => {
          expect((await translateSentence(`Bumili siya ng ${count} ${noun}.`)).text).toMatch(
            new RegExp(`\\D${count}\\D`),
          );
        },
      ),
      PROPERTY_OPTIONS,
    ));

  it('keeps names', () =>
    fc.assert(
      fc.asyncProperty(fc.stringMatching(/^[BCFJVZ][aeiou][cfjvz][aeiou]{1,2}$/), async (name) => {
        expect((await translateSentence(`Hinabol ni ${name} ang pusa.`)).text).toBe(
          `${name}さんは猫を追いかけました。`,
        );
      }),
      PROPERTY_OPTIONS,
    ));

  it('keeps who does what to whom in every voice and word order', () =>
    fc.assert(
      fc.asyncProperty(
        twoBeings,
        fc.constantFrom(
          'Hinabol ng A ang B.',
          'Ang B ay hinabol ng A.',
          'Humabol ng B ang A.',
          'Ang A ay humabol ng B.',
          'Ang A ang humabol sa B.',
          'Gustong habulin ng A ang B.',
        ),
        async ([[actor, actorJa] = ['', ''], [target, targetJa] = ['', '']], template) => {
          const { text } = await translateSentence(template.replace(/\bA\b/, actor).replace(/\bB\b/, target));
          expect(text).toMatch(
            new RegExp(
              `^${actorJa}[はが]${targetJa}を追いかけ(?!られ)|^${targetJa}は${actorJa}に追いかけられ`,
            ),
          );
        },
      ),
      PROPERTY_OPTIONS,
    ));
});
