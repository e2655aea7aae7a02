import type { Environment } from '../../src/config/environment';
import { EXPO_ENVIRONMENT } from '../launcher/expo';

/** Well-formed settings of no real project, for builds that are only measured and inspected. */
const SAMPLE_SETTINGS: Environment = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'sample-api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'sample-project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'sample-app-id',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'sample-web.apps.googleusercontent.com',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'sample-ios.apps.googleusercontent.com',
  EXPO_PUBLIC_SENTRY_DSN: 'https://sample@sentry.invalid/1',
};

/** Returns the environment variables of an offline Expo build with `SAMPLE_SETTINGS`. */
export function getSampleEnvironment(): NodeJS.ProcessEnv {
  return { ...process.env, ...SAMPLE_SETTINGS, ...EXPO_ENVIRONMENT };
}
