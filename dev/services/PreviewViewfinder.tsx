import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField } from '../../src/components/TextField';
import { SPACING } from '../../src/config/layout';

/** Stands in for the camera in a browser: the submitted text counts as a scanned QR code. */
export function PreviewViewfinder({ onScan }: { onScan: (payload: string) => void }): ReactElement {
  return (
    <View style={styles.viewfinder}>
      <TextField
        label="QR payload"
        isLabelHidden
        placeholder="QR payload (preview)"
        onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
        testID="preview-qr-payload"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, justifyContent: 'center', padding: SPACING.xxxl * 1.5 },
});
