import type { TFunction } from 'i18next';
import { z } from 'zod/v3';
import {
  PLOT_LABEL_MAX_LENGTH,
  PLOT_SIDE_LIMITS_M,
  PROJECT_NAME_MAX_LENGTH,
} from '../../backend/src/rules/project';
import type { ProjectDetails } from '../types/project';

export function createProjectDetailsSchema(t: TFunction): z.ZodType<ProjectDetails> {
  const createTextSchema = (max: number): z.ZodString =>
    z.string().trim().max(max, t('projects.form.tooLong', { max }));
  const { min, max } = PLOT_SIDE_LIMITS_M;
  const sideMessage = t('projects.form.sideOutOfRange', { min, max });
  const sideSchema = z.number({ message: sideMessage }).min(min, sideMessage).max(max, sideMessage);
  return z.object({
    name: createTextSchema(PROJECT_NAME_MAX_LENGTH).min(1, t('projects.form.nameRequired')),
    plotLabel: createTextSchema(PLOT_LABEL_MAX_LENGTH),
    plotWidthM: sideSchema,
    plotDepthM: sideSchema,
  });
}
