import type { RecordedRound } from '@pagesprout/domain/progressEntities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDayAndTime } from '../../lib/dates';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { ProgressRing } from '../ProgressRing';
import { SectionHeading } from '../SectionHeading';
import { Text } from '../Text';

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
