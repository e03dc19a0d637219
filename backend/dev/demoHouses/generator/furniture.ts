import { CEILING_HEIGHT_M, type HouseDesign } from './houseDesign.ts';
import type { MaterialName } from './materials.ts';
import type { MeshBuilder, Point } from './meshBuilder.ts';
import { createRandom } from './noise.ts';
import { divideRange } from './rectangles.ts';

// Each piece is centred on X, has its back at Z = 0 and faces +Z, unless its comment says otherwise.

export type Finishes = HouseDesign['finishes'];

function addLegs(
  builder: MeshBuilder,
  material: MaterialName,
  [widthM, heightM, depthM]: Point,
  sideM: number,
): void {
  for (const x of [-widthM / 2, widthM / 2]) {
    for (const z of [-depthM / 2, depthM / 2]) builder.addBox(material, [x, 0, z], [sideM, heightM, sideM]);
  }
}

function addVase(builder: MeshBuilder, material: MaterialName, position: Point): void {
  builder.addLathe(material, position, [
    [0.04, 0],
    [0.08, 0.07],
    [0.075, 0.14],
    [0.025, 0.21],
    [0.03, 0.26],
  ]);
}

function addBowl(builder: MeshBuilder, material: MaterialName, position: Point): void {
  builder.addLathe(material, position, [
    [0.05, 0],
    [0.13, 0.03],
    [0.17, 0.08],
    [0, 0.04],
  ]);
}

export function buildSofa(
  builder: MeshBuilder,
  widthM: number,
  fabric: MaterialName,
  accent: MaterialName,
): void {
  addLegs(builder.moveFrame([0, 0, 0.47]), 'walnut', [widthM - 0.2, 0.14, 0.7], 0.04);
  builder.addRoundedBox(fabric, [0, 0.13, 0.47], [widthM - 0.02, 0.17, 0.86], 0.03);
  builder.addRoundedBox(fabric, [0, 0.14, 0.11], [widthM - 0.02, 0.56, 0.16], 0.05);
  const edges = divideRange(0.14 - widthM / 2, widthM / 2 - 0.14, 0.9);
  const seatWidthM = edges[1] - edges[0];
  for (const edge of edges.slice(1)) {
    const x = edge - seatWidthM / 2;
    builder.addRoundedBox(fabric, [x, 0.29, 0.56], [seatWidthM, 0.16, 0.72]);
    builder
      .moveFrame([x, 0.42, 0.3], 0, -0.2)
      .addRoundedBox(fabric, [0, 0, 0], [seatWidthM, 0.42, 0.18], 0.08);
  }
  for (const sign of [-1, 1]) {
    builder.addRoundedBox(fabric, [sign * (widthM / 2 - 0.07), 0.13, 0.47], [0.15, 0.47, 0.88], 0.05);
    if (widthM < 1.2) continue;
    const cushion = builder.moveFrame([sign * (widthM / 2 - 0.38), 0.44, 0.5], -sign * 0.35, -0.35);
    cushion.addRoundedBox(sign < 0 ? accent : 'wool', [0, 0, 0], [0.42, 0.38, 0.13], 0.065);
  }
}

/** Centred on the origin. */
export function buildCoffeeTable(builder: MeshBuilder): void {
  builder.addLathe(
    'oak',
    [0, 0, 0],
    [
      [0.2, 0],
      [0.15, 0.32],
    ],
  );
  builder.addLathe(
    'oak',
    [0, 0.32, 0],
    [
      [0, 0],
      [0.39, 0],
      [0.4, 0.005],
      [0.4, 0.03],
      [0.39, 0.035],
      [0, 0.035],
    ],
  );
  builder.moveFrame([0.1, 0.355, 0.05], 0.4).addBox('ceramic', [0, 0, 0], [0.26, 0.03, 0.2]);
  addVase(builder, 'graphite', [-0.15, 0.355, -0.05]);
}

export function buildPicture(builder: MeshBuilder, accent: MaterialName): void {
  for (const [x, material] of [
    [-0.36, accent],
    [0.36, 'ochre'],
  ] as const) {
    builder.addBox('oak', [x, 1.2, 0.015], [0.62, 0.82, 0.03]);
    builder.addBox('ceramic', [x, 1.22, 0.02], [0.58, 0.78, 0.03]);
    builder.addBox(x < 0 ? 'wool' : accent, [x, 1.32, 0.022], [0.4, x < 0 ? 0.34 : 0.18, 0.03]);
    builder.moveFrame([x + 0.04, 1.7, 0.04], 0, Math.PI / 2).addLathe(
      material,
      [0, 0, 0],
      [
        [0.155, 0],
        [0, 0.001],
      ],
    );
  }
}

