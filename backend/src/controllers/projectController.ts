import type { Database } from '../db/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError, createNotFoundError, createValidationError } from '../http/apiError.ts';
import type { Page } from '../http/paging.ts';
import { deleteFilesJob } from '../jobs/deleteFilesJob.ts';
import type { JobQueue } from '../jobs/jobQueue.ts';
import { deleteMediaRow, listProjectMedia } from '../repositories/mediaRepository.ts';
import { findModelVersion } from '../repositories/modelVersionRepository.ts';
import {
  countProjects,
  deleteProjectRow,
  listProjectRevisions,
  upsertProject,
  type ProjectRow,
} from '../repositories/projectRepository.ts';
import { insertTombstone } from '../repositories/tombstoneRepository.ts';
import { doesPoolOverlapHouse } from '../rules/pool.ts';
import type { User } from '../schemas/accountSchemas.ts';
import type { IdParams, PageQuery } from '../schemas/commonSchemas.ts';
import type { Project, ProjectInput, ProjectRevision } from '../schemas/projectSchemas.ts';
import {
  checkProjectNotDeleted,
  findOwnProject,
  getOwnProject,
  getProjectDirectoryKey,
  isMediaCurrent,
} from '../services/projectAccess.ts';
import { loadProjectView } from '../services/projectViews.ts';
import { runWithUserLock } from '../services/runWithUserLock.ts';

export const MAX_PROJECT_COUNT = 200;

export function listProjects(
  { caller, query }: { caller: User; query: PageQuery },
  { database }: Dependencies,
): Promise<Page<ProjectRevision>> {
  return listProjectRevisions(database, caller.id, query);
}

export async function getProject(
  { caller, params }: { caller: User; params: IdParams },
  { database }: Dependencies,
): Promise<Project> {
  return loadProjectView(database, await getOwnProject(database, caller.id, params.id));
}

async function checkLayout(database: Database, input: ProjectInput): Promise<void> {
  const version = await findModelVersion(database, input.modelVersionId);
  if (!version?.isPublic || version.modelId !== input.model.id) {
    throw createValidationError('modelVersionId must be a published version of model', {
      modelVersionId: 'invalid',
    });
  }
  if (input.pool && doesPoolOverlapHouse(input.pool, version.manifest.footprintPolygon, input)) {
    throw createValidationError('pool must not overlap the house', { pool: 'poolOverlapsHouse' });
  }
}

async function deleteReplacedImages(
  transaction: Database,
  jobQueue: JobQueue,
  project: ProjectRow,
): Promise<void> {
  for (const media of await listProjectMedia(transaction, project.id)) {
    if (isMediaCurrent(project, media)) continue;
    await deleteMediaRow(transaction, media.id);
    await jobQueue.enqueue(transaction, deleteFilesJob, { directoryKeys: [media.directoryKey] });
  }
}

export async function saveProject(
  { caller, params: { id }, body }: { caller: User; params: IdParams; body: ProjectInput },
  { database, jobQueue }: Dependencies,
): Promise<Project> {
  await checkLayout(database, body);
  const { model, baseRevision, ...fields } = body;

  return runWithUserLock(database, caller.id, async (transaction) => {
    await checkProjectNotDeleted(transaction, caller.id, id);
    const current = await findOwnProject(transaction, caller.id, id);

    if (!current) {
      if ((await countProjects(transaction, caller.id)) >= MAX_PROJECT_COUNT) {
        throw new ApiError(422, 'tooManyProjects', `An account holds at most ${MAX_PROJECT_COUNT} projects`);
      }
    } else if (current.revision !== baseRevision) {
      if (current.writerId !== body.writerId) {
        throw new ApiError(
          409,
          'projectConflict',
          `baseRevision must be ${current.revision}; received ${baseRevision}`,
        );
      }
      // The writer never received the response to its last save. This is a repeat of it, or a later edit.
      if (new Date(body.updatedAt) <= current.updatedAt) return loadProjectView(transaction, current);
    }

    const revision = (current?.revision ?? 0) + 1;
    const project = await upsertProject(transaction, {
      ...fields,
      id,
      ownerId: caller.id,
      modelSnapshot: model,
      revision,
    });
    if (!project) throw createNotFoundError('Project');
    await deleteReplacedImages(transaction, jobQueue, project);
    return loadProjectView(transaction, project);
  });
}

/** An unknown id is recorded too, because the request that creates the project may still be on its way. */
export function deleteProject(
  { caller, params: { id } }: { caller: User; params: IdParams },
  { database, jobQueue }: Dependencies,
): Promise<void> {
  return runWithUserLock(database, caller.id, async (transaction) => {
    const project = await findOwnProject(transaction, caller.id, id);
    await insertTombstone(transaction, caller.id, id);
    if (!project) return;
    await deleteProjectRow(transaction, caller.id, id);
    await jobQueue.enqueue(transaction, deleteFilesJob, {
      directoryKeys: [getProjectDirectoryKey(caller.id, project.id)],
    });
  });
}
