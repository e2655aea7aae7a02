import type { PdfPage } from './pdfFile';
import { OUTPUT_BYTE_COUNT, readString } from './pdfium';
import { readObjectMatrix, readPageObjects } from './readPageObjects';
import { createViewport, type Viewport } from './viewport';

/** In page units. */
const MAX_EDGE_OFFSET = 2;

export interface ScannedJpeg {
  bytes: Uint8Array;
  /** The page that the image fills. */
  viewport: Viewport;
}

function isJpeg({ pdfium }: PdfPage, image: number): boolean {
  const byteCount = pdfium._FPDFImageObj_GetImageFilter(image, 0, pdfium.output, OUTPUT_BYTE_COUNT);
  return readString(pdfium, byteCount) === 'DCTDecode';
}

/** Returns the embedded JPEG when `page` shows nothing but that image, upright. */
export function readScannedJpeg(page: PdfPage): ScannedJpeg | null {
  const { pdfium } = page;
  const viewport = createViewport(page, 0);
  const [image, ...others] = readPageObjects(page, viewport).filter(
    (object) => object.type !== 'text' || !object.isInvisible,
  );
  if (image?.type !== 'image' || others.length > 0 || !isJpeg(page, image.handle)) return null;

  // An image fills the unit square, whose y axis points up.
  const { width, height } = viewport;
  const matrix = readObjectMatrix(pdfium, image.handle, viewport.matrix);
  const fillsPage = [width, 0, 0, -height, 0, height].every(
    (value, index) => Math.abs(value - (matrix[index] ?? 0)) <= MAX_EDGE_OFFSET,
  );
  if (!fillsPage) return null;

  const byteCount = pdfium._FPDFImageObj_GetImageDataRaw(image.handle, 0, 0);
  const address = pdfium.wasmExports.malloc(byteCount);
  pdfium._FPDFImageObj_GetImageDataRaw(image.handle, address, byteCount);
  const bytes = pdfium.HEAPU8.slice(address, address + byteCount);
  pdfium.wasmExports.free(address);
  return { bytes, viewport };
}
