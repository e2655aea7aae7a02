import { queueItemSchema } from '@pagesprout/domain/attemptQueue';
import { childProfileSchema } from '@pagesprout/domain/child';
import { deviceKeySchema, syncedSubjectSchema } from '@pagesprout/domain/contracts/pairing';
import type { ErrorCode } from '@pagesprout/domain/errors';
import { playHistorySchema } from '@pagesprout/domain/playableQuestion';
import type { CachedSubject } from '@pagesprout/domain/playCache';
import { roundStateSchema } from '@pagesprout/domain/roundState';
import { z } from 'zod';
import type { StoreApi } from 'zustand';

import type { CoreServices } from '../../services/appServices';
import type { DeviceGateway } from '../../services/childMode/deviceGateway';

export const installationSchema = z.object({
  id: z.string(),
  /** `parentPhone` follows "Play here"; `childDevice` follows the Pair screen. */
  mode: z.enum(['off', 'parentPhone', 'childDevice']),
  /** Stored before the next pairing request, so that a lost response can be retried. */
  nextDeviceToken: z.string(),
  /** When the Pair screen unlocks, by the device's clock. */
  lockedUntil: z.number(),
});

export type Installation = z.infer<typeof installationSchema>;

export const pairingSchema = deviceKeySchema.extend({
  deviceToken: z.string(),
  ownerEmail: z.string(),
  child: childProfileSchema,
  isReadAloudOn: z.boolean(),
});

export type Pairing = z.infer<typeof pairingSchema>;

/** One stored value, so that an answer and the round's position are saved together. */
export const playLogSchema = z.object({
  round: roundStateSchema.nullable(),
  queue: z.array(queueItemSchema),
});

export type PlayLog = z.infer<typeof playLogSchema>;

export const progressSchema = z.object({
  /** The server time of the latest sync; null before the first. */
  syncedAt: z.number().nullable(),
  timeZone: z.string(),
  subjects: z.array(syncedSubjectSchema),
  history: playHistorySchema,
  playedDayKeys: z.array(z.string()),
});

export type PlayerProgress = z.infer<typeof progressSchema>;

/** Everything that the device holds for one child. */
export interface Player {
  pairing: Pairing;
  playLog: PlayLog;
  progress: PlayerProgress;
  cachedSubjects: CachedSubject[];
  syncErrorCode: ErrorCode | null;
}

export function createPlayer(pairing: Pairing): Player {
  return {
    pairing,
    playLog: { round: null, queue: [] },
    progress: { syncedAt: null, timeZone: 'UTC', subjects: [], history: {}, playedDayKeys: [] },
    cachedSubjects: [],
    syncErrorCode: null,
  };
}

export interface ChildModeState {
  isLoaded: boolean;
  installation: Installation;
  players: Player[];
  activeDeviceId: string | null;
  /** True while a parent has left child mode on a child's device. It is never stored. */
  isParentVisiting: boolean;
}

export interface ChildModeDependencies extends Pick<
  CoreServices,
  'storage' | 'connectivity' | 'createId'
> {
  gateway: DeviceGateway;
  reportError: (error: unknown) => void;
}

/** What each group of actions works with. */
export interface ActionContext extends ChildModeDependencies {
  store: StoreApi<ChildModeState>;
  /** Resolves once the current state has been written, or its failure reported. */
  saveState: () => Promise<void>;
}

export function findPlayer(state: ChildModeState, deviceId: string | null): Player | undefined {
  return state.players.find(({ pairing }) => pairing.deviceId === deviceId);
}

/** Has no effect when the pairing has been removed. */
export function updatePlayer(
  store: StoreApi<ChildModeState>,
  deviceId: string,
  getChanges: (player: Player) => Partial<Player>,
): void {
  store.setState(({ players }) => ({
    players: players.map((player) =>
      player.pairing.deviceId === deviceId ? { ...player, ...getChanges(player) } : player,
    ),
  }));
}

export function updateInstallation(
  store: StoreApi<ChildModeState>,
  changes: Partial<Installation>,
): void {
  store.setState(({ installation }) => ({ installation: { ...installation, ...changes } }));
}

export function getChildModeStatus(state: ChildModeState): 'loading' | 'active' | 'inactive' {
  if (!state.isLoaded) return 'loading';
  return state.installation.mode === 'off' || state.isParentVisiting ? 'inactive' : 'active';
}
