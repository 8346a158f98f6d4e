export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Check `sizeBytes` first: this reads the whole file into memory. */
  readBytes(): Promise<Uint8Array>;
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface Files {
  /** Resolves to null when the user cancels. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
  /** Writes `file` as UTF-8 to a location that the user picks. */
  saveTextFile(file: TextFile): Promise<'saved' | 'cancelled'>;
}
