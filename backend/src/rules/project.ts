export const PROJECT_NAME_MAX_LENGTH = 80;
export const PLOT_LABEL_MAX_LENGTH = 120;
/** The limits of `plotWidthM` and `plotDepthM`. */
export const PLOT_SIDE_LIMITS_M = { min: 5, max: 500 } as const;
