import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createLocalFiles } from '../../src/services/materials/localFiles';
import { createMaterialPicker } from '../../src/services/materials/materialPicker';
import type {
  LocalFiles,
  MaterialServices,
  PhotoSource,
} from '../../src/services/materials/materialServices';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** A browser has no file system: its pickers return blob URLs. */
const browserFiles: LocalFiles = {
  getSize: async (uri) => (await readBlob(uri)).size,
  readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),

  async postFiles(uris, { url, headers }, { signal, onProgress }) {
    const body = new Blob(await Promise.all(uris.map(readBlob)));
    signal.throwIfAborted();
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = reject;
      signal.addEventListener('abort', () => request.abort());
      request.send(body);
    });
  },
};

/** Follows the site's camera setting, so that the preview can show a denied permission. */
async function requestBrowserAccess(source: PhotoSource): Promise<boolean> {
  if (source === 'library') return true;
  return (await navigator.permissions.query({ name: 'camera' })).state !== 'denied';
}

export function createDevMaterialServices(): MaterialServices {
  const materialPicker = createMaterialPicker();
  if (Platform.OS === 'web') {
    return {
      materialPicker: { ...materialPicker, requestAccess: requestBrowserAccess },
      localFiles: browserFiles,
      pdfViewer: { open: async ({ uri }) => void window.open(uri) },
    };
  }
  return {
    materialPicker,
    localFiles: createLocalFiles(),
    // Expo Go lacks the viewer's native module.
    pdfViewer: { open: ({ uri }) => shareAsync(uri, { mimeType: 'application/pdf' }) },
  };
}
