import { createBlockSpan, type Sentence } from '../analysis/sentences';
import type { StudyText } from '../analysis/studyText';
import { getContentStems } from '../language/contentWords';
import type { SourceSpan } from '../types';
import { createSearchableText, type SearchableText } from './phraseSearch';

/** A stretch of the material that a question can cite. */
export interface Excerpt {
  text: SearchableText;
  stems: ReadonlySet<string>;
  source: SourceSpan;
}

const BACK_REFERENCE = /^(it|its|they|their|this|these|he|she|his|her)\b/i;
const MAX_ENTRY_LENGTH = 300;

function continuesSentence(sentence: Sentence, previous: Sentence): boolean {
  return (
    previous.passage === sentence.passage &&
    previous.source.end + 1 >= sentence.source.start &&
    BACK_REFERENCE.test(sentence.text)
  );
}

/**
 * Returns each statement of the material, each pair of statements whose second refers back to the
 * first, and each glossary entry and table row.
 */
export function listExcerpts({ sentences, passages }: StudyText): Excerpt[] {
  const statements = sentences.filter(({ isStatement }) => isStatement);
  const pairs = statements.flatMap((sentence, index) => {
    const previous = statements[index - 1];
    if (!previous || !continuesSentence(sentence, previous)) return [];
    const source = { ...previous.source, end: sentence.source.end };
    return { text: `${previous.text} ${sentence.text}`, source };
  });
  const entries = passages
    .filter(({ role }) => role === 'glossary' || role === 'table')
    .filter(({ block }) => block.text.length <= MAX_ENTRY_LENGTH)
    .map((passage) => ({ text: passage.block.text, source: createBlockSpan(passage) }));
  return [...entries, ...statements, ...pairs].map(({ text, source }) => ({
    text: createSearchableText(text),
    stems: getContentStems(text),
    source,
  }));
}
