import {
  DataTexture,
  LinearFilter,
  LinearMipmapLinearFilter,
  MathUtils,
  Mesh,
  MeshLambertMaterial,
  RepeatWrapping,
} from 'three';
import { getRectangleCorners } from '../../backend/src/rules/pool';
import type { GroundPoint } from '../geometry/types';
import { createGroundGeometry, RENDER_ORDER } from './groundDecal';

const LAWN_OUTLINE = getRectangleCorners(1600, 1600);
const NOISE_SIZE_PX = 128;
const NOISE_TILE_M = 3;

// One noise texture at three scales: blades, tufts and dry patches. The mix hides the tiling.
const GRASS_SHADER_CHUNK = `
  float blades = texture2D(map, vMapUv).r;
  float tufts = texture2D(map, vMapUv * 0.071).g;
  float patches = texture2D(map, vMapUv * 0.0043).b;
  diffuseColor.rgb *= (0.8 + 0.4 * blades) * (0.92 + 0.16 * tufts);
  diffuseColor.rgb *= mix(vec3(0.9, 0.96, 0.95), vec3(1.14, 1.05, 1.0), patches);`;

function createNoiseTexture(): DataTexture {
  MathUtils.seededRandom(1);
  const pixels = new Uint8Array(NOISE_SIZE_PX ** 2 * 4).map(() => MathUtils.seededRandom() * 256);
  const texture = new DataTexture(pixels, NOISE_SIZE_PX, NOISE_SIZE_PX);
  texture.wrapS = texture.wrapT = RepeatWrapping;
  texture.repeat.setScalar(1 / NOISE_TILE_M);
  texture.magFilter = LinearFilter;
  texture.minFilter = LinearMipmapLinearFilter;
  texture.generateMipmaps = true;
  texture.needsUpdate = true;
  return texture;
}

export class Lawn {
  readonly object = new Mesh(
    createGroundGeometry(LAWN_OUTLINE),
    new MeshLambertMaterial({ color: '#809a68', map: createNoiseTexture() }),
  );

  constructor() {
    this.object.receiveShadow = true;
    this.object.renderOrder = RENDER_ORDER.lawn;
    this.object.material.onBeforeCompile = (shader) => {
      shader.fragmentShader = shader.fragmentShader.replace('#include <map_fragment>', GRASS_SHADER_CHUNK);
    };
  }

  /** Cuts the opening of the pool. */
  setOpening(opening: GroundPoint[] | undefined): void {
    this.object.geometry.dispose();
    this.object.geometry = createGroundGeometry(LAWN_OUTLINE, opening);
  }
}
