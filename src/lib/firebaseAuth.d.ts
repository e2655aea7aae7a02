import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The package exports this function to React Native but omits it from its public types.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
