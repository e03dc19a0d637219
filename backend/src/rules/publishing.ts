import { FOOTPRINT_TOLERANCE_RATIO, getFootprintErrorRatio } from './modelImport.ts';

export const PUBLISHING_PROBLEMS = [
  'companyNotListed',
  'regionMissing',
  'modelTakenDown',
  'fileMissing',
  'importInProgress',
  'roofMissing',
  'footprintMissing',
  'footprintMismatch',
  'nameMissing',
  'areaMissing',
  'roomCountsMissing',
  'roofSpecsMissing',
  'imageMissing',
  'priceMissing',
  'priceDateMissing',
  'priceScopeMissing',
] as const;

export type PublishingProblem = (typeof PUBLISHING_PROBLEMS)[number];

interface Footprint {
  footprintWidthM: number;
  footprintDepthM: number;
}

interface DraftSpecs {
  name: string;
  areaM2: number | null;
  bedrooms: number | null;
  bathrooms: number | null;
  floors: number | null;
  footprintWidthM: number | null;
  footprintDepthM: number | null;
  roofType: string | null;
  eaveDepthM: number | null;
  price: number | null;
  currency: string | null;
  priceScope: string | null;
  priceDate: string | null;
}

export interface PublishingCandidate {
  specs: DraftSpecs;
  imageCount: number;
  manifest: (Footprint & { warnings: readonly { code: string }[] }) | null;
  isImporting: boolean;
  isTakenDown: boolean;
  isCompanyListed: boolean;
  regionCount: number;
}

/** The relative error of the measured footprint, or null while a declared side is missing. */
export function getScaleErrorRatio(
  specs: Pick<DraftSpecs, keyof Footprint>,
  measured: Footprint,
): number | null {
  if (specs.footprintWidthM === null || specs.footprintDepthM === null) return null;
  const errorRatio = getFootprintErrorRatio(
    { widthM: measured.footprintWidthM, depthM: measured.footprintDepthM },
    { widthM: specs.footprintWidthM, depthM: specs.footprintDepthM },
  );
  // Rounded so that an error of exactly 5% does not fail through floating-point noise.
  return Number(errorRatio.toFixed(6));
}

/** Everything that prevents publishing, in the order of `PUBLISHING_PROBLEMS`. */
export function listPublishingProblems(candidate: PublishingCandidate): PublishingProblem[] {
  const { specs, manifest } = candidate;
  const scaleErrorRatio = manifest && getScaleErrorRatio(specs, manifest);
  const isPresent: Record<PublishingProblem, boolean> = {
    companyNotListed: !candidate.isCompanyListed,
    regionMissing: candidate.regionCount === 0,
    modelTakenDown: candidate.isTakenDown,
    fileMissing: manifest === null && !candidate.isImporting,
    importInProgress: candidate.isImporting,
    roofMissing: manifest?.warnings.some((warning) => warning.code === 'roofMissing') ?? false,
    footprintMissing: specs.footprintWidthM === null || specs.footprintDepthM === null,
    footprintMismatch: scaleErrorRatio !== null && scaleErrorRatio > FOOTPRINT_TOLERANCE_RATIO,
    nameMissing: specs.name === '',
    areaMissing: specs.areaM2 === null,
    roomCountsMissing: [specs.bedrooms, specs.bathrooms, specs.floors].includes(null),
    roofSpecsMissing: specs.roofType === null || specs.eaveDepthM === null,
    imageMissing: candidate.imageCount === 0,
    priceMissing: specs.price === null || specs.currency === null,
    // Typing a price dates it, so a missing price is the only problem to report.
    priceDateMissing: specs.price !== null && specs.priceDate === null,
    priceScopeMissing: specs.priceScope === null,
  };
  return PUBLISHING_PROBLEMS.filter((problem) => isPresent[problem]);
}
