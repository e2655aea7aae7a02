export function PairScreen(): null {
  return null;
}
