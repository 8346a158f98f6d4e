import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('createSentenceTranslator', () => {
  it('gives the reading with spaces around words and particles', async () => {
    expect((await translateSentence('母は魚を食べています。')).reading).toBe(
      'はは は さかな を たべています。',
    );
  });

  it('glosses each content word with its dictionary entry', async () => {
    expect((await translateSentence('猫が走った。')).glosses).toEqual([
      { source: '猫', target: 'pusa', entryId: expect.any(String) },
      { source: '走る', target: 'tumakbo', entryId: expect.any(String) },
    ]);
  });

  it('does not mark a sentence that the grammar covers', async () => {
    expect((await translateSentence('猫が走った。')).isApproximate).toBe(false);
  });

  it('keeps an unknown word in romaji and marks the sentence', async () => {
    expect(await translateSentence('ポヨラミを買った。')).toMatchObject({
      text: expect.stringContaining('Poyorami'),
      glosses: expect.arrayContaining([{ source: 'ポヨラミ', target: null, entryId: null }]),
      isApproximate: true,
    });
  });

  it.each(['https://example.com/a?b=1', 'info@example.com', '090-1234-5678'])(
    'copies %s',
    async (address) => {
      expect((await translateSentence(`${address}に連絡してください。`)).text).toContain(address);
    },
  );

  it('translates a quotation inside its quotation marks', async () => {
    expect((await translateSentence('彼は「寒い」と言った。')).text).toContain('"Malamig"');
  });

  it('keeps the content of parentheses', async () => {
    expect((await translateSentence('書類（写真）を送った。')).text).toContain('(litrato)');
  });
});
