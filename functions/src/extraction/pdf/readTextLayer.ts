import type { PositionedPage, RotationDegrees } from '../types';
import { buildWords } from './buildWords';
import type { PdfPage } from './pdfFile';
import { detectTextRotation, readGlyphs } from './readGlyphs';
import { createViewport } from './viewport';

export interface TextLayer {
  page: PositionedPage;
  rotationDegrees: RotationDegrees;
  /** `partial`: the page may show more text than the layer holds. `unusable`: only OCR can read it. */
  quality: 'complete' | 'partial' | 'unusable';
}

export function readTextLayer(page: PdfPage): TextLayer {
  const textPage = { ...page, textHandle: page.pdfium._FPDFText_LoadPage(page.handle) };
  const rotationDegrees = detectTextRotation(textPage, createViewport(page, 0));
  const viewport = createViewport(page, rotationDegrees);
  const words = buildWords(readGlyphs(textPage, viewport));
  page.pdfium._FPDFText_ClosePage(textPage.textHandle);
  return {
    page: { width: viewport.width, height: viewport.height, words },
    rotationDegrees,
    quality: words.length > 0 ? 'complete' : 'unusable',
  };
}
