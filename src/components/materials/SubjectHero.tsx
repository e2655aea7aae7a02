import { getUnlockShortfall } from '@pagesprout/domain/nextStep';
import type { Subject } from '@pagesprout/domain/subject';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { i18n } from '../../i18n';
import { Hero } from '../Hero';
import { HeroButton } from '../HeroButton';

function getTitle({ pendingCount, approvedCount }: Subject): string {
  if (pendingCount > 0) return i18n.t('family.home.steps.review.title', { count: pendingCount });
  const shortfall = getUnlockShortfall(approvedCount);
  return shortfall > 0
    ? i18n.t('materials.subject.locked', { count: shortfall })
    : i18n.t('materials.subject.playable');
}

interface SubjectHeroProps {
  subject: Subject;
  onPress: () => void;
}

/** Says where a subject's questions stand, and leads to the pending ones. */
export function SubjectHero({ subject, onPress }: SubjectHeroProps): ReactElement {
  const { t } = useTranslation();
  const { approvedCount, pendingCount } = subject;
  return (
    <Hero
      overline={t('family.subjects.approved', { count: approvedCount })}
      title={getTitle(subject)}
    >
      {pendingCount > 0 && (
        <HeroButton
          label={t('family.home.steps.review.action')}
          icon="arrow-forward"
          onPress={onPress}
          testID="subject-review"
        />
      )}
    </Hero>
  );
}
