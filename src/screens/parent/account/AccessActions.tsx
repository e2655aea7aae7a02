import type { PaidTier } from '@pagesprout/domain/entitlement';
import type { Tier } from '@pagesprout/domain/family';
import { isUpgrade } from '@pagesprout/domain/planAdvice';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { type PurchaseRequest, usePurchase } from '../../../hooks/accounts/usePurchases';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { LiveData } from '../../../hooks/useLiveData';
import type { PurchaseOutcome } from '../../../services/accounts/purchaseService';

interface AccessActionsProps {
  currentTier: Tier;
  selectedTier: PaidTier;
  prices: LiveData<unknown>;
  onActivated: (tier: Tier) => void;
}

type InactiveStatus = Exclude<PurchaseOutcome['status'], 'activated'>;

/** Buy and Restore purchases, with the outcome of the last one. */
export function AccessActions({
  currentTier,
  selectedTier,
  prices,
  onActivated,
}: AccessActionsProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const purchase = usePurchase();
  const [lastRequest, setLastRequest] = useState<PurchaseRequest | null>(null);
  const [status, setStatus] = useState<InactiveStatus | null>(null);

  async function sendRequest(request: PurchaseRequest): Promise<void> {
    setLastRequest(request);
    setStatus(null);
    const outcome = await purchase.run(request);
    if (outcome.status !== 'succeeded') return;
    if (outcome.result.status === 'activated') onActivated(outcome.result.tier);
    else setStatus(outcome.result.status);
  }

  if (prices.status === 'error' && !isOffline) {
    return (
      <>
        <Notice
          message={t('errors.store_unavailable')}
          tone="attention"
          icon="storefront"
          isAlert
        />
        <Button label={t('common.retry')} icon="refresh" variant="outline" onPress={prices.retry} />
      </>
    );
  }

  const canBuy = isUpgrade(currentTier, selectedTier);
  const isDisabled = isOffline || purchase.isRunning;
  return (
    <>
      <ErrorNotice errorCode={purchase.errorCode} />
      {status && (
        <Notice
          message={t(`accounts.access.outcomes.${status}`)}
          tone={status === 'pending' ? 'attention' : 'primary'}
          icon={status === 'pending' ? 'time' : undefined}
          isAlert
        />
      )}
      {canBuy && (
        <Button
          label={t('accounts.access.buy', { tier: t(`accounts.tiers.${selectedTier}`) })}
          isLoading={
            prices.status === 'loading' || (purchase.isRunning && lastRequest !== 'restore')
          }
          isDisabled={isDisabled}
          onPress={() => sendRequest(selectedTier)}
          testID="access-buy"
        />
      )}
      <Button
        label={t('accounts.access.restore')}
        variant={canBuy ? 'text' : 'outline'}
        isLoading={purchase.isRunning && lastRequest === 'restore'}
        isDisabled={isDisabled}
        onPress={() => sendRequest('restore')}
        testID="access-restore"
      />
    </>
  );
}
