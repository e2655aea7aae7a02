import { Platform } from 'react-native';

import type { ChildModeServices } from '../../src/services/childMode/childModeServices';
import { createChildModeServices } from '../../src/services/childMode/createChildModeServices';
import { PreviewViewfinder } from './PreviewViewfinder';

/** The camera is refused in a browser once this key is set in its local storage. */
const CAMERA_DENIED_KEY = 'dev/isQrCameraDenied';

export function createDevChildModeServices(): ChildModeServices {
  const phoneServices = createChildModeServices();
  if (Platform.OS !== 'web') return phoneServices;
  return {
    ...phoneServices,
    deviceLabel: 'Browser preview',
    qrScanner: {
      requestPermission: async () => localStorage.getItem(CAMERA_DENIED_KEY) === null,
      openSettings: () => localStorage.removeItem(CAMERA_DENIED_KEY),
      Viewfinder: PreviewViewfinder,
    },
  };
}
