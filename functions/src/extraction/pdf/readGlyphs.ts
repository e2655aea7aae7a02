import type { Box, RotationDegrees } from '../types';
import { decodeCharacter, isBoldFont, type Font } from './fonts';
import type { PdfPage } from './pdfFile';
import {
  getOutputAddresses,
  OUTPUT_BYTE_COUNT,
  readDoubles,
  readFloats,
  readMatrix,
  readString,
  type Matrix,
  type Pdfium,
} from './pdfium';
import { composeMatrices, transformPoint, transformRectangle, type Viewport } from './viewport';

/** About 20 ordinary pages. Only the start of a longer page is read, which bounds layout time. */
const MAX_GLYPH_COUNT = 60_000;
const MAX_TILT_DEGREES = 12;
const ORIENTATION_SAMPLE_COUNT = 200;
const FILL_AND_STROKE_MODE = 2;
const ASCENT = 0.8;
const DESCENT = 0.2;

export interface Glyph extends Box {
  text: string;
  baseline: number;
  fontSize: number;
  isBold: boolean;
  /** A space character precedes the glyph, or PDFium inferred one from the spacing. */
  precedingSpace: 'none' | 'explicit' | 'inferred';
  textObject: number;
}

interface TextStyle {
  font: Font;
  fontSize: number;
  isBold: boolean;
  angleDegrees: number;
}

export interface TextPage extends PdfPage {
  textHandle: number;
}

function readGlyphMatrix(page: TextPage, index: number, viewport: Viewport): Matrix {
  page.pdfium._FPDFText_GetMatrix(page.textHandle, index, page.pdfium.output);
  return composeMatrices(readMatrix(page.pdfium), viewport.matrix);
}

function getAngleDegrees([a, b]: Matrix): number {
  return (Math.atan2(b, a) * 180) / Math.PI;
}

function readFont(pdfium: Pdfium, textHandle: number, index: number): Font {
  const { output } = pdfium;
  const byteCount = pdfium._FPDFText_GetFontInfo(textHandle, index, output, OUTPUT_BYTE_COUNT, 0);
  return {
    name: readString(pdfium, byteCount),
    weight: pdfium._FPDFText_GetFontWeight(textHandle, index),
  };
}

function readStyle(
  page: TextPage,
  index: number,
  textObject: number,
  viewport: Viewport,
): TextStyle {
  const { pdfium, textHandle } = page;
  const matrix = readGlyphMatrix(page, index, viewport);
  const [a, b, c, d] = matrix;
  const verticalScale = Math.abs(a * d - b * c) / Math.hypot(a, b);
  const font = readFont(pdfium, textHandle, index);
  const isStroked = pdfium._FPDFTextObj_GetTextRenderMode(textObject) === FILL_AND_STROKE_MODE;
  return {
    font,
    fontSize: Math.abs(pdfium._FPDFText_GetFontSize(textHandle, index)) * verticalScale,
    isBold: isStroked || isBoldFont(font),
    angleDegrees: getAngleDegrees(matrix),
  };
}

/** Returns the rotation that makes most of the text in `viewport` horizontal. */
export function detectTextRotation(page: TextPage, viewport: Viewport): RotationDegrees {
  const glyphCount = page.pdfium._FPDFText_CountChars(page.textHandle);
  const step = Math.ceil(glyphCount / ORIENTATION_SAMPLE_COUNT);
  const votes = [0, 0, 0, 0];
  for (let index = 0; index < glyphCount; index += step) {
    if (page.pdfium._FPDFText_IsGenerated(page.textHandle, index)) continue;
    const angleDegrees = getAngleDegrees(readGlyphMatrix(page, index, viewport));
    const quarterTurnCount = (4 - Math.round(angleDegrees / 90)) % 4;
    votes[quarterTurnCount] = (votes[quarterTurnCount] ?? 0) + 1;
  }
  return (votes.indexOf(Math.max(...votes)) * 90) as RotationDegrees;
}

/** The advance box is too narrow for replacement text, such as a ligature's, so the ink also counts. */
function readRightEdge(
  { pdfium, textHandle }: TextPage,
  index: number,
  { matrix }: Viewport,
): number {
  pdfium._FPDFText_GetLooseCharBox(textHandle, index, pdfium.output);
  const advanceBox = transformRectangle(matrix, readFloats(pdfium));
  pdfium._FPDFText_GetCharBox(textHandle, index, ...getOutputAddresses(pdfium, 8));
  const [left, right, bottom, top] = readDoubles(pdfium);
  return Math.max(advanceBox.right, transformRectangle(matrix, [left, bottom, right, top]).right);
}

/** PDFium reports a character beyond U+FFFF as two surrogates, of which the first stands for both. */
function readCodePoint({ pdfium, textHandle }: TextPage, index: number): number | null {
  const codeUnit = pdfium._FPDFText_GetUnicode(textHandle, index);
  if (codeUnit < 0xd800 || codeUnit > 0xdfff) return codeUnit;
  if (codeUnit >= 0xdc00) return null;
  const pair = String.fromCharCode(codeUnit, pdfium._FPDFText_GetUnicode(textHandle, index + 1));
  return pair.codePointAt(0) ?? null;
}

function readText(page: TextPage, index: number, font: Font): string {
  const { pdfium, textHandle } = page;
  // PDFium replaces a hyphen at the end of a line with a control character.
  if (pdfium._FPDFText_IsHyphen(textHandle, index) === 1) return '-';
  const isUnmapped = pdfium._FPDFText_HasUnicodeMapError(textHandle, index) === 1;
  const codePoint = readCodePoint(page, index);
  return codePoint === null ? '' : decodeCharacter(codePoint, font, isUnmapped);
}

/** Returns the horizontal glyphs of `page` in content order. Watermarks and axis labels are tilted. */
export function readGlyphs(page: TextPage, viewport: Viewport): Glyph[] {
  const { pdfium, textHandle } = page;
  const glyphCount = Math.min(pdfium._FPDFText_CountChars(textHandle), MAX_GLYPH_COUNT);
  const [xAddress, yAddress] = getOutputAddresses(pdfium, 8);
  const styles = new Map<number, TextStyle>();
  const glyphs: Glyph[] = [];
  let precedingSpace: Glyph['precedingSpace'] = 'none';

  for (let index = 0; index < glyphCount; index++) {
    if (pdfium._FPDFText_IsGenerated(textHandle, index)) {
      if (precedingSpace === 'none') precedingSpace = 'inferred';
      continue;
    }
    const textObject = pdfium._FPDFText_GetTextObject(textHandle, index);
    const style = styles.get(textObject) ?? readStyle(page, index, textObject, viewport);
    styles.set(textObject, style);
    const { font, fontSize, isBold, angleDegrees } = style;
    const text = readText(page, index, font);
    if (text === ' ') precedingSpace = 'explicit';
    if (text.trim() === '' || !(Math.abs(angleDegrees) <= MAX_TILT_DEGREES)) continue;

    pdfium._FPDFText_GetCharOrigin(textHandle, index, xAddress, yAddress);
    const [x, y] = readDoubles(pdfium);
    const { x: left, y: baseline } = transformPoint(viewport.matrix, x, y);
    const right = Math.max(left, readRightEdge(page, index, viewport));
    const top = baseline - ASCENT * fontSize;
    const bottom = baseline + DESCENT * fontSize;
    glyphs.push({
      text,
      left,
      right,
      top,
      bottom,
      baseline,
      fontSize,
      isBold,
      precedingSpace,
      textObject,
    });
    precedingSpace = 'none';
  }
  return glyphs;
}
