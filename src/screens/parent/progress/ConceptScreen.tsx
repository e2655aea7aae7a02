import type { Child } from '@pagesprout/domain/child';
import { getConceptGroup } from '@pagesprout/domain/progress';
import type { ConceptMastery } from '@pagesprout/domain/progressEntities';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { PendingScreen } from '../../../components/PendingScreen';
import { AccuracySummary } from '../../../components/progress/AccuracySummary';
import { CONCEPT_APPEARANCE } from '../../../components/progress/conceptAppearance';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import { useConceptDetails } from '../../../hooks/progress/useConcepts';
import { useChild } from '../../../hooks/useChildren';
import { combineLiveData } from '../../../hooks/useLiveData';
import type { ParentNavigation, ParentScreenProps } from '../../../navigation/parentStack';
import { AnsweredQuestionCard } from './AnsweredQuestionCard';

interface ConceptOverviewProps {
  child: Child;
  concept: ConceptMastery;
}

function ConceptOverview({ child, concept }: ConceptOverviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ParentNavigation>();
  const { childId, subjectId, unseenCount } = concept;
  const group = getConceptGroup(concept);
  return (
    <>
      <Card>
        <Badge {...CONCEPT_APPEARANCE[group]} label={t(`progress.groups.${group}`)} />
        <Text variant="heading" role="heading">
          {concept.concept}
        </Text>
        <AccuracySummary counts={concept} tone={CONCEPT_APPEARANCE[group].tone} />
        <Text variant="secondary" color="secondary">
          {t(`progress.rules.${group}`)}
        </Text>
      </Card>
      {unseenCount === 0 && (
        <Card isPadded={false}>
          <ListRow
            leading={<IconTile icon="camera" />}
            title={t('progress.concept.exhaustedTitle')}
            subtitle={t('progress.concept.exhaustedMessage', { name: child.name })}
            onPress={() => navigation.navigate('UploadMaterial', { childId, subjectId })}
            testID="concept-add-material"
          />
        </Card>
      )}
    </>
  );
}

export function ConceptScreen({ route }: ParentScreenProps<'Concept'>): ReactElement {
  const { t } = useTranslation();
  const { childId, conceptId } = route.params;
  const liveData = combineLiveData({
    child: useChild(childId),
    details: useConceptDetails(childId, conceptId),
  });
  if (liveData.status !== 'ready') {
    return <PendingScreen liveData={liveData} skeletonHeights={[200, 160, 160]} />;
  }

  const { child, details } = liveData.data;
  const { concept, summaries } = details;
  return (
    <Screen header={<ScreenHeader title={child.name} />} testID="concept-screen">
      {concept.state === 'new' ? (
        <EmptyState
          mood="think"
          title={t('progress.concept.noAnswers')}
          message={t('progress.concept.noAnswersMessage')}
        />
      ) : (
        <>
          <ConceptOverview child={child} concept={concept} />
          <SectionHeading title={t('progress.concept.questions')} />
          {summaries.items.map((summary) => (
            <AnsweredQuestionCard key={summary.id} child={child} summary={summary} />
          ))}
          {summaries.hasMore && (
            <Button label={t('progress.showMore')} variant="text" onPress={summaries.loadMore} />
          )}
        </>
      )}
    </Screen>
  );
}
