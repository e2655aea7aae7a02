import { QUESTION_LIMITS } from '@pagesprout/domain/limits';
import type { QuestionContent } from '@pagesprout/domain/question';
import { questionContentSchema } from '@pagesprout/domain/questionContent';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { FormTextField } from '../../../components/FormTextField';
import { ErrorNotice } from '../../../components/Notice';
import { OptionFields } from '../../../components/review/OptionFields';
import { WRAPPING_FIELD_PROPS } from '../../../components/review/wrappingFieldProps';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { useToast } from '../../../context/ToastContext';
import type { Action } from '../../../hooks/useAction';
import { useNavigateAfterRender } from '../../../hooks/useNavigateAfterRender';
import { createFormResolver } from '../../../lib/formResolver';
import { ConceptField } from './ConceptField';

interface QuestionFormProps {
  title: string;
  childId: string;
  subjectId: string;
  initialContent: QuestionContent;
  save: Action<[QuestionContent]>;
  /** Above the fields. */
  intro?: ReactNode;
  /** Below the options. It can read the form through its context. */
  optionsNote?: ReactNode;
  /** Below the fields. */
  outro?: ReactNode;
  /** Replaces Save when saving cannot succeed. */
  recoveryButton?: ReactElement;
}

/** The screen on which a question is edited or written. It closes once the question is saved. */
export function QuestionForm({
  title,
  childId,
  subjectId,
  initialContent,
  save,
  intro,
  optionsNote,
  outro,
  recoveryButton,
}: QuestionFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { isLeaving, navigateAfterRender } = useNavigateAfterRender();
  const form = useForm<QuestionContent>({
    resolver: createFormResolver(questionContentSchema),
    defaultValues: initialContent,
  });
  const { control, handleSubmit, formState } = form;
  const hasErrors = Object.keys(formState.errors).length > 0;

  const submitForm = handleSubmit(async (content) => {
    const outcome = await save.run(content);
    if (outcome.status !== 'succeeded') return;
    showToast({ message: t('review.editor.saved') });
    navigateAfterRender(navigation.goBack);
  });

  return (
    <FormProvider {...form}>
      <Screen
        header={<ScreenHeader title={title} leadingAction="close" />}
        footer={
          <>
            <ErrorNotice errorCode={save.errorCode} />
            {recoveryButton ?? (
              <Button
                label={t('common.save')}
                isLoading={save.isRunning || isLeaving}
                onPress={submitForm}
                testID="editor-save"
              />
            )}
            <Text variant="caption" color={hasErrors ? 'destructive' : 'secondary'} isCentered>
              {t(hasErrors ? 'review.editor.invalidNote' : 'review.editor.pendingNote')}
            </Text>
          </>
        }
        testID="editor-screen"
      >
        {intro}
        <FormTextField
          {...WRAPPING_FIELD_PROPS}
          control={control}
          name="stem"
          label={t('review.editor.stem')}
          characterLimit={QUESTION_LIMITS.maxStemLength}
          testID="editor-stem"
        />
        <OptionFields />
        {optionsNote}
        <FormTextField
          {...WRAPPING_FIELD_PROPS}
          control={control}
          name="explanation"
          label={t('review.editor.explanation')}
          hint={t('review.editor.explanationHint')}
          characterLimit={QUESTION_LIMITS.maxExplanationLength}
          testID="editor-explanation"
        />
        <ConceptField childId={childId} subjectId={subjectId} />
        {outro}
        <DiscardGuard hasEdits={formState.isDirty && !isLeaving} />
      </Screen>
    </FormProvider>
  );
}
