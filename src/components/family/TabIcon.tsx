import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../config/theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

const MAX_BADGE_COUNT = 99;

interface TabIconProps {
  name: IconName;
  isFocused: boolean;
  badgeCount: number;
}

/** A tab's icon and count. React Navigation's own badge clips its text at a large text size. */
export function TabIcon({ name, isFocused, badgeCount }: TabIconProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden>
      <Icon name={name} size={24} color={isFocused ? 'primary' : 'secondary'} />
      {badgeCount > 0 && (
        <View style={styles.anchor}>
          <View style={styles.badge}>
            <Text variant="captionStrong" color="onTone" allowFontScaling={false} isCentered>
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Wider than the icon, which would otherwise limit the badge's width.
  anchor: { position: 'absolute', top: -5, start: 15, width: 48, alignItems: 'flex-start' },
  badge: {
    minWidth: 19,
    paddingVertical: 1,
    paddingHorizontal: SPACING.xs + 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.tones.destructive.foreground,
  },
}));
