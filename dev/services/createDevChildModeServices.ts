import type { ChildModeServices } from '../../src/services/childMode/childModeServices';

export function createDevChildModeServices(): ChildModeServices {
  return {};
}
