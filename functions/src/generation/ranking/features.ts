/** Returns the feature `name` if `isPresent`, for spreading into a feature list. */
export function toFlagFeatures(name: string, isPresent: boolean | undefined): string[] {
  return isPresent ? [name] : [];
}

/** Returns a feature that names the highest of the ascending `thresholds` that `value` reaches. */
export function toBucketFeature(
  name: string,
  value: number,
  thresholds: readonly number[],
): string {
  const threshold = thresholds.findLast((other) => value >= other);
  return threshold === undefined ? `${name}<${thresholds[0]}` : `${name}>=${threshold}`;
}
