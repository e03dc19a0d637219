import { getEntranceFloorIndex } from '../geometry/floors';
import { i18n } from '../services/i18n';

/** Names the plan of `manifest.floors[floorIndex]`, counting from the entrance floor. */
export function getPlanLabel(manifest: { floors: { elevationM: number }[] }, floorIndex: number): string {
  const level = floorIndex - getEntranceFloorIndex(manifest);
  if (level === 0) return i18n.t('tour.floors.ground');
  if (level > 0) return i18n.t('modelDetail.upperFloor', { number: level + 1 });
  return level === -1 ? i18n.t('tour.floors.basement') : i18n.t('tour.floors.level', { level });
}
