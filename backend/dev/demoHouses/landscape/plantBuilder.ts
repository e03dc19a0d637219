import { Vector3 } from 'three';
import type { Random } from '../generator/noise.ts';
import type { SceneGeometry, Surface } from '../renderer/triangleSet.ts';

export const FOLIAGE: Surface = { kind: 'foliage' };
export const UP = new Vector3(0, 1, 0);
const STEM_SIDE_COUNT = 6;
/** Rays see one leaf in this many, enlarged to cover the same area. */
const PROXY_INTERVAL = 24;

export interface LeafClump {
  center: Vector3;
  radii: Vector3;
  color: Vector3;
  leafSizeM: number;
  /** The direction from the plant's centre, which shades the clump as part of a larger crown. */
  outward: Vector3;
}

/** The shapes that plants are made of. */
export class PlantBuilder {
  private leafCount = 0;

  constructor(
    private readonly geometry: SceneGeometry,
    readonly random: Random,
  ) {}

  createDirection(): Vector3 {
    return new Vector3().setFromSphericalCoords(
      1,
      Math.acos(this.random(-1, 1)),
      this.random(0, 2 * Math.PI),
    );
  }

  /** A triangle from `base` along `axis`. */
  addLeaf(base: Vector3, axis: Vector3, widthM: number, normal: Vector3, color: Vector3): void {
    const side = this.createDirection()
      .cross(axis)
      .setLength(widthM / 2);
    const vertices = [base.clone().add(side), base.clone().sub(side), base.clone().add(axis)].map(
      (position) => ({ position, normal, color }),
    );
    this.geometry.foliage.addTriangle(FOLIAGE, vertices);
    if (this.leafCount++ % PROXY_INTERVAL > 0 || widthM < 0.02) return;
    for (const { position } of vertices) position.lerp(base, 1 - Math.sqrt(PROXY_INTERVAL) * 0.8);
    this.geometry.foliageProxy.addTriangle(FOLIAGE, vertices);
  }

  addLeafClump({ center, radii, color, leafSizeM, outward }: LeafClump): void {
    const leafCount = (17 * radii.x * (radii.x + radii.y) * 0.5) / leafSizeM ** 2;
    for (let index = 0; index < leafCount; index++) {
      const direction = this.createDirection();
      const depth = this.random() ** 0.45;
      const base = direction
        .clone()
        .multiply(radii)
        .multiplyScalar(depth * this.random(0.85, 1.2))
        .add(center);
      const normal = this.createDirection()
        .addScaledVector(direction, 1.1)
        .addScaledVector(outward, 0.8)
        .normalize();
      const shade = (0.35 + 0.65 * depth) * (0.85 + 0.25 * direction.y) * this.random(0.75, 1.25);
      const axis = this.createDirection()
        .addScaledVector(direction, 0.5)
        .setLength(leafSizeM * 1.35);
      this.addLeaf(base, axis, leafSizeM * 0.8, normal, color.clone().multiplyScalar(shade));
    }
  }

  addStem(start: Vector3, end: Vector3, startRadiusM: number, endRadiusM: number, color: Vector3): void {
    const axis = end.clone().sub(start).normalize();
    const side = new Vector3(1, 0.01, 0.02).cross(axis).normalize();
    for (let index = 0; index < STEM_SIDE_COUNT; index++) {
      const [first, second, third, fourth] = [0, 1, 2, 3].map((corner) => {
        const normal = side
          .clone()
          .applyAxisAngle(axis, ((index + (corner % 2)) * 2 * Math.PI) / STEM_SIDE_COUNT);
        const position =
          corner < 2
            ? start.clone().addScaledVector(normal, startRadiusM)
            : end.clone().addScaledVector(normal, endRadiusM);
        return { position, normal, color };
      });
      this.geometry.foliage.addTriangle(FOLIAGE, [first, second, third]);
      this.geometry.foliage.addTriangle(FOLIAGE, [second, fourth, third]);
    }
  }

  /** A grass blade that bends towards `lean` and changes colour from root to tip. Returns its tip. */
  addBlade(
    root: Vector3,
    lean: Vector3,
    heightM: number,
    widthM: number,
    [rootColor, tipColor]: Vector3[],
  ): Vector3 {
    const side = this.createDirection()
      .setY(0)
      .setLength(widthM / 2);
    const normal = lean.clone().add(this.createDirection().multiplyScalar(0.5)).setY(0.5).normalize();
    const [base, middle, top, tip] = [0, 0.45, 0.8, 1].map((t) => {
      const center = root.clone().addScaledVector(lean, heightM * t * (0.4 + 0.6 * t));
      center.y += heightM * t * (1 - 0.45 * t * lean.length());
      const color = rootColor
        .clone()
        .lerp(tipColor, t)
        .multiplyScalar(0.35 + 0.65 * t);
      return [-1, 1].map((sign) => ({
        position: center.clone().addScaledVector(side, sign * (1 - t ** 3)),
        normal,
        color,
      }));
    });
    for (const vertices of [
      [...base, middle[0]],
      [base[1], ...middle],
      [...middle, top[0]],
      [middle[1], ...top],
      [...top, tip[0]],
    ]) {
      this.geometry.foliage.addTriangle(FOLIAGE, vertices);
    }
    return tip[0].position;
  }
}
