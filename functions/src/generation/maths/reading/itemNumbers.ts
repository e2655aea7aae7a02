import type { Block } from '../../../extraction/types';

/** "7" or "2.7", unless an operator follows and makes it an operand. */
const LEADING_NUMBER = /^(\d{1,2}\.)?(\d{1,2})(?= (?![+−×÷=x–-]))/;
const ITEM_NUMBER =
  /^\d{1,2} (?=\d+(?![\d/])|\p{Lu}\p{Ll})|^\d{1,2}\.\d{1,2} (?=[\d_(]|\p{Lu}\p{Ll})/u;

function isFollowedBy(block: Block | undefined, next: Block | undefined): boolean {
  const [, section, number] = LEADING_NUMBER.exec(block?.text ?? '') ?? [];
  const [, nextSection, nextNumber] = LEADING_NUMBER.exec(next?.text ?? '') ?? [];
  return section === nextSection && Number(number) + 1 === Number(nextNumber);
}

/**
 * Returns the length of a bare item number, as in "7 25 + 18" or "2.7 25 + 18", that is in sequence
 * with a neighbour's. Returns 0 when the block at `index` has none.
 */
export function getItemNumberLength(blocks: readonly Block[], index: number): number {
  const [previous, block, next] = [blocks[index - 1], blocks[index], blocks[index + 1]];
  const isInSequence = isFollowedBy(previous, block) || isFollowedBy(block, next);
  return isInSequence ? (ITEM_NUMBER.exec(block?.text ?? '')?.[0].length ?? 0) : 0;
}
