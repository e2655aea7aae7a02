import type { Bounds } from '@pagesprout/domain/bounds';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../../config/layout';

const MAX_SCALE = 5;
const READING_SCALE = 2.5;
/** The share of the viewport's width that the highlights fill at first. */
const HIGHLIGHT_WIDTH_FRACTION = 0.9;

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the offset of the page's centre from the viewport's, in points. */
type Transform = { scale: number; x: number; y: number };

/** Returns `transform` limited so that the page cannot be dragged out of the viewport. */
function constrainTransform({ scale, x, y }: Transform, viewport: Size, page: Size): Transform {
  'worklet';
  const maxX = Math.max(0, (page.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (page.height * scale - viewport.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Returns the rectangle around `highlights`, or the whole page when there are none. */
function getFocus(highlights: Bounds[]): Bounds {
  if (highlights.length === 0) return { x: 0, y: 0, width: 1, height: 1 };
  const left = Math.min(...highlights.map(({ x }) => x));
  const right = Math.max(...highlights.map(({ x, width }) => x + width));
  const top = Math.min(...highlights.map(({ y }) => y));
  const bottom = Math.max(...highlights.map(({ y, height }) => y + height));
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Returns the transform that centres `focus` at `scale`, before it is constrained. */
function centerFocus(focus: Bounds, page: Size, scale: number): Transform {
  const x = (0.5 - focus.x - focus.width / 2) * page.width * scale;
  const y = (0.5 - focus.y - focus.height / 2) * page.height * scale;
  return { scale, x, y };
}

function getInitialTransform(viewport: Size, page: Size, focus: Bounds): Transform {
  const fittingScale = Math.min(
    (HIGHLIGHT_WIDTH_FRACTION * viewport.width) / (focus.width * page.width),
    viewport.height / (focus.height * page.height),
  );
  const scale = clamp(fittingScale, 1, READING_SCALE);
  return constrainTransform(centerFocus(focus, page, scale), viewport, page);
}

interface PageZoom {
  gesture: ComposedGesture;
  pageStyle: AnimatedStyle<ViewStyle>;
  /** Zooms about the highlights, or about the nearest visible point. */
  zoomBy: (factor: number) => void;
}

/** Zooms and pans a page that is centred in `viewport`, starting at its `highlights`. */
export function usePageZoom(viewport: Size, page: Size, highlights: Bounds[]): PageZoom {
  const focus = getFocus(highlights);
  const transform = useSharedValue(getInitialTransform(viewport, page, focus));

  /** Returns the transform that keeps the viewport's point (`focalX`, `focalY`) still. */
  function getZoomedTransform(factor: number, focalX: number, focalY: number): Transform {
    'worklet';
    const current = transform.get();
    const scale = clamp(current.scale * factor, 1, MAX_SCALE);
    const ratio = scale / current.scale;
    const x = current.x * ratio + (focalX - viewport.width / 2) * (1 - ratio);
    const y = current.y * ratio + (focalY - viewport.height / 2) * (1 - ratio);
    return constrainTransform({ scale, x, y }, viewport, page);
  }

  function animateZoom(factor: number, focalX: number, focalY: number): void {
    'worklet';
    const target = getZoomedTransform(factor, focalX, focalY);
    transform.set(withTiming(target, { duration: MOTION_DURATION_MS.medium }));
  }

  function zoomBy(factor: number): void {
    const current = transform.get();
    const centered = centerFocus(focus, page, current.scale);
    const focalX = clamp(viewport.width / 2 + current.x - centered.x, 0, viewport.width);
    const focalY = clamp(viewport.height / 2 + current.y - centered.y, 0, viewport.height);
    animateZoom(factor, focalX, focalY);
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(getZoomedTransform(scaleChange, focalX, focalY));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(constrainTransform({ scale, x: x + changeX, y: y + changeY }, viewport, page));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const { scale } = transform.get();
      animateZoom(scale > 1 ? 1 / MAX_SCALE : READING_SCALE, x, y);
    });

  const pageStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    pageStyle,
    zoomBy,
  };
}
