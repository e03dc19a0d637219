import { Color, DirectionalLight, Group, LightProbe, PointLight } from 'three';
import type { ShadowBox } from '../geometry/shadowBox';
import type { Vector3 } from '../geometry/types';
import type { Daylight } from './daylight';

const SHADOW_MAP_SIZE_PX = 2048;
const SHADOW_BIAS_M = 0.035;
const INDOOR_AMBIENT_COLOR = new Color('#d2cfcb');
const FILL_INTENSITY = 1.0;
const FILL_RANGE_M = 11;

/**
 * Spherical harmonics of the ambient light, relative to its colour. They make floors brighter than
 * ceilings and give each wall direction its own shade, so that corners stay readable without sun.
 */
const AMBIENT_WEIGHTS = [3.3, 0.3, 0.22, 0.18, 0, 0, 0.55, 0.1, -0.35];

export class Lighting {
  private readonly sun = new DirectionalLight();
  private readonly ambient = new LightProbe();
  /** Follows the camera indoors. It shades each wall with a gradient, which ambient light cannot. */
  private readonly fill = new PointLight('#fff3e4', 0, FILL_RANGE_M, 0);
  private readonly outdoorAmbientColor = new Color();
  private readonly ambientColor = new Color();
  private indoorFraction = 0;

  readonly object = new Group().add(this.sun, this.sun.target, this.ambient, this.fill);

  constructor() {
    this.sun.castShadow = true;
    this.sun.shadow.mapSize.setScalar(SHADOW_MAP_SIZE_PX);
    this.sun.shadow.normalBias = 0.02;
    // Camera movement never changes the shadow map.
    this.sun.shadow.autoUpdate = false;
  }

  setDaylight(daylight: Daylight): void {
    this.sun.color.copy(daylight.sunColor);
    this.sun.intensity = daylight.sunIntensity;
    this.outdoorAmbientColor.copy(daylight.ambientColor);
    this.updateAmbientLight();
  }

  /** 0 is outdoors and 1 is indoors, where the ambient light is brighter and warmer at any hour. */
  setIndoorFraction(indoorFraction: number): void {
    if (indoorFraction === this.indoorFraction) return;
    this.indoorFraction = indoorFraction;
    this.fill.intensity = FILL_INTENSITY * indoorFraction;
    this.updateAmbientLight();
  }

  setViewerPosition(position: Vector3): void {
    this.fill.position.copy(position);
  }

  setShadowBox({ position, target, sizeM, nearM, farM }: ShadowBox): void {
    this.sun.position.copy(position);
    this.sun.target.position.copy(target);
    const { camera } = this.sun.shadow;
    camera.right = camera.top = sizeM / 2;
    camera.left = camera.bottom = -sizeM / 2;
    camera.near = nearM;
    camera.far = farM;
    camera.updateProjectionMatrix();
    this.sun.shadow.bias = -SHADOW_BIAS_M / (farM - nearM);
    this.invalidateShadows();
  }

  invalidateShadows(): void {
    this.sun.shadow.needsUpdate = true;
  }

  dispose(): void {
    this.sun.dispose();
  }

  private updateAmbientLight(): void {
    const { r, g, b } = this.ambientColor.lerpColors(
      this.outdoorAmbientColor,
      INDOOR_AMBIENT_COLOR,
      this.indoorFraction,
    );
    this.ambient.sh.coefficients.forEach((coefficient, index) =>
      coefficient.set(r, g, b).multiplyScalar(AMBIENT_WEIGHTS[index]),
    );
  }
}
