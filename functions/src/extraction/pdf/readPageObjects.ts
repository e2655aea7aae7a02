import { getUnion } from '../geometry';
import type { Box, Point } from '../types';
import type { PdfPage } from './pdfFile';
import {
  getOutputAddresses,
  readFloats,
  readIntegers,
  readMatrix,
  type Matrix,
  type Pdfium,
} from './pdfium';
import { composeMatrices, transformPoint, transformRectangle, type Viewport } from './viewport';

const OBJECT_TYPES = { text: 1, path: 2, image: 3, shading: 4, form: 5 } as const;
const SEGMENT_TYPES = { line: 0, curve: 1, move: 2 } as const;
const INVISIBLE_RENDER_MODE = 3;
const MAX_OBJECT_COUNT = 50_000;
/** Longer paths are illustrations, whose outline says nothing about the layout. */
const MAX_PATH_SEGMENT_COUNT = 400;

export interface Colour {
  red: number;
  green: number;
  blue: number;
  alpha: number;
}

export interface Vertex extends Point {
  /** How the path reaches this vertex. */
  segment: 'line' | 'curve' | 'move';
}

export type TextObject = Box & {
  type: 'text';
  handle: number;
  colour: Colour;
  isInvisible: boolean;
  clip: Box | null;
};
export type PathObject = Box & {
  type: 'path';
  vertices: Vertex[];
  fill: Colour | null;
  isStroked: boolean;
};
export type PageObject =
  TextObject | PathObject | (Box & { type: 'image'; handle: number }) | (Box & { type: 'shading' });

export function getLuma({ red, green, blue }: Colour): number {
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}

function readFillColour(pdfium: Pdfium, handle: number): Colour {
  const hasColour = pdfium._FPDFPageObj_GetFillColor(handle, ...getOutputAddresses(pdfium, 4));
  const [red, green, blue, alpha] = hasColour ? readIntegers(pdfium) : [0, 0, 0, 255];
  return { red, green, blue, alpha };
}

function readPoint(pdfium: Pdfium, segment: number, matrix: Matrix): Point {
  pdfium._FPDFPathSegment_GetPoint(segment, pdfium.output, pdfium.output + 4);
  const [x, y] = readFloats(pdfium);
  return transformPoint(matrix, x, y);
}

export function readObjectMatrix(pdfium: Pdfium, handle: number, parentMatrix: Matrix): Matrix {
  pdfium._FPDFPageObj_GetMatrix(handle, pdfium.output);
  return composeMatrices(readMatrix(pdfium), parentMatrix);
}

