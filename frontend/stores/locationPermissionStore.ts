import { create } from 'zustand';
import type { PermissionStatus } from '../native/adapters/camera';

/** The last known status, shared so that a grant on one screen starts location and compass on the others. */
export const useLocationPermissionStore = create<{ permission: PermissionStatus | null }>(() => ({
  permission: null,
}));
