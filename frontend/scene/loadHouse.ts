import {
  LinearFilter,
  LinearMipmapLinearFilter,
  Mesh,
  RepeatWrapping,
  type BufferGeometry,
  type MeshStandardMaterial,
  type Object3D,
  type Texture,
} from 'three';
import { GLTFLoader, type GLTFLoaderPlugin, type GLTFParser } from 'three/examples/jsm/loaders/GLTFLoader.js';
import { House, type HouseMesh } from './House';
import { createHouseMaterial } from './houseMaterial';
import { STAGE_GROUPS } from './stages';

/** Turns an embedded PNG or JPEG into a texture. Browsers and expo-gl need different image objects. */
export type DecodeTexture = (bytes: Uint8Array<ArrayBuffer>, mimeType: string) => Promise<Texture>;

interface HouseFiles {
  modelBytes: ArrayBuffer;
  glassBytes: ArrayBuffer | null;
}

const MAX_GLASS_OPACITY = 0.22;

/** Replaces the loader's own image path, which needs `Blob` and object URLs. */
function createTexturePlugin(parser: GLTFParser, decodeTexture: DecodeTexture): GLTFLoaderPlugin {
  return {
    name: 'injectedTextureDecoder',
    async loadTexture(textureIndex) {
      const image = parser.json.images[parser.json.textures[textureIndex].source];
      const buffer: ArrayBuffer = await parser.getDependency('bufferView', image.bufferView);
      const texture = await decodeTexture(new Uint8Array(buffer), image.mimeType);
      texture.flipY = false;
      texture.wrapS = texture.wrapT = RepeatWrapping;
      texture.magFilter = LinearFilter;
      texture.minFilter = LinearMipmapLinearFilter;
      texture.generateMipmaps = true;
      texture.anisotropy = 4;
      texture.needsUpdate = true;
      return texture;
    },
  };
}

function listMeshes(root: Object3D): Mesh<BufferGeometry, MeshStandardMaterial>[] {
  const meshes: Mesh<BufferGeometry, MeshStandardMaterial>[] = [];
  root.traverse((object) => {
    if (object instanceof Mesh) meshes.push(object);
  });
  return meshes;
}

function createOpaqueMesh(source: Mesh<BufferGeometry, MeshStandardMaterial>): HouseMesh {
  const mesh = new Mesh(source.geometry, createHouseMaterial(source.material));
  mesh.castShadow = true;
  mesh.receiveShadow = true;
  return mesh;
}

function createGlassMesh(source: Mesh<BufferGeometry, MeshStandardMaterial>): HouseMesh {
  const material = createHouseMaterial(source.material);
  material.transparent = true;
  material.opacity = Math.min(source.material.opacity, MAX_GLASS_OPACITY);
  material.depthWrite = false;
  material.forceSinglePass = true;
  return new Mesh(source.geometry, material);
}

/** Parses the files of an imported model version. Their transforms are baked, so only meshes are kept. */
export async function loadHouse(files: HouseFiles, decodeTexture: DecodeTexture): Promise<House> {
  const loader = new GLTFLoader().register((parser) => createTexturePlugin(parser, decodeTexture));
  const model = await loader.parseAsync(files.modelBytes, '');
  const glass = files.glassBytes && (await loader.parseAsync(files.glassBytes, ''));

  const meshesByStage = STAGE_GROUPS.map((stage) => {
    const stageNode = model.scene.children.find((node) => node.name === stage);
    const meshes = stageNode ? listMeshes(stageNode).map(createOpaqueMesh) : [];
    return glass && stage === 'finishes'
      ? [...meshes, ...listMeshes(glass.scene).map(createGlassMesh)]
      : meshes;
  });
  return new House(meshesByStage);
}
