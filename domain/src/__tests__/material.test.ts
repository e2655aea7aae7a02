import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { MATERIAL_LIMITS } from '../limits';
import { materialTitleSchema } from '../material';
import { findSizeRefusal, getUploadImageSize, isImageTooSmall } from '../materialFiles';
import { releaseUpload, reserveUpload } from '../materialQuota';
import { getConceptTitle, getFileTitle } from '../materialTitle';

const { maxPdfBytes, maxImageBytes } = MATERIAL_LIMITS;

describe('findSizeRefusal', () => {
  it.each([
    ['pdf', [maxPdfBytes], null],
    ['pdf', [maxPdfBytes + 1], 'pdf_too_large'],
    ['pdf', [0], 'file_empty'],
    ['image', [maxImageBytes, maxImageBytes], null],
    ['image', [maxImageBytes + 1], 'image_too_large'],
    ['image', [maxImageBytes, maxImageBytes, 1], 'images_too_large_in_total'],
    ['image', Array(11).fill(1), 'too_many_images'],
  ])('for kind %s and fileSizes %j returns %s', (kind, fileSizes, expectedCode) => {
    expect(findSizeRefusal(kind, fileSizes)).toBe(expectedCode);
  });
});

describe('getUploadImageSize', () => {
  it('downsizes a 12-megapixel photo', () => {
    expect(getUploadImageSize({ width: 3024, height: 4032 })).toEqual({
      width: 2100,
      height: 2800,
    });
  });

  it('never changes whether an image is large enough', () => {
    const side = fc.integer({ min: 1, max: 20_000 });
    fc.assert(
      fc.property(fc.record({ width: side, height: side }), (size) => {
        expect(isImageTooSmall(getUploadImageSize(size))).toBe(isImageTooSmall(size));
      }),
      { seed: 3 },
    );
  });
});

describe('titles', () => {
  it.each([
    ['water_cycle.PDF', 'Water cycle'],
    ['year-4-fractions.pdf', 'Year 4 fractions'],
    ['Anglo-Saxon  life.pdf', 'Anglo-Saxon life'],
    ['e\u0301te\u0301.pdf', 'Été'],
    ['.pdf', ''],
  ])('turns the file name %s into "%s"', (fileName, expectedTitle) => {
    expect(getFileTitle(fileName)).toBe(expectedTitle);
  });

  it('turns any file name into an empty or a valid title', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 120, size: 'max' }), (fileName) => {
        const title = getFileTitle(fileName);
        expect(title === '' || materialTitleSchema.safeParse(title).success).toBe(true);
        expect(title.isWellFormed()).toBe(true);
      }),
      { seed: 3 },
    );
  });

  it('names a material after its most frequent concept', () => {
    expect(getConceptTitle(['Rivers', 'Rocks', 'Rocks'])).toBe('Rocks');
  });
});

describe('upload quota', () => {
  const family = {
    tier: 'study',
    tierExpiresAt: new Date('2028-01-01'),
    timeZone: 'Pacific/Auckland',
    uploadUsage: { lifetimeCount: 50, monthKey: '2027-01', monthCount: 30 },
  };

  it("refuses an upload beyond the month's limit", () => {
    expect(() => reserveUpload(family, new Date('2027-01-31T10:00Z'))).toThrow(/month limit/);
  });

  it("starts a new month at midnight in the family's time zone", () => {
    expect(reserveUpload(family, new Date('2027-01-31T11:00Z'))).toEqual({
      lifetimeCount: 51,
      monthKey: '2027-02',
      monthCount: 1,
    });
  });

  it("does not credit this month with the release of last month's upload", () => {
    expect(releaseUpload(family.uploadUsage, '2026-12')).toMatchObject({
      lifetimeCount: 49,
      monthCount: 30,
    });
  });
});
