import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cp, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../launcher/command';
import { EXPO_CLI_PATH } from '../launcher/expo';
import { getSampleEnvironment } from './sampleEnvironment';
import { createTemporaryDirectory } from './temporaryDirectory';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'src/config/environment.ts'];

const IOS_PERMISSIONS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

/** The photo picker asks for the storage permissions, on Android 12 and earlier only. */
const ANDROID_PERMISSIONS = [
  'CAMERA',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

/** Generates both native projects outside the checkout, and checks their permissions. */
export async function checkNativeProjects(): Promise<void> {
  const directory = await createTemporaryDirectory();
  for (const name of PREBUILD_INPUTS) {
    await cp(path.join(ROOT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  await symlink(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'prebuild', '--no-install'], {
    cwd: directory,
    stdio: 'inherit',
    env: { ...getSampleEnvironment(), CI: 'true' },
  });

  const readText = (file: string): Promise<string> => readFile(path.join(directory, file), 'utf8');
  const infoPlist = await readText('ios/Pagesprout/Info.plist');
  assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g)?.sort(), IOS_PERMISSIONS);

  const manifest = await readText('android/app/src/main/AndroidManifest.xml');
  const permissions = [...manifest.matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"[^>]*>/g)]
    .filter(([element]) => !element.includes('tools:node="remove"'))
    .map(([, name]) => name);
  assert.deepEqual(permissions.sort(), ANDROID_PERMISSIONS);
}
