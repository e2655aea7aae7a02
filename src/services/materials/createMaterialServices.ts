import { createLocalFiles } from './localFiles';
import { createMaterialPicker } from './materialPicker';
import type { MaterialServices } from './materialServices';

export function createMaterialServices(): MaterialServices {
  return { materialPicker: createMaterialPicker(), localFiles: createLocalFiles() };
}
