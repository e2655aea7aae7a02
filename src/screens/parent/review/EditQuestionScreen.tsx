import type { Question, QuestionContent } from '@pagesprout/domain/question';
import { hasAnswerKeyChanged } from '@pagesprout/domain/questionContent';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { PendingScreen } from '../../../components/PendingScreen';
import { SourceExcerpt } from '../../../components/review/SourceExcerpt';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useEditQuestion, useQuestion } from '../../../hooks/review/useQuestions';
import type { ParentScreenProps } from '../../../navigation/parentStack';
import { QuestionForm } from './QuestionForm';

function AnswerKeyNotice({ question }: { question: Question }): ReactElement | null {
  const { t } = useTranslation();
  const [options, correctIndex] = useWatch<QuestionContent, ['options', 'correctIndex']>({
    name: ['options', 'correctIndex'],
  });
  if (correctIndex === -1 || !hasAnswerKeyChanged(question, { options, correctIndex })) return null;
  return <Notice tone="attention" message={t('review.editor.answerKeyNote')} />;
}

interface RevisionFormProps {
  question: Question;
  /** Absent while no later revision is known. */
  onLoadLatest?: () => void;
}

function RevisionForm({ question, onLoadLatest }: RevisionFormProps): ReactElement {
  const { t } = useTranslation();
  const editQuestion = useEditQuestion(question);
  const { stem, options, correctIndex, explanation, concept } = question;
  const isStale = editQuestion.errorCode === 'question_changed';
  return (
    <QuestionForm
      title={t('review.editor.title')}
      childId={question.childId}
      subjectId={question.subjectId}
      initialContent={{ stem, options, correctIndex, explanation, concept }}
      save={editQuestion}
      optionsNote={question.revision > 0 && <AnswerKeyNotice question={question} />}
      outro={
        <SourceExcerpt
          pageNumber={question.sourcePage}
          excerpt={question.sourceExcerpt}
          surface="card"
        />
      }
      recoveryButton={
        isStale && onLoadLatest ? (
          <Button label={t('review.editor.loadLatest')} icon="refresh" onPress={onLoadLatest} />
        ) : undefined
      }
    />
  );
}

export function EditQuestionScreen({ route }: ParentScreenProps<'EditQuestion'>): ReactElement {
  const { t } = useTranslation();
  const latest = useQuestion(route.params.childId, route.params.questionId);
  // The form keeps the revision that it opened, so a change elsewhere never replaces typed text.
  const [question, setQuestion] = useState<Question | null>(null);
  if (question === null && latest.data) setQuestion(latest.data);

  if (question === null) {
    const header = <ScreenHeader title={t('review.editor.title')} leadingAction="close" />;
    return <PendingScreen liveData={latest} header={header} skeletonHeights={[96, 200, 96]} />;
  }
  const latestQuestion = latest.data ?? question;
  const hasLaterRevision = latestQuestion.revision > question.revision;
  return (
    <RevisionForm
      key={question.revision}
      question={question}
      onLoadLatest={hasLaterRevision ? () => setQuestion(latestQuestion) : undefined}
    />
  );
}
