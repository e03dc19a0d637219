import { sql, type Insertable, type Selectable } from 'kysely';
import { z } from 'zod';
import type { Database } from '../db/database.ts';
import type { Projects } from '../db/schema.generated.ts';
import { createPage, decodeCursor, type Page } from '../http/paging.ts';
import type { PageQuery } from '../schemas/commonSchemas.ts';
import type { ProjectRevision } from '../schemas/projectSchemas.ts';

export type ProjectRow = Selectable<Projects>;

export function findProject(database: Database, id: string): Promise<ProjectRow | undefined> {
  return database.selectFrom('projects').selectAll().where('id', '=', id).executeTakeFirst();
}

export function listProjectsOfOwner(database: Database, ownerId: string): Promise<ProjectRow[]> {
  return database
    .selectFrom('projects')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .orderBy('createdAt')
    .execute();
}

export async function listProjectRevisions(
  database: Database,
  ownerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ProjectRevision>> {
  const afterId = decodeCursor(cursor, z.uuid());
  const mediaIds = sql<string[]>`array(select id from media where project_id = projects.id)`;
  let query = database
    .selectFrom('projects')
    .select(['id', 'name', 'revision', mediaIds.as('mediaIds')])
    .where('ownerId', '=', ownerId);
  if (afterId) query = query.where('id', '>', afterId);
  return createPage(
    await query
      .orderBy('id')
      .limit(limit + 1)
      .execute(),
    limit,
    ({ id }) => id,
  );
}

export async function countProjects(database: Database, ownerId: string): Promise<number> {
  const { projectCount } = await database
    .selectFrom('projects')
    .select(sql<number>`count(*)::integer`.as('projectCount'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  return projectCount;
}

/** Returns undefined, and changes nothing, when the id is that of another user's project. */
export function upsertProject(
  database: Database,
  project: Insertable<Projects>,
): Promise<ProjectRow | undefined> {
  return database
    .insertInto('projects')
    .values(project)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(project).where('projects.ownerId', '=', project.ownerId),
    )
    .returningAll()
    .executeTakeFirst();
}

export async function deleteProjectRow(database: Database, ownerId: string, id: string): Promise<void> {
  await database.deleteFrom('projects').where('id', '=', id).where('ownerId', '=', ownerId).execute();
}
