import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import type { AppServices } from '../../src/services/appServices';
import { createCoreServices } from '../../src/services/createCoreServices';
import { getPorts, LOOPBACK_HOST } from '../environment';
import { createDevAccountServices } from './createDevAccountServices';
import { createDevChildModeServices } from './createDevChildModeServices';
import { createDevMaterialServices } from './createDevMaterialServices';
import { createEmulatorClient } from './createEmulatorClient';

/** Returns services on the emulators and fakes, which run on the host that served the bundle. */
export function createDevServices(): AppServices {
  const isBrowser = Platform.OS === 'web';
  const { hostname, port } = new URL(
    isBrowser ? window.location.href : `http://${Constants.expoConfig?.hostUri}`,
  );
  const clientOptions = {
    host: hostname === 'localhost' ? LOOPBACK_HOST : hostname,
    ports: getPorts(Number(port)),
    devicePersistence: isBrowser
      ? browserLocalPersistence
      : getReactNativePersistence(AsyncStorage),
  };
  return {
    ...createCoreServices((name) => createEmulatorClient(name, clientOptions)),
    ...createDevAccountServices(),
    ...createDevChildModeServices(),
    ...createDevMaterialServices(),
  };
}
