import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { DeleteButton } from '../../../components/DeleteButton';
import { IconButton } from '../../../components/IconButton';
import { PendingScreen } from '../../../components/PendingScreen';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useMaterialDetails } from '../../../hooks/materials/useMaterials';
import type { ParentScreenProps } from '../../../navigation/parentStack';
import { FailureActions } from './FailureActions';
import { RenameMaterialSheet } from './RenameMaterialSheet';
import { ReviewButton } from './ReviewButton';
import { StatusSummary } from './StatusSummary';

export function MaterialStatusScreen({
  route,
  navigation,
}: ParentScreenProps<'MaterialStatus'>): ReactElement {
  const { t } = useTranslation();
  const { childId, materialId } = route.params;
  const { liveData, deletion } = useMaterialDetails(childId, materialId);
  const [isRenaming, setIsRenaming] = useState(false);
  if (liveData.status !== 'ready') {
    return <PendingScreen liveData={liveData} skeletonHeights={[220, 200]} />;
  }

  const { material, questions } = liveData.data;
  const { title, status } = material;

  const renameButton = (
    <IconButton
      icon="create-outline"
      label={t('materials.manage.rename')}
      onPress={() => setIsRenaming(true)}
      testID="material-status-rename"
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={title} trailing={renameButton} />}
      footer={
        status === 'failed' ? (
          <FailureActions material={material} />
        ) : (
          status === 'review_ready' && <ReviewButton material={material} questions={questions} />
        )
      }
      testID="material-status-screen"
    >
      <StatusSummary {...liveData.data} />
      <View style={styles.actions}>
        {status === 'review_ready' && (
          <Button
            label={t('materials.status.writeQuestion')}
            variant="text"
            size="compact"
            icon="pencil"
            onPress={() => navigation.navigate('WriteQuestion', { childId, materialId })}
            testID="material-status-write"
          />
        )}
        <DeleteButton
          label={t('materials.manage.delete')}
          dialogTitle={t('materials.manage.deleteTitle', { title })}
          dialogMessage={t('materials.manage.deleteMessage')}
          deletedMessage={t('materials.manage.deleted', { title })}
          deletion={deletion}
          onDeleted={navigation.goBack}
          testID="material-status-delete"
        />
      </View>
      {isRenaming && (
        <RenameMaterialSheet material={material} onClose={() => setIsRenaming(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 'auto' },
});
