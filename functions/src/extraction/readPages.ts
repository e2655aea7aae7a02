import type { OcrEngine } from './ocr/ocrEngine';
import type { PageSource } from './pageSource';
import type { TextLayer } from './pdf/readTextLayer';
import type { ExtractedPage, PositionedPage, RotationDegrees } from './types';
import { getShare } from './statistics';

/** OCR replaces a partial text layer only when it finds this many times as many words. */
const MIN_OCR_WORD_RATIO = 2;
const MIN_TYPESET_PAGE_SHARE = 0.6;
const MIN_PICTURE_BOOK_WORD_COUNT = 150;

const EMPTY_PAGE: PositionedPage = { width: 1, height: 1, words: [] };

export interface PageReading {
  pageSource: PageSource;
  source: ExtractedPage['source'];
  page: PositionedPage;
  rotationDegrees: RotationDegrees;
  isReadable: boolean;
}

function createTextReading(
  pageSource: PageSource,
  { page, rotationDegrees }: TextLayer,
): PageReading {
  return { pageSource, source: 'text', page, rotationDegrees, isReadable: true };
}

/** Returns whether most pages are set as text, be it a few words each as in a picture book. */
function isTypesetDocument(textLayers: (TextLayer | null)[]): boolean {
  const wordCount = textLayers.reduce(
    (sum, textLayer) => sum + (textLayer?.page.words.length ?? 0),
    0,
  );
  const isTypesetPage = (textLayer: TextLayer | null): boolean =>
    textLayer?.quality === 'complete' ||
    (textLayer?.quality === 'partial' && wordCount >= MIN_PICTURE_BOOK_WORD_COUNT);
  return getShare(textLayers, isTypesetPage) >= MIN_TYPESET_PAGE_SHARE;
}

function needsOcr(pageSource: PageSource, { quality }: TextLayer, isTypeset: boolean): boolean {
  if (quality === 'complete') return false;
  // In a typeset document, a colourful page with few words is a picture and not a scan.
  return quality === 'garbled' || !isTypeset || !pageSource.isIllustration();
}

async function recognizePage(
  engine: OcrEngine,
  pageSource: PageSource,
  textLayer: TextLayer | null,
): Promise<PageReading> {
  const image = await pageSource.getOcrInput();
  const result = image ? await engine.recognizePage(image) : { status: 'unreadable' as const };
  const { page, rotationDegrees } =
    result.status === 'read' ? result : { page: EMPTY_PAGE, rotationDegrees: 0 as const };
  if (
    textLayer?.quality === 'partial' &&
    page.words.length < MIN_OCR_WORD_RATIO * textLayer.page.words.length
  ) {
    return createTextReading(pageSource, textLayer);
  }
  return {
    pageSource,
    source: 'ocr',
    page,
    rotationDegrees,
    isReadable: result.status !== 'unreadable',
  };
}

/** Returns the positioned words of each page, from its text layer where it has one, else by OCR. */
export async function readPages(
  pageSources: PageSource[],
  onProgress?: (completedPageCount: number) => void,
): Promise<PageReading[]> {
  const readings: PageReading[] = [];
  const ocrQueue: { index: number; pageSource: PageSource; textLayer: TextLayer | null }[] = [];
  let completedPageCount = 0;

  function completePage(index: number, reading: PageReading): void {
    readings[index] = reading;
    completedPageCount += 1;
    onProgress?.(completedPageCount);
  }

  async function drainOcrQueue(engine: OcrEngine): Promise<void> {
    for (let task = ocrQueue.shift(); task; task = ocrQueue.shift()) {
      completePage(task.index, await recognizePage(engine, task.pageSource, task.textLayer));
    }
  }

  const tasks = pageSources.map((pageSource, index) => ({
    index,
    pageSource,
    textLayer: pageSource.readTextLayer(),
  }));
  const isTypeset = isTypesetDocument(tasks.map((task) => task.textLayer));
  for (const task of tasks) {
    const { index, pageSource, textLayer } = task;
    if (textLayer && !needsOcr(pageSource, textLayer, isTypeset)) {
      completePage(index, createTextReading(pageSource, textLayer));
    } else {
      ocrQueue.push(task);
    }
  }
  if (ocrQueue.length === 0) return readings;

  const { createOcrEngine } = await import('./ocr/ocrEngine');
  const engine = createOcrEngine();
  try {
    // The extra consumer rasterises the next page while every OCR worker is busy.
    await Promise.all(Array.from({ length: engine.concurrency + 1 }, () => drainOcrQueue(engine)));
  } finally {
    ocrQueue.length = 0;
    await engine.close();
  }
  return readings;
}
