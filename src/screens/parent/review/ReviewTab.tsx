import { sumSubjectTotals } from '@pagesprout/domain/subject';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChildTabScreen } from '../../../components/family/ChildTabScreen';
import { LiveContent } from '../../../components/LiveContent';
import { FlagBanner } from '../../../components/review/FlagBanner';
import { Text } from '../../../components/Text';
import { MIN_TOUCH_SIZE, SCREEN_PADDING, SPACING } from '../../../config/layout';
import { getListTotal, useQuestionFilter } from '../../../hooks/review/useQuestionFilter';
import { formatQuestionCount, useQuestions } from '../../../hooks/review/useQuestions';
import type { ChildTabProps } from '../../../navigation/childTabs';
import { ApproveAllButton } from './ApproveAllButton';
import { EmptyQuestionList } from './EmptyQuestionList';
import { QuestionList } from './QuestionList';
import { ReviewFilters } from './ReviewFilters';

export function ReviewTab({ child, subjects, route }: ChildTabProps<'Review'>): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useQuestionFilter(route.params, subjects);
  const questions = useQuestions(child.id, filter);
  const totals = sumSubjectTotals(
    subjects.filter(({ id }) => filter.subjectId === null || id === filter.subjectId),
  );
  const page = questions.data?.items.length ? questions.data : null;

  const flagBanner =
    filter.list === 'pending' && totals.flaggedCount > 0 ? (
      <FlagBanner
        childName={child.name}
        flaggedCount={totals.flaggedCount}
        onPress={() => setFilter({ ...filter, list: 'flagged', materialId: null })}
      />
    ) : null;

  return (
    <ChildTabScreen child={child} isScrollable={false} testID="review-screen">
      <View style={styles.toolbar}>
        <ReviewFilters
          childId={child.id}
          subjects={subjects}
          totals={totals}
          filter={filter}
          onChange={setFilter}
        />
        <View style={[styles.summary, page && styles.filledSummary]}>
          {page && (
            <Text variant="secondary" color="secondary" testID="review-count">
              {t(`review.counts.${filter.list}`, {
                amount: formatQuestionCount(page, getListTotal(totals, filter)),
              })}
            </Text>
          )}
          <ApproveAllButton
            child={child}
            filter={filter}
            isVisible={page !== null && filter.list === 'pending'}
          />
        </View>
      </View>
      {page ? (
        <QuestionList
          child={child}
          questions={page.items}
          header={flagBanner}
          onEndReached={page.loadMore}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.placeholder}>
          {flagBanner}
          <LiveContent liveData={questions} skeletonHeights={[380, 380]}>
            {() => (
              <EmptyQuestionList
                child={child}
                subjects={subjects}
                filter={filter}
                onChangeFilter={setFilter}
              />
            )}
          </LiveContent>
        </ScrollView>
      )}
    </ChildTabScreen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.sm },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  filledSummary: { minHeight: MIN_TOUCH_SIZE, paddingTop: SPACING.xs },
  placeholder: { flexGrow: 1, gap: SPACING.md, padding: SCREEN_PADDING },
});
