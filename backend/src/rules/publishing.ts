/** The largest accepted difference between a declared and a measured footprint side. */
export const FOOTPRINT_TOLERANCE_RATIO = 0.05;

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

export interface Footprint {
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

/**
 * The larger relative error of the two sides. The sides are compared long with long and short with
 * short, because choosing another front side swaps the measured width and depth.
 */
export function getFootprintErrorRatio(declared: Footprint, measured: Footprint): number {
  const getSideError = (selectSide: (...lengths: number[]) => number): number => {
    const declaredM = selectSide(declared.footprintWidthM, declared.footprintDepthM);
    const measuredM = selectSide(measured.footprintWidthM, measured.footprintDepthM);
    return Math.abs(measuredM - declaredM) / declaredM;
  };
  // Rounded so that an error of exactly 5% does not fail through floating-point noise.
  return Number(Math.max(getSideError(Math.max), getSideError(Math.min)).toFixed(6));
}

export function getDeclaredFootprint({
  footprintWidthM,
  footprintDepthM,
}: Pick<DraftSpecs, keyof Footprint>): Footprint | null {
  return footprintWidthM === null || footprintDepthM === null ? null : { footprintWidthM, footprintDepthM };
}

/** Everything that prevents publishing, in the order of `PUBLISHING_PROBLEMS`. */
export function listPublishingProblems(candidate: PublishingCandidate): PublishingProblem[] {
  const { specs, manifest } = candidate;
  const declaredFootprint = getDeclaredFootprint(specs);
  const isPresent: Record<PublishingProblem, boolean> = {
    companyNotListed: !candidate.isCompanyListed,
    regionMissing: candidate.regionCount === 0,
    modelTakenDown: candidate.isTakenDown,
    fileMissing: manifest === null && !candidate.isImporting,
    importInProgress: candidate.isImporting,
    roofMissing: manifest?.warnings.some((warning) => warning.code === 'roofMissing') ?? false,
    footprintMissing: declaredFootprint === null,
    footprintMismatch:
      manifest !== null &&
      declaredFootprint !== null &&
      getFootprintErrorRatio(declaredFootprint, manifest) > FOOTPRINT_TOLERANCE_RATIO,
    nameMissing: specs.name === '',
    areaMissing: specs.areaM2 === null,
    roomCountsMissing: [specs.bedrooms, specs.bathrooms, specs.floors].includes(null),
    roofSpecsMissing: specs.roofType === null || specs.eaveDepthM === null,
    imageMissing: candidate.imageCount === 0,
    priceMissing: specs.price === null || specs.currency === null,
    priceDateMissing: specs.priceDate === null,
    priceScopeMissing: specs.priceScope === null,
  };
  return PUBLISHING_PROBLEMS.filter((problem) => isPresent[problem]);
}
