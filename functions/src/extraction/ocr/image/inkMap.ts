import { sortBy } from '../../sequences';
import { connectRuns, findComponents, findRuns, getPeakLevel, type Component } from './components';
import { averageBlocks, BLOCK_SIZE, dilateImage, erodeImage, getLevelQuantile } from './filters';
import { createGreyImage, toGreyImage, toSharp, type RawGreyImage } from './greyImage';
import { clamp, getMedian, getQuantile } from '../../statistics';

/** A page with its lighting removed: 0 is paper and 255 is black ink. */
export interface InkMap extends RawGreyImage {
  /** The lowest level that counts as ink rather than as noise or show-through. */
  minInkLevel: number;
}

/** Dark areas wider than this fraction of the long side are shadow or background, not ink. */
const MAX_STROKE_FRACTION = 0.016;
/** Limits the gain in dark areas, whose noise would otherwise become ink. */
const MAX_SHADOW_GAIN = 4;
/** The standard deviation of noise, as a fraction of the paper level, above which it is smoothed. */
const MAX_RELATIVE_NOISE = 0.02;
const MIN_INK_LEVEL = 28;
const EDGE_SAMPLE_COUNT = 300;
/** Leaves room for the overshoot of sharpening, which would otherwise clip. */
const SHARPENED_GAIN = 0.8;
/** The edge of a stroke lies at this fraction of the level of its middle. */
const EDGE_FRACTION = 0.53;

/** Estimates the standard deviation of sensor noise from differences between nearby pixels. */
function estimateNoise({ pixels }: RawGreyImage): number {
  const differences: number[] = [];
  for (let index = 0; index + 3 < pixels.length; index += 211) {
    differences.push(Math.abs(pixels[index]! - pixels[index + 3]!));
  }
  return getMedian(differences);
}

function divideByPaper(
  image: RawGreyImage,
  paper: RawGreyImage,
  minPaperLevel: number,
): RawGreyImage {
  const { pixels, width, height } = image;
  const ink = createGreyImage(width, height);
  // The ink level of each pair of a paper level and a pixel level.
  const inkLevels = new Uint8Array(256 * 256);
  for (let paperLevel = 0; paperLevel < 256; paperLevel++) {
    const gain = 255 / Math.max(paperLevel, minPaperLevel);
    for (let level = 0; level < paperLevel; level++)
      inkLevels[paperLevel * 256 + level] = (paperLevel - level) * gain;
  }
  const paperColumns = Int32Array.from({ length: width }, (_, x) =>
    Math.min(paper.width - 1, Math.floor(x / BLOCK_SIZE)),
  );
  const [paperPixels, inkPixels] = [paper.pixels, ink.pixels];
  for (let y = 0, index = 0; y < height; y++) {
    const paperOffset = Math.min(paper.height - 1, Math.floor(y / BLOCK_SIZE)) * paper.width;
    for (let x = 0; x < width; x++, index++)
      inkPixels[index] =
        inkLevels[paperPixels[paperOffset + paperColumns[x]!]! * 256 + pixels[index]!]!;
  }
  return ink;
}

/** Divides `image` by an estimate of its blank paper, which removes shadows and dark surroundings. */
export async function createInkMap(image: RawGreyImage): Promise<InkMap> {
  const blocks = averageBlocks(image);
  const paperLevel = Math.max(1, getLevelQuantile(blocks, 0.95));
  const relativeNoise = estimateNoise(image) / paperLevel;
  const smoothed =
    relativeNoise > MAX_RELATIVE_NOISE
      ? await toGreyImage(
          toSharp(image).blur({ sigma: clamp(relativeNoise * 20, 0.6, 1.5), minAmplitude: 0.05 }),
        )
      : image;
  const radius = Math.ceil((Math.max(blocks.width, blocks.height) * MAX_STROKE_FRACTION) / 2);
  // A morphological closing. Eroding one block further keeps the edge of the sheet from becoming ink.
  const paper = erodeImage(dilateImage(blocks, radius), radius + 1);
  const ink = divideByPaper(smoothed, paper, paperLevel / MAX_SHADOW_GAIN);
  const darkInkLevel = getLevelQuantile(ink, 0.9, 2 * MIN_INK_LEVEL);
  return { ...ink, minInkLevel: Math.max(MIN_INK_LEVEL, 0.25 * darkInkLevel) };
}

/** Returns the mean, over the runs of `component`, of the darkest level in the run. */
function getStrokeLevel({ pixels, width }: RawGreyImage, { runs }: Component): number {
  let sum = 0;
  for (const { y, start, end } of runs) {
    let peak = 0;
    for (let x = start; x < end; x++) peak = Math.max(peak, pixels[y * width + x]!);
    sum += peak;
  }
  return sum / runs.length;
}

/** Finds the connected ink. Each piece has its own threshold, so grey text survives beside black. */
export function findInkComponents(ink: InkMap): Component[] {
  return findComponents(ink, ink.minInkLevel).flatMap((blob) => {
    const strokeLevel = getStrokeLevel(ink, blob);
    if (strokeLevel < 1.2 * ink.minInkLevel) return [];
    return connectRuns(findRuns(ink, blob.runs, EDGE_FRACTION * strokeLevel));
  });
}

function subtractBlur(pixels: Uint8Array, blurredPixels: Uint8Array): Uint8Array {
  const result = new Uint8ClampedArray(pixels.length);
  for (let index = 0; index < pixels.length; index++) {
    const level = pixels[index]!;
    if (level > 0) result[index] = SHARPENED_GAIN * (2 * level - blurredPixels[index]!);
  }
  return new Uint8Array(result.buffer);
}

/** Applies an unsharp mask, which parts letters and decimal points that blur has joined. */
export async function sharpenInk(ink: InkMap, sigma: number): Promise<InkMap> {
  const blurred = await toGreyImage(toSharp(ink).blur({ sigma, minAmplitude: 0.1 }));
  return { ...ink, pixels: subtractBlur(ink.pixels, blurred.pixels) };
}

/** Returns the typical distance in pixels over which the edges of `components` go from paper to ink. */
export function measureEdgeWidth(ink: RawGreyImage, components: readonly Component[]): number {
  const large = sortBy(components, ({ area }) => -area).slice(0, EDGE_SAMPLE_COUNT);
  return getMedian(
    large.map((component) => {
      const steps = component.runs
        .slice(0, 100)
        .map(
          ({ y, start }) =>
            ink.pixels[y * ink.width + start]! - (ink.pixels[y * ink.width + start - 1] ?? 0),
        );
      return getPeakLevel(ink, component) / Math.max(1, getQuantile(steps, 0.75));
    }),
  );
}
