import {
  BoxGeometry,
  CanvasTexture,
  CircleGeometry,
  Color,
  CylinderGeometry,
  Group,
  IcosahedronGeometry,
  MathUtils,
  Mesh,
  MeshLambertMaterial,
  PlaneGeometry,
  SRGBColorSpace,
  type BufferGeometry,
} from 'three';
import { mergeGeometries } from 'three/examples/jsm/utils/BufferGeometryUtils.js';
import { createGroundDecal } from '../../../scene/groundDecal';
import { createDrawingContext } from './createDrawingContext';

const FENCE = { minX: -21, maxX: 21, minZ: -9, maxZ: 45, postSpacingM: 3 };
/** Survey stakes, for use as reference points. */
const STAKES = [
  { x: -5, z: 12 },
  { x: 5, z: 12 },
];
const TREES = [
  { x: -15, z: 50, heightM: 10 },
  { x: -8, z: 56, heightM: 12 },
  { x: 6, z: 52, heightM: 9 },
  { x: 13, z: 58, heightM: 13 },
  { x: 19, z: 49, heightM: 9 },
  { x: 26, z: 30, heightM: 10 },
  { x: 25, z: 8, heightM: 8 },
  { x: -26, z: 34, heightM: 11 },
  { x: -25, z: 14, heightM: 8 },
  { x: -12, z: -16, heightM: 9 },
  { x: 9, z: -18, heightM: 11 },
];

function createMergedMesh(geometries: BufferGeometry[], color: string): Mesh {
  return new Mesh(mergeGeometries(geometries), new MeshLambertMaterial({ color, flatShading: true }));
}

function createFence(): Mesh {
  const { minX, maxX, minZ, maxZ, postSpacingM } = FENCE;
  const parts: BufferGeometry[] = [];
  const addPost = (x: number, z: number): number =>
    parts.push(new BoxGeometry(0.14, 1.3, 0.14).translate(x, 0.65, z));
  for (let x = minX; x <= maxX; x += postSpacingM) [minZ, maxZ].forEach((z) => addPost(x, z));
  for (let z = minZ; z <= maxZ; z += postSpacingM) [minX, maxX].forEach((x) => addPost(x, z));
  for (const y of [0.5, 1.05]) {
    for (const z of [minZ, maxZ]) parts.push(new BoxGeometry(maxX - minX, 0.12, 0.04).translate(0, y, z));
    for (const x of [minX, maxX]) {
      parts.push(new BoxGeometry(0.04, 0.12, maxZ - minZ).translate(x, y, (minZ + maxZ) / 2));
    }
  }
  return createMergedMesh(parts, '#9a7d5c');
}

function createTrees(): Group {
  const createCrown = ({ x, z, heightM }: (typeof TREES)[number]): BufferGeometry[] =>
    Array.from({ length: 14 }, () => {
      const getSpread = (fraction: number): number => (MathUtils.seededRandom() - 0.5) * heightM * fraction;
      return new IcosahedronGeometry(heightM * (0.11 + 0.07 * MathUtils.seededRandom()), 1).translate(
        x + getSpread(0.48),
        heightM * 0.62 + getSpread(0.46),
        z + getSpread(0.48),
      );
    });
  const trunks = TREES.map(({ x, z, heightM }) =>
    new CylinderGeometry(0.16, 0.28, heightM * 0.6, 6).translate(x, heightM * 0.3, z),
  );
  const shade = TREES.map(({ x, z, heightM }) =>
    new CircleGeometry(heightM * 0.33, 16).rotateX(-Math.PI / 2).translate(x, 0, z),
  );
  const crowns = TREES.flatMap(createCrown);
  return new Group().add(
    createMergedMesh(trunks, '#5f4a38'),
    ...['#4d7a43', '#628c4a'].map((color, colorIndex) =>
      createMergedMesh(
        crowns.filter((_, index) => index % 2 === colorIndex),
        color,
      ),
    ),
    createGroundDecal(mergeGeometries(shade), '#1f3318', 0.25),
  );
}

/** Flagstones under the starting point: a flat, detailed surface for the image target. */
function createPaving(): Mesh {
  const stoneSizePx = 64;
  const context = createDrawingContext(8 * stoneSizePx, 8 * stoneSizePx);
  const { canvas } = context;
  context.fillStyle = '#6f6a60';
  context.fillRect(0, 0, canvas.width, canvas.height);
  for (let row = 0; row < 8; row += 1) {
    for (let column = -1; column < 8; column += 1) {
      context.fillStyle = new Color('#a79d8c')
        .lerp(new Color('#d3ccbf'), MathUtils.seededRandom())
        .getStyle();
      const left = (column + (row % 2) / 2) * stoneSizePx;
      context.fillRect(left + 2, row * stoneSizePx + 2, stoneSizePx - 4, stoneSizePx - 4);
    }
  }
  const map = Object.assign(new CanvasTexture(canvas), { colorSpace: SRGBColorSpace });
  const geometry = new PlaneGeometry(2.6, 2.6).rotateX(-Math.PI / 2).translate(0, 0.01, 0);
  return new Mesh(geometry, new MeshLambertMaterial({ map }));
}

function createStakes(): Group {
  const createParts = (sideM: number, heightM: number, y: number): BufferGeometry[] =>
    STAKES.map(({ x, z }) => new BoxGeometry(sideM, heightM, sideM).translate(x, y, z));
  return new Group().add(
    createMergedMesh(createParts(0.06, 0.5, 0.25), '#d9c39a'),
    createMergedMesh(createParts(0.07, 0.12, 0.5), '#f0742a'),
  );
}

/** What the camera would see of the real plot, in the world frame. */
export function createScenery(): Group {
  MathUtils.seededRandom(3);
  return new Group().add(createFence(), createTrees(), createPaving(), createStakes());
}
