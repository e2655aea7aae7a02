import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../config/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface OptionListProps {
  options: string[];
  correctIndex: number;
}

/** A question's options, with the correct one marked. */
export function OptionList({ options, correctIndex }: OptionListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {options.map((option, index) => {
        const isCorrect = index === correctIndex;
        return (
          <View
            key={index}
            accessible
            aria-label={isCorrect ? t('review.card.correctOption', { option }) : option}
            style={[styles.option, isCorrect && styles.correct]}
          >
            <Icon
              name={isCorrect ? 'checkmark-circle' : 'ellipse-outline'}
              size={18}
              color={isCorrect ? 'correct' : 'secondary'}
            />
            <Text
              variant={isCorrect ? 'label' : 'secondary'}
              color={isCorrect ? 'correct' : 'text'}
              style={styles.text}
            >
              {option}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: SPACING.xs + 2 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: colors.inset,
  },
  correct: { backgroundColor: colors.tones.correct.tint },
  text: { flex: 1 },
}));
