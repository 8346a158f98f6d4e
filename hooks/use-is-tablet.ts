import { useWindowDimensions } from 'react-native';

/** Tailwind's `md` breakpoint. */
const MIN_TABLET_WIDTH = 768;

/** For content and props that differ on a tablet; a style alone uses the `md:` class prefix. */
export function useIsTablet(): boolean {
  return useWindowDimensions().width >= MIN_TABLET_WIDTH;
}
