import 'tsx/cjs';

import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

import { readEnvironment } from './src/config/environment';

const BUNDLE_ID = 'app.pagesprout';
const LIGHT_BACKGROUND = '#F3F5FB';
const DARK_BACKGROUND = '#020617';
const ICON_BACKGROUND = '#004A9A';
const CAMERA_PERMISSION =
  'Pagesprout uses the camera to photograph schoolwork and to scan pairing codes.';

/** Returns the URL scheme for Google sign-in, which is the iOS client id in reverse. */
function getGoogleUrlScheme(): string {
  const clientId =
    process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID ?? 'unset.apps.googleusercontent.com';
  return clientId.split('.').reverse().join('.');
}

/** Returns the configuration for an Expo project from which `rootDirectory` leads to this file. */
export function createAppConfig(rootDirectory: string): ExpoConfig {
  const getAssetPath = (fileName: string): string => path.join(rootDirectory, 'assets', fileName);
  return {
    name: 'Pagesprout',
    slug: 'pagesprout',
    scheme: 'pagesprout',
    version: '0.1.0',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    backgroundColor: LIGHT_BACKGROUND,
    icon: getAssetPath('icon.png'),
    ios: { bundleIdentifier: BUNDLE_ID, supportsTablet: true, usesAppleSignIn: true },
    android: {
      package: BUNDLE_ID,
      // A backup would copy sessions and pairings to another device.
      allowBackup: false,
      // Expo's template asks for it, but the app draws over no other app.
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        backgroundColor: ICON_BACKGROUND,
      },
    },
    plugins: [
      'expo-apple-authentication',
      [
        'expo-camera',
        {
          cameraPermission: CAMERA_PERMISSION,
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission:
            'Pagesprout uses the photos you choose to make questions from schoolwork.',
          cameraPermission: CAMERA_PERMISSION,
          microphonePermission: false,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash-icon.png'),
          imageWidth: 200,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { backgroundColor: DARK_BACKGROUND },
        },
      ],
      ['@react-native-google-signin/google-signin', { iosUrlScheme: getGoogleUrlScheme() }],
      [
        '@sentry/react-native/expo',
        { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
      ],
    ],
  };
}

// Fails `expo prebuild`, which writes the Google URL scheme, when a setting is missing or invalid.
// Commands that only read this file, such as `expo install`, need no settings.
export default withInfoPlist(createAppConfig('.'), (config) => {
  readEnvironment();
  return config;
});
