import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { GoogleAuthProvider, OAuthProvider } from 'firebase/auth';
import { Platform } from 'react-native';

import { hasErrorCode } from '../../lib/hasErrorCode';
import type { PlatformCredential, PlatformSignIn } from './platformSignIn';

interface GoogleClientIds {
  webClientId: string;
  iosClientId: string;
}

async function requestAppleCredential(): Promise<PlatformCredential | null> {
  const rawNonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    });
    const idToken = identityToken ?? undefined;
    return {
      credential: new OAuthProvider('apple.com').credential({ idToken, rawNonce }),
      appleAuthorizationCode: authorizationCode,
    };
  } catch (error) {
    if (hasErrorCode(error, 'ERR_REQUEST_CANCELED')) return null;
    throw error;
  }
}

async function requestGoogleCredential(): Promise<PlatformCredential | null> {
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  // Firebase holds the session. Google's own would make the next prompt skip the account chooser.
  await GoogleSignin.signOut();
  return {
    credential: GoogleAuthProvider.credential(response.data.idToken),
    appleAuthorizationCode: null,
  };
}

export function createNativePlatformSignIn(googleClientIds: GoogleClientIds): PlatformSignIn {
  GoogleSignin.configure(googleClientIds);
  return {
    providers: Platform.OS === 'ios' ? ['apple', 'google'] : ['google'],
    requestCredential: (provider) =>
      provider === 'apple' ? requestAppleCredential() : requestGoogleCredential(),
  };
}
