import type { StudyText } from '../analysis/studyText';
import { countShared, getContentStems } from '../language/contentWords';
import { bucket, flag } from '../ranking/features';
import { containsEvidence } from './evidence';
import { createSearchableText } from './phraseSearch';
import { isLoose, type StatedFact } from './statedFacts';

const NEGATION = /\b(not|no|never|cannot|without)\b|n['’]t\b/i;
const DEFINING_STEM =
  /\bcalled\?$|^What (is|are) (an? )?[\w -]{3,25}\?$|\bmeans?\b|^What do we call/;
const DEFINING_TEXT = /\b(called|known as|means?|n\.|(is|are) (an?|the))\b|: | [–|] /;
const PRONOUN_OPENING = /^(\w+,? ){0,4}(he|she|it|they|this|these)\b/i;

function getCoverage(wording: string, stems: ReadonlySet<string>): number {
  const own = getContentStems(wording);
  return own.size === 0 ? 1 : countShared(own, stems) / own.size;
}

/** Returns the features that show whether the excerpt states the fact, and not just its words. */
function listSupportFeatures(statedFact: StatedFact): string[] {
  const { fact, excerpt, support, missingGroups, spanWordCount } = statedFact;
  const { wording, stems, passage, kind } = excerpt;
  const blockText = `${passage.headings.join(' ')} ${passage.block.text}`;
  const absentCount =
    getContentStems(fact.stem).size - countShared(getContentStems(fact.stem), stems);
  const isMissing = missingGroups.length > 0;
  const isDefining = DEFINING_STEM.test(fact.stem);
  return [
    `excerpt:${kind}`,
    `evidence:${fact.evidence.length}-${missingGroups.length}`,
    bucket('support', support, [0.34, 0.45, 0.55, 0.67, 0.8, 1]),
    bucket('answer_coverage', getCoverage(fact.answer, stems), [0.01, 0.51, 1]),
    bucket('stem_coverage', getCoverage(fact.stem, stems), [0.01, 0.34, 0.51, 0.75, 1]),
    bucket(
      'stem_block_coverage',
      getCoverage(fact.stem, getContentStems(blockText)),
      [0.5, 0.75, 1],
    ),
    bucket('explanation_coverage', getCoverage(fact.explanation, stems), [0.15, 0.3, 0.5]),
    bucket(
      'excerpt_coverage',
      getCoverage(wording, getContentStems(`${fact.stem} ${fact.answer}`)),
      [0.15, 0.25, 0.4, 0.6],
    ),
    bucket('absent_stem_words', absentCount, [1, 2, 3, 4]),
    bucket('evidence_span', spanWordCount, [5, 9, 14, 21]),
    ...flag(
      'option_in_excerpt',
      fact.distractors.some((option) => getCoverage(option, stems) === 1),
    ),
    ...flag(
      'negation_differs',
      NEGATION.test(wording) !== NEGATION.test(`${fact.stem} ${fact.answer}`),
    ),
    ...flag(`defining_stem:${DEFINING_TEXT.test(wording)}`, isDefining),
    ...flag(
      'missing_nearby',
      isMissing && containsEvidence(createSearchableText(blockText), missingGroups),
    ),
    ...flag('missing_name', isMissing && /^\p{Lu}/u.test(missingGroups[0] ?? '')),
    ...flag('missing_relation', isMissing && missingGroups[0] === fact.evidence.at(-1)),
    ...flag('missing_with_pronoun', isMissing && PRONOUN_OPENING.test(wording)),
    `opening:${/^(why|how many|how|who|where|when|in which|which|what)\b/i.exec(fact.stem)?.[0].toLowerCase()}`,
  ];
}

/** Returns the approval model's features of one of the `statedFacts` of a material. */
export function listFactFeatures(
  statedFact: StatedFact,
  statedFacts: readonly StatedFact[],
  text: StudyText,
): string[] {
  const { topic, fact, excerpt } = statedFact;
  const topicFacts = statedFacts.filter(
    (other) => other.topic.concept === topic.concept && other !== statedFact && !isLoose(other),
  );
  const headingStems = getContentStems(excerpt.passage.headings.join(' '));
  const unknownNames = (fact.stem.slice(1).match(/\p{Lu}\p{Ll}+|\d{3,4}/gu) ?? []).filter(
    (name) => getCoverage(name, text.stems) < 1,
  );
  return [
    ...listSupportFeatures(statedFact),
    bucket('topic_facts', topicFacts.length, [1, 2, 4, 8]),
    bucket('years_ahead', topic.minSchoolYear - (text.schoolYear ?? topic.minSchoolYear), [1, 3]),
    bucket('stem_material_coverage', getCoverage(fact.stem, text.stems), [0.6, 0.8, 1]),
    bucket('topic_material_coverage', getCoverage(topic.concept, text.stems), [0.5, 1]),
    ...flag('topic_in_heading', getCoverage(topic.concept, headingStems) > 0),
    ...flag('unknown_name', unknownNames.length > 0),
  ].map((feature) => `curriculum:${feature}`);
}
