import type { Device } from '@pagesprout/domain/device';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDayAndTime } from '../../lib/dates';
import { Text } from '../Text';

/** Says how current the figures are, since a device can play offline. */
export function LastSync({ devices }: { devices: Device[] }): ReactElement {
  const { t } = useTranslation();
  const lines = devices.map(({ label, lastSeenAt }) =>
    t('progress.lastSync', { label, ...formatDayAndTime(lastSeenAt) }),
  );
  return (
    <Text variant="caption" color="secondary" isCentered testID="progress-last-sync">
      {lines.join('\n') || t('progress.noDevice')}
    </Text>
  );
}
