import { getVerbReadings, toSingular } from '../language/inflection';
import { memoize } from '../language/memoize';

/** A text prepared for finding phrases whatever their case, accents, hyphens and inflection. */
export interface SearchableText {
  wordCount: number;
  /** The word indexes at which each lemma occurs, in ascending order. */
  indexesByLemma: ReadonlyMap<string, number[]>;
}

/** A half-open range of word indexes. */
export interface WordRange {
  start: number;
  end: number;
}

/** Returns the words and numbers of `text`, in lower case and with no accents. */
export function splitPlainWords(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .replace(/\p{M}/gu, '')
      .toLowerCase()
      .replace(/n['’]t\b/g, ' not')
      .replace(/\bnon[- ](?=\p{L})/gu, 'non')
      .replace(/['’]s\b/g, '')
      .replace(/(?<=\d)[, ](?=\d{3}\b)/g, '')
      .match(/\p{L}+|\d+(?:\.\d+)?|%/gu) ?? []
  );
}

const getLemmas = memoize((word): string[] => [
  ...new Set([word, toSingular(word), ...getVerbReadings(word).map(({ lemma }) => lemma)]),
]);

export function createSearchableText(text: string): SearchableText {
  const words = splitPlainWords(text);
  const indexesByLemma = new Map<string, number[]>();
  for (const [index, word] of words.entries()) {
    for (const lemma of getLemmas(word)) {
      const indexes = indexesByLemma.get(lemma);
      if (indexes) indexes.push(index);
      else indexesByLemma.set(lemma, [index]);
    }
  }
  return { wordCount: words.length, indexesByLemma };
}

/** Returns each occurrence of the plain `words` in `text`. A base form matches its inflections. */
export function findPhrase({ indexesByLemma }: SearchableText, words: string[]): WordRange[] {
  const starts = indexesByLemma.get(words[0] ?? '') ?? [];
  return starts
    .filter((start) =>
      words.every((word, offset) => indexesByLemma.get(word)?.includes(start + offset)),
    )
    .map((start) => ({ start, end: start + words.length }));
}
