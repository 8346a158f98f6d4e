import type { AdBanner, Ads } from '@/lib/services/ads';

import { BANNERS } from './banners';

/** Rotates through first-party `banners`, skipping any that leads to the current screen. It makes no request. */
export function createBundledAds(banners: readonly AdBanner[] = BANNERS): Ads {
  let requestCount = 0;
  return {
    getNextBanner(currentPath) {
      const candidates = banners.filter(({ path }) => path !== currentPath);
      return candidates[requestCount++ % candidates.length] ?? null;
    },
  };
}