export function buildFloorLamp(builder: MeshBuilder): void {
  builder.addLathe(
    'graphite',
    [0, 0, 0.25],
    [
      [0.14, 0],
      [0.14, 0.02],
      [0.012, 0.025],
      [0.012, 1.35],
    ],
  );
  builder.addLathe(
    'ceramic',
    [0, 1.3, 0.25],
    [
      [0.21, 0],
      [0.15, 0.3],
    ],
  );
}

export function buildPottedPlant(builder: MeshBuilder): void {
  const random = createRandom(7);
  builder.addLathe(
    'linen',
    [0, 0, 0.3],
    [
      [0.12, 0],
      [0.18, 0.2],
      [0.17, 0.4],
      [0, 0.37],
    ],
  );
  builder.addBox('walnut', [0, 0.35, 0.3], [0.02, 1.1, 0.02]);
  for (let index = 0; index < 46; index++) {
    const leaf = builder.moveFrame([0, random(0.7, 1.5), 0.3], index * 2.4, random(-1.1, -0.2));
    for (const sign of [-1, 1]) {
      leaf.addPolygon('leaf', [
        [0, 0, 0.02],
        [sign * 0.06, 0.02, 0.13],
        [sign * 0.065, 0.01, 0.24],
        [0, -0.04, 0.34],
      ]);
    }
  }
}

/** Centred on the origin, with its length along X and chairs on both long sides. */
export function buildDiningSet(builder: MeshBuilder, lengthM: number, chairMaterial: MaterialName): void {
  builder.addBox('oak', [0, 0.71, 0], [lengthM, 0.04, 0.86]);
  addLegs(builder, 'oak', [lengthM - 0.12, 0.71, 0.72], 0.055);
  addBowl(builder, 'ceramic', [0.15, 0.75, 0]);
  addVase(builder, 'rust', [-0.22, 0.75, 0.04]);
  const edges = divideRange(0.1 - lengthM / 2, lengthM / 2 - 0.1, 0.7);
  for (const edge of edges.slice(1)) {
    for (const sign of [-1, 1]) {
      const chair = builder.moveFrame(
        [edge - (edges[1] - edges[0]) / 2, 0, sign * 0.46],
        sign > 0 ? Math.PI : 0,
      );
      addLegs(chair, chairMaterial, [0.37, 0.44, 0.36], 0.028);
      chair.addBox('linen', [0, 0.43, 0], [0.42, 0.04, 0.42]);
      for (const x of [-0.185, 0.185])
        chair.addBeam(chairMaterial, [x, 0.44, -0.18], [x, 0.78, -0.23], 0.028);
      chair.moveFrame([0, 0.67, -0.2], 0, -0.15).addBox(chairMaterial, [0, 0, 0], [0.42, 0.13, 0.02]);
    }
  }
}

/** Centred on the origin. */
export function buildPendant(builder: MeshBuilder): void {
  builder.addLathe(
    'graphite',
    [0, 1.85, 0],
    [
      [0.21, 0],
      [0.19, 0.08],
      [0.12, 0.16],
      [0.02, 0.2],
    ],
  );
  builder.addBox('graphite', [0, 2.04, 0], [0.008, CEILING_HEIGHT_M - 2.06, 0.008]);
}

