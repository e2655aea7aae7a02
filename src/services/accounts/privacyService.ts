import {
  deleteFamilyContract,
  DELETION_CONFIRMATION,
  requestExportContract,
} from '@pagesprout/domain/contracts/accounts';
import { AppError } from '@pagesprout/domain/errors';
import type { ExportJob, ExportVolume } from '@pagesprout/domain/exportJob';
import { getFamilyCollectionPath } from '@pagesprout/domain/paths';
import { collection, limit, orderBy, query } from 'firebase/firestore';

import { callFunction } from '../../lib/callFunction';
import { type LiveSource, watchQuery } from '../../lib/liveSources';
import type { ParentScope } from '../scopes';
import type { FileSharer } from './fileSharer';

/** Returns the family's newest export, or null when it has none. */
export function watchLatestExport(scope: ParentScope): LiveSource<ExportJob | null> {
  const jobs = collection(scope.client.firestore, getFamilyCollectionPath(scope, 'exportJobs'));
  const source = watchQuery<ExportJob>(query(jobs, orderBy('createdAt', 'desc'), limit(1)));
  return (onData, onError) => source(([job = null]) => onData(job), onError);
}

export async function requestExport({ client }: ParentScope): Promise<void> {
  await callFunction(client, requestExportContract, {});
}

export async function shareVolume(fileSharer: FileSharer, volume: ExportVolume): Promise<void> {
  try {
    await fileSharer.shareZip(volume.url, volume.fileName);
  } catch (cause) {
    throw new AppError('download_failed', `Failed to share ${volume.fileName}`, { cause });
  }
}

export function deleteFamily(
  { client }: ParentScope,
  appleAuthorizationCode: string | null,
): Promise<void> {
  const input = { confirmation: DELETION_CONFIRMATION, appleAuthorizationCode } as const;
  return callFunction(client, deleteFamilyContract, input);
}
