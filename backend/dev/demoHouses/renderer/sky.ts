import { MathUtils, Vector3 } from 'three';
import { sampleFractalNoise } from '../generator/noise.ts';

// Colours are linear radiance, scaled so that a white surface under SUN_COLOR at normal incidence has that value.
export const SUN_COLOR = new Vector3(3.1, 2.08, 1.2);
export const HAZE_COLOR = new Vector3(0.38, 0.5, 0.7);
const ZENITH_COLOR = new Vector3(0.1, 0.25, 0.62);
const MIDDLE_COLOR = new Vector3(0.28, 0.55, 0.98);
const HORIZON_COLOR = new Vector3(1.6, 1.2, 0.8);
const GLOW_COLOR = new Vector3(1.3, 0.85, 0.42);
const CLOUD_LIT_COLOR = new Vector3(1.9, 1.5, 1.15);
const CLOUD_SHADED_COLOR = new Vector3(0.66, 0.66, 0.76);
/** The mean of cloud and sky, which lights the scene less blue than the clear gradient would. */
const AMBIENT_COLOR = new Vector3(0.44, 0.52, 0.68);

const cloudColor = new Vector3();

export class Sky {
  constructor(
    readonly sunDirection: Vector3,
    private readonly cloudSeed: number,
  ) {}

  /** A smooth sky for diffuse lighting. */
  getAmbientRadiance(direction: Vector3, target: Vector3): Vector3 {
    const sunProximity = Math.max(0, direction.dot(this.sunDirection));
    return target
      .copy(AMBIENT_COLOR)
      .addScaledVector(GLOW_COLOR, 0.5 * sunProximity * sunProximity * sunProximity);
  }

  getVisibleRadiance(direction: Vector3, target: Vector3): Vector3 {
    const height = Math.max(0, direction.y);
    const sunCosine = direction.dot(this.sunDirection);
    target
      .lerpVectors(MIDDLE_COLOR, ZENITH_COLOR, MathUtils.smoothstep(height, 0.1, 0.65))
      .lerp(HORIZON_COLOR, Math.exp(-height * (7 - 2.5 * sunCosine)))
      .addScaledVector(GLOW_COLOR, Math.max(0, sunCosine) ** 6 * 0.8);

    const x = (direction.x / (height + 0.14)) * 0.9 + this.cloudSeed * 7.3;
    const z = (direction.z / (height + 0.14)) * 1.3 + this.cloudSeed * 3.1;
    const density = sampleFractalNoise(x, z, 7);
    if (density < 0.48) return target;
    const densityTowardsSun = sampleFractalNoise(
      x + this.sunDirection.x * 0.14,
      z + this.sunDirection.z * 0.14,
      4,
    );
    cloudColor.lerpVectors(
      CLOUD_SHADED_COLOR,
      CLOUD_LIT_COLOR,
      MathUtils.clamp(0.65 + (density - densityTowardsSun) * 5, 0, 1),
    );
    return target.lerp(
      cloudColor,
      0.9 * MathUtils.smoothstep(density, 0.48, 0.7) * MathUtils.smoothstep(height, 0.02, 0.14),
    );
  }
}
