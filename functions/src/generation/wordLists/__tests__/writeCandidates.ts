import { createInput } from '../../segments/__tests__/createInput';
import { writeWordListCandidates } from '../writeWordListCandidates';

export function writeCandidates(blocks: string[], overrides = {}) {
  return writeWordListCandidates(createInput(blocks, overrides));
}

export function findCandidate(blocks: string[], stemPart: string) {
  return writeCandidates(blocks).find(({ stem }) => stem.includes(stemPart));
}
