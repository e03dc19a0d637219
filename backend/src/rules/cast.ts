// The protocol between a phone, the server and a TV. docs/casting.md describes it.

import type { Pool } from './pool.ts';

export const PAIRING_CODE_LENGTH = 8;
export const CAST_SOCKET_PATH = '/cast/socket';
export const TV_PAGE_PATH = '/tv';
/** The Google Cast channel on which a receiver hands its pairing code to the phone. */
export const GOOGLE_CAST_NAMESPACE = 'urn:x-cast:app.sunplot.pairing';

/** The shortest time between two frames of a phone. */
export const FRAME_INTERVAL_MS = 100;
/** A phone repeats its last frame this often, and a TV acknowledges at most twice as often. */
export const HEARTBEAT_INTERVAL_MS = 2000;
/** Either side reports the other as disconnected after this long without a message. */
export const PEER_TIMEOUT_MS = 8000;

interface Vector3 {
  x: number;
  y: number;
  z: number;
}

/** Everything that decides the picture apart from the house, in the plot frame. It has no coordinates. */
export interface ViewState {
  /** `null` while the house is not placed. */
  placement: { offsetX: number; offsetZ: number; elevationM: number; headingDeg: number } | null;
  pool: Pool | null;
  plot: { widthM: number; depthM: number; headingDeg: number } | null;
  sunDirection: Vector3;
  stageIndex: number;
  /** The height of the roof-off cut in the model frame. */
  cutHeightM: number | null;
  isIndoors: boolean;
  /** `fovDeg` spans the shorter side of the screen, so that it suits portrait and landscape. */
  camera: { position: Vector3; forward: Vector3; up: Vector3; fovDeg: number };
}

export interface CastHouse {
  name: string;
  modelFileUrl: string;
  glassFileUrl: string | null;
  size: { footprintWidthM: number; footprintDepthM: number; heightM: number };
}

/** A frame is complete, so the first one after a reconnection restores the TV. */
export interface CastFrame {
  house: CastHouse;
  /** The name of the construction stage while the house is unfinished. */
  stageName: string | null;
  view: ViewState;
}

export interface CastHandshake {
  channelId: string;
  role: 'phone' | 'tv';
}

/** The server relays `frame` to the TV, `acknowledge` to the phone, and `stop` to the TV. */
export interface CastEvents {
  frame: (frame: CastFrame) => void;
  acknowledge: () => void;
  stop: () => void;
}
