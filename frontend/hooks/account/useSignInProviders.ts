import { useQuery } from '@tanstack/react-query';
import { useDeviceAdapters } from '../../contexts/DeviceAdaptersContext';
import { requestApi } from '../../services/apiClient';

export type ProviderName = 'apple' | 'google';

/** The providers that the server has configured and this phone supports; undefined while loading. */
export function useSignInProviders(): ProviderName[] | undefined {
  const { appleSignIn, googleSignIn } = useDeviceAdapters();
  const { data, isError } = useQuery({
    queryKey: ['signInProviders'],
    async queryFn({ signal }) {
      const configured = await requestApi('get', '/auth/providers', { signal });
      const providers: ProviderName[] = [];
      if (configured.apple && (await appleSignIn.isAvailable())) providers.push('apple');
      if (configured.google && (await googleSignIn.isAvailable())) providers.push('google');
      return providers;
    },
  });
  return data ?? (isError ? [] : undefined);
}
