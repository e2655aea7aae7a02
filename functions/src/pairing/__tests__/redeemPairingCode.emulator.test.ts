import { randomInt, randomUUID } from 'node:crypto';

import {
  createPairingCodeContract,
  redeemPairingCodeContract,
} from '@pagesprout/domain/contracts/pairing';
import { getChildPath } from '@pagesprout/domain/paths';
import { signInWithCustomToken } from 'firebase/auth';
import { describe, expect, it } from 'vitest';

import { admin } from '../../../../dev/testing/admin';
import { createTestClient, signInTestParent } from '../../../../dev/testing/clients';
import { listChildEntities } from '../../../../dev/testing/entities';
import {
  createTestOffer,
  createUnknownSecret,
  redeemTestCode,
} from '../../../../dev/testing/pairing';
import { createTestChild, createTestFamily } from '../../../../dev/testing/records';
import { callFunction } from '../../../../src/lib/callFunction';
import { getCallerAddress } from '../createPairingFunctions';
import { deleteExpiredRecords } from '../deleteExpiredRecords';
import { createPairingCode } from '../pairingCodes';

const MINUTE_MS = 60_000;
/** Not a code that the server can generate, so it is always wrong. */
const WRONG_CODE = { code: 'wrong!' };

const createChild = async () => createTestChild(await createTestFamily());
const addMinutes = (date, minuteCount) => new Date(date.getTime() + minuteCount * MINUTE_MS);

/** Returns the start of a future window, whose shared limits no other test uses. */
function createWindowStart() {
  return new Date(Date.UTC(2100, 0) + randomInt(10_000_000) * 10 * MINUTE_MS);
}

describe('redeeming a code', () => {
  it("gives a signed-out caller a token with the device's claims", async () => {
    const child = await createChild();
    const { familyId, childId } = child;
    const parent = await signInTestParent(child);
    const { code, deviceId } = await callFunction(parent, createPairingCodeContract, { childId });
    const client = createTestClient();

    const { customToken } = await callFunction(client, redeemPairingCodeContract, {
      credential: { code },
      installationId: randomUUID(),
      deviceToken: randomUUID(),
      label: 'Tablet',
      pairedChildren: [],
    });

    const { user } = await signInWithCustomToken(client.auth, customToken);
    const { claims } = await user.getIdTokenResult();
    expect(claims).toMatchObject({ sub: deviceId, role: 'device', familyId, childId, deviceId });
  });

  it("creates no code for another family's child", async () => {
    const { childId } = await createChild();
    const otherParent = await signInTestParent(await createTestFamily());

    await expect(
      callFunction(otherParent, createPairingCodeContract, { childId }),
    ).rejects.toMatchObject({ details: { code: 'not_found' } });
  });

  it('stores neither the device token nor the secret', async () => {
    const child = await createChild();
    const { code, secret } = await createTestOffer(child);
    const deviceToken = randomUUID();

    await redeemTestCode({ secret }, { deviceToken });

    const storedCode = await admin.firestore.doc(`pairingCodes/${code}`).get();
    const storedText = JSON.stringify([
      storedCode.data(),
      await listChildEntities(child, 'devices'),
    ]);
    expect(storedText).toContain('deviceTokenHash');
    expect(storedText).not.toMatch(new RegExp(`${deviceToken}|${secret}`));
  });

  it('pairs only one of two simultaneous devices', async () => {
    const child = await createChild();
    const { secret } = await createTestOffer(child);

    const responses = await Promise.all([redeemTestCode({ secret }), redeemTestCode({ secret })]);

    expect(responses.map((item) => item.errorCode ?? item.status).sort()).toEqual([
      'code_used',
      'paired',
    ]);
    expect(await listChildEntities(child, 'devices')).toHaveLength(1);
  });

  it('lets the same device repeat a request, and notifies the parent once', async () => {
    const child = await createChild();
    const { code, deviceId } = await createTestOffer(child);
    const deviceToken = randomUUID();
    await redeemTestCode({ code }, { deviceToken });

    expect(await redeemTestCode({ code }, { deviceToken })).toMatchObject({ key: { deviceId } });
    expect(await admin.notifier.listMessages(child.familyId)).toEqual([
      { type: 'device_paired', childId: child.childId, deviceId },
    ]);
  });

  it('accepts a code until it is 10 minutes old', async () => {
    const createdAt = createWindowStart();
    const { code } = await createPairingCode(admin.firestore, await createChild(), createdAt);

    const late = await redeemTestCode({ code }, { now: addMinutes(createdAt, 10) });
    const inTime = await redeemTestCode({ code }, { now: addMinutes(createdAt, 9.99) });

    expect([late.errorCode, inTime.status]).toEqual(['code_expired', 'paired']);
  });

  it("withdraws the child's earlier code", async () => {
    const child = await createChild();
    const { secret } = await createTestOffer(child);
    await createTestOffer(child);

    expect(await redeemTestCode({ secret })).toMatchObject({ errorCode: 'code_wrong' });
  });

  it('leaves one valid code after simultaneous requests for a child', async () => {
    const child = await createChild();

    await Promise.all([createTestOffer(child), createTestOffer(child), createTestOffer(child)]);

    const codes = admin.firestore.collection('pairingCodes').where('childId', '==', child.childId);
    expect((await codes.get()).size).toBe(1);
  });

  it('pairs the devices of 20 families at once', async () => {
    const children = await Promise.all(Array.from({ length: 20 }, createChild));

    const responses = await Promise.all(
      children.map(async (child) => redeemTestCode({ code: (await createTestOffer(child)).code })),
    );

    expect(responses.map(({ key }) => key.childId)).toEqual(children.map(({ childId }) => childId));
  });

  it('creates no device for a deleted child', async () => {
    const child = await createChild();
    const { secret } = await createTestOffer(child);
    await admin.firestore.doc(getChildPath(child)).delete();

    expect(await redeemTestCode({ secret })).toMatchObject({ errorCode: 'code_wrong' });
    expect(await listChildEntities(child, 'devices')).toEqual([]);
  });

  it.each([
    ['other_family', { familyId: randomUUID(), childId: randomUUID() }],
    ['already_paired', {}],
  ])('refuses with %s and leaves the code unused', async (errorCode, overrides) => {
    const child = await createChild();
    const { secret } = await createTestOffer(child);
    const pairedChildren = [{ ...child, ...overrides }];

    expect(await redeemTestCode({ secret }, { pairedChildren })).toMatchObject({ errorCode });
    expect(await redeemTestCode({ secret })).toMatchObject({ status: 'paired' });
  });

  it('deletes a code a day after it expires', async () => {
    const { code } = await createTestOffer(await createChild(), 25 * 60 * MINUTE_MS);

    await deleteExpiredRecords(admin.firestore, new Date());

    expect((await admin.firestore.doc(`pairingCodes/${code}`).get()).exists).toBe(false);
  });
});

