export function ChildNavigator(): null {
  return null;
}
