import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { createMemoryStorage } from '../../../__tests__/helpers/createMemoryStorage';
import { createFakeServer, createPairedDevice, SUBJECT_ID } from './fakeDevice';

const MEGABYTE = 1024 * 1024;

const listSizes = (values) => [...values].map((entry) => Buffer.byteLength(entry.join('')));
const getTotalSize = (values) => listSizes(values).reduce((sum, size) => sum + size, 0);

describe('the stored state', () => {
  it('downloads no questions when nothing has changed, even after a restart', async () => {
    const server = createFakeServer();
    const device = await createPairedDevice(server);

    await device.launch();
    await device.actions.syncAllPlayers();

    expect(server.downloadCount).toBe(1);
  });

  it('keeps the pairing when a sync fails', async () => {
    const device = await createPairedDevice(createFakeServer());

    device.planFault('lostRequest', 0);
    await device.actions.syncAllPlayers();
    await device.launch();

    expect(device.getPlayer().cachedSubjects[0].questions).toHaveLength(10);
  });

  it('downloads a subject again when it is stored in another format version', async () => {
    const server = createFakeServer();
    const device = await createPairedDevice(server);
    const { values } = device.storage;
    const key = [...values.keys()].find((item) => item.endsWith(SUBJECT_ID));
    values.set(key, values.get(key).replace('"version":1', '"version":0'));

    await device.launch();
    await device.actions.syncAllPlayers();

    expect(server.downloadCount).toBe(2);
  });

  it('starts in child mode whichever entry is damaged', async () => {
    const damage = fc.oneof(
      fc.string().map((text) => () => text),
      fc.json().map((text) => () => text),
      fc.json().map((text) => () => `{"version":1,"data":${text}}`),
      fc.nat(60).map((length) => (text) => text.slice(0, length)),
    );
    const property = fc.asyncProperty(fc.nat(), damage, async (keyIndex, damageText) => {
      const device = await createPairedDevice(createFakeServer());
      const { values } = device.storage;
      const key = [...values.keys()][keyIndex % values.size];
      values.set(key, damageText(values.get(key)));

      await device.launch();
      await device.actions.syncAllPlayers();

      expect(device.store.getState().installation.mode).toBe('childDevice');
      expect(device.errors).toEqual([]);
    });
    await fc.assert(property, { seed: 5, numRuns: 100 });
  });

  it('evicts the cache to store an answer when storage is full', async () => {
    const storage = createMemoryStorage();
    let capacity = Infinity;
    storage.setItem = async (key, text) => {
      if (getTotalSize(new Map(storage.values).set(key, text)) > capacity) throw new Error('Full');
      storage.values.set(key, text);
    };
    const device = await createPairedDevice(createFakeServer(), randomUUID(), storage);
    capacity = getTotalSize(storage.values);

    device.answer();
    await device.actions.saveState();
    await device.launch();

    expect(device.getPlayer().playLog.queue.map(({ type }) => type)).toEqual(['round', 'attempt']);
  });

  it("fits Android's limits with 5 children, a year of questions and full queues", async () => {
    const server = createFakeServer();
    const device = await createPairedDevice(server);
    for (let childCount = 1; childCount < 5; childCount++) await device.pair();
    for (const { pairing } of device.store.getState().players) {
      device.actions.selectPlayer(pairing.deviceId);
      while (device.actions.openRound(SUBJECT_ID) === 'opened') device.actions.answerQuestion(0);
    }
    // The Family plan allows 30,000 questions a year: 12 subjects of 500 for each child.
    server.subjectIds = Array.from({ length: 12 }, () => randomUUID());
    server.questions = createFakeServer(500).questions;
    server.summaries = Array.from({ length: 6000 }, () => ({
      questionId: randomUUID(),
      lastSeenAt: Date.UTC(2027, 0),
      wasLastAttemptCorrect: false,
    }));
    server.refusedIds = { has: () => true };

    await device.actions.syncAllPlayers();

    expect(getTotalSize(device.storage.values)).toBeLessThan(5.5 * MEGABYTE);
    expect(Math.max(...listSizes(device.storage.values))).toBeLessThan(MEGABYTE);
  });
});
