import type { Citation } from '@pagesprout/domain/contracts/review';
import type { Material } from '@pagesprout/domain/material';
import { type ReactElement, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PendingScreen } from '../../../components/PendingScreen';
import { SentencePicker } from '../../../components/review/SentencePicker';
import { SourceExcerpt } from '../../../components/review/SourceExcerpt';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useMaterial } from '../../../hooks/materials/useMaterials';
import { useSentences, useWriteQuestion } from '../../../hooks/review/useSources';
import { combineLiveData } from '../../../hooks/useLiveData';
import type { ParentScreenProps } from '../../../navigation/parentStack';
import { QuestionForm } from './QuestionForm';

interface ChosenSentence {
  material: Material;
  citation: Citation;
}

function NewQuestionForm({
  material,
  citation,
  onChangeSentence,
}: ChosenSentence & { onChangeSentence: () => void }): ReactElement {
  const { t } = useTranslation();
  const writeQuestion = useWriteQuestion(material.childId, material.id, citation);
  return (
    <QuestionForm
      title={t('review.write.title')}
      childId={material.childId}
      subjectId={material.subjectId}
      initialContent={{
        stem: '',
        options: ['', ''],
        correctIndex: -1,
        explanation: '',
        concept: '',
      }}
      save={writeQuestion}
      intro={<CitedSentence material={material} citation={citation} onChange={onChangeSentence} />}
    />
  );
}

/** The sentence can be changed only while the form is blank, so that no typed text is lost. */
function CitedSentence({
  material,
  citation,
  onChange,
}: ChosenSentence & { onChange: () => void }): ReactElement {
  const { t } = useTranslation();
  const { isDirty } = useFormState();
  return (
    <SourceExcerpt
      materialTitle={material.title}
      pageNumber={citation.sourcePage}
      excerpt={citation.sourceExcerpt}
      surface="card"
      action={isDirty ? undefined : { label: t('review.write.changeSentence'), onPress: onChange }}
    />
  );
}

export function WriteQuestionScreen({
  route,
  navigation,
}: ParentScreenProps<'WriteQuestion'>): ReactElement {
  const { t } = useTranslation();
  const { childId, materialId } = route.params;
  const [chosenSentence, setChosenSentence] = useState<ChosenSentence | null>(null);
  const liveData = combineLiveData({
    material: useMaterial(childId, materialId),
    sentences: useSentences(childId, materialId),
  });
  const header = <ScreenHeader title={t('review.write.title')} leadingAction="close" />;

  if (chosenSentence) {
    return <NewQuestionForm {...chosenSentence} onChangeSentence={() => setChosenSentence(null)} />;
  }
  if (liveData.status !== 'ready') return <PendingScreen liveData={liveData} header={header} />;

  const { material, sentences } = liveData.data;
  const isAtLimit = sentences.remainingCount <= 0;
  if (isAtLimit || sentences.citations.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          mood="think"
          title={t(isAtLimit ? 'review.write.limitTitle' : 'review.write.noText')}
          message={t(isAtLimit ? 'errors.written_limit_reached' : 'review.write.noTextMessage')}
        >
          <Button label={t('common.done')} variant="outline" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <SentencePicker
        citations={sentences.citations}
        onChoose={(citation) => setChosenSentence({ material, citation })}
      />
    </Screen>
  );
}
