import { Vector3 } from 'three';
import { describe, expect, test } from 'vitest';
import { addHorizontalQuad } from '../../../dev/demoHouses/landscape/terrain.ts';
import { BoundingVolumeHierarchy } from '../../../dev/demoHouses/renderer/boundingVolumeHierarchy.ts';
import { Camera } from '../../../dev/demoHouses/renderer/camera.ts';
import { rasterize } from '../../../dev/demoHouses/renderer/rasterize.ts';
import { SurfacePoint } from '../../../dev/demoHouses/renderer/surfacePoint.ts';
import { TriangleSet } from '../../../dev/demoHouses/renderer/triangleSet.ts';

const EYE = new Vector3(0.13, 2, 5);

/** A ground that extends behind the camera, and a row of steps on it. */
function createSteps() {
  const set = new TriangleSet();
  addHorizontalQuad(set, { kind: 'matte' }, [-50, -51, 53, 50], 0);
  for (let step = 1; step <= 8; step++) {
    addHorizontalQuad(set, { kind: 'matte' }, [-1.01, -step * 0.53, 1.07, 1 - step * 0.53], step * 0.15);
  }
  return set;
}

describe('the picture renderer', () => {
  test('rasterizes the triangle that a ray through each pixel hits', () => {
    const sets = [createSteps()];
    const view = { position: EYE, target: new Vector3(), focalRatio: 1, horizonRatio: 0.31, exposure: 1 };
    const camera = new Camera(view, 30, 20);
    const hierarchy = new BoundingVolumeHierarchy(sets);

    const { ids } = rasterize(sets, camera.projectPoint, 30, 20);

    const tracedIds = ids.map((_id, pixel) =>
      hierarchy.findNearestHit(EYE, camera.getRayDirection(pixel, new Vector3())),
    );
    expect(new Set(ids).size).toBeGreaterThan(8);
    expect(ids).toEqual(tracedIds);
  });

  test('turns the normal of a surface towards a ray from behind it', () => {
    const point = new SurfacePoint().resolveHit(
      [createSteps()],
      0,
      new Vector3(20, -1, 20),
      new Vector3(0, 1, 0),
      0,
    );
    expect(point.normal.y).toBe(-1);
  });
});
