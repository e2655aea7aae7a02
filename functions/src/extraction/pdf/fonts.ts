import { UNREADABLE_MARK } from '@pagesprout/domain/text';

export interface Font {
  name: string;
  weight: number;
}

const BOLD_NAME =
  /bold|black|heavy|demi|semibd|[-,_ ](bd|blk|b|bi|medi)(it|ital|cn)?$|cmbx|sfbx|-?[6-9]00$/i;
const REGULAR_NAME = /regular|roman|book|light|medium|italic|oblique/i;
const MIN_BOLD_WEIGHT = 700;
const ORNAMENT_FONT = /wingding|webding|dingbat|awesome/i;
const PRIVATE_USE_OFFSET = 0xf000;
const LIGATURE_OR_MATHS_LETTER = /[\uFB00-\uFB06\u210E\u{1D400}-\u{1D7FF}]/u;
const CIRCLED_MARKER = /[①-⑳Ⓐ-ⓩ]/;

/** The characters of the Symbol encoding that differ from ASCII and occur in schoolwork. */
const SYMBOL_ENCODING: Record<number, string> = {
  0x2d: '−',
  0x44: 'Δ',
  0x57: 'Ω',
  0x61: 'α',
  0x62: 'β',
  0x67: 'γ',
  0x6c: 'λ',
  0x6d: 'μ',
  0x70: 'π',
  0x71: 'θ',
  0x72: 'ρ',
  0xa3: '≤',
  0xae: '→',
  0xb0: '°',
  0xb1: '±',
  0xb3: '≥',
  0xb4: '×',
  0xb7: '•',
  0xb8: '÷',
  0xb9: '≠',
  0xbb: '≈',
  0xd6: '√',
  0xd7: '⋅',
};

export function isBoldFont({ name, weight }: Font): boolean {
  return BOLD_NAME.test(name) || (weight >= MIN_BOLD_WEIGHT && !REGULAR_NAME.test(name));
}

function decodeSymbol(code: number): string {
  const character = String.fromCharCode(code);
  return SYMBOL_ENCODING[code] ?? (/[ -?[\]_]/.test(character) ? character : UNREADABLE_MARK);
}

/** Returns the text of one glyph: '' when it prints nothing, ' ' for any space. */
export function decodeCharacter(codePoint: number, font: Font, isUnmapped: boolean): string {
  if (codePoint > 0x20 && codePoint < 0x7f && !ORNAMENT_FONT.test(font.name)) {
    return String.fromCharCode(codePoint);
  }
  if (codePoint > 0x10ffff) return UNREADABLE_MARK;
  const character = String.fromCodePoint(codePoint);
  if (character === '\u00AD') return '-';
  if (/\p{Cf}/u.test(character)) return '';
  if (/[\s\uF020]/.test(character)) return ' ';
  if (ORNAMENT_FONT.test(font.name)) return /[←-⇿✓-✘]/.test(character) ? character : '•';
  if (/\p{Co}/u.test(character) && /symbol/i.test(font.name)) {
    return decodeSymbol(codePoint - PRIVATE_USE_OFFSET);
  }
  if (isUnmapped || /[\p{Co}\p{Cc}\p{Cn}\p{Cs}]/u.test(character)) return UNREADABLE_MARK;
  // NFKC would also flatten exponents and fractions, so it is applied to chosen ranges alone.
  if (CIRCLED_MARKER.test(character)) return `${character.normalize('NFKC')})`;
  return LIGATURE_OR_MATHS_LETTER.test(character) ? character.normalize('NFKC') : character;
}
