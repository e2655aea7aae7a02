import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { DeleteButton } from '../../../components/DeleteButton';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { MaterialCard } from '../../../components/materials/MaterialCard';
import { SubjectHero } from '../../../components/materials/SubjectHero';
import { PendingScreen } from '../../../components/PendingScreen';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeading } from '../../../components/SectionHeading';
import { CARD_GAP, SCREEN_PADDING, SPACING } from '../../../config/layout';
import { useSubjectDetails } from '../../../hooks/materials/useMaterials';
import type { ParentScreenProps } from '../../../navigation/parentStack';
import { SubjectSheet } from '../SubjectSheet';

export function SubjectScreen({ route, navigation }: ParentScreenProps<'Subject'>): ReactElement {
  const { t } = useTranslation();
  const { childId, subjectId } = route.params;
  const { liveData, deletion } = useSubjectDetails(childId, subjectId);
  const [isRenaming, setIsRenaming] = useState(false);
  if (liveData.status !== 'ready')
    return <PendingScreen liveData={liveData} skeletonHeights={[160, 96, 96]} />;

  const { subject, materials } = liveData.data;
  const { name } = subject;
  const isEmpty = materials.length === 0;

  const renameButton = (
    <IconButton
      icon="create-outline"
      label={t('family.subjects.rename')}
      onPress={() => setIsRenaming(true)}
      testID="subject-rename"
    />
  );
  const deleteButton = (
    <DeleteButton
      label={t('materials.subject.delete')}
      dialogTitle={t('materials.subject.deleteTitle', { name })}
      dialogMessage={t('materials.subject.deleteMessage')}
      deletedMessage={t('materials.subject.deleted', { name })}
      deletion={deletion}
      onDeleted={navigation.goBack}
      testID="subject-delete"
    />
  );
  const listHeader = (
    <View style={styles.listHeader}>
      <SubjectHero
        subject={subject}
        onPress={() =>
          navigation.popTo('ChildDetail', { childId, screen: 'Review', params: { subjectId } })
        }
      />
      <SectionHeading title={t('materials.subject.heading')} />
    </View>
  );

  return (
    <Screen
      header={<ScreenHeader title={name} trailing={renameButton} />}
      footer={
        <Button
          label={t('family.subjects.addMaterial')}
          icon="camera"
          onPress={() => navigation.navigate('UploadMaterial', { childId, subjectId })}
          testID="subject-add-material"
        />
      }
      isScrollable={isEmpty}
      testID="subject-screen"
    >
      {isEmpty ? (
        <>
          <EmptyState
            title={t('materials.subject.emptyTitle')}
            message={t('materials.subject.emptyMessage')}
          />
          {deleteButton}
        </>
      ) : (
        <FlashList
          data={materials}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <MaterialCard
                material={item}
                onPress={() =>
                  navigation.navigate('MaterialStatus', { childId, materialId: item.id })
                }
              />
            </View>
          )}
          ListHeaderComponent={listHeader}
          ListFooterComponent={deleteButton}
          // A new material is inserted at the top, where it should be seen.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      )}
      {isRenaming && (
        <SubjectSheet
          childId={childId}
          subjects={[subject]}
          subject={subject}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: SCREEN_PADDING, paddingTop: SPACING.sm },
  listHeader: { gap: CARD_GAP, marginBottom: CARD_GAP },
  item: { paddingBottom: CARD_GAP },
});
