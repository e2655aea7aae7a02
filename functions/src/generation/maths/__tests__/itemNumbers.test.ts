import { describe, expect, it } from 'vitest';

import { listAnswers } from './solveSheet';

describe('item numbers with a section', () => {
  it('are left out of the problems that they label', () => {
    const answers = listAnswers(['2.9 47 + 16 = ____', '2.10 ____ + 5 = 32', '2.11 9 × 6 = ____']);

    expect(answers.toSorted()).toEqual(['27', '54', '63']);
  });

  it('are not confused with decimals in sequence', () => {
    expect(listAnswers(['1.1 + 2 =', '1.2 + 5 =']).toSorted()).toEqual(['3.1', '6.2']);
  });
});
