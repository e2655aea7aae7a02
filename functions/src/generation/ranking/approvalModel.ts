import weights from '../data/approvalWeights.json';

/** The log-odds that each feature adds. A feature that is not listed adds nothing. */
export type Weights = ReadonlyMap<string, number>;

const TRAINED_WEIGHTS: Weights = new Map(Object.entries(weights));

/** Returns the probability that a parent approves a question with `features`: a logistic model. */
export function estimateApproval(
  features: readonly string[],
  featureWeights: Weights = TRAINED_WEIGHTS,
): number {
  const logOdds = features.reduce((sum, feature) => sum + (featureWeights.get(feature) ?? 0), 0);
  return 1 / (1 + Math.exp(-logOdds));
}
