import type { ComponentType } from 'react';

export interface QrScanner {
  /** Resolves to whether the app may use the camera. */
  requestPermission(): Promise<boolean>;
  openSettings(): void;
  /** Fills its parent with the camera's picture and reports each QR code in it, repeatedly. */
  Viewfinder: ComponentType<{ onScan: (payload: string) => void }>;
}

export interface Speaker {
  /** Reads `passages` aloud with a pause after each, in place of any current speech. */
  speak(passages: readonly string[]): void;
  stop(): void;
}

export type HapticCue = 'tap' | 'success' | 'warning';

export interface ChildModeServices {
  qrScanner: QrScanner;
  speaker: Speaker;
  playHaptic: (cue: HapticCue) => void;
  /** The device's name or model, when the system gives one. */
  deviceLabel: string | null;
}
