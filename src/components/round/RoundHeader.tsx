import { getStepsWithComeback, isComeback, type RoundState } from '@pagesprout/domain/roundState';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { StretchInX } from 'react-native-reanimated';

import { MOTION_DURATION_MS, RADII, SCREEN_PADDING, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../config/theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface RoundHeaderProps {
  round: RoundState;
  onClose: () => void;
}

/** One segment for each base question. The comebacks' segments are added when the first shows. */
export function RoundHeader({ round, onClose }: RoundHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const baseCount = round.plannedQuestionIds.length;
  const comebackCount = round.steps.some(isComeback) ? getStepsWithComeback(round).length : 0;
  const position = round.steps.length;
  const total = baseCount + comebackCount;

  return (
    <View style={styles.header}>
      <IconButton
        icon="close"
        label={t('play.round.close')}
        color="secondary"
        onPress={onClose}
        testID="round-close"
      />
      <View aria-hidden style={styles.segments}>
        {Array.from({ length: total }, (_, index) => (
          <View key={index} style={styles.segment}>
            {index < position && (
              <Animated.View
                entering={StretchInX.duration(MOTION_DURATION_MS.medium)}
                style={[styles.fill, index >= baseCount && styles.comebackFill]}
              />
            )}
          </View>
        ))}
      </View>
      <Text variant="label" color="secondary" maxFontSizeMultiplier={1.4} testID="round-position">
        {t('play.round.position', { position, total })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 52,
    paddingStart: SPACING.sm,
    paddingEnd: SCREEN_PADDING,
  },
  segments: { flex: 1, flexDirection: 'row', gap: SPACING.xs, marginEnd: SPACING.sm },
  segment: { flex: 1, height: 10, borderRadius: RADII.pill, backgroundColor: colors.border },
  fill: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.tones.round.foreground },
  comebackFill: { backgroundColor: colors.tones.violet.foreground },
}));
