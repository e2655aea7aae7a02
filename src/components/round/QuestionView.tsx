import { isAnswered, type RoundStep } from '@pagesprout/domain/roundState';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeInRight, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, MOTION_DURATION_MS, SCREEN_PADDING, SPACING } from '../../config/layout';
import { useWindowTraits } from '../../config/windowTraits';
import { useIsSettled } from '../../hooks/childMode/useIsSettled';
import { getOptionLetter } from '../../hooks/childMode/useReadAloud';
import { Text } from '../Text';
import { AnswerOption, type OptionState } from './AnswerOption';

/** Longer text is set in smaller type, so that the options stay in view. */
const MAX_LARGE_STEM_LENGTH = 140;
const MAX_LARGE_OPTION_LENGTH = 50;
const STEM_VARIANTS = {
  phone: { compact: 'subheading', regular: 'title' },
  tablet: { compact: 'title', regular: 'titleLarge' },
} as const;

function getOptionState(step: RoundStep, optionIndex: number): OptionState {
  if (!isAnswered(step)) return 'open';
  if (optionIndex === step.question.correctIndex) return 'correct';
  return optionIndex === step.chosenIndex ? 'mistake' : 'dimmed';
}

interface QuestionViewProps {
  step: RoundStep;
  /** Above the stem. */
  toolbar: ReactNode;
  /** Receives the index of the stored option. */
  onAnswer: (chosenIndex: number) => void;
}

export function QuestionView({ step, toolbar, onAnswer }: QuestionViewProps): ReactElement {
  const isSettled = useIsSettled();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const { isTablet } = useWindowTraits();
  const scrollViewRef = useRef<ScrollView>(null);
  const correctOptionBottomRef = useRef(0);
  const { stem, options, correctIndex } = step.question;
  const isCompact = options.some((option) => option.length > MAX_LARGE_OPTION_LENGTH);
  const stemVariants = STEM_VARIANTS[isTablet ? 'tablet' : 'phone'];
  const paddingBottom = SCREEN_PADDING + (isAnswered(step) ? 0 : insets.bottom);

  function recordCorrectOption({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    correctOptionBottomRef.current = layout.y + layout.height;
  }

  /** The feedback panel shortens the view, which must not hide the right answer. */
  function revealCorrectOption({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!isAnswered(step)) return;
    const y = Math.max(0, correctOptionBottomRef.current + SPACING.sm - layout.height);
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return (
    <Animated.View entering={FadeInRight.duration(MOTION_DURATION_MS.medium)} style={styles.view}>
      <ScrollView
        ref={scrollViewRef}
        onLayout={revealCorrectOption}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {toolbar}
        <Text
          variant={
            stem.length > MAX_LARGE_STEM_LENGTH ? stemVariants.compact : stemVariants.regular
          }
          weight="bold"
          role="heading"
          style={isTablet ? styles.tabletStem : styles.stem}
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
            onLayout={optionIndex === correctIndex ? recordCorrectOption : undefined}
          />
        ))}
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  content: { gap: CARD_GAP, paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.xs },
  stem: { marginBottom: SPACING.sm },
  tabletStem: { marginVertical: SPACING.xxxl },
});
