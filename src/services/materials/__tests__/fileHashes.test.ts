import { createHash } from 'node:crypto';

import fc from 'fast-check';

import { combineHashes, hashBytes } from '../fileHashes';

const hashWithNode = (data) => createHash('sha256').update(data).digest('hex');

describe('hashBytes', () => {
  it("matches Node's SHA-256 at any length, across slice boundaries", async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(40_000), fc.uint8Array({ minLength: 1 }), async (length, pattern) => {
        const bytes = Buffer.alloc(length, pattern);
        expect(await hashBytes(bytes)).toBe(hashWithNode(bytes));
      }),
      { seed: 3, numRuns: 20 },
    );
  });

  it('yields to timers, so that one can abort it', async () => {
    const controller = new AbortController();
    setTimeout(() => controller.abort());
    const hash = hashBytes(new Uint8Array(20 * 1024 * 1024), { signal: controller.signal });
    await expect(hash).rejects.toThrow(/aborted/);
  });
});

describe('combineHashes', () => {
  it("returns a single file's own hash", () => {
    expect(combineHashes(['ab'])).toBe('ab');
  });

  it('hashes the sorted hashes of several files', () => {
    expect(combineHashes(['cd', 'ab'])).toBe(hashWithNode('abcd'));
  });
});
