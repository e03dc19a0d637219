import { useEffect, type ComponentProps } from 'react';
import { TV_PAGE_PATH } from '../../../backend/src/rules/cast';
import type { CastAdapter, CastReceiver, GoogleCastAdapter } from '../../native/adapters/cast';
import { resolveFileUrl } from '../../services/apiClient';

const RECEIVER: CastReceiver = { id: 'browser-window', name: 'Simulated TV' };

let tvWindow: Window | null = null;

/** The network is empty until `localStorage.setItem('sunplot.dev.castReceiver', 'on')`. */
function ReceiverDiscovery({
  onReceiversChange,
}: ComponentProps<GoogleCastAdapter['ReceiverDiscovery']>): null {
  useEffect(() => {
    onReceiversChange(localStorage.getItem('sunplot.dev.castReceiver') === 'on' ? [RECEIVER] : []);
  }, [onReceiversChange]);
  return null;
}

/** The simulated receiver is a browser window, and a prompt stands in for the Cast message channel. */
export const castStandIn: CastAdapter = {
  googleCast: {
    ReceiverDiscovery,
    async openReceiver() {
      tvWindow = window.open(resolveFileUrl(TV_PAGE_PATH), 'tv', 'width=960,height=540');
      return window.prompt('Code shown by the simulated TV')?.replace(/\D/g, '') ?? '';
    },
    closeReceiver: async () => tvWindow?.close(),
  },
  openMirroringSettings: null,
};
