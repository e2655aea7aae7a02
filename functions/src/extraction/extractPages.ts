import { layOutPages } from './layout/layOutPages';
import { openPageSources, type PageImage } from './pageSource';
import { readPages } from './readPages';
import type { ExtractedPage } from './types';

export interface Extraction {
  pages: ExtractedPage[];
  unreadablePageNumbers: number[];
  /** Returns an upright JPEG of a page. The bounds of its words refer to this image. */
  renderPageImage(pageNumber: number): Promise<PageImage>;
}

/** Reads `files`, which `inspectFiles` has accepted, into pages of typed blocks. */
export async function extractPages(
  files: Uint8Array[],
  onProgress?: (completedPageCount: number) => void,
): Promise<Extraction> {
  const readings = await readPages(await openPageSources(files), onProgress);
  return {
    pages: layOutPages(readings),
    unreadablePageNumbers: readings.flatMap(({ isReadable }, index) =>
      isReadable ? [] : index + 1,
    ),
    async renderPageImage(pageNumber) {
      const reading = readings[pageNumber - 1];
      if (!reading) {
        throw new RangeError(
          `pageNumber ${pageNumber} is out of range for pageCount ${readings.length}`,
        );
      }
      return reading.pageSource.renderPreview(reading.rotationDegrees);
    },
  };
}
