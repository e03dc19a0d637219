import type { HouseShade } from '../../backend/src/rules/houseShade';
import { getRectangleCorners } from '../../backend/src/rules/pool';
import { useProjectStore } from '../stores/projectStore';
import type { ModelDetail } from '../types/catalog';
import type { ProjectFields } from '../types/project';
import { createModelSummary } from './catalogBuilders';
import type { MemoryFiles } from './createMemoryFiles';
import { SAMPLE_PROJECT_FIELDS } from './sampleProjectFields';

/** A house that casts no shade and has no terrace. */
export const EMPTY_SHADE: HouseShade = {
  terraceSky: null,
  heightMap: {
    minX: 0,
    minZ: 0,
    cellSizeM: 1,
    columnCount: 1,
    rowCount: 1,
    maxHeightCm: 0,
    bottomsCm: [0],
    topsCm: [0],
  },
};

/** Empties the in-memory store, as a restart of the app does. */
export function resetProjectStore() {
  useProjectStore.setState(useProjectStore.getInitialState());
}

/** A 12 × 10 m house whose 3D file can be downloaded through `files`. */
export function createDownloadableModel(files: MemoryFiles, versionId = 'version-1'): ModelDetail {
  const content = 'glb';
  const modelFileUrl = `/files/${versionId}.glb`;
  files.sources.set(modelFileUrl, content);
  const shadeContent = JSON.stringify(EMPTY_SHADE);
  const shadeFileUrl = `/files/${versionId}.json`;
  files.sources.set(shadeFileUrl, shadeContent);
  const summary = createModelSummary();
  return {
    ...summary,
    description: '',
    company: { ...summary.company, logoUrl: null, description: '', serviceRegions: [] },
    images: [summary.coverImage],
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
      shadeFileUrl,
      planImageUrls: [],
      fileSizeBytes: content.length + shadeContent.length,
      manifest: {
        formatVersion: 1,
        footprintWidthM: 12,
        footprintDepthM: 10,
        heightM: 5,
        eaveDepthM: 0.6,
        roofType: 'gable',
        groundLevelM: 0,
        floorCount: 1,
        footprintPolygon: getRectangleCorners(12, 10),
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
    ...SAMPLE_PROJECT_FIELDS,
    model: createDownloadableModel(files),
    ...overrides,
  };
}
