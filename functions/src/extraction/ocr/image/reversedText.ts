import { getArea, getHeight, getWidth } from '../../geometry';
import { findComponents, getCoverage, mergeComponents, type Component } from './components';
import {
  averageBlocks,
  BLOCK_SIZE,
  dilateImage,
  erodeImage,
  getLevelQuantile,
  invertImage,
} from './filters';
import { createGreyImage, type RawGreyImage } from './greyImage';
import { clamp, getMedian, getQuantile } from '../../statistics';

/** A block is dark when it is below this fraction of the paper level. */
const MAX_PANEL_FRACTION = 0.6;

const MIN_LETTER_COUNT = 3;
const MAX_PANEL_COUNT = 24;
/** In blocks. */
const COUNTER_RADIUS = 5;
const MAX_LETTER_SIDE = 32;
/** Shares of a panel's bounding box. */
const MIN_SOLID_SHARE = 0.55;
const MAX_LETTER_SHARE = 0.12;
const MIN_TEXT_SHARE = 0.015;

function getLevels({ pixels, width }: RawGreyImage, { runs }: Component): number[] {
  return runs.flatMap(({ y, start, end }) => [
    ...pixels.subarray(y * width + start, y * width + end),
  ]);
}

function isSolidPanel(component: Component, blocks: RawGreyImage): boolean {
  const minSide = Math.max(blocks.width, blocks.height) / 100;
  const sides = [getWidth(component), getHeight(component)];
  return (
    Math.min(...sides) > minSide &&
    Math.max(...sides) > 4 * minSide &&
    getCoverage(component) > MIN_SOLID_SHARE
  );
}

/** Returns `panel` together with its light letters, or undefined when it has none. */
function findBanner(
  blocks: RawGreyImage,
  panel: Component,
  lightAreas: readonly Component[],
): Component | undefined {
  const letters = lightAreas.filter(
    (area) =>
      area.left > panel.left &&
      area.right < panel.right &&
      area.top > panel.top &&
      area.bottom < panel.bottom &&
      area.area < MAX_LETTER_SHARE * getArea(panel) &&
      Math.min(getWidth(area), getHeight(area)) < MAX_LETTER_SIDE,
  );
  const tallLetters = letters.filter((letter) => getHeight(letter) >= 3);
  if (tallLetters.length < MIN_LETTER_COUNT) return undefined;
  const text = mergeComponents(letters);
  if (text.area < MIN_TEXT_SHARE * getArea(panel)) return undefined;
  // A shadow that merges with a dark table is neither even nor much darker than its light spots.
  const panelLevels = getLevels(blocks, panel);
  const [darkLevel, panelLevel] = [getQuantile(panelLevels, 0.05), getQuantile(panelLevels, 0.7)];
  const contrast = getMedian(getLevels(blocks, text)) - panelLevel;
  return contrast > 0.7 * panelLevel && contrast > 3 * (panelLevel - darkLevel)
    ? mergeComponents([panel, ...letters])
    : undefined;
}

/** Paints `banner` as dark text on paper. Its rim is painted blank, so that it leaves no outline. */
function repaintBanner(
  source: RawGreyImage,
  target: RawGreyImage,
  interior: RawGreyImage,
  banner: Component,
  panelLevel: number,
  paperLevel: number,
): void {
  for (
    let y = Math.max(0, banner.top - 1) * BLOCK_SIZE;
    y < Math.min(interior.height, banner.bottom + 1) * BLOCK_SIZE;
    y++
  ) {
    for (
      let x = Math.max(0, banner.left - 1) * BLOCK_SIZE;
      x < Math.min(interior.width, banner.right + 1) * BLOCK_SIZE;
      x++
    ) {
      const depth =
        interior.pixels[Math.floor(y / BLOCK_SIZE) * interior.width + Math.floor(x / BLOCK_SIZE)]!;
      const lightness =
        (source.pixels[y * source.width + x]! - panelLevel) / (paperLevel - panelLevel);
      if (depth > 0)
        target.pixels[y * source.width + x] =
          paperLevel * (depth === 1 ? 1 : 1 - clamp(lightness, 0, 1));
    }
  }
}

/** Returns a map of blocks that is 2 inside `banner`, 1 on its rim and 0 elsewhere. */
function mapInterior(banner: Component, { width, height }: RawGreyImage): RawGreyImage {
  const mask = createGreyImage(width, height);
  for (const { y, start, end } of banner.runs)
    mask.pixels.fill(1, y * width + start, y * width + end);
  // Dilation also covers the counters of the letters, which belong to neither panel nor letter.
  const covered = dilateImage(mask, COUNTER_RADIUS);
  const [outer, inner] = [
    erodeImage(covered, COUNTER_RADIUS - 1),
    erodeImage(covered, COUNTER_RADIUS + 1),
  ];
  return {
    width,
    height,
    pixels: outer.pixels.map((value, index) => value + inner.pixels[index]!),
  };
}

/** Returns `image` with the light text of its dark banners turned into dark text on paper. */
export function invertReversedText(image: RawGreyImage): RawGreyImage {
  const blocks = averageBlocks(image);
  const paperLevel = getLevelQuantile(blocks, 0.95);
  // A blackboard or a dark-mode screenshot: dark nearly everywhere, with a few bright strokes.
  if (getLevelQuantile(blocks, 0.88) < 90 && getLevelQuantile(image, 0.999) > 190)
    return invertImage(image);
  const minLightLevel = Math.round(MAX_PANEL_FRACTION * paperLevel);
  const panels = findComponents(invertImage(blocks), 256 - minLightLevel).filter((component) =>
    isSolidPanel(component, blocks),
  );
  if (panels.length === 0) return image;

  const lightAreas = findComponents(blocks, minLightLevel);
  const result = { ...image, pixels: new Uint8Array(image.pixels) };
  for (const panel of panels.slice(0, MAX_PANEL_COUNT)) {
    const banner = findBanner(blocks, panel, lightAreas);
    if (banner)
      repaintBanner(
        image,
        result,
        mapInterior(banner, blocks),
        banner,
        getMedian(getLevels(blocks, panel)),
        paperLevel,
      );
  }
  return result;
}
