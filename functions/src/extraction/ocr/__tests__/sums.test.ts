import { describe, expect, it } from 'vitest';

import { createPagePhoto, renderPage } from '../../../../../dev/fixtures/photoPage';
import { createRandom, createSumLines } from '../../../../../dev/fixtures/photoText';
import {
  INTRODUCTION,
  LARGE_PRINT,
  recognizeImage,
  recognizeScan,
  SMALL_PHOTO,
} from './recognizePages';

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
