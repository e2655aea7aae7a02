import type { ExportJob, ExportVolume } from '@pagesprout/domain/exportJob';
import { format } from 'date-fns/format';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportVolumeRow } from '../../../components/accounts/ExportVolumeRow';
import { RowGroup } from '../../../components/accounts/RowGroup';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { PendingScreen } from '../../../components/PendingScreen';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import {
  useExportState,
  useLatestExport,
  useRequestExport,
  useShareVolume,
} from '../../../hooks/accounts/useExport';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { ConfirmIdentitySheet } from './ConfirmIdentitySheet';

const MOODS = {
  none: 'smile',
  queued: 'smile',
  ready: 'cheer',
  failed: 'think',
  expired: 'think',
} as const;

const CONTENTS = [
  { name: 'originals', icon: 'document-text', tone: 'blue' },
  { name: 'questions', icon: 'help-circle', tone: 'violet' },
  { name: 'progress', icon: 'stats-chart', tone: 'green' },
] as const;

function ExportContents(): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {CONTENTS.map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          {...t(`accounts.export.contents.${name}`, { returnObjects: true })}
          leading={<IconTile icon={icon} tone={tone} />}
        />
      ))}
    </RowGroup>
  );
}

function ExportStatus({
  job,
  header,
}: {
  job: ExportJob | null;
  header: ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const state = useExportState(job);
  const requestExport = useRequestExport();
  const shareVolume = useShareVolume();
  const [isConfirming, setIsConfirming] = useState(false);
  const [sharedVolume, setSharedVolume] = useState<ExportVolume | null>(null);
  const title = t(`accounts.export.states.${state}.title`);
  useAnnouncement(job && title);
  const volumes = job && state === 'ready' ? job.volumes : [];
  const onlyVolume = volumes.length === 1 ? volumes[0] : undefined;

  async function createExport(): Promise<void> {
    shareVolume.clearError();
    const outcome = await requestExport.run();
    if (outcome.status === 'failed' && outcome.errorCode === 'recent_sign_in_required') {
      requestExport.clearError();
      setIsConfirming(true);
    }
  }

  async function startSharing(volume: ExportVolume): Promise<void> {
    if (shareVolume.isRunning) return;
    requestExport.clearError();
    setSharedVolume(volume);
    await shareVolume.run(volume);
  }

  const footer = (
    <>
      <ErrorNotice errorCode={requestExport.errorCode ?? shareVolume.errorCode} />
      {onlyVolume && (
        <Button
          label={t('accounts.export.share')}
          icon="share-outline"
          isLoading={shareVolume.isRunning}
          onPress={() => startSharing(onlyVolume)}
          testID="export-share"
        />
      )}
      <Button
        label={t(`accounts.export.states.${state}.action`)}
        variant={state === 'ready' ? 'text' : 'filled'}
        isLoading={requestExport.isRunning || state === 'queued'}
        onPress={createExport}
        testID="export-create"
      />
    </>
  );

  return (
    <Screen header={header} footer={footer} testID="export-screen">
      <EmptyState
        mood={MOODS[state]}
        title={title}
        message={t(`accounts.export.states.${state}.message`, {
          time: job && format(job.expiresAt, "HH:mm 'on' d MMM"),
        })}
      />
      {volumes.length > 1 ? (
        <>
          <Notice message={t('accounts.export.split', { count: volumes.length })} />
          <RowGroup>
            {volumes.map((volume, index) => (
              <ExportVolumeRow
                key={volume.fileRef}
                volume={volume}
                title={t('accounts.export.volume', { number: index + 1, count: volumes.length })}
                isDownloading={shareVolume.isRunning && sharedVolume === volume}
                onShare={() => startSharing(volume)}
              />
            ))}
          </RowGroup>
        </>
      ) : (
        <ExportContents />
      )}
      {isConfirming && (
        <ConfirmIdentitySheet
          onConfirmed={() => requestExport.run()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const latestExport = useLatestExport();
  const header = <ScreenHeader title={t('accounts.export.title')} />;
  if (latestExport.status !== 'ready') {
    return <PendingScreen liveData={latestExport} header={header} />;
  }
  return <ExportStatus job={latestExport.data} header={header} />;
}
