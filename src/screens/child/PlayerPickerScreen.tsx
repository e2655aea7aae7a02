import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { AnimatedMascot } from '../../components/childMode/AnimatedMascot';
import { Tile } from '../../components/childMode/Tile';
import { TileGrid, useTileColumnCount } from '../../components/childMode/TileGrid';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SCREEN_PADDING, SPACING } from '../../config/layout';
import { useWindowTraits } from '../../config/windowTraits';
import { useChildMode, useChildModeActions } from '../../context/ChildModeContext';
import type { ChildScreenProps } from '../../navigation/childStack';
import { LeaveChildModeButton } from './LeaveChildModeButton';

export function PlayerPickerScreen({ navigation }: ChildScreenProps<'PlayerPicker'>): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useWindowTraits();
  // Large text needs the tile's whole width, or a long name would break in mid-word.
  const isStacked = useTileColumnCount() > 1 || isLargeText;
  const { selectPlayer } = useChildModeActions();
  const pairings = useChildMode((state) => state.players)
    .map((player) => player.pairing)
    .sort((left, right) => left.child.name.localeCompare(right.child.name));

  return (
    <Screen
      header={
        <View style={styles.header}>
          <LeaveChildModeButton />
        </View>
      }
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
          <Tile
            key={deviceId}
            tone={child.colour}
            picture={<Avatar name={child.name} colour={child.colour} size={64} />}
            isCentered={isStacked}
            accessibilityLabel={child.name}
            onPress={() => selectPlayer(deviceId)}
          >
            <Text variant="bodyStrong" weight="bold" isCentered={isStacked} style={styles.name}>
              {child.name}
            </Text>
          </Tile>
        ))}
      </TileGrid>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-end', paddingTop: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
  heading: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.md },
  name: { maxWidth: '100%' },
});
