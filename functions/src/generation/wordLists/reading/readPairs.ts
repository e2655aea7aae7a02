import type { SourceSpan } from '../../types';
import { getEnglishShare, isEnglishWord } from '../dictionary';
import { type Cell, type ListLine, sliceSpan } from './readListLines';

/** Two neighbouring texts of a list, in printed order. */
export interface Pair {
  left: string;
  right: string;
  /** A printed grammar label such as "m." or "adj.", or an empty string. */
  label: string;
  /** How the texts are separated. The pairs of one list share a layout. */
  layout: string;
  heading: string;
  source: SourceSpan;
}

const LABEL = String.raw`(?:n?[mf]|n|nt|v|vb|adj|adv|prep|conj|pron|masc|fem|neut|m\.?/f|[mf]\.? ?pl|pl|noun|verb|adjective|adverb)`;
const LABEL_CELL = new RegExp(String.raw`^\(?${LABEL}\.?(?: \d(?:/\d)?)?\)?$`, 'i');
const INLINE_LABEL = new RegExp(String.raw`,? (?:\((${LABEL})\.?\)|(${LABEL})\.)(?=,| |$)`);
const SEPARATOR =
  / ?(?:[=→⇒↔]|->) ?| [-–—]{1,2} |(?<=\p{L})[–—] ?|: | ?\.{3,} (?=\p{L})(?!.* [-–=] )/u;
/** A headword that only a label or the "to" of a verb separates from its meaning. */
const UNPUNCTUATED_ENTRY = new RegExp(
  String.raw`^(\p{L}+)(?: \(\p{L}+\))? (?:${LABEL}\. |(?=to \p{L}))`,
  'u',
);
/** The start of an example phrase, whose last word and meaning wrap to the next line. */
const UNFINISHED_EXAMPLE = /; (?:\p{L}+ ){0,2}(\p{L}+)$/u;
const MAX_ENTRY_LENGTH = 200;

function createPair(
  left: string,
  right: string,
  layout: string,
  line: ListLine,
  source: SourceSpan,
): Pair {
  const match = INLINE_LABEL.exec(left) ?? INLINE_LABEL.exec(` ${right}`);
  const clean = (text: string): string =>
    ` ${text}`.replace(INLINE_LABEL, '').replace(/^[ ,]+|[ ,;]+$/g, '');
  return {
    left: clean(left),
    right: clean(right),
    label: match?.[1] ?? match?.[2] ?? '',
    layout,
    heading: line.heading,
    source,
  };
}

/** Reads "left - right", "left (right)" and the dictionary forms "left, m., right" and "left m. right". */
function readEntry({ text, source }: Cell, line: ListLine): Pair[] {
  if (text.length > MAX_ENTRY_LENGTH) return [];
  const separator = SEPARATOR.exec(text);
  if (separator) {
    const right = text.slice(separator.index + separator[0].length);
    return [createPair(text.slice(0, separator.index), right, 'separator', line, source)];
  }
  const [prefix, firstWord] = UNPUNCTUATED_ENTRY.exec(text) ?? [];
  if (prefix && firstWord && (prefix.includes('.') || !isEnglishWord(firstWord)))
    return [createPair(prefix.trim(), text.slice(prefix.length), 'unpunctuated', line, source)];
  // A hyphen without spaces separates only where an English article or "to" follows it.
  const [, foreign, english] = /^([^-]+)-((?:the|an?|to) [^-]+)$/.exec(text) ?? [];
  if (foreign && english) return [createPair(foreign, english, 'separator', line, source)];
  const [, term, bracketed] = /^([^(),]+) \(([^()]{3,})\)[.,]?$/.exec(text) ?? [];
  if (term && bracketed && !LABEL_CELL.test(bracketed))
    return [createPair(term, bracketed, 'brackets', line, source)];
  const [, headword, meaning] = /^([^,;.]+), (?:-\p{L}+, |\([^)]*\),? )?(.+)$/u.exec(text) ?? [];
  return headword && meaning ? [createPair(headword, meaning, 'comma', line, source)] : [];
}

/** Splits "a - b, c - d" and "a, b. c, d." into one cell for each entry. */
function splitEntries(cell: Cell): Cell[] {
  const parts = [...cell.text.matchAll(/[^,; ][^,;]*/g)];
  const isSeries = parts.length > 1 && parts.every(([part]) => SEPARATOR.test(part));
  const entries = isSeries
    ? parts
    : [...cell.text.matchAll(/\S.*?(?:(?<=\p{L}{3})\.(?= [^,. ]+, )|$)/gu)];
  return entries.map(({ 0: text, index }) => ({
    text,
    source: sliceSpan(cell.source, index, text.length),
  }));
}