function intersectClips(first: Box | null, second: Box): Box {
  if (!first) return second;
  return {
    left: Math.max(first.left, second.left),
    right: Math.min(first.right, second.right),
    top: Math.max(first.top, second.top),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

function readClip(
  pdfium: Pdfium,
  handle: number,
  matrix: Matrix,
  parentClip: Box | null,
): Box | null {
  const clipPath = pdfium._FPDFPageObj_GetClipPath(handle);
  const pathCount = pdfium._FPDFClipPath_CountPaths(clipPath);
  let clip = parentClip;
  for (let pathIndex = 0; pathIndex < pathCount; pathIndex++) {
    const segmentCount = pdfium._FPDFClipPath_CountPathSegments(clipPath, pathIndex);
    if (segmentCount > MAX_PATH_SEGMENT_COUNT) continue;
    const corners = Array.from({ length: segmentCount }, (_, index) => {
      const segment = pdfium._FPDFClipPath_GetPathSegment(clipPath, pathIndex, index);
      const { x, y } = readPoint(pdfium, segment, matrix);
      return { left: x, right: x, top: y, bottom: y };
    });
    clip = intersectClips(clip, getUnion(corners));
  }
  return clip;
}

function readVertices(pdfium: Pdfium, handle: number, parentMatrix: Matrix): Vertex[] {
  const segmentCount = pdfium._FPDFPath_CountSegments(handle);
  if (segmentCount > MAX_PATH_SEGMENT_COUNT) return [];
  const matrix = readObjectMatrix(pdfium, handle, parentMatrix);
  return Array.from({ length: segmentCount }, (_, index) => {
    const segment = pdfium._FPDFPath_GetPathSegment(handle, index);
    const { x, y } = readPoint(pdfium, segment, matrix);
    const segmentType = pdfium._FPDFPathSegment_GetType(segment);
    if (segmentType === SEGMENT_TYPES.move) return { x, y, segment: 'move' };
    return { x, y, segment: segmentType === SEGMENT_TYPES.line ? 'line' : 'curve' };
  });
}

function readPath(pdfium: Pdfium, handle: number, box: Box, matrix: Matrix): PathObject {
  pdfium._FPDFPath_GetDrawMode(handle, pdfium.output, pdfium.output + 4);
  const [fillMode, strokeMode] = readIntegers(pdfium);
  const fill = fillMode === 0 ? null : readFillColour(pdfium, handle);
  return {
    type: 'path',
    vertices: readVertices(pdfium, handle, matrix),
    fill: fill?.alpha === 0 ? null : fill,
    isStroked: strokeMode !== 0,
    ...box,
  };
}

function readTextObject(pdfium: Pdfium, handle: number, box: Box, clip: Box | null): TextObject {
  const isInvisible = pdfium._FPDFTextObj_GetTextRenderMode(handle) === INVISIBLE_RENDER_MODE;
  return {
    type: 'text',
    handle,
    colour: readFillColour(pdfium, handle),
    isInvisible,
    clip,
    ...box,
  };
}

/** Stops `textObject` from being painted until its page is loaded again. */
export function hideTextObject({ pdfium }: PdfPage, textObject: TextObject): void {
  pdfium._FPDFTextObj_SetTextRenderMode(textObject.handle, INVISIBLE_RENDER_MODE);
}

/** Returns the objects of `page` in painting order, with form XObjects flattened. */
export function readPageObjects(page: PdfPage, viewport: Viewport): PageObject[] {
  const { pdfium } = page;
  const objects: PageObject[] = [];

  function visitObject(handle: number, matrix: Matrix, parentClip: Box | null): void {
    if (objects.length >= MAX_OBJECT_COUNT) return;
    pdfium._FPDFPageObj_GetBounds(handle, ...getOutputAddresses(pdfium, 4));
    const box = transformRectangle(matrix, readFloats(pdfium));
    switch (pdfium._FPDFPageObj_GetType(handle)) {
      case OBJECT_TYPES.text:
        objects.push(
          readTextObject(pdfium, handle, box, readClip(pdfium, handle, matrix, parentClip)),
        );
        break;
      case OBJECT_TYPES.path:
        objects.push(readPath(pdfium, handle, box, matrix));
        break;
      case OBJECT_TYPES.image:
        objects.push({
          type: 'image',
          handle,
          ...intersectClips(readClip(pdfium, handle, matrix, parentClip), box),
        });
        break;
      case OBJECT_TYPES.shading:
        objects.push({ type: 'shading', ...box });
        break;
      case OBJECT_TYPES.form: {
        const clip = readClip(pdfium, handle, matrix, parentClip);
        const formMatrix = readObjectMatrix(pdfium, handle, matrix);
        const childCount = pdfium._FPDFFormObj_CountObjects(handle);
        for (let index = 0; index < childCount; index++) {
          visitObject(pdfium._FPDFFormObj_GetObject(handle, index), formMatrix, clip);
        }
      }
    }
  }

  const objectCount = pdfium._FPDFPage_CountObjects(page.handle);
  for (let index = 0; index < objectCount; index++) {
    visitObject(pdfium._FPDFPage_GetObject(page.handle, index), viewport.matrix, null);
  }
  return objects;
}
