import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../context/ServicesContext';

/** Asks for the camera, and asks again after the user has been sent to the system's settings. */
export function useCameraPermission(): {
  status: 'pending' | 'granted' | 'denied';
  openSettings: () => void;
} {
  const { qrScanner } = useServices();
  const [status, setStatus] = useState<'pending' | 'granted' | 'denied'>('pending');
  const [isInSettings, setIsInSettings] = useState(false);

  useEffect(() => {
    if (isInSettings) {
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') setIsInSettings(false);
      });
      return () => subscription.remove();
    }
    qrScanner.requestPermission().then(
      (isGranted) => setStatus(isGranted ? 'granted' : 'denied'),
      () => setStatus('denied'),
    );
  }, [qrScanner, isInSettings]);

  function openSettings(): void {
    setIsInSettings(true);
    qrScanner.openSettings();
  }

  return { status, openSettings };
}
