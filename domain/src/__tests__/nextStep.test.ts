import { describe, expect, it } from 'vitest';

import { getNextStep } from '../nextStep';
import { EMPTY_SUBJECT_TOTALS } from '../subject';

function createOverview({ name = 'Mia', roundCount = 0, hasPairedDevice = false, ...totals }) {
  return {
    child: { name, roundCount },
    subjects: [{ ...EMPTY_SUBJECT_TOTALS, ...totals }],
    hasPairedDevice,
  };
}

describe('getNextStep', () => {
  it('asks a family with no children to add one', () => {
    expect(getNextStep([])).toEqual({ type: 'addChild' });
  });

  it.each([
    ['addMaterial', { approvedCount: 4 }],
    ['review', { pendingCount: 1 }],
    ['checkFlags', { pendingCount: 1, flaggedCount: 1 }],
    ['pairDevice', { approvedCount: 5 }],
    ['awaitRound', { approvedCount: 5, hasPairedDevice: true }],
    ['viewProgress', { approvedCount: 5, roundCount: 1 }],
  ])('returns %s for %o', (expectedType, state) => {
    expect(getNextStep([createOverview(state)]).type).toBe(expectedType);
  });

  it("prefers a later child's review to an earlier child's missing material", () => {
    const overviews = [createOverview({}), createOverview({ name: 'Theo', pendingCount: 3 })];

    expect(getNextStep(overviews)).toMatchObject({ child: { name: 'Theo' }, questionCount: 3 });
  });
});
