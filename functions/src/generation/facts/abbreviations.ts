import { countMentions } from '../analysis/mentions';
import type { StudyText } from '../analysis/studyText';
import { splitWords } from '../language/contentWords';
import type { Fact } from './types';

export interface Abbreviation extends Fact {
  letters: string;
  words: string[];
}

const EXPANSION_FIRST = /((?:\p{L}+ ){1,5}\p{L}+) \((\p{Lu}{2,5})\)/gu;
const LETTERS_FIRST =
  /\b(\p{Lu}{2,5}) (?:\(|stands for |is short for )(?:the )?((?:\p{L}+ ){1,5}\p{L}+)/gu;

function spellsOut(words: readonly string[], letters: string): boolean {
  return words.map((word) => word.charAt(0).toUpperCase()).join('') === letters;
}

/** Returns the abbreviations that the material spells out: "random access memory (RAM)". */
export function findAbbreviations(studyText: StudyText): Abbreviation[] {
  return studyText.sentences.flatMap(({ text, passage, source }) => {
    if (!/\p{Lu}{2}/u.test(text)) return [];
    const pairs = [
      ...[...text.matchAll(EXPANSION_FIRST)].map(([, phrase = '', letters = '']) => ({
        letters,
        words: splitWords(phrase).slice(-letters.length),
      })),
      ...[...text.matchAll(LETTERS_FIRST)].map(([, letters = '', phrase = '']) => ({
        letters,
        words: splitWords(phrase).slice(0, letters.length),
      })),
    ];
    return pairs
      .filter(
        ({ words, letters }) => spellsOut(words, letters) && countMentions(letters, studyText) > 1,
      )
      .map(({ letters, words }) => ({
        letters,
        words,
        passage,
        source,
        statement: `${letters} stands for ${words.join(' ')}.`,
      }));
  });
}
