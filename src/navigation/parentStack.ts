import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AccountRouteParams } from './routes/accountRoutes';
import type { MaterialRouteParams } from './routes/materialRoutes';
import type { PairingRouteParams } from './routes/pairingRoutes';
import type { ReviewRouteParams } from './routes/reviewRoutes';
import type { ChildTabParams } from './childTabs';

export type ParentRouteParams = {
  Home: undefined;
  /** Adds a child when `childId` is absent. */
  ChildForm: { childId?: string };
  ChildDetail: { childId: string } & Partial<NavigatorScreenParams<ChildTabParams>>;
} & AccountRouteParams &
  MaterialRouteParams &
  PairingRouteParams &
  ReviewRouteParams;

export type ParentScreenProps<Name extends keyof ParentRouteParams> = NativeStackScreenProps<
  ParentRouteParams,
  Name
>;

export type ParentNavigation = NativeStackNavigationProp<ParentRouteParams>;

export const ParentStack = createNativeStackNavigator<ParentRouteParams>();

/**
 * For a task that is finished or cancelled, whose header has a close button. It is pushed, not
 * presented: iOS can freeze when a presented screen and its dialog are dismissed together.
 */
export const MODAL_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;
