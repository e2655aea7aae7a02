import { describe, expect, it } from 'vitest';

import { hasAnswerKeyChanged, questionContentSchema, removeOption } from '../questionContent';

const CONTENT = {
  stem: 'What is frozen water called?',
  options: ['Steam', 'Ice', 'Rain'],
  correctIndex: 1,
  explanation: '',
  concept: 'States',
};

function getValidationCodes(fields) {
  const { error } = questionContentSchema.safeParse({ ...CONTENT, ...fields });
  return error?.issues.map((issue) => issue.message) ?? [];
}

describe('questionContentSchema', () => {
  it.each([
    ['the shortest stem', { stem: 'x'.repeat(10) }],
    ['the longest stem', { stem: 'x'.repeat(300) }],
    ['two options', { options: ['a', 'x'.repeat(120)] }],
    ['four options', { options: ['a', 'b', 'c', 'd'] }],
    ['the longest explanation', { explanation: 'x'.repeat(400) }],
  ])('accepts %s', (_case, fields) => {
    expect(getValidationCodes(fields)).toEqual([]);
  });

  it.each([
    ['a stem padded to 10 characters', { stem: ' 123456789 ' }, 'stem_length'],
    ['a long stem', { stem: 'x'.repeat(301) }, 'stem_length'],
    ['one option', { options: ['Ice'], correctIndex: 0 }, 'option_count'],
    ['five options', { options: ['a', 'b', 'c', 'd', 'e'] }, 'option_count'],
    ['a blank option', { options: ['Ice', ' '] }, 'option_length'],
    ['a long option', { options: ['Ice', 'x'.repeat(121)] }, 'option_length'],
    ['options that differ in case and spacing', { options: ['Ice', ' ice'] }, 'option_duplicate'],
    ['no correct option', { correctIndex: -1 }, 'correct_option_required'],
    ['a correct index past the options', { correctIndex: 3 }, 'correct_option_required'],
    ['a long explanation', { explanation: 'x'.repeat(401) }, 'explanation_length'],
    ['no concept', { concept: '' }, 'concept_length'],
  ])('refuses %s', (_case, fields, expectedCode) => {
    expect(getValidationCodes(fields)).toEqual([expectedCode]);
  });
});

describe('hasAnswerKeyChanged', () => {
  it.each([
    ['another option is marked', { options: CONTENT.options, correctIndex: 0 }, true],
    ['the correct option is retyped', { options: ['Steam', 'Snow'], correctIndex: 1 }, true],
    ['the correct option only moves', { options: ['Ice', 'Rain'], correctIndex: 0 }, false],
    ['only its case changes', { options: ['Steam', 'ICE'], correctIndex: 1 }, false],
  ])('when %s', (_case, next, expected) => {
    expect(hasAnswerKeyChanged(CONTENT, next)).toBe(expected);
  });
});

describe('removeOption', () => {
  it.each([0, 2])('keeps the same option correct when option %i is removed', (index) => {
    const { options, correctIndex } = removeOption(CONTENT, index);

    expect(options[correctIndex]).toBe('Ice');
  });

  it('marks no option when the correct one is removed', () => {
    expect(removeOption(CONTENT, 1)).toEqual({ options: ['Steam', 'Rain'], correctIndex: -1 });
  });
});
