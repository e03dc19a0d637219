import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { requestApi } from '../../services/apiClient';
import type { EditorModel, ModelSpecs } from '../../types/console';
import { useStoreEditorModel } from './useEditorModel';

const AUTOSAVE_DELAY_MS = 700;

type SpecEdits = Partial<ModelSpecs>;

export interface DraftSpecs {
  /** The saved specs with the member's edits on top. A number is NaN while its text is invalid. */
  specs: ModelSpecs;
  status: 'saved' | 'saving' | 'failed' | 'invalid';
  editSpecs: (edits: SpecEdits) => void;
  /** Saves the valid edits now. Rejects when the server does not accept them. */
  saveSpecs: () => Promise<void>;
  resetEdits: () => void;
}

function filterEdits(
  edits: SpecEdits,
  predicate: (value: unknown, key: keyof ModelSpecs) => boolean,
): SpecEdits {
  return Object.fromEntries(
    Object.entries(edits).filter(([key, value]) => predicate(value, key as keyof ModelSpecs)),
  );
}

const getValidEdits = (edits: SpecEdits): SpecEdits => filterEdits(edits, (value) => !Number.isNaN(value));
const isEmpty = (edits: SpecEdits): boolean => Object.keys(edits).length === 0;

/** Saves only the edited fields, so that it never overwrites an import's prefill or a colleague's edit. */
export function useDraftSpecs(model: EditorModel): DraftSpecs {
  const storeModel = useStoreEditorModel();
  const [unsavedEdits, setUnsavedEdits] = useState<SpecEdits>({});
  // The server trims text, so its answer must not replace a field in which a space was just typed.
  const [textEdits, setTextEdits] = useState<SpecEdits>({});

  const { mutate, mutateAsync, isError } = useMutation({
    scope: { id: `specs-${model.id}` },
    mutationFn: (body: SpecEdits) =>
      requestApi('patch', '/company/models/{id}', { path: { id: model.id }, body }),
    async onSuccess(savedModel, savedEdits) {
      await storeModel(savedModel);
      setUnsavedEdits((edits) => filterEdits(edits, (value, key) => value !== savedEdits[key]));
    },
  });

  useEffect(() => {
    const validEdits = getValidEdits(unsavedEdits);
    if (isEmpty(validEdits)) return;
    const timer = setTimeout(() => mutate(validEdits), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [unsavedEdits, mutate]);

  function getStatus(): DraftSpecs['status'] {
    if (isEmpty(unsavedEdits)) return 'saved';
    if (Object.values(unsavedEdits).some(Number.isNaN)) return 'invalid';
    return isError ? 'failed' : 'saving';
  }

  return {
    specs: { ...model.specs, ...textEdits, ...unsavedEdits },
    status: getStatus(),
    editSpecs(edits) {
      setUnsavedEdits((current) => ({ ...current, ...edits }));
      const isText = (_value: unknown, key: string): boolean =>
        ['name', 'description', 'stageNames'].includes(key);
      setTextEdits((current) => ({ ...current, ...filterEdits(edits, isText) }));
    },
    async saveSpecs() {
      const validEdits = getValidEdits(unsavedEdits);
      if (!isEmpty(validEdits)) await mutateAsync(validEdits);
    },
    resetEdits() {
      setUnsavedEdits({});
      setTextEdits({});
    },
  };
}
