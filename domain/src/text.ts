import { z } from 'zod';

/** Extraction writes U+FFFD for text that is on the page but cannot be read with certainty. */
export const UNREADABLE_MARK = '\uFFFD';

/** Returns `text` in Unicode NFC, trimmed, with each whitespace run collapsed to one space. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns the key under which names and concept tags compare equal, ignoring case and spacing. */
export function getComparisonKey(text: string): string {
  return normalizeText(text).toLowerCase().replaceAll(' ', '');
}

/** Returns a schema for one line of typed text, which it normalises before it checks the length. */
export function createTextSchema(minLength: number, maxLength: number, error: string): z.ZodString {
  return z.string().overwrite(normalizeText).min(minLength, error).max(maxLength, error);
}
