import type { PlayStyle } from '@pagesprout/domain/playOverview';
import {
  getStepsWithComeback,
  isComeback,
  isCorrect,
  type RoundState,
  type RoundStep,
} from '@pagesprout/domain/roundState';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS, RADII, SCREEN_PADDING, SPACING } from '../../config/layout';
import { useColors } from '../../config/theme';
import { useWindowTraits } from '../../config/windowTraits';
import { useIsSettled } from '../../hooks/childMode/useIsSettled';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { i18n } from '../../i18n';
import { AnimatedMascot } from '../childMode/AnimatedMascot';
import { RaisedButton } from '../childMode/RaisedButton';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

const MAX_LARGE_TEXT_LENGTH = 160;

function getPraise(round: RoundState, step: RoundStep, playStyle: PlayStyle): string {
  if (isComeback(step)) return i18n.t(`play.round.comebackPraise.${playStyle}`);
  const phrases = i18n.t(`play.round.praise.${playStyle}`, { returnObjects: true });
  return phrases[Math.abs(round.startedAt + round.steps.length) % phrases.length] ?? '';
}

function FeedbackNote({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.footnote}>
      <Icon name={icon} size={16} />
      <Text variant="secondary" style={styles.flexible}>
        {text}
      </Text>
    </View>
  );
}

interface FeedbackPanelProps {
  round: RoundState;
  /** The answered step on screen. */
  step: RoundStep;
  playStyle: PlayStyle;
  onSpeak: () => void;
  onFlag: () => void;
  onNext: () => void;
}

/** Praise after a right answer, or the explanation after a mistake. */
export function FeedbackPanel({
  round,
  step,
  playStyle,
  onSpeak,
  onFlag,
  onNext,
}: FeedbackPanelProps): ReactElement {
  const detailsRef = useRef<ScrollView>(null);
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isTablet } = useWindowTraits();
  const isSettled = useIsSettled();
  const { id, options, correctIndex, explanation } = step.question;
  const isRight = isCorrect(step);
  const isFlagged = round.flaggedQuestionIds.includes(id);
  const tone = isRight ? 'correct' : 'attention';
  const title = isRight ? getPraise(round, step, playStyle) : t('play.round.mistake');
  const answerText = t('play.round.answerIs', { answer: options[correctIndex] });
  const phoneVariant = explanation.length > MAX_LARGE_TEXT_LENGTH ? 'body' : 'bodyLarge';
  useAnnouncement(isRight ? title : `${title}. ${answerText} ${explanation}`);
  useAnnouncement(isFlagged ? t('play.round.flagged') : null);

  return (
    <Animated.View
      entering={FadeInDown.duration(MOTION_DURATION_MS.short)}
      style={[
        styles.panel,
        { backgroundColor: colors.tones[tone].tint, paddingBottom: insets.bottom + SCREEN_PADDING },
      ]}
      testID="round-feedback"
    >
      <View style={styles.heading}>
        {playStyle === 'playful' ? (
          <AnimatedMascot mood={isRight ? 'cheer' : 'think'} size={isTablet ? 104 : 60} />
        ) : (
          <Icon name={isRight ? 'checkmark-circle' : 'bulb'} size={28} color={tone} />
        )}
        <Text
          variant={isTablet ? 'titleLarge' : 'headline'}
          color={tone}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
        {!isRight && (
          <IconButton
            icon="volume-high"
            label={t('play.round.readExplanation')}
            color={tone}
            onPress={onSpeak}
          />
        )}
        <IconButton
          icon={isFlagged ? 'flag' : 'flag-outline'}
          label={t('play.round.flag')}
          color={tone}
          onPress={() => isSettled && onFlag()}
          testID="round-flag"
        />
      </View>
      {(!isRight || isFlagged) && (
        <ScrollView
          ref={detailsRef}
          persistentScrollbar
          onContentSizeChange={() => detailsRef.current?.flashScrollIndicators()}
          contentContainerStyle={styles.details}
        >
          {isFlagged && <FeedbackNote icon="flag" text={t('play.round.flagged')} />}
          {!isRight && (
            <Text variant={isTablet ? 'title' : phoneVariant} weight="regular">
              {explanation || answerText}
            </Text>
          )}
          {getStepsWithComeback(round).includes(step) && (
            <FeedbackNote icon="refresh" text={t('play.round.comebackPromise')} />
          )}
        </ScrollView>
      )}
      <RaisedButton
        label={t(isRight ? 'play.round.next' : 'play.round.gotIt')}
        tone={isRight ? 'correct' : 'round'}
        onPress={onNext}
        testID="round-next"
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '58%',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SCREEN_PADDING,
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
  },
  heading: { flexDirection: 'row', alignItems: 'center', marginEnd: -SPACING.sm },
  title: { flex: 1, marginStart: SPACING.sm },
  details: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  footnote: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
  flexible: { flex: 1 },
});
