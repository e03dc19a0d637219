import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DialogHost } from '../components/ui/DialogHost';
import { DeviceAdaptersContext } from '../contexts/DeviceAdaptersContext';
import type { DeviceAdapters } from '../native/deviceAdapters';
import '../services/i18n';
import { queryClient } from '../services/queryClient';
import { createMemoryFiles } from './createMemoryFiles';

afterEach(() => queryClient.clear());

export function createProviders(adapters: Partial<DeviceAdapters> = {}) {
  const allAdapters = { files: createMemoryFiles(), ...adapters } as DeviceAdapters;
  return function Providers({ children }: { children: ReactNode }) {
    return (
      <DeviceAdaptersContext value={allAdapters}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>
            <NavigationContainer>
              <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
            </NavigationContainer>
            <DialogHost />
          </GestureHandlerRootView>
        </QueryClientProvider>
      </DeviceAdaptersContext>
    );
  };
}

export function renderWithProviders(element: ReactElement, adapters?: Partial<DeviceAdapters>) {
  return render(element, { wrapper: createProviders(adapters) });
}
