import type { Box, Point, RotationDegrees } from '../types';
import type { PdfPage } from './pdfFile';
import { getOutputAddresses, readIntegers, type Matrix, type Quadruple } from './pdfium';

/** Pages are scaled to the short side of A4 in points, so tolerances hold for any paper size. */
const SHORT_SIDE = 595;
/** A web page saved as one long sheet is scaled down to this length. */
const MAX_LONG_SIDE = 15_000;

/** `FPDF_PageToDevice` returns integers, so it is sampled on a finer grid. */
const SAMPLES_PER_UNIT = 100;

export interface Viewport {
  width: number;
  height: number;
  rotationDegrees: RotationDegrees;
  /** Maps PDF user space to page units from the top left. */
  matrix: Matrix;
}

/** Returns the visible area of `page`, turned by `rotationDegrees` beyond its own rotation. */
export function createViewport(page: PdfPage, rotationDegrees: RotationDegrees): Viewport {
  const { pdfium, handle } = page;
  const pageWidth = pdfium._FPDF_GetPageWidthF(handle);
  const pageHeight = pdfium._FPDF_GetPageHeightF(handle);
  const longSide = Math.max(pageWidth, pageHeight);
  const isSideways = rotationDegrees % 180 !== 0;
  const scale = Math.min(SHORT_SIDE / Math.min(pageWidth, pageHeight), MAX_LONG_SIDE / longSide);
  const width = (isSideways ? pageHeight : pageWidth) * scale;
  const height = (isSideways ? pageWidth : pageHeight) * scale;

  function samplePoint(x: number, y: number): Point {
    const [xAddress, yAddress] = getOutputAddresses(pdfium, 4);
    const area = [0, 0, width * SAMPLES_PER_UNIT, height * SAMPLES_PER_UNIT];
    pdfium._FPDF_PageToDevice(handle, ...area, rotationDegrees / 90, x, y, xAddress, yAddress);
    const [deviceX, deviceY] = readIntegers(pdfium);
    return { x: deviceX / SAMPLES_PER_UNIT, y: deviceY / SAMPLES_PER_UNIT };
  }

  const origin = samplePoint(0, 0);
  const xAxis = samplePoint(longSide, 0);
  const yAxis = samplePoint(0, longSide);
  const matrix: Matrix = [
    (xAxis.x - origin.x) / longSide,
    (xAxis.y - origin.y) / longSide,
    (yAxis.x - origin.x) / longSide,
    (yAxis.y - origin.y) / longSide,
    origin.x,
    origin.y,
  ];
  return { width, height, rotationDegrees, matrix };
}

export function transformPoint([a, b, c, d, e, f]: Matrix, x: number, y: number): Point {
  return { x: a * x + c * y + e, y: b * x + d * y + f };
}

/** Returns the transform that applies `inner`, then `outer`. */
export function composeMatrices(inner: Matrix, outer: Matrix): Matrix {
  const [a, b, c, d] = outer;
  const { x, y } = transformPoint(outer, inner[4], inner[5]);
  return [
    a * inner[0] + c * inner[1],
    b * inner[0] + d * inner[1],
    a * inner[2] + c * inner[3],
    b * inner[2] + d * inner[3],
    x,
    y,
  ];
}

/** Returns the bounding box of the rectangle with opposite corners (x1, y1) and (x2, y2). */
export function transformRectangle([a, b, c, d, e, f]: Matrix, [x1, y1, x2, y2]: Quadruple): Box {
  return {
    left: Math.min(a * x1, a * x2) + Math.min(c * y1, c * y2) + e,
    right: Math.max(a * x1, a * x2) + Math.max(c * y1, c * y2) + e,
    top: Math.min(b * x1, b * x2) + Math.min(d * y1, d * y2) + f,
    bottom: Math.max(b * x1, b * x2) + Math.max(d * y1, d * y2) + f,
  };
}
