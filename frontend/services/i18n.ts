import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { AppState } from 'react-native';
import type { Language } from '../../backend/src/rules/account';
import { en } from '../locales/en';
import { es } from '../locales/es';
import { useSettingsStore } from '../stores/settingsStore';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function getLanguage(): Language {
  const { language } = useSettingsStore.getState();
  if (language !== 'system') return language;
  const preferredLocale = getLocales().find(
    ({ languageCode }) => languageCode === 'en' || languageCode === 'es',
  );
  return preferredLocale?.languageCode === 'es' ? 'es' : 'en';
}

/** The app's language with the phone's region, such as `es-CL`, which decides number and currency formats. */
export function getLocale(): string {
  const { regionCode } = getLocales()[0];
  return regionCode ? `${getLanguage()}-${regionCode}` : getLanguage();
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: getLanguage(),
  fallbackLng: 'en',
  resources: { en: { translation: en }, es: { translation: es } },
  // React Native renders strings as text, so escaping would show entities.
  interpolation: { escapeValue: false },
});

function applyLanguage(): void {
  if (i18n.language !== getLanguage()) void i18n.changeLanguage(getLanguage());
}

useSettingsStore.subscribe(applyLanguage);

/** Android keeps the app running when the phone's language changes. Returns a function that stops watching. */
export function startLanguageMonitor(): () => void {
  const subscription = AppState.addEventListener('change', applyLanguage);
  return () => subscription.remove();
}
