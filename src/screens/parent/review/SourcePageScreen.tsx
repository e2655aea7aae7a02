import type { Question } from '@pagesprout/domain/question';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { PendingScreen } from '../../../components/PendingScreen';
import { HighlightedText } from '../../../components/review/HighlightedText';
import { ZoomablePage } from '../../../components/review/ZoomablePage';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../config/layout';
import { useQuestion } from '../../../hooks/review/useQuestions';
import { useSourcePage } from '../../../hooks/review/useSources';
import type { ParentScreenProps } from '../../../navigation/parentStack';

const SKELETON_HEIGHTS = [480];

interface SourcePageProps {
  question: Question;
  onRetry: () => void;
}

function SourcePage({ question, onRetry }: SourcePageProps): ReactElement {
  const { t } = useTranslation();
  const { childId, materialId, sourcePage, sourceExcerpt, sourceBounds } = question;
  const page = useSourcePage(childId, materialId, sourcePage);
  const [hasImageFailed, setHasImageFailed] = useState(false);
  const header = <ScreenHeader title={t('review.card.page', { page: sourcePage })} />;

  if (page.status !== 'ready') {
    return <PendingScreen liveData={page} header={header} skeletonHeights={SKELETON_HEIGHTS} />;
  }

  const { text, image } = page.data;
  if (image && !hasImageFailed) {
    const caption = sourceBounds.length === 0 && (
      <Text variant="secondary" numberOfLines={4}>
        {t('review.page.lookFor', { excerpt: sourceExcerpt })}
      </Text>
    );
    return (
      <Screen header={header} isScrollable={false} footer={caption}>
        <ZoomablePage
          {...image}
          highlights={sourceBounds}
          label={t('review.page.image', { excerpt: sourceExcerpt })}
          onError={() => setHasImageFailed(true)}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {hasImageFailed && (
        <>
          <Notice
            message={t('review.page.imageFailed')}
            tone="attention"
            icon="cloud-offline"
            isAlert
          />
          <Button
            label={t('common.retry')}
            icon="refresh"
            variant="outline"
            size="compact"
            onPress={onRetry}
          />
        </>
      )}
      <Text variant="secondary" color="secondary">
        {t('review.page.textOnly')}
      </Text>
      <Card style={styles.text}>
        {text.split('\n').map((line, index) => (
          <HighlightedText key={index} text={line} phrase={sourceExcerpt} />
        ))}
      </Card>
    </Screen>
  );
}

/** The original page of a question, or the page's text when no image of it can be shown. */
export function SourcePageScreen({ route }: ParentScreenProps<'SourcePage'>): ReactElement {
  const question = useQuestion(route.params.childId, route.params.questionId);
  // A retry starts afresh, because the image's link may have expired.
  const [retryCount, setRetryCount] = useState(0);
  if (question.status !== 'ready') {
    return <PendingScreen liveData={question} skeletonHeights={SKELETON_HEIGHTS} />;
  }
  return (
    <SourcePage
      key={retryCount}
      question={question.data}
      onRetry={() => setRetryCount(retryCount + 1)}
    />
  );
}

const styles = StyleSheet.create({
  text: { gap: SPACING.sm },
});
