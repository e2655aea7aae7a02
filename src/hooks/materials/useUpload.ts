import { AppError, type ErrorCode } from '@pagesprout/domain/errors';
import type { Material } from '@pagesprout/domain/material';
import { canUpload } from '@pagesprout/domain/materialQuota';
import { getFileTitle } from '@pagesprout/domain/materialTitle';
import { useEffect, useRef, useState } from 'react';

import { useChildScope } from '../../context/ParentContext';
import { useServices } from '../../context/ServicesContext';
import { i18n } from '../../i18n';
import { formatDate } from '../../lib/dates';
import { findMaterialByHash, uploadMaterial } from '../../services/materials/materialService';
import { getMaterialKind, type SelectedFile } from '../../stores/materials/selectionStore';
import { type ActionOutcome, useAction } from '../useAction';
import { useFamily } from '../useFamily';
import type { SelectionView } from './useSelection';

export type UploadResult =
  | { type: 'uploaded'; materialId: string }
  | { type: 'duplicate'; material: Material }
  | { type: 'cancelled' };

export interface UploadProgress {
  /** In `verifying`, the server has every byte, so the upload can no longer be cancelled. */
  phase: 'hashing' | 'sending' | 'verifying';
  fraction: number;
}

export interface Upload {
  start(subjectId: string, isDuplicateAllowed: boolean): Promise<ActionOutcome<UploadResult>>;
  cancel(): void;
  /** Null unless the upload is running. */
  progress: UploadProgress | null;
  errorCode: ErrorCode | null;
  clearError(): void;
}

const CANCELLED = { type: 'cancelled' } as const;

function getInitialTitle(files: SelectedFile[]): { title: string; hasProvisionalTitle: boolean } {
  const fileTitle = getMaterialKind(files) === 'pdf' ? getFileTitle(files[0]?.name ?? '') : '';
  const defaultTitle = i18n.t('materials.upload.defaultTitle', { date: formatDate(new Date()) });
  return { title: fileTitle || defaultTitle, hasProvisionalTitle: fileTitle === '' };
}

function waitForCancellation(signal: AbortSignal): Promise<UploadResult> {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve(CANCELLED)));
}

/** Checks `selection` for a duplicate and uploads it. Leaving the screen cancels the upload. */
export function useUpload(childId: string, selection: SelectionView): Upload {
  const { localFiles, createId } = useServices();
  const scope = useChildScope(childId);
  const family = useFamily().data;
  const [sentFraction, setSentFraction] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  const sentIdsRef = useRef(new Map<string, string>());
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function sendSelection(
    subjectId: string,
    isDuplicateAllowed: boolean,
    signal: AbortSignal,
  ): Promise<UploadResult> {
    const { files } = selection;
    const uris = files.map(({ uri }) => uri);
    const requestKey = [subjectId, ...uris].join('\n');
    const sha256 = await selection.getSha256();

    // A retry keeps its id and skips these checks, since the first request may have succeeded.
    const sentId = sentIdsRef.current.get(requestKey);
    if (!sentId) {
      const material = isDuplicateAllowed ? undefined : await findMaterialByHash(scope, sha256);
      if (material) return { type: 'duplicate', material };
      if (family && !canUpload(family, new Date())) {
        throw new AppError('upload_limit_reached', "uploadUsage is at the tier's limit");
      }
    }
    if (signal.aborted) return CANCELLED;

    const materialId = sentId ?? createId();
    sentIdsRef.current.set(requestKey, materialId);
    setSentFraction(0);
    const fileSizes = files.map(({ sizeBytes }) => sizeBytes);
    await uploadMaterial(
      scope,
      localFiles,
      { childId, subjectId, materialId, sha256, fileSizes, uris, ...getInitialTitle(files) },
      { signal, onProgress: setSentFraction },
    );
    return { type: 'uploaded', materialId };
  }

  const action = useAction((subjectId: string, isDuplicateAllowed: boolean) => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setSentFraction(null);
    return Promise.race([
      waitForCancellation(signal),
      sendSelection(subjectId, isDuplicateAllowed, signal),
    ]);
  });

  const progress: UploadProgress =
    sentFraction === null
      ? { phase: 'hashing', fraction: selection.hashFraction }
      : { phase: sentFraction < 1 ? 'sending' : 'verifying', fraction: sentFraction };
  return {
    start: action.run,
    cancel: () => controllerRef.current?.abort(),
    progress: action.isRunning ? progress : null,
    errorCode: action.errorCode,
    clearError: action.clearError,
  };
}
