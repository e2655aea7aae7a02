import { createLocalFiles } from './localFiles';
import { createMaterialPicker } from './materialPicker';
import type { MaterialServices } from './materialServices';
import { createPdfViewer } from './pdfViewer';

export function createMaterialServices(): MaterialServices {
  return {
    materialPicker: createMaterialPicker(),
    localFiles: createLocalFiles(),
    pdfViewer: createPdfViewer(),
  };
}
