import { expect, it } from 'vitest';

import { createInput } from '../../segments/__tests__/createInput';
import { writeWordListCandidates } from '../writeWordListCandidates';

it('reads a list of often misspelled words as a spelling list', () => {
  const rows = ['accommodate | committee | separate', 'occurred | tomorrow | business'];

  const candidates = writeWordListCandidates(createInput(['# Often misspelled words', ...rows]));

  expect(candidates.map(({ factKey }) => factKey)).toContain('spelling:committee');
});

it('reads suffixes without hyphens from a table with an example column', () => {
  const rows = [
    'Suffix | Meaning | Example',
    'less | without | hopeless',
    'ful | full of | joyful',
    'ist | a person | artist',
    'ward | towards | homeward',
  ];

  const candidates = writeWordListCandidates(createInput(rows));

  expect(candidates.find(({ stem }) => stem.includes('“-less”'))?.answer).toBe('without');
});
