import { deviceName, modelName } from 'expo-device';
import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import * as Speech from 'expo-speech';

import type { ChildModeServices, HapticCue, Speaker } from './childModeServices';
import { cameraQrScanner } from './qrScanner';

const SPEECH_OPTIONS = { language: 'en-GB', rate: 0.9 };

const HAPTICS: Record<HapticCue, () => Promise<void>> = {
  tap: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

const speaker: Speaker = {
  speak(passages) {
    void Speech.stop();
    for (const passage of passages) Speech.speak(passage, SPEECH_OPTIONS);
  },
  stop: () => void Speech.stop(),
};

export function createChildModeServices(): ChildModeServices {
  return {
    qrScanner: cameraQrScanner,
    speaker,
    playHaptic: (cue) => void HAPTICS[cue](),
    deviceLabel: deviceName ?? modelName,
  };
}
