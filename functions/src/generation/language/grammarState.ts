import { createWordSet, type Reading } from './tokens';

/** A clause that has started and still needs its finite verb. */
interface OpenClause {
  hasSubject: boolean;
  isPlural?: boolean;
  /** True once a preposition or clause follows the subject's head, which fixes its number. */
  isHeadFixed: boolean;
}

/** What a left-to-right parse remembers of the words so far. */
export interface GrammarState {
  /** The last reading that was not an adverb. */
  previous: Reading | null;
  openClauses: OpenClause[];
  lastVerb: Reading | null;
  lastFiniteVerb: Reading | null;
  /** True when a conjunction or punctuation mark came after the last verb. */
  hasBoundary: boolean;
  /** True after a determiner and until its noun. */
  needsNoun: boolean;
  isLastNounPlural: boolean;
  /** True when `previous` is a verb other than "be" that directly follows a noun. */
  isVerbAfterNoun: boolean;
}

const NEW_CLAUSE: OpenClause = { hasSubject: false, isHeadFixed: false };
const BARE_INFINITIVE_VERBS = createWordSet('help let make do');
const LINKING_VERBS = createWordSet('be become get stay remain look feel seem grow turn');
const UNGRAMMATICAL = 8;

export const INITIAL_STATE: GrammarState = {
  previous: null,
  openClauses: [NEW_CLAUSE],
  lastVerb: null,
  lastFiniteVerb: null,
  hasBoundary: false,
  needsNoun: false,
  isLastNounPlural: false,
  isVerbAfterNoun: false,
};

function isNominal(reading: Reading | null): boolean {
  return ['noun', 'proper', 'pronoun', 'number'].includes(reading?.tag ?? '');
}

function getAgreementCost(verb: Reading, isSubjectPlural: boolean | undefined): number {
  if (verb.isPlural === undefined || isSubjectPlural === undefined) return 0;
  return verb.isPlural === isSubjectPlural ? 0 : 5;
}

function getFiniteVerbCost(state: GrammarState, verb: Reading): number {
  const { previous, lastFiniteVerb } = state;
  const clause = state.openClauses.at(-1);
  if (!previous) return verb.verbForm === 'base' ? 1.5 : 3;
  if (previous.tag === 'preposition') return 5;
  const isCoordinated = previous.tag === 'conjunction' || previous.lemma === ',';
  if (isCoordinated && lastFiniteVerb && (!clause || previous.tag === 'conjunction')) {
    if (verb.verbForm !== lastFiniteVerb.verbForm && verb.tag !== 'modal') return 3.5;
    if (verb.verbForm !== 'third_person' || previous.tag !== 'conjunction') return 0.6;
    // "… stems and leaves" continues a list, where "… the Alps and flows" starts a predicate.
    return state.isLastNounPlural ? 1.4 : -0.6;
  }
  if (previous.tag === 'conjunction') return UNGRAMMATICAL;
  const adjacencyCost = previous.tag === 'verb' || previous.tag === 'adjective' ? 2.5 : 0;
  if (clause?.hasSubject) return adjacencyCost + getAgreementCost(verb, clause.isPlural);
  if (clause) return isCoordinated && verb.verbForm === 'base' ? 2 : 5;
  if (!isNominal(previous)) return UNGRAMMATICAL;
  if (previous.tag === 'pronoun') return 1 + getAgreementCost(verb, previous.isPlural);
  const isParallel = verb.lemma === lastFiniteVerb?.lemma;
  return (
    (state.hasBoundary ? (isParallel ? 0 : 1.5) : 4) + getAgreementCost(verb, previous.isPlural)
  );
}

function getNonFiniteVerbCost(state: GrammarState, verb: Reading): number {
  const { previous, lastVerb } = state;
  if (previous?.tag === 'conjunction' || previous?.lemma === ',') {
    if (lastVerb?.verbForm === verb.verbForm && !lastVerb?.isFinite) return 0.6;
    return verb.verbForm === 'base' ? 5 : 1.8;
  }
  if (verb.verbForm === 'base') {
    return BARE_INFINITIVE_VERBS.has(lastVerb?.lemma ?? '') && !state.needsNoun ? 1 : UNGRAMMATICAL;
  }
  if (previous?.tag === 'verb' && ['be', 'have', 'get', 'become'].includes(previous.lemma)) {
    return verb.verbForm === 'participle' ? 0 : 0.7;
  }
  if (previous?.tag === 'preposition' && verb.verbForm === 'gerund') return 0.3;
  if (['call', 'know', 'name'].includes(verb.lemma)) return 0.3;
  return state.openClauses.length > 0 ? 2.4 : 2;
}

function getCostAfterNoun(previous: Reading, reading: Reading): number {
  if (reading.tag === 'noun') {
    if (previous.tag === 'pronoun') return 4;
    return previous.isPlural ? 3.5 : 1;
  }
  if (reading.tag === 'proper') return previous.tag === 'proper' ? 0 : 2;
  if (reading.tag === 'adjective') return previous.tag === 'noun' ? 2.5 : 1.2;
  return ['determiner', 'pronoun', 'possessive', 'number'].includes(reading.tag) ? 3 : 0;
}

/** Separates a past tense from a participle: only one takes an object, only one an agent. */
function getVoiceCost({ previous, isVerbAfterNoun }: GrammarState, reading: Reading): number {
  // "Living" takes no object, so before a noun it is an adjective.
  if (previous?.lemma === 'live' && previous.verbForm === 'gerund' && reading.tag === 'noun')
    return UNGRAMMATICAL;
  if (!isVerbAfterNoun) return 0;
  if (previous?.verbForm === 'past') return reading.lemma === 'by' ? 2.5 : 0;
  const isNaming = previous?.lemma === 'call' || previous?.lemma === 'name';
  const startsObject = ['determiner', 'proper', 'noun', 'adjective', 'number'].includes(
    reading.tag,
  );
  return previous?.verbForm === 'participle' && startsObject && !isNaming ? 3 : 0;
}

