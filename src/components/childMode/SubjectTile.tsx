import type { SubjectHint } from '@pagesprout/domain/playOverview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../config/layout';
import { getSubjectAppearance } from '../../config/subjectAppearance';
import { useColors } from '../../config/theme';
import { useWindowTraits } from '../../config/windowTraits';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { SubjectBanner } from './SubjectBanner';
import { Tile } from './Tile';
import { useTileColumnCount } from './TileGrid';

interface SubjectTileProps {
  name: string;
  hint: SubjectHint;
  isOnlySubject: boolean;
  onPress: () => void;
}

/** Starts a round. The tile is large on a tablet, and when it has the grid to itself. */
export function SubjectTile({
  name,
  hint,
  isOnlySubject,
  onPress,
}: SubjectTileProps): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = getSubjectAppearance(name);
  const backgroundColor = useColors().tones[tone].foreground;
  const { isTablet } = useWindowTraits();
  const isLarge = useTileColumnCount() > 1 && (isTablet || isOnlySubject);
  const actionColor = isLarge ? 'onTone' : tone;
  const hintText =
    hint.type === 'refresh'
      ? t('play.home.hints.refresh')
      : t(`play.home.hints.${hint.type}`, { count: hint.count });
  const actionText = t(hint.type === 'answered' ? 'play.home.resume' : 'play.home.start');
  return (
    <Tile
      tone={tone}
      picture={
        isLarge ? (
          <SubjectBanner icon={icon} tone={tone} />
        ) : (
          <IconTile icon={icon} tone={tone} size={52} isFilled />
        )
      }
      accessibilityLabel={`${name}. ${hintText}. ${actionText}`}
      onPress={onPress}
      testID="child-home-subject"
    >
      <Text variant={isLarge ? 'title' : 'subheading'} weight="bold" isCentered={isLarge}>
        {name}
      </Text>
      <Text
        variant={isLarge ? 'body' : 'secondary'}
        color="secondary"
        isCentered={isLarge}
        style={styles.hint}
      >
        {hintText}
      </Text>
      <View style={[styles.action, isLarge && [styles.largeAction, { backgroundColor }]]}>
        <Icon name="play-circle" size={22} color={actionColor} />
        <Text
          variant={isLarge ? 'subheading' : 'label'}
          weight="bold"
          color={actionColor}
          style={styles.actionLabel}
        >
          {actionText}
        </Text>
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  hint: { flexGrow: 1, marginBottom: SPACING.sm },
  action: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  largeAction: {
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
  actionLabel: { flexShrink: 1 },
});
