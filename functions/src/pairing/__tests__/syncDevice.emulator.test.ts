import { randomUUID } from 'node:crypto';

import { sendQueueItems } from '@pagesprout/domain/attemptQueue';
import { revokeDeviceContract, syncDeviceContract } from '@pagesprout/domain/contracts/pairing';
import { getChildCollectionPath, getChildPath, getFamilyPath } from '@pagesprout/domain/paths';
import { FieldValue } from 'firebase-admin/firestore';
import { describe, expect, it } from 'vitest';

import { admin } from '../../../../dev/testing/admin';
import { createTestClient, signInTestParent } from '../../../../dev/testing/clients';
import { listChildEntities } from '../../../../dev/testing/entities';
import { createTestOffer, redeemTestCode } from '../../../../dev/testing/pairing';
import {
  createSubjectInNewFamily,
  createTestFamily,
  createTestMaterial,
  createTestQuestions,
} from '../../../../dev/testing/records';
import { callFunction } from '../../../../src/lib/callFunction';
import { memoizeClients } from '../../../../src/lib/firebaseClient';
import { createDeviceGateway } from '../../../../src/services/childMode/deviceGateway';
import { revokeDevice } from '../devices';

const REVOKED = { details: { code: 'device_revoked' } };
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

async function pairDevice(child) {
  const deviceToken = randomUUID();
  const { secret } = await createTestOffer(child);
  const { key, customToken } = await redeemTestCode({ secret }, { deviceToken });
  const gateway = createDeviceGateway(memoizeClients(createTestClient));
  await gateway.signIn(key, customToken);
  return { gateway, device: { ...key, deviceToken } };
}

async function createPairedChild() {
  const subject = await createSubjectInNewFamily();
  const child = await createTestMaterial(subject);
  const questions = await createTestQuestions(child, [
    { status: 'approved' },
    { status: 'pending' },
  ]);
  return { child, questions, ...(await pairDevice(child)) };
}

function getQuestionReference(child, { id }) {
  return admin.firestore.doc(`${getChildCollectionPath(child, 'questions')}/${id}`);
}

function createAttemptItem({ id, subjectId, concept }, overrides = {}) {
  const fields = {
    subjectId,
    roundId: randomUUID(),
    questionId: id,
    concept,
    chosenIndex: 0,
    chosenOptionText: 'Right 1',
    answerKeyVersion: 0,
    correct: true,
    isComeback: false,
    reportedAt: Date.now(),
    ...overrides,
  };
  return { type: 'attempt', id: randomUUID(), fields };
}

async function waitForDerivedAttempts(child) {
  const listAttempts = () => listChildEntities(child, 'attempts');
  await expect.poll(async () => (await listAttempts()).every((item) => item.answeredAt)).toBe(true);
  return listAttempts();
}

describe('syncDevice', () => {
  it('updates lastSeenAt', async () => {
    const { child, gateway, device } = await createPairedChild();

    const { syncedAt } = await gateway.sync(device, null);

    expect(await listChildEntities(child, 'devices')).toMatchObject([
      { lastSeenAt: new Date(syncedAt) },
    ]);
  });

  it('changes questionsVersion when one approved question replaces another', async () => {
    const { child, questions, gateway, device } = await createPairedChild();
    const getVersion = async () => (await gateway.sync(device, null)).subjects[0].questionsVersion;
    const firstVersion = await getVersion();
    expect(await getVersion()).toBe(firstVersion);

    await getQuestionReference(child, questions[0]).delete();
    await getQuestionReference(child, questions[1]).update({
      status: 'approved',
      updatedAt: FieldValue.serverTimestamp(),
    });

    expect(await getVersion()).not.toBe(firstVersion);
  });

  it("returns a summary of another device's answer", async () => {
    const { child, questions, gateway, device } = await createPairedChild();
    const other = await pairDevice(child);
    const { syncedAt } = await gateway.sync(device, null);

    await other.gateway.writeItems(other.device, [createAttemptItem(questions[0])]);

    await expect
      .poll(async () => (await gateway.sync(device, syncedAt)).summaries)
      .toContainEqual(
        expect.objectContaining({ questionId: questions[0].id, wasLastAttemptCorrect: true }),
      );
  });

  it('renews a lost session with the device token, and with no other', async () => {
    const { gateway, device } = await createPairedChild();
    await gateway.signOut(device);

    await expect(
      gateway.sync({ ...device, deviceToken: randomUUID() }, null),
    ).rejects.toMatchObject(REVOKED);
    expect((await gateway.sync(device, null)).child.name).toBe('Mia');
  });

  it.each([
    ['child', getChildPath],
    ['family', getFamilyPath],
  ])('reports a revocation once the %s is deleted', async (_name, getPath) => {
    const { child, gateway, device } = await createPairedChild();

    await admin.firestore.doc(getPath(child)).delete();

    await expect(gateway.sync(device, null)).rejects.toMatchObject(REVOKED);
  });

  it('refuses a parent', async () => {
    const parent = await signInTestParent(await createTestFamily());

    await expect(callFunction(parent, syncDeviceContract, { cursor: null })).rejects.toMatchObject({
      details: { code: 'permission_denied' },
    });
  });
});

