import { MATERIAL_LIMITS } from '@pagesprout/domain/limits';
import sharp, { type Sharp } from 'sharp';

import { detectContentType } from './contentType';
import { openPdf, type PdfFile, type PdfPage } from './pdf/pdfFile';
import { readTextLayer, type TextLayer } from './pdf/readTextLayer';
import { renderPage, type Raster } from './pdf/renderPage';
import { readScannedJpeg, type ScannedJpeg } from './pdf/scannedJpeg';
import { isPictureLike } from './pdf/textQuality';
import { createViewport, type Viewport } from './pdf/viewport';
import { clamp } from './statistics';
import type { RotationDegrees } from './types';

const PREVIEW_LONG_SIDE_PIXELS = 1400;
const MAX_PREVIEW_LONG_SIDE_PIXELS = 8000;
const PREVIEW_JPEG_QUALITY = 78;
/** About 200 dots per inch on A4, and the size at which OCR works. */
const OCR_LONG_SIDE_PIXELS = 2400;

const LUMA_WEIGHTS: [number, number, number] = [0.299, 0.587, 0.114];

export interface PageImage {
  bytes: Uint8Array;
  width: number;
  height: number;
}

/** One page of a material: a photo, or a page of a PDF. */
export interface PageSource {
  /** Returns null for a photo or a damaged page. */
  readTextLayer(): TextLayer | null;
  /** Returns whether the page looks more like an illustration than like a printed sheet. */
  isIllustration(): boolean;
  /** Returns null for a damaged page. */
  getOcrInput(): Promise<Uint8Array | Raster | null>;
  renderPreview(rotationDegrees: RotationDegrees): Promise<PageImage>;
}

async function encodePreview(image: Sharp): Promise<PageImage> {
  const { data, info } = await image
    .jpeg({ quality: PREVIEW_JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true });
  return { bytes: data, width: info.width, height: info.height };
}

function createPhotoSource(file: Uint8Array): PageSource {
  return {
    readTextLayer: () => null,
    isIllustration: () => false,
    getOcrInput: async () => file,
    renderPreview: (rotationDegrees) =>
      encodePreview(
        sharp(file, { autoOrient: true, failOn: 'error' })
          .rotate(rotationDegrees)
          .resize(PREVIEW_LONG_SIDE_PIXELS, PREVIEW_LONG_SIDE_PIXELS, {
            fit: 'inside',
            withoutEnlargement: true,
          })
          .flatten({ background: 'white' }),
      ),
  };
}

/**
 * Returns the result of `convert` for the JPEG at the page's proportions, or null for a JPEG that
 * PDFium must draw or repair. sharp decodes several times as fast, and off the main thread.
 */
async function convertScannedJpeg<Result>(
  { bytes, viewport }: ScannedJpeg,
  longSidePixels: number,
  convert: (image: Sharp) => Promise<Result>,
): Promise<Result | null> {
  const aspectRatio = viewport.width / viewport.height;
  const width = Math.ceil(longSidePixels * Math.min(1, aspectRatio));
  const height = Math.ceil(width / aspectRatio);
  try {
    const image = sharp(bytes, { limitInputPixels: MATERIAL_LIMITS.maxImagePixelCount });
    // A PDF can invert the inks of a CMYK image outside the JPEG data.
    if ((await image.metadata()).space === 'cmyk') return null;
    return await convert(image.resize(width, height, { fit: 'fill', kernel: 'linear' }));
  } catch {
    return null;
  }
}

/** Mixing the channels after resizing costs a fraction of `greyscale`, which runs before it. */
async function toLumaRaster(image: Sharp): Promise<Raster> {
  const { data, info } = await image
    .recomb([LUMA_WEIGHTS, LUMA_WEIGHTS, LUMA_WEIGHTS])
    .extractChannel(0)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/** A sheet that is many pages long keeps one pixel per page unit, or its text would be illegible. */
function getPreviewLongSide({ width, height }: Viewport): number {
  return clamp(Math.max(width, height), PREVIEW_LONG_SIDE_PIXELS, MAX_PREVIEW_LONG_SIDE_PIXELS);
}

function renderPreviewRaster(page: PdfPage, rotationDegrees: RotationDegrees): Raster {
  const viewport = createViewport(page, rotationDegrees);
  return renderPage(page, viewport, getPreviewLongSide(viewport), 'rgb');
}

function createPdfPageSource(pdf: PdfFile, pageNumber: number): PageSource {
  return {
    readTextLayer: () => pdf.readPage(pageNumber, readTextLayer),
    isIllustration: () => pdf.readPage(pageNumber, isPictureLike) ?? false,
    async getOcrInput() {
      const jpeg = pdf.readPage(pageNumber, readScannedJpeg);
      const raster = jpeg && (await convertScannedJpeg(jpeg, OCR_LONG_SIDE_PIXELS, toLumaRaster));
      return (
        raster ??
        pdf.readPage(pageNumber, (page) =>
          renderPage(page, createViewport(page, 0), OCR_LONG_SIDE_PIXELS, 'grey'),
        )
      );
    },
    async renderPreview(rotationDegrees) {
      const jpeg = pdf.readPage(pageNumber, readScannedJpeg);
      const preview =
        jpeg &&
        (await convertScannedJpeg(jpeg, getPreviewLongSide(jpeg.viewport), (image) =>
          encodePreview(image.rotate(rotationDegrees)),
        ));
      if (preview) return preview;
      const raster = pdf.readPage(pageNumber, (page) => renderPreviewRaster(page, rotationDegrees));
      if (!raster) throw new Error(`FPDF_LoadPage failed for pageNumber ${pageNumber}`);
      const { pixels, width, height } = raster;
      return encodePreview(sharp(pixels, { raw: { width, height, channels: 3 } }));
    },
  };
}

/** Returns the pages of `files`, which are one PDF or images in page order. */
export async function openPageSources(files: Uint8Array[]): Promise<PageSource[]> {
  const [firstFile] = files;
  if (!firstFile || (await detectContentType(firstFile)) !== 'application/pdf') {
    return files.map(createPhotoSource);
  }
  const pdf = await openPdf(firstFile);
  return Array.from({ length: pdf.pageCount }, (_, index) => createPdfPageSource(pdf, index + 1));
}
