import type { Device } from '@pagesprout/domain/device';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { ChildTabScreen } from '../../../components/family/ChildTabScreen';
import { LiveContent } from '../../../components/LiveContent';
import { Notice } from '../../../components/Notice';
import { SectionHeading } from '../../../components/SectionHeading';
import { usePairedDevices } from '../../../hooks/childMode/useDevices';
import type { ChildTabProps } from '../../../navigation/childTabs';
import { DeviceRow } from './DeviceRow';
import { PlayOptions } from './PlayOptions';

export function DevicesTab({ child }: ChildTabProps<'Devices'>): ReactElement {
  const { t } = useTranslation();
  const pairedDevices = usePairedDevices(child.id);

  function renderDevices(devices: Device[]): ReactElement {
    if (devices.length === 0) {
      const message = t('pairing.devices.emptyMessage', { name: child.name });
      return <EmptyState title={t('pairing.devices.emptyTitle')} message={message} />;
    }
    const newestFirst = [...devices].sort((left, right) => +right.pairedAt - +left.pairedAt);
    return (
      <>
        <SectionHeading title={t('pairing.devices.heading')} />
        {newestFirst.map((device) => (
          <DeviceRow key={device.id} device={device} childName={child.name} />
        ))}
        <Notice message={t('pairing.devices.note')} icon="cloud-done-outline" />
      </>
    );
  }

  return (
    <ChildTabScreen child={child} footer={<PlayOptions child={child} />} testID="devices-screen">
      <LiveContent liveData={pairedDevices} skeletonHeights={[92, 92]}>
        {renderDevices}
      </LiveContent>
    </ChildTabScreen>
  );
}
