import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '../config/layout';
import { createThemedStyles } from '../config/theme';

interface CardProps extends ViewProps {
  /** False for a card of `ListRow`s, which have their own padding. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, isPadded && styles.padded, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: RADII.card, boxShadow: colors.cardShadow },
  padded: { padding: SPACING.lg, gap: SPACING.md },
}));
