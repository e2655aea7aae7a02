import { getConfiguredPorts, LOOPBACK_HOST, PROJECT_ID } from '../environment';

/** Points the Admin SDK of this process and its children at the emulators, and at nothing else. */
export function configureEmulatorEnvironment(): void {
  const ports = getConfiguredPorts();
  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    // google-auth-library otherwise looks for the Google Cloud metadata server.
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${LOOPBACK_HOST}:${ports.fakes}`,
    GCE_METADATA_IP: `${LOOPBACK_HOST}:${ports.fakes}`,
  });
}
