import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import type { Companies, HouseModels } from '../../src/db/schema.generated.ts';
import type { ModelManifest } from '../../src/modelImport/manifestSchema.ts';
import { insertImage } from '../../src/repositories/imageRepository.ts';
import { insertModelVersion } from '../../src/repositories/modelVersionRepository.ts';
import type { TestServer } from './testServer.ts';

/** A one-floor house of 12 m by 8 m. */
export function createManifest(overrides: Partial<ModelManifest> = {}): ModelManifest {
  const footprintPolygon = [
    { x: -6, z: -4 },
    { x: 6, z: -4 },
    { x: 6, z: 4 },
    { x: -6, z: 4 },
  ];
  const planBounds = { minX: -7, minZ: -7, maxX: 7, maxZ: 7 };
  return {
    formatVersion: 1,
    footprintWidthM: 12,
    footprintDepthM: 8,
    heightM: 5,
    eaveDepthM: 0.6,
    roofType: 'gable',
    groundLevelM: 0,
    floorCount: 1,
    footprintPolygon,
    terracePolygon: null,
    terraceElevationM: 0,
    floors: [{ elevationM: 0.3, outlinePolygon: footprintPolygon, rooms: [], wallSegments: [], planBounds }],
    hasGlass: false,
    unit: 'm',
    upAxis: 'y',
    frontSide: '+z',
    sourceGroups: [],
    corrections: [],
    warnings: [],
    ...overrides,
  };
}

/** An active, paid company. */
export function createCompany({ database }: TestServer, overrides: Partial<Insertable<Companies>> = {}) {
  return database
    .insertInto('companies')
    .values({ name: 'Casas del Sur', publishStatus: 'active', paidUntil: '2100-01-01', ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A published model with a version and a cover image, in a new company by default. It stores no files. */
export async function createModel(server: TestServer, overrides: Partial<Insertable<HouseModels>> = {}) {
  const { database } = server;
  const { id = randomUUID(), companyId = (await createCompany(server)).id } = overrides;
  const versionId = randomUUID();
  const imageId = randomUUID();

  await database.insertInto('houseModels').values({ id, companyId, name: 'Lenga' }).execute();
  await insertModelVersion(database, {
    id: versionId,
    modelId: id,
    manifest: createManifest(),
    fileSizeBytes: 1000,
  });
  await insertImage(database, { id: imageId, companyId, blurhash: '00OZZy' });
  await database.insertInto('houseModelImages').values({ modelId: id, imageId, position: 0 }).execute();

  return database
    .updateTable('houseModels')
    .set({
      status: 'published',
      areaM2: 96,
      bedrooms: 3,
      bathrooms: 2,
      floors: 1,
      footprintWidthM: 12,
      footprintDepthM: 8,
      roofType: 'gable',
      eaveDepthM: 0.6,
      price: 120_000,
      currency: 'USD',
      priceScope: 'turnkey',
      priceDate: '2026-03-01',
      versionId,
      ...overrides,
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
