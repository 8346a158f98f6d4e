import { standardizeTagalog } from './tagalog-spelling';

it.each([
  ['expands chat spellings', 'd2 na aq, pwede ba', 'dito na ako, puwede ba'],
  ['expands contractions', "ako'y pagod, ika'y hindi", 'ako ay pagod, ikaw ay hindi'],
  ['keeps fixed contractions', "iba't iba", "iba't iba"],
  ['removes stress marks and keeps ñ', 'Niño, bukás', 'Niño, bukas'],
  ['folds width', '５００ yen', '500 yen'],
  ['keeps a name that spells a chat word', 'taga San Juan si Ron', 'taga San Juan si Ron'],
  ['keeps a unit that spells a chat word', '500 mg', '500 mg'],
  ['keeps an address', 'aq@mail.jp', 'aq@mail.jp'],
])('%s', (_name, text, expected) => {
  expect(standardizeTagalog(text)).toBe(expected);
});
