import { existsSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { demoCompanies } from '../../../dev/demoHouses/demoCompanies.ts';
import { getPicturePath, PICTURE_VIEWS } from '../../../dev/demoHouses/demoHouses.ts';
import { demoModels } from '../../../dev/demoHouses/demoModels.ts';
import { findRegionByName } from '../../../src/geo/regionIndex.ts';

describe('the demo catalog', () => {
  test('names only regions of the bundled list', () => {
    const regions = Object.values(demoCompanies).flatMap((company) => company.regions);
    expect(regions.filter((region) => !findRegionByName(region))).toEqual([]);
  });

  test('has a committed picture for every view of every model', () => {
    const paths = demoModels.flatMap(({ houseName }) =>
      PICTURE_VIEWS.map((view) => getPicturePath(houseName, view)),
    );
    expect(paths.filter((picturePath) => !existsSync(picturePath))).toEqual([]);
  });
});
