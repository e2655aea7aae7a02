import { randomUUID } from 'node:crypto';

import { getUploadHeaders, UPLOAD_FUNCTION_NAME } from '@pagesprout/domain/contracts/materials';
import { MATERIAL_LIMITS } from '@pagesprout/domain/limits';
import { getMaterialPagesPath, getMaterialPath } from '@pagesprout/domain/material';
import { redeemReceipt } from '@pagesprout/functions/billing/subscriptions';
import { createFunctions } from '@pagesprout/functions/createFunctions';
import { readEntity } from '@pagesprout/functions/lib/documents';
import {
  getDeletionJobReference,
  runDeletionJob,
} from '@pagesprout/functions/privacy/deletionJobs';
import { createUserWithEmailAndPassword } from 'firebase/auth';
import { beforeAll, describe, expect, it } from 'vitest';

import { admin } from '../../testing/admin';
import { createTestClient, signInTestDevice, signInTestParent } from '../../testing/clients';
import {
  createTestChild,
  createTestDevice,
  createTestFamily,
  createTestMaterial,
  createTestSubject,
} from '../../testing/records';
import { readFamilyState } from './readFamilyState';
import { INSTALLATION_ID, PAGE_TEXT, PDF, RECEIPT, REFUSAL_CASES } from './refusalCases';

// The production entry point adds only the download function, whose credential is its link. The
// media store's tests cover it.

const CALLABLE_TEXT_LENGTH = 1_000_000;
/** The upload's arguments are in a header, and HTTP servers refuse one above 16 KB themselves. */
const HEADER_TEXT_LENGTH = 10_000;

let target;
let revokedDevice;
let initialState;

async function signUpWithoutFamily() {
  const client = createTestClient();
  await createUserWithEmailAndPassword(client.auth, `${randomUUID()}@example.com`, randomUUID());
  return client;
}

const SIGN_INS = {
  signedOut: createTestClient,
  accountWithoutFamily: signUpWithoutFamily,
  otherParent: async () => signInTestParent(await createTestFamily()),
  parent: () => signInTestParent(target),
  device: () => signInTestDevice(target),
  revokedDevice: () => signInTestDevice(revokedDevice),
};

async function sendRequest(client, name, input, file = PDF) {
  const idToken = await client.auth.currentUser?.getIdToken();
  const authorization = idToken && { authorization: `Bearer ${idToken}` };
  const request =
    name === UPLOAD_FUNCTION_NAME
      ? { headers: getUploadHeaders(idToken ?? '', input), body: file }
      : {
          headers: { ...authorization, 'content-type': 'application/json' },
          body: JSON.stringify({ data: input }),
        };
  return fetch(`${client.functionsUrl}/${name}`, { method: 'POST', ...request });
}

/** Returns the error code of the function's response, or "accepted". */
async function getOutcome(...requestArguments) {
  const response = await sendRequest(...requestArguments);
  const { error, result } = response.status === 204 ? {} : await response.json();
  return response.ok ? (result?.errorCode ?? 'accepted') : error.details.code;
}

/** Returns copies of `input`, each with one field, at any depth, set to `replacement`. */
function replaceEachField(input, replacement) {
  if (input === null || typeof input !== 'object') return [];
  return Object.entries(input).flatMap(([key, value]) =>
    [replacement, ...replaceEachField(value, replacement)].map((newValue) =>
      Array.isArray(input) ? input.with(Number(key), newValue) : { ...input, [key]: newValue },
    ),
  );
}

beforeAll(async () => {
  const child = await createTestChild(await createTestFamily({ tier: 'family' }));
  target = await createTestDevice(await createTestMaterial(await createTestSubject(child)));
  revokedDevice = await createTestDevice(child, { revoked: true });
  const image = { fileRef: `${getMaterialPath(target)}/page-1.jpg`, width: 1, height: 1 };
  await admin.mediaStore.put(image.fileRef, Buffer.of(1), 'image/jpeg');
  await admin.firestore
    .doc(`${getMaterialPagesPath(target)}/1`)
    .create({ pageNumber: 1, text: PAGE_TEXT, image });
  await redeemReceipt(admin, target, RECEIPT);
  await admin.notifier.register(target.familyId, INSTALLATION_ID);
  initialState = await readFamilyState(target);
});

it('has a case for each callable and HTTP function', () => {
  const names = Object.entries(createFunctions(admin)).flatMap(([groupName, group]) =>
    Object.entries(group)
      .filter(([, { __endpoint }]) => __endpoint.callableTrigger || __endpoint.httpsTrigger)
      .map(([name]) => `${groupName}-${name}`),
  );

  expect(Object.keys(REFUSAL_CASES).sort()).toEqual(names.sort());
});

describe.each(Object.entries(REFUSAL_CASES))('%s', (name, refusalCase) => {
  const { getInput, outcomes, authorizedCaller = 'parent' } = refusalCase;

  async function expectInvalidArguments(inputs) {
    const client = await SIGN_INS[authorizedCaller]();
    for (const input of inputs) {
      const description = JSON.stringify(input).slice(0, 500);
      expect(await getOutcome(client, name, input), description).toBe('invalid_argument');
    }
    expect(await readFamilyState(target)).toEqual(initialState);
  }

  it('keeps the family from every other caller', async () => {
    const actualOutcomes = {};
    for (const caller of Object.keys(SIGN_INS).filter((item) => item !== authorizedCaller)) {
      const input = { familyId: target.familyId, ...getInput(target) };
      actualOutcomes[caller] = await getOutcome(await SIGN_INS[caller](), name, input);
    }

    expect(actualOutcomes).toEqual(outcomes);
    expect(await readFamilyState(target)).toEqual(initialState);
  });

  it('refuses malformed arguments', () =>
    expectInvalidArguments([null, [], ...replaceEachField(getInput(target), [[]])]));

  it('refuses oversized arguments', () => {
    const length = name === UPLOAD_FUNCTION_NAME ? HEADER_TEXT_LENGTH : CALLABLE_TEXT_LENGTH;
    const text = 'a'.repeat(length);
    return expectInvalidArguments([text, ...replaceEachField(getInput(target), text)]);
  });
});

it('leaves a child alone when another family creates and deletes one with the same id', async () => {
  const otherFamily = await createTestFamily();
  const client = await signInTestParent(otherFamily);
  for (const name of ['families-createChild', 'privacy-deleteChild']) {
    expect(await getOutcome(client, name, REFUSAL_CASES[name].getInput(target))).toBe('accepted');
  }
  const job = await getDeletionJobReference(admin.firestore, { ...target, ...otherFamily }).get();

  await runDeletionJob(admin, readEntity(job), new Date());

  expect(await readFamilyState(target)).toEqual(initialState);
});

it('refuses an oversized file', async () => {
  const file = Buffer.concat([PDF, Buffer.alloc(MATERIAL_LIMITS.maxPdfBytes)]);
  const input = {
    ...REFUSAL_CASES[UPLOAD_FUNCTION_NAME].getInput(target),
    fileSizes: [file.length],
  };

  const outcome = await getOutcome(await SIGN_INS.parent(), UPLOAD_FUNCTION_NAME, input, file);

  expect(outcome).toBe('pdf_too_large');
  expect(await readFamilyState(target)).toEqual(initialState);
});
