import type { Pool } from '../../backend/src/rules/pool';
import type { AnchorRecord } from '../geometry/anchorRecord';
import type { PlotLocation } from '../geometry/sunPosition';
import type { HousePlacement } from '../geometry/types';
import type { StoragePath } from '../native/adapters/files';
import type { ApiSchemas } from './apiOperations';
import type { ModelDetail } from './catalog';

/** What the user types when saving. */
export interface ProjectDetails {
  name: string;
  plotLabel: string;
  plotWidthM: number;
  plotDepthM: number;
}

export interface ProjectFields extends ProjectDetails, HousePlacement, PlotLocation {
  /** The bearing that the plot's front side faces. */
  plotHeadingDeg: number;
  pool: Pool | null;
  /** A snapshot, so that the project outlives a replaced or archived model. */
  model: ModelDetail;
  anchor: AnchorRecord | null;
}

export type ProjectImageName = 'thumbnail' | 'referencePhoto';

export interface ProjectMedia {
  id: string;
  type: 'photo' | 'video';
  path: StoragePath;
  durationS: number | null;
  createdAt: string;
}

/** The part of a project whose change makes a new revision. Photos and videos merge without one. */
export type SyncedFields = Omit<
  ApiSchemas['ProjectInput'],
  'model' | 'baseRevision' | 'writerId' | 'createdAt' | 'updatedAt'
>;

/** `sending` is stored before an upload starts: from then on the server may hold the file. */
export type FileSyncState = { status: 'sending' | 'stored' } | { status: 'rejected'; code: string };

/** Written by the sync service and stored with the project, so that both change atomically. */
export interface ProjectSyncState {
  accountId: string;
  /** Identifies this phone's copy to the server, which then never reports a conflict with its own edits. */
  writerId: string;
  /** What the server held when this copy last matched it. Null until the server has the project. */
  base: { revision: number; fields: SyncedFields } | null;
  /** By media or image id. A file without an entry was never sent. */
  fileStates: Record<string, FileSyncState | undefined>;
}

export interface Project extends ProjectFields {
  id: string;
  /** A replaced image gets a new path. */
  imagePaths: Record<ProjectImageName, StoragePath | null>;
  /** Oldest first. */
  media: ProjectMedia[];
  /** Null until an account takes the project. */
  sync: ProjectSyncState | null;
  createdAt: string;
  /** Increases with every local change, even if the clock moves back. */
  updatedAt: string;
}
