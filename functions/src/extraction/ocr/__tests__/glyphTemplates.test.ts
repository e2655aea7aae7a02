import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { renderPage } from '../../../../../dev/fixtures/photoPage';
import { connectRuns, mergeComponents } from '../image/components';
import { toGreyImage, toSharp } from '../image/greyImage';
import { createInkMap, findInkComponents } from '../image/inkMap';
import { createWord } from '../lines/glyphReader';
import { stackGlyphs } from '../lines/glyphs';
import { createGlyphTemplates } from '../lines/glyphTemplates';

const PAGE_HEIGHT = 1684;
const PIXELS_PER_POINT = 2;
const LINE_HEIGHT_PT = 40;

/** Prints one word a line. The last is shifted by `offset` pixels. */
async function printWords(texts, { fontFamily = 'Liberation Sans', offset = 0 } = {}) {
  const baselines = texts.map((_, index) => (index + 1) * LINE_HEIGHT_PT);
  const elements = texts.map((text, index) => {
    const shift = index === texts.length - 1 ? offset / PIXELS_PER_POINT : 0;
    return `<text x="${50 + shift}" y="${baselines[index] + shift}" font-size="22" letter-spacing="2">${text}</text>`;
  });
  const page = await renderPage([], { fontFamily, svg: elements.join('') }, PAGE_HEIGHT);
  const ink = await createInkMap(await toGreyImage(toSharp(page).blur(1)));
  const components = findInkComponents(ink);
  const words = baselines.map((baselinePt) => {
    const baseline = PIXELS_PER_POINT * baselinePt;
    const pieces = components.filter(({ bottom }) => Math.abs(bottom - baseline) < LINE_HEIGHT_PT);
    return { glyphs: stackGlyphs(pieces), metrics: { baseline, ascent: 32 } };
  });
  return { ink, words };
}

/** Learns each of `learntTexts` as `readings` has it, and then matches `text`. */
async function matchAfterLearning(
  learntTexts,
  text,
  { readings = learntTexts, confidence = 96, ...style } = {},
) {
  const { ink, words } = await printWords([...learntTexts, text], style);
  const templates = createGlyphTemplates(ink);
  readings.forEach((reading, index) =>
    templates.learnWord(createWord(reading, confidence, words[index].glyphs), words[index].metrics),
  );
  return templates.matchWord(words.at(-1).glyphs, words.at(-1).metrics);
}

/** Cuts `glyph` along its middle column, as a faint hairline does. */
function splitGlyph({ left, right, runs }) {
  const middle = Math.round((left + right) / 2);
  return [
    runs.map((run) => ({ ...run, end: Math.min(run.end, middle) })),
    runs.map((run) => ({ ...run, start: Math.max(run.start, middle + 1) })),
  ].map((half) => mergeComponents(connectRuns(half.filter(({ start, end }) => start < end))));
}

describe('glyph templates', () => {
  it('spells a new word from learnt letters at any sub-pixel offset', async () => {
    await fc.assert(
      fc.asyncProperty(fc.double({ min: 0, max: 1, noNaN: true }), async (offset) => {
        expect(await matchAfterLearning(['heart', 'bones'], 'shorten', { offset })).toBe('shorten');
      }),
      { seed: 1, numRuns: 6 },
    );
  });

  describe.each(['Liberation Sans', 'Liberation Serif'])('in %s', (fontFamily) => {
    it.each([
      ['eat', 'cat'],
      ['hat', 'bat'],
      ['fall', 'fail'],
      ['end.', 'end,'],
    ])('does not take the letters of "%s" for those of "%s"', async (learntText, text) => {
      expect(await matchAfterLearning([learntText], text, { fontFamily })).toBeUndefined();
    });
  });

  it.each(['2024', 'x', '+', 'at2'])('leaves "%s" to Tesseract', async (text) => {
    expect(await matchAfterLearning([text], text)).toBeUndefined();
  });

  it('leaves a word that is not in the dictionary to Tesseract', async () => {
    expect(await matchAfterLearning(['heart'], 'thrae')).toBeUndefined();
  });

  it('matches a letter that has broken in two', async () => {
    const { ink, words } = await printWords(['then', 'hen']);
    const templates = createGlyphTemplates(ink);
    templates.learnWord(createWord('then', 96, words[0].glyphs), words[0].metrics);
    const [first, ...others] = words[1].glyphs;
    const glyphs = [...splitGlyph(first), ...others];
    expect(templates.matchWord(glyphs, words[1].metrics)).toBe('hen');
  });

  it('learns nothing from a word with one broken letter and one touching pair', async () => {
    const { ink, words } = await printWords(['burn', 'burn']);
    const [first, second] = words.map(({ glyphs: [b, u, ...others] }) => [
      b,
      ...splitGlyph(u),
      mergeComponents(others),
    ]);
    const templates = createGlyphTemplates(ink);
    templates.learnWord(createWord('burn', 96, first), words[0].metrics);
    expect(templates.matchWord(second, words[1].metrics)).toBeUndefined();
  });

  it('learns nothing from an uncertain reading', async () => {
    expect(await matchAfterLearning(['heart'], 'earth', { confidence: 80 })).toBeUndefined();
  });

  it('leaves a shape that has been read in two ways to Tesseract', async () => {
    const readings = ['bat', 'hat'];
    expect(await matchAfterLearning(['bat', 'bat'], 'bat', { readings })).toBeUndefined();
  });
});
