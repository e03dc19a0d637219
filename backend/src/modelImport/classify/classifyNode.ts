import type { Part } from '../sourceModel.ts';
import { findRoleByName } from './roleKeywords.ts';

export interface NamedNode {
  id: number;
  name: string;
}

const MAX_GROUP_NAME_LENGTH = 80;

/** Drops instance numbers, so that "Wall.001" and "Wall 2" form one group. */
export function toGroupName(name: string): string {
  return name
    .slice(0, MAX_GROUP_NAME_LENGTH)
    .replace(/[\s._:#-]*\d+$/, '')
    .trim();
}

/**
 * Classifies a mesh of a scene graph by the nearest node name with a keyword, then by its material name.
 * `lineage` lists the mesh's node and then its ancestors.
 */
export function classifyNode(
  lineage: NamedNode[],
  materialName: string,
): Pick<Part, 'elementId' | 'groupName' | 'role'> {
  for (const { id, name } of [...lineage, { id: lineage[0].id, name: materialName }]) {
    const role = findRoleByName(name);
    if (role !== 'unknown') return { elementId: id, groupName: toGroupName(name), role };
  }
  const groupName = toGroupName(materialName) || toGroupName(lineage[0].name) || 'Model';
  return { elementId: lineage[0].id, groupName, role: 'unknown' };
}
