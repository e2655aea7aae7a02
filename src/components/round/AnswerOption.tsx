import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { BRAND_COLORS } from '../../config/colors';
import { MOTION_DURATION_MS, RADII, SPACING } from '../../config/layout';
import { useColors } from '../../config/theme';
import { useWindowTraits } from '../../config/windowTraits';
import { RaisedPressable } from '../childMode/RaisedPressable';
import { Icon } from '../Icon';
import { Text } from '../Text';

export type OptionState = 'open' | 'dimmed' | 'correct' | 'mistake';

const MARKS = {
  correct: { tone: 'correct', icon: 'checkmark', edgeColor: BRAND_COLORS.darkGreen },
  mistake: { tone: 'attention', icon: 'close', edgeColor: BRAND_COLORS.amber },
} as const;

const TEXT_VARIANTS = {
  phone: { compact: 'bodyStrong', regular: 'subheading' },
  tablet: { compact: 'heading', regular: 'title' },
} as const;

interface AnswerOptionProps {
  letter: string;
  text: string;
  state: OptionState;
  /** True for smaller type, when any of the question's options is long. */
  isCompact: boolean;
  isDisabled: boolean;
  onPress: () => void;
  onLayout?: ViewProps['onLayout'];
}

export function AnswerOption({
  letter,
  text,
  state,
  isCompact,
  isDisabled,
  onPress,
  onLayout,
}: AnswerOptionProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { isTablet } = useWindowTraits();
  const mark = state === 'correct' || state === 'mistake' ? MARKS[state] : null;
  return (
    <RaisedPressable
      faceColor={mark ? colors.tones[mark.tone].tint : colors.card}
      edgeColor={mark?.edgeColor ?? (state === 'open' ? colors.inputBorder : colors.border)}
      radius={RADII.option}
      aria-label={t(`play.round.option.${state}`, { letter, text })}
      disabled={isDisabled}
      onPress={onPress}
      onLayout={onLayout}
      faceStyle={[styles.face, isTablet && styles.tabletFace]}
      testID="round-option"
    >
      {mark ? (
        <Animated.View
          entering={ZoomIn.duration(MOTION_DURATION_MS.short)}
          style={[styles.marker, { backgroundColor: colors.tones[mark.tone].foreground }]}
        >
          <Icon name={mark.icon} color="onTone" />
        </Animated.View>
      ) : (
        <View style={[styles.marker, { backgroundColor: colors.tones.round.tint }]}>
          <Text variant="label" weight="bold" color="round" maxFontSizeMultiplier={1.3}>
            {letter}
          </Text>
        </View>
      )}
      <Text
        variant={TEXT_VARIANTS[isTablet ? 'tablet' : 'phone'][isCompact ? 'compact' : 'regular']}
        weight="semibold"
        color={mark?.tone ?? (state === 'open' ? 'text' : 'secondary')}
        style={styles.text}
        testID="round-option-text"
      >
        {text}
      </Text>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 64,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  tabletFace: { gap: SPACING.lg, minHeight: 92, paddingHorizontal: SPACING.xxl },
  marker: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  text: { flex: 1 },
});
