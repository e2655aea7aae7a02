import type { PaidTier } from '@pagesprout/domain/entitlement';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { useParentScope } from '../../context/ParentContext';
import { useServices } from '../../context/ServicesContext';
import { createRequestSource } from '../../lib/requestSource';
import {
  buyTier,
  fetchPrices,
  type Prices,
  type PurchaseOutcome,
  restorePurchases,
} from '../../services/accounts/purchaseService';
import { type Action, useAction } from '../useAction';
import { useIsOffline } from '../useIsOffline';
import { type LiveData, useLiveData } from '../useLiveData';

export type PurchaseRequest = PaidTier | 'restore';

/** Returns the store's prices, which are requested again when the connection returns. */
export function usePrices(): LiveData<Prices> {
  const { billing } = useServices();
  const isOffline = useIsOffline();
  const prices = useLiveData(
    useMemo(() => createRequestSource(() => fetchPrices(billing)), [billing]),
  );
  const retry = useEffectEvent(() => prices.status === 'error' && prices.retry());
  useEffect(() => {
    if (!isOffline) retry();
  }, [isOffline]);
  return prices;
}

export function usePurchase(): Action<[PurchaseRequest], PurchaseOutcome> {
  const { client } = useParentScope();
  const { billing } = useServices();
  return useAction((request: PurchaseRequest) =>
    request === 'restore' ? restorePurchases(client, billing) : buyTier(client, billing, request),
  );
}
