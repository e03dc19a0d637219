import { navigationRef } from '../navigation/navigationRef';
import { queryClient } from '../services/queryClient';
import { updateSettings } from '../stores/settingsStore';

export const previewControls = { navigationRef, queryClient, updateSettings };

declare global {
  interface Window {
    /** Lets `npm run screenshots` change the screen, language and cached data without loading the app again. */
    previewControls: typeof previewControls;
  }
}
