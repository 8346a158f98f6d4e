export interface Sharing {
  copyText(text: string): Promise<void>;
  readClipboardText(): Promise<string>;
  shareText(text: string): Promise<void>;
}
