import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { LegalParams } from '../screens/onboarding/LegalScreen';

export type OnboardingRouteParams = {
  Welcome: undefined;
  Auth: undefined;
  Pair: undefined;
  Legal: LegalParams;
  OpeningFamily: undefined;
};

export type OnboardingScreenProps<Name extends keyof OnboardingRouteParams> =
  NativeStackScreenProps<OnboardingRouteParams, Name>;

export const OnboardingStack = createNativeStackNavigator<OnboardingRouteParams>();
