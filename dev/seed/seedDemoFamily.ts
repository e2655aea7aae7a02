import { createTestFamily, type TestFamily } from '../testing/records';

export async function seedDemoFamily(): Promise<TestFamily> {
  return createTestFamily({ tier: 'family' }, 'parent@example.com');
}
