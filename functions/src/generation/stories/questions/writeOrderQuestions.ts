import { countShared } from '../../language/contentWords';
import type { Story, StoryQuestion } from '../types';
import { capitalizeOptions } from './nounOptions';
import { listPlotPoints, type PlotPoint } from './plotPoints';

const OPTION_COUNT = 3;
const MIN_SCORE = 0.45;
/** The options lie at least this share of the story apart. */
const MIN_GAP_SHARE = 1 / 8;
const CONFIDENCES = { first: 0.82, last: 0.8, after: 0.75 };

/** Returns the first `count` of `ranked` that are far apart and unalike, in story order, or none. */
function selectSpread(ranked: readonly PlotPoint[], count: number, story: Story): PlotPoint[] {
  const minGap = Math.max(2, story.sentences.length * MIN_GAP_SHARE);
  const chosen: PlotPoint[] = [];
  for (const point of ranked) {
    const isApart = chosen.every(
      ({ event, stems }) =>
        Math.abs(event.sentence.index - point.event.sentence.index) >= minGap &&
        countShared(stems, point.stems) < 2,
    );
    if (isApart && chosen.length < count) chosen.push(point);
  }
  return chosen.length < count
    ? []
    : chosen.sort((first, second) => first.event.sentence.index - second.event.sentence.index);
}

function askPosition(
  points: readonly PlotPoint[],
  position: keyof typeof CONFIDENCES,
  story: Story,
): StoryQuestion[] {
  const target = points.at(position === 'first' ? 0 : -1);
  if (!target) return [];
  const anchor = position === 'after' ? points.at(-2) : undefined;
  const [early, middle, late] = points.slice(-OPTION_COUNT).map(({ text }) => text);
  const others = points.filter((point) => point !== target && point !== anchor);
  return [
    {
      question: `which of these ${story.isPastTense ? 'happened' : 'happens'} ${anchor ? `after ${anchor.text}` : position}?`,
      ...capitalizeOptions(
        target.text,
        others.map(({ text }) => text),
      ),
      explanation: anchor
        ? `The other two events come earlier in the story. Then ${middle}, and after that ${late}.`
        : `First, ${early}. Later, ${middle}. After that, ${late}.`,
      kind: 'order',
      source: target.event.source,
      key: `order:${position}`,
      confidence: CONFIDENCES[position],
    },
  ];
}

/** Asks which of three prominent events comes first, comes last, or follows a fourth. */
export function writeOrderQuestions(story: Story): StoryQuestion[] {
  // A report tells its news first, not in the order of time.
  if (story.isReport) return [];
  const ranked = listPlotPoints(story).filter(({ score }) => score >= MIN_SCORE);
  const firstPoints = selectSpread(ranked, OPTION_COUNT, story);
  // Only the last of the first three may return, as the answer or beside it.
  const lastPoints = selectSpread(
    ranked.filter((point) => !firstPoints.slice(0, -1).includes(point)),
    OPTION_COUNT,
    story,
  );
  const unused = ranked.filter((point) => point !== firstPoints[0] && !lastPoints.includes(point));
  return [
    ...askPosition(firstPoints, 'first', story),
    ...askPosition(lastPoints, 'last', story),
    ...askPosition(selectSpread(unused, OPTION_COUNT + 1, story), 'after', story),
  ];
}
