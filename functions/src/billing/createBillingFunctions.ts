import { redeemReceiptContract } from '@pagesprout/domain/contracts/accounts';
import { onSchedule } from 'firebase-functions/scheduler';

import type { Dependencies } from '../dependencies';
import { createParentCallable } from '../lib/callables';
import type { FunctionGroup } from '../lib/functionGroup';
import { redeemReceipt, refreshDueSubscriptions } from './subscriptions';

export function createBillingFunctions(dependencies: Dependencies): FunctionGroup {
  const { secrets } = dependencies.receiptVerifier;
  return {
    redeemReceipt: createParentCallable(
      redeemReceiptContract,
      (parent, receipt) => redeemReceipt(dependencies, parent, receipt),
      { secrets },
    ),
    refreshSubscriptions: onSchedule(
      { schedule: 'every 1 hours', timeoutSeconds: 1800, secrets },
      () => refreshDueSubscriptions(dependencies),
    ),
  };
}
