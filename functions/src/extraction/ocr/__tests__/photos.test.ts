import { describe, expect, it } from 'vitest';

import { countWordErrors, getWordErrorRate } from '../../../../../dev/evaluation/wordErrorRate';
import { createPagePhoto, renderPage } from '../../../../../dev/fixtures/photoPage';
import {
  createProseLines,
  createRandom,
  createSumLines,
  getPlainText,
} from '../../../../../dev/fixtures/photoText';
import { toSharp } from '../image/greyImage';
import { INTRODUCTION, LARGE_PRINT, recognizeImage, SMALL_PHOTO } from './recognizePages';

function measureErrorRate(expectedLines, actualLines) {
  return getWordErrorRate([countWordErrors(getPlainText(expectedLines), actualLines.join(' '))]);
}

describe('photos', () => {
  const prose = createProseLines(createRandom(1), 2, 52);

  it('reads a skewed page in perspective and shadow on a dark table', async () => {
    const conditions = {
      ...SMALL_PHOTO,
      rotationDegrees: 7,
      perspective: 0.2,
      shadow: 0.55,
      tableLevel: 35,
    };
    const { lines } = await recognizeImage(await createPagePhoto(prose, LARGE_PRINT, conditions));
    expect(measureErrorRate(prose, lines)).toBeLessThanOrEqual(0.02);
  });

  it('straightens the lines of a curved page', async () => {
    const style = { ...LARGE_PRINT, fontFamily: 'Liberation Serif' };
    const { lines } = await recognizeImage(
      await createPagePhoto(prose, style, { ...SMALL_PHOTO, curvature: 0.12 }),
    );
    expect(lines).toHaveLength(prose.length);
    expect(measureErrorRate(prose, lines)).toBeLessThanOrEqual(0.08);
  });

  it.each([90, 180, 270])(
    'locates words on the upright image of a page turned by %i degrees',
    async (degrees) => {
      const page = await renderPage([INTRODUCTION], LARGE_PRINT, 1500);
      const { words, rotationDegrees } = await recognizeImage(
        await toSharp(page).rotate(degrees).png().toBuffer(),
      );
      expect(rotationDegrees).toBe(360 - degrees);
      expect(words.find((word) => word.text === 'Work')?.imageBounds).toMatchObject({
        x: expect.closeTo(56 / 595, 2),
        y: expect.closeTo(69 / 842, 2),
      });
    },
  );

  it('applies the EXIF orientation before it reports a rotation', async () => {
    const page = await renderPage([INTRODUCTION], LARGE_PRINT, 1500);
    const jpeg = await toSharp(page).rotate(270).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    expect(await recognizeImage(jpeg)).toMatchObject({ rotationDegrees: 0, lines: [INTRODUCTION] });
  });

  it('reads an upside-down page that holds only sums', async () => {
    const sums = createSumLines(createRandom(2), 8);
    const photo = await createPagePhoto(
      sums,
      { fontSizePt: 22 },
      { ...SMALL_PHOTO, rotationDegrees: 183 },
    );
    expect((await recognizeImage(photo)).lines).toEqual(sums);
  });
});
