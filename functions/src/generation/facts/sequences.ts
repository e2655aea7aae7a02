import type { Sentence } from '../analysis/sentences';
import type { StudyText } from '../analysis/studyText';
import { capitalize } from '../language/inflection';
import { removeAsides } from '../language/parseClauses';
import { findExtendedPhraseEnd, readList } from '../language/phrases';
import { isSelfContained } from '../language/selfContainment';
import {
  findTokenIndex,
  isWord,
  joinTokens,
  type Token,
  trimPunctuation,
} from '../language/tokens';
import type { Fact } from './types';

/** Steps in a fixed order. `name` completes "In …": "the life cycle of a frog". */
export interface Sequence extends Fact {
  name: string;
  steps: string[];
}

const MIN_STEP_COUNT = 3;
const ARROW = / ?(?:→|->|⟶|➔|⇒) ?/;
const STEP_NOUNS = ['stage', 'step', 'phase'];

/** Returns what the steps are steps of: "a frog's life cycle has four stages", "the stages of …". */
function readName(introduction: readonly Token[]): Token[] {
  const nounIndex = findTokenIndex(
    introduction,
    ({ lemma, isPlural }) => STEP_NOUNS.includes(lemma) && isPlural === true,
  );
  if (nounIndex === introduction.length) return [];
  const start = isWord(introduction[nounIndex + 1], 'of', 'in') ? nounIndex + 2 : 0;
  const end = findExtendedPhraseEnd(introduction, start);
  return start > 0 || (end < nounIndex && introduction[end]?.isFinite)
    ? introduction.slice(start, end)
    : [];
}

function findListedSteps({ tokens: allTokens, text, passage, source }: Sentence): Sequence[] {
  const tokens = trimPunctuation(removeAsides(allTokens));
  const colonIndex = tokens.findIndex((token) => isWord(token, ':'));
  const start =
    (colonIndex >= 0
      ? colonIndex
      : tokens.findLastIndex((token) => isWord(token, 'are', 'called'))) + 1;
  const name = readName(tokens.slice(0, start));
  const { items, end } = readList(tokens, start);
  const isNameKnown =
    name.length > 0 && isSelfContained(name) && !(name.length === 2 && isWord(name[0], 'the'));
  if (!isNameKnown || end < tokens.length || items.length < MIN_STEP_COUNT) return [];
  return [
    {
      name: joinTokens(name),
      steps: items.map(joinTokens),
      passage,
      source,
      statement: capitalize(text),
    },
  ];
}

function findArrowSteps({ text, passage, source }: Sentence): Sequence[] {
  const [
    ,
    label = passage.block.text.slice(0, source.start).replace(/\W+$/, '') ||
      passage.headings.at(-1),
    chain = '',
  ] = /^(?:([^:]+): )?(.*?)\.?$/.exec(text) ?? [];
  const steps = chain.split(ARROW);
  const isChain =
    steps.length >= MIN_STEP_COUNT && steps.every((step) => /^[\p{L} '’-]{2,30}$/u.test(step));
  if (!isChain || !label || !/\b(cycle|order|stages|sequence|journey|path(way)?)\b/i.test(label))
    return [];
  return [
    {
      name: `“${label}”`,
      steps,
      passage,
      source,
      statement: `The order is: ${steps.join(', then ')}.`,
    },
  ];
}

/** Returns the sequences that one sentence or one line of arrows lays out. */
export function findSequences({ sentences }: StudyText): Sequence[] {
  return sentences.flatMap((sentence) => [
    ...findListedSteps(sentence),
    ...findArrowSteps(sentence),
  ]);
}
