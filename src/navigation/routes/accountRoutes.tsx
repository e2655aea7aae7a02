import type { LimitReason } from '@pagesprout/domain/planAdvice';

import { type LegalParams, LegalScreen } from '../../screens/onboarding/LegalScreen';
import { AccessScreen } from '../../screens/parent/account/AccessScreen';
import { DeleteFamilyScreen } from '../../screens/parent/account/DeleteFamilyScreen';
import { ExportScreen } from '../../screens/parent/account/ExportScreen';
import { SettingsScreen } from '../../screens/parent/account/SettingsScreen';
import { MODAL_OPTIONS, ParentStack } from '../parentStack';

export type AccountRouteParams = {
  Settings: undefined;
  /** A purchase that removes `reason` returns the parent to the task that it interrupted. */
  Access: { reason?: LimitReason };
  Export: undefined;
  DeleteFamily: undefined;
  Legal: LegalParams;
};

export const accountRoutes = (
  <ParentStack.Group>
    <ParentStack.Screen name="Settings" component={SettingsScreen} />
    <ParentStack.Screen name="Access" component={AccessScreen} options={MODAL_OPTIONS} />
    <ParentStack.Screen name="Export" component={ExportScreen} />
    <ParentStack.Screen name="DeleteFamily" component={DeleteFamilyScreen} />
    <ParentStack.Screen name="Legal" component={LegalScreen} options={MODAL_OPTIONS} />
  </ParentStack.Group>
);
