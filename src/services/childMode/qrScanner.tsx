import { Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';

import type { QrScanner } from './childModeServices';

function Viewfinder({ onScan }: { onScan: (payload: string) => void }): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const cameraQrScanner: QrScanner = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  openSettings: () => void Linking.openSettings(),
  Viewfinder,
};
