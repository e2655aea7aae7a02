import type { Subject, SubjectTotals } from '@pagesprout/domain/subject';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '../../../components/Chip';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { SPACING } from '../../../config/layout';
import { useWindowTraits } from '../../../config/windowTraits';
import { useMaterial } from '../../../hooks/materials/useMaterials';
import { getListTotal } from '../../../hooks/review/useQuestionFilter';
import { useProcessedMaterials } from '../../../hooks/review/useSources';
import type { QuestionFilter } from '../../../services/review/questionService';

const LISTS = ['pending', 'flagged', 'approved', 'rejected'] as const;
/** The chips shorten their labels to fit the screen. Below this width the row scrolls instead. */
const MIN_ROW_WIDTH = 344;

interface FilterProps {
  childId: string;
  filter: QuestionFilter;
  onChange: (filter: QuestionFilter) => void;
}

interface FilterChipProps {
  name: 'list' | 'subject' | 'material';
  /** Absent while the filter lets everything through. */
  value?: string;
  onPress: () => void;
}

function FilterChip({ name, value, onPress }: FilterChipProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`review.filters.${name}Title`);
  return (
    <Chip
      isMenu
      label={value ?? title}
      accessibilityLabel={t('review.filters.label', {
        title,
        value: value ?? t('review.filters.all'),
      })}
      isSelected={name === 'list'}
      onPress={onPress}
      style={name !== 'list' && styles[name]}
      testID={`review-filter-${name}`}
    />
  );
}

function ChosenMaterialChip({
  childId,
  materialId,
  onPress,
}: {
  childId: string;
  materialId: string;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const title = useMaterial(childId, materialId).data?.title ?? t('review.filters.chosenMaterial');
  return <FilterChip name="material" value={title} onPress={onPress} />;
}

/** Reads the materials only while it is open, so that opening Review does not. */
function MaterialSheet({
  childId,
  filter,
  onChange,
  onClose,
}: FilterProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const materials = (useProcessedMaterials(childId).data ?? [])
    .filter(({ subjectId }) => filter.subjectId === null || subjectId === filter.subjectId)
    .sort((left, right) => right.createdAt.getTime() - left.createdAt.getTime());
  return (
    <ChoiceSheet
      title={t('review.filters.materialTitle')}
      choices={[
        { value: null, label: t('review.filters.allMaterials') },
        ...materials.map(({ id, title }) => ({ value: id, label: title })),
      ]}
      selectedValue={filter.materialId}
      onSelect={(materialId) => onChange({ ...filter, materialId })}
      onClose={onClose}
    />
  );
}

export function ReviewFilters({
  subjects,
  totals,
  ...filterProps
}: FilterProps & { subjects: Subject[]; totals: SubjectTotals }): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<FilterChipProps['name'] | null>(null);
  const { childId, filter, onChange } = filterProps;
  const { contentWidth, fontScale } = useWindowTraits();
  const rowWidth = Math.max(contentWidth, MIN_ROW_WIDTH * fontScale);
  const subjectName = subjects.find(({ id }) => id === filter.subjectId)?.name;
  const openMaterialSheet = (): void => setOpenSheet('material');
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <ChipRow>
        <View style={[styles.row, { width: rowWidth }]}>
          <FilterChip
            name="list"
            value={t(`review.filters.lists.${filter.list}`)}
            onPress={() => setOpenSheet('list')}
          />
          <FilterChip name="subject" value={subjectName} onPress={() => setOpenSheet('subject')} />
          {filter.materialId ? (
            <ChosenMaterialChip
              childId={childId}
              materialId={filter.materialId}
              onPress={openMaterialSheet}
            />
          ) : (
            <FilterChip name="material" onPress={openMaterialSheet} />
          )}
        </View>
      </ChipRow>
      {openSheet === 'list' && (
        <ChoiceSheet
          title={t('review.filters.listTitle')}
          choices={LISTS.map((list) => ({
            value: list,
            label: t(`review.filters.lists.${list}`),
            detail: getListTotal(totals, { ...filter, list })?.toString(),
          }))}
          selectedValue={filter.list}
          onSelect={(list) => onChange({ ...filter, list })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'subject' && (
        <ChoiceSheet
          title={t('review.filters.subjectTitle')}
          choices={[
            { value: null, label: t('review.filters.allSubjects') },
            ...subjects.map((subject) => ({
              value: subject.id,
              label: subject.name,
              detail: getListTotal(subject, { ...filter, materialId: null })?.toString(),
            })),
          ]}
          selectedValue={filter.subjectId}
          onSelect={(subjectId) => onChange({ ...filter, subjectId, materialId: null })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'material' && <MaterialSheet {...filterProps} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  subject: { maxWidth: '33%' },
  material: { flexShrink: 1 },
});
