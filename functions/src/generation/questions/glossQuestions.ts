import { findLexiconDistractors, toDistractor } from '../distractors/lexiconDistractors';
import type { GlossedMention } from '../facts/glossedMentions';
import { getTermKey } from '../language/contentWords';
import { isPlural } from '../language/inflection';
import type { Knowledge } from '../terms/keyTerms';
import type { Draft } from './draft';

function writeStem({ match: { set, member } }: GlossedMention): string {
  if (set.termType === 'person') return `Who was ${member.gloss}?`;
  if (set.termType === 'noun') return `What do we call ${member.gloss}?`;
  if (set.termType === 'adjective' || set.termType === 'verb')
    return `Which word means “${member.gloss}”?`;
  return `Which of these ${isPlural(member.term) ? 'are' : 'is'} ${member.gloss}?`;
}

/** Returns questions in the lexicon's wording, for explanations that are too loose to quote. */
export function writeGlossDrafts(
  mentions: readonly GlossedMention[],
  { text }: Knowledge,
): Draft[] {
  return mentions.map((mention) => {
    const { match } = mention;
    const answer = toDistractor(match, '', text).text;
    const claimKey = ` ${getTermKey(match.member.gloss)} `;
    return {
      fact: mention,
      stem: writeStem(mention),
      answer,
      distractors: findLexiconDistractors('', { ...match, suffix: '' }, '', text).filter(
        (alternative) => !claimKey.includes(` ${getTermKey(alternative.text)} `),
      ),
      factKey: `definition:${getTermKey(mention.term)}`,
      form: 'term_from_meaning',
      features: ['lexicon_wording'],
      set: match.set,
    };
  });
}
