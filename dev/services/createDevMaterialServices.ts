import type { MaterialServices } from '../../src/services/materials/materialServices';

export function createDevMaterialServices(): MaterialServices {
  return {};
}
