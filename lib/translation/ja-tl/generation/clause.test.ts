import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('clause links', () => {
  it.each([
    ['a sequence names its subject once', '彼は手を洗って座った。', 'Naghugas siya ng kamay at umupo.'],
    ['a reason', '私は疲れたので帰ります。', 'Napagod ako kaya uuwi ako.'],
    ['a contrast', 'この靴は安いが、小さい。', 'Mura ang sapatos na ito, pero maliit ito.'],
    ['a condition', '時間があれば、手伝います。', 'Kung may oras ako, tutulong ako.'],
    [
      'a purpose follows the main clause',
      '私は働くために日本に来た。',
      'Pumunta ako sa Japan para magtrabaho.',
    ],
    ['bago takes the pronoun', '私は寝る前に歯を磨く。', 'Magsisipilyo ako bago matulog.'],
    ['a quotation', '彼は明日来ると言った。', 'Sinabi niya na darating siya bukas.'],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toBe(expected);
  });
});

describe('an exclusive condition', () => {
  it.each([
    [
      'ときだけ limits the occasion and not the object',
      '熱があるときだけ、この薬を飲んでください。',
      'saka lang po ninyo inumin ang gamot na ito.',
    ],
    [
      'ときに限り is as exclusive as ときだけ',
      '痛いときに限り、使ってください。',
      'Kapag masakit, saka lang',
    ],
    [
      'ときしか holds the negation of the request',
      'かゆいときしか使わないでください。',
      'saka lang po ninyo gamitin',
    ],
    ['日だけ limits the day', '痛い日だけ、この薬を飲んでください。', 'Sa araw na masakit, saka lang'],
    ['ある時 after a subject is a condition', '熱がある時は、休んでください。', 'Kapag may lagnat'],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toContain(expected);
  });
});

describe('だけは in a request', () => {
  it('excludes nothing', async () => {
    expect((await translateSentence('この薬だけは続けてください。')).text).not.toContain('lang');
  });
});
