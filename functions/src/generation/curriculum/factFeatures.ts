import type { StudyText } from '../analysis/studyText';
import { countShared, getContentStems, getWordStem } from '../language/contentWords';
import { tagWords } from '../language/tagWords';
import type { Token } from '../language/tokens';
import { toBucketFeature, toFlagFeatures } from '../ranking/features';
import { countParaphrases } from './evidence';
import { createSearchableText } from './phraseSearch';
import type { StatedFact } from './statedFacts';

const NEGATION = /\b(not|no|never|cannot|without)\b|n['’]t\b/i;
const DEFINING_STEM =
  /\bcalled\?$|^What (is|are) (an? )?[\w -]{3,25}\?$|\bmeans?\b|^What do we call/;
const DEFINING_TEXT = /\b(called|known as|means?|n\.|(is|are) (an?|the))\b|: | [–|] /;
const REASON_TEXT = /\b(because|so|to|therefore|since|due|as|cause[ds]?)\b/i;
const QUESTION_WORD = /^(why|how many|how|who|where|when|in which|which|what)\b/i;

/** Returns the share of the content words of `wording` that `stems` hold. */
function getCoverage(wording: string, stems: ReadonlySet<string>): number {
  const own = getContentStems(wording);
  return own.size === 0 ? 1 : countShared(own, stems) / own.size;
}

function getWordKind({ tag, lower }: Token): string {
  return /^(\w{3,}est|first|most)$/.test(lower) && tag !== 'noun' ? 'superlative' : tag;
}

/** Names the kinds of word that the question has and the excerpt lacks, such as a name or a verb. */
function listAbsenceFeatures({ fact, excerpt }: StatedFact, text: StudyText): string[] {
  const blockStems = getContentStems(excerpt.passage.block.text);
  const listAbsentKinds = (part: string, wording: string): string[] =>
    tagWords(wording, { isFragment: true }).flatMap((token) => {
      const stem = getWordStem(token.lower);
      if (getContentStems(token.lower).size === 0 || excerpt.stems.has(stem)) return [];
      const scope = blockStems.has(stem) ? 'excerpt' : text.stems.has(stem) ? 'block' : 'material';
      return [`${part}_lacks:${getWordKind(token)}`, `${part}_word_not_in:${scope}`];
    });
  return [...listAbsentKinds('stem', fact.stem), ...listAbsentKinds('answer', fact.answer)];
}

/** Returns the features that show whether the excerpt states the fact, and not just its words. */
function listSupportFeatures({ fact, excerpt, support, spanWordCount }: StatedFact): string[] {
  const { stem, answer, explanation, distractors, evidence } = fact;
  const { wording, stems, kind } = excerpt;
  const question = `${stem} ${answer}`;
  const paraphraseCount = countParaphrases(excerpt.text, createSearchableText(question), evidence);
  const namesOption = distractors.some((option) => getCoverage(option, stems) === 1);
  return [
    `excerpt:${kind}`,
    `evidence:${evidence.length}`,
    `opening:${QUESTION_WORD.exec(stem)?.[0].toLowerCase()}`,
    toBucketFeature('paraphrases', paraphraseCount, [1, 2]),
    toBucketFeature('support', support, [0.25, 0.34, 0.45, 0.55, 0.67, 0.8, 1]),
    toBucketFeature('answer_coverage', getCoverage(answer, stems), [0.01, 0.51, 1]),
    toBucketFeature('stem_coverage', getCoverage(stem, stems), [0.01, 0.34, 0.51, 0.75, 1]),
    toBucketFeature('explanation_coverage', getCoverage(explanation, stems), [0.15, 0.3, 0.5]),
    toBucketFeature(
      'excerpt_coverage',
      getCoverage(wording, getContentStems(question)),
      [0.15, 0.25, 0.4, 0.6],
    ),
    toBucketFeature('evidence_span', spanWordCount, [5, 9, 14, 21]),
    ...toFlagFeatures('option_in_excerpt', namesOption),
    ...toFlagFeatures('negation_differs', NEGATION.test(wording) !== NEGATION.test(question)),
    ...toFlagFeatures(`defining_stem:${DEFINING_TEXT.test(wording)}`, DEFINING_STEM.test(stem)),
    ...toFlagFeatures(`why_stem:${REASON_TEXT.test(wording)}`, stem.startsWith('Why')),
  ];
}

/** Returns the approval model's features of one of the `statedFacts` of a material. */
export function listFactFeatures(
  statedFact: StatedFact,
  statedFacts: readonly StatedFact[],
  text: StudyText,
): string[] {
  const { topic, excerpt } = statedFact;
  const topicFacts = statedFacts.filter((other) => other.topic.concept === topic.concept);
  const headingStems = getContentStems(excerpt.passage.headings.join(' '));
  return [
    ...listSupportFeatures(statedFact),
    ...listAbsenceFeatures(statedFact, text),
    toBucketFeature('topic_facts', topicFacts.length, [2, 3, 5, 9]),
    toBucketFeature(
      'years_ahead',
      topic.minSchoolYear - (text.schoolYear ?? topic.minSchoolYear),
      [-4, 1, 3],
    ),
    toBucketFeature('topic_coverage', getCoverage(topic.concept, text.stems), [0.5, 1]),
    ...toFlagFeatures('topic_in_heading', getCoverage(topic.concept, headingStems) > 0),
  ].map((feature) => `curriculum:${feature}`);
}
