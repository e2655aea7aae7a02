import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { createThemedStyles } from '../../config/theme';
import { LeaveChildModeSheet } from './LeaveChildModeSheet';

/** The padlock that asks for the parent's password. */
export function LeaveChildModeButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="lock-closed-outline"
        label={t('pairing.leave.button')}
        color="secondary"
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
        testID="child-leave"
      />
      {isSheetOpen && <LeaveChildModeSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
}));
