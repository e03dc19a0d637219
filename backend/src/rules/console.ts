export const MAX_COMPANY_NAME_LENGTH = 80;
export const MAX_WEBSITE_LENGTH = 200;
export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_MODEL_NAME_LENGTH = 60;
export const MAX_STAGE_NAME_LENGTH = 24;
export const MAX_REGION_NAME_LENGTH = 60;

export const MAX_REGION_COUNT = 60;
export const MAX_MODEL_COUNT = 200;
export const MAX_MODEL_IMAGE_COUNT = 12;

export const INVITATION_LIFETIME_DAYS = 14;
export const UPLOAD_LINK_LIFETIME_MINUTES = 30;

export interface NumberRange {
  min: number;
  max: number;
  isInteger?: boolean;
}

export const SPEC_RANGES = {
  areaM2: { min: 5, max: 5000 },
  bedrooms: { min: 0, max: 30, isInteger: true },
  bathrooms: { min: 0, max: 30, isInteger: true },
  floors: { min: 1, max: 10, isInteger: true },
  footprintWidthM: { min: 1, max: 100 },
  footprintDepthM: { min: 1, max: 100 },
  eaveDepthM: { min: 0, max: 5 },
  price: { min: 1, max: 999_999_999_999 },
} satisfies Record<string, NumberRange>;

export const GROUND_LEVEL_RANGE: NumberRange = { min: 0, max: 10 };

export const COMPANY_STANDINGS = ['pending', 'rejected', 'listed', 'lapsed', 'suspended'] as const;

/** `publishStatus` combined with the admin's decision and payment. Only `listed` is in the catalog. */
export type CompanyStanding = (typeof COMPANY_STANDINGS)[number];

/** Accepts a host name with an optional http(s) scheme and path, as people type it. */
export function isWebsiteAddress(text: string): boolean {
  return /^(https?:\/\/)?[^\s/:@.]+(\.[^\s/:@.]+)+(\/\S*)?$/i.test(text);
}
