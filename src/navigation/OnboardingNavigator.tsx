import type { ReactElement } from 'react';

import { useSession } from '../context/SessionContext';
import { AuthScreen } from '../screens/onboarding/AuthScreen';
import { LegalScreen } from '../screens/onboarding/LegalScreen';
import { OpeningFamilyScreen } from '../screens/onboarding/OpeningFamilyScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { OnboardingStack } from './onboardingStack';

export function OnboardingNavigator(): ReactElement {
  const isSignedOut = useSession((state) => state.session.status === 'signedOut');
  return (
    <OnboardingStack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedOut ? (
        <>
          <OnboardingStack.Screen name="Welcome" component={WelcomeScreen} />
          <OnboardingStack.Screen name="Auth" component={AuthScreen} />
          <OnboardingStack.Screen name="Legal" component={LegalScreen} />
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