export function buildKitchen(
  builder: MeshBuilder,
  widthM: number,
  finishes: Finishes,
  hasWallUnits: boolean,
): void {
  const startX = 0.62 - widthM / 2;
  const counterWidthM = widthM - 0.62;
  builder.addBox('graphite', [0, 0, 0.27], [widthM - 0.02, 0.86, 0.54]);
  builder.addBox(finishes.cabinets, [startX - 0.31, 0.1, 0.3], [0.61, 2.15, 0.6]);
  builder.addBox('graphite', [startX - 0.31, 1, 0.6], [0.52, 0.5, 0.02]);
  builder.addBox('ceramic', [0.31, 0.87, 0.31], [counterWidthM, 0.04, 0.62]);
  const edges = divideRange(startX, widthM / 2, 0.62);
  const unitWidthM = edges[1] - edges[0];
  for (const edge of edges.slice(1)) {
    const x = edge - unitWidthM / 2;
    builder.addBox(finishes.cabinets, [x, 0.1, 0.3], [unitWidthM - 0.008, 0.5, 0.58]);
    builder.addBox(finishes.cabinets, [x, 0.615, 0.3], [unitWidthM - 0.008, 0.235, 0.58]);
    if (hasWallUnits) builder.addBox('oak', [x, 1.55, 0.17], [unitWidthM - 0.008, 0.7, 0.34]);
  }
  const sinkX = startX + 0.5;
  builder.addBox('concrete', [sinkX, 0.91, 0.33], [0.5, 0.004, 0.38]);
  builder.addBox('graphite', [sinkX, 0.91, 0.09], [0.022, 0.32, 0.022]);
  builder.addBox('graphite', [sinkX, 1.21, 0.18], [0.022, 0.022, 0.2]);
  builder.addBox('graphite', [widthM / 2 - 0.4, 0.91, 0.32], [0.56, 0.008, 0.48]);
  addVase(builder, finishes.textile, [sinkX + 0.42, 0.91, 0.14]);
}

export function buildBed(builder: MeshBuilder, widthM: number, accent: MaterialName): void {
  builder.addBox('oak', [0, 0, 0.03], [widthM + 0.1, 0.95, 0.06]);
  builder.addBox('oak', [0, 0.05, 1.02], [widthM, 0.22, 1.96]);
  builder.addRoundedBox('ceramic', [0, 0.26, 1.02], [widthM - 0.02, 0.25, 1.92]);
  builder.addRoundedBox(accent, [0, 0.24, 1.52], [widthM + 0.03, 0.29, 0.7]);
  for (const x of widthM > 1.2 ? [-0.36, 0.36] : [0]) {
    builder.moveFrame([x, 0.53, 0.3], 0, 0.35).addRoundedBox('linen', [0, 0, 0], [0.62, 0.13, 0.4]);
  }
}

export function buildCabinet(
  builder: MeshBuilder,
  material: MaterialName,
  [widthM, heightM, depthM]: Point,
): void {
  builder.addBox('graphite', [0, 0, depthM / 2 - 0.02], [widthM - 0.06, 0.12, depthM - 0.08]);
  for (const sign of [-1, 1]) {
    builder.addBox(
      material,
      [(sign * widthM) / 4, 0.1, depthM / 2],
      [widthM / 2 - 0.006, heightM - 0.1, depthM],
    );
  }
}

export function buildSideboard(builder: MeshBuilder, accent: MaterialName): void {
  buildCabinet(builder, 'walnut', [1.4, 0.7, 0.4]);
  addVase(builder, 'ceramic', [-0.45, 0.7, 0.2]);
  addBowl(builder, accent, [0.3, 0.7, 0.2]);
  buildPicture(builder, accent);
}

export function buildVanity(builder: MeshBuilder): void {
  buildCabinet(builder, 'oak', [0.7, 0.78, 0.45]);
  addBowl(builder, 'ceramic', [0, 0.78, 0.24]);
}

export function buildToilet(builder: MeshBuilder): void {
  builder.addRoundedBox('ceramic', [0, 0, 0.34], [0.37, 0.42, 0.6], 0.14);
  builder.addBox('ceramic', [0, 0.3, 0.08], [0.38, 0.5, 0.16]);
}

export function buildShower(builder: MeshBuilder): void {
  builder.addBox('ceramic', [0, 0, 0.4], [0.8, 0.05, 0.8]);
  builder.addBox('graphite', [0, 1, 0.02], [0.025, 1.1, 0.025]);
  builder.addBox('graphite', [0, 2.08, 0.16], [0.2, 0.02, 0.3]);
}

export function buildLounger(builder: MeshBuilder): void {
  addLegs(builder.moveFrame([0, 0, 0.95]), 'oak', [0.58, 0.22, 1.6], 0.05);
  builder.addBox('oak', [0, 0.2, 0.95], [0.68, 0.05, 1.9]);
  builder.addRoundedBox('linen', [0, 0.25, 1.27], [0.62, 0.08, 1.22], 0.035);
  builder.moveFrame([0, 0.26, 0.66], 0, 0.6).addRoundedBox('linen', [0, 0, -0.35], [0.62, 0.08, 0.72], 0.035);
}
