export type HapticEffect = 'selection' | 'success' | 'error' | 'impact';

export interface Device {
  /** The ISO 639 code of the phone's first language. */
  getLanguageCode(): string | null;
  playHaptic(effect: HapticEffect): void;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}
