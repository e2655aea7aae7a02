import { UNREADABLE_MARK } from '@pagesprout/domain/text';

import { isEnglishWord, toBareWord } from '../dictionary';

const LIGATURES = ['fi', 'fl', 'ff', 'ffi', 'ffl', 'ti', 'tt', 'ft', 'tti', 'tf'];

/** Office programs export Calibri's ligatures as the characters that share their glyph numbers. */
const MISMAPPED_LIGATURES: Record<string, string> = {
  Ɵ: 'ti',
  Ʃ: 'tt',
  Ō: 'ft',
  ƫ: 'tti',
  ƞ: 'tf',
};

/** Restores the letters of ligatures whose font maps them to a wrong character, or to none. */
export function repairLigatures(word: string): string {
  const text = word.replace(
    /(?<=\p{L})[ƟƩƫƞ]|(?<=\p{Ll}|^A)Ō|Ɵ(?=\p{Ll})/gu,
    (character) => MISMAPPED_LIGATURES[character] ?? character,
  );
  if (!text.includes(UNREADABLE_MARK) || !/\p{L}{2}/u.test(text)) return text;
  const [match, otherMatch] = LIGATURES.map((ligature) =>
    text.replace(UNREADABLE_MARK, ligature),
  ).filter(
    (candidate) => !candidate.includes(UNREADABLE_MARK) && isEnglishWord(toBareWord(candidate)),
  );
  return match !== undefined && otherMatch === undefined ? match : text;
}
