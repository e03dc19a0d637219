import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { MAX_MODEL_IMAGE_COUNT } from '../../../backend/src/rules/console';
import { MAX_UPLOAD_BYTES } from '../../../backend/src/rules/modelImport';
import { useDeviceAdapters } from '../../contexts/DeviceAdaptersContext';
import { uploadFile } from '../../services/fileTransfer';
import { i18n } from '../../services/i18n';
import type { EditorModel } from '../../types/console';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { useStoreEditorModel } from './useEditorModel';

type UploadTarget = 'file' | 'images' | 'plan';

export interface Upload {
  /** From 0 to 1; null when nothing is being uploaded. */
  progress: number | null;
  errorMessage: string | null;
  /** Opens the picker and uploads what the member chooses. */
  start: () => void;
  cancel: () => void;
}

function useUpload(model: EditorModel, target: UploadTarget, saveSpecs: () => Promise<void>): Upload {
  const { files, pickers } = useDeviceAdapters();
  const storeModel = useStoreEditorModel();
  const [progress, setProgress] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function pickSources(): Promise<{ sourceUri: string; fields?: Record<string, string> }[]> {
    if (target !== 'file') {
      const uris = await pickers.pickImages(
        target === 'plan' ? 1 : MAX_MODEL_IMAGE_COUNT - model.images.length,
      );
      return uris.map((sourceUri) => ({ sourceUri }));
    }
    const document = await pickers.pickDocument();
    if (!document) return [];
    if ((document.sizeBytes ?? 0) <= MAX_UPLOAD_BYTES)
      return [{ sourceUri: document.uri, fields: { fileName: document.name } }];
    setErrorMessage(i18n.t('importMessages.errors.fileTooLarge', { limitMb: MAX_UPLOAD_BYTES / 1e6 }));
    return [];
  }

  const { mutate, isPending } = useMutation({
    async mutationFn(signal: AbortSignal) {
      setErrorMessage(null);
      const sources = await pickSources();
      if (sources.length === 0) return;
      setProgress(0);
      // The import finds the file's unit from the saved footprint. A later call would undo newer edits.
      await saveSpecs();
      for (const [index, source] of sources.entries()) {
        setProgress(index / sources.length);
        const savedModel = await uploadFile(files, 'post', `/company/models/{id}/${target}`, {
          ...source,
          path: { id: model.id },
          signal,
          onProgress: (sentBytes, totalBytes) =>
            setProgress((index + Math.max(0, sentBytes / totalBytes)) / sources.length),
        });
        await storeModel(savedModel);
      }
    },
    onError: (error, signal) => setErrorMessage(signal.aborted ? null : getErrorMessage(error)),
    onSettled: () => setProgress(null),
  });

  return {
    progress,
    errorMessage,
    start() {
      if (isPending) return;
      controllerRef.current = new AbortController();
      mutate(controllerRef.current.signal);
    },
    cancel: () => controllerRef.current?.abort(),
  };
}

export type ModelUploads = Record<UploadTarget, Upload>;

/** Belongs to the editor and not to a step, so that an upload continues while the member fills in others. */
export function useModelUploads(model: EditorModel, saveSpecs: () => Promise<void>): ModelUploads {
  return {
    file: useUpload(model, 'file', saveSpecs),
    images: useUpload(model, 'images', saveSpecs),
    plan: useUpload(model, 'plan', saveSpecs),
  };
}
