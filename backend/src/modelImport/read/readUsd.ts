import { resolveObjectURL } from 'node:buffer';
import * as three from 'three';
import { USDLoader } from 'three/examples/jsm/loaders/USDLoader.js';
import { classifyNode, type NamedNode } from '../classify/classifyNode.ts';
import { sumBy } from '../collections.ts';
import { computeBounds, extractMesh, transformMesh } from '../geometry/mesh.ts';
import type { Warning } from '../manifestSchema.ts';
import {
  DEFAULT_MATERIAL,
  type Mesh,
  type SourceMaterial,
  type SourceModel,
  type SourceTexture,
} from '../sourceModel.ts';
import { assertTriangleCount } from './limits.ts';
import { readTexture } from './readTexture.ts';

type UsdMesh = three.Mesh<three.BufferGeometry, three.MeshStandardMaterial | three.MeshStandardMaterial[]>;

/** Takes the place of the browser's image element. `blob` is undefined for a file outside the package. */
interface ImageRecord {
  complete: true;
  url: string;
  blob: ReturnType<typeof resolveObjectURL>;
}

/** USDLoader loads images through the DOM unless they are cached, so each is cached as it is requested. */
async function parseUsd(bytes: Uint8Array): Promise<three.Group> {
  const manager = new three.LoadingManager().setURLModifier((url) => {
    // The cache refuses blob URLs as keys.
    const key = encodeURIComponent(url);
    three.Cache.add(`image:${key}`, {
      complete: true,
      url,
      blob: resolveObjectURL(url),
    } satisfies ImageRecord);
    return key;
  });
  three.Cache.enabled = true;
  try {
    return await new Promise((resolve, reject) => {
      new USDLoader(manager).parse(new Uint8Array(bytes).buffer, '', resolve, reject);
    });
  } finally {
    three.Cache.clear();
  }
}

async function readMaterials(
  meshes: UsdMesh[],
): Promise<{ materials: Map<three.Material, SourceMaterial>; warnings: Warning[] }> {
  const textures = new Map<ImageRecord, SourceTexture | null>();
  const materials = new Map<three.Material, SourceMaterial>();
  const warnings: Warning[] = [];
  for (const material of new Set(meshes.flatMap((mesh) => mesh.material))) {
    const image = material.map?.image as ImageRecord | undefined;
    if (image && !textures.has(image)) {
      const textureName = image.blob ? material.name || `#${textures.size + 1}` : image.url;
      const bytes = image.blob ? new Uint8Array(await image.blob.arrayBuffer()) : null;
      textures.set(image, await readTexture(textureName, bytes));
      if (!textures.get(image)) warnings.push({ code: 'textureNotDecoded', parameters: { textureName } });
    }
    const { r, g, b } = material.color;
    materials.set(material, {
      color: [r, g, b],
      opacity: material.transparent ? material.opacity : 1,
      texture: (image && textures.get(image)) ?? null,
      isMasked: material.alphaTest > 0,
      needsRepair: material.metalness > 0.5,
    });
  }
  return { materials, warnings };
}

/** USD's V axis points up and glTF's down. */
function readUvs(geometry: three.BufferGeometry, texture: three.Texture | null): Float32Array | undefined {
  if (!texture || !geometry.hasAttribute('uv')) return undefined;
  texture.updateMatrix();
  const uvs = Float32Array.from(geometry.getAttribute('uv').array);
  const uv = new three.Vector2();
  for (let offset = 0; offset < uvs.length; offset += 2) {
    uv.fromArray(uvs, offset).applyMatrix3(texture.matrix);
    uvs.set([uv.x, 1 - uv.y], offset);
  }
  return uvs;
}

/** Splits a mesh into one world-space mesh per material. */
function listSubmeshes({ geometry, material, matrixWorld }: UsdMesh): [three.Material, Mesh][] {
  const position = geometry.getAttribute('position');
  const positions = Float64Array.from(position.array);
  const indices = Uint32Array.from(geometry.index?.array ?? Array(position.count).keys());
  const ranges = Array.isArray(material)
    ? geometry.groups.map((group) => ({ ...group, material: material[group.materialIndex ?? 0] }))
    : [{ start: 0, count: indices.length, material }];
  return ranges.map((range) => {
    const uvs = readUvs(geometry, range.material.map);
    const mesh = extractMesh(
      { positions, indices, uvs },
      indices.subarray(range.start, range.start + range.count),
    );
    transformMesh(mesh, matrixWorld);
    return [range.material, mesh];
  });
}

function listLineage(object: three.Object3D | null): NamedNode[] {
  return object ? [{ id: object.id, name: object.name }, ...listLineage(object.parent)] : [];
}

/** Reads a USDZ package or a single USD layer. The loader applies `metersPerUnit` and `upAxis`. */
export async function readUsd(bytes: Uint8Array): Promise<SourceModel> {
  const root = await parseUsd(bytes);
  root.updateMatrixWorld(true);
  const meshes: UsdMesh[] = [];
  root.traverseVisible((object) => {
    if (object instanceof three.Mesh && (object as UsdMesh).geometry.hasAttribute('position'))
      meshes.push(object as UsdMesh);
  });
  assertTriangleCount(
    sumBy(meshes, ({ geometry }) => (geometry.index ?? geometry.getAttribute('position')).count / 3),
  );

  const { materials, warnings } = await readMaterials(meshes);
  const parts = meshes.flatMap((usdMesh) =>
    listSubmeshes(usdMesh).map(([material, mesh]) => ({
      ...mesh,
      ...classifyNode(listLineage(usdMesh), material.name),
      material: materials.get(material) ?? DEFAULT_MATERIAL,
      bounds: computeBounds(mesh),
    })),
  );
  // Most USDZ files are converted from another format by a tool that writes default metadata.
  return { parts, rooms: [], hasExplicitFrame: false, warnings };
}
