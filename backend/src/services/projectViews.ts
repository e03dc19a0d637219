import type { Database } from '../db/database.ts';
import { API_PREFIX } from '../http/apiRouter.ts';
import { listProjectMedia, type MediaRow } from '../repositories/mediaRepository.ts';
import { findModelVersion } from '../repositories/modelVersionRepository.ts';
import { listProjectsOfOwner, type ProjectRow } from '../repositories/projectRepository.ts';
import type { Media, Project } from '../schemas/projectSchemas.ts';
import { toModelVersion } from './catalogFiles.ts';

export function toMediaView({ id, type, mimeType, durationS, createdAt }: MediaRow): Media {
  return {
    id,
    type,
    mimeType,
    durationS,
    url: `${API_PREFIX}/media/${id}/file`,
    createdAt: createdAt.toISOString(),
  };
}

export async function loadProjectView(database: Database, project: ProjectRow): Promise<Project> {
  const version = await findModelVersion(database, project.modelVersionId);
  if (!version)
    throw new Error(`Model version ${project.modelVersionId} of project ${project.id} is missing`);
  return {
    ...project,
    model: { ...project.modelSnapshot, version: toModelVersion(version) },
    media: (await listProjectMedia(database, project.id)).map(toMediaView),
    createdAt: project.createdAt.toISOString(),
    updatedAt: project.updatedAt.toISOString(),
  };
}

export async function exportProjects(database: Database, ownerId: string): Promise<Project[]> {
  const views: Project[] = [];
  for (const project of await listProjectsOfOwner(database, ownerId))
    views.push(await loadProjectView(database, project));
  return views;
}
