import { drawPdf } from '../../../../dev/fixtures/pdfDocument';
import { extractPages } from '../extractPages';

export const SENTENCE = 'Magnets attract iron and steel.';

/** Returns a one-page PDF. `draw` receives the page and a function that writes 12-point text. */
export function drawPage(draw, size = [595, 842]) {
  return drawPdf(async (document, fonts) => {
    const page = document.addPage(size);
    const drawText = (text, x, y, options = {}) => {
      const { size: fontSize = 12, font = fonts.regular } = options;
      page.drawText(text, { x, y, size: fontSize, font, ...options });
      return x + font.widthOfTextAtSize(text, fontSize);
    };
    await draw({ page, drawText, fonts, document });
  });
}

export async function extractBlocks(draw, size) {
  const { pages } = await extractPages([await drawPage(draw, size)]);
  return pages[0].blocks;
}

export async function extractText(draw, size) {
  return (await extractBlocks(draw, size)).map((block) => block.text).join('\n');
}

export function drawRule(page, left, right, y) {
  page.drawLine({ start: { x: left, y }, end: { x: right, y }, thickness: 0.6 });
}
