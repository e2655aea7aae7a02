import { joinSpans } from '../analysis/clauses';
import { findTitle } from '../analysis/headings';
import { createBlockSpan } from '../analysis/sentences';
import type { StudyText } from '../analysis/studyText';
import type { Passage } from '../blocks/classifyBlocks';
import { toFlagFeatures } from '../ranking/features';
import type { Sequence } from './sequences';

const PROCESS_HEADING =
  /^(how (?!to\b|many\b)|(the )?(making|using) )|\b(cycle|stages|steps|phases|formation|process)\b|^\w+ification$/i;
/** Such a heading does not say whose stages follow. */
const BARE_HEADING = /^(the )?(life ?cycle|stages|steps|phases|process)$/i;
const NUMBERED_STEP = /^(?:(?:step|stage) )?(\d)[.):] (.+?)(?:(?: [–—-]|:) .*)?\.?$/i;
const MIN_STEP_COUNT = 4;
const MAX_STEP_LENGTH = 70;

/** Returns the steps that `passages` start with, numbered from 1 without a gap. */
function readSteps(passages: readonly Passage[]): string[] {
  const steps: string[] = [];
  for (const { block, role } of passages) {
    const [, number, step = ''] = NUMBERED_STEP.exec(block.text) ?? [];
    if (Number(number) !== steps.length + 1) break;
    if (role === 'exercise' || step.length > MAX_STEP_LENGTH || /[.?]/.test(step)) return [];
    steps.push(step);
  }
  return steps;
}

/** Returns the numbered steps below each heading that names a process. */
export function findNumberedSteps(text: StudyText): Sequence[] {
  return text.passages.flatMap((heading, index) => {
    const name = heading.block.text.replace(/[?:]$/, '');
    if (heading.role !== 'heading' || !PROCESS_HEADING.test(name)) return [];
    const following = text.passages.slice(index + 1);
    const steps = readSteps(following);
    const lines = following.slice(0, steps.length);
    const passage = lines.at(-1);
    const source = passage && joinSpans(createBlockSpan(heading), createBlockSpan(passage));
    const title = findTitle(text);
    const topicLabel = BARE_HEADING.test(name) ? title && `${title} (${name.toLowerCase()})` : name;
    if (!source || !topicLabel || steps.length < MIN_STEP_COUNT) return [];
    return {
      name,
      topicLabel,
      steps,
      passage,
      source,
      statement: `The order is: ${steps.join(' → ')}.`,
      features: [
        'numbered_steps',
        ...toFlagFeatures(
          'practical_steps',
          lines.some(({ role }) => role === 'instruction'),
        ),
      ],
    };
  });
}
