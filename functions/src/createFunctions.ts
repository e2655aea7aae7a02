import { FUNCTIONS_REGION } from '@pagesprout/domain/contracts/callable';
import { setGlobalOptions } from 'firebase-functions/options';

import { createBillingFunctions } from './billing/createBillingFunctions';
import type { Dependencies } from './dependencies';
import { createFamilyFunctions } from './families/createFamilyFunctions';
import type { FunctionGroup } from './lib/functionGroup';
import { createMaterialFunctions } from './materials/createMaterialFunctions';
import { createNotificationFunctions } from './notifications/createNotificationFunctions';
import { createPairingFunctions } from './pairing/createPairingFunctions';
import { createPrivacyFunctions } from './privacy/createPrivacyFunctions';
import { createProgressFunctions } from './progress/createProgressFunctions';
import { createReviewFunctions } from './review/createReviewFunctions';

type GroupName =
  | 'billing'
  | 'families'
  | 'materials'
  | 'notifications'
  | 'pairing'
  | 'privacy'
  | 'progress'
  | 'review';

/** Binds every handler to its trigger. An entry point exports each returned group. */
export function createFunctions(dependencies: Dependencies): Record<GroupName, FunctionGroup> {
  setGlobalOptions({ region: FUNCTIONS_REGION });
  return {
    billing: createBillingFunctions(dependencies),
    families: createFamilyFunctions(dependencies),
    materials: createMaterialFunctions(dependencies),
    notifications: createNotificationFunctions(dependencies),
    pairing: createPairingFunctions(dependencies),
    privacy: createPrivacyFunctions(dependencies),
    progress: createProgressFunctions(dependencies),
    review: createReviewFunctions(dependencies),
  };
}
