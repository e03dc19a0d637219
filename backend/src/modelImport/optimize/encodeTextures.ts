import sharp from 'sharp';
import { Color, MathUtils, SRGBColorSpace, Vector2, type Vector3Tuple } from 'three';
import type { StagedPart } from '../classify/assignStages.ts';
import { groupBy, maxBy, sumBy } from '../collections.ts';
import { sumArea } from '../geometry/mesh.ts';
import { STAGES } from '../manifestSchema.ts';
import { isGlass, type SourceTexture } from '../sourceModel.ts';
import { MAX_DRAW_CALL_COUNT, MAX_TEXTURE_MEMORY_BYTES } from './budgets.ts';

const MAX_TEXTURE_SIZE_PX = 1024;
/** About one texel per screen pixel for a surface 2.5 m from a phone. */
const MAX_PIXELS_PER_METRE = 400;
/** Table 3 is MozJPEG's; its other options would cost several times the CPU for a few percent. */
const JPEG_OPTIONS = { quality: 80, quantisationTable: 3 };
/** A prime stride does not line up with the rows of an image. */
const MEAN_SAMPLE_STRIDE = 13;
/** Each stage may need one draw call for its plain colours and one for its glass. */
const MAX_TEXTURED_DRAW_CALL_COUNT = MAX_DRAW_CALL_COUNT - 2 * STAGES.length;

export interface EncodedImage {
  bytes: Uint8Array;
  hasAlpha: boolean;
}

export interface EncodedTexture {
  /** Null when the surfaces take `meanColor` instead. */
  image: EncodedImage | null;
  meanColor: Vector3Tuple;
  isResized: boolean;
}

interface TexturePlan {
  texture: SourceTexture;
  areaM2: number;
  drawCallCount: number;
  isMasked: boolean;
  widthPx: number;
  heightPx: number;
}

/** Power-of-two sides can repeat and have mipmaps on every GPU. */
function fitSide(sidePx: number): number {
  return MathUtils.clamp(2 ** Math.round(Math.log2(sidePx)), 1, MAX_TEXTURE_SIZE_PX);
}

/** The factor that brings a texture down to the useful density on the surfaces that it covers. */
function getDensityScale({ widthPx, heightPx }: SourceTexture, parts: StagedPart[]): number {
  const [a, b, c] = [new Vector2(), new Vector2(), new Vector2()];
  const tileCount = sumBy(parts, ({ uvs = [], indices }) => {
    let doubleArea = 0;
    for (let offset = 0; offset < indices.length; offset += 3) {
      a.fromArray(uvs, indices[offset] * 2);
      b.fromArray(uvs, indices[offset + 1] * 2);
      c.fromArray(uvs, indices[offset + 2] * 2);
      doubleArea += Math.abs(b.sub(a).cross(c.sub(a)));
    }
    return doubleArea / 2;
  });
  const pixelsPerMetre = Math.sqrt((tileCount * widthPx * heightPx) / sumArea(parts, () => 1));
  return Math.min(1, MAX_PIXELS_PER_METRE / pixelsPerMetre) || 1;
}

function planTextures(parts: StagedPart[]): TexturePlan[] {
  return [...groupBy(parts, (part) => part.material.texture)]
    .flatMap(([texture, users]) => {
      if (!texture) return [];
      const mapped = users.filter((part) => part.uvs && !isGlass(part));
      const scale = getDensityScale(texture, mapped);
      return {
        texture,
        areaM2: sumArea(mapped, () => 1),
        drawCallCount: new Set(mapped.map((part) => part.stage)).size,
        isMasked: mapped.some((part) => part.material.isMasked),
        widthPx: fitSide(texture.widthPx * scale),
        heightPx: fitSide(texture.heightPx * scale),
      };
    })
    .sort((a, b) => b.areaM2 - a.areaM2);
}

/** Keeps the textures that cover most area, as far as the draw calls allow. */
function selectWithinDrawCalls(plans: TexturePlan[]): TexturePlan[] {
  let drawCallCount = 0;
  return plans.filter((plan) => {
    drawCallCount += plan.drawCallCount;
    return plan.drawCallCount > 0 && drawCallCount <= MAX_TEXTURED_DRAW_CALL_COUNT;
  });
}

/** Halves the texture with most pixels per square metre until all fit, as RGBA with mipmaps. */
function shrinkToMemoryBudget(plans: TexturePlan[], budgetBytes: number): void {
  const countPixels = ({ widthPx, heightPx }: TexturePlan): number => widthPx * heightPx;
  while (sumBy(plans, countPixels) * 4 * (4 / 3) >= budgetBytes) {
    const densest =
      maxBy(plans, (plan) => countPixels(plan) / Math.sqrt(Math.max(plan.areaM2, 1))) ?? plans[0];
    densest.widthPx = Math.ceil(densest.widthPx / 2);
    densest.heightPx = Math.ceil(densest.heightPx / 2);
  }
}

async function encodeTexture(plan: TexturePlan, isKept: boolean): Promise<EncodedTexture> {
  const { texture, widthPx, heightPx } = plan;
  const source = sharp(texture.bytes).toColorspace('srgb');
  // AR shows texture alpha even on an opaque material, so it is dropped unless it is a mask.
  const { data, info } = await (plan.isMasked ? source : source.removeAlpha())
    .resize(widthPx, heightPx, { fit: 'fill' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const getChannelMean = (channel: number): number => {
    let total = 0;
    const sampleCount = Math.ceil((widthPx * heightPx) / MEAN_SAMPLE_STRIDE);
    for (let index = 0; index < sampleCount; index += 1)
      total += data[index * MEAN_SAMPLE_STRIDE * info.channels + channel];
    return total / (255 * sampleCount);
  };
  const { r, g, b } = new Color().setRGB(
    getChannelMean(0),
    getChannelMean(1),
    getChannelMean(2),
    SRGBColorSpace,
  );
  if (!isKept) return { image: null, meanColor: [r, g, b], isResized: true };

  const hasAlpha = info.channels === 4 && getChannelMean(3) < 0.995;
  const pixels = sharp(data, { raw: { width: widthPx, height: heightPx, channels: info.channels } });
  const encoder = hasAlpha ? pixels.png({ palette: true }) : pixels.removeAlpha().jpeg(JPEG_OPTIONS);
  return {
    image: { bytes: await encoder.toBuffer(), hasAlpha },
    meanColor: [r, g, b],
    isResized: widthPx * heightPx < texture.widthPx * texture.heightPx,
  };
}

/**
 * Encodes the parts' textures within the budgets; `memoryRatio` is the share of the memory budget to use.
 * A texture whose pixels turn out to be damaged maps to null.
 */
export async function encodeTextures(
  parts: StagedPart[],
  memoryRatio: number,
): Promise<Map<SourceTexture, EncodedTexture | null>> {
  const plans = planTextures(parts);
  const kept = selectWithinDrawCalls(plans);
  shrinkToMemoryBudget(kept, memoryRatio * MAX_TEXTURE_MEMORY_BYTES);
  const encoded = await Promise.all(
    plans.map((plan) => encodeTexture(plan, kept.includes(plan)).catch(() => null)),
  );
  return new Map(plans.map(({ texture }, index) => [texture, encoded[index]]));
}
