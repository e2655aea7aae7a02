import { randomUUID } from 'node:crypto';

import {
  createChildContract,
  createFamilyContract,
  createSubjectContract,
  renameSubjectContract,
} from '@pagesprout/domain/contracts/families';
import { getChildCollectionPath, getFamilyCollectionPath } from '@pagesprout/domain/paths';
import { createUserWithEmailAndPassword } from 'firebase/auth';
import { describe, expect, it } from 'vitest';

import { admin } from '../../../../dev/testing/admin';
import { createTestClient, signInTestParent } from '../../../../dev/testing/clients';
import {
  createSubjectInNewFamily,
  createTestChild,
  createTestFamily,
} from '../../../../dev/testing/records';
import { callFunction } from '../../../../src/lib/callFunction';
import { getErrorCode } from '../../../../src/lib/errors';

function getOutcome(request) {
  return request.then(() => 'succeeded', getErrorCode);
}

async function listNames(collectionPath) {
  const snapshot = await admin.firestore.collection(collectionPath).get();
  return snapshot.docs.map((document) => document.get('name'));
}

describe('createFamily', () => {
  async function signUp() {
    const client = createTestClient();
    await createUserWithEmailAndPassword(client.auth, `${randomUUID()}@example.com`, 'password-1');
    return client;
  }

  const createFamily = (client) =>
    callFunction(client, createFamilyContract, { timeZone: 'Europe/London' });

  it('gives the account parent claims for the new family', async () => {
    const client = await signUp();

    const { familyId } = await createFamily(client);

    const { claims } = await client.auth.currentUser.getIdTokenResult(true);
    expect(claims).toMatchObject({ role: 'parent', familyId });
  });

  it('creates one family for concurrent requests', async () => {
    const client = await signUp();

    const [first, second] = await Promise.all([createFamily(client), createFamily(client)]);

    expect(second.familyId).toBe(first.familyId);
  });

  it('refuses the token of a deleted account', async () => {
    const client = await signUp();
    await admin.auth.deleteUser(client.auth.currentUser.uid);

    expect(await getOutcome(createFamily(client))).toBe('unauthenticated');
  });
});

describe('createChild', () => {
  const createChild = (client, fields = {}) =>
    callFunction(client, createChildContract, {
      childId: randomUUID(),
      name: 'Mia',
      schoolYear: null,
      colour: 'teal',
      ...fields,
    });

  it("keeps concurrent requests within the tier's limit", async () => {
    const client = await signInTestParent(await createTestFamily());

    const outcomes = await Promise.all([1, 2].map(() => getOutcome(createChild(client))));

    expect(outcomes.sort()).toEqual(['child_limit_reached', 'succeeded']);
  });

  it.each([
    ['study', 1],
    ['family', 5],
  ])('refuses a child beyond the %s limit of %i', async (tier, maxChildCount) => {
    const family = await createTestFamily({ tier, childCount: maxChildCount - 1 });
    const client = await signInTestParent(family);

    expect(await getOutcome(createChild(client))).toBe('succeeded');
    expect(await getOutcome(createChild(client))).toBe('child_limit_reached');
  });

  it('creates one child for a repeated request', async () => {
    const family = await createTestFamily();
    const client = await signInTestParent(family);
    const childId = randomUUID();

    await createChild(client, { childId });
    await createChild(client, { childId });

    expect(await listNames(getFamilyCollectionPath(family, 'children'))).toEqual(['Mia']);
  });
});

describe('subjects', () => {
  async function createScienceSubject() {
    const subject = await createSubjectInNewFamily();
    return { subject, client: await signInTestParent(subject) };
  }

  it.each(['science', ' SCIENCE ', 'Sci ence'])('refuses "%s" beside "Science"', async (name) => {
    const { subject, client } = await createScienceSubject();
    const input = { childId: subject.childId, subjectId: randomUUID(), name };

    expect(await getOutcome(callFunction(client, createSubjectContract, input))).toBe(
      'subject_name_taken',
    );
  });

  it("allows a sibling's subject to have the same name", async () => {
    const { subject, client } = await createScienceSubject();
    const sibling = await createTestChild(subject);
    const input = { childId: sibling.childId, subjectId: randomUUID(), name: 'Science' };

    await callFunction(client, createSubjectContract, input);

    expect(await listNames(getChildCollectionPath(sibling, 'subjects'))).toEqual(['Science']);
  });

  it('renames a subject to another casing of its own name', async () => {
    const { subject, client } = await createScienceSubject();
    const { childId, subjectId } = subject;

    await callFunction(client, renameSubjectContract, { childId, subjectId, name: 'SCIENCE' });

    expect(await listNames(getChildCollectionPath(subject, 'subjects'))).toEqual(['SCIENCE']);
  });
});
