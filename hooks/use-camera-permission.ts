import { useEffect, useState } from 'react';

import { useAppResume } from './use-app-resume';
import { useServices } from './use-services';

/** Asks for the camera on mount, and checks again on a return from Settings. Null while it is undecided. */
export function useCameraPermission(): boolean | null {
  const { camera } = useServices();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  useEffect(() => {
    camera.requestPermission().then(setIsGranted, () => setIsGranted(false));
  }, [camera]);
  useAppResume(() => {
    camera.hasPermission().then(setIsGranted, () => setIsGranted(false));
  });
  return isGranted;
}
