import { joinLinked } from './text';

describe('joinLinked', () => {
  it.each([
    ['adds na after the silent e of an English word', 'certificate', 'certificate na ito'],
    ['adds -ng after the e of a Tagalog word', 'kotse', 'kotseng ito'],
  ])('%s', (_, word, expected) => {
    expect(joinLinked(word, 'ito')).toBe(expected);
  });
});
