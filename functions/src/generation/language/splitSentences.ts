import type { TextRange } from '../../extraction/types';

const BOUNDARY = /[.!?]+["'”’)\]]*(?:\[\d+\])*\s+(?=["'“‘(•]?[\p{Lu}\d•])/gu;
const ABBREVIATION =
  /(?:^|[\s(])(?:Mr|Mrs|Ms|Dr|St|Mt|Prof|Gen|Capt|Fig|No|vs|approx|ca?|e\.g|i\.e|U\.S|A\.D|n|v|adj|adv|[A-HJ-UWYZ])$/;
const LIST_MARKER = /^(?:[•◦▪▫■□●○✓✔➢➤►▶→*·–—-]\s*|\(?(?:\d{1,2}|[a-z])[.)]\s+)/u;

/** Returns the length of the bullet or item number that starts `text`, or 0. */
export function getListMarkerLength(text: string): number {
  return LIST_MARKER.exec(text)?.[0].length ?? 0;
}

/** Returns the range of each sentence of a block's `text`, without the block's list marker. */
export function splitSentences(text: string): TextRange[] {
  const ranges: TextRange[] = [];
  let start = getListMarkerLength(text);
  for (const match of text.matchAll(BOUNDARY)) {
    if (match.index <= start) continue;
    if (match[0].startsWith('.') && ABBREVIATION.test(text.slice(start, match.index))) continue;
    ranges.push({ start, end: match.index + match[0].trimEnd().length });
    start = match.index + match[0].length;
    if (text[start] === '•') start += getListMarkerLength(text.slice(start));
  }
  if (start < text.length) ranges.push({ start, end: text.length });
  return ranges;
}
