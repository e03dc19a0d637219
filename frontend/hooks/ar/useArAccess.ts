import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDeviceAdapters } from '../../contexts/DeviceAdaptersContext';
import type { PermissionStatus } from '../../native/adapters/camera';

type ArAccessStatus = 'checking' | 'checkFailed' | 'unsupported' | PermissionStatus;

interface ArAccess {
  status: ArAccessStatus;
  requestCamera: () => void;
  retry: () => void;
}

const QUERY_KEY = ['arAccess'];

/** Checks AR support and then camera permission; mounting the AR view without them shows a black screen. */
export function useArAccess(): ArAccess {
  const { ar, camera } = useDeviceAdapters();
  const queryClient = useQueryClient();
  const { data, isError, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => ((await ar.isSupported()) ? camera.getCameraPermission() : 'unsupported'),
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
  const request = useMutation({
    mutationFn: () => camera.requestCameraPermission(),
    onSuccess: (permission) => queryClient.setQueryData(QUERY_KEY, permission),
  });

  // The user may come back from the system settings with the camera allowed.
  useEffect(() => {
    if (data !== 'denied') return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [data, refetch]);

  return {
    status: data ?? (isError ? 'checkFailed' : 'checking'),
    requestCamera: () => request.mutate(),
    retry: () => void refetch(),
  };
}
