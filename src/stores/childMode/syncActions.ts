import { sendQueueItems } from '@pagesprout/domain/attemptQueue';
import type { DeviceSync, SyncedSubject } from '@pagesprout/domain/contracts/pairing';
import type { ErrorCode } from '@pagesprout/domain/errors';
import { getRecentDayKeys, mergeHistory, trimCachedSubjects } from '@pagesprout/domain/playCache';

import { getErrorCode } from '../../lib/errors';
import { serializeCalls } from '../../lib/serializeCalls';
import { type ActionContext, findPlayer, type Pairing, type Player, updatePlayer } from './state';

export interface SyncActions {
  /** Sends one child's queue and refreshes the cache. A failure sets `syncErrorCode`. */
  syncPlayer: (deviceId: string) => Promise<void>;
  syncAllPlayers: () => Promise<void>;
  /** Clears the pairing, its cache and its queue. */
  removePlayer: (deviceId: string) => void;
}

function applyDeviceSync(player: Player, sync: DeviceSync): Partial<Player> {
  const { syncedAt, timeZone, subjects } = sync;
  return {
    pairing: { ...player.pairing, child: sync.child },
    progress: {
      syncedAt,
      timeZone,
      subjects,
      history: mergeHistory(player.progress.history, sync.summaries, syncedAt),
      playedDayKeys: getRecentDayKeys([...player.progress.playedDayKeys, ...sync.playedDayKeys]),
    },
    cachedSubjects: player.cachedSubjects.filter(({ subjectId }) =>
      subjects.some(({ id }) => id === subjectId),
    ),
  };
}

export function createSyncActions(context: ActionContext): SyncActions {
  const { store, gateway, connectivity, saveState, reportError } = context;
  const syncFunctions = new Map<string, () => Promise<void>>();

  function removePlayer(deviceId: string): void {
    const removedPlayer = findPlayer(store.getState(), deviceId);
    if (!removedPlayer) return;
    store.setState(({ installation, isParentVisiting, activeDeviceId, players }) => ({
      players: players.filter((player) => player !== removedPlayer),
      activeDeviceId: activeDeviceId === deviceId ? null : activeDeviceId,
      // A parent who unpairs the last child on the device itself takes it out of child mode.
      ...(isParentVisiting &&
        players.length === 1 && {
          installation: { ...installation, mode: 'off' },
          isParentVisiting: false,
        }),
    }));
    gateway.signOut(removedPlayer.pairing).catch(reportError);
  }

  async function sendQueue(pairing: Pairing): Promise<void> {
    const items = findPlayer(store.getState(), pairing.deviceId)?.playLog.queue ?? [];
    // An answer is stored before it is sent. Otherwise a restart could ask it again, under a new id.
    await saveState();
    await sendQueueItems(
      items,
      (batch) => gateway.writeItems(pairing, batch),
      // Items are compared by identity, so a round that has changed since stays queued.
      (batch) =>
        updatePlayer(store, pairing.deviceId, ({ playLog }) => ({
          playLog: { ...playLog, queue: playLog.queue.filter((item) => !batch.includes(item)) },
        })),
    );
  }

  async function refreshSubject(player: Player, subject: SyncedSubject): Promise<void> {
    const { id: subjectId, questionsVersion } = subject;
    const cachedSubject = player.cachedSubjects.find((cached) => cached.subjectId === subjectId);
    if (cachedSubject?.questionsVersion === questionsVersion) return;

    const questions = await gateway.downloadQuestions(player.pairing, subjectId);
    updatePlayer(store, player.pairing.deviceId, ({ cachedSubjects }) => ({
      cachedSubjects: trimCachedSubjects([
        ...cachedSubjects.filter((cached) => cached.subjectId !== subjectId),
        { subjectId, questionsVersion, questions },
      ]),
    }));
  }

  async function exchangeData(player: Player): Promise<void> {
    const { pairing, progress } = player;
    const sync = await gateway.sync(pairing, progress.syncedAt);
    updatePlayer(store, pairing.deviceId, (current) => applyDeviceSync(current, sync));
    // A failed upload must not keep a withdrawn question in the cache, nor the reverse.
    const results = await Promise.allSettled([
      sendQueue(pairing),
      ...sync.subjects.map((subject) => refreshSubject(player, subject)),
    ]);
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }

  async function runSync(deviceId: string): Promise<void> {
    const player = findPlayer(store.getState(), deviceId);
    if (!player) return;
    if (connectivity.getState().isOffline) {
      updatePlayer(store, deviceId, () => ({ syncErrorCode: 'offline' }));
      return;
    }

    let syncErrorCode: ErrorCode | null = null;
    try {
      await exchangeData(player);
    } catch (error) {
      syncErrorCode = getErrorCode(error);
      if (syncErrorCode === 'unknown') reportError(error);
    }
    if (syncErrorCode === 'device_revoked') removePlayer(deviceId);
    else updatePlayer(store, deviceId, () => ({ syncErrorCode }));
    await saveState();
  }

  function syncPlayer(deviceId: string): Promise<void> {
    const sync = syncFunctions.get(deviceId) ?? serializeCalls(() => runSync(deviceId));
    syncFunctions.set(deviceId, sync);
    return sync();
  }

  async function syncAllPlayers(): Promise<void> {
    await Promise.all(store.getState().players.map(({ pairing }) => syncPlayer(pairing.deviceId)));
  }

  return { syncPlayer, syncAllPlayers, removePlayer };
}
