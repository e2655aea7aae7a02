import type { Material } from '@pagesprout/domain/material';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { MOTION_DURATION_MS, SPACING } from '../../config/layout';
import { useColors } from '../../config/theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ProgressRing } from '../ProgressRing';
import { Text } from '../Text';

const STEPS = ['uploaded', 'reading', 'writing', 'ready'] as const;
const MARKER_SIZE = 28;
const RING_SIZE = 24;

type StepState = 'done' | 'active' | 'waiting';

function getStepState(index: number, activeIndex: number): StepState {
  if (index === activeIndex) return 'active';
  return index < activeIndex ? 'done' : 'waiting';
}

function StepMarker({ state, fraction }: { state: StepState; fraction: number }): ReactElement {
  const colors = useColors();
  if (state === 'done') {
    return (
      <Animated.View entering={ZoomIn.duration(MOTION_DURATION_MS.medium)}>
        <Icon name="checkmark-circle" size={MARKER_SIZE} color="correct" />
      </Animated.View>
    );
  }
  if (state === 'waiting') return <ProgressRing fraction={0} size={RING_SIZE} strokeWidth={2} />;
  if (fraction === 0) return <ActivityIndicator color={colors.tones.primary.foreground} />;
  return <ProgressRing fraction={fraction} size={RING_SIZE} strokeWidth={3.5} tone="primary" />;
}

/** The steps from upload to review of a material that is being processed. */
export function StepChecklist({ material }: { material: Material }): ReactElement {
  const { t } = useTranslation();
  const { progress, pages: pageCount } = material;
  const activeIndex = STEPS.indexOf(progress?.stage ?? 'reading');
  const completedPageCount = progress?.stage === 'reading' ? progress.completedPageCount : 0;
  const readingDetail = progress
    ? t('materials.upload.pagePosition', {
        number: Math.min(completedPageCount + 1, pageCount),
        count: pageCount,
      })
    : t('materials.status.queued');

  return (
    <Card style={styles.card}>
      {STEPS.map((step, index) => {
        const state = getStepState(index, activeIndex);
        const label = t(`materials.status.steps.${step}`);
        const detail = step === 'reading' && state === 'active' ? readingDetail : null;
        return (
          <View
            key={step}
            accessible
            aria-label={`${label}, ${detail ?? t(`materials.status.stepStates.${state}`)}`}
            style={styles.step}
          >
            <View style={styles.marker}>
              <StepMarker state={state} fraction={completedPageCount / pageCount} />
            </View>
            <View style={styles.text}>
              <Text
                weight={state === 'active' ? 'semibold' : 'medium'}
                color={state === 'waiting' ? 'secondary' : 'text'}
              >
                {label}
              </Text>
              {detail && (
                <Text variant="caption" color="secondary">
                  {detail}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 44 },
  marker: { width: MARKER_SIZE, alignItems: 'center' },
  text: { flex: 1 },
});
