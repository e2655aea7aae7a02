import { getFrequency } from '../language/wordNet';
import { createBlockSpan } from '../analysis/sentences';
import type { StudyText } from '../analysis/studyText';
import { restoreCase } from '../terms/casing';
import type { Table, TableRow } from '../facts/tables';
import { joinSpans } from '../analysis/clauses';
import { containsKey, getContentStems, getOverlap, getTermKey } from '../language/contentWords';
import { capitalize, getIndefiniteArticle, isPlural, toSingular } from '../language/inflection';
import { tagWords } from '../language/tagWords';
import { isFunctionWord } from '../language/wordReadings';
import { writeWithArticle } from '../distractors/lexiconDistractors';
import { getLexiconEntries } from '../terms/lexiconMatches';
import type { Draft } from './draft';
import { writeMemberStem } from './listQuestions';

/** One value of a table: an attribute of an entity. */
interface Cell {
  row: TableRow;
  entity: string;
  attribute: string;
  value: string;
}

const MAX_VALUE_LENGTH = 90;
const FEATURE_HEADER = /^(|features?|property|properties|characteristics?|aspect|factor)$/i;
const SKIPPED_HEADER =
  /\b(notes?|comments?|picture|image|diagram|page|answers?|observations?|results?|marks?|definitions?|meanings?|dates?|events?|facts?|details?|information|english|translation)\b|^number$|\d|\?/i;
const LIST_HEADER =
  /^(examples?|uses?|sources?|advantages?|disadvantages?|features?|adaptations?|effects?|causes?|symptoms?)$/i;

/** Adds the column's noun to an adjective: "constructive" under "Boundary" is "a constructive boundary". */
function completeLabel(label: string, columnHeader: string): string {
  const isAdjective = getFrequency(label, 'adjective') > getFrequency(label, 'noun');
  const noun = toSingular(columnHeader.toLowerCase().replace(/^(type|kind) of | type$/, ''));
  return isAdjective ? `${getIndefiniteArticle(label)} ${label.toLowerCase()} ${noun}` : label;
}

function readCells({ header, rows }: Table): Cell[] {
  if (!header) return [];
  const isTransposed = FEATURE_HEADER.test(header[0] ?? '') && header.length > 2;
  return rows.flatMap((row) =>
    row.cells.slice(1).map((value, index) => {
      const [rowLabel = '', columnLabel = ''] = [row.cells[0], header[index + 1]];
      return isTransposed
        ? { row, entity: columnLabel, attribute: rowLabel, value }
        : { row, entity: completeLabel(rowLabel, header[0] ?? ''), attribute: columnLabel, value };
    }),
  );
}

function isNounPhrase(label: string): boolean {
  const tokens = tagWords(label.toLowerCase(), { isFragment: true });
  return (
    tokens.length <= 5 &&
    getFrequency(tokens.at(-1)?.lemma ?? '', 'noun') > 0 &&
    tokens.at(-1)?.tag !== 'preposition' &&
    tokens.every(
      ({ isFinite, tag }) =>
        !isFinite && !['relative', 'subordinator', 'pronoun', 'punctuation'].includes(tag),
    )
  );
}

function writeEntity(entity: string, text: StudyText): string {
  const words = restoreCase(entity, text);
  const [entry] = isPlural(words) ? [] : getLexiconEntries(words);
  return entry && !/^(the|an?) /i.test(words) ? writeWithArticle(entry, words) : words;
}

