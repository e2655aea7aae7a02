import { SUBJECT_LIMITS } from '@pagesprout/domain/limits';
import { type Subject, subjectNameSchema } from '@pagesprout/domain/subject';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChipRow } from '../../components/Chip';
import { SubjectSuggestions } from '../../components/family/SubjectSuggestions';
import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import { useSaveSubject } from '../../hooks/useSubjects';
import { createFormResolver } from '../../lib/formResolver';

const subjectFormSchema = z.object({ name: subjectNameSchema });

interface SubjectSheetProps {
  childId: string;
  subjects: Subject[];
  /** The subject to rename. A subject is added when it is absent. */
  subject?: Subject;
  onSaved?: (subjectId: string) => void;
  onClose: () => void;
}

export function SubjectSheet({
  childId,
  subjects,
  subject,
  onSaved,
  onClose,
}: SubjectSheetProps): ReactElement {
  const { t } = useTranslation();
  const saveSubject = useSaveSubject(childId, subject?.id);
  const { control, handleSubmit, setValue } = useForm({
    resolver: createFormResolver(subjectFormSchema),
    defaultValues: { name: subject?.name ?? '' },
  });

  const submitForm = handleSubmit(async ({ name }) => {
    const outcome = await saveSubject.run(name);
    if (outcome.status !== 'succeeded') return;
    onSaved?.(outcome.result);
    onClose();
  });

  return (
    <FormSheet
      title={t(subject ? 'family.subjects.rename' : 'family.subjects.add')}
      onClose={onClose}
      action={saveSubject}
      submitLabel={t('common.save')}
      onSubmit={submitForm}
      submitTestID="subject-sheet-save"
    >
      <FormTextField
        control={control}
        name="name"
        label={t('family.subjects.name')}
        characterLimit={SUBJECT_LIMITS.maxNameLength}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitForm}
        testID="subject-sheet-name"
      />
      {!subject && (
        <ChipRow isWrapping>
          <SubjectSuggestions
            subjects={subjects}
            onPick={(name) => setValue('name', name, { shouldValidate: true })}
          />
        </ChipRow>
      )}
    </FormSheet>
  );
}
