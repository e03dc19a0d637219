import { create } from 'zustand';

export type CastStatus = 'idle' | 'connecting' | 'casting' | 'reconnecting';

export const useCastStore = create<{ status: CastStatus }>(() => ({ status: 'idle' }));
