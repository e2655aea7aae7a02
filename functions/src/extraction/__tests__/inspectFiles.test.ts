import { MATERIAL_LIMITS } from '@pagesprout/domain/limits';
import fc from 'fast-check';
import { PDFHexString } from 'pdf-lib';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { buildPdf, drawPdf } from '../../../../dev/fixtures/pdfDocument';
import { inspectFiles } from '../inspectFiles';
import { SENTENCE } from './pdfFixtures';

function createImage(format, width = 800, height = 1000) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .toFormat(format)
    .toBuffer();
}

function createPdf(pageCount) {
  const pageBreaks = Array.from({ length: pageCount - 1 }, () => ({ type: 'page_break' }));
  return buildPdf([{ type: 'paragraph', text: SENTENCE }, ...pageBreaks]);
}

/** Declares standard encryption with a password that the empty password does not match. */
function createLockedPdf() {
  return drawPdf((document) => {
    const { context } = document;
    const hash = PDFHexString.of('ab'.repeat(32));
    document.addPage();
    context.trailerInfo.Encrypt = context.register(
      context.obj({ Filter: 'Standard', V: 1, R: 2, O: hash, U: hash, P: -4 }),
    );
    context.trailerInfo.ID = context.obj([hash, hash]);
  });
}

function padFile(file, byteCount) {
  return Buffer.concat([file], byteCount);
}

function truncateFile(file) {
  return file.subarray(0, Math.floor(file.length * 0.7));
}

const [pdf, jpeg, png] = await Promise.all([createPdf(1), createImage('jpeg'), createImage('png')]);

describe('inspectFiles', () => {
  it('accepts a PDF at the page limit', async () => {
    expect(await inspectFiles([await createPdf(30)])).toEqual({
      status: 'accepted',
      kind: 'pdf',
      pageCount: 30,
      contentTypes: ['application/pdf'],
    });
  });

  it('accepts a PDF with bytes before its header', async () => {
    expect(await inspectFiles([Buffer.concat([Buffer.from('\r\n\r\n'), pdf])])).toMatchObject({
      status: 'accepted',
    });
  });

  it('accepts images of both types as one material', async () => {
    expect(await inspectFiles([jpeg, png])).toEqual({
      status: 'accepted',
      kind: 'image',
      pageCount: 2,
      contentTypes: ['image/jpeg', 'image/png'],
    });
  });

  it.each([
    ['no file', 'file_empty', () => []],
    ['an empty file', 'file_empty', () => [new Uint8Array()]],
    ['plain text', 'file_type_unsupported', () => [Buffer.from(SENTENCE)]],
    ['a WebP image', 'file_type_unsupported', () => [createImage('webp')]],
    ['a PDF with an image', 'file_type_unsupported', () => [pdf, jpeg]],
    ['a truncated PDF', 'file_damaged', () => [truncateFile(pdf)]],
    ['a PDF with no structure', 'file_damaged', () => [Buffer.from('%PDF-1.7\nnothing\n%%EOF')]],
    ['a truncated JPEG', 'file_damaged', () => [truncateFile(jpeg)]],
    ['a truncated PNG', 'file_damaged', () => [truncateFile(png)]],
    ['a PDF with a password', 'pdf_password_protected', () => [createLockedPdf()]],
    ['an oversized PDF', 'pdf_too_large', () => [padFile(pdf, MATERIAL_LIMITS.maxPdfBytes + 1)]],
    ['31 pages', 'pdf_too_many_pages', () => [createPdf(31)]],
    [
      'an oversized image',
      'image_too_large',
      () => [padFile(jpeg, MATERIAL_LIMITS.maxImageBytes + 1)],
    ],
    ['a short side of 799 px', 'image_too_small', () => [jpeg, createImage('jpeg', 1200, 799)]],
    ['64 megapixels', 'image_too_many_pixels', () => [createImage('jpeg', 8000, 8000)]],
    ['11 images', 'too_many_images', () => Array(11).fill(jpeg)],
    [
      '30 MB of images',
      'images_too_large_in_total',
      () => Array(3).fill(padFile(jpeg, MATERIAL_LIMITS.maxImageBytes)),
    ],
  ])('refuses %s as %s', async (_name, refusalCode, createFiles) => {
    expect(await inspectFiles(await Promise.all(createFiles()))).toEqual({
      status: 'refused',
      refusalCode,
    });
  });

  it('accepts or refuses a file with corrupted bytes', async () => {
    const corruptions = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 20 });
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(pdf, jpeg, png), corruptions, async (file, changes) => {
        const corrupted = Uint8Array.from(file);
        for (const [offset, value] of changes) corrupted[offset % file.length] = value;
        expect((await inspectFiles([corrupted])).status).toMatch(/^(accepted|refused)$/);
      }),
      { seed: 7, numRuns: 60 },
    );
  });
});
