export function createTestChildModeServices() {
  return {};
}
