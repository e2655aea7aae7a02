import { createInput } from '../../segments/__tests__/createInput';
import { writeMathsCandidates } from '../writeMathsCandidates';

const FILLER_SUMS = ['911 + 1 =', '912 + 1 =', '913 + 1 ='];

/** Returns the candidates for `blocks` on a sheet that has enough other sums to count as maths. */
export function solveSheet(blocks: string[], schoolYear: number | null = null) {
  return writeMathsCandidates(createInput([...FILLER_SUMS, ...blocks], { schoolYear })).filter(
    ({ source }) => source.blockIndex >= FILLER_SUMS.length,
  );
}

export function listAnswers(blocks: string[]) {
  return solveSheet(blocks).map(({ answer }) => answer);
}
