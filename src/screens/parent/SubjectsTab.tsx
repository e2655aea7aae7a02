import { getUnlockShortfall } from '@pagesprout/domain/nextStep';
import { sumSubjectTotals } from '@pagesprout/domain/subject';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ChildSummaryCard } from '../../components/family/ChildSummaryCard';
import { ChildTabScreen } from '../../components/family/ChildTabScreen';
import { SubjectCard } from '../../components/family/SubjectCard';
import { SectionHeading } from '../../components/SectionHeading';
import type { ChildTabProps } from '../../navigation/childTabs';
import { PlayHereButton } from './devices/PlayHereButton';
import { SubjectSheet } from './SubjectSheet';

export function SubjectsTab({
  child,
  subjects,
  navigation,
}: ChildTabProps<'Subjects'>): ReactElement {
  const { t } = useTranslation();
  const [isAddingSubject, setIsAddingSubject] = useState(false);
  const childId = child.id;
  const hasSubjects = subjects.length > 0;
  const canPlay = subjects.some(({ approvedCount }) => getUnlockShortfall(approvedCount) === 0);

  const addSubjectButton = (
    <Button
      label={t('family.subjects.add')}
      variant={hasSubjects ? 'dashed' : 'filled'}
      icon="add"
      onPress={() => setIsAddingSubject(true)}
      testID="subjects-add-subject"
    />
  );
  const addMaterialButton = (
    <Button
      label={t('family.subjects.addMaterial')}
      icon="camera"
      onPress={() => navigation.navigate('UploadMaterial', { childId })}
      testID="subjects-add-material"
    />
  );

  return (
    <ChildTabScreen child={child} footer={hasSubjects ? addMaterialButton : addSubjectButton}>
      <ChildSummaryCard
        child={child}
        totals={sumSubjectTotals(subjects)}
        action={canPlay && <PlayHereButton child={child} />}
      />
      {hasSubjects ? (
        <>
          <SectionHeading title={t('family.subjects.heading')} />
          {subjects.map((subject) => (
            <SubjectCard
              key={subject.id}
              subject={subject}
              onPress={() => navigation.navigate('Subject', { childId, subjectId: subject.id })}
            />
          ))}
          {addSubjectButton}
        </>
      ) : (
        <EmptyState
          title={t('family.subjects.emptyTitle', { name: child.name })}
          message={t('family.subjects.emptyMessage')}
        />
      )}
      {isAddingSubject && (
        <SubjectSheet
          childId={childId}
          subjects={subjects}
          onClose={() => setIsAddingSubject(false)}
        />
      )}
    </ChildTabScreen>
  );
}
