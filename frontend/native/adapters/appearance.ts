export interface AppearanceAdapter {
  /** Applies the app's setting to what the system draws: the keyboard, pickers, share sheets and scroll bars. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
}
