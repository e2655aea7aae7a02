import {
  deleteChildContract,
  deleteFamilyContract,
  RECENT_SIGN_IN_MS,
  requestExportContract,
} from '@pagesprout/domain/contracts/accounts';
import { AppError } from '@pagesprout/domain/errors';
import { onDocumentCreated } from 'firebase-functions/firestore';
import type { CallableRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import type { Dependencies } from '../dependencies';
import { createCallable, createParentCallable } from '../lib/callables';
import { type ParentCaller, requireParent } from '../lib/callers';
import { readEntity } from '../lib/documents';
import type { FunctionGroup } from '../lib/functionGroup';
import {
  DELETION_JOBS,
  type DeletionJob,
  resumeDeletionJobs,
  runDeletionJob,
} from './deletionJobs';
import { removeExpiredExports, requestExport } from './exportJobs';
import { deleteChild, deleteFamily } from './startDeletion';

/** The longest timeout that an event-driven function can have. */
const JOB_TIMEOUT_SECONDS = 540;

function requireRecentSignIn(request: CallableRequest<unknown>): ParentCaller {
  const parent = requireParent(request.auth?.token);
  const ageMs = Date.now() - parent.signedInAt.getTime();
  if (ageMs > RECENT_SIGN_IN_MS) {
    throw new AppError('recent_sign_in_required', `auth_time is ${ageMs} ms old`);
  }
  return parent;
}

export function createPrivacyFunctions(dependencies: Dependencies): FunctionGroup {
  const { firestore, appleTokenRevoker } = dependencies;
  const deletionOptions = {
    timeoutSeconds: JOB_TIMEOUT_SECONDS,
    secrets: appleTokenRevoker.secrets,
  };
  return {
    requestExport: createCallable(requestExportContract, requireRecentSignIn, (parent) =>
      requestExport(firestore, parent),
    ),
    buildExport: onDocumentCreated(
      {
        document: 'families/{familyId}/exportJobs/{exportJobId}',
        timeoutSeconds: JOB_TIMEOUT_SECONDS,
        memory: '1GiB',
        concurrency: 1,
        retry: true,
      },
      async (event) => {
        const { buildExport } = await import('./buildExport');
        await buildExport(dependencies, firestore.doc(event.document));
      },
    ),
    removeExpiredExports: onSchedule(
      { schedule: 'every 1 hours', timeoutSeconds: JOB_TIMEOUT_SECONDS },
      () => removeExpiredExports(dependencies, new Date()),
    ),
    deleteChild: createParentCallable(deleteChildContract, ({ familyId }, { childId }) =>
      deleteChild(firestore, { familyId, childId }),
    ),
    deleteFamily: createCallable(deleteFamilyContract, requireRecentSignIn, (parent, input) =>
      deleteFamily(dependencies, parent, input.appleAuthorizationCode),
    ),
    runDeletionJob: onDocumentCreated(
      { ...deletionOptions, document: `${DELETION_JOBS}/{jobId}`, retry: true },
      ({ data }) => data && runDeletionJob(dependencies, readEntity<DeletionJob>(data), new Date()),
    ),
    resumeDeletionJobs: onSchedule({ ...deletionOptions, schedule: 'every 30 minutes' }, () =>
      resumeDeletionJobs(dependencies),
    ),
  };
}
