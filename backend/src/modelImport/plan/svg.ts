import type { Region } from '../geometry/region.ts';
import type { GroundPoint } from '../manifestSchema.ts';

// The SVG's user space is the model frame in metres: X to the right, Z downwards.

export const COLORS = {
  paper: '#ffffff',
  ink: '#1f2933',
  line: '#66717d',
  faintLine: '#a9a59c',
  floor: '#f6f1e8',
  terrace: '#ecdcc3',
  deckJoint: '#d6c0a0',
  glass: '#d9ecf7',
};

export interface Style {
  fill?: string;
  stroke?: string;
  strokeWidthM?: number;
}

export function formatPoint({ x, z }: GroundPoint): string {
  return `${x.toFixed(4)} ${z.toFixed(4)}`;
}

export function drawPath(data: string, { fill = 'none', stroke = 'none', strokeWidthM = 0 }: Style): string {
  return `<path d="${data}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidthM}" stroke-linejoin="round"/>`;
}

export function drawRegion(region: Region, style: Style): string {
  return drawPath(region.map((ring) => `M${ring.map(formatPoint).join('L')}Z`).join(''), style);
}

export function drawLines(lines: GroundPoint[][], style: Style): string {
  return drawPath(lines.map((line) => `M${line.map(formatPoint).join('L')}`).join(''), style);
}
