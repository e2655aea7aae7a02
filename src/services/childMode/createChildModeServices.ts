import type { ChildModeServices } from './childModeServices';

export function createChildModeServices(): ChildModeServices {
  return {};
}
