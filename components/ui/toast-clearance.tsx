import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useToastClearance } from '@/hooks/toast';

interface ToastClearanceProps {
  /** The part of the height that a toast clears at its default position. */
  clearedHeight?: number;
  children: ReactNode;
}

/** Raises toasts above `children`, a bar at the bottom of the screen whose height grows with the font scale. */
export function ToastClearance({ clearedHeight = 0, children }: ToastClearanceProps): ReactElement {
  const [height, setHeight] = useState(0);
  useToastClearance(Math.max(0, height - clearedHeight));
  return <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>{children}</View>;
}
