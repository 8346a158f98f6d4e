export interface Display {
  setKeepAwake(isKeptAwake: boolean): Promise<void>;
  lockOrientation(orientation: 'portrait' | 'landscape'): Promise<void>;
}
