import { Color, MathUtils } from 'three';

export interface Daylight {
  zenithColor: Color;
  horizonColor: Color;
  sunColor: Color;
  sunIntensity: number;
  ambientColor: Color;
}

/** Keyframes by the sun's altitude, from night to midday. */
const KEYFRAMES = [
  { altitudeDeg: -12, zenith: '#0b1430', horizon: '#27345a', sun: '#000000', ambient: '#515c86' },
  { altitudeDeg: -4, zenith: '#27396e', horizon: '#a9849a', sun: '#b8502c', ambient: '#7f80a3' },
  { altitudeDeg: 2, zenith: '#4d6cab', horizon: '#f5c39b', sun: '#ff9a4d', ambient: '#aaa5b4' },
  { altitudeDeg: 12, zenith: '#4f8ad3', horizon: '#ece3d6', sun: '#ffd7a3', ambient: '#b9becc' },
  { altitudeDeg: 30, zenith: '#3f86dc', horizon: '#d8e8f4', sun: '#fff1dc', ambient: '#c9d0db' },
];

const FULL_SUN_INTENSITY = 2.4;
const FULL_SUN_ALTITUDE_DEG = 5;

export function getDaylightColors(altitudeDeg: number): Daylight {
  const upperIndex = KEYFRAMES.findIndex((keyframe) => keyframe.altitudeDeg > altitudeDeg);
  const index = upperIndex === -1 ? KEYFRAMES.length - 1 : Math.max(upperIndex, 1);
  const lower = KEYFRAMES[index - 1];
  const upper = KEYFRAMES[index];
  const fraction = MathUtils.clamp(
    MathUtils.inverseLerp(lower.altitudeDeg, upper.altitudeDeg, altitudeDeg),
    0,
    1,
  );
  const blendColor = (key: 'zenith' | 'horizon' | 'sun' | 'ambient'): Color =>
    new Color(lower[key]).lerp(new Color(upper[key]), fraction);

  return {
    zenithColor: blendColor('zenith'),
    horizonColor: blendColor('horizon'),
    sunColor: blendColor('sun'),
    sunIntensity: FULL_SUN_INTENSITY * MathUtils.smoothstep(altitudeDeg, 0, FULL_SUN_ALTITUDE_DEG),
    ambientColor: blendColor('ambient'),
  };
}
