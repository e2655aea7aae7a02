import { randomUUID } from 'node:crypto';

import { AppError } from '@pagesprout/domain/errors';
import { createStore } from 'zustand';

import { createMemoryStorage } from '../../../__tests__/helpers/createMemoryStorage';
import { createChildModeStore } from '../childModeStore';

export const SUBJECT_ID = randomUUID();

export function createQuestion(overrides = {}) {
  return {
    id: randomUUID(),
    stem: 'What do we call the change from a liquid into a gas, as when a puddle dries up?',
    options: ['Evaporation', 'Condensation', 'Precipitation', 'Sublimation'],
    correctIndex: 0,
    explanation: 'Evaporation turns a liquid into a gas. Condensation goes the other way.',
    concept: 'Changes of state',
    revision: 1,
    answerKeyVersion: 0,
    createdAt: Date.UTC(2027, 0),
    ...overrides,
  };
}

/** Returns a server for one family that, like the rules, refuses to change a stored attempt. */
export function createFakeServer(questionCount = 10) {
  const familyId = randomUUID();
  const child = { name: 'Mia', schoolYear: 4, colour: 'violet' };
  const server = {
    subjectIds: [SUBJECT_ID],
    questions: Array.from({ length: questionCount }, () => createQuestion()),
    questionsVersion: 0,
    summaries: [],
    documents: new Map(),
    refusedIds: new Set(),
    downloadCount: 0,
    gateway: {
      // The secret names the child.
      redeem: async ({ credential }) => ({
        status: 'paired',
        key: { familyId, childId: credential.secret, deviceId: randomUUID() },
        customToken: '',
        ownerEmail: 'parent@example.com',
        child,
      }),
      signIn: async () => {},
      signOut: async () => {},
      sync: async () => ({
        child,
        timeZone: 'UTC',
        subjects: server.subjectIds.map((id) => ({
          id,
          name: 'Science',
          questionsVersion: String(server.questionsVersion),
          masteredCount: 0,
          needsPracticeConcepts: [],
        })),
        summaries: server.summaries,
        playedDayKeys: [],
        syncedAt: 1,
      }),
      async downloadQuestions() {
        server.downloadCount++;
        return server.questions;
      },
      async writeItems(_key, items) {
        const isChanged = ({ id, type, fields }) =>
          type === 'attempt' &&
          server.documents.has(id) &&
          JSON.stringify(server.documents.get(id).fields) !== JSON.stringify(fields);
        if (items.some((item) => server.refusedIds.has(item.id) || isChanged(item)))
          return 'refused';
        for (const item of items) server.documents.set(item.id, item);
        return 'accepted';
      },
    },
    listAttempts: () => [...server.documents.values()].filter(({ type }) => type === 'attempt'),
  };
  return server;
}

/**
 * Returns a device that runs the real store. `planFault(type, delay)` makes a later storage or
 * network call fail: a `kill` stops the process before that call and `killAfter` just after it,
 * `lostRequest` fails a network call before it takes effect and `lostResponse` after.
 */
function createFakeDevice(server, storage = createMemoryStorage()) {
  const connectivity = createStore(() => ({ isOffline: false }));
  let process = { isAlive: false, onKill: () => {} };
  let fault = null;

  function injectFaults(target, isNetwork) {
    const owner = process;
    const kill = () => {
      owner.isAlive = false;
      owner.onKill();
      return new Promise(() => {});
    };
    const wrap =
      (operation) =>
      async (...args) => {
        if (!owner.isAlive) return kill();
        const applies =
          fault && (isNetwork || fault.type.startsWith('kill')) && fault.delay-- === 0;
        const type = applies ? fault.type : null;
        if (type === 'kill') return kill();
        if (type === 'lostRequest') throw new AppError('offline', 'The request was lost');
        const result = await operation(...args);
        if (type === 'lostResponse') throw new AppError('offline', 'The response was lost');
        return type === 'killAfter' || !owner.isAlive ? kill() : result;
      };
    return Object.fromEntries(Object.entries(target).map(([name, value]) => [name, wrap(value)]));
  }

  const device = {
    storage,
    connectivity,
    errors: [],
    isAlive: () => process.isAlive,
    getPlayer: () => device.store.getState().players[0],
    planFault(type, delay) {
      fault = type && { type, delay };
    },
    /** Resolves when `operation` does, or when the process is killed. */
    run: (operation) =>
      Promise.race([operation, new Promise((resolve) => (process.onKill = resolve))]),
    async launch() {
      process.isAlive = false;
      process = { isAlive: true, onKill: () => {} };
      fault = null;
      const childMode = createChildModeStore({
        storage: injectFaults(storage, false),
        gateway: injectFaults(server.gateway, true),
        connectivity,
        createId: randomUUID,
        reportError: (error) => device.errors.push(error),
      });
      Object.assign(device, childMode);
      await device.actions.loadState();
    },
    async pair(childId = randomUUID()) {
      await device.actions.pairChildDevice({ secret: childId }, 'Tablet');
      await device.actions.syncAllPlayers();
    },
    /** Opens or continues a round and answers one question. */
    answer(chosenIndex = 0) {
      device.actions.openRound(SUBJECT_ID);
      device.actions.answerQuestion(chosenIndex);
    },
  };
  return device;
}

export async function createPairedDevice(server, childId, storage) {
  const device = createFakeDevice(server, storage);
  await device.launch();
  await device.pair(childId);
  return device;
}
