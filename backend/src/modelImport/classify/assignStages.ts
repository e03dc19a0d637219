import { groupBy } from '../collections.ts';
import { countTriangles } from '../geometry/mesh.ts';
import { type ModelManifest, type Stage, STAGES } from '../manifestSchema.ts';
import type { Part, Role } from '../sourceModel.ts';

export interface StagedPart extends Part {
  stage: Stage;
}

const STAGE_BY_ROLE: Partial<Record<Role, Stage>> = {
  foundation: 'foundation',
  framing: 'structure',
  wall: 'structure',
  floor: 'structure',
  stair: 'structure',
  roof: 'roof',
};

/** Assigns stages by role. A source group that spans stages is split, so that each can be reassigned alone. */
export function assignStages(parts: Part[], stageByGroupName: Record<string, Stage> = {}): StagedPart[] {
  const overrides = new Map(Object.entries(stageByGroupName));
  return [...groupBy(parts, (part) => part.groupName)].flatMap(([sourceName, sourceParts]) => {
    const partsByStage = groupBy(sourceParts, (part) => STAGE_BY_ROLE[part.role] ?? 'finishes');
    return [...partsByStage].flatMap(([stage, stageParts]) => {
      const groupName = partsByStage.size > 1 ? `${sourceName} (${STAGES.indexOf(stage) + 1})` : sourceName;
      return stageParts.map((part) => ({ ...part, groupName, stage: overrides.get(groupName) ?? stage }));
    });
  });
}

export function listSourceGroups(parts: StagedPart[]): ModelManifest['sourceGroups'] {
  return [...groupBy(parts, (part) => part.groupName)]
    .map(([name, group]) => ({ name, stage: group[0].stage, triangleCount: countTriangles(group) }))
    .sort((a, b) => STAGES.indexOf(a.stage) - STAGES.indexOf(b.stage) || b.triangleCount - a.triangleCount);
}
