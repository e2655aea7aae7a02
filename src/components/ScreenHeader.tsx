import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../config/layout';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  /** `back` on a pushed screen, `close` on a modal one, `none` on a root screen. */
  leadingAction?: 'back' | 'close' | 'none';
  /** An `IconButton`. */
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  leadingAction = 'back',
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.slot}>
        {leadingAction !== 'none' && (
          <IconButton
            icon={leadingAction === 'back' ? 'chevron-back' : 'close'}
            label={t(`common.${leadingAction}`)}
            onPress={navigation.goBack}
          />
        )}
      </View>
      <View style={styles.title}>
        {title !== undefined && (
          <Text
            variant="subheading"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            isCentered
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.slot}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: SPACING.sm,
  },
  slot: { width: MIN_TOUCH_SIZE },
  title: { flex: 1 },
});
