import type { PairingCredential } from '@pagesprout/domain/contracts/pairing';
import { AppError } from '@pagesprout/domain/errors';
import type { ChildKey } from '@pagesprout/domain/paths';

import { type ActionContext, createPlayer, type Installation, updateInstallation } from './state';
import type { SyncActions } from './syncActions';

export interface PairingActions {
  /** Pairs this device from the Pair screen. Rejects with the reason for a refusal. */
  pairChildDevice: (credential: PairingCredential, label: string) => Promise<void>;
  /** Enters child mode for `child`, and calls `createSecret` unless the child is already paired. */
  playHere: (child: ChildKey, createSecret: () => Promise<string>, label: string) => Promise<void>;
  /** Shows one child's home, or "Who's playing?" for null. */
  selectPlayer: (deviceId: string | null) => void;
  /** Follows the parent's password, or needs none when no pairing is left. */
  leaveChildMode: () => Promise<void>;
  endParentVisit: () => void;
}

export function createPairingActions(
  { store, gateway, createId, saveState }: ActionContext,
  { syncPlayer, syncAllPlayers, removePlayer }: SyncActions,
): PairingActions {
  /** Returns the id of the new pairing's device. */
  async function redeemCredential(credential: PairingCredential, label: string): Promise<string> {
    await saveState();
    const { installation, players } = store.getState();
    const deviceToken = installation.nextDeviceToken;
    // Outside child mode, a pairing left by an earlier "Play here" is replaced by the new one.
    const heldPlayers = installation.mode === 'off' ? [] : players;
    const response = await gateway.redeem({
      credential,
      label,
      deviceToken,
      installationId: installation.id,
      pairedChildren: heldPlayers.map(({ pairing: { familyId, childId } }) => ({
        familyId,
        childId,
      })),
    });
    if (response.status === 'refused') {
      const { errorCode, lockRemainingMs } = response;
      updateInstallation(store, { lockedUntil: lockRemainingMs && Date.now() + lockRemainingMs });
      throw new AppError(errorCode, `The server refused the pairing with errorCode ${errorCode}`);
    }

    const { key, customToken, ownerEmail, child } = response;
    await gateway.signIn(key, customToken);
    for (const { pairing } of players) {
      const isReplaced = pairing.familyId !== key.familyId || pairing.childId === key.childId;
      if (isReplaced) removePlayer(pairing.deviceId);
    }
    const player = createPlayer({ ...key, deviceToken, ownerEmail, child, isReadAloudOn: false });
    store.setState((state) => ({ players: [...state.players, player] }));
    updateInstallation(store, { nextDeviceToken: createId() });
    void syncPlayer(key.deviceId);
    return key.deviceId;
  }

  /** A device that is already in child mode keeps its `mode`. */
  async function enterChildMode(deviceId: string, mode: Installation['mode']): Promise<void> {
    store.setState(({ installation }) => ({
      installation: installation.mode === 'off' ? { ...installation, mode } : installation,
      activeDeviceId: deviceId,
      isParentVisiting: false,
    }));
    await saveState();
  }

  // Pairing starts with a sync, which sends waiting answers and clears revoked pairings.
  return {
    async pairChildDevice(credential, label) {
      await syncAllPlayers();
      await enterChildMode(await redeemCredential(credential, label), 'childDevice');
    },

    async playHere({ childId }, createSecret, label) {
      await syncAllPlayers();
      const player = store.getState().players.find(({ pairing }) => pairing.childId === childId);
      const deviceId =
        player?.pairing.deviceId ??
        (await redeemCredential({ secret: await createSecret() }, label));
      await enterChildMode(deviceId, 'parentPhone');
    },

    selectPlayer: (activeDeviceId) => store.setState({ activeDeviceId }),

    async leaveChildMode() {
      const { installation, players } = store.getState();
      const isVisit = installation.mode === 'childDevice' && players.length > 0;
      if (isVisit) store.setState({ isParentVisiting: true });
      else updateInstallation(store, { mode: 'off' });
      await saveState();
    },

    endParentVisit: () => store.setState({ isParentVisiting: false }),
  };
}
