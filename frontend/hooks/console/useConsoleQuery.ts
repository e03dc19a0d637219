import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getAccountQueryKey } from '../../services/account/accountData';
import { useUser } from '../../stores/sessionStore';
import { showErrorToast } from '../../utils/showErrorToast';

export function useConsoleQueryKey(...parts: unknown[]): unknown[] {
  return [...getAccountQueryKey(useUser()?.id), 'console', ...parts];
}

/**
 * Colleagues, buyers and admins change the console's data, so it loads again whenever its screen gains focus.
 * It is never persisted, because requests hold buyers' personal data.
 */
export function useConsoleQuery<Data>(
  keyParts: unknown[],
  fetchData: (signal: AbortSignal) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'enabled' | 'refetchInterval'>,
): UseQueryResult<Data> {
  return useQuery({
    queryKey: useConsoleQueryKey(...keyParts),
    queryFn: ({ signal }) => fetchData(signal),
    staleTime: 0,
    subscribed: useIsFocused(),
    ...options,
  });
}

/** Stays pending until the visible queries have reloaded. A failure shows as a toast unless `isErrorInline`. */
export function useConsoleMutation<Data, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Data>,
  { isErrorInline = false } = {},
): UseMutationResult<Data, Error, Variables> {
  const queryClient = useQueryClient();
  const queryKey = useConsoleQueryKey();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
    onError: isErrorInline ? undefined : showErrorToast,
  });
}
