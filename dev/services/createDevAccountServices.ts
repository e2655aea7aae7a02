import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { AccountServices } from '../../src/services/accounts/accountServices';
import { createNativeFileSharer, type FileSharer } from '../../src/services/accounts/fileSharer';
import { createFakeBilling } from '../fakes/fakeBilling';
import { createFakePlatformSignIn } from '../fakes/fakePlatformSignIn';

/** Returns a sharer that saves the file as a browser download. */
function createBrowserFileSharer(): FileSharer {
  const objectUrls: string[] = [];
  return {
    async shareZip(url, fileName) {
      const response = await fetch(url);
      if (!response.ok) throw new Error(`The download returned status ${response.status}`);
      const href = URL.createObjectURL(await response.blob());
      objectUrls.push(href);
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
    },
    clearDownloads() {
      for (const objectUrl of objectUrls.splice(0)) URL.revokeObjectURL(objectUrl);
    },
  };
}

export function createDevAccountServices(): AccountServices {
  return {
    platformSignIn: createFakePlatformSignIn((provider) => `${provider}-parent@example.com`),
    billing: createFakeBilling({ storage: AsyncStorage, createId: randomUUID }),
    fileSharer: Platform.OS === 'web' ? createBrowserFileSharer() : createNativeFileSharer(),
    crashReporter: { reportError: (error) => console.error('Crash report:', error) },
  };
}
