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
  'white on white': ({ write }) => write('Secret answer', 50, 500, { color: WHITE }),
  transparent: ({ write }) => write('Secret answer', 50, 500, { opacity: 0 }),
  'off the page': ({ write }) => write('Secret answer', 700, 500),
  'in the invisible render mode': ({ page, write }) => {
    page.pushOperators(setTextRenderingMode(TextRenderingMode.Invisible));
    write('Secret answer', 50, 500);
  },
  'painted over': ({ page, write }) => {
    write('Secret answer', 50, 500);
    page.drawRectangle({ ...PANEL, color: WHITE });
  },
  'coloured like its panel': ({ page, write }) => {
    page.drawRectangle({ ...PANEL, color: rgb(0, 0, 0.5) });
    write('Secret answer', 50, 500, { color: rgb(0, 0, 0.5) });
  },
  clipped: ({ page, write }) => {
    page.pushOperators(pushGraphicsState(), rectangle(0, 0, 20, 20), clip(), endPath());
    write('Secret answer', 50, 500);
    page.pushOperators(popGraphicsState());
  },
};

describe('hidden text', () => {
  it.each(Object.keys(HIDING_METHODS))('omits text that is %s', async (method) => {
    const text = await extractText((canvas) => {
      canvas.write(SENTENCE, 50, 600);
      HIDING_METHODS[method](canvas);
    });
    expect(text).toBe(SENTENCE);
  });

  it('keeps white text on a dark panel', async () => {
    const text = await extractText(({ page, write }) => {
      page.drawRectangle({ ...PANEL, color: rgb(0, 0, 0.5) });
      write(SENTENCE, 50, 500, { color: WHITE });
    });
    expect(text).toBe(SENTENCE);
  });

  it('keeps text under a translucent highlight', async () => {
    const text = await extractText(({ page, write }) => {
      write(SENTENCE, 50, 500);
      page.drawRectangle({ ...PANEL, color: rgb(1, 1, 0), opacity: 0.4 });
    });
    expect(text).toBe(SENTENCE);
  });

  it('keeps one copy of text that is printed twice to look bold', async () => {
    const text = await extractText(({ write }) => {
      write(SENTENCE, 50, 500);
      write(SENTENCE, 50.4, 500);
    });
    expect(text).toBe(SENTENCE);
  });
});
