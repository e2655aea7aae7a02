import { signInWithEmailAndPassword } from 'firebase/auth';
import { setLogLevel, waitForPendingWrites } from 'firebase/firestore';
import { describe, expect, it, vi } from 'vitest';

import { getErrorCode } from '../../../src/lib/errors';
import { approveQuestions } from '../../../src/services/review/reviewService';
import { buildSampleWorksheet } from '../../fixtures/sampleWorksheet';
import { listChildEntities } from '../../testing/entities';
import { createTestOffer } from '../../testing/pairing';
import {
  createSubjectInNewFamily,
  createTestMaterial,
  createTestQuestions,
} from '../../testing/records';
import { startTcpProxy } from '../../testing/tcpProxy';
import { sendUpload } from '../../testing/uploads';
import { waitForTriggers } from '../../testing/waitForTriggers';
import { launchChildDevice } from './childDevice';
import { createServerClient, SERVER_PORTS } from './functionServer';
import { readFamilyState } from './readFamilyState';

// The app's services run behind a proxy that fails while the phone still reports a connection.

const QUESTION_COUNT = 5;

// A write waits 20 s for Firestore, whose client then backs off for up to 90 s.
vi.setConfig({ testTimeout: 240_000 });

// Each failed reconnection would otherwise be logged.
setLogLevel('silent');

/** Returns a proxy of the service called `name`, and a factory of clients that go through it. */
async function startProxiedNetwork(name, onTestFinished) {
  const proxy = await startTcpProxy(SERVER_PORTS[name]);
  onTestFinished(proxy.close);
  const createClient = () => createServerClient({ [name]: proxy.port });

  async function signInParent({ email, password }) {
    const client = createClient();
    await signInWithEmailAndPassword(client.auth, email, password);
    return client;
  }
  return { proxy, createClient, signInParent };
}

async function createSubject(questionCount = 0, status = 'approved') {
  const subject = await createSubjectInNewFamily();
  const overrides = Array(questionCount).fill({ status });
  const questions = await createTestQuestions(await createTestMaterial(subject), overrides);
  await waitForTriggers(subject);
  return { ...subject, questions };
}

describe.concurrent('a round that is being sent', () => {
  it.for([
    { name: 'functions', direction: 'response', text: '', errorCode: 'service_unavailable' },
    { name: 'firestore', direction: 'request', text: '/attempts/', errorCode: 'offline' },
  ])('is kept while $name is unreachable, then counted once', async (outage, context) => {
    const { proxy, createClient } = await startProxiedNetwork(outage.name, context.onTestFinished);
    const subject = await createSubject(QUESTION_COUNT);
    const device = await launchChildDevice(createClient);
    await device.pair(await createTestOffer(subject));
    device.playRound(subject.subjectId);
    const { playLog, cachedSubjects } = device.getPlayer();

    proxy.disconnectAt(outage.direction, outage.text);
    await device.sync();

    const syncErrorCode = outage.errorCode;
    expect(device.getPlayer()).toMatchObject({ syncErrorCode, playLog, cachedSubjects });

    proxy.reconnect();
    // The app repeats a failed sync each minute, by when Firestore's backoff has ended.
    await waitForPendingWrites(device.getClient().firestore);
    await device.sync();
    await waitForTriggers(subject);

    expect(device.getPlayer()).toMatchObject({ syncErrorCode: null, playLog: { queue: [] } });
    expect(await listChildEntities(subject, 'attempts')).toHaveLength(QUESTION_COUNT);
    expect(await listChildEntities(subject, 'dailyTotals')).toMatchObject([
      { firstAttemptTotal: QUESTION_COUNT },
    ]);
  });
});

describe.concurrent('unreachable Firestore', () => {
  it('reports an approval as offline, and applies it once', async ({ onTestFinished }) => {
    const { proxy, signInParent } = await startProxiedNetwork('firestore', onTestFinished);
    const subject = await createSubject(2, 'pending');
    const scope = { ...subject, client: await signInParent(subject) };

    proxy.disconnectAt('request', '/questions/');
    expect(await approveQuestions(scope, subject.questions).catch(getErrorCode)).toBe('offline');

    proxy.reconnect();
    await waitForPendingWrites(scope.client.firestore);
    await approveQuestions(scope, subject.questions);

    expect(await listChildEntities(subject, 'questions')).toMatchObject(
      Array(2).fill({ status: 'approved', revision: 1 }),
    );
  });
});

describe.concurrent('unreachable functions', () => {
  it('leave nothing of an upload that is cut short', async ({ onTestFinished }) => {
    const { proxy, signInParent } = await startProxiedNetwork('functions', onTestFinished);
    const subject = await createSubject();
    const client = await signInParent(subject);
    const initialState = await readFamilyState(subject);
    const file = Buffer.concat([
      await buildSampleWorksheet(1),
      Buffer.alloc(1_000_000, ' '),
      Buffer.from('END OF FILE'),
    ]);

    proxy.disconnectAt('request', 'END OF FILE');

    await expect(sendUpload(client, { ...subject, files: [file] })).rejects.toThrow('fetch failed');
    expect(await readFamilyState(subject)).toEqual(initialState);
  });

  it('pair one device when the first response is lost', async ({ onTestFinished }) => {
    const { proxy, createClient } = await startProxiedNetwork('functions', onTestFinished);
    const subject = await createSubject();
    const offer = await createTestOffer(subject);
    const device = await launchChildDevice(createClient);

    proxy.disconnectAt('response');
    expect(await device.pair(offer).catch(getErrorCode)).toBe('service_unavailable');

    proxy.reconnect();
    await device.pair(offer);

    expect(await listChildEntities(subject, 'devices')).toMatchObject([
      { id: device.getPlayer().pairing.deviceId },
    ]);
  });
});
