import { Vector3 } from 'three';
import { toLinearColor } from '../renderer/addMeshParts.ts';
import { type PlantBuilder, UP } from './plantBuilder.ts';

/** `coarseness` is 1 beside the house and grows with distance, where fewer and larger leaves suffice. */
type BuildTree = (builder: PlantBuilder, root: Vector3, scale: number, coarseness: number) => void;

interface Broadleaf {
  heightM: number;
  crownRadiusM: number;
  crownHeightM: number;
  clumpRadiusM: number;
  clumpCount: number;
  leafSizeM: number;
  leafColors: [string, string];
  barkColor?: string;
}

const BARK_COLOR = '#54463a';

function defineBroadleaf(species: Broadleaf): BuildTree {
  const [darkColor, lightColor] = species.leafColors.map(toLinearColor);
  const barkColor = toLinearColor(species.barkColor ?? BARK_COLOR);
  return (builder, root, scale, coarseness) => {
    const { random } = builder;
    const crownRadii = new Vector3(
      species.crownRadiusM,
      species.crownHeightM / 2,
      species.crownRadiusM,
    ).multiplyScalar(scale);
    const crownCenter = new Vector3(
      random(-0.3, 0.3),
      species.heightM * scale - crownRadii.y,
      random(-0.3, 0.3),
    ).add(root);
    const fork = root.clone().lerp(crownCenter, 1 - (crownRadii.y * 0.95) / crownCenter.y);
    const trunkRadiusM = (0.04 + species.crownRadiusM * 0.045) * scale;
    builder.addStem(root, fork, trunkRadiusM * 1.25, trunkRadiusM * 0.85, barkColor);
    const limbEnds = Array.from({ length: 6 }, () =>
      builder.createDirection().multiply(crownRadii).multiplyScalar(0.45).add(crownCenter),
    );
    for (const end of limbEnds)
      builder.addStem(fork, end, trunkRadiusM * 0.6, trunkRadiusM * 0.25, barkColor);

    const treeTone = random(0, 0.5);
    for (let index = 0; index < species.clumpCount; index++) {
      const outward = builder.createDirection();
      const center = outward.clone().multiply(crownRadii).multiplyScalar(random(0.5, 1)).add(crownCenter);
      const [limbEnd] = limbEnds.toSorted(
        (first, second) => first.distanceTo(center) - second.distanceTo(center),
      );
      if (coarseness < 2) builder.addStem(limbEnd, center, trunkRadiusM * 0.22, 0.01, barkColor);
      builder.addLeafClump({
        center,
        outward,
        radii: new Vector3(1, 0.62, 1).multiplyScalar(species.clumpRadiusM * scale * random(0.65, 1.25)),
        color: darkColor.clone().lerp(lightColor, treeTone + random(0, 0.5)),
        leafSizeM: species.leafSizeM * coarseness,
      });
    }
  };
}

const buildFir: BuildTree = (builder, root, scale, coarseness) => {
  const { random } = builder;
  const heightM = 15 * scale;
  const color = toLinearColor('#35522f').lerp(toLinearColor('#587038'), random());
  builder.addStem(root, root.clone().setY(heightM), 0.2 * scale, 0.015, toLinearColor(BARK_COLOR));
  for (let index = 0; index < 190; index++) {
    const level = random(0.12, 1);
    const lengthM = (0.15 + 3.2 * (1 - level)) * scale * random(0.7, 1.1);
    const outward = new Vector3(Math.cos(index * 2.4), 0, Math.sin(index * 2.4));
    for (let spray = 0; spray < (lengthM * 62) / coarseness ** 2; spray++) {
      const along = Math.sqrt(random());
      const base = builder
        .createDirection()
        .multiplyScalar(random(0, 0.17 * lengthM * (1.15 - along)))
        .add(root);
      base.addScaledVector(outward, along * lengthM).y +=
        level * heightM + lengthM * along * (level - 0.85 + 0.25 * along) * 0.7;
      const axis = builder
        .createDirection()
        .add(outward)
        .addScaledVector(UP, -0.4)
        .setLength(0.26 * coarseness);
      const normal = builder
        .createDirection()
        .multiplyScalar(0.6)
        .add(outward)
        .addScaledVector(UP, 0.4)
        .normalize();
      builder.addLeaf(
        base,
        axis,
        0.09 * coarseness,
        normal,
        color.clone().multiplyScalar(0.3 + along * random(0.6, 1)),
      );
    }
  }
};

