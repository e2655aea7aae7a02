import type { Block, ExtractedPage, TextRange } from '../../../extraction/types';
import { splitSegments } from '../../segments/splitSegments';
import type { SheetItem } from '../types';
import { normalizeNotation } from './normalizeNotation';

const MAX_ITEM_LENGTH = 300;
const MARKER =
  /(?<=^| )(?:\(?(?:[a-l]|[ivx]{1,4})\)|\(?[1-9]\d?[a-z]?\)\.?|(?:Q ?)?[1-9]\d{0,2}[a-z]?\.\)?|Q[1-9]\d?:?|[a-lA-L]\.|[A-L]\)|[•●▪◦➢✓ⓐ-ⓩ①-⑳])(?= |$)/g;
/** Text between an instruction and its items that leaves the instruction in force. */
const ASIDE =
  /^(?:show |remember|hint|e\.g\.|for example|example|answer|the first |you (?:may|can|must)|do not|don['’]t|use (?:a|the|your) (?!sign|symbol|correct)|give your|write your|choose your|check )|\bmarks?\)?$/i;

function continuesProblem(left: string, right: string, separator: 'line' | 'gap'): boolean {
  if (/[+×÷(−–-]$|[\d□_] x$|\bof$/.test(left) || /^(?:[+×÷=)]|[−–xX-](?: |$)|of\b)/.test(right)) {
    // A row of column sums, "+ 12   + 34", is not one sum.
    return !/^[+×÷x−–-] ?[\d,.]+$/.test(left) || right.startsWith('=');
  }
  if (/^(?:_+|[□☐])(?: ?[a-z]+)?$/.test(right)) return true;
  if (left.endsWith('=')) return /^[\d.,/%£$]+$|^[a-z]+$/.test(right);
  if (/\d (?:_+|[□☐○◯])$/.test(left) && !left.includes('=')) return /^[\d.,/]+$/.test(right);
  return /[a-z,]$/i.test(left)
    ? separator === 'line' || /^[a-z]{2}/.test(right)
    : /^[a-z]{2}/.test(right);
}

function splitAtGaps(block: Block): TextRange[] {
  const ranges: TextRange[] = [];
  for (const segment of splitSegments(block)) {
    const previous = ranges.at(-1);
    const left = previous ? block.text.slice(previous.start, previous.end) : '';
    const right = block.text.slice(segment.start, segment.end);
    if (previous && continuesProblem(left, right, segment.separator)) previous.end = segment.end;
    else ranges.push({ start: segment.start, end: segment.end });
  }
  return ranges;
}

/** False for a match such as the "4)" of "(3 + 4)" or the "10." of "to the nearest 10.". */
function isMarker(marker: string, before: string, after: string): boolean {
  if (before === '') return !(marker.startsWith('(') && /^ ?[(+×÷]/.test(after));
  const isInsideBrackets = before.lastIndexOf('(') > before.lastIndexOf(')');
  if (isInsideBrackets || /[+×÷x−–-] $/.test(before)) return false;
  if (!marker.endsWith('.')) return true;
  return after !== '' && !/[a-z] $/i.test(before) && !/^ [A-Z][a-z]/.test(after);
}

function splitAtMarkers(text: string, range: TextRange): (TextRange & { hasMarker: boolean })[] {
  const rangeText = text.slice(range.start, range.end);
  let current = { ...range, hasMarker: false };
  const parts = [current];
  for (const { 0: marker, index } of rangeText.matchAll(MARKER)) {
    const before = text.slice(current.start, range.start + index).trimStart();
    if (!isMarker(marker, before, rangeText.slice(index + marker.length))) continue;
    current.end = Math.max(current.start, range.start + index - 1);
    const start = Math.min(range.end, range.start + index + marker.length + 1);
    current = { start, end: range.end, hasMarker: true };
    parts.push(current);
  }
  return parts;
}

function isInstruction(text: string): boolean {
  return /^(?:\p{L}{3}|\p{Lu}\p{Ll} )/u.test(text) && !ASIDE.test(text);
}

/** Splits the pages into single problems and sentences, each with the instruction above it. */
export function readSheetItems(pages: readonly ExtractedPage[]): SheetItem[] {
  const items: SheetItem[] = [];
  let instruction = '';
  for (const { pageNumber, blocks } of pages) {
    blocks.forEach((block, blockIndex) => {
      const parts = splitAtGaps(block).flatMap((range) => splitAtMarkers(block.text, range));
      for (const { start, end, hasMarker } of parts) {
        const printedText = block.text.slice(start, end).replaceAll(' | ', ' ');
        if (printedText.length > MAX_ITEM_LENGTH) instruction = '';
        if (printedText === '' || printedText.length > MAX_ITEM_LENGTH) continue;
        // A dash and a space before an unnumbered item is a bullet, not a minus sign.
        const text = normalizeNotation(hasMarker ? printedText : printedText.replace(/^[–-] /, ''));
        const isListed = hasMarker || parts.length > 1;
        items.push({ text, instruction, isListed, source: { pageNumber, blockIndex, start, end } });
        if (isInstruction(text)) instruction = text;
      }
    });
  }
  return items;
}
