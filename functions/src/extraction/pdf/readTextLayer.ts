import type { PositionedPage, RotationDegrees } from '../types';
import { buildWords } from './buildWords';
import { collectGraphics } from './collectGraphics';
import { emphasiseColouredGlyphs } from './colouredText';
import { applyDrawnMarks, findDrawnBullets } from './drawnMarks';
import { selectVisibleGlyphs } from './hiddenText';
import type { PdfPage } from './pdfFile';
import { detectTextRotation, readGlyphs } from './readGlyphs';
import { readPageObjects } from './readPageObjects';
import { extractStackedFractions } from './stackedFractions';
import { assessTextQuality, type TextQuality } from './textQuality';
import { createViewport } from './viewport';

export interface TextLayer {
  page: PositionedPage;
  rotationDegrees: RotationDegrees;
  quality: TextQuality;
}

/** Returns the visible words and graphics of `pdfPage`, turned so that its text is upright. */
export function readTextLayer(pdfPage: PdfPage): TextLayer {
  const { pdfium, handle } = pdfPage;
  const textPage = { pdfium, handle, textHandle: pdfium._FPDFText_LoadPage(handle) };
  const rotationDegrees = detectTextRotation(textPage, createViewport(pdfPage, 0));
  const viewport = createViewport(pdfPage, rotationDegrees);
  const allGlyphs = readGlyphs(textPage, viewport);
  pdfium._FPDFText_ClosePage(textPage.textHandle);

  const objects = readPageObjects(pdfPage, viewport);
  const visibleGlyphs = emphasiseColouredGlyphs(
    selectVisibleGlyphs(pdfPage, viewport, objects, allGlyphs),
    objects,
  );
  const allGraphics = collectGraphics(objects);
  const { fractions, glyphs, horizontalRules } = extractStackedFractions(
    visibleGlyphs,
    allGraphics,
  );
  const graphics = { ...allGraphics, horizontalRules };
  const printedWords = [...buildWords(glyphs), ...fractions];
  const words = [
    ...applyDrawnMarks(printedWords, graphics),
    ...findDrawnBullets(printedWords, objects),
  ];

  const page = { width: viewport.width, height: viewport.height, words, graphics };
  return { page, rotationDegrees, quality: assessTextQuality(page, objects) };
}
