import { PAID_TIERS, type PaidTier } from '@pagesprout/domain/entitlement';
import type { Family, Tier } from '@pagesprout/domain/family';
import { isAtLimit, type LimitReason, recommendTier } from '@pagesprout/domain/planAdvice';
import { getEffectiveTier } from '@pagesprout/domain/plans';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccessHero } from '../../../components/accounts/AccessHero';
import { LegalNote } from '../../../components/accounts/LegalNote';
import { PlanCard } from '../../../components/accounts/PlanCard';
import { UsageCard } from '../../../components/accounts/UsageCard';
import { PendingScreen } from '../../../components/PendingScreen';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { CARD_GAP } from '../../../config/layout';
import { useToast } from '../../../context/ToastContext';
import { usePrices } from '../../../hooks/accounts/usePurchases';
import { useFamily } from '../../../hooks/useFamily';
import type { ParentNavigation, ParentScreenProps } from '../../../navigation/parentStack';
import { AccessActions } from './AccessActions';

interface AccessContentProps {
  family: Family;
  reason: LimitReason | undefined;
  header: ReactElement;
}

function resumeTask(navigation: ParentNavigation, reason: LimitReason): void {
  const previousRouteName = navigation.getState().routes.at(-2)?.name;
  if (reason === 'child_limit_reached' && previousRouteName !== 'ChildForm') {
    navigation.replace('ChildForm', {});
  } else {
    navigation.goBack();
  }
}

function AccessContent({ family, reason, header }: AccessContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ParentNavigation>();
  const { showToast } = useToast();
  const prices = usePrices();
  const now = new Date();
  const currentTier = getEffectiveTier(family, now);
  const [selectedTier, setSelectedTier] = useState<PaidTier>(recommendTier(family, reason, now));
  const [hasActivated, setHasActivated] = useState(false);

  const resolvedReason = hasActivated && reason && !isAtLimit(family, reason, now) ? reason : null;
  useEffect(() => {
    if (resolvedReason) resumeTask(navigation, resolvedReason);
  }, [navigation, resolvedReason]);

  function confirmActivation(tier: Tier): void {
    showToast({ message: t('accounts.access.activated', { tier: t(`accounts.tiers.${tier}`) }) });
    setHasActivated(true);
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <AccessActions
            currentTier={currentTier}
            selectedTier={selectedTier}
            prices={prices}
            onActivated={confirmActivation}
          />
          <LegalNote
            message={t('accounts.access.renewalTerms')}
            onOpen={(document) => navigation.navigate('Legal', { document })}
          />
        </>
      }
      testID="access-screen"
    >
      <AccessHero family={family} reason={reason} now={now} />
      <View role="radiogroup" style={styles.plans}>
        {PAID_TIERS.map((tier) => (
          <PlanCard
            key={tier}
            tier={tier}
            price={prices.data?.[tier]}
            isCurrent={tier === currentTier}
            isSelected={tier === selectedTier}
            onSelect={() => setSelectedTier(tier)}
          />
        ))}
      </View>
      <UsageCard family={family} now={now} />
    </Screen>
  );
}

export function AccessScreen({ route }: ParentScreenProps<'Access'>): ReactElement {
  const { t } = useTranslation();
  const family = useFamily();
  const header = <ScreenHeader title={t('accounts.access.title')} leadingAction="close" />;
  if (family.status !== 'ready') {
    return (
      <PendingScreen liveData={family} header={header} skeletonHeights={[132, 104, 104, 88]} />
    );
  }
  return <AccessContent family={family.data} reason={route.params.reason} header={header} />;
}

const styles = StyleSheet.create({
  plans: { gap: CARD_GAP },
});
