import { createStore, type StoreApi } from 'zustand';

import { serializeCalls } from '../../lib/serializeCalls';
import { createPairingActions, type PairingActions } from './pairingActions';
import { createPersistence } from './persistence';
import { createRoundActions, type RoundActions } from './roundActions';
import type { ChildModeDependencies, ChildModeState } from './state';
import { createSyncActions, type SyncActions } from './syncActions';

export interface ChildModeActions extends PairingActions, RoundActions, SyncActions {
  /** Reads the stored state. Every later change is written back. */
  loadState: () => Promise<void>;
  saveState: () => Promise<void>;
}

export interface ChildModeStore {
  store: StoreApi<ChildModeState>;
  actions: ChildModeActions;
}

export function createChildModeStore(dependencies: ChildModeDependencies): ChildModeStore {
  const { storage, createId, reportError } = dependencies;
  const persistence = createPersistence(storage);
  const store = createStore<ChildModeState>(() => ({
    isLoaded: false,
    installation: { id: createId(), mode: 'off', nextDeviceToken: createId(), lockedUntil: 0 },
    players: [],
    activeDeviceId: null,
    isParentVisiting: false,
  }));

  const saveState = serializeCalls(async () => {
    // Yielding lets a tap's feedback render before the state is serialised.
    await new Promise((resolve) => setTimeout(resolve, 0));
    await persistence.save(store.getState()).catch(reportError);
  });

  async function loadState(): Promise<void> {
    const { installation, players } = await persistence.load(store.getState());
    const onlyPlayer = players.length === 1 ? players[0] : undefined;
    const activeDeviceId = onlyPlayer?.pairing.deviceId ?? null;
    store.setState({ isLoaded: true, installation, players, activeDeviceId });
    store.subscribe(saveState);
  }

  const context = { ...dependencies, store, saveState };
  const syncActions = createSyncActions(context);
  const actions = {
    ...syncActions,
    ...createPairingActions(context, syncActions),
    ...createRoundActions(context),
    loadState,
    saveState,
  };
  return { store, actions };
}
