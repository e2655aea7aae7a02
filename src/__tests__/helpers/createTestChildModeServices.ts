import { createElement } from 'react';
import { View } from 'react-native';

/** A test scans a QR code with `fireEvent(getByTestId('test-viewfinder'), 'scan', payload)`. */
export function createTestChildModeServices() {
  return {
    qrScanner: {
      requestPermission: jest.fn(async () => true),
      openSettings: jest.fn(),
      Viewfinder: (props) => createElement(View, { ...props, testID: 'test-viewfinder' }),
    },
    speaker: { speak: jest.fn(), stop: jest.fn() },
    playHaptic: jest.fn(),
    deviceLabel: 'Kitchen tablet',
  };
}
