import type { Story, StoryQuestion } from '../types';
import { quoteContext } from './quoteContext';

const MIN_SCHOOL_YEAR = 4;
const QUALITIES =
  'white black red green blue hard soft light heavy cold hot quiet still busy brave strong proud sly wise blind bright dark smooth sharp sweet dry flat thin thick tall big large round swift quick slow gentle hungry free pale stiff';
const VERBS =
  'shone shine shines shining sparkled glittered gleamed glowed roared howled flew fell ran swam slept trembled shook fought spun rose flashed melted floated danced twinkled burned';
const SIMILE = new RegExp(
  `\\b(?:as (?:${QUALITIES.replaceAll(' ', '|')}) as|(?:${VERBS.replaceAll(' ', '|')}) like) ` +
    '(?:(?:an?|the) (?:[a-z-]+ )?[a-z-]+|snow|ice|coal|stone|rain|gold|silver|fire|thunder|lightning|blood|honey|silk|glass|night|stars|diamonds)(?=[,.;!]| and )',
);
/** With "the", only a force of nature is figurative: "as tall as the door" is a measurement. */
const LITERAL_COMPARISON = / (?:as|like) the (?!wind|sun|moon|sea|night|sky)/;

/** Asks which figure of speech a comparison with "like" or "as" is. */
export function writeSimileQuestions(story: Story): StoryQuestion[] {
  if (story.isReport || (story.schoolYear ?? MIN_SCHOOL_YEAR) < MIN_SCHOOL_YEAR) return [];
  return story.lines.flatMap((line): StoryQuestion[] => {
    const match = SIMILE.exec(line.text);
    if (!match || LITERAL_COMPARISON.test(match[0])) return [];
    const context = quoteContext(line, { start: match.index, end: match.index + match[0].length });
    if (!context) return [];
    return [
      {
        question: `what are the words “${match[0]}” an example of? “${context}”`,
        answer: 'A simile',
        distractors: ['A metaphor', 'A rhyme', 'A proverb'],
        explanation: `A simile compares two things using “like” or “as”, as in “${match[0]}”. A metaphor says that one thing is another, without those words.`,
        kind: 'simile',
        source: line.source,
        key: 'simile',
        confidence: 0.85,
      },
    ];
  });
}
