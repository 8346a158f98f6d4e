import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';

const DOUBLE_TAP_INTERVAL_MS = 280;

/** Ignores touches briefly after `stepKey` changes, so that a double tap does not press a control of the next step. */
export function DoubleTapGuard({
  stepKey,
  children,
}: {
  stepKey: string;
  children: ReactNode;
}): ReactElement {
  const [settledStepKey] = useDebounce(stepKey, DOUBLE_TAP_INTERVAL_MS);
  const isEnabled = settledStepKey === stepKey;
  return (
    <View
      collapsable={false}
      aria-disabled={!isEnabled}
      className="flex-1"
      style={{ pointerEvents: isEnabled ? 'auto' : 'none' }}
    >
      {children}
    </View>
  );
}
