import {
  BackSide,
  BoxGeometry,
  ExtrudeGeometry,
  Group,
  MathUtils,
  Mesh,
  MeshBasicMaterial,
  MeshLambertMaterial,
  MeshPhongMaterial,
  Path,
  Shape,
  Vector2,
  Vector3,
  type BufferGeometry,
} from 'three';
import { getRectangleCorners, type Pool } from '../../backend/src/rules/pool';
import { COPING_HEIGHT_M, COPING_WIDTH_M } from '../geometry/poolPlacement';
import type { GroundPoint } from '../geometry/types';
import { createGroundGeometry } from './groundDecal';

const WATER_LEVEL_M = -0.12;
const OUTLINE_WIDTH_M = 0.18;
/** A flat outline would be under one pixel from eye height at 20 m. */
const OUTLINE_HEIGHT_M = 0.2;

/** A rectangular frame of `thicknessM` around an opening of `widthM` by `lengthM`. */
function createRimGeometry(
  widthM: number,
  lengthM: number,
  thicknessM: number,
  heightM: number,
): BufferGeometry {
  const getRing = (marginM: number): Vector2[] =>
    getRectangleCorners(widthM + 2 * marginM, lengthM + 2 * marginM).map(({ x, z }) => new Vector2(x, z));
  const shape = new Shape(getRing(thicknessM));
  shape.holes.push(new Path(getRing(0)));
  return new ExtrudeGeometry(shape, { depth: heightM, bevelEnabled: false }).rotateX(-Math.PI / 2);
}

function replaceGeometry(mesh: Mesh, geometry: BufferGeometry): void {
  mesh.geometry.dispose();
  mesh.geometry = geometry;
}

/** A sunken pool. Its length runs along the local Z axis. */
export class PoolModel {
  // Only back faces are drawn, which leaves the box open towards a camera above it.
  private readonly basin = new Mesh(
    new BoxGeometry().translate(0, -0.5, 0),
    new MeshLambertMaterial({ color: '#bfe9f0', side: BackSide }),
  );
  private readonly water = new Mesh(
    createGroundGeometry(getRectangleCorners(1, 1)).translate(0, WATER_LEVEL_M, 0),
    new MeshPhongMaterial({ color: '#1ea3cf', shininess: 160, transparent: true, opacity: 0.62 }),
  );
  private readonly coping = new Mesh(undefined, new MeshLambertMaterial({ color: '#e6dfd2' }));
  // Drawn over the house, which would otherwise hide the part that overlaps.
  private readonly overlapOutline = new Mesh(
    undefined,
    new MeshBasicMaterial({ color: '#ef2d2d', depthTest: false, transparent: true, toneMapped: false }),
  );
  private size = { widthM: 0, lengthM: 0 };

  readonly object = new Group().add(this.basin, this.water, this.coping, this.overlapOutline);

  constructor() {
    this.object.visible = false;
    this.overlapOutline.renderOrder = 1;
    for (const mesh of [this.basin, this.water, this.coping]) mesh.receiveShadow = true;
  }

  setPool(pool: Pool | null, isOverlapping: boolean): void {
    this.object.visible = pool !== null;
    if (!pool) return;
    const { widthM, lengthM, depthM } = pool;
    this.object.position.set(pool.offsetX, 0, pool.offsetZ);
    this.object.rotation.y = -MathUtils.degToRad(pool.rotationDeg);
    this.basin.scale.set(widthM, depthM, lengthM);
    this.water.scale.set(widthM, 1, lengthM);
    this.overlapOutline.visible = isOverlapping;
    if (widthM !== this.size.widthM || lengthM !== this.size.lengthM) this.resizeRim(widthM, lengthM);
  }

  /** The corners of the water surface in the plot frame, or undefined without a pool. */
  getOpening(): GroundPoint[] | undefined {
    if (!this.object.visible) return undefined;
    return getRectangleCorners(this.size.widthM, this.size.lengthM).map(({ x, z }) =>
      this.object.localToWorld(new Vector3(x, 0, z)),
    );
  }

  private resizeRim(widthM: number, lengthM: number): void {
    this.size = { widthM, lengthM };
    replaceGeometry(this.coping, createRimGeometry(widthM, lengthM, COPING_WIDTH_M, COPING_HEIGHT_M));
    replaceGeometry(
      this.overlapOutline,
      createRimGeometry(
        widthM + 2 * COPING_WIDTH_M,
        lengthM + 2 * COPING_WIDTH_M,
        OUTLINE_WIDTH_M,
        OUTLINE_HEIGHT_M,
      ),
    );
  }
}
