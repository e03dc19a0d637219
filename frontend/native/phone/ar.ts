import { lazy } from 'react';
import type { ArAdapter } from '../adapters/ar';

// Viro is imported on first use, because evaluating it would slow down start-up.
export const phoneAr: ArAdapter = {
  isSupported: async () => (await import('./viro/checkViroSupport')).checkViroSupport(),
  View: lazy(async () => ({ default: (await import('./viro/ViroArView')).ViroArView })),
};
