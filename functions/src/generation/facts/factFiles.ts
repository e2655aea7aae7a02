import { joinSpans } from '../analysis/clauses';
import { toTopic } from '../analysis/headings';
import { createBlockSpan } from '../analysis/sentences';
import type { StudyText } from '../analysis/studyText';
import type { Passage } from '../blocks/classifyBlocks';
import { splitLabel } from '../blocks/labels';
import type { SourceSpan } from '../types';

/** One line of a fact file: "Capital: Lima" under the heading "Peru". */
export interface Attribute {
  entity: string;
  label: string;
  value: string;
  passage: Passage;
  source: SourceSpan;
}

const ATTRIBUTE_LABEL =
  /^(born|died|(place|date) of birth|birthplace|nationality|occupation|job|(famous|known) for|capital( city)?|continent|location|currency|religion|climate|habitat|diet|prey|predators?|life ?span|diameter|(\w+ )?(population|area|languages?|height|length|weight|depth|speed|temperature|exports?)|(\w+est|main) \w+|number of \w+|(melting|boiling) point)$/i;
const MIN_ATTRIBUTE_COUNT = 2;

function readLabelledValue({ block, role }: Passage): Pick<Attribute, 'label' | 'value'> | null {
  const cells = role === 'table' ? block.text.split(' | ') : [];
  const label = role === 'glossary' ? splitLabel(block) : null;
  const [name = '', value = '', extraCell] = label
    ? [label.text, block.text.slice(label.bodyStart)]
    : cells;
  const labelText = name.replace(/:$/, '').toLowerCase();
  // "Habitat: the place where an animal lives" is a glossary entry.
  const isMeaning = /^(an?|the|how|what|where|when) (\p{Ll}+,? ){2}/u.test(
    value.replace(/^./, (letter) => letter.toLowerCase()),
  );
  return ATTRIBUTE_LABEL.test(labelText) && !isMeaning && extraCell === undefined
    ? { label: labelText, value: value.replace(/\.$/, '') }
    : null;
}

/** Returns the labelled values that describe the thing that their heading names. */
export function findAttributes(text: StudyText): Attribute[] {
  const sections: { heading: Passage; lines: Omit<Attribute, 'entity' | 'source'>[] }[] = [];
  for (const passage of text.passages) {
    if (passage.role === 'heading') sections.push({ heading: passage, lines: [] });
    const line = readLabelledValue(passage);
    if (line) sections.at(-1)?.lines.push({ ...line, passage });
  }
  return sections.flatMap(({ heading, lines }) => {
    if (lines.length < MIN_ATTRIBUTE_COUNT) return [];
    const entity = heading.headings.map((title) => toTopic(title, text)).findLast(Boolean);
    if (!entity) return [];
    return lines.map((line) => {
      const span = createBlockSpan(line.passage);
      return { ...line, entity, source: joinSpans(createBlockSpan(heading), span) ?? span };
    });
  });
}
