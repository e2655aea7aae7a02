import type { Bounds } from '@pagesprout/domain/bounds';

/** A half-open range of UTF-16 offsets in a block's `text`. */
export interface TextRange {
  start: number;
  end: number;
}

/** One word of a block, with its position on the page. */
export interface BlockWord extends TextRange {
  bounds: Bounds;
}

export type BlockType = 'heading' | 'paragraph' | 'list_item' | 'table_row' | 'sidebar' | 'caption';

export interface Block {
  type: BlockType;
  /**
   * Single-spaced NFC text with no line break. It keeps a list item's marker ("1.", "•"), writes
   * exponents as superscript characters ("10²"), stacked fractions as "3/4" and answer lines as
   * "____". The cells of a table row are joined by " | ".
   */
  text: string;
  words: BlockWord[];
  /** Ranges that are bold or otherwise emphasised against the surrounding text. */
  boldRanges: TextRange[];
  /** Present on a heading; 1 is the largest. */
  headingLevel?: number;
  /** Present on a table row. Rows of one table share `tableIndex` within a page. */
  table?: { tableIndex: number; cells: TextRange[] };
}

export interface ExtractedPage {
  /** 1-based position in the material. */
  pageNumber: number;
  source: 'text' | 'ocr';
  /** In reading order. Empty for a blank or unreadable page. */
  blocks: Block[];
}

/** A word as a PDF text layer or OCR reports it, in page units from the top left. */
export interface PositionedWord {
  text: string;
  left: number;
  right: number;
  top: number;
  bottom: number;
  baseline: number;
  fontSize: number;
  isBold: boolean;
  /** Set when the word was straightened for layout and lies elsewhere on the page image. */
  imageBounds?: Bounds;
}

export interface Point {
  x: number;
  y: number;
}

/** A rectangle in page units from the top left. */
export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** What a page draws apart from text. */
export interface PageGraphics {
  horizontalRules: Box[];
  verticalRules: Box[];
  /** Tinted or outlined shapes that are large enough to hold text. */
  panels: Box[];
  images: Box[];
}

/** The input of layout analysis, common to PDF text layers and OCR. */
export interface PositionedPage {
  width: number;
  height: number;
  words: PositionedWord[];
  graphics?: PageGraphics;
}

/** A clockwise rotation. */
export type RotationDegrees = 0 | 90 | 180 | 270;
