import { findPhrase, type SearchableText, splitPlainWords, type WordRange } from './phraseSearch';

/** Words further apart than this rarely belong to one statement. */
const MAX_SPAN_WORD_COUNT = 28;
const MAX_OCCURRENCE_COUNT = 6;

/** The words of each alternative phrase. */
type Group = string[][];

const groupsByEvidence = new WeakMap<readonly string[], Group[]>();

function getGroups(evidence: readonly string[]): Group[] {
  const groups =
    groupsByEvidence.get(evidence) ??
    evidence.map((group) => group.split('|').map(splitPlainWords));
  groupsByEvidence.set(evidence, groups);
  return groups;
}

function findGroup(text: SearchableText, group: Group): WordRange[] {
  return group.flatMap((words) => findPhrase(text, words));
}

function containsGroup(text: SearchableText, group: Group): boolean {
  return group.some((words) => findPhrase(text, words).length > 0);
}

/** Returns the first word of each way to write the answer; a text that states it has one. */
export function listAnswerWords(evidence: readonly string[]): string[] {
  return (getGroups(evidence)[0] ?? []).flatMap((words) => words.slice(0, 1));
}

export function findAnswer(text: SearchableText, evidence: readonly string[]): WordRange[] {
  return findGroup(text, getGroups(evidence)[0] ?? []);
}

function isCompatible(range: WordRange, other: WordRange): boolean {
  const isDisjoint = range.end <= other.start || range.start >= other.end;
  const spanWordCount = Math.max(range.end, other.end) - Math.min(range.start, other.start);
  return isDisjoint && spanWordCount <= MAX_SPAN_WORD_COUNT;
}

/** Returns `chosen` and one range of each group, all compatible, or null if there is no such choice. */
function chooseRanges(
  [ranges, ...laterGroups]: WordRange[][],
  chosen: WordRange[],
): WordRange[] | null {
  if (!ranges) return chosen;
  for (const range of ranges) {
    const fits = chosen.every((other) => isCompatible(range, other));
    const choice = fits ? chooseRanges(laterGroups, [...chosen, range]) : null;
    if (choice) return choice;
  }
  return null;
}

/** Returns whether every group of `evidence` occurs somewhere in `text`. */
export function containsEvidence(text: SearchableText, evidence: readonly string[]): boolean {
  return getGroups(evidence).every((group) => containsGroup(text, group));
}

/**
 * Returns the number of words from the first piece of `evidence` in `text` to the last, or null
 * unless all its groups occur close together, each in words of its own.
 */
export function measureEvidenceSpan(
  text: SearchableText,
  evidence: readonly string[],
): number | null {
  if (!containsEvidence(text, evidence)) return null;
  const ranges = chooseRanges(
    getGroups(evidence).map((group) => findGroup(text, group).slice(0, MAX_OCCURRENCE_COUNT)),
    [],
  );
  return (
    ranges &&
    Math.max(...ranges.map(({ end }) => end)) - Math.min(...ranges.map(({ start }) => start))
  );
}

/** Returns how many groups of `evidence` occur in `text` only as a paraphrase that `wording` lacks. */
export function countParaphrases(
  text: SearchableText,
  wording: SearchableText,
  evidence: readonly string[],
): number {
  return getGroups(evidence).filter(
    (group) =>
      !group.some((words) => containsGroup(text, [words]) && containsGroup(wording, [words])),
  ).length;
}
