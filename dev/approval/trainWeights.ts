import { countOccurrences } from '@pagesprout/functions/generation/language/occurrences';
import { estimateApproval } from '@pagesprout/functions/generation/ranking/approvalModel';

export interface Example {
  features: string[];
  isApprovable: boolean;
}

/** A rarer feature would be fitted to a few questions. */
const MIN_FEATURE_COUNT = 12;
const L2_PENALTY = 10;
const LEARNING_RATE = 0.1;
const ITERATION_COUNT = 400;
const MIN_WEIGHT = 0.02;

function listCommonFeatures(examples: readonly Example[]): string[] {
  const counts = countOccurrences(examples.flatMap(({ features }) => features));
  return [...counts].flatMap(([feature, count]) => (count >= MIN_FEATURE_COUNT ? feature : []));
}

/** Returns the gradient of the penalised log loss with respect to each of `weights`. */
function getGradient(
  examples: readonly Example[],
  weights: ReadonlyMap<string, number>,
): Map<string, number> {
  const gradient = new Map([...weights].map(([name, weight]) => [name, L2_PENALTY * weight]));
  for (const { features, isApprovable } of examples) {
    const error = estimateApproval(features, weights) - Number(isApprovable);
    for (const feature of features) {
      const sum = gradient.get(feature);
      if (sum !== undefined) gradient.set(feature, sum + error);
    }
  }
  return gradient;
}

/** Fits the approval model to `examples` by logistic regression with AdaGrad. Deterministic. */
export function trainWeights(examples: readonly Example[]): Map<string, number> {
  const features = listCommonFeatures(examples).sort();
  const weights = new Map(features.map((feature) => [feature, 0]));
  const squareSums = new Map<string, number>();
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    for (const [feature, slope] of getGradient(examples, weights)) {
      const squareSum = (squareSums.get(feature) ?? 1) + slope ** 2;
      squareSums.set(feature, squareSum);
      const step = (LEARNING_RATE * slope) / Math.sqrt(squareSum);
      weights.set(feature, (weights.get(feature) ?? 0) - step);
    }
  }
  return new Map(
    [...weights]
      .filter(([, weight]) => Math.abs(weight) >= MIN_WEIGHT)
      .map(([feature, weight]) => [feature, Number(weight.toFixed(2))]),
  );
}
