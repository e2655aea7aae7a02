import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { createPagePhoto, renderPage } from '../../../../../dev/fixtures/photoPage';
import { createProseLines, createRandom } from '../../../../../dev/fixtures/photoText';
import { createOcrEngine } from '../ocrEngine';
import { engine, INTRODUCTION, LARGE_PRINT } from './recognizePages';

describe('pages without legible text', () => {
  it('reports an empty page as blank', async () => {
    expect(await engine.recognizePage(await renderPage([], {}, 1000))).toEqual({ status: 'blank' });
  });

  it('reports a defocused photo as unreadable', async () => {
    const photo = await createPagePhoto(
      createProseLines(createRandom(4), 2),
      {},
      { longSide: 1200, blur: 2.5 },
    );
    expect(await engine.recognizePage(photo)).toEqual({ status: 'unreadable' });
  });

  it('reports a black photo as unreadable', async () => {
    const photo = await sharp({
      create: { width: 800, height: 1000, channels: 3, background: '#050505' },
    })
      .jpeg()
      .toBuffer();
    expect(await engine.recognizePage(photo)).toEqual({ status: 'unreadable' });
  });

  it('reports a page that exceeds its timeout as unreadable', async () => {
    const zeroTimeoutEngine = createOcrEngine(0);
    const result = await zeroTimeoutEngine.recognizePage(
      await renderPage([INTRODUCTION], LARGE_PRINT, 1500),
    );
    await zeroTimeoutEngine.close();
    expect(result).toEqual({ status: 'unreadable' });
  });
});
