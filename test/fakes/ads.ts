import type { Ads } from '@/lib/services/ads';

export const PLACEHOLDER_TEXT = 'Placeholder ad';

/** Fills every slot with a placeholder. */
export const fakeAds: Ads = {
  getNextBanner: () => ({
    icon: 'sparkles',
    tone: 'blue',
    title: { en: PLACEHOLDER_TEXT, tl: PLACEHOLDER_TEXT, ja: PLACEHOLDER_TEXT },
    message: { en: '', tl: '', ja: '' },
    path: '/more',
  }),
};
