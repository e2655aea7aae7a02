import type { KeyValueStorage } from '../appServices';

const STORAGE_KEY = 'isPlatformSignInLocked';

export async function readPlatformSignInLock(storage: KeyValueStorage): Promise<boolean> {
  return (await storage.getItem(STORAGE_KEY)) === 'true';
}

export function writePlatformSignInLock(
  storage: KeyValueStorage,
  isLocked: boolean,
): Promise<void> {
  return storage.setItem(STORAGE_KEY, String(isLocked));
}
