import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { AnimatedMascot } from '../../components/childMode/AnimatedMascot';
import { RaisedPressable } from '../../components/childMode/RaisedPressable';
import { TileGrid } from '../../components/childMode/TileGrid';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { RADII, SPACING } from '../../config/layout';
import { applyOpacity, useColors } from '../../config/theme';
import { useChildMode, useChildModeActions } from '../../context/ChildModeContext';
import type { ChildScreenProps } from '../../navigation/childStack';
import { LeaveChildModeButton } from './LeaveChildModeButton';

export function PlayerPickerScreen({ navigation }: ChildScreenProps<'PlayerPicker'>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { selectPlayer } = useChildModeActions();
  const pairings = useChildMode((state) => state.players)
    .map((player) => player.pairing)
    .sort((left, right) => left.child.name.localeCompare(right.child.name));

  return (
    <Screen
      header={<ScreenHeader leadingAction="none" trailing={<LeaveChildModeButton />} />}
      hasOfflineBanner={false}
      footer={
        <Button
          label={t('play.picker.add')}
          icon="add"
          variant="dashed"
          onPress={() => navigation.navigate('AddPlayer')}
          testID="player-picker-add"
        />
      }
      testID="player-picker-screen"
    >
      <View style={styles.heading}>
        <AnimatedMascot mood="smile" size={96} />
        <Text variant="title" role="heading" isCentered>
          {t('play.picker.title')}
        </Text>
      </View>
      <TileGrid>
        {pairings.map(({ deviceId, child }) => (
          <RaisedPressable
            key={deviceId}
            faceColor={colors.card}
            edgeColor={applyOpacity(colors.tones[child.colour].foreground, 0.28)}
            radius={RADII.option}
            aria-label={child.name}
            onPress={() => selectPlayer(deviceId)}
            style={styles.tile}
            faceStyle={styles.face}
          >
            <Avatar name={child.name} colour={child.colour} size={72} />
            <Text variant="subheading" weight="bold" isCentered style={styles.name}>
              {child.name}
            </Text>
          </RaisedPressable>
        ))}
      </TileGrid>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.md },
  tile: { flexGrow: 1 },
  face: { alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  name: { maxWidth: '100%' },
});
