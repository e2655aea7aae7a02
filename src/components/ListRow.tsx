import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../config/layout';
import { Icon } from './Icon';
import { type ContentColor, Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ContentColor;
  subtitle?: string;
  /** An `IconTile` or an `Avatar`. */
  leading?: ReactNode;
  /** Beside the title; it wraps below a long one. */
  badge?: ReactNode;
  /** Replaces the chevron that a pressable row otherwise has. */
  trailing?: ReactNode;
  /** Below the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  badge,
  trailing,
  children,
  onPress,
  testID,
}: ListRowProps): ReactElement {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} testID={testID} style={styles.row}>
      {leading}
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" color={titleColor} style={styles.title}>
            {title}
          </Text>
          {badge}
        </View>
        {subtitle !== undefined && (
          <Text variant="secondary" color="secondary">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" color="secondary" />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: SPACING.md + 2,
    paddingHorizontal: SPACING.lg,
  },
  content: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  title: { flexShrink: 1, maxWidth: '100%' },
});
