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
  return getGroups(evidence).every((group) => containsGroup(text, group));
}

/** Returns whether the groups of `evidence` occur close together, each in words of its own. */
export function statesEvidence(text: SearchableText, evidence: readonly string[]): boolean {
  if (!containsEvidence(text, evidence)) return false;
  const groups = getGroups(evidence).map((group) =>
    findGroup(text, group).slice(0, MAX_OCCURRENCE_COUNT),
  );
  return canChooseRanges(groups, []);
}
