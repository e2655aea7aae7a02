import type { Child } from '@pagesprout/domain/child';
import type { Subject } from '@pagesprout/domain/subject';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components/Chip';
import { SubjectSuggestions } from '../../../components/family/SubjectSuggestions';
import { FormSection } from '../../../components/FormSection';
import { LiveContent } from '../../../components/LiveContent';
import { ErrorNotice } from '../../../components/Notice';
import { MIN_TOUCH_SIZE } from '../../../config/layout';
import type { LiveData } from '../../../hooks/useLiveData';
import { useSaveSubject } from '../../../hooks/useSubjects';

export interface Destination {
  childId: string;
  subjectId?: string;
}

interface DestinationPickerProps {
  familyChildren: Child[];
  subjects: LiveData<Subject[]>;
  destination: Destination;
  onChange: (destination: Destination) => void;
  onAddSubject: () => void;
}

/** Adds a child's first subject in one tap. As the only subject, it is then the chosen one. */
function FirstSubjectChips({ childId, children }: PropsWithChildren<Destination>): ReactElement {
  const saveSubject = useSaveSubject(childId);
  return (
    <>
      <ChipRow isWrapping>
        <SubjectSuggestions subjects={[]} onPick={saveSubject.run} />
        {children}
      </ChipRow>
      <ErrorNotice errorCode={saveSubject.errorCode} />
    </>
  );
}

/** Chooses the child and the subject that an upload is for. */
export function DestinationPicker({
  familyChildren,
  subjects,
  destination: { childId, subjectId },
  onChange,
  onAddSubject,
}: DestinationPickerProps): ReactElement {
  const { t } = useTranslation();
  const addChipProps = {
    role: 'button',
    accessibilityLabel: t('family.subjects.add'),
    onPress: onAddSubject,
    testID: 'upload-add-subject',
  } as const;
  return (
    <>
      <FormSection label={t('materials.upload.child')}>
        <ChipRow isWrapping>
          {familyChildren.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={id === childId}
              onPress={() => id !== childId && onChange({ childId: id })}
            />
          ))}
        </ChipRow>
      </FormSection>
      <FormSection label={t('materials.upload.subject')}>
        <LiveContent liveData={subjects} skeletonHeights={[MIN_TOUCH_SIZE]}>
          {(childSubjects) =>
            childSubjects.length === 0 ? (
              <FirstSubjectChips key={childId} childId={childId}>
                <Chip {...addChipProps} icon="add" label={t('materials.upload.otherSubject')} />
              </FirstSubjectChips>
            ) : (
              <ChipRow isWrapping>
                {childSubjects.map(({ id, name }) => (
                  <Chip
                    key={id}
                    label={name}
                    isSelected={id === subjectId}
                    onPress={() => onChange({ childId, subjectId: id })}
                  />
                ))}
                <Chip {...addChipProps} label="+" />
              </ChipRow>
            )
          }
        </LiveContent>
      </FormSection>
    </>
  );
}
