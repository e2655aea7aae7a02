import type { MaterialServices } from './materialServices';

export function createMaterialServices(): MaterialServices {
  return {};
}
