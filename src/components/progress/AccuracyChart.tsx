import type { ChartDay } from '@pagesprout/domain/progressChart';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';

import { BRAND_COLORS } from '../../config/colors';
import { SPACING } from '../../config/layout';
import { useColors } from '../../config/theme';
import { formatDate } from '../../lib/dates';
import { Text } from '../Text';

const PLOT_HEIGHT = 96;
/** Leaves room for half of an axis label above and below the plot. */
const PLOT_MARGIN = 9;
const BASELINE_Y = PLOT_MARGIN + PLOT_HEIGHT;
const CHART_HEIGHT = BASELINE_Y + PLOT_MARGIN;
const AXIS_WIDTH = 42;
const MAX_LABEL_SCALE = 1.2;
/** Keeps a day of 0% distinct from a day with no attempts. */
const MIN_BAR_HEIGHT = 4;
const BAR_WIDTH_FRACTION = 0.62;
const GRID_PERCENTS = [100, 50, 0];

function formatDayKey(dayKey: string): string {
  return formatDate(parseISO(dayKey), parseISO(dayKey));
}

function AxisLabel({ label }: { label: string }): ReactElement {
  return (
    <Text variant="caption" color="secondary" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
      {label}
    </Text>
  );
}

function DayBar({ days, index }: { days: ChartDay[]; index: number }): ReactElement {
  const colors = useColors();
  const accuracyPercent = days[index]?.accuracyPercent ?? null;
  const slotWidth = 100 / days.length;
  const centerX = (index + 0.5) * slotWidth;
  if (accuracyPercent === null) {
    return <Circle cx={`${centerX}%`} cy={BASELINE_Y - 5} r={2} fill={colors.inputBorder} />;
  }

  const width = slotWidth * BAR_WIDTH_FRACTION;
  const height = Math.max(MIN_BAR_HEIGHT, (PLOT_HEIGHT * accuracyPercent) / 100);
  return (
    <Rect
      x={`${centerX - width / 2}%`}
      y={BASELINE_Y - height}
      width={`${width}%`}
      height={height}
      rx={Math.min(4, height / 2)}
      fill={index === days.length - 1 ? colors.tones.green.foreground : BRAND_COLORS.green}
    />
  );
}

/** A bar for each day's first-attempt accuracy, oldest first. Screen readers get the figures. */
export function AccuracyChart({ days }: { days: ChartDay[] }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const dayDescriptions = days.flatMap(({ dayKey, accuracyPercent: percent }) =>
    percent === null ? [] : t('progress.chart.day', { date: formatDayKey(dayKey), percent }),
  );
  const isEmpty = dayDescriptions.length === 0;
  const description = isEmpty
    ? t('progress.chart.noDays')
    : t('progress.chart.description', { days: dayDescriptions.join(' ') });

  return (
    <View accessible role="img" aria-label={description} testID="progress-chart">
      <View style={styles.chart}>
        <View style={styles.percentAxis}>
          {GRID_PERCENTS.map((percent) => (
            <AxisLabel key={percent} label={t('progress.accuracy.percent', { percent })} />
          ))}
        </View>
        <View style={styles.plot}>
          <Svg width="100%" height={CHART_HEIGHT}>
            {GRID_PERCENTS.map((percent) => {
              const y = BASELINE_Y - (PLOT_HEIGHT * percent) / 100;
              return <Line key={percent} x1={0} x2="100%" y1={y} y2={y} stroke={colors.border} />;
            })}
            {days.map(({ dayKey }, index) => (
              <DayBar key={dayKey} days={days} index={index} />
            ))}
          </Svg>
          {isEmpty && (
            <Text variant="caption" color="secondary" isCentered style={styles.emptyMessage}>
              {description}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.dayAxis}>
        <AxisLabel label={days[0] ? formatDayKey(days[0].dayKey) : ''} />
        <AxisLabel label={t('progress.chart.today')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  percentAxis: { width: AXIS_WIDTH, justifyContent: 'space-between' },
  plot: { flex: 1 },
  emptyMessage: { position: 'absolute', top: SPACING.xxl, start: 0, end: 0 },
  dayAxis: { flexDirection: 'row', justifyContent: 'space-between', marginStart: AXIS_WIDTH },
});
