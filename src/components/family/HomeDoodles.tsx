import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../config/theme';
import { Icon } from '../Icon';

const DOODLES = [
  { name: 'book', size: 64, start: '2%', bottom: 12, rotate: '-12deg' },
  { name: 'help-circle', size: 36, start: '30%', bottom: 84, rotate: '8deg' },
  { name: 'leaf', size: 46, start: '48%', bottom: 4, rotate: '10deg' },
  { name: 'star', size: 34, start: '68%', bottom: 84, rotate: '-10deg' },
  { name: 'pencil', size: 50, start: '80%', bottom: 14, rotate: '0deg' },
] as const;

/** Faint school objects that fill whatever space is left below the children. */
export function HomeDoodles(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.area} aria-hidden>
      {DOODLES.map(({ name, size, start, bottom, rotate }) => (
        <Icon
          key={name}
          name={name}
          size={size}
          style={[styles.doodle, { start, bottom, transform: [{ rotate }] }]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: { flexGrow: 1, minHeight: 132, opacity: 0.08 },
  doodle: { position: 'absolute', color: colors.tones.round.foreground },
}));
