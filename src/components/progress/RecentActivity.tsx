import type { Device } from '@pagesprout/domain/device';
import type { RecordedRound } from '@pagesprout/domain/progressEntities';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatRelativeDay } from '../../lib/dates';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { ProgressRing } from '../ProgressRing';
import { SectionHeading } from '../SectionHeading';
import { Text } from '../Text';

function formatDayAndTime(date: Date): { day: string; time: string } {
  return { day: formatRelativeDay(date), time: format(date, 'HH:mm') };
}

function RoundRow({ round }: { round: RecordedRound }): ReactElement {
  const { t } = useTranslation();
  const { score, questionCount, endedAt, playedAt } = round;
  const subtitle = t('progress.rounds.playedAt', formatDayAndTime(playedAt));
  if (endedAt === null) {
    const leading = <IconTile icon="pause" tone="neutral" />;
    return (
      <ListRow leading={leading} title={t('progress.rounds.unfinished')} subtitle={subtitle} />
    );
  }
  return (
    <ListRow
      leading={
        <ProgressRing fraction={score / questionCount} size={44}>
          <Text variant="label" allowFontScaling={false} aria-hidden>
            {score}
          </Text>
        </ProgressRing>
      }
      title={t('progress.rounds.score', { score, questionCount })}
      subtitle={subtitle}
    />
  );
}

export function RecentRounds({ rounds }: { rounds: RecordedRound[] }): ReactElement | null {
  const { t } = useTranslation();
  if (rounds.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('progress.rounds.heading')} />
      <Card isPadded={false} testID="progress-rounds">
        {rounds.map((round) => (
          <RoundRow key={round.id} round={round} />
        ))}
      </Card>
    </>
  );
}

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
