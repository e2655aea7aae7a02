import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { countWordErrors, getWordErrorRate } from '../../../../../dev/evaluation/wordErrorRate';
import { createPagePhoto, renderPage } from '../../../../../dev/fixtures/photoPage';
import {
  createProseLines,
  createRandom,
  createSumLines,
  getPlainText,
} from '../../../../../dev/fixtures/photoText';
import { sortBy, splitIntoRuns } from '../../sequences';
import { toSharp } from '../image/greyImage';
import { createOcrEngine, type OcrEngine } from '../ocrEngine';

const INTRODUCTION = 'Work out each answer and write it down.';
const LARGE_PRINT = { fontSizePt: 18 };
const SMALL_PHOTO = { longSide: 1600 };

let engine: OcrEngine;

beforeAll(() => {
  engine = createOcrEngine();
});

afterAll(() => engine.close());

async function recognizeImage(image) {
  const result = await engine.recognizePage(image);
  if (result.status !== 'read') throw new Error(`status is ${result.status}, expected read`);
  const { words } = result.page;
  const rows = splitIntoRuns(
    sortBy(words, (word) => word.baseline),
    (word, [first]) => word.baseline - first.baseline > word.fontSize / 2,
  );
  const lines = rows.map((row) =>
    sortBy(row, (word) => word.left)
      .map((word) => word.text)
      .join(' '),
  );
  return { ...result, words, lines };
}

async function recognizeScan(lines, svg = '') {
  return recognizeImage(await renderPage(lines, { ...LARGE_PRINT, svg }, 1500));
}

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

describe('sums', () => {
  it.each(['Liberation Serif', 'DejaVu Sans'])(
    'reads operators, decimal points and exponents in %s',
    async (fontFamily) => {
      const lines = [INTRODUCTION, ...createSumLines(createRandom(3), 8)];
      const photo = await createPagePhoto(
        lines,
        { ...LARGE_PRINT, fontFamily },
        { ...SMALL_PHOTO, rotationDegrees: -3 },
      );
      expect((await recognizeImage(photo)).lines).toEqual(lines);
    },
  );

  it('distinguishes exponents from degree and percent signs', async () => {
    const lines = [
      INTRODUCTION,
      '5 × 10⁻³ = 0.005',
      'It covers 24 cm² at 100°C.',
      '2.5% + 10⁰ = ____',
    ];
    expect((await recognizeScan(lines)).lines).toEqual(lines);
  });

  it('keeps a question number apart from a decimal', async () => {
    const lines = [INTRODUCTION, '1. 5 + 3 = 8', '1.5 + 3 = 4.5'];
    expect((await recognizeScan(lines)).lines).toEqual(lines);
  });

  it('reads a stacked fraction', async () => {
    const svg = `<g font-size="18"><text x="66" y="150">3</text><rect x="60" y="154" width="22" height="1.2"/>
      <text x="61" y="172">10</text><text x="90" y="160">of 40 = 12</text></g>`;
    expect((await recognizeScan([INTRODUCTION], svg)).lines[1]).toBe('3/10 of 40 = 12');
  });

  it('writes an empty answer box as a blank', async () => {
    const svg = `<g font-size="18"><text x="56" y="160">7 ×</text><text x="128" y="160">= 21</text></g>
      <rect x="90" y="140" width="30" height="28" fill="none" stroke="black"/>`;
    expect((await recognizeScan([INTRODUCTION], svg)).lines[1]).toBe('7 × ____ = 21');
  });

  it('does not read a low-resolution plus sign as a division sign', async () => {
    const sums = Array.from(
      { length: 20 },
      (_, index) => `${37 * index + 5} + ${index + 2} = ____`,
    );
    const style = { fontFamily: 'Liberation Serif', fontSizePt: 11 };
    const { lines } = await recognizeImage(await renderPage([INTRODUCTION, ...sums], style, 1200));
    expect(lines.join(' ')).not.toContain('÷');
  });

  it('keeps the space between a sum and a word that starts with "i"', async () => {
    const lines = [INTRODUCTION, 'So 5 + 4 = 9 is true'];
    expect((await recognizeScan(lines)).lines).toEqual(lines);
  });

  it('keeps the last number of a sum that a word follows', async () => {
    const lines = [INTRODUCTION, 'So 7 + 5 = 12 is true'];
    expect((await recognizeScan(lines)).lines).toEqual(lines);
  });

  it('separates a sum from the short words beside it when the spaces are narrow', async () => {
    const sums = ['So 11 ÷ 1 = 11 is true', 'As 6 - 5 = 1 it is', 'If 4 × 10 = 40 in all'];
    const svg = sums
      .map((sum, index) => `<text x="56" y="${120 + 27 * index}" word-spacing="-0.5">${sum}</text>`)
      .join('');
    const style = { fontFamily: 'Liberation Serif', svg: `<g font-size="18">${svg}</g>` };
    const { lines } = await recognizeImage(await renderPage([INTRODUCTION], style, 1500));
    expect(lines.slice(1)).toEqual(sums);
  });

  it('marks a sum with a blotted operator as unreadable', async () => {
    const blot = '<circle cx="86" cy="104" r="5.5"/>';
    const { lines } = await recognizeScan([INTRODUCTION, '48 ÷ 6 = 8 is the first answer'], blot);
    expect(lines[1]).toBe('\uFFFD is the first answer');
  });

  it('marks a sum with a raised dot as unreadable', async () => {
    const { lines } = await recognizeScan([INTRODUCTION, 'Check that 3·5 + 1 = 4·5 is correct']);
    expect(lines[1]).toBe('Check that \uFFFD is correct');
  });
});

