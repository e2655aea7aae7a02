import { cachedSubjectSchema } from '@pagesprout/domain/playCache';
import type { z } from 'zod';

import type { KeyValueStorage } from '../../services/appServices';
import {
  type ChildModeState,
  createPlayer,
  type Installation,
  installationSchema,
  pairingSchema,
  type Player,
  playLogSchema,
  progressSchema,
} from './state';

const FORMAT_VERSION = 1;
const KEY_PREFIX = 'childMode/';
const INSTALLATION_KEY = `${KEY_PREFIX}installation`;

type Entry = [key: string, data: unknown];

function getPlayerKey(deviceId: string, name: string): string {
  return `${KEY_PREFIX}${deviceId}/${name}`;
}

/** Returns the data in `text`, or undefined when it is damaged or has another format version. */
function parseEntry<Data>(schema: z.ZodType<Data>, text: string | null = null): Data | undefined {
  try {
    const { version, data } = JSON.parse(text ?? '{}');
    return version === FORMAT_VERSION ? schema.safeParse(data).data : undefined;
  } catch {
    return undefined;
  }
}

/** Returns the entries that exist nowhere else. A pairing precedes the token that replaces its own. */
function listEssentialEntries({ players, installation }: ChildModeState): Entry[] {
  const playerEntries = players.flatMap(({ pairing, playLog }): Entry[] => [
    [getPlayerKey(pairing.deviceId, 'playLog'), playLog],
    [getPlayerKey(pairing.deviceId, 'pairing'), pairing],
  ]);
  return [...playerEntries, [INSTALLATION_KEY, installation]];
}

/** Returns the entries that a sync can restore. */
function listCacheEntries({ players }: ChildModeState): Entry[] {
  return players.flatMap(({ pairing: { deviceId }, progress, cachedSubjects }): Entry[] => [
    ...cachedSubjects.map((subject): Entry => [
      getPlayerKey(deviceId, `subjects/${subject.subjectId}`),
      subject,
    ]),
    [getPlayerKey(deviceId, 'progress'), progress],
  ]);
}

function parsePlayers(texts: Map<string, string | null>): Player[] {
  const keys = [...texts.keys()];
  const pairings = keys
    .filter((key) => key.endsWith('/pairing'))
    .flatMap((key) => parseEntry(pairingSchema, texts.get(key)) ?? []);

  return pairings.map((pairing) => {
    const getKey = (name: string): string => getPlayerKey(pairing.deviceId, name);
    const player = createPlayer(pairing);
    return {
      ...player,
      playLog: parseEntry(playLogSchema, texts.get(getKey('playLog'))) ?? player.playLog,
      progress: parseEntry(progressSchema, texts.get(getKey('progress'))) ?? player.progress,
      cachedSubjects: keys
        .filter((key) => key.startsWith(getKey('subjects/')))
        .flatMap((key) => parseEntry(cachedSubjectSchema, texts.get(key)) ?? []),
    };
  });
}

export interface Persistence {
  /** `initialState` supplies whatever is not stored. */
  load(initialState: ChildModeState): Promise<{ installation: Installation; players: Player[] }>;
  /** Writes the entries that changed and removes those that `state` no longer has. */
  save(state: ChildModeState): Promise<void>;
}

export function createPersistence(storage: KeyValueStorage): Persistence {
  /** The data under each stored key. The state is immutable, so identity shows a change. */
  const storedEntries = new Map<string, unknown>();

  async function writeEntries(entries: Entry[]): Promise<void> {
    for (const [key, data] of entries) {
      if (storedEntries.get(key) === data) continue;
      await storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data }));
      storedEntries.set(key, data);
    }
  }

  async function removeOtherEntries(keptEntries: Entry[]): Promise<void> {
    const keptKeys = new Set(keptEntries.map(([key]) => key));
    const keys = [...storedEntries.keys()].filter((key) => !keptKeys.has(key));
    if (keys.length > 0) await storage.multiRemove(keys);
    for (const key of keys) storedEntries.delete(key);
  }

  return {
    async load(initialState) {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      const texts = new Map(keys.length > 0 ? await storage.multiGet(keys) : []);
      const players = parsePlayers(texts);
      const storedInstallation = parseEntry(installationSchema, texts.get(INSTALLATION_KEY));
      // A damaged installation entry must not release a paired device from child mode.
      const installation = storedInstallation ?? {
        ...initialState.installation,
        mode: players.length > 0 ? 'childDevice' : 'off',
      };

      const state = { ...initialState, installation, players };
      const entries = new Map([...listEssentialEntries(state), ...listCacheEntries(state)]);
      if (!storedInstallation) entries.delete(INSTALLATION_KEY);
      for (const key of keys) storedEntries.set(key, entries.get(key));
      return { installation, players };
    },

    async save(state) {
      const essentialEntries = listEssentialEntries(state);
      const cacheEntries = listCacheEntries(state);
      await removeOtherEntries([...essentialEntries, ...cacheEntries]);
      try {
        await writeEntries(essentialEntries);
      } catch {
        // Storage is full, and answers take priority over the cache.
        await removeOtherEntries(essentialEntries);
        await writeEntries(essentialEntries);
      }
      await writeEntries(cacheEntries);
    },
  };
}
