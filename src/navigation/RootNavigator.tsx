import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useColors, useIsDarkTheme } from '../config/theme';
import { useChildModeStatus } from '../context/ChildModeContext';
import { ParentContext } from '../context/ParentContext';
import { useSession } from '../context/SessionContext';
import { ToastProvider } from '../context/ToastContext';
import { ChildNavigator } from './ChildNavigator';
import { OnboardingNavigator } from './OnboardingNavigator';
import { ParentNavigator } from './ParentNavigator';

function useNavigationTheme(): Theme {
  const colors = useColors();
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;
  const { background, card, text, border } = colors;
  const primary = colors.tones.primary.foreground;
  return { ...baseTheme, colors: { ...baseTheme.colors, background, card, text, border, primary } };
}

/** Shows child mode, the parent's screens or onboarding. `onReady` follows the first screen. */
export function RootNavigator({ onReady }: { onReady: () => void }): ReactElement | null {
  const theme = useNavigationTheme();
  const session = useSession((state) => state.session);
  const childModeStatus = useChildModeStatus();
  if (childModeStatus === 'loading') return null;
  if (childModeStatus === 'inactive' && session.status === 'restoring') return null;

  const parentScope = session.status === 'signedIn' ? session.scope : null;

  function selectMode(): { key: string; navigator: ReactElement } {
    if (childModeStatus === 'active') return { key: 'child', navigator: <ChildNavigator /> };
    if (!parentScope) return { key: 'onboarding', navigator: <OnboardingNavigator /> };
    const navigator = (
      <ParentContext value={parentScope}>
        <ParentNavigator />
      </ParentContext>
    );
    return { key: parentScope.familyId, navigator };
  }

  // The key discards one mode's navigation state and toast before the next mode renders.
  const { key, navigator } = selectMode();
  return (
    <ToastProvider key={key}>
      <NavigationContainer theme={theme} onReady={onReady} documentTitle={{ enabled: false }}>
        {navigator}
      </NavigationContainer>
    </ToastProvider>
  );
}
