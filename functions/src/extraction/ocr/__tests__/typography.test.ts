import { describe, expect, it } from 'vitest';

import { createPagePhoto, renderPage } from '../../../../../dev/fixtures/photoPage';
import { createProseLines, createRandom } from '../../../../../dev/fixtures/photoText';
import {
  INTRODUCTION,
  LARGE_PRINT,
  recognizeImage,
  recognizeScan,
  SMALL_PHOTO,
} from './recognizePages';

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