describe('revokeDevice', () => {
  it("fails the device's next sync, read and write", async () => {
    const { child, questions, gateway, device } = await createPairedChild();
    const { childId, deviceId } = device;

    await callFunction(await signInTestParent(child), revokeDeviceContract, { childId, deviceId });

    await expect(gateway.sync(device, null)).rejects.toMatchObject(REVOKED);
    await expect(gateway.downloadQuestions(device, child.subjectId)).rejects.toThrow();
    expect(await gateway.writeItems(device, [createAttemptItem(questions[0])])).toBe('refused');
  });

  it('deletes the account while the bulk Auth API, limited to 1 request a second, refuses', async () => {
    const { device } = await createPairedChild();
    const deleteUsers = () => Promise.reject(new Error('Quota exceeded'));
    const auth = Object.create(admin.auth, { deleteUsers: { value: deleteUsers } });

    await revokeDevice({ ...admin, auth }, device);

    await expect(admin.auth.getUser(device.deviceId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it("refuses another family's parent", async () => {
    const { childId, deviceId } = (await createPairedChild()).device;
    const otherParent = await signInTestParent(await createTestFamily());

    await expect(
      callFunction(otherParent, revokeDeviceContract, { childId, deviceId }),
    ).rejects.toMatchObject({ details: { code: 'not_found' } });
  });
});

describe("a device's reads and writes", () => {
  it('downloads only approved questions, without their excerpts', async () => {
    const { child, questions, gateway, device } = await createPairedChild();

    const downloaded = await gateway.downloadQuestions(device, child.subjectId);

    expect(downloaded).toMatchObject([{ id: questions[0].id }]);
    expect(downloaded[0]).not.toHaveProperty('sourceExcerpt');
  });

  it('accepts a batch that is replayed after the functions have extended it', async () => {
    const { child, questions, gateway, device } = await createPairedChild();
    const batch = Array.from({ length: 20 }, () => createAttemptItem(questions[0]));
    await gateway.writeItems(device, batch);
    await waitForDerivedAttempts(child);

    expect(await gateway.writeItems(device, batch)).toBe('accepted');
    expect(await listChildEntities(child, 'attempts')).toHaveLength(20);
  });

  it('counts one first attempt when two devices answer a question', async () => {
    const { child, questions, ...first } = await createPairedChild();
    const second = await pairDevice(child);

    await Promise.all(
      [first, second].map(({ gateway, device }) =>
        gateway.writeItems(device, [createAttemptItem(questions[0])]),
      ),
    );

    await expect
      .poll(async () =>
        (await listChildEntities(child, 'attempts')).map((item) => item.isFirstAttempt).sort(),
      )
      .toEqual([false, true]);
  });

  it('accepts answers from a clock that is a year wrong, and dates them plausibly', async () => {
    const startTime = Date.now();
    const { child, questions, gateway, device } = await createPairedChild();
    const items = [-YEAR_MS, YEAR_MS].map((offsetMs) =>
      createAttemptItem(questions[0], { reportedAt: startTime + offsetMs }),
    );

    await gateway.writeItems(device, items);

    const times = (await waitForDerivedAttempts(child)).map((item) => item.answeredAt.getTime());
    expect(times.filter((time) => time >= startTime && time <= Date.now())).toHaveLength(2);
  });

  it('accepts answers to questions that were edited or deleted meanwhile', async () => {
    const { child, questions, gateway, device } = await createPairedChild();
    await getQuestionReference(child, questions[0]).update({
      status: 'pending',
      answerKeyVersion: 1,
    });
    await getQuestionReference(child, questions[1]).delete();

    const items = questions.map((question) => createAttemptItem(question));

    expect(await gateway.writeItems(device, items)).toBe('accepted');
  });

  it('sends the rest of the queue when the rules refuse one item', async () => {
    const { child, questions, gateway, device } = await createPairedChild();
    const items = [0, 9, 1].map((chosenIndex) => createAttemptItem(questions[0], { chosenIndex }));
    const acceptedItems = [];

    await sendQueueItems(
      items,
      (batch) => gateway.writeItems(device, batch),
      (batch) => acceptedItems.push(...batch),
    );

    expect(acceptedItems).toEqual([items[0], items[2]]);
    expect(await listChildEntities(child, 'attempts')).toHaveLength(2);
  });
});
