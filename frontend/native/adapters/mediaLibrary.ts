export interface MediaLibraryAdapter {
  /** Requests write-only access if needed, then adds the local file to the gallery. */
  saveFile(uri: string): Promise<'saved' | 'denied'>;
}
