import type { Pool } from '../../backend/src/rules/pool';
import type { AnchorRecord } from '../geometry/anchorRecord';
import type { PlotLocation } from '../geometry/sunPosition';
import type { HousePlacement } from '../geometry/types';
import type { StoragePath } from '../native/adapters/filesAdapter';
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

/** Written by the sync service and stored with the project, so that both change atomically. */
export interface ProjectSyncState {
  accountId: string;
  /** The server's revision that this copy is based on. */
  revision: number;
  /** The project has unsent changes while its `updatedAt` differs from this. */
  syncedUpdatedAt: string;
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
