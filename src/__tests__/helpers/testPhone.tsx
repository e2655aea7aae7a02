import { randomUUID } from 'node:crypto';

import { act, render } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { createStore } from 'zustand';

import { getConfiguredPorts, LOOPBACK_HOST } from '../../../dev/environment';
import { createEmulatorClient } from '../../../dev/services/createEmulatorClient';
import { admin } from '../../../dev/testing/admin';
import { closeTestClients } from '../../../dev/testing/clients';
import { App } from '../../App';
import { memoizeClients } from '../../lib/firebaseClient';
import { followConnectivity } from '../../services/connectivity';
import { createMemoryStorage } from './createMemoryStorage';
import { createTestAccountServices } from './createTestAccountServices';
import { createTestChildModeServices } from './createTestChildModeServices';
import { createTestMaterialServices } from './createTestMaterialServices';

const phones = [];

/**
 * Returns a simulated phone on the emulators. Its storage survives `launch`, which starts the
 * real app afresh. `screen` queries the phone that was launched last. `ports` replaces the ports
 * of the emulators that it names.
 */
export function createTestPhone({ ports = {}, ...serviceOverrides } = {}) {
  const phoneId = randomUUID();
  const storage = createMemoryStorage();
  const connectivity = createStore(() => ({ isOffline: false }));
  const clients = [];
  let view;

  function createClient(name) {
    const client = createEmulatorClient(`${phoneId}-${name}`, {
      host: LOOPBACK_HOST,
      ports: { ...getConfiguredPorts(), ...ports },
      devicePersistence: getReactNativePersistence(storage),
    });
    clients.push({ client, stopFollowing: followConnectivity(client, connectivity) });
    return client;
  }

  const phone = {
    services: {
      getFirebaseClient: memoizeClients(createClient),
      storage,
      connectivity,
      createId: randomUUID,
      ...createTestAccountServices(),
      ...createTestChildModeServices(),
      ...createTestMaterialServices(),
      ...serviceOverrides,
    },

    /** Ends the app and drops everything that it held in memory. */
    async quit() {
      view?.unmount();
      view = undefined;
      for (const { client, stopFollowing } of clients.splice(0)) {
        stopFollowing();
        await deleteApp(client.auth.app);
      }
      phone.services = { ...phone.services, getFirebaseClient: memoizeClients(createClient) };
    },

    async launch() {
      await phone.quit();
      view = render(<App services={phone.services} />);
      return view;
    },

    /** Sets the network state that the operating system reports. */
    async setOffline(isOffline) {
      await act(async () => connectivity.setState({ isOffline }));
    },
  };
  phones.push(phone);
  return phone;
}

/** Launches the app on a new phone that holds the session of `family`'s parent. */
export async function launchParentPhone(family, phoneOptions = {}) {
  const phone = createTestPhone(phoneOptions);
  const { auth } = phone.services.getFirebaseClient('parent');
  await signInWithEmailAndPassword(auth, family.email, family.password);
  await phone.launch();
  return phone;
}

afterEach(async () => {
  await Promise.all(phones.splice(0).map((phone) => phone.quit()));
  await closeTestClients();
});

afterAll(() => admin.firestore.terminate());
