import type { Child } from '@pagesprout/domain/child';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ParentNavigation } from '../../navigation/parentStack';
import { IconButton } from '../IconButton';
import { Screen, type ScreenProps } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';

interface ChildTabScreenProps extends Omit<ScreenProps, 'header'> {
  child: Child;
}

/** The frame of each Child Detail tab. */
export function ChildTabScreen({ child, ...screenProps }: ChildTabScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ParentNavigation>();
  const editButton = (
    <IconButton
      icon="create-outline"
      label={t('family.childForm.editNamed', { name: child.name })}
      onPress={() => navigation.navigate('ChildForm', { childId: child.id })}
    />
  );
  return (
    <Screen header={<ScreenHeader title={child.name} trailing={editButton} />} {...screenProps} />
  );
}
