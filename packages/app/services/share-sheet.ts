export interface SharedFile {
  uri: string;
  mimeType: "image/png" | "application/zip";
}

/**
 * The system share sheet. Android does not report whether the user completed or dismissed it, so
 * both outcomes resolve.
 */
export interface ShareSheet {
  /** The receiving app may read the file after this resolves, so the caller must not delete it. */
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
