import type { BeddingPlantName } from './beddingPlants.ts';
import type { TreeName } from './trees.ts';

export interface Landscape {
  lawnColors: [string, string];
  meadowColor: string;
  /** Planted beside the house. */
  gardenTrees: TreeName[];
  /** Planted behind it and around the plot. */
  woodlandTrees: TreeName[];
  woodlandTreeCount: number;
  beddingPlants: BeddingPlantName[];
  foregroundPlant: BeddingPlantName;
  mountains: { heightM: number; color: string; snowLineM: number; hasVolcano?: boolean };
}

export const LANDSCAPES = {
  southernChile: {
    lawnColors: ['#4f6c34', '#7b8c48'],
    meadowColor: '#8a9446',
    gardenTrees: ['birch', 'araucaria', 'beech', 'beech'],
    woodlandTrees: ['beech', 'beech', 'oak', 'araucaria'],
    woodlandTreeCount: 60,
    beddingPlants: ['sedge', 'hydrangea', 'featherGrass', 'boxwood', 'sedge'],
    foregroundPlant: 'sedge',
    mountains: { heightM: 260, color: '#3a5238', snowLineM: 400, hasVolcano: true },
  },
  centralChile: {
    lawnColors: ['#587038', '#88914e'],
    meadowColor: '#b8a262',
    gardenTrees: ['oak', 'olive', 'oak'],
    woodlandTrees: ['oak', 'oak', 'olive'],
    woodlandTreeCount: 44,
    beddingPlants: ['featherGrass', 'lavender', 'whiteRose', 'featherGrass', 'boxwood'],
    foregroundPlant: 'lavender',
    mountains: { heightM: 700, color: '#5c5650', snowLineM: 350 },
  },
  spain: {
    lawnColors: ['#62753e', '#969858'],
    meadowColor: '#c2a868',
    gardenTrees: ['olive', 'cypress', 'cypress', 'stonePine'],
    woodlandTrees: ['stonePine', 'olive', 'olive', 'cypress', 'oak'],
    woodlandTreeCount: 56,
    beddingPlants: ['lavender', 'featherGrass', 'oleander', 'lavender', 'boxwood'],
    foregroundPlant: 'lavender',
    mountains: { heightM: 380, color: '#5f6148', snowLineM: 2000 },
  },
  pacificNorthwest: {
    lawnColors: ['#4b6a36', '#788b4a'],
    meadowColor: '#99984c',
    gardenTrees: ['maple', 'fir', 'birch'],
    woodlandTrees: ['fir', 'fir', 'fir', 'beech'],
    woodlandTreeCount: 100,
    beddingPlants: ['boxwood', 'featherGrass', 'whiteRose', 'sedge', 'lavender'],
    foregroundPlant: 'sedge',
    mountains: { heightM: 480, color: '#33493a', snowLineM: 380 },
  },
} satisfies Record<string, Landscape>;
