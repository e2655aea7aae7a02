import { degrees, setTextRenderingMode, TextRenderingMode } from 'pdf-lib';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { buildPdf, drawPdf } from '../../../../dev/fixtures/pdfDocument';
import { extractPages } from '../extractPages';
import { getPageText } from '../pageText';
import { drawPage, extractText, SENTENCE } from './pdfFixtures';

const PARAGRAPH = `${SENTENCE} Every magnet has a north pole and a south pole. Opposite poles pull towards each other, while matching poles push each other away. A compass needle is a small magnet that swings until it points north.`;
const typesetPdf = await buildPdf([{ type: 'paragraph', text: PARAGRAPH }]);
const pageJpeg = (await (await extractPages([typesetPdf])).renderPageImage(1)).bytes;

/** Returns the mean grey level of the page image within the bounds of the first word. */
async function measureFirstWord(extraction) {
  const { bytes, width, height } = await extraction.renderPageImage(1);
  const { bounds } = extraction.pages[0].blocks[0].words[0];
  const [left, top] = [Math.round(bounds.x * width), Math.round(bounds.y * height)];
  const region = {
    left,
    top,
    width: Math.round(bounds.width * width),
    height: Math.round(bounds.height * height),
  };
  const pixels = await sharp(bytes).extract(region).greyscale().raw().toBuffer();
  return pixels.reduce((sum, pixel) => sum + pixel, 0) / pixels.length;
}

async function drawFullPageImage(document, page, jpeg) {
  page.drawImage(await document.embedJpg(Uint8Array.from(jpeg)), {
    x: 0,
    y: 0,
    width: 595,
    height: 842,
  });
}

describe('text layers', () => {
  it('returns typed blocks for each page', async () => {
    const pdf = await buildPdf([
      { type: 'heading', text: 'Magnets' },
      { type: 'paragraph', text: PARAGRAPH },
      { type: 'page_break' },
      { type: 'list', items: ['Iron is magnetic.'] },
      { type: 'paragraph', text: PARAGRAPH },
      {
        type: 'table',
        rows: [
          ['Attract', 'Pull together'],
          ['Repel', 'Push apart'],
        ],
      },
    ]);
    const { pages } = await extractPages([pdf]);
    expect(pages.map((page) => page.blocks.map((block) => [block.type, block.text]))).toEqual([
      [
        ['heading', 'Magnets'],
        ['paragraph', PARAGRAPH],
      ],
      [
        ['list_item', '• Iron is magnetic.'],
        ['paragraph', PARAGRAPH],
        ['table_row', 'Attract | Pull together'],
        ['table_row', 'Repel | Push apart'],
      ],
    ]);
  });

  it.each([
    [90, 90],
    [0, 90],
    [0, 180],
    [270, 0],
  ])(
    'locates words on a page rotated by %i° with text at %i°',
    async (pageDegrees, textDegrees) => {
      const pdf = await drawPage(({ page, drawText }) => {
        page.setRotation(degrees(pageDegrees));
        page.setCropBox(20, 40, 550, 760);
        drawText(SENTENCE, 300, 400, { rotate: degrees(textDegrees) });
      });
      const extraction = await extractPages([pdf]);
      expect(getPageText(extraction.pages[0])).toBe(SENTENCE);
      expect(await measureFirstWord(extraction)).toBeLessThan(230);
    },
  );

  it('omits a diagonal watermark', async () => {
    const text = await extractText(({ drawText }) => {
      drawText(SENTENCE, 50, 500);
      drawText('SAMPLE', 100, 300, { size: 80, rotate: degrees(45) });
    });
    expect(text).toBe(SENTENCE);
  });

  it('reads a web page that was saved as one long sheet', async () => {
    expect(await extractText(({ drawText }) => drawText(SENTENCE, 50, 6000), [600, 12_000])).toBe(
      SENTENCE,
    );
  });

  it('bounds the image of a huge page', async () => {
    const pdf = await drawPage(
      ({ drawText }) => drawText(SENTENCE, 9000, 90_000, { size: 4000 }),
      [200_000, 200_000],
    );
    expect(await (await extractPages([pdf])).renderPageImage(1)).toMatchObject({
      width: 1400,
      height: 1400,
    });
  });

  it('does not send a full-page picture in a typeset document to OCR', async () => {
    const picture = await sharp({
      create: { width: 60, height: 80, channels: 3, background: 'green' },
    })
      .jpeg()
      .toBuffer();
    const pdf = await drawPdf(async (document, fonts) => {
      for (const y of [400, 500])
        document.addPage().drawText(SENTENCE, { x: 50, y, size: 12, font: fonts.regular });
      await drawFullPageImage(document, document.addPage([595, 842]), picture);
    });
    expect((await extractPages([pdf])).pages[2]).toEqual({
      pageNumber: 3,
      source: 'text',
      blocks: [],
    });
  });
});

describe('OCR', () => {
  it('reads a scan from its pixels rather than from its invisible text layer', async () => {
    const pdf = await drawPage(async ({ document, page, drawText }) => {
      await drawFullPageImage(document, page, pageJpeg);
      page.pushOperators(setTextRenderingMode(TextRenderingMode.Invisible));
      drawText('Maqnets attrect lron '.repeat(6), 20, 500, { size: 9 });
    });
    const { pages } = await extractPages([pdf]);
    expect([pages[0].source, getPageText(pages[0])]).toEqual(['ocr', PARAGRAPH]);
  });

  it('locates words on a scan that is placed with margins', async () => {
    const pdf = await drawPage(async ({ document, page }) => {
      page.drawImage(await document.embedJpg(Uint8Array.from(pageJpeg)), {
        x: 60,
        y: 20,
        width: 500,
        height: 708,
      });
    });
    const extraction = await extractPages([pdf]);
    expect(getPageText(extraction.pages[0])).toBe(PARAGRAPH);
    expect(await measureFirstWord(extraction)).toBeLessThan(230);
  });

  it('locates words on the upright image of a sideways scan', async () => {
    const jpeg = await sharp(pageJpeg).rotate(90).jpeg({ quality: 92 }).toBuffer();
    const pdf = await drawPdf(async (document) => {
      const page = document.addPage([842, 595]);
      page.drawImage(await document.embedJpg(Uint8Array.from(jpeg)), page.getSize());
    });
    const extraction = await extractPages([pdf]);
    expect(await extraction.renderPageImage(1)).toMatchObject({ width: 990, height: 1400 });
    expect(await measureFirstWord(extraction)).toBeLessThan(230);
  });

  it('locates words on the upright image of a sideways photo', async () => {
    const photo = await sharp(pageJpeg)
      .rotate(90)
      .withMetadata({ orientation: 3 })
      .jpeg({ quality: 92 })
      .toBuffer();
    const extraction = await extractPages([photo]);
    expect(getPageText(extraction.pages[0])).toBe(PARAGRAPH);
    expect(await measureFirstWord(extraction)).toBeLessThan(230);
  });

  it('names an unreadable photo and reads the others', async () => {
    const blurredJpeg = await sharp(pageJpeg).blur(4).toBuffer();
    const { pages, unreadablePageNumbers } = await extractPages([blurredJpeg, pageJpeg]);
    expect([unreadablePageNumbers, pages.map(getPageText)]).toEqual([[1], ['', PARAGRAPH]]);
  });
});
