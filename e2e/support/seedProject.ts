import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { SAMPLE_PROJECT_FIELDS } from '../../frontend/testing/sampleProjectFields';
import type { ModelDetail } from '../../frontend/types/catalog';
import type { Project, ProjectFields } from '../../frontend/types/project';
import { CASA_LENGA_ID } from './catalog';
import { API_ORIGIN } from './environment';

/** The cache in which the files stand-in keeps the simulated phone's files. */
const FILES_CACHE_NAME = 'sunplot-files';

interface SeedOptions extends Partial<Omit<ProjectFields, 'model'>> {
  modelId?: string;
  photoCount?: number;
}

/** Stores a project near Temuco on the simulated phone. The app shows it after the next `page.goto`. */
export async function seedProject(
  page: Page,
  { modelId = CASA_LENGA_ID, photoCount = 0, ...fields }: SeedOptions = {},
) {
  const model: ModelDetail = await (await page.request.get(`${API_ORIGIN}/api/v1/models/${modelId}`)).json();
  const id = randomUUID();
  const createdAt = new Date().toISOString();
  const project: Project = {
    id,
    ...SAMPLE_PROJECT_FIELDS,
    model,
    imagePaths: { thumbnail: null, referencePhoto: null },
    media: Array.from({ length: photoCount }, (_, index) => ({
      id: randomUUID(),
      type: 'photo',
      path: `document/projects/${id}/photo-${index}.webp`,
      durationS: null,
      createdAt,
    })),
    sync: null,
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
  const photos = await Promise.all(
    project.media.map(async ({ path }, index) => {
      const response = await page.request.get(API_ORIGIN + model.images[index % model.images.length].url);
      return { path, url: `data:image/webp;base64,${(await response.body()).toString('base64')}` };
    }),
  );

  // A blank page on the app's origin: the running app would delete files that no record refers to yet.
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), { times: 1 });
  await page.goto('/blank');
  await page.evaluate(
    async ({ project, photos, cacheName }) => {
      const cache = await caches.open(cacheName);
      for (const { path, url } of photos)
        await cache.put(`/${path}`, new Response(await (await fetch(url)).blob()));
      localStorage.setItem(`sunplot.project:${project.id}`, JSON.stringify({ schemaVersion: 1, project }));
    },
    { project, photos, cacheName: FILES_CACHE_NAME },
  );
  return project;
}

/** The paths of the simulated phone's files that belong to a project. */
export async function listProjectFiles(page: Page, projectId: string) {
  const urls = await page.evaluate(
    async (cacheName) => (await (await caches.open(cacheName)).keys()).map(({ url }) => url),
    FILES_CACHE_NAME,
  );
  return urls.filter((url) => url.includes(projectId)).map((url) => new URL(url).pathname.slice(1));
}
