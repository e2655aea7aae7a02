import { estimateApproval } from '@pagesprout/functions/generation/ranking/approvalModel';
import { describe, expect, it } from 'vitest';

import { trainWeights } from '../trainWeights';

function createExamples(feature, approvedCount, rejectedCount) {
  return Array.from({ length: approvedCount + rejectedCount }, (_, index) => ({
    features: [feature],
    isApprovable: index < approvedCount,
  }));
}

describe('trainWeights', () => {
  it('fits the share of approved examples that have a feature', () => {
    const weights = trainWeights(createExamples('bold', 800, 200));

    expect(estimateApproval(['bold'], weights)).toBeCloseTo(0.8, 1);
  });

  it('gives a feature of rejected examples a negative weight', () => {
    const weights = trainWeights(createExamples('vague', 5, 45));

    expect(weights.get('vague')).toBeLessThan(0);
  });

  it('gives a rare feature no weight', () => {
    expect(trainWeights(createExamples('rare', 3, 0)).size).toBe(0);
  });
});
