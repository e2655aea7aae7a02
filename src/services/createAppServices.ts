import { FUNCTIONS_REGION } from '@pagesprout/domain/contracts/callable';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

import type { Environment } from '../config/environment';
import { createFirebaseClient } from '../lib/firebaseClient';
import { createAccountServices } from './accounts/createAccountServices';
import type { AppServices } from './appServices';
import { createChildModeServices } from './childMode/createChildModeServices';
import { createCoreServices } from './createCoreServices';
import { createMaterialServices } from './materials/createMaterialServices';

/** Returns the production services. */
export function createAppServices(environment: Environment): AppServices {
  const projectId = environment.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const clientOptions = {
    firebaseOptions: {
      projectId,
      apiKey: environment.EXPO_PUBLIC_FIREBASE_API_KEY,
      appId: environment.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    devicePersistence: getReactNativePersistence(AsyncStorage),
    functionsUrl: `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`,
  };
  return {
    ...createCoreServices((name) => createFirebaseClient(name, clientOptions)),
    ...createAccountServices(environment),
    ...createChildModeServices(),
    ...createMaterialServices(),
  };
}
