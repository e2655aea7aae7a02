import nounSets from '../data/nounSets.json';

/** Nouns that stories use, in sets of things that are told apart easily. Model-written. */
export interface NounSet {
  /** "thing", "place", "animal" or "role". */
  kind: string;
  isMass?: boolean;
  /** True for things that a character can carry, hide or sell. */
  isPortable?: boolean;
  /** A WordNet category whose other members also belong to the set. */
  category?: string;
  /** Each group holds nouns that could be taken for one another. Only its first is a distractor. */
  groups: string[][];
}

export const NOUN_SETS: readonly NounSet[] = nounSets.map(({ nouns, ...set }) => ({
  ...set,
  groups: nouns.split(' ').map((group) => group.split('/')),
}));
