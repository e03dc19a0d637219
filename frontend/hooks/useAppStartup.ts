import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { fonts } from '../components/ui/fonts';
import type { DeviceAdapters } from '../native/deviceAdapters';
import { loadSession } from '../services/account/session';
import { connectSessionToApi, startSessionMonitor } from '../services/account/sessionMonitor';
import { startConnectionMonitor } from '../services/connectionMonitor';
import { startLanguageMonitor } from '../services/i18n';
import { loadProjects } from '../services/projects/projectTransaction';
import { jobQueue, startJobQueue } from '../services/queue/appQueue';
import '../services/quotes/quoteJobs';
import { startProjectSync } from '../services/sync/startProjectSync';
import { useFavoritesStore } from '../stores/favoritesStore';
import { useSettingsStore } from '../stores/settingsStore';

void SplashScreen.preventAutoHideAsync();

/** Reads what the first screen needs from the phone. Nothing here waits for the network. */
function loadStoredState(adapters: DeviceAdapters): unknown[] {
  return [
    loadFonts(fonts),
    loadSession(adapters.tokenStorage),
    jobQueue.store.loadJobs(),
    useSettingsStore.persist.rehydrate(),
    useFavoritesStore.persist.rehydrate(),
    loadProjects(adapters.files),
  ];
}

/** Starts the background services; each entry is the function that stops one. */
function startServices(adapters: DeviceAdapters): (() => void)[] {
  return [
    startConnectionMonitor(),
    startLanguageMonitor(),
    startSessionMonitor(),
    startJobQueue(),
    startProjectSync(adapters.files),
  ];
}

/** Returns true when the first screen can render. */
export function useAppStartup(adapters: DeviceAdapters): boolean {
  const [isReady, setIsReady] = useState(false);
  const appearance = useSettingsStore((settings) => settings.appearance);

  useEffect(() => adapters.appearance.setAppearance(appearance), [adapters, appearance]);

  useEffect(() => {
    connectSessionToApi(adapters.tokenStorage);
    void Promise.allSettled(loadStoredState(adapters)).then(() => setIsReady(true));
  }, [adapters]);

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    const stopFunctions = startServices(adapters);
    return () => stopFunctions.forEach((stop) => stop());
  }, [adapters, isReady]);

  return isReady;
}
