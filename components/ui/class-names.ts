import { clsx, type ClassValue } from 'clsx';
import { twMerge } from 'tailwind-merge';

import type { Tone } from '@/lib/theme';

/** Joins class names; of two that set the same property, the later one wins. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return twMerge(clsx(classNames));
}

// Written out in full because Tailwind finds class names by scanning the source.
export const SOFT_FILLS: Record<Tone, string> = {
  blue: 'bg-blue-soft',
  green: 'bg-green-soft',
  red: 'bg-red-soft',
  amber: 'bg-amber-soft',
  pink: 'bg-pink-soft',
  violet: 'bg-violet-soft',
  cyan: 'bg-cyan-soft',
};
