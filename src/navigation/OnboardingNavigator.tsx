export function OnboardingNavigator(): null {
  return null;
}
