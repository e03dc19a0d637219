import { MathUtils } from 'three';
import { normalizeDegrees } from '../../../geometry/angles';
import { addPoints, rotatePoint } from '../../../geometry/vectors';
import { simulatedDevice } from './simulatedDevice';

const STEP_M = 0.3;
const TURN_DEG = 2.5;
const SHIFT_MULTIPLIER = 5;

const MOVES_BY_KEY_CODE: Record<
  string,
  { x?: number; z?: number; turn?: number; tilt?: number } | undefined
> = {
  KeyW: { z: -1 },
  KeyS: { z: 1 },
  KeyA: { x: -1 },
  KeyD: { x: 1 },
  ArrowLeft: { turn: -1 },
  ArrowRight: { turn: 1 },
  ArrowUp: { tilt: 1 },
  ArrowDown: { tilt: -1 },
};

/** Moves the simulated phone one step per key event; holding a key repeats it. */
export function walkWithKey(event: KeyboardEvent): void {
  const move = MOVES_BY_KEY_CODE[event.code];
  const isForControl =
    event.target instanceof Element && event.target.closest('input, textarea, [role=slider]');
  if (!move || isForControl || event.ctrlKey || event.metaKey) return;
  event.preventDefault();

  const { x = 0, z = 0, turn = 0, tilt = 0 } = move;
  const scale = event.shiftKey ? SHIFT_MULTIPLIER : 1;
  simulatedDevice.setState(({ position, bearingDeg, pitchDeg }) => ({
    position: addPoints(position, rotatePoint({ x: x * STEP_M * scale, z: z * STEP_M * scale }, -bearingDeg)),
    bearingDeg: normalizeDegrees(bearingDeg + turn * TURN_DEG * scale),
    pitchDeg: MathUtils.clamp(pitchDeg + tilt * TURN_DEG * scale, -90, 60),
  }));
}