describe('typography', () => {
  it('marks bold terms and no other word', async () => {
    const { words } = await recognizeScan([
      'Melted rock is called **magma** until it',
      'reaches the surface through a **vent** above.',
    ]);
    expect(
      words
        .filter((word) => word.isBold)
        .map((word) => word.text)
        .sort(),
    ).toEqual(['magma', 'vent']);
  });

  it('writes a long answer line between two lines of text as a blank', async () => {
    const svg = `<g font-size="14"><text x="56" y="140">Write the name of each part of the plant on its line.</text>
      <text x="56" y="160">Root</text><text x="56" y="180">Then colour the leaves green and the stem brown.</text></g>
      <rect x="100" y="161" width="260" height="1"/>`;
    expect((await recognizeScan([INTRODUCTION], svg)).lines[2]).toBe('Root ____');
  });

  it('does not write a divider in the next column as a blank', async () => {
    const prose = createProseLines(createRandom(7), 2, 26).filter((line) => /^[^#*]+$/.test(line));
    const createText = (x, row) =>
      `<text x="${x}" y="${140 + 20 * row}" font-size="14">${prose[row]}</text>`;
    const svg = [
      ...[0, 1, 3, 4].map((row) => createText(56, row)),
      ...[0, 1, 2, 3, 4].map((row) => createText(256, row)),
      '<rect x="56" y="178" width="184" height="1"/>',
    ].join('');
    expect((await recognizeScan([INTRODUCTION], svg)).lines[3]).toBe(prose[2]);
  });

  it('keeps accents', async () => {
    const lines = [INTRODUCTION, 'una montaña, la canción, mère, über'];
    expect((await recognizeScan(lines)).lines).toEqual(lines);
  });

  it('distinguishes a blurred circumflex from an acute accent', async () => {
    const lines = [
      INTRODUCTION,
      'Learn the words below before the next lesson.',
      'the head is la tête and the forest is la forêt',
      'the school is une école',
    ];
    const style = { ...LARGE_PRINT, fontFamily: 'Liberation Serif' };
    const photo = await createPagePhoto(lines, style, { ...SMALL_PHOTO, blur: 0.7 });
    expect((await recognizeImage(photo)).lines).toEqual(lines);
  });

  it('keeps bullets', async () => {
    const lines = [INTRODUCTION, '• Copper is a metal', '• Rubber is not'];
    expect((await recognizeScan(lines)).lines).toEqual(lines);
  });

  it('reads a lone "o" as a letter and not as an answer box or a zero', async () => {
    const lines = [
      ...createProseLines(createRandom(5), 1, 52).slice(1, 5),
      'o Rubber is not a metal',
      'Come pan o queso',
    ];
    expect((await recognizeScan(lines)).lines.slice(-2)).toEqual(lines.slice(-2));
  });

  it('reads a page whose longest lines are rows of symbols', async () => {
    const prose = createProseLines(createRandom(6), 6, 54);
    const lines = [...Array(3).fill('#'.repeat(75)), ...prose];
    const { words } = await recognizeImage(
      await renderPage(lines, { fontFamily: 'DejaVu Sans Mono', fontSizePt: 10 }, 2400),
    );
    expect(words.map((word) => word.text)).toContain('volcano');
  });

  it('reads light text on a dark banner', async () => {
    const svg = `<rect x="50" y="120" width="220" height="44" fill="#333"/>
      <text x="64" y="150" font-size="22" font-weight="bold" fill="white">Key vocabulary</text>`;
    expect((await recognizeScan([INTRODUCTION], svg)).lines).toEqual([
      INTRODUCTION,
      'Key vocabulary',
    ]);
  });

  it('reports the rules of a table apart from its text', async () => {
    const svg = `<path d="M56 120H356V160H56ZM206 120V160" fill="none" stroke="black"/>
      <g font-size="18"><text x="64" y="146">Tendon</text><text x="214" y="146">A tough cord</text></g>`;
    const { lines, page } = await recognizeScan([INTRODUCTION], svg);
    expect(lines[1]).toBe('Tendon A tough cord');
    expect(page.graphics?.verticalRules).toHaveLength(3);
  });
});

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
