import type { LinkPath } from '@/lib/links';
import type { InterfaceLanguage } from '@/lib/settings';
import type { Tone } from '@/lib/theme';

export interface AdBanner {
  /** An Ionicons name. */
  icon: 'sparkles' | 'camera' | 'chatbubbles' | 'albums' | 'document-text';
  tone: Tone;
  title: Record<InterfaceLanguage, string>;
  message: Record<InterfaceLanguage, string>;
  path: LinkPath;
}

export interface Ads {
  /** Returns the banner for a slot on the screen at `currentPath`, or null when there is none. */
  getNextBanner(currentPath: string): AdBanner | null;
}
