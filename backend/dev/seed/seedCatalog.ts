import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import type { Dependencies } from '../../src/dependencies.ts';
import { importModel } from '../../src/modelImport/importModel.ts';
import { type ModelManifest, STAGES } from '../../src/modelImport/manifestSchema.ts';
import { hasAnyCompany } from '../../src/repositories/cleanupRepository.ts';
import { storeImage } from '../../src/services/storeImage.ts';
import { storeModelVersion } from '../../src/services/storeModelVersion.ts';
import { DAY_MS, toIsoDate } from '../../src/time.ts';
import { demoCompanies, type DemoCompany } from '../demoHouses/demoCompanies.ts';
import { demoHouses, getPicturePath, PICTURE_VIEWS } from '../demoHouses/demoHouses.ts';
import { type DemoModel, demoModels } from '../demoHouses/demoModels.ts';
import { countRooms, measureAreaM2 } from '../demoHouses/generator/houseDesign.ts';
import { writeHouseGlb } from '../demoHouses/generator/writeHouseGlb.ts';
import { replaceServiceRegions } from './replaceServiceRegions.ts';

type SeedDependencies = Pick<Dependencies, 'database' | 'objectStore' | 'clock'>;

const STAGE_NAMES = {
  en: { foundation: 'Foundation', structure: 'Structure', roof: 'Roof', finishes: 'Finishes' },
  es: { foundation: 'Cimientos', structure: 'Estructura', roof: 'Cubierta', finishes: 'Acabados' },
};

function getRelativeDate({ clock }: SeedDependencies, offsetDays: number): Date {
  return new Date(clock.now().getTime() + offsetDays * DAY_MS);
}

function renderLogo({ color, markSvg }: DemoCompany['logo']): Promise<Buffer> {
  const svg = `<svg viewBox="0 0 96 96" width="384" height="384"><path d="M0 0h96v96H0z" fill="${color}"/>${markSvg}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

async function seedCompany(
  dependencies: SeedDependencies,
  { logo, regions, ...company }: DemoCompany,
): Promise<void> {
  const { database } = dependencies;
  const paidUntil = toIsoDate(getRelativeDate(dependencies, 365));
  await database
    .insertInto('companies')
    .values({ ...company, paidUntil })
    .execute();
  await replaceServiceRegions(database, company.id, regions);
  const logoImage = await storeImage(dependencies, { source: await renderLogo(logo), companyId: company.id });
  await database
    .updateTable('companies')
    .set({ logoImageId: logoImage.id })
    .where('id', '=', company.id)
    .execute();
}

async function seedPictures(
  dependencies: SeedDependencies,
  { id, houseName, company }: DemoModel,
): Promise<void> {
  const images = await Promise.all(
    PICTURE_VIEWS.map((view) =>
      storeImage(dependencies, { source: getPicturePath(houseName, view), companyId: company.id }),
    ),
  );
  const rows = images.map((image, position) => ({ modelId: id, imageId: image.id, position }));
  await dependencies.database.insertInto('houseModelImages').values(rows).execute();
}

async function seedVersion(
  dependencies: SeedDependencies,
  model: DemoModel,
): Promise<{ id: string; manifest: ModelManifest }> {
  const directory = await mkdtemp(path.join(tmpdir(), 'sunplot-seed-'));
  try {
    const inputPath = path.join(directory, 'source.glb');
    const outputDirectory = path.join(directory, 'output');
    await writeHouseGlb(demoHouses[model.houseName], inputPath);
    await importModel({ inputPath, outputDirectory, options: { unit: 'm', upAxis: 'y', frontSide: '+z' } });
    return await storeModelVersion(dependencies, { outputDirectory, modelId: model.id });
  } finally {
    await rm(directory, { recursive: true });
  }
}

async function seedModel(dependencies: SeedDependencies, model: DemoModel, ageDays: number): Promise<void> {
  const { database } = dependencies;
  const { id, name, description, company, status, price } = model;
  const design = demoHouses[model.houseName];
  await database.insertInto('houseModels').values({ id, name, description, companyId: company.id }).execute();
  const [, version] = await Promise.all([
    seedPictures(dependencies, model),
    seedVersion(dependencies, model),
  ]);
  await database
    .updateTable('houseModels')
    .set({
      status,
      publishedAt: status === 'published' ? getRelativeDate(dependencies, -ageDays) : null,
      versionId: version.id,
      areaM2: measureAreaM2(design),
      bedrooms: countRooms(design, 'bedroom'),
      bathrooms: countRooms(design, 'bathroom'),
      floors: design.floors.length,
      footprintWidthM: version.manifest.footprintWidthM,
      footprintDepthM: version.manifest.footprintDepthM,
      roofType: design.roofs[0].type,
      eaveDepthM: design.eaveDepthM,
      stages: JSON.stringify(
        STAGES.map((meshGroup) => ({ name: STAGE_NAMES[design.language][meshGroup], meshGroup })),
      ),
      price: price.amount,
      currency: price.currency,
      priceScope: price.scope,
      priceDate: toIsoDate(getRelativeDate(dependencies, -price.ageDays)),
    })
    .where('id', '=', id)
    .execute();
}

/** Fills a database that has no company. One transaction, so that an interrupted seed leaves no rows. */
export async function seedCatalog(dependencies: SeedDependencies): Promise<void> {
  if (await hasAnyCompany(dependencies.database)) return;
  console.log('Seeding the demo catalog; this happens once for each database.');
  await dependencies.database.transaction().execute(async (database) => {
    const transactional = { ...dependencies, database };
    for (const company of Object.values(demoCompanies)) await seedCompany(transactional, company);
    for (const [index, model] of demoModels.entries()) await seedModel(transactional, model, index);
  });
}
