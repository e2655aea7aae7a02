export const PROJECT_ID = 'demo-pagesprout';
export const LOOPBACK_HOST = '127.0.0.1';
export const DEFAULT_BASE_PORT = 8081;

const PORT_NAMES = [
  'expo',
  'auth',
  'firestore',
  'firestoreWebSocket',
  'functions',
  'fakes',
  'hub',
  'logging',
  'eventarc',
  'tasks',
] as const;

export type Ports = Record<(typeof PORT_NAMES)[number], number>;

/** Returns consecutive ports from `basePort`, which is Expo's, so the app can derive the rest. */
export function getPorts(basePort: number): Ports {
  return Object.fromEntries(PORT_NAMES.map((name, index) => [name, basePort + index])) as Ports;
}

/** Returns the ports that start at the PAGESPROUT_BASE_PORT environment variable. */
export function getConfiguredPorts(): Ports {
  return getPorts(Number(process.env.PAGESPROUT_BASE_PORT ?? DEFAULT_BASE_PORT));
}

/** Returns the address of the fakes' server, on the host that phones can reach when one is set. */
export function getFakesUrl(): string {
  return `http://${process.env.PAGESPROUT_HOST ?? LOOPBACK_HOST}:${getConfiguredPorts().fakes}`;
}

export function getPreviewUrl(): string {
  return `http://localhost:${getConfiguredPorts().expo}`;
}
