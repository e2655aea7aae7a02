import type { Material } from '@pagesprout/domain/material';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '../../../components/Dialog';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { PendingScreen } from '../../../components/PendingScreen';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SPACING } from '../../../config/layout';
import { useSelection } from '../../../hooks/materials/useSelection';
import { useUpload } from '../../../hooks/materials/useUpload';
import { useChildren } from '../../../hooks/useChildren';
import { useNavigateAfterRender } from '../../../hooks/useNavigateAfterRender';
import { useSubjects } from '../../../hooks/useSubjects';
import { formatRelativeDay } from '../../../lib/dates';
import type { ParentScreenProps } from '../../../navigation/parentStack';
import { SubjectSheet } from '../SubjectSheet';
import { type Destination, DestinationPicker } from './DestinationPicker';
import { SelectionPanel } from './SelectionPanel';
import { UploadFooter } from './UploadFooter';

export function UploadMaterialScreen({
  route,
  navigation,
}: ParentScreenProps<'UploadMaterial'>): ReactElement {
  const { t } = useTranslation();
  const { isLeaving, navigateAfterRender } = useNavigateAfterRender();
  const [destination, setDestination] = useState<Destination>(route.params);
  const [duplicate, setDuplicate] = useState<Material | null>(null);
  const [isAddingSubject, setIsAddingSubject] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { childId } = destination;
  const children = useChildren();
  const subjects = useSubjects(childId);
  const selection = useSelection();
  const upload = useUpload(childId, selection);
  const onlySubject = subjects.data?.length === 1 ? subjects.data[0] : undefined;
  const subjectId = destination.subjectId ?? onlySubject?.id;
  const isUploading = upload.progress !== null;

  function openMaterial(materialId: string): void {
    setDuplicate(null);
    navigateAfterRender(() => navigation.replace('MaterialStatus', { childId, materialId }));
  }

  async function submitSelection(isDuplicateAllowed: boolean): Promise<void> {
    setHasSubmitted(true);
    setDuplicate(null);
    if (!subjectId) return setIsAddingSubject(subjects.data?.length === 0);

    const outcome = await upload.start(subjectId, isDuplicateAllowed);
    if (outcome.status === 'failed' && outcome.errorCode === 'upload_limit_reached') {
      upload.clearError();
      navigation.navigate('Access', { reason: outcome.errorCode });
    }
    if (outcome.status !== 'succeeded') return;
    if (outcome.result.type === 'uploaded') openMaterial(outcome.result.materialId);
    if (outcome.result.type === 'duplicate') setDuplicate(outcome.result.material);
  }

  const header = <ScreenHeader title={t('materials.upload.title')} leadingAction="close" />;
  if (children.status !== 'ready') return <PendingScreen liveData={children} header={header} />;

  return (
    <Screen
      header={header}
      footer={
        <UploadFooter
          selection={selection}
          upload={upload}
          isSubjectMissing={hasSubmitted && !subjectId}
          onSubmit={() => submitSelection(false)}
        />
      }
      testID="upload-screen"
    >
      <View style={styles.destination}>
        <DestinationPicker
          familyChildren={children.data}
          subjects={subjects}
          destination={{ childId, subjectId }}
          onChange={(newDestination) => !isUploading && setDestination(newDestination)}
          onAddSubject={() => setIsAddingSubject(!isUploading)}
        />
      </View>
      <SelectionPanel selection={selection} isUploading={isUploading} onEdit={upload.clearError} />
      {isAddingSubject && (
        <SubjectSheet
          childId={childId}
          subjects={subjects.data ?? []}
          onSaved={(newSubjectId) => setDestination({ childId, subjectId: newSubjectId })}
          onClose={() => setIsAddingSubject(false)}
        />
      )}
      {duplicate && (
        <Dialog
          icon="copy"
          title={t('materials.upload.duplicate.title')}
          message={t('materials.upload.duplicate.message', {
            title: duplicate.title,
            when: formatRelativeDay(duplicate.createdAt),
          })}
          confirmLabel={t('materials.upload.duplicate.useExisting')}
          alternative={{
            label: t('materials.upload.duplicate.uploadAnyway'),
            onPress: () => submitSelection(true),
          }}
          onConfirm={() => openMaterial(duplicate.id)}
          onCancel={() => setDuplicate(null)}
        />
      )}
      <DiscardGuard hasEdits={selection.files.length > 0 && !isLeaving} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  destination: { gap: SPACING.sm, marginBottom: SPACING.xs },
});
