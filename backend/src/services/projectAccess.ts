import type { Database } from '../db/database.ts';
import { ApiError, createNotFoundError } from '../http/apiError.ts';
import type { MediaRow } from '../repositories/mediaRepository.ts';
import { findProject, type ProjectRow } from '../repositories/projectRepository.ts';
import { hasTombstone } from '../repositories/tombstoneRepository.ts';

/** Holds all of a user's files, and is deleted with the account. */
export function getUserDirectoryKey(userId: string): string {
  return `users/${userId}`;
}

export function getProjectDirectoryKey(ownerId: string, projectId: string): string {
  return `${getUserDirectoryKey(ownerId)}/projects/${projectId}`;
}

/** Throws 404 for another user's project. Returns undefined for an id that is free. */
export async function findOwnProject(
  database: Database,
  ownerId: string,
  id: string,
): Promise<ProjectRow | undefined> {
  const project = await findProject(database, id);
  if (project && project.ownerId !== ownerId) throw createNotFoundError('Project');
  return project;
}

export async function checkProjectNotDeleted(database: Database, ownerId: string, id: string): Promise<void> {
  if (await hasTombstone(database, ownerId, id))
    throw new ApiError(410, 'projectDeleted', 'The project was deleted');
}

export async function getOwnProject(database: Database, ownerId: string, id: string): Promise<ProjectRow> {
  const project = await findOwnProject(database, ownerId, id);
  if (project) return project;
  await checkProjectNotDeleted(database, ownerId, id);
  throw createNotFoundError('Project');
}

/** A thumbnail or reference photo belongs to a project only while the project names its id. */
export function isMediaCurrent(project: ProjectRow, { id, type }: Pick<MediaRow, 'id' | 'type'>): boolean {
  if (type === 'thumbnail') return id === project.thumbnailId;
  if (type === 'referencePhoto') return id === project.referencePhotoId;
  return true;
}
