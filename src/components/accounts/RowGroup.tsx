import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../config/theme';
import { Card } from '../Card';

/** A card of `ListRow`s with a rule between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card isPadded={false}>
      {Children.toArray(children).map((row, index) => (
        <View key={index} style={index > 0 && styles.separated}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  separated: { borderTopWidth: 1, borderTopColor: colors.border },
}));
