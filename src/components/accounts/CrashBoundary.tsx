import * as SplashScreen from 'expo-splash-screen';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SCREEN_PADDING } from '../../config/layout';
import { ServicesContext } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { AppServices } from '../../services/appServices';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

/** Renders outside the navigator, so it cannot use `Screen`. */
function RecoveryScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('accounts.crash.title'));
  return (
    <SafeAreaView style={styles.screen} testID="crash-screen">
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          mood="think"
          title={t('accounts.crash.title')}
          message={t('accounts.crash.message')}
        >
          <Button label={t('accounts.crash.restart')} icon="refresh" onPress={onRestart} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

/** Reports an error thrown while rendering, and offers to mount `children` afresh. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  static contextType = ServicesContext;

  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  componentDidCatch(error: unknown): void {
    // The splash screen is still up when the first screen is the one that failed.
    SplashScreen.hide();
    (this.context as AppServices).crashReporter.reportError(error);
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <RecoveryScreen onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, padding: SCREEN_PADDING },
});
