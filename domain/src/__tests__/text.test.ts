import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createTextSchema, getComparisonKey, normalizeText } from '../text';

describe('normalizeText', () => {
  it('collapses spaces, tabs, line breaks and no-break spaces', () => {
    expect(normalizeText(' Food\t\n\u00a0chains ')).toBe('Food chains');
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
      }),
      { seed: 1 },
    );
  });
});

describe('getComparisonKey', () => {
  it('ignores case and spacing', () => {
    expect(getComparisonKey(' FOOD  Chains')).toBe(getComparisonKey('foodchains'));
  });

  it('ignores whether an accent is composed', () => {
    expect(getComparisonKey('Franc\u0327ais')).toBe(getComparisonKey('Français'));
  });
});

describe('createTextSchema', () => {
  it('checks the length after normalising', () => {
    expect(createTextSchema(1, 3, 'length').parse('  Mia  ')).toBe('Mia');
  });

  it('reports its code for blank text', () => {
    expect(createTextSchema(1, 3, 'length').safeParse('  ').error.issues[0].message).toBe('length');
  });
});
