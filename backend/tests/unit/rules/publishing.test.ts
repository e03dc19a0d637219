import { describe, expect, test } from 'vitest';

import { listPublishingProblems, type PublishingCandidate } from '../../../src/rules/publishing.ts';

const specs = {
  name: 'Lenga',
  areaM2: 120,
  bedrooms: 3,
  bathrooms: 2,
  floors: 1,
  footprintWidthM: 12,
  footprintDepthM: 10,
  roofType: 'gable',
  eaveDepthM: 0.5,
  price: 2450,
  currency: 'CLF',
  priceScope: 'turnkey',
  priceDate: '2026-06-01',
};
const manifest = { footprintWidthM: 12, footprintDepthM: 10, warnings: [] };

const listProblems = (overrides: Partial<PublishingCandidate>) =>
  listPublishingProblems({
    specs,
    manifest,
    imageCount: 1,
    isImporting: false,
    isTakenDown: false,
    isCompanyListed: true,
    regionCount: 1,
    ...overrides,
  });

describe('listPublishingProblems', () => {
  test('finds nothing in a complete model', () => {
    expect(listProblems({})).toEqual([]);
  });

  test('lists every missing part at once', () => {
    expect(
      listProblems({ manifest: null, imageCount: 0, specs: { ...specs, name: '', price: null } }),
    ).toEqual(['fileMissing', 'nameMissing', 'imageMissing', 'priceMissing']);
  });

  test('accepts zero bedrooms and zero eave depth as stated values', () => {
    expect(listProblems({ specs: { ...specs, bedrooms: 0, eaveDepthM: 0 } })).toEqual([]);
  });

  test('refuses a model without a roof', () => {
    expect(listProblems({ manifest: { ...manifest, warnings: [{ code: 'roofMissing' }] } })).toEqual([
      'roofMissing',
    ]);
  });

  test.each([12.6, 11.4])('accepts a measured width of %d m, exactly 5%% from 12 m', (footprintWidthM) => {
    expect(listProblems({ manifest: { ...manifest, footprintWidthM } })).toEqual([]);
  });

  test.each([10.51, 9.49])('refuses a measured depth of %d m, more than 5%% from 10 m', (footprintDepthM) => {
    expect(listProblems({ manifest: { ...manifest, footprintDepthM } })).toEqual(['footprintMismatch']);
  });

  test('accepts width and depth declared in the other order', () => {
    expect(listProblems({ specs: { ...specs, footprintWidthM: 10, footprintDepthM: 12 } })).toEqual([]);
  });
});
