import { Vector3 } from 'three';
import { toLinearColor } from '../renderer/addMeshParts.ts';
import { type PlantBuilder, UP } from './plantBuilder.ts';

type BuildPlant = (builder: PlantBuilder, root: Vector3, scale: number) => void;

function defineShrub(radiusM: number, leafColor: string, flowerColor?: string): BuildPlant {
  return (builder, root, scale) => {
    for (let index = 0; index < (flowerColor ? 36 : 14); index++) {
      const isFlower = flowerColor !== undefined && index >= 14;
      const outward = builder.createDirection();
      outward.y = Math.abs(outward.y);
      builder.addLeafClump({
        center: root
          .clone()
          .setY(0.15)
          .addScaledVector(outward, radiusM * scale * (isFlower ? 1.02 : 0.62)),
        outward,
        radii: new Vector3(1, 0.9, 1).multiplyScalar(isFlower ? 0.075 : radiusM * scale * 0.45),
        color: toLinearColor(isFlower ? flowerColor : leafColor).multiplyScalar(builder.random(0.8, 1.3)),
        leafSizeM: isFlower ? 0.018 : 0.04,
      });
    }
  };
}

function defineTuft(heightM: number, bladeColors: [string, string], flowerColor?: string): BuildPlant {
  const colors = bladeColors.map(toLinearColor);
  const spikeColor = flowerColor && toLinearColor(flowerColor);
  return (builder, root, scale) => {
    for (let index = 0; index < 330; index++) {
      const lean = builder.createDirection().setY(0).multiplyScalar(builder.random(0.15, 0.95));
      const bladeRoot = root.clone().addScaledVector(lean, 0.2);
      const tip = builder.addBlade(
        bladeRoot,
        lean,
        heightM * scale * builder.random(0.6, 1.1),
        0.008,
        colors,
      );
      if (!spikeColor) continue;
      const axis = lean.clone().add(UP).normalize();
      builder.addLeaf(
        tip,
        axis.clone().multiplyScalar(0.075),
        0.017,
        axis,
        spikeColor.clone().multiplyScalar(builder.random(0.6, 1.3)),
      );
    }
  };
}

export const BEDDING_PLANTS = {
  boxwood: defineShrub(0.55, '#587434'),
  laurel: defineShrub(0.95, '#4c6a32'),
  hydrangea: defineShrub(0.62, '#527436', '#9aa6d6'),
  whiteRose: defineShrub(0.55, '#587838', '#f6f1e0'),
  oleander: defineShrub(0.8, '#55703a', '#d9588a'),
  featherGrass: defineTuft(0.8, ['#7c8c42', '#e2cf94']),
  sedge: defineTuft(0.6, ['#4e7030', '#9cb04e']),
  lavender: defineTuft(0.52, ['#62784e', '#93a47e'], '#9d8cba'),
} satisfies Record<string, BuildPlant>;

export type BeddingPlantName = keyof typeof BEDDING_PLANTS;
