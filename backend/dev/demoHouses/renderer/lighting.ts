import { type Box3, Vector3 } from 'three';
import { BoundingVolumeHierarchy } from './boundingVolumeHierarchy.ts';
import { sampleHemisphere } from './sampling.ts';
import { ShadowMap } from './shadowMap.ts';
import { type Sky, SUN_COLOR } from './sky.ts';
import { SurfacePoint } from './surfacePoint.ts';
import type { SceneGeometry, TriangleSet } from './triangleSet.ts';

/** Stands for the lamps of a room: indoor surfaces emit it towards other surfaces, but not to the camera. */
const INDOOR_FILL_COLOR = new Vector3(0.13, 0.11, 0.085);
/** Brightens daylight that enters a room, as a photographer's blend of exposures does. */
const WINDOW_LIGHT_GAIN = 2.4;
const LAST_BOUNCE_COLOR = new Vector3(0.2, 0.2, 0.2);
const RAY_OFFSET_M = 0.003;
const CACHE_CELL_M = 0.4;
const CACHE_RAY_COUNT = 40;

function getCell(coordinateM: number): number {
  return Math.floor(coordinateM / CACHE_CELL_M) & 255;
}

/** Sun, sky and two diffuse bounces for one scene. Independent of the camera. */
export class Lighting {
  private readonly shadowMap: ShadowMap;
  private readonly tracedSets: TriangleSet[];
  private readonly hierarchy: BoundingVolumeHierarchy;
  private readonly irradianceCache = new Map<number, Vector3>();
  /** One per bounce. */
  private readonly hits = [new SurfacePoint(), new SurfacePoint()];
  private readonly origin = new Vector3();

  constructor(
    readonly geometry: SceneGeometry,
    readonly sky: Sky,
    private readonly indoorVolumes: Box3[],
  ) {
    const center = indoorVolumes[0].getCenter(new Vector3()).setY(4);
    this.shadowMap = new ShadowMap([geometry.solid, geometry.foliage], sky.sunDirection, center);
    this.tracedSets = [geometry.solid, geometry.foliageProxy];
    this.hierarchy = new BoundingVolumeHierarchy(this.tracedSets);
  }

  isIndoors(position: Vector3): boolean {
    for (const volume of this.indoorVolumes) if (volume.containsPoint(position)) return true;
    return false;
  }

  /** The factor of SUN_COLOR that a point seen by the camera receives. */
  getSunFactor({ kind, position, normal }: SurfacePoint): number {
    const { sunDirection } = this.sky;
    const cosine = normal.dot(sunDirection);
    // Leaves are translucent, so their light wraps around to the far side.
    if (kind === 'foliage')
      return Math.max(0.14, 0.3 + 0.7 * cosine) * this.shadowMap.getVisibility(position, sunDirection);
    return cosine > 0 ? cosine * this.shadowMap.getVisibility(position, normal) : 0;
  }

  getFoliageIrradiance(normal: Vector3, target: Vector3): Vector3 {
    return this.sky.getAmbientRadiance(normal, target).multiplyScalar(0.68 + 0.32 * normal.y);
  }

  /** The light that arrives at `point` from `direction`. */
  traceRadiance(
    point: SurfacePoint,
    direction: Vector3,
    purpose: 'diffuse' | 'mirror',
    target: Vector3,
  ): Vector3 {
    const bounceIndex = point === this.hits[0] ? 1 : 0;
    const origin = this.origin.copy(point.position).addScaledVector(point.normal, RAY_OFFSET_M);
    const id = this.hierarchy.findNearestHit(origin, direction);
    const isMirror = purpose === 'mirror';
    if (id < 0 && isMirror) return this.sky.getVisibleRadiance(direction, target);
    const daylightGain = this.isIndoors(origin) ? WINDOW_LIGHT_GAIN : 1;
    if (id < 0) return this.sky.getAmbientRadiance(direction, target).multiplyScalar(daylightGain);

    const hit = this.hits[bounceIndex].resolveHit(
      this.tracedSets,
      id,
      origin,
      direction,
      isMirror ? 0.002 : Infinity,
    );
    const isIndoors = this.isIndoors(hit.position);
    if (hit.kind === 'foliage') this.getFoliageIrradiance(hit.normal, target);
    else if (bounceIndex === 0 && (isIndoors || isMirror)) target.copy(this.getCachedIrradiance(hit));
    else if (isIndoors) target.copy(LAST_BOUNCE_COLOR);
    else
      this.sky
        .getAmbientRadiance(hit.normal, target)
        .multiplyScalar(Math.min(0.7, 0.25 + hit.distanceM * 0.25));

    const cosine = hit.normal.dot(this.sky.sunDirection);
    if (cosine > 0 && this.shadowMap.isLit(hit.position, hit.normal))
      target.addScaledVector(SUN_COLOR, cosine);
    target.multiply(hit.color);
    if (isMirror) return target;
    // Halving the saturation of bounced light keeps lawn and floorboards from tinting white walls.
    target.addScalar((target.x + target.y + target.z) / 3).multiplyScalar(0.5);
    if (!isIndoors) return target.multiplyScalar(daylightGain);
    const fillFactor = Math.min(1, hit.distanceM) * (1 - 0.7 * hit.normal.y);
    return target.addScaledVector(INDOOR_FILL_COLOR, fillFactor);
  }

  private getCachedIrradiance(point: SurfacePoint): Vector3 {
    const { position, normal } = point;

    const normalKey = Math.round(normal.x + 1) * 9 + Math.round(normal.y + 1) * 3 + Math.round(normal.z + 1);
    const key =
      (normalKey << 24) | (getCell(position.x) << 16) | (getCell(position.y) << 8) | getCell(position.z);
    const cached = this.irradianceCache.get(key);
    if (cached) return cached;

    const irradiance = new Vector3();
    const direction = new Vector3();
    const radiance = new Vector3();
    for (let ray = 0; ray < CACHE_RAY_COUNT; ray++) {
      sampleHemisphere(normal, ray, direction);
      irradiance.addScaledVector(
        this.traceRadiance(point, direction, 'diffuse', radiance),
        1 / CACHE_RAY_COUNT,
      );
    }
    this.irradianceCache.set(key, irradiance);
    return irradiance;
  }
}
