import { describe, expect, it } from 'vitest';

import { createPage, setText } from '../../layout/__tests__/pageBuilder';
import { assessTextQuality } from '../textQuality';

const PROSE =
  'Sound travels through the air as waves which make the thin skin inside your ear shake very quickly';
const FULL_PAGE_IMAGE = { type: 'image', left: 0, top: 0, right: 595, bottom: 842 };

function shiftLetters(text, offset) {
  return text.replace(/\S/g, (letter) => String.fromCharCode(letter.charCodeAt(0) + offset));
}

describe('assessTextQuality', () => {
  it.each([
    ['prose over a background image', 'complete', setText(20, 300, PROSE), [FULL_PAGE_IMAGE]],
    [
      'instructions above a pasted page',
      'partial',
      setText(20, 100, PROSE),
      [{ ...FULL_PAGE_IMAGE, top: 200 }],
    ],
    ['a blank page', 'complete', [], []],
    ['a sheet of sums', 'complete', setText(20, 300, Array(9).fill('(12+3)×4=____')), []],
    ['a scan with a typed title', 'partial', setText(20, 300, 'Homework'), [FULL_PAGE_IMAGE]],
    [
      'a scan with a stamp in its margin',
      'missing',
      setText(20, 830, 'Scanned on Monday'),
      [FULL_PAGE_IMAGE],
    ],
    ['unmapped glyphs', 'garbled', setText(20, 300, PROSE.replace(/\S/g, '\uFFFD')), []],
    ['a shifted character map', 'garbled', setText(20, 300, shiftLetters(PROSE, -29)), []],
  ])('judges %s as %s', (_name, expected, words, objects) => {
    expect(assessTextQuality(createPage([words]), objects)).toBe(expected);
  });
});
