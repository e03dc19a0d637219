import { createElement } from 'react';
import type { ArAdapter } from '../adapters/ar';

// Viro is required on first use, because evaluating it would slow down start-up.
export const phoneAr: ArAdapter = {
  isSupported: () => require('./viro/checkViroSupport').checkViroSupport(),
  View: (props) => createElement(require('./viro/ViroArView').ViroArView, props),
};
