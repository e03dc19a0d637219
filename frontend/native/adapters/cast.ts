import type { ComponentType } from 'react';

export interface CastReceiver {
  id: string;
  name: string;
}

export interface GoogleCastAdapter {
  /** Searches the local network while it is mounted, and draws nothing. */
  ReceiverDiscovery: ComponentType<{ onReceiversChange: (receivers: CastReceiver[]) => void }>;
  /** Opens the TV page on a receiver and returns the pairing code that the page shows. */
  openReceiver(receiverId: string): Promise<string>;
  closeReceiver(): Promise<void>;
}

export interface CastAdapter {
  /** Null in a build without a Cast application id, where no receiver could open the TV page. */
  googleCast: GoogleCastAdapter | null;
  /** Null on iOS, where only the user can start mirroring, from Control Centre. */
  openMirroringSettings: (() => Promise<void>) | null;
}
