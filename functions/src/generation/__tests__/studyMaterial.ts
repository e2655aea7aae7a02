import type { Block, ExtractedPage } from '../../extraction/types';
import { analyzeText, type StudyText } from '../analysis/studyText';
import { generateQuestions } from '../generateQuestions';
import { createBlock } from '../segments/__tests__/createInput';
import type { Candidate, GenerationInput } from '../types';
import { writeLessonCandidates } from '../writeLessonCandidates';

/** Adds "**bold**", "## " subheadings and "• " or "1. " list items to the markup of createBlock. */
function createStyledBlock(markup: string): Block {
  const parts = markup.replace(/^## /, '# ').split('**');
  const block = createBlock(parts.join(''));
  if (block.type === 'heading') return { ...block, headingLevel: markup.startsWith('## ') ? 2 : 1 };
  const boldRanges = parts.flatMap((part, index) => {
    const start = parts.slice(0, index).join('').length;
    return index % 2 === 1 ? [{ start, end: start + part.length }] : [];
  });
  return { ...block, boldRanges, type: /^(•|\d\.) /.test(markup) ? 'list_item' : block.type };
}

export function createPage(blocks: string[], pageNumber = 1): ExtractedPage {
  return { pageNumber, source: 'text', blocks: blocks.map(createStyledBlock) };
}

export function createInput(
  blocks: string[],
  overrides: Partial<GenerationInput> = {},
): GenerationInput {
  return {
    pages: [createPage(blocks)],
    schoolYear: 6,
    subjectName: null,
    existingConcepts: [],
    ...overrides,
  };
}

export function analyzeBlocks(...blocks: string[]): StudyText {
  return analyzeText(createInput(blocks));
}

/** Returns the questions for one page, each with its answer and distractors apart. */
export function generateFrom(...blocks: string[]) {
  const result = generateQuestions(createInput(blocks));
  return (result.status === 'failed' ? [] : result.questions).map((question) => ({
    ...question,
    answer: question.options[question.correctIndex],
    distractors: question.options.filter((_, index) => index !== question.correctIndex),
  }));
}

/** Returns "stem -> answer" for each question of one page. */
export function listQuestions(...blocks: string[]): string[] {
  return generateFrom(...blocks).map(({ stem, answer }) => `${stem} -> ${answer}`);
}

/** Returns the candidates written from one page's own words, before ranking chooses among them. */
export function writeCandidatesFrom(...blocks: string[]): Candidate[] {
  return writeLessonCandidates(analyzeBlocks(...blocks)).filter(
    ({ form }) => form !== 'curriculum',
  );
}

/** Returns "stem -> answer" for each candidate of one page. */
export function listCandidatesFrom(...blocks: string[]): string[] {
  return writeCandidatesFrom(...blocks).map(({ stem, answer }) => `${stem} -> ${answer}`);
}
