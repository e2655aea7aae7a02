import type { SubjectHint } from '@pagesprout/domain/playOverview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../config/layout';
import { getSubjectAppearance } from '../../config/subjectAppearance';
import { applyOpacity, useColors } from '../../config/theme';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { RaisedPressable } from './RaisedPressable';

interface SubjectTileProps {
  name: string;
  hint: SubjectHint;
  onPress: () => void;
}

export function SubjectTile({ name, hint, onPress }: SubjectTileProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { icon, tone } = getSubjectAppearance(name);
  const hintText =
    hint.type === 'refresh'
      ? t('play.home.hints.refresh')
      : t(`play.home.hints.${hint.type}`, { count: hint.count });
  const actionText = t(hint.type === 'answered' ? 'play.home.resume' : 'play.home.start');
  return (
    <RaisedPressable
      faceColor={colors.card}
      edgeColor={applyOpacity(colors.tones[tone].foreground, 0.28)}
      radius={RADII.option}
      aria-label={`${name}. ${hintText}. ${actionText}`}
      onPress={onPress}
      style={styles.tile}
      faceStyle={styles.face}
      testID="child-home-subject"
    >
      <IconTile icon={icon} tone={tone} size={52} isFilled />
      <View style={styles.text}>
        <Text variant="subheading" weight="bold">
          {name}
        </Text>
        <Text variant="secondary" color="secondary">
          {hintText}
        </Text>
      </View>
      <View style={styles.action}>
        <Icon name="play-circle" size={22} color={tone} />
        <Text variant="label" weight="bold" color={tone} style={styles.actionLabel}>
          {actionText}
        </Text>
      </View>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  face: { gap: SPACING.md, padding: SPACING.md + 2 },
  text: { flexGrow: 1, gap: 2 },
  action: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  actionLabel: { flexShrink: 1 },
});
