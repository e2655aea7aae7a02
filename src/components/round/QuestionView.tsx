import { isAnswered, type RoundStep } from '@pagesprout/domain/roundState';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';

import { CARD_GAP, MOTION_DURATION_MS, SPACING } from '../../config/layout';
import { useIsSettled } from '../../hooks/childMode/useIsSettled';
import { getOptionLetter } from '../../hooks/childMode/useReadAloud';
import { Text } from '../Text';
import { AnswerOption, type OptionState } from './AnswerOption';

/** Longer text is set in smaller type, so that the options stay in view. */
const MAX_LARGE_STEM_LENGTH = 120;
const MAX_LARGE_OPTION_LENGTH = 50;

function getOptionState(step: RoundStep, optionIndex: number): OptionState {
  if (!isAnswered(step)) return 'open';
  if (optionIndex === step.question.correctIndex) return 'correct';
  return optionIndex === step.chosenIndex ? 'mistake' : 'dimmed';
}

interface QuestionViewProps {
  step: RoundStep;
  /** Receives the index of the stored option. */
  onAnswer: (chosenIndex: number) => void;
}

export function QuestionView({ step, onAnswer }: QuestionViewProps): ReactElement {
  const isSettled = useIsSettled();
  const { stem, options } = step.question;
  const isCompact = options.some((option) => option.length > MAX_LARGE_OPTION_LENGTH);
  return (
    <Animated.View entering={FadeInRight.duration(MOTION_DURATION_MS.medium)} style={styles.view}>
      <Text
        variant={stem.length > MAX_LARGE_STEM_LENGTH ? 'heading' : 'title'}
        role="heading"
        style={styles.stem}
        testID="round-stem"
      >
        {stem}
      </Text>
      {step.optionOrder.map((optionIndex, displayIndex) => (
        <AnswerOption
          key={optionIndex}
          letter={getOptionLetter(displayIndex)}
          text={options[optionIndex] ?? ''}
          state={getOptionState(step, optionIndex)}
          isCompact={isCompact}
          isDisabled={!isSettled || isAnswered(step)}
          onPress={() => onAnswer(optionIndex)}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  view: { gap: CARD_GAP },
  stem: { marginBottom: SPACING.sm },
});
