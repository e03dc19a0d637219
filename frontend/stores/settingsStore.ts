import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_SETTINGS = ['system', 'en', 'es'] as const;

interface Settings {
  appearance: (typeof APPEARANCES)[number];
  language: (typeof LANGUAGE_SETTINGS)[number];
  hasSeenOnboarding: boolean;
}

export const useSettingsStore = create<Settings>()(
  persist((): Settings => ({ appearance: 'system', language: 'system', hasSeenOnboarding: false }), {
    name: 'sunplot.settings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function updateSettings(settings: Partial<Settings>): void {
  useSettingsStore.setState(settings);
}
