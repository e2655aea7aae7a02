import type { SubjectHint } from '@pagesprout/domain/playOverview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/layout';
import { getSubjectAppearance } from '../../config/subjectAppearance';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { Tile } from './Tile';

interface SubjectTileProps {
  name: string;
  hint: SubjectHint;
  onPress: () => void;
}

export function SubjectTile({ name, hint, onPress }: SubjectTileProps): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = getSubjectAppearance(name);
  const hintText =
    hint.type === 'refresh'
      ? t('play.home.hints.refresh')
      : t(`play.home.hints.${hint.type}`, { count: hint.count });
  const actionText = t(hint.type === 'answered' ? 'play.home.resume' : 'play.home.start');
  return (
    <Tile
      tone={tone}
      picture={<IconTile icon={icon} tone={tone} size={52} isFilled />}
      accessibilityLabel={`${name}. ${hintText}. ${actionText}`}
      onPress={onPress}
      testID="child-home-subject"
    >
      <Text variant="subheading" weight="bold">
        {name}
      </Text>
      <Text variant="secondary" color="secondary">
        {hintText}
      </Text>
      <View style={styles.action}>
        <Icon name="play-circle" size={22} color={tone} />
        <Text variant="label" weight="bold" color={tone} style={styles.actionLabel}>
          {actionText}
        </Text>
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  action: {
    marginTop: 'auto',
    paddingTop: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  actionLabel: { flexShrink: 1 },
});
