import type { Child } from '@pagesprout/domain/child';
import type { Subject } from '@pagesprout/domain/subject';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components/Chip';
import { FormSection } from '../../../components/FormSection';
import { LiveContent } from '../../../components/LiveContent';
import { MIN_TOUCH_SIZE } from '../../../config/layout';
import type { LiveData } from '../../../hooks/useLiveData';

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

/** Chooses the child and the subject that an upload is for. */
export function DestinationPicker({
  familyChildren,
  subjects,
  destination: { childId, subjectId },
  onChange,
  onAddSubject,
}: DestinationPickerProps): ReactElement {
  const { t } = useTranslation();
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
          {(childSubjects) => (
            <ChipRow isWrapping>
              {childSubjects.map(({ id, name }) => (
                <Chip
                  key={id}
                  label={name}
                  isSelected={id === subjectId}
                  onPress={() => onChange({ childId, subjectId: id })}
                />
              ))}
              <Chip
                role="button"
                label={childSubjects.length === 0 ? t('family.subjects.add') : '+'}
                icon={childSubjects.length === 0 ? 'add' : undefined}
                accessibilityLabel={t('family.subjects.add')}
                onPress={onAddSubject}
                testID="upload-add-subject"
              />
            </ChipRow>
          )}
        </LiveContent>
      </FormSection>
    </>
  );
}
