import { MAX_SOURCE_TRIANGLE_COUNT } from '../../rules/modelImport.ts';
import { ModelImportError } from '../ModelImportError.ts';

export function assertTriangleCount(triangleCount: number): void {
  if (triangleCount <= MAX_SOURCE_TRIANGLE_COUNT) return;
  throw new ModelImportError(
    'tooManyTriangles',
    `The model has at least ${Math.floor(triangleCount)} triangles; the limit is ${MAX_SOURCE_TRIANGLE_COUNT}`,
    { limit: MAX_SOURCE_TRIANGLE_COUNT },
  );
}
