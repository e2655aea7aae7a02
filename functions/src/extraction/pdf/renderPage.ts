import type { PdfPage } from './pdfFile';
import type { Viewport } from './viewport';

const RENDER_ANNOTATIONS = 0x01;
const RGB_BYTE_ORDER = 0x10;
const OPAQUE_WHITE = 0xffffffff;

const PIXEL_FORMATS = {
  grey: { bitmapFormat: 1, channelCount: 1, flags: RENDER_ANNOTATIONS },
  rgb: { bitmapFormat: 2, channelCount: 3, flags: RENDER_ANNOTATIONS | RGB_BYTE_ORDER },
} as const;

export interface Raster {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** Rasterises `viewport` at a fixed size, so memory use does not depend on the paper size. */
export function renderPage(
  { pdfium, handle }: PdfPage,
  viewport: Viewport,
  longSidePixels: number,
  pixelFormat: keyof typeof PIXEL_FORMATS,
): Raster {
  const { bitmapFormat, channelCount, flags } = PIXEL_FORMATS[pixelFormat];
  const scale = longSidePixels / Math.max(viewport.width, viewport.height);
  const width = Math.max(1, Math.round(viewport.width * scale));
  const height = Math.max(1, Math.round(viewport.height * scale));
  const stride = width * channelCount;
  // PDFium may touch up to 3 bytes beyond a row whose stride is not a multiple of 4.
  const address = pdfium.wasmExports.malloc(stride * height + 4);
  const bitmap = pdfium._FPDFBitmap_CreateEx(width, height, bitmapFormat, address, stride);
  pdfium._FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
  const quarterTurnCount = viewport.rotationDegrees / 90;
  pdfium._FPDF_RenderPageBitmap(bitmap, handle, 0, 0, width, height, quarterTurnCount, flags);
  const pixels = pdfium.HEAPU8.slice(address, address + stride * height);
  pdfium._FPDFBitmap_Destroy(bitmap);
  pdfium.wasmExports.free(address);
  return { pixels, width, height };
}
