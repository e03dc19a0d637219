import type { TFunction } from 'i18next';
import { z } from 'zod';
import {
  PLOT_LABEL_MAX_LENGTH,
  PLOT_SIDE_LIMITS_M,
  PROJECT_NAME_MAX_LENGTH,
} from '../../backend/src/rules/project';
import type { ProjectDetails } from '../types/project';

/** The save form's values while editing, when a size can be empty. */
export type ProjectDetailsInput = Omit<ProjectDetails, 'plotWidthM' | 'plotDepthM'> &
  Record<'plotWidthM' | 'plotDepthM', number | null>;

export function createProjectDetailsSchema(t: TFunction): z.ZodType<ProjectDetails, ProjectDetailsInput> {
  const createTextSchema = (max: number): z.ZodString =>
    z.string().trim().max(max, t('projects.form.tooLong', { max }));
  const sideMessage = t('projects.form.sideOutOfRange', PLOT_SIDE_LIMITS_M);
  const sideSchema = z
    .number()
    .nullable()
    .pipe(
      z.number(sideMessage).min(PLOT_SIDE_LIMITS_M.min, sideMessage).max(PLOT_SIDE_LIMITS_M.max, sideMessage),
    );
  return z.object({
    name: createTextSchema(PROJECT_NAME_MAX_LENGTH).min(1, t('projects.form.nameRequired')),
    plotLabel: createTextSchema(PLOT_LABEL_MAX_LENGTH),
    plotWidthM: sideSchema,
    plotDepthM: sideSchema,
  });
}
