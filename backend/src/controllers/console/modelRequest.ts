import type { Dependencies } from '../../dependencies.ts';
import type { CompanyMember } from '../../middleware/permissions.ts';
import type { ModelKey } from '../../repositories/console/editorModelRepository.ts';
import type { IdParams } from '../../schemas/commonSchemas.ts';
import type { EditorModel } from '../../schemas/consoleModelSchemas.ts';
import { getEditorModel } from '../../services/console/getEditorModel.ts';

/** A request under /company/models/:id. */
export interface ModelRequest {
  caller: CompanyMember;
  params: IdParams;
}

export function getModelKey({ caller, params }: ModelRequest): ModelKey {
  return { companyId: caller.companyId, modelId: params.id };
}

export function readEditorModel(request: ModelRequest, dependencies: Dependencies): Promise<EditorModel> {
  return getEditorModel(dependencies, getModelKey(request));
}
