import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { createFakeServer, createPairedDevice, createQuestion, SUBJECT_ID } from './fakeDevice';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

const createCommand = (type, fields = {}) =>
  fc.record({ type: fc.constant(type), deviceIndex: fc.nat(1), ...fields });

const commandArbitrary = fc.oneof(
  { weight: 10, arbitrary: createCommand('answer', { index: fc.nat(3), isSaved: fc.boolean() }) },
  { weight: 4, arbitrary: createCommand('sync', { isAwaited: fc.boolean() }) },
  {
    weight: 4,
    arbitrary: createCommand('fault', {
      faultType: fc.constantFrom('kill', 'killAfter', 'lostRequest', 'lostResponse'),
      delay: fc.nat(3),
    }),
  },
  createCommand('restart'),
  createCommand('flag'),
  createCommand('setOffline', { isOffline: fc.boolean() }),
  createCommand('setClock', { offsetMs: fc.integer({ min: -YEAR_MS, max: YEAR_MS }) }),
  createCommand('changeQuestion', { index: fc.nat(7), isDeleted: fc.boolean() }),
  createCommand('refuseItem'),
);

/** Returns the answers of the rounds in `storage`, keyed by round and position. */
function readStoredAnswers(storage) {
  return [...storage.values]
    .filter(([key]) => key.endsWith('/playLog'))
    .flatMap(([, text]) => JSON.parse(text).data.round ?? [])
    .flatMap(({ id, steps }) =>
      steps
        .filter((step) => step.chosenIndex !== null)
        .map((step) => [
          `${id}/${step.question.id}/${step.missedQuestionId !== null}`,
          step.chosenIndex,
        ]),
    );
}

const getAnswerKey = ({ roundId, questionId, isComeback }) =>
  `${roundId}/${questionId}/${isComeback}`;

async function runCommand(command, device, server, refusedKeys) {
  switch (command.type) {
    case 'answer':
      device.answer(command.index);
      // Playing on without a pause could finish one round and start the next between two saves.
      if (command.isSaved || device.getPlayer().playLog.round.endedAt !== null) {
        await device.run(device.actions.saveState());
      }
      return;
    case 'sync': {
      const sync = device.actions.syncAllPlayers();
      return command.isAwaited && device.run(sync);
    }
    case 'fault':
      return device.planFault(command.faultType, command.delay);
    case 'restart':
      return device.launch();
    case 'flag':
      return device.actions.flagQuestion();
    case 'setOffline':
      return device.connectivity.setState({ isOffline: command.isOffline });
    case 'setClock':
      return jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2027, 0) + command.offsetMs);
    case 'changeQuestion': {
      const { id, revision } = server.questions[command.index];
      const edited = createQuestion({ id, revision: revision + 2, correctIndex: 1 });
      server.questions = server.questions.with(
        command.index,
        command.isDeleted ? createQuestion() : edited,
      );
      return server.questionsVersion++;
    }
    case 'refuseItem': {
      const item = device.getPlayer().playLog.queue.find(({ type }) => type === 'attempt');
      if (item) server.refusedIds.add(item.id);
      if (item) refusedKeys.add(getAnswerKey(item.fields));
    }
  }
}

afterEach(() => jest.restoreAllMocks());

describe('the attempt queue', () => {
  it('delivers every stored answer exactly once, whatever fails', async () => {
    const commandsArbitrary = fc.array(commandArbitrary, { minLength: 20, maxLength: 60 });
    const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
      const server = createFakeServer();
      const childId = randomUUID();
      const devices = [
        await createPairedDevice(server, childId),
        await createPairedDevice(server, childId),
      ];
      const storedAnswers = new Map();
      const refusedKeys = new Set();
      for (const { storage } of devices) {
        const setValue = storage.values.set.bind(storage.values);
        storage.values.set = (key, text) => {
          setValue(key, text);
          for (const answer of readStoredAnswers(storage)) storedAnswers.set(...answer);
        };
      }

      for (const command of commands) {
        const device = devices[command.deviceIndex];
        if (!device.isAlive()) await device.launch();
        await runCommand(command, device, server, refusedKeys);
      }
      for (const device of devices) {
        device.connectivity.setState({ isOffline: false });
        await device.launch();
        await device.actions.syncAllPlayers();
      }

      const received = server
        .listAttempts()
        .map(({ fields }) => [getAnswerKey(fields), fields.chosenIndex]);
      const isAccepted = ([key]) => !refusedKeys.has(key);
      expect(new Map(received).size).toBe(received.length);
      expect(received.filter(isAccepted).sort()).toEqual(
        [...storedAnswers].filter(isAccepted).sort(),
      );
    });
    await fc.assert(property, { seed: 5, numRuns: 60 });
  });

  it("sends a round's latest score when it changes during a sync", async () => {
    const server = createFakeServer();
    const { writeItems } = server.gateway;
    const device = await createPairedDevice(server);
    server.gateway.writeItems = jest.fn(writeItems).mockImplementationOnce((key, items) => {
      device.answer();
      return writeItems(key, items);
    });
    await device.launch();
    device.answer();

    await device.actions.syncAllPlayers();
    await device.actions.syncAllPlayers();

    expect(server.documents.get(device.getPlayer().playLog.round.id).fields.score).toBe(2);
  });

  it('keeps a refused item until the server accepts it', async () => {
    const server = createFakeServer();
    const device = await createPairedDevice(server);
    device.answer();
    server.refusedIds.add(device.getPlayer().playLog.queue.at(-1).id);
    await device.actions.syncAllPlayers();
    expect(server.listAttempts()).toEqual([]);

    server.refusedIds.clear();
    await device.actions.syncAllPlayers();

    expect(server.listAttempts()).toHaveLength(1);
  });

  it('refuses a new round, and loses nothing, when the queue is full', async () => {
    const server = createFakeServer();
    const device = await createPairedDevice(server);
    let answerCount = 0;
    for (; device.actions.openRound(SUBJECT_ID) === 'opened'; answerCount++) {
      device.actions.answerQuestion(0);
    }

    await device.actions.syncAllPlayers();

    expect(server.listAttempts()).toHaveLength(answerCount);
    expect(device.actions.openRound(SUBJECT_ID)).toBe('opened');
  });
});
