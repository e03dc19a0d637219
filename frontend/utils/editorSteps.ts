import type { PublishingProblem } from '../../backend/src/rules/publishing';
import type { EditorModel } from '../types/console';

export const EDITOR_STEPS = ['file', 'specs', 'images', 'plan', 'price', 'stages', 'review'] as const;
export type EditorStep = (typeof EDITOR_STEPS)[number];

/** The step in which the member can solve each problem; null when it lies outside the model. */
export const STEP_BY_PROBLEM: Record<PublishingProblem, EditorStep | null> = {
  companyNotListed: null,
  regionMissing: null,
  modelTakenDown: null,
  fileMissing: 'file',
  importInProgress: 'file',
  roofMissing: 'file',
  footprintMissing: 'file',
  footprintMismatch: 'file',
  nameMissing: 'file',
  areaMissing: 'specs',
  roomCountsMissing: 'specs',
  roofSpecsMissing: 'specs',
  imageMissing: 'images',
  priceMissing: 'price',
  priceDateMissing: 'price',
  priceScopeMissing: 'price',
};

export function isImportRunning({ latestImport }: EditorModel): boolean {
  return latestImport?.status === 'queued' || latestImport?.status === 'running';
}

export function isStepComplete(model: EditorModel, step: EditorStep): boolean {
  if (step === 'review') return model.status === 'published' && !model.hasUnpublishedChanges;
  if (step === 'plan' || step === 'stages') return model.version !== null;
  return model.problems.every((problem) => STEP_BY_PROBLEM[problem] !== step);
}

/** A draft resumes at its first incomplete step; any other model opens on its overview. */
export function getInitialStep(model: EditorModel): EditorStep {
  if (model.status !== 'draft') return 'review';
  return EDITOR_STEPS.find((step) => !isStepComplete(model, step)) ?? 'review';
}