function toDraft(cell: Cell, cells: readonly Cell[], text: StudyText): Draft[] {
  const [, label = '', unit] = /^(.*?)(?: \((.+)\))?$/.exec(cell.attribute) ?? [];
  const isUsable = ({ value }: Cell): boolean =>
    value.length <= MAX_VALUE_LENGTH &&
    /[\p{L}\d]/u.test(value) &&
    !/_{2}|^(yes|no|n\/a)$/i.test(value);
  if (
    !isUsable(cell) ||
    SKIPPED_HEADER.test(label) ||
    !isNounPhrase(label.replace(/ of$/, '')) ||
    !/^\p{L}[\p{L}\d '’-]+$/u.test(cell.entity) ||
    isFunctionWord(cell.entity.toLowerCase()) ||
    cell.entity.split(' ').length > 4
  )
    return [];
  const attribute = restoreCase(label, text);
  const describe = (other: Cell): string =>
    `${capitalize(attribute.replace(/ of$/, ''))}${label.endsWith(' of') ? ',' : ' of'} ${writeEntity(other.entity, text)}: ${other.value.replace(/\.$/, '')}${unit ? ` (${unit})` : ''}.`;
  const ownStems = getContentStems(cell.value);
  const distractors = cells
    .filter(
      (other) =>
        other.attribute === cell.attribute &&
        getTermKey(other.entity) !== getTermKey(cell.entity) &&
        isUsable(other),
    )
    .filter(
      (other) =>
        other.value !== cell.value &&
        (/^[\d.,]+ ?\D*$/.test(cell.value) ||
          getOverlap(ownStems, getContentStems(other.value)) <= 0.5),
    )
    .map((other) => ({ text: other.value.replace(/\.$/, ''), contrast: describe(other) }));
  const isList = LIST_HEADER.test(label) || isPlural(label);
  const subject = `${attribute} of ${writeEntity(cell.entity, text)}${unit ? ` (${unit})` : ''}`;
  const { passage } = cell.row;
  return [
    {
      fact: { passage, source: createBlockSpan(passage), statement: describe(cell) },
      stem: isList
        ? `Which of these ${isPlural(label) ? 'are' : 'is'} ${isPlural(label) ? '' : /^[aeiou]/.test(attribute) ? 'an ' : 'a '}${subject}?`
        : label.endsWith(' of')
          ? `What is ${writeEntity(cell.entity, text)} the ${label.toLowerCase()}?`
          : `What is the ${subject}?`,
      answer: cell.value.replace(/\.$/, ''),
      distractors,
      factKey: /^(function|role|job|description)$/i.test(label)
        ? `definition:${getTermKey(cell.entity)}`
        : `cell:${cell.entity}:${cell.attribute}`,
      form: 'table_cell',
      features: [isList ? 'table:list' : 'table:value'],
    },
  ];
}

/** Asks which cell of a comparison table belongs to a column, against the other columns' cells. */
function writeComparisonDrafts({ header, rows, firstPassage }: Table, text: StudyText): Draft[] {
  const cells = rows
    .flatMap((row) =>
      row.cells.map((value, index) => ({
        row,
        entity: writeEntity(header?.[index] ?? '', text),
        value: value.replace(/\.$/, ''),
      })),
    )
    .filter(({ value }) => /^\p{L}[^.]*$/u.test(value) && value.length <= MAX_VALUE_LENGTH)
    .filter(
      ({ value }) => !header?.some((name) => containsKey(getTermKey(value), getTermKey(name))),
    );
  return cells.flatMap(({ row, entity, value }) => {
    const source = joinSpans(createBlockSpan(firstPassage), createBlockSpan(row.passage));
    const ownValues = cells.filter((other) => other.entity === entity).map((other) => other.value);
    const isExample = ownValues.every(
      (other) => other.split(' ').length <= 2 && isNounPhrase(other),
    );
    const distractors = cells
      .filter((other) => !ownValues.includes(other.value))
      .sort((first, second) => Number(second.row === row) - Number(first.row === row))
      .map((other) => ({
        text: other.value,
        contrast: `“${other.value}” goes with ${other.entity}.`,
      }));
    if (!source) return [];
    return {
      fact: { passage: row.passage, source, statement: `“${value}” goes with ${entity}.` },
      stem: isExample ? writeMemberStem(entity) : `Which of these describes ${entity}?`,
      answer: value,
      distractors,
      factKey: `cell:${entity}`,
      form: 'table_column',
    };
  });
}

/** Returns questions that ask for one value of a table, with the rest of its column as options. */
export function writeTableDrafts(tables: readonly Table[], text: StudyText): Draft[] {
  return tables.flatMap((table) =>
    table.isComparison
      ? writeComparisonDrafts(table, text)
      : readCells(table).flatMap((cell, _, cells) => toDraft(cell, cells, text)),
  );
}
