import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, RADII, SCREEN_PADDING, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../config/theme';
import { useChildModeActions, usePlayer } from '../../context/ChildModeContext';
import { LeaveChildModeButton } from './LeaveChildModeButton';

export function ChildHomeHeader(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, colour } = usePlayer().pairing.child;
  const { selectPlayer } = useChildModeActions();
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={t('play.picker.switch', { name })}
        onPress={() => selectPlayer(null)}
        style={styles.chip}
        testID="child-home-switch"
      >
        <Avatar name={name} colour={colour} size={34} />
        <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <LeaveChildModeButton />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SCREEN_PADDING,
  },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingStart: SPACING.xs,
    paddingEnd: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  name: { flexShrink: 1 },
}));
