import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { PhotoSource } from '../../services/materials/materialServices';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';

/** Explains why the app needs the camera or the photo library, and links to the system settings. */
export function AccessDeniedCard({ source }: { source: PhotoSource }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Notice
        message={t(`materials.upload.denied.${source}`)}
        tone="attention"
        icon="lock-closed"
        isAlert
      />
      <Button
        label={t('common.openSettings')}
        variant="outline"
        size="compact"
        icon="settings-outline"
        onPress={() => Linking.openSettings()}
        testID="upload-open-settings"
      />
    </Card>
  );
}
