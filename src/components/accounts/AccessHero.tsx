import type { Family } from '@pagesprout/domain/family';
import { isAtLimit, type LimitReason } from '@pagesprout/domain/planAdvice';
import { getEffectiveTier, getUploadQuota, TIER_LIMITS } from '@pagesprout/domain/plans';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Hero } from '../Hero';

interface AccessHeroProps {
  family: Family;
  reason: LimitReason | undefined;
  now: Date;
}

function getHeadline(t: TFunction, { family, reason, now }: AccessHeroProps): string {
  if (!reason || !isAtLimit(family, reason, now)) {
    return t(`accounts.access.headlines.${getEffectiveTier(family, now)}`);
  }
  if (reason === 'upload_limit_reached') {
    const { period, maxCount } = getUploadQuota(family, now);
    const key = period === 'month' ? 'monthUploads' : 'freeUploads';
    return t(`accounts.access.headlines.${key}`, { count: maxCount });
  }
  const { maxChildCount } = TIER_LIMITS.family;
  if (family.childCount >= maxChildCount) {
    return t('accounts.access.headlines.mostChildren', { count: maxChildCount });
  }
  return t(`accounts.access.headlines.${family.childCount === 1 ? 'secondChild' : 'anotherChild'}`);
}

/** States the current tier and why the parent is on the Access screen. */
export function AccessHero(props: AccessHeroProps): ReactElement {
  const { t } = useTranslation();
  const tier = t(`accounts.tiers.${getEffectiveTier(props.family, props.now)}`);
  return (
    <Hero overline={t('accounts.access.currentPlan', { tier })} title={getHeadline(t, props)} />
  );
}
