import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from './components/ui/DialogHost';
import { ToastHost } from './components/ui/ToastHost';
import { DeviceAdaptersContext } from './contexts/DeviceAdaptersContext';
import { useAppStartup } from './hooks/useAppStartup';
import type { DeviceAdapters } from './native/deviceAdapters';
import { AppNavigationContainer } from './navigation/AppNavigationContainer';
import { RootNavigator } from './navigation/RootNavigator';
import { persistOptions, queryClient } from './services/queryClient';

export function App({ adapters }: { adapters: DeviceAdapters }): ReactElement | null {
  const isReady = useAppStartup(adapters);
  if (!isReady) return null;
  return (
    <DeviceAdaptersContext value={adapters}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <AppNavigationContainer>
              <BottomSheetModalProvider>
                <RootNavigator />
              </BottomSheetModalProvider>
            </AppNavigationContainer>
            <ToastHost />
            <DialogHost />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </PersistQueryClientProvider>
    </DeviceAdaptersContext>
  );
}
