import fc from 'fast-check';
import { expect, it } from 'vitest';

import { getDirectoryName } from '../entryNames';

it.each([
  ['Zoë', '01 Zoë'],
  ['../../etc/passwd', '01 etc passwd'],
  ['C:\\CON.', '01 C CON'],
  ['???', '01'],
])('names the directory for %s "%s"', (label, expected) => {
  expect(getDirectoryName(0, label)).toBe(expected);
});

it('returns one short, portable path segment for any label', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', size: 'large' }), fc.string(), (start, end) => {
      const name = getDirectoryName(0, end + start + end);
      expect(name).not.toMatch(/[\\/:*?"<>|.\p{C}]|\s$/u);
      expect(Buffer.byteLength(name)).toBeLessThan(255);
    }),
    { seed: 7 },
  );
});
