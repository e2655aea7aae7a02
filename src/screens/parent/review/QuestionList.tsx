import type { Child } from '@pagesprout/domain/child';
import type { Question } from '@pagesprout/domain/question';
import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { type CardAction, QuestionCard } from '../../../components/review/QuestionCard';
import { RejectSheet } from '../../../components/review/RejectSheet';
import { CARD_GAP, MOTION_DURATION_MS, SCREEN_PADDING } from '../../../config/layout';
import { useMaterial } from '../../../hooks/materials/useMaterials';
import { useDoubleTapGuard } from '../../../hooks/review/useDoubleTapGuard';
import { useSubmitVerdict } from '../../../hooks/review/useSubmitVerdict';
import type { ParentNavigation } from '../../../navigation/parentStack';
import type { Verdict } from '../../../services/review/reviewService';

/** Lets the last card's buttons scroll clear of the toast. */
const TOAST_CLEARANCE = 72;
const SLIDE_DISTANCE = 48;

interface QuestionRowProps {
  question: Question;
  childName: string;
  onAction: (action: CardAction, question: Question) => void;
}

const QuestionRow = memo(function QuestionRow({ question, childName, onAction }: QuestionRowProps) {
  const material = useMaterial(question.childId, question.materialId);
  return (
    <View style={styles.row}>
      <QuestionCard
        question={question}
        childName={childName}
        materialTitle={material.data?.title}
        onAction={(action) => onAction(action, question)}
      />
    </View>
  );
});

interface QuestionListProps {
  child: Child;
  questions: Question[];
  header: ReactElement | null;
  onEndReached: () => void;
}

export function QuestionList({
  child,
  questions,
  header,
  onEndReached,
}: QuestionListProps): ReactElement {
  const navigation = useNavigation<ParentNavigation>();
  const submitVerdict = useSubmitVerdict(child.id);
  const { recordTap, isSecondTap } = useDoubleTapGuard();
  const listRef = useRef<FlashListRef<Question>>(null);
  const [rejectedQuestion, setRejectedQuestion] = useState<Question | null>(null);
  // FlashList stays blank once it has measured its cards at no size, so it then starts afresh.
  const [isCollapsed, setIsCollapsed] = useState(false);
  const slideOffset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: slideOffset.get() }] }));

  const applyVerdict = useCallback(
    (question: Question, verdict: Verdict) => {
      const index = listRef.current?.props.data?.indexOf(question) ?? -1;
      const layout = index === -1 ? undefined : listRef.current?.getLayout(index);
      if (!submitVerdict(question, verdict)) return;
      recordTap();
      // The next card takes this one's offset, so that is where the list scrolls to.
      if (layout) listRef.current?.scrollToOffset({ offset: layout.y, skipFirstItemOffset: false });
      slideOffset.set(SLIDE_DISTANCE);
      slideOffset.set(withTiming(0, { duration: MOTION_DURATION_MS.medium }));
    },
    [recordTap, slideOffset, submitVerdict],
  );

  const handleAction = useCallback(
    (action: CardAction, question: Question) => {
      if (isSecondTap()) return;
      const { childId, id: questionId } = question;
      switch (action) {
        case 'approve':
          return applyVerdict(question, { status: 'approved', rejectReason: null });
        case 'return':
          return applyVerdict(question, { status: 'pending', rejectReason: null });
        case 'reject':
          return setRejectedQuestion(question);
        case 'edit':
          return navigation.navigate('EditQuestion', { childId, questionId });
        case 'viewPage':
          return navigation.navigate('SourcePage', { childId, questionId });
      }
    },
    [applyVerdict, isSecondTap, navigation],
  );

  return (
    <Animated.View
      style={[styles.list, slideStyle]}
      onLayout={({ nativeEvent }) => setIsCollapsed(nativeEvent.layout.width === 0)}
    >
      <FlashList
        key={String(isCollapsed)}
        ref={listRef}
        data={questions}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <QuestionRow question={item} childName={child.name} onAction={handleAction} />
        )}
        ListHeaderComponent={header && <View style={styles.row}>{header}</View>}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
        // A pooled cell can stay on top of the card that replaces a removed one.
        maxItemsInRecyclePool={0}
        onEndReached={onEndReached}
        testID="review-list"
      />
      {rejectedQuestion && (
        <RejectSheet
          stem={rejectedQuestion.stem}
          onReject={(rejectReason) => {
            if (isSecondTap()) return;
            setRejectedQuestion(null);
            applyVerdict(rejectedQuestion, { status: 'rejected', rejectReason });
          }}
          onClose={() => setRejectedQuestion(null)}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: TOAST_CLEARANCE },
  row: { paddingHorizontal: SCREEN_PADDING, paddingBottom: CARD_GAP },
});
