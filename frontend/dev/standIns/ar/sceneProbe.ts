import { Line3, Mesh, Plane, Vector3 } from 'three';
import { getBearing } from '../../../geometry/angles';
import type { GroundPoint, Vector3 as Point } from '../../../geometry/types';
import type { ScreenPoint } from '../../../native/adapters/ar';
import { createDrawingContext } from './createDrawingContext';
import type { SimulatorRenderer } from './SimulatorRenderer';

export type Rgb = [number, number, number];

/** Measures what the simulator has loaded and drawn, in the world frame. */
export interface SceneProbe {
  /** Null while the house is hidden. */
  getHousePose(): (Point & { headingDeg: number }) | null;
  /** Returns the points where the edges of the house's triangles cross the height `y`. */
  sliceHouse(y: number): GroundPoint[];
  projectPoint(point: Point): ScreenPoint | null;
  getPixelColor(point: Point): Rgb | null;
  countPixels(color: Rgb, tolerance: number): number;
}

function readPixels(renderer: SimulatorRenderer): ImageData {
  const { clientWidth, clientHeight } = renderer.canvas;
  const context = createDrawingContext(clientWidth, clientHeight);
  renderer.render();
  context.drawImage(renderer.canvas, 0, 0, clientWidth, clientHeight);
  return context.getImageData(0, 0, clientWidth, clientHeight);
}

function sliceMesh(mesh: Mesh, plane: Plane): GroundPoint[] {
  const indices = Array.from(mesh.geometry.index?.array ?? []);
  const getVertex = (index: number): Vector3 =>
    mesh.localToWorld(mesh.getVertexPosition(index, new Vector3()));
  return indices.flatMap((vertexIndex, position) => {
    const nextIndex = indices[position % 3 === 2 ? position - 2 : position + 1];
    const point = plane.intersectLine(new Line3(getVertex(vertexIndex), getVertex(nextIndex)), new Vector3());
    return point ? [{ x: point.x, z: point.z }] : [];
  });
}

export function createSceneProbe(renderer: SimulatorRenderer): SceneProbe {
  return {
    getHousePose() {
      const object = renderer.house?.object;
      if (!object?.visible) return null;
      const { x, y, z } = object.getWorldPosition(new Vector3());
      return { x, y, z, headingDeg: getBearing(object.getWorldDirection(new Vector3())) };
    },

    sliceHouse(y) {
      const slices: GroundPoint[][] = [];
      renderer.house?.object.traverseVisible((object) => {
        if (object instanceof Mesh) slices.push(sliceMesh(object, new Plane(new Vector3(0, 1, 0), -y)));
      });
      return slices.flat();
    },

    projectPoint: (point) => renderer.projectPoint(point),

    getPixelColor(point) {
      const screenPoint = renderer.projectPoint(point);
      if (!screenPoint) return null;
      const { data, width } = readPixels(renderer);
      const offset = 4 * (Math.floor(screenPoint.y) * width + Math.floor(screenPoint.x));
      return [data[offset], data[offset + 1], data[offset + 2]];
    },

    countPixels(color, tolerance) {
      const { data } = readPixels(renderer);
      let pixelCount = 0;
      for (let offset = 0; offset < data.length; offset += 4) {
        if (color.every((channel, index) => Math.abs(data[offset + index] - channel) <= tolerance))
          pixelCount += 1;
      }
      return pixelCount;
    },
  };
}
