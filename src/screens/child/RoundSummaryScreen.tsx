import { getPlayStyle } from '@pagesprout/domain/playOverview';
import { getRoundGrade, getRoundResult } from '@pagesprout/domain/roundResult';
import type { RoundState } from '@pagesprout/domain/roundState';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnimatedMascot } from '../../components/childMode/AnimatedMascot';
import { RaisedButton } from '../../components/childMode/RaisedButton';
import { IconTile } from '../../components/IconTile';
import { Confetti } from '../../components/round/Confetti';
import { PractisedConcepts } from '../../components/round/PractisedConcepts';
import { ScoreCard } from '../../components/round/ScoreCard';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { SCREEN_PADDING, SPACING } from '../../config/layout';
import { useWindowTraits } from '../../config/windowTraits';
import { usePlayer } from '../../context/ChildModeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ChildScreenProps } from '../../navigation/childStack';

function Summary({ round }: { round: RoundState }): ReactElement {
  const { t } = useTranslation();
  const { child } = usePlayer().pairing;
  const { isTablet, isShort } = useWindowTraits();
  const phoneMascotSize = isShort ? 96 : 152;
  const playStyle = getPlayStyle(child);
  const result = getRoundResult(round);
  const grade = getRoundGrade(result.base);
  const title = t(`play.summary.title.${playStyle}.${grade}`, { name: child.name });
  const hasConfetti = playStyle === 'playful' ? grade !== 'effort' : grade === 'perfect';
  useAnnouncement(`${title} ${t('play.summary.scoreLabel', { ...result.base })}`);

  return (
    <>
      <View style={[styles.celebration, isTablet && styles.tabletCelebration]}>
        {hasConfetti && <Confetti />}
        {playStyle === 'playful' ? (
          <AnimatedMascot
            mood={grade === 'effort' ? 'smile' : 'cheer'}
            size={isTablet ? 240 : phoneMascotSize}
          />
        ) : (
          <IconTile icon={grade === 'perfect' ? 'trophy' : 'checkmark-done'} size={88} isFilled />
        )}
      </View>
      <Text
        variant={isTablet ? 'titleLarge' : 'title'}
        role="heading"
        isCentered
        style={styles.title}
      >
        {title}
      </Text>
      <ScoreCard result={result} />
      <SectionHeading title={t('play.summary.practised')} />
      <PractisedConcepts concepts={result.concepts} />
    </>
  );
}

export function RoundSummaryScreen({ navigation }: ChildScreenProps<'RoundSummary'>): ReactElement {
  const { t } = useTranslation();
  const { round } = usePlayer().playLog;
  return (
    <Screen
      hasOfflineBanner={false}
      footer={
        <RaisedButton label={t('common.done')} onPress={navigation.goBack} testID="summary-done" />
      }
      testID="summary-screen"
    >
      {round && <Summary round={round} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  celebration: {
    paddingVertical: SPACING.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -SCREEN_PADDING,
  },
  tabletCelebration: { marginTop: 96 },
  title: { marginTop: -SPACING.sm, marginBottom: SPACING.xs },
});
