import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ChildHero } from '../../components/childMode/ChildHero';
import { SubjectTile } from '../../components/childMode/SubjectTile';
import { TileGrid } from '../../components/childMode/TileGrid';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { SPACING } from '../../config/layout';
import { useChildModeActions, usePlayer } from '../../context/ChildModeContext';
import { useToast } from '../../context/ToastContext';
import { useChildHome } from '../../hooks/childMode/useChildHome';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ChildScreenProps } from '../../navigation/childStack';
import { ChildHomeHeader } from './ChildHomeHeader';

export function ChildHomeScreen({ navigation }: ChildScreenProps<'ChildHome'>): ReactElement {
  const { t } = useTranslation();
  const { pairing, syncErrorCode } = usePlayer();
  const { openRound, syncPlayer } = useChildModeActions();
  const { subjects, weekDays, isCacheComplete } = useChildHome();
  const { showToast } = useToast();
  const isOffline = useIsOffline();
  const [refreshSource, setRefreshSource] = useState<'pull' | 'button' | null>(null);
  const canPlay = subjects.length > 0;

  async function refreshSubjects(source: 'pull' | 'button'): Promise<void> {
    setRefreshSource(source);
    await syncPlayer(pairing.deviceId);
    setRefreshSource(null);
  }

  function startRound(subjectId: string): void {
    if (openRound(subjectId) === 'opened') navigation.navigate('Round');
    else showToast({ message: t('play.home.queueFull'), isError: true });
  }

  function renderPlaceholder(): ReactElement {
    if (!isCacheComplete && syncErrorCode === null) return <Skeleton cardHeights={[120, 120]} />;
    const state = isCacheComplete ? 'empty' : 'loadFailed';
    return (
      <EmptyState
        mood={isCacheComplete ? 'smile' : 'think'}
        title={t(`play.home.${state}Title`)}
        message={t(`play.home.${state}Message`)}
      >
        <Button
          label={t('play.home.checkAgain')}
          icon="refresh"
          variant="outline"
          isLoading={refreshSource === 'button'}
          onPress={() => refreshSubjects('button')}
          testID="child-home-refresh"
        />
      </EmptyState>
    );
  }

  return (
    <Screen
      header={<ChildHomeHeader />}
      hasOfflineBanner={!canPlay}
      refreshControl={
        <RefreshControl
          refreshing={refreshSource === 'pull'}
          onRefresh={() => refreshSubjects('pull')}
        />
      }
      testID="child-home-screen"
    >
      <ChildHero child={pairing.child} weekDays={weekDays} canPlay={canPlay} />
      {canPlay && syncErrorCode !== null && (
        <Notice
          message={t(isOffline ? 'play.home.offline' : 'play.home.syncFailed')}
          tone="neutral"
          icon="cloud-offline"
        />
      )}
      {canPlay ? (
        <TileGrid>
          {subjects.map(({ id, name, hint }) => (
            <SubjectTile
              key={id}
              name={name}
              hint={hint}
              isOnlySubject={subjects.length === 1}
              onPress={() => startRound(id)}
            />
          ))}
        </TileGrid>
      ) : (
        renderPlaceholder()
      )}
      <Text variant="secondary" color="secondary" isCentered style={styles.privacyNote}>
        {t('play.home.privacy')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacyNote: { marginTop: 'auto', paddingTop: SPACING.sm },
});
