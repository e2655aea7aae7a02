export function createTestMaterialServices() {
  return {};
}
