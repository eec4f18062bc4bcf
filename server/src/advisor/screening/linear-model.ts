/** A logistic regression over binary features. */
export interface LinearModel {
  bias: number;
  weights: ReadonlyMap<string, number>;
}

/** Scales a feature vector to unit length, so that a long question does not score higher for its length. */
export function getFeatureValue(featureCount: number): number {
  return 1 / Math.sqrt(Math.max(1, featureCount));
}

/** Positive when the model's class is more likely than not. */
export function computeLogOdds(
  {bias, weights}: LinearModel,
  features: readonly string[],
): number {
  const weightSum = features.reduce(
    (sum, feature) => sum + (weights.get(feature) ?? 0),
    0,
  );
  return bias + weightSum * getFeatureValue(features.length);
}
