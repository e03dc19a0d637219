/** The root nodes of `model.glb`, in construction order. */
export const STAGE_GROUPS = ['foundation', 'structure', 'roof', 'finishes'] as const;

export const LAST_STAGE_INDEX = STAGE_GROUPS.length - 1;
