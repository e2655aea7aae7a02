import type { Block, BlockWord } from '../../../extraction/types';
import type { GenerationInput } from '../../types';

const CHARACTER_WIDTH = 0.01;
const LINE_HEIGHT = 0.02;

/** "# " starts a heading, " | " separates cells, "\n" wraps, and three spaces leave a wide gap. */
export function createBlock(printedText: string): Block {
  const isHeading = printedText.startsWith('# ');
  const words: BlockWord[] = [];
  let text = '';
  for (const [lineIndex, line] of printedText.replace(/^# /, '').split('\n').entries()) {
    for (const { 0: word, index } of line.matchAll(/\S+/g)) {
      const start = text === '' ? 0 : text.length + 1;
      text = text === '' ? word : `${text} ${word}`;
      const [x, width] = [index * CHARACTER_WIDTH, word.length * CHARACTER_WIDTH];
      const bounds = { x, y: lineIndex * LINE_HEIGHT, width, height: LINE_HEIGHT };
      if (word !== '|') words.push({ start, end: text.length, bounds });
    }
  }
  if (isHeading) return { type: 'heading', headingLevel: 1, text, words, boldRanges: [] };
  if (!text.includes(' | ')) return { type: 'paragraph', text, words, boldRanges: [] };
  let offset = 0;
  const cells = text.split(' | ').map((cell) => {
    offset += cell.length + 3;
    return { start: offset - cell.length - 3, end: offset - 3 };
  });
  return { type: 'table_row', text, words, boldRanges: [], table: { tableIndex: 0, cells } };
}

export function createInput(
  blocks: string[],
  overrides: Partial<GenerationInput> = {},
): GenerationInput {
  return {
    pages: [{ pageNumber: 1, source: 'text', blocks: blocks.map(createBlock) }],
    schoolYear: null,
    subjectName: null,
    existingConcepts: [],
    ...overrides,
  };
}
