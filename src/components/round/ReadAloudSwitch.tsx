import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RADII } from '../../config/layout';
import { createThemedStyles } from '../../config/theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface ReadAloudSwitchProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ReadAloudSwitch({ isOn, onChange }: ReadAloudSwitchProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={t('play.round.readAloud')}
      onPress={() => onChange(!isOn)}
      style={[styles.control, isOn && styles.on]}
      testID="round-read-aloud"
    >
      <Icon
        name={isOn ? 'volume-high' : 'volume-high-outline'}
        size={24}
        color={isOn ? 'onTone' : 'round'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.tones.round.tint,
  },
  on: { backgroundColor: colors.tones.round.foreground },
}));
