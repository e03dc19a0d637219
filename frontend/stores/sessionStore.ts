import { create } from 'zustand';
import type { User } from '../types/account';

interface SessionState {
  /** The account that this phone's data belongs to. It stays set when the session expires. */
  user: User | null;
  /** Null when signed out, and when the server has refused the session. */
  token: string | null;
}

/** Changed only by `services/account/session.ts`. */
export const useSessionStore = create<SessionState>(() => ({ user: null, token: null }));

export function useUser(): User | null {
  return useSessionStore((session) => session.user);
}

export function useIsSignedIn(): boolean {
  return useSessionStore((session) => session.token !== null);
}
