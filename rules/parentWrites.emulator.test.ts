import { randomUUID } from 'node:crypto';

import { CHILD_COLOURS } from '@pagesprout/domain/child';
import { CHILD_LIMITS, QUESTION_LIMITS } from '@pagesprout/domain/limits';
import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { describe, expect, it } from 'vitest';

import { CHILD_PATH, clients, isAllowed, QUESTION, writeAsServer } from './rulesEnvironment';

const createText = (length) => 'é'.repeat(length);
const createOptions = (count) => Array.from({ length: count }, (_, index) => `Option ${index}`);

function canUpdateChild(fields) {
  return isAllowed(updateDoc(doc(clients.owner, CHILD_PATH), fields));
}

async function canUpdateQuestion(fields) {
  const path = `${CHILD_PATH}/questions/${randomUUID()}`;
  await writeAsServer({ [path]: QUESTION });
  const revision = { revision: 1, updatedAt: serverTimestamp() };
  return isAllowed(updateDoc(doc(clients.owner, path), { ...revision, ...fields }));
}

const canEditQuestion = (fields) => canUpdateQuestion({ editedByParent: true, ...fields });

const canReviewQuestion = (fields) =>
  canUpdateQuestion({ status: 'approved', reviewedAt: serverTimestamp(), ...fields });

describe("a child's profile", () => {
  const { maxNameLength, minSchoolYear, maxSchoolYear } = CHILD_LIMITS;

  it.each([
    ['a long name', { name: createText(maxNameLength) }, { name: createText(maxNameLength + 1) }],
    ['a blank name', { name: 'A' }, { name: ' ' }],
    ['a low year', { schoolYear: minSchoolYear }, { schoolYear: minSchoolYear - 1 }],
    ['a high year', { schoolYear: maxSchoolYear }, { schoolYear: maxSchoolYear + 1 }],
    ['a year that is text', { schoolYear: null }, { schoolYear: '4' }],
    ['an unknown colour', { colour: 'teal' }, { colour: 'black' }],
    ['a derived field', { name: 'Mia' }, { name: 'Mia', roundCount: 9 }],
  ])('refuses %s', async (_description, validFields, invalidFields) => {
    expect(await canUpdateChild(validFields)).toBe(true);
    expect(await canUpdateChild(invalidFields)).toBe(false);
  });

  it.each(CHILD_COLOURS)('accepts the colour %s', async (colour) => {
    expect(await canUpdateChild({ colour })).toBe(true);
  });
});

describe('editing a question', () => {
  const limits = QUESTION_LIMITS;

  it.each([
    ['stem', limits.maxStemLength],
    ['explanation', limits.maxExplanationLength],
    ['concept', limits.maxConceptLength],
  ])('limits %s to %i characters', async (field, maxLength) => {
    expect(await canEditQuestion({ [field]: createText(maxLength) })).toBe(true);
    expect(await canEditQuestion({ [field]: createText(maxLength + 1) })).toBe(false);
  });

  it.each([
    [
      'a short stem',
      { stem: createText(limits.minStemLength) },
      { stem: createText(limits.minStemLength - 1) },
    ],
    [
      'too few options',
      { options: createOptions(limits.minOptionCount) },
      { options: createOptions(limits.minOptionCount - 1) },
    ],
    [
      'too many options',
      { options: createOptions(limits.maxOptionCount) },
      { options: createOptions(limits.maxOptionCount + 1) },
    ],
    [
      'a long option',
      { options: ['A', 'B', 'C', createText(limits.maxOptionLength)] },
      { options: ['A', 'B', 'C', createText(limits.maxOptionLength + 1)] },
    ],
    ['an empty option', { options: ['A', 'B'] }, { options: ['A', ''] }],
    ['equal options', { options: ['A', 'B'] }, { options: ['A', 'A'] }],
    ['a correctIndex out of range', { correctIndex: 1 }, { correctIndex: 2 }],
    ['an empty concept', { concept: 'Ice' }, { concept: '' }],
    ['a skipped answerKeyVersion', { answerKeyVersion: 1 }, { answerKeyVersion: 2 }],
    ['a changed excerpt', {}, { sourceExcerpt: 'Ice is salt.' }],
    ['a changed page', {}, { sourcePage: 2 }],
    ['a moved question', {}, { childId: randomUUID() }],
    ['an unmarked edit', { correctIndex: 1 }, { correctIndex: 1, editedByParent: false }],
    [
      'an approval in the same write',
      { correctIndex: 1 },
      { correctIndex: 1, status: 'approved', reviewedAt: serverTimestamp() },
    ],
  ])('refuses %s', async (_description, validFields, invalidFields) => {
    expect(await canEditQuestion(validFields)).toBe(true);
    expect(await canEditQuestion(invalidFields)).toBe(false);
  });
});

describe('reviewing a question', () => {
  const maxLength = QUESTION_LIMITS.maxRejectReasonLength;

  it.each([
    ['a stale revision', { revision: 1 }, { revision: 0 }],
    ['an unknown status', { status: 'rejected' }, { status: 'archived' }],
    ['an updatedAt from the phone', {}, { updatedAt: new Date() }],
    ['a reviewedAt from the phone', {}, { reviewedAt: new Date(0) }],
    ['a flag raised by the parent', { flaggedAt: null }, { flaggedAt: new Date() }],
    ['a reason on an approval', { status: 'rejected', rejectReason: 'No' }, { rejectReason: 'No' }],
    [
      'a long reason',
      { status: 'rejected', rejectReason: createText(maxLength) },
      { status: 'rejected', rejectReason: createText(maxLength + 1) },
    ],
  ])('refuses %s', async (_description, validFields, invalidFields) => {
    expect(await canReviewQuestion(validFields)).toBe(true);
    expect(await canReviewQuestion(invalidFields)).toBe(false);
  });
});
