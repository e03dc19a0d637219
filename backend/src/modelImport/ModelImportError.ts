import type { ImportErrorCode } from './manifestSchema.ts';

export type ErrorParameters = Record<string, string | number>;

/** A refusal that the uploader can act on. The app translates it by `code` and `parameters`. */
export class ModelImportError extends Error {
  override name = 'ModelImportError';

  constructor(
    readonly code: ImportErrorCode,
    message: string,
    readonly parameters: ErrorParameters = {},
  ) {
    super(message);
  }
}
