import { getUnlockShortfall } from '@pagesprout/domain/nextStep';
import type { Subject } from '@pagesprout/domain/subject';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getSubjectAppearance } from '../../config/subjectAppearance';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';

interface SubjectCardProps {
  subject: Subject;
  onPress: () => void;
}

export function SubjectCard({ subject, onPress }: SubjectCardProps): ReactElement {
  const { t } = useTranslation();
  const { name, approvedCount, pendingCount } = subject;
  const shortfall = getUnlockShortfall(approvedCount);
  const details = [
    t('family.subjects.approved', { count: approvedCount }),
    shortfall > 0 && t('family.subjects.toUnlock', { count: shortfall }),
  ];
  return (
    <Card isPadded={false}>
      <ListRow
        leading={<IconTile {...getSubjectAppearance(name)} />}
        title={name}
        subtitle={details.filter(Boolean).join(' · ')}
        badge={
          pendingCount > 0 && (
            <Badge tone="attention" label={t('family.home.toReview', { count: pendingCount })} />
          )
        }
        onPress={onPress}
        testID="subjects-subject-card"
      />
    </Card>
  );
}
