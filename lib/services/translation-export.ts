/** Opens the share sheet with a generated file. `fileName` is already safe for a file system. */
export interface TranslationExport {
  /** Shares a PNG of the square native view that `view` refers to. */
  shareImage(view: { current: unknown }, fileName: string): Promise<void>;
  sharePdf(html: string, fileName: string): Promise<void>;
}