const buildCypress: BuildTree = (builder, root, scale, coarseness) => {
  for (let level = 0.04; level < 1; level += 0.016) {
    const radiusM = scale * (0.08 + 0.56 * Math.sin(Math.PI * level ** 0.62));
    const outward = builder.createDirection().setY(0);
    builder.addLeafClump({
      center: root
        .clone()
        .setY(level * 8.5 * scale)
        .addScaledVector(outward, radiusM * 0.35),
      outward,
      radii: new Vector3(radiusM * 0.8, 0.55, radiusM * 0.8),
      color: toLinearColor('#41592f'),
      leafSizeM: 0.085 * coarseness,
    });
  }
};

/** The monkey-puzzle tree: a bare trunk under an umbrella of rope-like branches that curve upwards. */
const buildAraucaria: BuildTree = (builder, root, scale) => {
  const heightM = 15 * scale;
  const color = toLinearColor('#3a5530');
  builder.addStem(root, root.clone().setY(heightM), 0.3 * scale, 0.09, toLinearColor('#6b6157'));
  for (let index = 0; index < 64; index++) {
    const level = Math.floor(index / 8) / 7;
    const lengthM = (3.7 - 2.2 * level ** 2) * scale * builder.random(0.8, 1.1);
    const outward = new Vector3(Math.cos(index * 2.4), 0, Math.sin(index * 2.4));
    for (let along = 0.05; along < 1; along += 0.005) {
      const base = root.clone().addScaledVector(outward, along * lengthM);
      base.y = heightM * (0.76 + 0.23 * level) + lengthM * along * (0.5 * level - 0.55 + 0.5 * along ** 2);
      const direction = builder.createDirection();
      builder.addLeaf(base, direction.clone().multiplyScalar(0.08 + 0.24 * along), 0.09, direction, color);
    }
  }
};

export const TREES = {
  fir: buildFir,
  cypress: buildCypress,
  araucaria: buildAraucaria,
  beech: defineBroadleaf({
    heightM: 12,
    crownRadiusM: 3.8,
    crownHeightM: 9,
    clumpRadiusM: 0.95,
    clumpCount: 80,
    leafSizeM: 0.14,
    leafColors: ['#47652c', '#839638'],
  }),
  oak: defineBroadleaf({
    heightM: 8,
    crownRadiusM: 4,
    crownHeightM: 5.6,
    clumpRadiusM: 0.9,
    clumpCount: 75,
    leafSizeM: 0.13,
    leafColors: ['#465c2e', '#7b8a40'],
  }),
  olive: defineBroadleaf({
    heightM: 4.6,
    crownRadiusM: 2.2,
    crownHeightM: 3.1,
    clumpRadiusM: 0.5,
    clumpCount: 70,
    leafSizeM: 0.075,
    leafColors: ['#6a7a52', '#a2ab82'],
    barkColor: '#6e6152',
  }),
  stonePine: defineBroadleaf({
    heightM: 11.5,
    crownRadiusM: 4.6,
    crownHeightM: 3.2,
    clumpRadiusM: 1,
    clumpCount: 70,
    leafSizeM: 0.14,
    leafColors: ['#425c2c', '#6c8238'],
  }),
  birch: defineBroadleaf({
    heightM: 8,
    crownRadiusM: 1.9,
    crownHeightM: 5.6,
    clumpRadiusM: 0.5,
    clumpCount: 70,
    leafSizeM: 0.085,
    leafColors: ['#7c9636', '#c0b846'],
    barkColor: '#cfc8ba',
  }),
  maple: defineBroadleaf({
    heightM: 6.5,
    crownRadiusM: 2.6,
    crownHeightM: 4.6,
    clumpRadiusM: 0.6,
    clumpCount: 75,
    leafSizeM: 0.09,
    leafColors: ['#a8502a', '#d69a3a'],
  }),
} satisfies Record<string, BuildTree>;

export type TreeName = keyof typeof TREES;
