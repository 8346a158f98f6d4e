import type { Phrase } from './phrase';
import { searchPhrases } from './search';

const ambulance: Phrase = {
  situationId: 'emergency',
  section: 'say',
  tl: 'Pakitawag po ng ambulansiya.',
  ja: '救急車を呼んでください。',
  reading: 'きゅうきゅうしゃ を よんで ください。',
};
const menu: Phrase = {
  situationId: 'restaurant',
  section: 'say',
  tl: 'Patingin po ng menu.',
  ja: 'メニューを見せてください。',
  reading: 'メニュー を みせて ください。',
};

test.each([
  'AMBULANSIYA',
  'ambulánsiya pakitawag',
  '救急車',
  'きゅうきゅう',
  'ｷｭｳｷｭｳ',
  'kyukyusha',
  'kyuukyuusha',
])('finds a phrase by %s', (query) => {
  expect(searchPhrases([ambulance, menu], query)).toEqual([ambulance]);
});

test.each(['', ' ? ', '%', 'ambulansiya menu'])('finds nothing for %j', (query) => {
  expect(searchPhrases([ambulance, menu], query)).toEqual([]);
});
