import { countShared } from '../../language/contentWords';
import type { Story, StoryQuestion } from '../types';
import { capitalizeOptions } from './nounOptions';
import { listPlotPoints, type PlotPoint } from './plotPoints';

const DISTRACTOR_COUNT = 2;
const MAX_POINT_COUNT = 30;
const MIN_SCORES = { anchor: 0.55, answer: 0.4, distractor: 0.3 };
/** The answer lies at least this share of the story from each distractor. */
const MIN_GAP_SHARE = 1 / 5;
const MIN_GAP = 3;
const CONFIDENCES = { first: 0.8, last: 0.78, after: 0.74 };

type Position = keyof typeof CONFIDENCES;

function getIndex({ event }: PlotPoint): number {
  return event.sentence.index;
}

/** Returns the best unalike points far after `target` (`direction` 1) or far before it (-1). */
function selectRivals(
  target: PlotPoint,
  ranked: readonly PlotPoint[],
  direction: number,
  story: Story,
): PlotPoint[] {
  const minGap = Math.max(MIN_GAP, story.sentences.length * MIN_GAP_SHARE);
  const chosen: PlotPoint[] = [];
  for (const point of ranked) {
    const isUnalike = [target, ...chosen].every(
      (other) =>
        getIndex(other) !== getIndex(point) &&
        countShared(other.stems, point.stems) < (other.event.actor === point.event.actor ? 1 : 2),
    );
    const isApart = (getIndex(point) - getIndex(target)) * direction >= minGap;
    if (isUnalike && isApart && chosen.length < DISTRACTOR_COUNT) chosen.push(point);
  }
  return chosen.sort((first, second) => getIndex(first) - getIndex(second));
}

/** Returns the point that best dates `target` after `rivals`, well apart from both. */
function findAnchor(
  target: PlotPoint,
  rivals: readonly PlotPoint[],
  ranked: readonly PlotPoint[],
): PlotPoint | undefined {
  return ranked.find(
    (point) =>
      Math.min(point.score, target.score) >= MIN_SCORES.anchor &&
      getIndex(point) <= getIndex(target) - MIN_GAP &&
      countShared(point.stems, target.stems) < 2 &&
      rivals.every((rival) => getIndex(point) >= getIndex(rival) + MIN_GAP),
  );
}

function askPosition(
  target: PlotPoint,
  position: Position,
  ranked: readonly PlotPoint[],
  story: Story,
): StoryQuestion | null {
  const rivals = selectRivals(target, ranked, position === 'first' ? 1 : -1, story);
  const anchor = position === 'after' ? findAnchor(target, rivals, ranked) : undefined;
  if (
    target.score < MIN_SCORES.answer ||
    rivals.length < DISTRACTOR_COUNT ||
    (position === 'after' && !anchor)
  )
    return null;
  const [early, middle, late] = (
    position === 'first' ? [target, ...rivals] : [...rivals, target]
  ).map(({ text }) => text);
  return {
    // A story may be told out of order, so the stem asks for the place in the telling.
    question: anchor
      ? `which of these ${story.isPastTense ? 'happened' : 'happens'} after ${anchor.text}?`
      : `which of these events comes ${position}?`,
    ...capitalizeOptions(
      target.text,
      rivals.map(({ text }) => text),
    ),
    explanation: anchor
      ? `The other two events come earlier in the story. Then ${anchor.text}, and after that ${late}.`
      : `First, ${early}. Later, ${middle}. After that, ${late}.`,
    kind: 'order',
    source: target.event.source,
    key: `order:${position}`,
    confidence: CONFIDENCES[position],
  };
}

/** Asks which of three prominent events comes first, comes last, or follows a fourth. */
export function writeOrderQuestions(story: Story): StoryQuestion[] {
  // A report tells its news first, not in the order of time.
  if (story.isReport) return [];
  let ranked = listPlotPoints(story)
    .filter(({ score }) => score >= MIN_SCORES.distractor)
    .slice(0, MAX_POINT_COUNT);
  return (['first', 'last', 'after'] as const).flatMap((position) => {
    const [question] = ranked.flatMap((point) => askPosition(point, position, ranked, story) ?? []);
    if (!question) return [];
    // A later question shares at most one option with this one, and never its answer.
    const usedTexts = [question.answer, question.distractors[0]].map((text) => text?.toLowerCase());
    ranked = ranked.filter(({ text }) => !usedTexts.includes(text.toLowerCase()));
    return question;
  });
}
