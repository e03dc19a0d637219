import {
  Box3,
  Group,
  MathUtils,
  Plane,
  Vector3,
  type BufferGeometry,
  type Mesh,
  type MeshLambertMaterial,
} from 'three';
import { STAGE_GROUPS } from './stages';

export type HouseMesh = Mesh<BufferGeometry, MeshLambertMaterial>;

interface StagePart {
  group: Group;
  meshes: HouseMesh[];
  bounds: Box3;
  clippingPlane: Plane;
}

/** Studs and rafters often lie flush with what covers them, and would flicker through it. */
function pushBehindCoplanarSurfaces({ material }: HouseMesh): void {
  material.polygonOffset = true;
  material.polygonOffsetFactor = 1;
  material.polygonOffsetUnits = 2;
}

/** The meshes of one model version, grouped by construction stage. */
export class House {
  readonly object = new Group();
  /** The extent of all geometry in the model frame, eaves and terrace included. */
  readonly bounds = new Box3();
  private readonly parts: StagePart[];

  constructor(meshesByStage: HouseMesh[][]) {
    this.parts = meshesByStage.map((meshes, stageIndex) => {
      const group = new Group();
      group.name = STAGE_GROUPS[stageIndex];
      meshes.forEach((mesh) => group.add(mesh));
      if (group.name === 'structure') meshes.forEach(pushBehindCoplanarSurfaces);
      const bounds = new Box3().setFromObject(group);
      this.bounds.union(bounds);
      this.object.add(group);
      return { group, meshes, bounds, clippingPlane: new Plane(new Vector3(0, -1, 0)) };
    });
  }

  /**
   * Shows the stages up to `stageProgress`; a fraction builds the next stage from the bottom up.
   * `cutHeightM`, in the model frame, removes the roof and everything above that height.
   */
  setVisibleParts(stageProgress: number, cutHeightM: number | null): void {
    this.parts.forEach(({ group, meshes, bounds, clippingPlane }, stageIndex) => {
      const builtFraction = MathUtils.clamp(stageProgress - stageIndex + 1, 0, 1);
      group.visible = builtFraction > 0 && !(cutHeightM !== null && group.name === 'roof');

      const builtHeightM =
        builtFraction < 1 ? MathUtils.lerp(bounds.min.y, bounds.max.y, builtFraction) : Infinity;
      const clipHeightM = Math.min(builtHeightM, cutHeightM ?? Infinity);
      const isClipped = Number.isFinite(clipHeightM);
      if (isClipped) clippingPlane.constant = this.object.position.y + clipHeightM;
      // A clipping plane disables early depth testing on phone GPUs, so it is attached only while it cuts.
      for (const mesh of meshes) mesh.material.clippingPlanes = isClipped ? [clippingPlane] : null;
    });
  }
}
