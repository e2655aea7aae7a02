import { describe, expect, it } from 'vitest';

import { layOutPages } from '../layOutPages';
import { createPage, setText } from './pageBuilder';

const BODY_TEXT = 'Owls hunt at night, when their sharp hearing helps them most.';
const BODY = setText(50, 200, BODY_TEXT);

function getPageTexts(...pages) {
  const readings = pages.map((wordGroups) => ({ page: createPage(wordGroups), source: 'text' }));
  return layOutPages(readings).map((page) => page.blocks.map((block) => block.text));
}

describe('running text', () => {
  it('removes a header that repeats with a changing page number', () => {
    const pages = [7, 8].map((pageNumber) => [
      setText(50, 40, `Birds of prey ${pageNumber}`),
      BODY,
    ]);
    expect(getPageTexts(...pages)).toEqual([[BODY_TEXT], [BODY_TEXT]]);
  });

  it.each(['12', 'Page 3 of 4', '© Hilltop School'])(
    'removes the footer "%s" from a single page',
    (footer) => {
      expect(getPageTexts([BODY, setText(280, 810, footer)])).toEqual([[BODY_TEXT]]);
    },
  );

  it('keeps a repeated title on its first page', () => {
    const page = [setText(50, 50, 'Birds of prey', { size: 20 }), BODY];
    expect(getPageTexts(page, page)).toEqual([['Birds of prey', BODY_TEXT], [BODY_TEXT]]);
  });

  it('keeps a number that is the last cell of a table', () => {
    const page = [
      setText(50, 750, ['8', '9', '10'], { leading: 25 }),
      setText(150, 750, ['huit', 'neuf', 'dix'], { leading: 25 }),
    ];
    expect(getPageTexts(page)[0].at(-1)).toBe('10 | dix');
  });

  it('keeps sums that lie at the foot of every page', () => {
    const pages = ['3 × 4 = 12', '3 × 4 = 12'].map((sum) => [BODY, setText(50, 800, sum)]);
    expect(getPageTexts(...pages)[1]).toContain('3 × 4 = 12');
  });
});
