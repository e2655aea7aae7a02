import { countMentions } from '../analysis/mentions';
import type { StudyText } from '../analysis/studyText';
import { containsKey, countShared, getContentStems, getTermKey } from '../language/contentWords';
import { isPlural, toPlural } from '../language/inflection';
import { createWordSet, joinTokens, type Token } from '../language/tokens';
import { getSenses } from '../language/wordNet';
import { toBucketFeature, toFlagFeatures } from '../ranking/features';
import { findThesaurusEntry } from '../thesaurus/thesaurus';
import type { ThesaurusEntry } from '../thesaurus/thesaurusSchema';
import { writeGloss } from '../thesaurus/writeGloss';
import type { Target, TargetContext } from './targets';

type WordClass = Target['wordClass'];

/** The categories that read well after "Which" in any sentence. */
const NATURAL_CATEGORIES =
  createWordSet(`person group animal bird insect crop metal gas organ disease
  nutrient rock fuel force sport season weapon tool material planet plant fruit mineral`);
const VAGUE_NAME_CATEGORIES = createWordSet('document place event landmark');

function getContextStems({ passage }: TargetContext): ReadonlySet<string> {
  return getContentStems(`${passage.headings.join(' ')} ${passage.block.text}`);
}

/** Returns a target whose alternatives leave out any that the passage uses, as those may be true. */
function createTarget(
  words: Token[],
  wordClass: WordClass,
  entry: ThesaurusEntry,
  inflect: (alternative: string) => string,
  context: TargetContext,
  text: StudyText,
): Target {
  const nearbyKey = getTermKey(context.passage.block.text);
  const alternatives = entry.alternatives.filter(
    (alternative) => !containsKey(nearbyKey, getTermKey(alternative)),
  );
  const { category = '' } = entry;
  const [headword = ''] = entry.words;
  const senseCount = getSenses(headword, 'noun').length;
  const mentionedCount = alternatives.filter((other) => countMentions(other, text) > 0).length;
  const glossCount = countShared(getContentStems(entry.gloss ?? ''), getContextStems(context));
  return {
    words,
    wordClass,
    source: 'thesaurus',
    alternatives: alternatives.map((alternative) => ({ text: inflect(alternative) })),
    category: entry.category,
    isCategoryLoose:
      wordClass === 'noun'
        ? !NATURAL_CATEGORIES.has(category)
        : VAGUE_NAME_CATEGORIES.has(category),
    isTerm: entry.isUncountable,
    gloss: writeGloss(entry, joinTokens(words)),
    features: [
      `category:${entry.category}`,
      toBucketFeature(`senses:${wordClass}`, senseCount, [2, 3, 5, 9]),
      toBucketFeature(`mentioned_alternatives:${wordClass}`, mentionedCount, [1, 2]),
      toBucketFeature('gloss_words_nearby', glossCount, [1, 2]),
      ...toFlagFeatures('nearby_alternatives', alternatives.length < entry.alternatives.length),
      ...toFlagFeatures('cued_sense', entry.cueWords !== undefined),
      ...toFlagFeatures('uncountable', entry.isUncountable),
    ],
  };
}

/** Returns the target for the compound noun `words`, from the longest ending of it that is listed. */
export function findNounTarget(words: Token[], context: TargetContext, text: StudyText): Target[] {
  const [listed] = words.flatMap((_, start) => {
    const ending = words.slice(start);
    const entry = findThesaurusEntry(joinTokens(ending), 'noun', getContextStems(context));
    return entry ? [{ entry, start }] : [];
  });
  if (!listed) return [];
  const { entry, start } = listed;
  const isMany = isPlural(joinTokens(words));
  if (isMany && entry.isUncountable) return [];
  const inflect = (noun: string): string => (isMany && !isPlural(noun) ? toPlural(noun) : noun);
  const compoundStart =
    words.findLastIndex(({ tag }, index) => index < start && tag !== 'noun') + 1;
  const target = createTarget(words.slice(compoundStart), 'noun', entry, inflect, context, text);
  if (compoundStart === start) return [target];
  const gloss = writeGloss(entry, joinTokens(words.slice(start)));
  return [{ ...target, gloss, features: [...target.features, 'unlisted_compound'] }];
}

export function findNameTarget(words: Token[], context: TargetContext, text: StudyText): Target[] {
  const entry = findThesaurusEntry(joinTokens(words), 'name', getContextStems(context));
  return entry ? [createTarget(words, 'name', entry, (name) => name, context, text)] : [];
}
