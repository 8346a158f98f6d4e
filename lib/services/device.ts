export type HapticEffect = 'selection' | 'success' | 'error' | 'impact';

export interface Device {
  appVersion: string;
  /** The platform and its version, such as "android 35". */
  systemVersion: string;
  /** The ISO 639 code of the phone's first language. */
  getLanguageCode(): string | null;
  playHaptic(effect: HapticEffect): void;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Opens the dialler with `phoneNumber`; the user confirms the call. Rejects on a device without one. */
  openDialer(phoneNumber: string): Promise<void>;
}
