import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('the omitted subject', () => {
  it.each([
    [
      'the owner of the main subject is shared',
      '息子は薬を飲んでも咳が止まらない。',
      'Kahit uminom siya ng gamot, hindi tumitigil ang ubo ng anak kong lalaki.',
    ],
    [
      'a later が subject is not shared',
      '電話したら、母が泣いた。',
      'Nang tumawag ako, umiyak ang nanay ko.',
    ],
    ['the patient of a passive is shared', '嘘をついて叱られた。', 'Nagsinungaling ako at pinagalitan ako.'],
    ['a general condition has no subject', '急げば間に合う。', 'Kung magmamadali, aabot.'],
    [
      'a polite question about an obligation concerns the speaker',
      '薬を飲まなければなりませんか。',
      'Kailangan ko bang uminom ng gamot?',
    ],
    ['a medicine is not the experiencer', 'この薬は眠くなります。', 'Aantukin sa gamot na ito.'],
    ['のこと marks the object', '彼のことは嫌いだ。', 'Ayaw ko sa kanya.'],
    [
      'a relative belongs to a third-person topic',
      '彼は妹を呼んだ。',
      'Tinawag niya ang kapatid niyang babae.',
    ],
    [
      'the person before a reported order is its addressee',
      '父は兄に働くように言った。',
      'Sinabi ng tatay ko sa kuya ko na magtrabaho.',
    ],
    ['a causal て takes kaya', '頭が痛くて歩けない。', 'Masakit ang ulo ko kaya hindi ako makapaglakad.'],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toBe(expected);
  });
});
