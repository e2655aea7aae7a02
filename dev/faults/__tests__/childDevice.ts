import { randomUUID } from 'node:crypto';

import { createStore } from 'zustand';

import { createMemoryStorage } from '../../../src/__tests__/helpers/createMemoryStorage';
import { memoizeClients } from '../../../src/lib/firebaseClient';
import { createDeviceGateway } from '../../../src/services/childMode/deviceGateway';
import { createChildModeStore } from '../../../src/stores/childMode/childModeStore';

/** Returns the app's child mode without its screens, on a phone that reports being online. */
export async function launchChildDevice(createClient) {
  const getClient = memoizeClients(() => createClient());
  const { store, actions } = createChildModeStore({
    storage: createMemoryStorage(),
    gateway: createDeviceGateway(getClient),
    connectivity: createStore(() => ({ isOffline: false })),
    createId: randomUUID,
    reportError: console.error,
  });
  await actions.loadState();
  const getPlayer = () => store.getState().players[0];

  return {
    getPlayer,
    getClient: () => getClient(`device-${getPlayer().pairing.deviceId}`),
    sync: actions.syncAllPlayers,
    async pair({ secret }) {
      await actions.pairChildDevice({ secret }, 'Tablet');
      await actions.syncAllPlayers();
    },
    /** Answers a whole round correctly, and sends nothing. */
    playRound(subjectId) {
      actions.openRound(subjectId);
      do {
        actions.answerQuestion(getPlayer().playLog.round.steps.at(-1).question.correctIndex);
      } while (actions.showNextQuestion() === 'shown');
    },
  };
}
