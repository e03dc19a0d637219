import type { ApiSchemas } from './apiOperations';

export type ModelSummary = ApiSchemas['ModelSummary'];
export type ModelDetail = ApiSchemas['ModelDetail'];
export type ModelVersion = ApiSchemas['ModelVersion'];
export type ModelManifest = ApiSchemas['ModelManifest'];
