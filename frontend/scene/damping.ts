import { MathUtils } from 'three';

const SETTLE_TOLERANCE = 0.001;

/**
 * Moves `value` towards `goal` exponentially, whatever the frame rate. It ends exactly on `goal`,
 * so that the frame loop can stop.
 */
export function dampValue(value: number, goal: number, ratePerS: number, elapsedS: number): number {
  const next = MathUtils.damp(value, goal, ratePerS, elapsedS);
  return Math.abs(next - goal) < SETTLE_TOLERANCE ? goal : next;
}
