import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { usePalette } from '@/hooks/use-theme';

/** The bridge over the sun, for a blue background. */
export function Logo({ size }: { size: number }): ReactElement {
  const { white, sun } = usePalette();
  return (
    <Svg width={size} height={size} viewBox="10 13 80 80" aria-hidden>
      <G strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M17 65V52Q50 28 83 52V65H70A20 17.5 0 0 0 30 65Z"
          fill={white}
          stroke={white}
          strokeWidth={3}
        />
        <Path
          d="M17.5 52V39Q50 15 82.5 39V52M33.5 30.5V43M50 27V40M66.5 30.5V43"
          fill="none"
          stroke={white}
          strokeWidth={4}
        />
        <Path d="M38.5 66.5a11.5 11.5 0 0 1 23 0Z" fill={sun} />
        <Path d="M38 72.5H62M45 79H55" stroke={sun} strokeWidth={3.6} />
      </G>
    </Svg>
  );
}
