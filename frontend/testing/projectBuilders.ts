import { useProjectStore } from '../stores/projectStore';
import type { ModelDetail } from '../types/catalog';
import type { ProjectFields } from '../types/project';
import type { MemoryFiles } from './createMemoryFiles';

/** Empties the in-memory store, as a restart of the app does. */
export function resetProjectStore() {
  useProjectStore.setState(useProjectStore.getInitialState());
}

/** A 12 × 10 m house whose 3D file can be downloaded through `files`. */
export function createDownloadableModel(files: MemoryFiles, versionId = 'version-1'): ModelDetail {
  const content = 'glb';
  const modelFileUrl = `/files/${versionId}.glb`;
  files.sources.set(modelFileUrl, content);
  const image = { url: '/files/cover.webp', thumbnailUrl: '/files/cover-small.webp', blurhash: '' };
  return {
    id: 'model-1',
    name: 'Casa Lenga',
    description: '',
    company: { id: 'company-1', name: 'Bosque Lento', logoUrl: null, description: '', serviceRegions: [] },
    areaM2: 120,
    bedrooms: 3,
    bathrooms: 2,
    floors: 1,
    price: 90_000_000,
    currency: 'CLP',
    priceScope: 'turnkey',
    priceDate: '2026-06-01',
    coverImage: image,
    images: [image],
    roofType: 'gable',
    eaveDepthM: 0.6,
    footprintWidthM: 12,
    footprintDepthM: 10,
    stages: [],
    planImageUrl: '/files/plan.png',
    version: {
      id: versionId,
      modelFileUrl,
      glassFileUrl: null,
      planImageUrls: [],
      fileSizeBytes: content.length,
      manifest: {
        formatVersion: 1,
        footprintWidthM: 12,
        footprintDepthM: 10,
        heightM: 5,
        eaveDepthM: 0.6,
        floorCount: 1,
        footprintPolygon: [
          { x: -6, z: -5 },
          { x: 6, z: -5 },
          { x: 6, z: 5 },
          { x: -6, z: 5 },
        ],
        terracePolygon: null,
        terraceElevationM: 0,
        floors: [],
        hasGlass: false,
        unit: 'm',
        upAxis: 'y',
        frontSide: '+z',
        sourceGroups: [],
        corrections: [],
        warnings: [],
      },
    },
  };
}

export function createProjectFields(
  files: MemoryFiles,
  overrides: Partial<ProjectFields> = {},
): ProjectFields {
  return {
    name: 'Lake house',
    plotLabel: 'Lot 12',
    plotWidthM: 30,
    plotDepthM: 40,
    plotHeadingDeg: 0,
    lat: -38.7,
    lng: -72.6,
    timeZone: 'America/Santiago',
    offsetX: 0,
    offsetZ: 0,
    elevationM: 0,
    headingDeg: 0,
    pool: null,
    anchor: null,
    model: createDownloadableModel(files),
    ...overrides,
  };
}
