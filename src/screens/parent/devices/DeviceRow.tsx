import type { Device } from '@pagesprout/domain/device';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Dialog } from '../../../components/Dialog';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useWindowTraits } from '../../../config/windowTraits';
import { useChildMode } from '../../../context/ChildModeContext';
import { useToast } from '../../../context/ToastContext';
import { useRevokeDevice } from '../../../hooks/childMode/useDevices';
import { formatDate, formatRelativeDay } from '../../../lib/dates';

interface DeviceRowProps {
  device: Device;
  childName: string;
}

export function DeviceRow({ device, childName }: DeviceRowProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const revokeDevice = useRevokeDevice(device);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isThisDevice = useChildMode(({ players }) =>
    players.some(({ pairing }) => pairing.deviceId === device.id),
  );
  const { isLargeText } = useWindowTraits();
  const { label } = device;

  function closeDialog(): void {
    revokeDevice.clearError();
    setIsDialogOpen(false);
  }

  async function confirmRevocation(): Promise<void> {
    if ((await revokeDevice.run()).status !== 'succeeded') return;
    closeDialog();
    showToast({ message: t('pairing.devices.revoked', { label }) });
  }

  const revokeButton = (
    <Button
      label={t('pairing.devices.revoke')}
      accessibilityLabel={t('pairing.devices.revokeNamed', { label })}
      variant="text"
      size="compact"
      tone="destructive"
      onPress={() => setIsDialogOpen(true)}
      testID="devices-revoke"
    />
  );

  return (
    <Card isPadded={false} testID="devices-device">
      <ListRow
        leading={
          <IconTile icon={isThisDevice ? 'phone-portrait-outline' : 'tablet-portrait-outline'} />
        }
        title={label}
        subtitle={t('pairing.devices.lastSeen', { day: formatRelativeDay(device.lastSeenAt) })}
        trailing={!isLargeText && revokeButton}
      >
        <Text variant="secondary" color="secondary">
          {t('pairing.devices.pairedOn', { date: formatDate(device.pairedAt) })}
        </Text>
        {isThisDevice && <Badge label={t('pairing.devices.thisDevice')} />}
      </ListRow>
      {isLargeText && revokeButton}
      {isDialogOpen && (
        <Dialog
          icon="unlink"
          tone="destructive"
          title={t('pairing.devices.revokeTitle', { label })}
          message={t('pairing.devices.revokeMessage', { name: childName })}
          confirmLabel={t('pairing.devices.revoke')}
          isConfirming={revokeDevice.isRunning}
          errorCode={revokeDevice.errorCode}
          onConfirm={confirmRevocation}
          onCancel={closeDialog}
        />
      )}
    </Card>
  );
}
