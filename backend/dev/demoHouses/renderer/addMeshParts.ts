import { Color, MathUtils, SRGBColorSpace, Vector3 } from 'three';
import { DEFAULT_ROUGHNESS, MATERIALS } from '../generator/materials.ts';
import type { MeshPart } from '../generator/meshBuilder.ts';
import { generateTexture, TEXTURE_SIZE_M, TEXTURE_SIZE_PX, type TextureName } from '../generator/textures.ts';
import type { SampleColor, SceneGeometry, Surface } from './triangleSet.ts';

export function toLinearColor(hexColor: string): Vector3 {
  return new Vector3().setFromColor(new Color(hexColor));
}

function createMipmaps(name: TextureName): Vector3[][] {
  const pixels = generateTexture(name);
  const levels = [
    Array.from({ length: TEXTURE_SIZE_PX ** 2 }, (_, index) => {
      const { x, y, z } = new Vector3().fromArray(pixels, index * 3).divideScalar(255);
      return new Vector3().setFromColor(new Color().setRGB(x, y, z, SRGBColorSpace));
    }),
  ];
  for (let size = TEXTURE_SIZE_PX / 2; size >= 1; size /= 2) {
    const finer = levels[levels.length - 1];
    levels.push(
      Array.from({ length: size ** 2 }, (_, index) => {
        const first = Math.floor(index / size) * size * 4 + (index % size) * 2;
        const sum = finer[first].clone().add(finer[first + 1]);
        return sum
          .add(finer[first + size * 2])
          .add(finer[first + size * 2 + 1])
          .divideScalar(4);
      }),
    );
  }
  return levels;
}

function createTextureSampler(name: TextureName): SampleColor {
  const levels = createMipmaps(name);
  return (_position, u, v, footprintM, target) => {
    const idealLevel = Math.round(Math.log2((footprintM * TEXTURE_SIZE_PX) / TEXTURE_SIZE_M));
    const level = MathUtils.clamp(idealLevel || 0, 0, levels.length - 1);
    const size = TEXTURE_SIZE_PX >> level;
    const column = Math.floor(u * size);
    const row = Math.floor(v * size);
    target.set(0, 0, 0);
    for (let corner = 0; corner < 4; corner++) {
      const x = column + (corner & 1);
      const y = row + (corner >> 1);
      const weight = (1 - Math.abs(u * size - x)) * (1 - Math.abs(v * size - y));
      target.addScaledVector(levels[level][(y & (size - 1)) * size + (x & (size - 1))], weight);
    }
  };
}

/** Adds generator output to the scene, without the room markers and the framing that walls hide. */
export function addMeshParts(geometry: SceneGeometry, parts: MeshPart[]): void {
  const samplers = new Map<TextureName, SampleColor>();
  for (const { nodeName, material, positions, normals, uvs } of parts) {
    if (nodeName === 'Framing' || nodeName.startsWith('Room:')) continue;
    const { texture, opacity, roughness = DEFAULT_ROUGHNESS } = MATERIALS[material];
    if (texture && !samplers.has(texture)) samplers.set(texture, createTextureSampler(texture));
    const surface: Surface = {
      kind: roughness <= 0.5 ? 'glossy' : 'matte',
      sampleColor: texture && samplers.get(texture),
    };
    const color = toLinearColor(MATERIALS[material].color);
    for (let first = 0; first < positions.length / 3; first += 3) {
      const vertices = [first, first + 1, first + 2].map((index) => ({
        position: new Vector3().fromArray(positions, index * 3),
        normal: new Vector3().fromArray(normals, index * 3),
        color,
        u: uvs[index * 2],
        v: uvs[index * 2 + 1],
      }));
      (opacity ? geometry.glass : geometry.solid).addTriangle(surface, vertices);
    }
  }
}
