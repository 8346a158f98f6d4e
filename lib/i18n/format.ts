import { format } from 'date-fns/format';

import type { InterfaceLanguage } from '@/lib/settings';

const LOCALES: Record<InterfaceLanguage, string> = { en: 'en-US', tl: 'fil-PH', ja: 'ja-JP' };

/** Formats as "Jan 10" or "1月10日", with the year when it is not that of `now`. */
export function formatDate(date: Date, language: InterfaceLanguage, now: Date = date): string {
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(LOCALES[language], { year, month: 'short', day: 'numeric' });
}

export function formatTime(date: Date): string {
  return format(date, 'H:mm');
}

/** Formats as "24 KB" or "7.9 MB", with a no-break space, in the decimal units that phones use. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1000);
  return kilobytes < 1000 ? `${kilobytes}\u00a0KB` : `${(kilobytes / 1000).toFixed(1)}\u00a0MB`;
}
