import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('a number in a sentence', () => {
  it.each([
    [
      'a count before a comma counts the object',
      'りんごを三個、袋に入れてください。',
      'tatlong mansanas sa supot',
    ],
    [
      'a count before another number counts the object',
      '箱を五個、二階に運んで。',
      'limang kahon sa ikalawang palapag',
    ],
    ['a school class is no duration', '6年1組は明日休みです。', 'Grade 6, Section 1'],
    ['a number with 番 names a counter', '3番窓口へ行ってください。', 'sa counter 3'],
    [
      'the hours between doses are an interval',
      'この薬は4時間以上あけて飲んでください。',
      'pagitang apat na oras o higit pa',
    ],
    ['things are handled one by one', '皿を一枚ずつ洗います。', 'nang isa-isa'],
    ['the first day counts toward a deadline', '当日を含めて7日以内に払ってください。', 'bilang unang araw'],
    ['the new date of an appointment is not in the past', '予約を金曜日に変更しました。', 'sa Biyernes'],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toContain(expected);
  });
});
