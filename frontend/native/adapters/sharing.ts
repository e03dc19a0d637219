export interface SharingAdapter {
  /** Opens the system share sheet for a local file. Needs no permission. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}
