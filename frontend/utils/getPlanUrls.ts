import type { ModelDetail } from '../types/catalog';

/** A company's own plan covers all floors and replaces the generated ones. */
export function getPlanUrls({
  planImageUrl,
  version,
}: Pick<ModelDetail, 'planImageUrl' | 'version'>): string[] {
  return planImageUrl === version.planImageUrls[0] ? version.planImageUrls : [planImageUrl];
}
