import {
  clip,
  endPath,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  rgb,
  setTextRenderingMode,
  TextRenderingMode,
} from 'pdf-lib';
import { describe, expect, it } from 'vitest';

import { extractText, SENTENCE } from '../../__tests__/pdfFixtures';

const WHITE = rgb(1, 1, 1);
const PANEL = { x: 40, y: 490, width: 300, height: 30 };

const HIDING_METHODS = {
  'white on white': ({ drawText }) => drawText('Secret answer', 50, 500, { color: WHITE }),
  transparent: ({ drawText }) => drawText('Secret answer', 50, 500, { opacity: 0 }),
  'off the page': ({ drawText }) => drawText('Secret answer', 700, 500),
  'in the invisible render mode': ({ page, drawText }) => {
    page.pushOperators(setTextRenderingMode(TextRenderingMode.Invisible));
    drawText('Secret answer', 50, 500);
  },
  'painted over': ({ page, drawText }) => {
    drawText('Secret answer', 50, 500);
    page.drawRectangle({ ...PANEL, color: WHITE });
  },
  'coloured like its panel': ({ page, drawText }) => {
    page.drawRectangle({ ...PANEL, color: rgb(0, 0, 0.5) });
    drawText('Secret answer', 50, 500, { color: rgb(0, 0, 0.5) });
  },
  clipped: ({ page, drawText }) => {
    page.pushOperators(pushGraphicsState(), rectangle(0, 0, 20, 20), clip(), endPath());
    drawText('Secret answer', 50, 500);
    page.pushOperators(popGraphicsState());
  },
};

describe('hidden text', () => {
  it.each(Object.keys(HIDING_METHODS))('omits text that is %s', async (method) => {
    const text = await extractText((canvas) => {
      canvas.drawText(SENTENCE, 50, 600);
      HIDING_METHODS[method](canvas);
    });
    expect(text).toBe(SENTENCE);
  });

  it('keeps white text on a dark panel', async () => {
    const text = await extractText(({ page, drawText }) => {
      page.drawRectangle({ ...PANEL, color: rgb(0, 0, 0.5) });
      drawText(SENTENCE, 50, 500, { color: WHITE });
    });
    expect(text).toBe(SENTENCE);
  });

  it('keeps text under a translucent highlight', async () => {
    const text = await extractText(({ page, drawText }) => {
      drawText(SENTENCE, 50, 500);
      page.drawRectangle({ ...PANEL, color: rgb(1, 1, 0), opacity: 0.4 });
    });
    expect(text).toBe(SENTENCE);
  });

  it('keeps one copy of text that is printed twice to look bold', async () => {
    const text = await extractText(({ drawText }) => {
      drawText(SENTENCE, 50, 500);
      drawText(SENTENCE, 50.4, 500);
    });
    expect(text).toBe(SENTENCE);
  });
});
