import { UNREADABLE_MARK } from '@pagesprout/domain/text';

import { containsCentre, getArea, getCentreY, getOverlapArea } from '../geometry';
import type { PositionedPage, PositionedWord } from '../types';
import { isStrongColour } from './colouredText';
import type { PdfPage } from './pdfFile';
import type { PageObject } from './readPageObjects';
import { renderPage } from './renderPage';
import { createViewport } from './viewport';
import { getShare, getSum } from '../statistics';

const MAX_GARBLED_WORD_SHARE = 0.4;
const MIN_SAMPLE_WORD_COUNT = 8;
/** A page with this many words of its own is not a scan with a stamp or a typed title. */
const MIN_COMPLETE_WORD_COUNT = 15;
const MAX_INSTRUCTION_WORD_COUNT = 50;
const MIN_SCAN_COVERAGE = 0.35;
const MIN_PICTURE_COVERAGE = 0.03;
/** Text that was converted to outlines has at least this many curve vertices. */
const MIN_OUTLINED_TEXT_VERTEX_COUNT = 1000;
const MARGIN_SHARE = 0.1;
const THUMBNAIL_LONG_SIDE_PIXELS = 64;

const MIN_PAPER_LEVEL = 130;
const MIN_PAINTED_SHARE = 0.12;

/** How well a text layer represents its page. With `partial`, pictures may hold more of the text. */
export type TextQuality = 'complete' | 'partial' | 'missing' | 'garbled';

/** A font with a wrong character map yields words with no vowel, or with symbols among letters. */
function isGarbled({ text }: PositionedWord): boolean {
  const letters = text.normalize('NFD').replace(/\p{M}/gu, '');
  return (
    text.includes(UNREADABLE_MARK) ||
    /[b-df-hj-np-tv-xz]{6}|^[b-df-hj-np-tv-xz]{3,}$/i.test(letters) ||
    /\p{L}[#$%&*@\\^`{|}~[\]]\p{L}|[!-&*-/:-@]{4}/u.test(letters) ||
    /[\u0080-\u024F]{4}/.test(text)
  );
}

function hasGarbledText(words: readonly PositionedWord[]): boolean {
  const sample = words.filter((word) => word.text.length >= 3 && !/^[\d_.,]+$/.test(word.text));
  return (
    sample.length >= MIN_SAMPLE_WORD_COUNT && getShare(sample, isGarbled) > MAX_GARBLED_WORD_SHARE
  );
}

function getImageCoverage(
  { width, height }: PositionedPage,
  objects: readonly PageObject[],
): number {
  const pageBox = { left: 0, top: 0, right: width, bottom: height };
  const images = objects.filter((object) => object.type === 'image');
  return getSum(images.map((image) => getOverlapArea(image, pageBox))) / getArea(pageBox);
}

function countCurveVertices(objects: readonly PageObject[]): number {
  return objects
    .flatMap((object) => (object.type === 'path' && object.fill ? object.vertices : []))
    .filter((vertex) => vertex.segment === 'curve').length;
}

/** A teacher often pastes a picture of a page under a few typed instructions. */
function hasPastedPage(page: PositionedPage, objects: readonly PageObject[]): boolean {
  if (page.words.length > MAX_INSTRUCTION_WORD_COUNT) return false;
  const uncovered = objects.filter(
    (object) => object.type === 'image' && !page.words.some((word) => containsCentre(object, word)),
  );
  return getImageCoverage(page, uncovered) >= MIN_SCAN_COVERAGE;
}

/** Judges whether the visible words of `page` are all that the page has to read. */
export function assessTextQuality(
  page: PositionedPage,
  objects: readonly PageObject[],
): TextQuality {
  if (hasGarbledText(page.words)) return 'garbled';
  const bodyWordCount = page.words.filter(
    (word) => Math.abs(getCentreY(word) / page.height - 0.5) < 0.5 - MARGIN_SHARE,
  ).length;
  if (bodyWordCount >= MIN_COMPLETE_WORD_COUNT)
    return hasPastedPage(page, objects) ? 'partial' : 'complete';

  const coverage = getImageCoverage(page, objects);
  const mayShowText =
    coverage >= (bodyWordCount === 0 ? MIN_PICTURE_COVERAGE : MIN_SCAN_COVERAGE) ||
    countCurveVertices(objects) >= MIN_OUTLINED_TEXT_VERTEX_COUNT;
  if (!mayShowText) return 'complete';
  return bodyWordCount === 0 && (page.words.length === 0 || coverage > 0.9) ? 'missing' : 'partial';
}

/** Returns whether more of `page` is coloured or dark than a printed sheet is, in a thumbnail. */
export function isPictureLike(page: PdfPage): boolean {
  const { pixels, width, height } = renderPage(
    page,
    createViewport(page, 0),
    THUMBNAIL_LONG_SIDE_PIXELS,
    'rgb',
  );
  let paintedCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 3) {
    const channels = pixels.subarray(offset, offset + 3);
    if (isStrongColour(channels) || Math.max(...channels) < MIN_PAPER_LEVEL) paintedCount += 1;
  }
  return paintedCount >= MIN_PAINTED_SHARE * width * height;
}
