import type { AppearanceAdapter } from '../../native/adapters/appearance';

export const browserAppearance: AppearanceAdapter = {
  setAppearance(appearance) {
    document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
  },
};
