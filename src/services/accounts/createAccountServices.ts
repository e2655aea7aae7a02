import type { Environment } from '../../config/environment';
import type { AccountServices } from './accountServices';
import { createUnavailableBilling } from './billing';
import { createNativeFileSharer } from './fileSharer';
import { createNativePlatformSignIn } from './nativePlatformSignIn';
import { createSentryCrashReporter } from './sentryCrashReporter';

export function createAccountServices(environment: Environment): AccountServices {
  return {
    crashReporter: createSentryCrashReporter(environment.EXPO_PUBLIC_SENTRY_DSN),
    platformSignIn: createNativePlatformSignIn({
      webClientId: environment.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: environment.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    }),
    billing: createUnavailableBilling(),
    fileSharer: createNativeFileSharer(),
  };
}
