import { randomBytes } from 'node:crypto';

import fc from 'fast-check';
import JSZip from 'jszip';
import { expect, it } from 'vitest';

import { packZipVolumes } from '../zipVolumes';

const MAX_BYTES = 5000;

function createEntry(sizeBytes, index) {
  return { name: `Zoë/${index}`, bytes: randomBytes(sizeBytes), isCompressible: index % 2 === 0 };
}

it('packs every entry once, unchanged, into volumes within the limit', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(4000), { maxLength: 12 }), async (sizes) => {
      const entries = sizes.map(createEntry);
      const unpacked = [];
      for await (const volume of packZipVolumes(entries, MAX_BYTES)) {
        expect(volume.length).toBeLessThanOrEqual(MAX_BYTES);
        for (const file of Object.values((await JSZip.loadAsync(volume)).files)) {
          unpacked.push([file.name, (await file.async('nodebuffer')).toString('hex')]);
        }
      }
      expect(unpacked).toEqual(entries.map(({ name, bytes }) => [name, bytes.toString('hex')]));
    }),
    { seed: 7, numRuns: 25 },
  );
});

it('reads no more than one entry beyond the current volume', async () => {
  let readCount = 0;
  async function* listEntries() {
    while (readCount < 100) yield createEntry(3000, readCount++);
  }

  await packZipVolumes(listEntries(), MAX_BYTES).next();

  expect(readCount).toBe(2);
});
