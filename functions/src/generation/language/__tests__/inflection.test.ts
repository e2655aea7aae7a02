import { describe, expect, it } from 'vitest';

import {
  getIndefiniteArticle,
  getVerbReadings,
  inflectVerb,
  toPlural,
  toSingular,
} from '../inflection';
import { formatLargeNumber, parseNumber } from '../numbers';

const NOUN_FORMS = [
  ['leaf', 'leaves'],
  ['gas', 'gases'],
  ['scarf', 'scarves'],
  ['chief', 'chiefs'],
  ['deer', 'deer'],
  ['fisherman', 'fishermen'],
  ['nucleus', 'nuclei'],
  ['volcano', 'volcanoes'],
  ['blood cell', 'blood cells'],
  ['type of rock', 'types of rock'],
];

describe('noun number', () => {
  it.each(NOUN_FORMS)('gives the plural of "%s"', (singular, plural) => {
    expect(toPlural(singular)).toBe(plural);
  });

  it.each(NOUN_FORMS)('gives "%s" as the singular of "%s"', (singular, plural) => {
    expect(toSingular(plural)).toBe(singular);
  });

  it.each(['species', 'process', 'physics', 'lens'])(
    'leaves the singular "%s" unchanged',
    (noun) => {
      expect(toSingular(noun)).toBe(noun);
    },
  );
});

describe('getVerbReadings', () => {
  it.each([
    ['wove', 'weave', 'past'],
    ['written', 'write', 'participle'],
    ['carries', 'carry', 'third_person'],
    ['stopped', 'stop', 'past'],
  ])('reads "%s" as a form of "%s"', (word, lemma, form) => {
    expect(getVerbReadings(word)).toContainEqual({ lemma, form });
  });
});

describe('getIndefiniteArticle', () => {
  it.each([
    ['atom', 'an'],
    ['hour', 'an'],
    ['unit', 'a'],
    ['umbrella', 'an'],
  ])('chooses by the first sound of "%s"', (word, article) => {
    expect(getIndefiniteArticle(word)).toBe(article);
  });
});

describe('numbers', () => {
  it.each([
    ['1,200', 1200],
    ['15 000', 15_000],
    ['thirty-two', 32],
    ['4.5 billion', 4.5e9],
    ['several', null],
  ])('parses "%s"', (text, value) => {
    expect(parseNumber(text)).toBe(value);
  });

  it('writes millions with a scale word', () => {
    expect(formatLargeNumber(12_500_000)).toBe('12.5 million');
  });
});

describe('inflectVerb', () => {
  it.each([
    ['carry', 'past', 'carried'],
    ['stop', 'gerund', 'stopping'],
    ['bake', 'gerund', 'baking'],
    ['give up', 'participle', 'given up'],
    ['catch', 'third_person', 'catches'],
  ])('inflects "%s" as %s', (lemma, form, expected) => {
    expect(inflectVerb(lemma, form)).toBe(expected);
  });
});