describe('miss limits', () => {
  async function recordMisses(missCount, options) {
    for (let index = 0; index < missCount; index++) {
      expect(await redeemTestCode(WRONG_CODE, options)).toMatchObject({ errorCode: 'code_wrong' });
    }
  }

  it('locks an installation for 15 minutes after five misses, scanning included', async () => {
    const now = createWindowStart();
    const installationId = randomUUID();
    const { secret } = await createPairingCode(
      admin.firestore,
      await createChild(),
      addMinutes(now, 10),
    );
    await recordMisses(4, { installationId, now });
    await redeemTestCode({ secret: createUnknownSecret() }, { installationId, now });

    const locked = await redeemTestCode({ secret }, { installationId, now: addMinutes(now, 14) });
    const unlocked = await redeemTestCode({ secret }, { installationId, now: addMinutes(now, 15) });

    expect(locked).toMatchObject({ errorCode: 'pairing_locked', lockRemainingMs: MINUTE_MS });
    expect(unlocked.status).toBe('paired');
  });

  it('pauses typed codes from one address after 20 misses, until the next window', async () => {
    const now = createWindowStart();
    const address = '192.0.2.1';
    await recordMisses(20, { address, now });

    const paused = await redeemTestCode(WRONG_CODE, { address, now: addMinutes(now, 9) });

    expect(paused.errorCode).toBe('typed_codes_paused');
    await recordMisses(1, { address: '192.0.2.2', now });
    await recordMisses(1, { address, now: addMinutes(now, 10) });
  });

  it('pauses every typed code after 100 misses, but not the QR code', async () => {
    const now = createWindowStart();
    const { code, secret } = await createPairingCode(admin.firestore, await createChild(), now);
    await recordMisses(100, { now });

    expect((await redeemTestCode({ code }, { now })).errorCode).toBe('typed_codes_paused');
    expect((await redeemTestCode({ secret }, { now })).status).toBe('paired');
  });

  it('takes the address from the last X-Forwarded-For entry', () => {
    const rawRequest = { get: () => '198.51.100.7, 192.0.2.1' };

    expect(getCallerAddress({ rawRequest })).toBe('192.0.2.1');
  });
});
