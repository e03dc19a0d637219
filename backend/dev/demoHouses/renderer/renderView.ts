import sharp, { type Sharp } from 'sharp';
import { Vector3 } from 'three';
import { sampleNoise } from '../generator/noise.ts';
import { Camera, type View } from './camera.ts';
import { denoiseIrradiance, GUIDE_STRIDE } from './denoise.ts';
import type { Lighting } from './lighting.ts';
import { rasterize } from './rasterize.ts';
import { getHilbertIndex, sampleHemisphere } from './sampling.ts';
import { HAZE_COLOR, SUN_COLOR } from './sky.ts';
import { SurfacePoint } from './surfacePoint.ts';

const SUPERSAMPLING_FACTOR = 2;

/** The tints balance the exposure of the two sides, and make rooms look lamplit from the garden. */
const GLASS_FROM_INDOORS = { tint: new Vector3(0.85, 0.88, 0.9), normalReflectance: 0.02 };
const GLASS_FROM_OUTDOORS = { tint: new Vector3(1, 0.82, 0.6), normalReflectance: 0.1 };

/** A pixel's final colour is `radiance + albedo × irradiance`, and only `irradiance` is noisy. */
interface Frame {
  ids: Int32Array;
  radiance: Float32Array;
  albedo: Float32Array;
  irradiance: Float32Array;
  guide: Float32Array;
}

const point = new SurfacePoint();
const direction = new Vector3();
const bounce = new Vector3();
const color = new Vector3();
const light = new Vector3();
const reflection = new Vector3();

function getFresnel(normalReflectance: number): number {
  return normalReflectance + (1 - normalReflectance) * (1 - Math.abs(point.normal.dot(direction))) ** 5;
}

/** Traces the reflection at `point`, with the mirror direction perturbed by `roughness`. */
function traceReflection(lighting: Lighting, roughness: number): Vector3 {
  bounce.randomDirection().multiplyScalar(roughness).add(direction).reflect(point.normal).normalize();
  return lighting.traceRadiance(point, bounce, 'mirror', reflection);
}

function traceIrradiance(lighting: Lighting, column: number, row: number): Vector3 {
  sampleHemisphere(point.normal, getHilbertIndex(column >> 1, row), bounce);
  lighting.traceRadiance(point, bounce, 'diffuse', light);
  if (point.kind !== 'glossy') return light;
  return light.addScaledVector(traceReflection(lighting, 0.14).divide(point.color), 0.6 * getFresnel(0.04));
}

/** Two adjacent samples on one triangle share a ray. */
function storeIrradiance(lighting: Lighting, frame: Frame, pixel: number, width: number): void {
  const isShared = pixel % 2 === 1 && frame.ids[pixel] === frame.ids[pixel - 1];
  if (!isShared) traceIrradiance(lighting, pixel % width, Math.floor(pixel / width));
  light.toArray(frame.irradiance, pixel * 3);
  point.color.toArray(frame.albedo, pixel * 3);
  point.position.toArray(frame.guide, pixel * GUIDE_STRIDE);
  point.normal.toArray(frame.guide, pixel * GUIDE_STRIDE + 3);
  frame.guide[pixel * GUIDE_STRIDE + 6] = 0.004 + point.distanceM * 0.0015;
}

function shadeSurface(lighting: Lighting, frame: Frame, pixel: number, width: number): void {
  color.copy(SUN_COLOR).multiplyScalar(lighting.getSunFactor(point));
  if (point.kind === 'matte' || point.kind === 'glossy') storeIrradiance(lighting, frame, pixel, width);
  else color.add(lighting.getFoliageIrradiance(point.normal, light));
  color.multiply(point.color);
  if (point.kind === 'water') {
    const { x, z } = point.position;
    point.normal.set(sampleNoise(x * 5, z * 7) - 0.5, 30, sampleNoise(z * 9 + 9, x * 4) - 0.5).normalize();
    color.lerp(traceReflection(lighting, 0), 0.85 * getFresnel(0.12));
  }
  const distanceM = Math.max(0, point.distanceM - 25);
  color.lerp(HAZE_COLOR, (0.72 * distanceM) / (distanceM + 750));
}

function shadeOpaque(lighting: Lighting, camera: Camera): { colors: Float32Array; nearness: Float32Array } {
  const { width, height, view } = camera;
  const sets = [lighting.geometry.solid, lighting.geometry.foliage, lighting.geometry.decoration];
  const { ids, nearness } = rasterize(sets, camera.projectPoint, width, height);
  const [radiance, albedo, irradiance, guide] = [3, 3, 3, GUIDE_STRIDE].map(
    (stride) => new Float32Array(ids.length * stride),
  );
  const frame = { ids, radiance, albedo, irradiance, guide };
  for (let pixel = 0; pixel < ids.length; pixel++) {
    camera.getRayDirection(pixel, direction);
    if (ids[pixel] < 0) lighting.sky.getVisibleRadiance(direction, color);
    else {
      point.resolveHit(sets, ids[pixel], view.position, direction, 1 / camera.focalLengthPx);
      shadeSurface(lighting, frame, pixel, width);
    }
    color.toArray(radiance, pixel * 3);
  }
  denoiseIrradiance(irradiance, guide, width);
  for (let index = 0; index < radiance.length; index++) radiance[index] += albedo[index] * irradiance[index];
  return { colors: radiance, nearness };
}

function addGlassReflections(
  lighting: Lighting,
  camera: Camera,
  colors: Float32Array,
  opaqueNearness: Float32Array,
): void {
  const sets = [lighting.geometry.glass];
  const { ids, nearness } = rasterize(sets, camera.projectPoint, camera.width, camera.height);
  const { tint, normalReflectance } = lighting.isIndoors(camera.view.position)
    ? GLASS_FROM_INDOORS
    : GLASS_FROM_OUTDOORS;
  for (let pixel = 0; pixel < ids.length; pixel++) {
    if (nearness[pixel] <= opaqueNearness[pixel]) continue;
    point.resolveHit(sets, ids[pixel], camera.view.position, camera.getRayDirection(pixel, direction), 0);
    color
      .fromArray(colors, pixel * 3)
      .multiply(tint)
      .lerp(traceReflection(lighting, 0.003), getFresnel(normalReflectance));
    color.toArray(colors, pixel * 3);
  }
}

/** A film-like curve with a slight toe and a long shoulder, followed by display gamma. */
function toDisplayValue(radiance: number): number {
  const contrasted = radiance ** 1.3;
  return 255 * (contrasted / (contrasted + 0.38)) ** (1 / 2.2) * 1.04;
}

/** Rasterizes what the camera sees, then traces indirect light and reflections from those points. */
export function renderView(lighting: Lighting, view: View, widthPx: number, heightPx: number): Sharp {
  const camera = new Camera(view, widthPx * SUPERSAMPLING_FACTOR, heightPx * SUPERSAMPLING_FACTOR);
  const { colors, nearness } = shadeOpaque(lighting, camera);
  addGlassReflections(lighting, camera, colors, nearness);

  const curve = Uint8ClampedArray.from({ length: 2 ** 16 }, (_, index) => toDisplayValue(index / 2 ** 13));
  const pixels = new Uint8Array(colors.length);
  for (let index = 0; index < colors.length; index++) {
    pixels[index] = curve[Math.min(curve.length - 1, colors[index] * view.exposure * 2 ** 13) | 0];
  }
  return sharp(pixels, { raw: { width: camera.width, height: camera.height, channels: 3 } }).resize(
    widthPx,
    heightPx,
  );
}
