import { findPhrase, type SearchableText, type WordRange } from './phraseSearch';

/** Words further apart than this rarely belong to one statement. */
const MAX_SPAN_WORD_COUNT = 28;
const MAX_OCCURRENCE_COUNT = 6;

function findGroup(text: SearchableText, group: string): WordRange[] {
  return group.split('|').flatMap((phrase) => findPhrase(text, phrase));
}

function isCompatible(range: WordRange, other: WordRange): boolean {
  const isDisjoint = range.end <= other.start || range.start >= other.end;
  const spanWordCount = Math.max(range.end, other.end) - Math.min(range.start, other.start);
  return isDisjoint && spanWordCount <= MAX_SPAN_WORD_COUNT;
}

function canChooseRanges([ranges, ...laterGroups]: WordRange[][], chosen: WordRange[]): boolean {
  if (!ranges) return true;
  return ranges.some(
    (range) =>
      chosen.every((other) => isCompatible(range, other)) &&
      canChooseRanges(laterGroups, [...chosen, range]),
  );
}

/** Returns whether every group of `evidence` occurs somewhere in `text`. */
export function containsEvidence(text: SearchableText, evidence: readonly string[]): boolean {
  return evidence.every((group) => findGroup(text, group).length > 0);
}

/** Returns whether the groups of `evidence` occur close together, each in words of its own. */
export function statesEvidence(text: SearchableText, evidence: readonly string[]): boolean {
  if (!containsEvidence(text, evidence)) return false;
  const groups = evidence.map((group) => findGroup(text, group).slice(0, MAX_OCCURRENCE_COUNT));
  return canChooseRanges(groups, []);
}
