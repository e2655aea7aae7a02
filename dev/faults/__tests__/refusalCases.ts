import { createHash, randomUUID } from 'node:crypto';

import { PRODUCT_IDS } from '@pagesprout/domain/entitlement';

import { createCannedReceipt } from '../../fakes/cannedReceipts';
import { buildSampleWorksheet } from '../../fixtures/sampleWorksheet';
import { createUnknownSecret } from '../../testing/pairing';

export const PDF = await buildSampleWorksheet(1);
export const PAGE_TEXT = 'Ice is frozen water.';
export const RECEIPT = createCannedReceipt(PRODUCT_IDS.family, randomUUID());
export const INSTALLATION_ID = randomUUID();

/** A function takes the family from the token, so another family's ids name nothing. */
const PARENT_ONLY = {
  signedOut: 'unauthenticated',
  accountWithoutFamily: 'permission_denied',
  otherParent: 'not_found',
  device: 'permission_denied',
  revokedDevice: 'permission_denied',
};

/** No argument names an existing record, so the call acts on the caller's own family. */
const OWN_FAMILY_ONLY = { ...PARENT_ONLY, otherParent: 'accepted' };

const refuseEveryone = (errorCode) =>
  Object.fromEntries(Object.keys(PARENT_ONLY).map((caller) => [caller, errorCode]));

const getMaterialInput = ({ childId, materialId }) => ({ childId, materialId });

// `getInput` returns well-formed arguments that name the records of `target`. `outcomes` has the
// result for each caller other than `authorizedCaller`, who by default is the target's parent.
export const REFUSAL_CASES = {
  'billing-redeemReceipt': {
    getInput: () => RECEIPT,
    outcomes: { ...PARENT_ONLY, otherParent: 'receipt_in_use' },
  },
  // `childId` is the id of the new child, and is unique only within a family.
  'families-createChild': {
    getInput: ({ childId }) => ({ childId, name: 'Noor', schoolYear: 5, colour: 'teal' }),
    outcomes: OWN_FAMILY_ONLY,
  },
  'families-createFamily': {
    getInput: () => ({ timeZone: 'Europe/Paris' }),
    outcomes: { ...OWN_FAMILY_ONLY, accountWithoutFamily: 'accepted' },
  },
  'families-createSubject': {
    getInput: ({ childId }) => ({ childId, subjectId: randomUUID(), name: 'History' }),
    outcomes: PARENT_ONLY,
  },
  'families-renameSubject': {
    getInput: ({ childId, subjectId }) => ({ childId, subjectId, name: 'History' }),
    outcomes: PARENT_ONLY,
  },
  'materials-deleteMaterial': { getInput: getMaterialInput, outcomes: PARENT_ONLY },
  'materials-deleteSubject': {
    getInput: ({ childId, subjectId }) => ({ childId, subjectId }),
    outcomes: PARENT_ONLY,
  },
  'materials-getPageImageUrl': {
    getInput: (target) => ({ ...getMaterialInput(target), pageNumber: 1 }),
    outcomes: PARENT_ONLY,
  },
  'materials-renameMaterial': {
    getInput: (target) => ({ ...getMaterialInput(target), title: 'Renamed' }),
    outcomes: PARENT_ONLY,
  },
  'materials-retryMaterial': { getInput: getMaterialInput, outcomes: PARENT_ONLY },
  'materials-uploadMaterial': {
    getInput: ({ childId, subjectId }) => ({
      childId,
      subjectId,
      materialId: randomUUID(),
      title: 'Worksheet',
      hasProvisionalTitle: false,
      sha256: createHash('sha256').update(PDF).digest('hex'),
      fileSizes: [PDF.length],
    }),
    outcomes: PARENT_ONLY,
  },
  // Two parents may sign in on one phone, and each family has a registration of its own.
  'notifications-registerInstallation': {
    getInput: () => ({ installationId: INSTALLATION_ID }),
    outcomes: OWN_FAMILY_ONLY,
  },
  'pairing-createPairingCode': { getInput: ({ childId }) => ({ childId }), outcomes: PARENT_ONLY },
  'pairing-redeemPairingCode': {
    getInput: ({ familyId, childId }) => ({
      credential: { secret: createUnknownSecret() },
      installationId: randomUUID(),
      deviceToken: randomUUID(),
      label: 'Tablet',
      pairedChildren: [{ familyId, childId }],
    }),
    outcomes: refuseEveryone('code_wrong'),
  },
  'pairing-renewDeviceSession': {
    getInput: ({ familyId, childId, deviceId }) => ({
      familyId,
      childId,
      deviceId,
      deviceToken: randomUUID(),
    }),
    outcomes: refuseEveryone('device_revoked'),
  },
  'pairing-revokeDevice': {
    getInput: ({ childId, deviceId }) => ({ childId, deviceId }),
    outcomes: PARENT_ONLY,
  },
  'pairing-syncDevice': {
    getInput: () => ({ cursor: 0 }),
    authorizedCaller: 'device',
    outcomes: {
      signedOut: 'unauthenticated',
      accountWithoutFamily: 'permission_denied',
      otherParent: 'permission_denied',
      parent: 'permission_denied',
      revokedDevice: 'device_revoked',
    },
  },
  'privacy-deleteChild': { getInput: ({ childId }) => ({ childId }), outcomes: PARENT_ONLY },
  'privacy-deleteFamily': {
    getInput: () => ({ confirmation: 'DELETE', appleAuthorizationCode: null }),
    outcomes: OWN_FAMILY_ONLY,
  },
  'privacy-requestExport': { getInput: () => ({}), outcomes: OWN_FAMILY_ONLY },
  'review-listSentences': { getInput: getMaterialInput, outcomes: PARENT_ONLY },
  'review-writeQuestion': {
    getInput: (target) => ({
      ...getMaterialInput(target),
      questionId: randomUUID(),
      citation: { sourcePage: 1, sourceExcerpt: PAGE_TEXT },
      content: {
        stem: 'What is ice made of?',
        options: ['Water', 'Salt'],
        correctIndex: 0,
        explanation: PAGE_TEXT,
        concept: 'States of matter',
      },
    }),
    outcomes: PARENT_ONLY,
  },
};
