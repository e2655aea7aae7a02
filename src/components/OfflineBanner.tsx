import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADII, SCREEN_PADDING, SPACING } from '../config/layout';
import { createThemedStyles } from '../config/theme';
import { useIsOffline } from '../hooks/useIsOffline';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!useIsOffline()) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.banner} testID="offline-banner">
      <Icon name="cloud-offline" size={16} color="neutral" />
      <Text variant="label" color="neutral">
        {t('errors.offline')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginHorizontal: SCREEN_PADDING,
    marginBottom: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADII.input,
    backgroundColor: colors.tones.neutral.tint,
  },
}));
