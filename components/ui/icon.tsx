import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';

import { usePalette } from '@/hooks/use-theme';
import type { ColorToken } from '@/lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon; the control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
});
