import { FUNCTIONS_REGION } from '@pagesprout/domain/contracts/callable';
import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';

/** One named Firebase app, with a session of its own. */
export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** The persistence that keeps the session across restarts. */
  devicePersistence: Persistence;
  /** The address under which HTTP functions are served, with no trailing slash. */
  functionsUrl: string;
}

export interface FirebaseClientOptions {
  firebaseOptions: FirebaseOptions;
  devicePersistence: Persistence;
  functionsUrl: string;
}

export function createFirebaseClient(
  name: string,
  { firebaseOptions, devicePersistence, functionsUrl }: FirebaseClientOptions,
): FirebaseClient {
  const app = initializeApp(firebaseOptions, name);
  return {
    auth: initializeAuth(app, { persistence: devicePersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
    devicePersistence,
    functionsUrl,
  };
}

/** Returns a function that creates the client of each name once. */
export function memoizeClients(
  createClient: (name: string) => FirebaseClient,
): (name: string) => FirebaseClient {
  const clients = new Map<string, FirebaseClient>();
  return (name) => {
    const client = clients.get(name) ?? createClient(name);
    clients.set(name, client);
    return client;
  };
}
