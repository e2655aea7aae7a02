import type { ReactElement } from 'react';

import { useSession } from '../context/SessionContext';
import { PairScreen } from '../screens/child/PairScreen';
import { AuthScreen } from '../screens/onboarding/AuthScreen';
import { LegalScreen } from '../screens/onboarding/LegalScreen';
import { OpeningFamilyScreen } from '../screens/onboarding/OpeningFamilyScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { OnboardingStack } from './onboardingStack';
import { MODAL_OPTIONS } from './parentStack';

export function OnboardingNavigator(): ReactElement {
  const isSignedOut = useSession((state) => state.session.status === 'signedOut');
  return (
    <OnboardingStack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedOut ? (
        <>
          <OnboardingStack.Screen name="Welcome" component={WelcomeScreen} />
          <OnboardingStack.Screen name="Auth" component={AuthScreen} />
          <OnboardingStack.Screen name="Pair" component={PairScreen} />
          <OnboardingStack.Screen name="Legal" component={LegalScreen} options={MODAL_OPTIONS} />
        </>
      ) : (
        <OnboardingStack.Screen
          name="OpeningFamily"
          component={OpeningFamilyScreen}
          options={{ animation: 'fade' }}
        />
      )}
    </OnboardingStack.Navigator>
  );
}
