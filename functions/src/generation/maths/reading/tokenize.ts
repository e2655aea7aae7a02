import { parseSuperscript } from '../formatNumber';
import type { NumberLiteral } from '../types';
import { NUMBER, parseNumberLiteral } from './numberLiteral';

export type Token =
  | NumberLiteral
  | { kind: 'exponent'; text: string; exponent: number }
  | { kind: 'symbol' | 'variable' | 'word' | 'unknown'; text: string };

/** Whether a letter after a number, as in `3m`, is a unit or a variable. */
export type LetterMode = 'units' | 'variables';

const UNIT = String.raw`(?: ?(?<unit>mm|cm|km|kg|ml|m|g|l|p)(?![\p{L}²³/]))?`;
const OTHER_TOKENS = [
  '(?<exponent>⁻?[⁰¹²³⁴⁵⁶⁷⁸⁹]+)',
  String.raw`(?<symbol>[+−×÷/=()□√∛]|of(?= [\d£$€□]))`,
  String.raw`(?<variable>[a-z](?![\p{L}'’])|(?<=\d)(?:ab|bc|ac|xy|yz|pq|mn)(?!\p{L}))`,
  String.raw`(?<word>\p{L}[\p{L}'’-]*|[.,;:?!](?= |$))`,
  String.raw`\d[\d.,:/]*|\S`,
].join('|');
const TOKEN_PATTERNS: Record<LetterMode, RegExp> = {
  units: new RegExp(`(?<number>${NUMBER})${UNIT}|${OTHER_TOKENS}`, 'gu'),
  variables: new RegExp(`(?<number>${NUMBER})|${OTHER_TOKENS}`, 'gu'),
};

/** Splits `text`, which must come from `normalizeNotation`, into tokens. */
export function tokenize(text: string, letterMode: LetterMode): Token[] {
  return [...text.matchAll(TOKEN_PATTERNS[letterMode])].flatMap((match): Token[] => {
    const { number, unit, exponent, symbol, variable, word } = match.groups ?? {};
    if (number) {
      const literal = parseNumberLiteral(number);
      return [{ ...literal, text: match[0], unit: literal.unit ?? unit ?? null }];
    }
    if (exponent)
      return [{ kind: 'exponent', text: exponent, exponent: parseSuperscript(exponent) }];
    // A letter after a space and an operand starts a phrase or an item: "= 4 a", "12 r 3".
    const isDetached = /[\d□] $/.test(text.slice(0, match.index));
    if (variable && !isDetached)
      return [...variable].map((name) => ({ kind: 'variable', text: name }));
    if (symbol) return [{ kind: 'symbol', text: symbol }];
    return [{ kind: (word ?? variable) ? 'word' : 'unknown', text: match[0] }];
  });
}
