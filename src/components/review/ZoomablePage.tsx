import type { Bounds } from '@pagesprout/domain/bounds';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { BRAND_COLORS } from '../../config/colors';
import { RADII, SPACING } from '../../config/layout';
import { applyOpacity, createThemedStyles } from '../../config/theme';
import { type Size, usePageZoom } from '../../hooks/review/usePageZoom';
import { IconButton } from '../IconButton';

const ZOOM_STEP = 1.6;
const HIGHLIGHT_PADDING = 1.5;

interface ZoomablePageProps {
  url: string;
  aspectRatio: number;
  highlights: Bounds[];
  /** Read by screen readers. */
  label: string;
  onError: () => void;
}

function MeasuredPage({
  url,
  aspectRatio,
  highlights,
  label,
  onError,
  viewport,
}: ZoomablePageProps & { viewport: Size }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  const page = { width, height: width / aspectRatio };
  const { gesture, pageStyle, zoomBy } = usePageZoom(viewport, page, highlights);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View style={styles.canvas} collapsable={false}>
          <Animated.View style={[styles.page, page, pageStyle]}>
            <ActivityIndicator color={BRAND_COLORS.navy} aria-hidden />
            <Image
              source={url}
              accessible
              accessibilityLabel={label}
              // The full resolution is needed for zooming, and a child's work stays off the disk.
              allowDownscaling={false}
              cachePolicy="memory"
              onError={onError}
              style={StyleSheet.absoluteFill}
            />
            {highlights.map((bounds, index) => (
              <View
                key={index}
                testID="page-highlight"
                style={[
                  styles.highlight,
                  {
                    left: bounds.x * page.width - HIGHLIGHT_PADDING,
                    top: bounds.y * page.height - HIGHLIGHT_PADDING,
                    width: bounds.width * page.width + 2 * HIGHLIGHT_PADDING,
                    height: bounds.height * page.height + 2 * HIGHLIGHT_PADDING,
                  },
                ]}
              />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          label={t('review.page.zoomOut')}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton icon="add" label={t('review.page.zoomIn')} onPress={() => zoomBy(ZOOM_STEP)} />
      </View>
    </>
  );
}

/** A page image that opens zoomed to its highlights, with pinch, drag and double tap. */
export function ZoomablePage(pageProps: ZoomablePageProps): ReactElement {
  const styles = useStyles();
  const [viewport, setViewport] = useState<Size | null>(null);
  return (
    <View
      style={styles.viewport}
      onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
      testID="page-viewport"
    >
      {viewport && viewport.width > 0 && <MeasuredPage {...pageProps} viewport={viewport} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.tones.neutral.tint },
  canvas: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  page: { justifyContent: 'center', backgroundColor: BRAND_COLORS.paper },
  highlight: {
    position: 'absolute',
    borderRadius: 2,
    backgroundColor: applyOpacity(BRAND_COLORS.amber, 0.3),
  },
  controls: {
    position: 'absolute',
    end: SPACING.md,
    bottom: SPACING.md,
    flexDirection: 'row',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
}));
