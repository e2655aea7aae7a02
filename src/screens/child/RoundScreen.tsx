import { getPlayStyle } from '@pagesprout/domain/playOverview';
import {
  isAnswered,
  isComeback,
  isCorrect,
  type RoundState,
  type RoundStep,
} from '@pagesprout/domain/roundState';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { FeedbackPanel } from '../../components/round/FeedbackPanel';
import { QuestionView } from '../../components/round/QuestionView';
import { ReadAloudSwitch } from '../../components/round/ReadAloudSwitch';
import { RoundHeader } from '../../components/round/RoundHeader';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../config/layout';
import { getSubjectAppearance } from '../../config/subjectAppearance';
import { useChildModeActions, usePlayer } from '../../context/ChildModeContext';
import { useServices } from '../../context/ServicesContext';
import { useReadAloud } from '../../hooks/childMode/useReadAloud';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ChildScreenProps } from '../../navigation/childStack';

interface StepViewProps {
  round: RoundState;
  step: RoundStep;
  onNext: () => void;
}

function StepView({ round, step, onNext }: StepViewProps): ReactElement {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const { pairing, progress } = usePlayer();
  const { answerQuestion, flagQuestion, setReadAloud } = useChildModeActions();
  const speakStep = useReadAloud(step, pairing.isReadAloudOn);
  const subjectName = progress.subjects.find(({ id }) => id === round.subjectId)?.name;
  useAnnouncement(step.question.stem);

  useEffect(() => {
    if (isAnswered(step)) playHaptic(isCorrect(step) ? 'success' : 'warning');
  }, [step, playHaptic]);

  const toolbar = (
    <View style={styles.toolbar}>
      <View style={styles.badges}>
        {isComeback(step) ? (
          <Badge label={t('play.round.comeback')} icon="refresh" tone="violet" />
        ) : (
          subjectName && <Badge label={subjectName} icon={getSubjectAppearance(subjectName).icon} />
        )}
      </View>
      <ReadAloudSwitch isOn={pairing.isReadAloudOn} onChange={setReadAloud} />
    </View>
  );
  return (
    <>
      <QuestionView step={step} toolbar={toolbar} onAnswer={answerQuestion} />
      {isAnswered(step) && (
        <FeedbackPanel
          round={round}
          step={step}
          playStyle={getPlayStyle(pairing.child)}
          onSpeak={speakStep}
          onFlag={flagQuestion}
          onNext={onNext}
        />
      )}
    </>
  );
}

export function RoundScreen({ navigation }: ChildScreenProps<'Round'>): ReactElement | null {
  const { pairing, playLog } = usePlayer();
  const { showNextQuestion, syncPlayer } = useChildModeActions();
  const { deviceId } = pairing;
  // Finishing or leaving the round sends its answers.
  useEffect(() => () => void syncPlayer(deviceId), [syncPlayer, deviceId]);

  const { round } = playLog;
  const step = round?.steps.at(-1);
  if (!round || !step) return null;

  function continueRound(): void {
    if (showNextQuestion() === 'ended') navigation.replace('RoundSummary');
  }

  return (
    <Screen
      header={<RoundHeader round={round} onClose={navigation.goBack} />}
      surface="card"
      isScrollable={false}
      hasOfflineBanner={false}
      hasBottomInset={false}
      testID="round-screen"
    >
      <StepView key={round.steps.length} round={round} step={step} onNext={continueRound} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  badges: { flex: 1 },
});
