import type { z } from 'zod';

/** A refusal that the client may see. The app translates `code`, and each code in `fields`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
    readonly details?: Record<string, string | number>,
  ) {
    super(message);
  }
}

export function createUnauthenticatedError(): ApiError {
  return new ApiError(401, 'unauthenticated', 'The Authorization header must hold an active session token');
}

export function createNotFoundError(resourceName: string): ApiError {
  return new ApiError(404, 'notFound', `${resourceName} not found`);
}

/** `fields` maps a dotted path, such as `pool.lengthM`, to a code. */
export function createValidationError(message: string, fields?: Record<string, string>): ApiError {
  return new ApiError(422, 'validationFailed', message, fields);
}

function getFieldCode(issue: z.core.$ZodIssue): string {
  if (issue.code === 'custom') return issue.message;
  if (issue.code === 'too_small') return 'tooSmall';
  if (issue.code === 'too_big') return 'tooBig';
  return 'invalid';
}

/** Throws a 422 that names each invalid field. The message of a failed `refine` becomes its field's code. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const issues = result.error.issues.slice(0, 50).map((issue) => ({ issue, path: issue.path.join('.') }));
  throw createValidationError(
    issues.map(({ issue, path }) => `${path || 'input'}: ${issue.message}`).join('; '),
    Object.fromEntries(issues.map(({ issue, path }) => [path, getFieldCode(issue)])),
  );
}
