/** One secret in the keychain or keystore. */
export interface TokenStorageAdapter {
  readValue(): Promise<string | null>;
  writeValue(value: string): Promise<void>;
  removeValue(): Promise<void>;
}

export interface GoogleSignInAdapter {
  isAvailable(): Promise<boolean>;
  /** Resolves to null when the user cancels. */
  requestIdToken(): Promise<string | null>;
}

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** Apple gives the name on the first sign-in only. */
  displayName?: string;
}

export interface AppleSignInAdapter {
  isAvailable(): Promise<boolean>;
  /** Apple copies `nonce` into the identity token. Resolves to null when the user cancels. */
  requestCredential(nonce: string): Promise<AppleCredential | null>;
}
