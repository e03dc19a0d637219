import { createContext, type RefObject, useContext } from 'react';
import { type StoreApi, useStore } from 'zustand';
import type { ArScene, ArViewHandle } from '../native/adapters/ar';
import type { ArState, ArStore } from '../stores/ar/arStore';

export interface ArSession {
  store: ArStore;
  sceneStore: StoreApi<ArScene>;
  viewRef: RefObject<ArViewHandle | null>;
}

export const ArSessionContext = createContext<ArSession | null>(null);

export function useArSession(): ArSession {
  const session = useContext(ArSessionContext);
  if (!session) throw new Error('useArSession requires an ArSessionContext provider');
  return session;
}

/** The state changes on every camera frame, so `selector` must return a primitive or a stored object. */
export function useArState<Value>(selector: (state: ArState) => Value): Value {
  return useStore(useArSession().store, selector);
}
