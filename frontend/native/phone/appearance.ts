import { Appearance } from 'react-native';
import type { AppearanceAdapter } from '../adapters/appearance';

export const phoneAppearance: AppearanceAdapter = {
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
