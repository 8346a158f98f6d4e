import { BANNERS } from './banners';
import { createBundledAds } from './bundled-ads';

test('shows every banner in turn', () => {
  const ads = createBundledAds();
  expect(BANNERS.map(() => ads.getNextBanner('/'))).toEqual(BANNERS);
});

test('never advertises the current screen', () => {
  const ads = createBundledAds();
  expect(BANNERS.map(() => ads.getNextBanner('/phrasebook')?.path)).not.toContain('/phrasebook');
});

test('returns no banner when the list is empty', () => {
  expect(createBundledAds([]).getNextBanner('/')).toBeNull();
});
