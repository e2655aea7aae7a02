import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../config/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { HighlightedText } from './HighlightedText';

interface SourceExcerptProps {
  materialTitle?: string;
  pageNumber: number;
  excerpt: string;
  /** Highlighted where it occurs in the excerpt. */
  answer?: string;
  /** `inset` inside a card, `card` on a screen's background. */
  surface?: 'inset' | 'card';
  action?: { label: string; onPress: () => void };
}

/** The sentence that a question comes from, with its page. */
export function SourceExcerpt({
  materialTitle,
  pageNumber,
  excerpt,
  answer = '',
  surface = 'inset',
  action,
}: SourceExcerptProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.panel, styles[surface]]}>
      <View style={styles.heading}>
        <Icon name="document-text-outline" size={14} color="secondary" />
        <Text variant="captionStrong" color="secondary" style={styles.source}>
          {materialTitle
            ? t('review.card.source', { title: materialTitle, page: pageNumber })
            : t('review.card.page', { page: pageNumber })}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action} testID="source-excerpt-action">
            <Text variant="captionStrong" color="primary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      <HighlightedText variant="secondary" text={excerpt} phrase={answer} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.input,
  },
  inset: { backgroundColor: colors.inset },
  card: { backgroundColor: colors.card },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, zIndex: 1 },
  source: { flex: 1 },
  // The touch target extends into the panel's padding without enlarging the heading.
  action: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    margin: -SPACING.md,
    marginStart: 0,
    paddingHorizontal: SPACING.md,
  },
}));
