import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from './components/accounts/CrashBoundary';
import { createThemedStyles } from './config/theme';
import { FONT_ASSETS } from './config/typography';
import { ChildModeProvider } from './context/ChildModeContext';
import { ServicesContext } from './context/ServicesContext';
import { SessionProvider } from './context/SessionContext';
import { i18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './services/appServices';

// The splash screen covers the app until the fonts have loaded and the first screen has rendered.
void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactElement {
  const styles = useStyles();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const canRender = areFontsLoaded || fontError !== null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="auto" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <CrashBoundary>
              <SessionProvider>
                <ChildModeProvider>
                  {canRender && <RootNavigator onReady={SplashScreen.hide} />}
                </ChildModeProvider>
              </SessionProvider>
            </CrashBoundary>
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
