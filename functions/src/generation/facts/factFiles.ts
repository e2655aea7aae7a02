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
  /^(born|died|(place|date) of birth|birthplace|nationality|occupation|job|(famous|known) for|capital( city)?|continent|location|currency|religion|climate|founder|author|genre|setting|origin|(scientific|full) name|holy book|place of worship|national \w+|animal group|habitat|diet|prey|predators?|life ?span|diameter|(\w+ )?(population|area|languages?|height|length|weight|depth|speed|temperature|exports?)|(\w+est|main) \w+|number of \w+|(melting|boiling) point)$/i;
const GENERIC_HEADING = /^(\w+ facts|record breakers|background|profile|statistics)$/i;
const NAMING_HEADING =
  /^(?:(?:RE|case study|\w+ focus): (?=.+$)|(?=.+ revision$))(.+?)(?: revision)?$/i;
const MIN_ATTRIBUTE_COUNT = 2;

export function isAttributeLabel(label: string): boolean {
  return ATTRIBUTE_LABEL.test(label);
}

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

/** Returns what `heading` names: "Peru" for "Peru Fact File", "Hokusai" for "Artist focus: Hokusai". */
function readEntity(heading: string, text: StudyText): string | null {
  if (GENERIC_HEADING.test(heading)) return null;
  const [, name] = NAMING_HEADING.exec(heading) ?? [];
  return name ?? toTopic(heading, text);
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
    const entity =
      lines.find(({ label }) => label === 'full name')?.value ??
      heading.headings.map((title) => readEntity(title, text)).findLast(Boolean);
    if (!entity) return [];
    return lines
      .filter(({ label }) => label !== 'full name')
      .map((line) => {
        const span = createBlockSpan(line.passage);
        return { ...line, entity, source: joinSpans(createBlockSpan(heading), span) ?? span };
      });
  });
}
