import { getUnion } from '../../geometry';
import type { Box } from '../../types';
import type { RawGreyImage } from './greyImage';
import { getSum } from '../../statistics';

/** The consecutive set pixels of row `y` from `start` up to, but not including, `end`. */
export interface PixelRun {
  y: number;
  start: number;
  end: number;
}

/** A set of pixels, normally 8-connected: a letter, a dot, a rule or part of a picture. */
export interface Component extends Box {
  runs: PixelRun[];
  area: number;
}

/** Returns the parts of `spans` whose pixels are at least `minLevel`. */
export function findRuns(
  { pixels, width }: RawGreyImage,
  spans: readonly PixelRun[],
  minLevel: number,
): PixelRun[] {
  const runs: PixelRun[] = [];
  const threshold = Math.ceil(minLevel) | 0;
  for (const { y, start: spanStart, end: spanEnd } of spans) {
    const offset = y * width;
    for (let x = spanStart; x < spanEnd; x++) {
      if (pixels[offset + x]! < threshold) continue;
      const start = x;
      while (x < spanEnd && pixels[offset + x]! >= threshold) x++;
      runs.push({ y, start, end: x });
    }
  }
  return runs;
}

export function sortRuns(runs: readonly PixelRun[]): PixelRun[] {
  return runs.toSorted((first, second) => first.y - second.y || first.start - second.start);
}

/** Returns the root of `index` in the disjoint-set forest `parents`, and halves its path. */
function findRoot(parents: number[], index: number): number {
  while (parents[index] !== index) index = parents[index] = parents[parents[index]!]!;
  return index;
}

/** Returns whether `other` lies too far up or left to touch `run` or any later run. */
function isBehind(other: PixelRun, run: PixelRun): boolean {
  return other.y < run.y - 1 || (other.y < run.y && other.end < run.start);
}

/** Groups `runs`, which must be sorted by row and then by column, into 8-connected components. */
export function connectRuns(runs: readonly PixelRun[]): Component[] {
  const parents = runs.map((_, index) => index);
  let firstCandidate = 0;
  runs.forEach((run, index) => {
    while (isBehind(runs[firstCandidate]!, run)) firstCandidate++;
    for (
      let above = firstCandidate;
      runs[above]!.y < run.y && runs[above]!.start <= run.end;
      above++
    ) {
      parents[findRoot(parents, index)] = findRoot(parents, above);
    }
  });

  const components: Component[] = [];
  const componentsByRoot = new Array<Component | undefined>(runs.length);
  runs.forEach((run, index) => {
    const root = findRoot(parents, index);
    let component = componentsByRoot[root];
    if (!component) {
      component = { left: run.start, top: run.y, right: run.end, bottom: run.y, runs: [], area: 0 };
      componentsByRoot[root] = component;
      components.push(component);
    }
    component.left = Math.min(component.left, run.start);
    component.right = Math.max(component.right, run.end);
    component.bottom = run.y + 1;
    component.area += run.end - run.start;
    component.runs.push(run);
  });
  return components;
}

/** Returns the 8-connected components of the pixels of `image` that are at least `minLevel`. */
export function findComponents(image: RawGreyImage, minLevel: number): Component[] {
  const rows = Array.from({ length: image.height }, (_, y) => ({ y, start: 0, end: image.width }));
  return connectRuns(findRuns(image, rows, minLevel));
}

export function mergeComponents(components: readonly Component[]): Component {
  return {
    ...getUnion(components),
    runs: components.flatMap((component) => component.runs),
    area: getSum(components.map((component) => component.area)),
  };
}

/** Returns the fraction of `box` that the pixels of `component` cover. */
export function getCoverage(component: Component, box: Box = component): number {
  let covered = 0;
  for (const { y, start, end } of component.runs) {
    const rowOverlap = Math.min(y + 1, box.bottom) - Math.max(y, box.top);
    const columnOverlap = Math.min(end, box.right) - Math.max(start, box.left);
    if (rowOverlap > 0 && columnOverlap > 0) covered += rowOverlap * columnOverlap;
  }
  return covered / ((box.right - box.left) * (box.bottom - box.top));
}

/** Returns the darkest ink level of `glyph`. */
export function getPeakLevel({ pixels, width }: RawGreyImage, glyph: Component): number {
  let peak = 0;
  for (const { y, start, end } of glyph.runs) {
    for (let x = start; x < end; x++) peak = Math.max(peak, pixels[y * width + x]!);
  }
  return peak;
}
