import { FUNCTIONS_REGION } from '@pagesprout/domain/contracts/callable';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClient, type FirebaseClient } from '../../src/lib/firebaseClient';
import { type Ports, PROJECT_ID } from '../environment';

interface EmulatorClientOptions {
  host: string;
  ports: Ports;
  devicePersistence: Persistence;
}

export function createEmulatorClient(
  name: string,
  { host, ports, devicePersistence }: EmulatorClientOptions,
): FirebaseClient {
  const client = createFirebaseClient(name, {
    firebaseOptions: { projectId: PROJECT_ID, apiKey: 'emulator' },
    devicePersistence,
    functionsUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`,
  });
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return client;
}
