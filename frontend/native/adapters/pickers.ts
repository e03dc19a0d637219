export interface PickedDocument {
  /** A copy that the files adapter can upload. */
  uri: string;
  name: string;
  sizeBytes: number | undefined;
}

/** The system pickers. They run outside the app and need no permission. */
export interface PickersAdapter {
  /** The URIs of the chosen images; empty when the user cancels. */
  pickImages(maxCount: number): Promise<string[]>;
  /** Null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
