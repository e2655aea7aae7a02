import { createRequire } from 'node:module';
import path from 'node:path';

import sharp from 'sharp';
import Tesseract from 'tesseract.js';

import type { PositionedPage } from '../types';

export interface RawGreyImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export type OcrPageResult =
  | { status: 'read'; page: PositionedPage; rotationDegrees: 0 | 90 | 180 | 270 }
  | { status: 'blank' }
  | { status: 'unreadable' };

export interface OcrEngine {
  concurrency: number;
  recognizePage(image: Uint8Array | RawGreyImage): Promise<OcrPageResult>;
  close(): Promise<void>;
}

const MIN_CONFIDENCE = 70;

export async function createOcrEngine(): Promise<OcrEngine> {
  const dataPackage = createRequire(import.meta.url).resolve('@tesseract.js-data/eng');
  const worker = await Tesseract.createWorker('eng', Tesseract.OEM.LSTM_ONLY, {
    langPath: path.join(path.dirname(dataPackage), '4.0.0_best_int'),
    cacheMethod: 'none',
  });
  await worker.setParameters({ tessedit_pageseg_mode: Tesseract.PSM.AUTO });

  async function recognizePage(image: Uint8Array | RawGreyImage): Promise<OcrPageResult> {
    const source =
      image instanceof Uint8Array
        ? sharp(image).autoOrient()
        : sharp(image.pixels, { raw: { width: image.width, height: image.height, channels: 1 } });
    const { data: png, info } = await source
      .greyscale()
      .png()
      .toBuffer({ resolveWithObject: true });
    const { data } = await worker.recognize(png, {}, { blocks: true });
    const lines = (data.blocks ?? [])
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines);
    if (lines.length === 0) return { status: 'blank' };
    if (data.confidence < MIN_CONFIDENCE) return { status: 'unreadable' };
    const words = lines.flatMap((line) =>
      line.words.map(({ text, bbox }) => ({
        text,
        left: bbox.x0,
        right: bbox.x1,
        top: bbox.y0,
        bottom: bbox.y1,
        baseline: line.baseline.y0,
        fontSize: line.rowAttributes.rowHeight,
        isBold: false,
      })),
    );
    return {
      status: 'read',
      page: { width: info.width, height: info.height, words },
      rotationDegrees: 0,
    };
  }

  return { concurrency: 1, recognizePage, close: async () => void (await worker.terminate()) };
}
