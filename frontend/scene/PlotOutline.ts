import { Group, ShapeGeometry, Vector3, type Camera, type Mesh } from 'three';
import { Font } from 'three/examples/jsm/loaders/FontLoader.js';
import type { ViewState } from '../../backend/src/rules/cast';
import { getRectangleCorners } from '../../backend/src/rules/pool';
import { toRadians } from '../geometry/angles';
import { createGroundDecal, createGroundGeometry } from './groundDecal';
import labelFont from './labelFont.json';

/** A rectangle centred on the origin. `headingDeg` is the bearing of its depth axis. */
export type PlotRectangle = NonNullable<ViewState['plot']>;

const MARKING_COLOR = '#ffffff';
const MARKING_OPACITY = 0.92;
const LINE_WIDTH_M = 0.14;

// expo-gl has no 2D canvas, so text is geometry.
function createLabel(text: string, sizeM: number): Mesh {
  const geometry = new ShapeGeometry(new Font(labelFont).generateShapes(text, sizeM), 4);
  return createGroundDecal(geometry.center().rotateX(-Math.PI / 2), MARKING_COLOR, MARKING_OPACITY);
}

function createNorthArrow(sizeM: number): Group {
  const arrowOutline = [
    { x: 0, z: -1 },
    { x: 0.7, z: 1 },
    { x: 0, z: 0.5 },
    { x: -0.7, z: 1 },
  ];
  const arrow = createGroundDecal(createGroundGeometry(arrowOutline), MARKING_COLOR, MARKING_OPACITY);
  const letter = createLabel('N', 1);
  letter.position.z = -1.8;
  const group = new Group().add(arrow, letter);
  group.scale.setScalar(sizeM);
  return group;
}

/** The plot's boundary, with the length of each side and a north arrow drawn on the lawn. */
export class PlotOutline {
  readonly object = new Group();
  private readonly labels: Mesh[];
  private readonly cameraRight = new Vector3();
  private readonly labelRight = new Vector3();

  constructor({ widthM, depthM, headingDeg }: PlotRectangle) {
    const labelSizeM = Math.max(0.5, Math.hypot(widthM, depthM) / 36);
    const inner = getRectangleCorners(widthM - LINE_WIDTH_M, depthM - LINE_WIDTH_M);
    const outer = getRectangleCorners(widthM + LINE_WIDTH_M, depthM + LINE_WIDTH_M);

    this.labels = [0, 1, 2, 3].map((sideIndex) => {
      const [lengthM, spanM] = sideIndex % 2 === 0 ? [widthM, depthM] : [depthM, widthM];
      const label = createLabel(`${Math.round(lengthM * 10) / 10} m`, labelSizeM);
      return label.rotateY((sideIndex * Math.PI) / 2).translateZ(spanM / 2 + labelSizeM * 1.1);
    });

    const northArrow = createNorthArrow(labelSizeM);
    northArrow.position.set(widthM / 2 - 3 * labelSizeM, 0, 3 * labelSizeM - depthM / 2);
    northArrow.rotation.y = toRadians(headingDeg);

    this.object.rotation.y = -toRadians(headingDeg);
    this.object.add(
      createGroundDecal(createGroundGeometry(inner), '#e2f0b8', 0.14),
      createGroundDecal(createGroundGeometry(outer, inner), MARKING_COLOR, MARKING_OPACITY),
      northArrow,
      ...this.labels,
    );
  }

  /** Turns each label that `camera` would see upside down. */
  turnLabelsTowards(camera: Camera): void {
    this.cameraRight.set(1, 0, 0).applyQuaternion(camera.quaternion);
    for (const label of this.labels) {
      this.labelRight.set(1, 0, 0).applyQuaternion(label.quaternion).applyQuaternion(this.object.quaternion);
      if (this.labelRight.dot(this.cameraRight) < 0) label.rotateY(Math.PI);
    }
  }
}
