import type { ChildOverview } from '@pagesprout/domain/nextStep';
import { sumSubjectTotals } from '@pagesprout/domain/subject';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatRelativeDay } from '../../lib/dates';
import { Avatar } from '../Avatar';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { ListRow } from '../ListRow';

interface ChildCardProps {
  overview: ChildOverview;
  onPress: () => void;
}

export function ChildCard({
  overview: { child, subjects },
  onPress,
}: ChildCardProps): ReactElement {
  const { t } = useTranslation();
  const { pendingCount, approvedCount } = sumSubjectTotals(subjects);
  const details = [
    child.schoolYear !== null && t('family.home.year', { year: child.schoolYear }),
    child.lastPlayedAt
      ? t('family.home.played', { when: formatRelativeDay(child.lastPlayedAt) })
      : t('family.home.notPlayed'),
  ];

  function renderBadge(): ReactElement | null {
    if (pendingCount > 0) {
      return <Badge tone="attention" label={t('family.home.toReview', { count: pendingCount })} />;
    }
    if (approvedCount === 0) return null;
    return <Badge tone="correct" icon="checkmark" label={t('family.home.allReviewed')} />;
  }

  return (
    <Card isPadded={false}>
      <ListRow
        leading={<Avatar name={child.name} colour={child.colour} />}
        title={child.name}
        subtitle={details.filter(Boolean).join(' · ')}
        badge={renderBadge()}
        onPress={onPress}
        testID="home-child-card"
      />
    </Card>
  );
}
