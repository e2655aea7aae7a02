import type { Child } from '@pagesprout/domain/child';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import type { ParentNavigation } from '../../../navigation/parentStack';
import { PlayHereButton } from './PlayHereButton';

/** The two ways to let a child play: on another device, or on this one. */
export function PlayOptions({ child }: { child: Child }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ParentNavigation>();
  return (
    <>
      <Button
        label={t('pairing.devices.pair')}
        icon="qr-code"
        onPress={() => navigation.navigate('PairDevice', { childId: child.id })}
        testID="devices-pair"
      />
      <PlayHereButton child={child} variant="text" />
    </>
  );
}