/** Reads a line of nothing but figures and number words, such as "11 | onze | 12 | douze". */
function readNumberPairs(line: ListLine): Pair[] {
  const parts = [...line.text.matchAll(/\d+|\p{L}+(?:[ -]\p{L}+)*/gu)];
  const isFigure = (index: number): boolean => /\d/.test(parts[index]?.[0] ?? '');
  const alternates =
    parts.length % 2 === 0 &&
    parts.every((_, index) => isFigure(index) === (isFigure(0) === (index % 2 === 0)));
  return (alternates ? parts : []).flatMap(({ 0: text, index: offset }, index) => {
    const next = parts[index + 1];
    if (index % 2 === 1 || !next) return [];
    const source = sliceSpan(line.source, offset, next.index + next[0].length - offset);
    return createPair(text, next[0], 'numeral', line, source);
  });
}

function getContentCells(line: ListLine): Cell[] {
  return line.cells.filter(
    ({ text }) => !LABEL_CELL.test(text) && !/^(?:\[.*\]|\/.*\/)$/.test(text),
  );
}

export function isAffixHeader(left: string, right: string): boolean {
  return /^(?:pre|suf)fix(?:es)?$/i.test(left) && /^meanings?$/i.test(right);
}

/** Returns the column pairs of `rows`: neighbours, or one English column with one that is not. */
function selectColumnPairs(rows: readonly Cell[][], columnCount: number): [number, number][] {
  if (
    rows.some(([first, second]) => isAffixHeader(first?.text ?? '', second?.text ?? '')) &&
    columnCount === 3
  )
    return [[0, 1]];
  const isEnglish = Array.from({ length: columnCount }, (_, column) => {
    const shares = rows.map((cells) => getEnglishShare(cells[column]?.text ?? ''));
    return shares.reduce((sum, share) => sum + share, 0) / rows.length > 0.75;
  });
  const neighbours = Array.from(
    { length: Math.floor(columnCount / 2) },
    (_, index): [number, number] => [index * 2, index * 2 + 1],
  );
  const otherIndex = isEnglish.indexOf(!isEnglish[0]);
  const alternates =
    columnCount % 2 === 0 &&
    neighbours.every(
      ([left, right]) => isEnglish[left] === isEnglish[0] && isEnglish[right] === isEnglish[1],
    );
  if (alternates && otherIndex <= 1) return neighbours;
  // With several foreign columns after the English one, each may be in a different language.
  return otherIndex > 0 && !(isEnglish[0] && isEnglish.filter((value) => !value).length > 2)
    ? [[0, otherIndex]]
    : [];
}

/** In a list whose entries end with a full stop, drops the lines that continue an unfinished one. */
function removeContinuations(lines: readonly ListLine[]): readonly ListLine[] {
  const isFinished = ({ text }: ListLine): boolean => /[.!?]$/.test(text);
  if (lines.filter(isFinished).length <= lines.length / 2) return lines;
  return lines.filter((line, index) => {
    const previous = lines[index - 1];
    const isContinuation =
      previous !== undefined && !isFinished(previous) && previous.text.includes(',');
    return (
      !isContinuation && (isFinished(line) || !line.text.includes(',') || line.text.includes(';'))
    );
  });
}

function continuesExample(line: ListLine, previous: ListLine | undefined): boolean {
  const lastWord = UNFINISHED_EXAMPLE.exec(previous?.text ?? '')?.[1];
  return lastWord !== undefined && !isEnglishWord(lastWord) && / to /.test(line.text);
}

/** Reads the pairs of every line outside an exercise, in reading order. */
export function readPairs(allLines: readonly ListLine[]): Pair[] {
  const lines = removeContinuations(allLines).filter(
    (line, index, all) =>
      !line.isUnreliable && !line.text.includes('__') && !continuesExample(line, all[index - 1]),
  );
  const isInline = (line: ListLine): boolean =>
    getContentCells(line).length === 1 ||
    line.cells.every(({ text }) => SEPARATOR.test(text) || /, .*\.$/.test(text));
  const rows = lines.filter((line) => !isInline(line)).map(getContentCells);
  const columnPairsByCount = new Map(
    [...new Set(rows.map(({ length }) => length))].map((count) => [
      count,
      selectColumnPairs(
        rows.filter(({ length }) => length === count),
        count,
      ),
    ]),
  );
  return lines.flatMap((line) => {
    const numberPairs = line.isNumberLine ? readNumberPairs(line) : [];
    if (numberPairs.length > 0) return numberPairs;
    if (isInline(line))
      return line.cells.flatMap(splitEntries).flatMap((cell) => readEntry(cell, line));
    const cells = getContentCells(line);
    return (columnPairsByCount.get(cells.length) ?? []).flatMap(([leftIndex, rightIndex]) => {
      const [left, right] = [cells[leftIndex], cells[rightIndex]];
      if (!left || !right) return [];
      const source = { ...left.source, end: right.source.end };
      const pair = createPair(left.text, right.text, `${cells.length} columns`, line, source);
      const label =
        cells.length < 4 ? line.cells.find(({ text }) => LABEL_CELL.test(text)) : undefined;
      return { ...pair, label: pair.label || (label?.text.replace('(', '') ?? '') };
    });
  });
}