/** Returns how unlikely `reading` is after the words that led to `state`. */
export function getTransitionCost(state: GrammarState, reading: Reading): number {
  return getSequenceCost(state, reading) + getVoiceCost(state, reading);
}

function getSequenceCost(state: GrammarState, reading: Reading): number {
  const { previous } = state;
  const isBareVerb = reading.tag === 'verb' && reading.verbForm === 'base' && !reading.isFinite;
  if (previous?.tag === 'modal' || previous?.tag === 'infinitive') {
    return isBareVerb || reading.tag === 'adverb' ? 0 : UNGRAMMATICAL;
  }
  if (state.needsNoun) {
    if (['noun', 'proper', 'adjective', 'number', 'possessive'].includes(reading.tag)) return 0;
    if (reading.tag === 'adverb') return 1.5;
    if (reading.tag === 'determiner')
      return ['all', 'both'].includes(previous?.lemma ?? '') ? 0 : 4;
    if (reading.tag === 'verb' && !reading.isFinite && !isBareVerb) return 2;
    const isListSeparator = reading.tag === 'conjunction' || reading.lemma === ',';
    if (previous?.tag === 'adjective') return isListSeparator ? 1.5 : 4;
    return UNGRAMMATICAL;
  }
  if (reading.isFinite) return getFiniteVerbCost(state, reading);
  if (reading.tag === 'verb') return getNonFiniteVerbCost(state, reading);
  if (reading.tag === 'relative') return previous?.tag === 'preposition' || !previous ? 1 : -0.5;
  if (previous?.tag === 'preposition') {
    if (reading.tag === 'adverb') return 1;
    return ['punctuation', 'conjunction', 'preposition'].includes(reading.tag) ? 1.5 : 0;
  }
  if (previous?.tag === 'adjective' && !['noun', 'proper', 'adjective'].includes(reading.tag)) {
    return LINKING_VERBS.has(state.lastVerb?.lemma ?? '') ? 0 : 1.8;
  }
  if (previous?.tag === 'number') return 0;
  return previous && isNominal(previous) ? getCostAfterNoun(previous, reading) : 0;
}

function getOpenClauses(state: GrammarState, reading: Reading): OpenClause[] {
  const { openClauses, previous } = state;
  const outer = openClauses.slice(0, -1);
  const clause = openClauses.at(-1);
  if (reading.isFinite) {
    return previous?.tag === 'conjunction' && state.lastFiniteVerb ? openClauses : outer;
  }
  const fixed = clause ? [...outer, { ...clause, isHeadFixed: clause.hasSubject }] : [];
  if (reading.tag === 'subordinator') return [...fixed, NEW_CLAUSE];
  if (reading.tag === 'relative') return [...fixed, { hasSubject: true, isHeadFixed: false }];
  if (!clause) return openClauses;
  if (reading.lemma === ',' && clause.isHeadFixed) {
    return [...outer, { hasSubject: true, isHeadFixed: false }];
  }
  if (clause.isHeadFixed) return openClauses;
  if (reading.tag === 'conjunction' && clause.hasSubject) {
    return [...outer, { hasSubject: true, isHeadFixed: true }];
  }
  if (reading.verbForm === 'gerund' && !clause.hasSubject && !state.needsNoun) {
    return [...outer, { hasSubject: true, isHeadFixed: true }];
  }
  if (reading.tag === 'preposition' || reading.tag === 'verb') {
    return previous ? fixed : [...outer, { hasSubject: true, isHeadFixed: true }];
  }
  if (!isNominal(reading)) return openClauses;
  return [...outer, { hasSubject: true, isHeadFixed: false, isPlural: reading.isPlural }];
}

export function advanceState(state: GrammarState, reading: Reading): GrammarState {
  if (reading.tag === 'adverb' || /^["“”‘’]$/.test(reading.lemma)) return state;
  const isVerb = reading.tag === 'verb' && !state.needsNoun;
  const isBoundary = reading.tag === 'conjunction' || reading.tag === 'punctuation';
  const isModifier = reading.tag === 'adjective' || (reading.tag === 'verb' && !reading.isFinite);
  return {
    previous: reading,
    openClauses: state.needsNoun && isModifier ? state.openClauses : getOpenClauses(state, reading),
    lastVerb: isVerb ? reading : state.lastVerb,
    lastFiniteVerb: reading.isFinite ? reading : state.lastFiniteVerb,
    hasBoundary: isBoundary || (state.hasBoundary && !isVerb),
    isLastNounPlural: isNominal(reading) ? reading.isPlural === true : state.isLastNounPlural,
    isVerbAfterNoun: isVerb && reading.lemma !== 'be' && isNominal(state.previous),
    needsNoun:
      reading.tag === 'determiner' ||
      reading.tag === 'possessive' ||
      (state.needsNoun && isModifier),
  };
}

/** Returns the cost of ending at `state`. A null `mainVerbCost` means that a main verb is required. */
export function getFinalCost(state: GrammarState, mainVerbCost: number | null): number {
  const missingVerbCount = Math.max(0, state.openClauses.length - (mainVerbCost === null ? 0 : 1));
  const verbCost = state.openClauses.length === 0 ? (mainVerbCost ?? 0) : 0;
  return missingVerbCount * 5 + verbCost + (state.needsNoun ? 4 : 0);
}
