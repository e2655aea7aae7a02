import type { QuestionContent } from '@pagesprout/domain/question';
import { getComparisonKey } from '@pagesprout/domain/text';
import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard } from 'react-native';

import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { FormTextField } from '../../../components/FormTextField';
import { IconButton } from '../../../components/IconButton';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { WRAPPING_FIELD_PROPS } from '../../../components/review/wrappingFieldProps';
import { useConceptTags } from '../../../hooks/progress/useConcepts';

interface ConceptFieldProps {
  childId: string;
  subjectId: string;
}

/** Reads the subject's tags only when they are asked for. */
function ConceptChoices({
  childId,
  subjectId,
  onClose,
}: ConceptFieldProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<QuestionContent>();
  const conceptKey = getComparisonKey(useWatch({ control, name: 'concept' }));
  const liveTags = useConceptTags(childId, subjectId);
  if (liveTags.status === 'loading') return <ActivityIndicator aria-label={t('common.loading')} />;
  if (liveTags.status === 'error') return <ErrorNotice errorCode={liveTags.errorCode} />;

  const tags = liveTags.data;
  if (tags.length === 0) return <Notice message={t('review.editor.noConcepts')} isAlert />;
  return (
    <ChoiceSheet
      title={t('review.editor.chooseConcept')}
      choices={tags.map((tag) => ({ value: tag, label: tag }))}
      selectedValue={tags.find((tag) => getComparisonKey(tag) === conceptKey) ?? ''}
      onSelect={(tag) => setValue('concept', tag, { shouldDirty: true, shouldValidate: true })}
      onClose={onClose}
    />
  );
}

/** The concept of the enclosing question form: typed, or chosen from the subject's tags. */
export function ConceptField(subjectKey: ConceptFieldProps): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<QuestionContent>();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <FormTextField
        {...WRAPPING_FIELD_PROPS}
        control={control}
        name="concept"
        label={t('review.editor.concept')}
        hint={t('review.editor.conceptHint')}
        testID="editor-concept"
        trailing={
          <IconButton
            icon="chevron-down"
            color="secondary"
            label={t('review.editor.chooseConcept')}
            onPress={() => {
              Keyboard.dismiss();
              setIsChoosing(true);
            }}
          />
        }
      />
      {isChoosing && <ConceptChoices {...subjectKey} onClose={() => setIsChoosing(false)} />}
    </>
  );
}
