import { randomUUID } from 'node:crypto';

import { ROUND_LIMITS } from '@pagesprout/domain/limits';
import { doc, setDoc, writeBatch } from 'firebase/firestore';
import { describe, expect, it } from 'vitest';

import {
  ATTEMPT,
  CHILD_PATH,
  clients,
  ids,
  isAllowed,
  ROUND,
  writeAsServer,
} from './rulesEnvironment';

/** Returns whether the device may merge `fields` into a document that holds `storedFields`. */
async function canWrite(collectionName, fields, storedFields) {
  const path = `${CHILD_PATH}/${collectionName}/${randomUUID()}`;
  if (storedFields) await writeAsServer({ [path]: storedFields });
  return isAllowed(setDoc(doc(clients.ownDevice, path), fields, { merge: true }));
}

describe('a round', () => {
  const { baseQuestionCount } = ROUND_LIMITS;

  it.each([
    ["another device's id", {}, { deviceId: ids.secondDevice }],
    ["a sibling's id", {}, { childId: ids.sibling }],
    ['a score above questionCount', { score: baseQuestionCount }, { score: baseQuestionCount + 1 }],
    ['too many questions', {}, { questionCount: baseQuestionCount + 1 }],
    [
      'a flag that is no id',
      { flaggedQuestionIds: [randomUUID()] },
      { flaggedQuestionIds: ['a/b'] },
    ],
    ['an unknown field', {}, { note: 'text' }],
  ])('is refused with %s', async (_description, validFields, invalidFields) => {
    expect(await canWrite('rounds', { ...ROUND, ...validFields })).toBe(true);
    expect(await canWrite('rounds', { ...ROUND, ...invalidFields })).toBe(false);
  });

  it('can end but cannot move to another subject', async () => {
    expect(await canWrite('rounds', { ...ROUND, endedAt: new Date() }, ROUND)).toBe(true);
    expect(await canWrite('rounds', { ...ROUND, subjectId: randomUUID() }, ROUND)).toBe(false);
  });
});

describe('an attempt', () => {
  it.each([
    ["another device's id", { deviceId: ids.secondDevice }],
    ['isFirstAttempt, which the server derives', { isFirstAttempt: true }],
    ['answeredAt, which the server derives', { answeredAt: new Date() }],
    ['a chosenIndex out of range', { chosenIndex: 4 }],
    ['a questionId that is a path', { questionId: 'questions/other' }],
    ['a result that is no boolean', { correct: 'yes' }],
  ])('is refused with %s', async (_description, invalidFields) => {
    expect(await canWrite('attempts', ATTEMPT)).toBe(true);
    expect(await canWrite('attempts', { ...ATTEMPT, ...invalidFields })).toBe(false);
  });

  it('can be replayed but not changed after the server has derived its fields', async () => {
    const storedFields = { ...ATTEMPT, answeredAt: new Date(), isFirstAttempt: true };

    expect(await canWrite('attempts', ATTEMPT, storedFields)).toBe(true);
    expect(await canWrite('attempts', { ...ATTEMPT, correct: true }, storedFields)).toBe(false);
  });

  it('can be sent in a batch of 100 within the limit on rule lookups', async () => {
    const batch = writeBatch(clients.ownDevice);
    for (let count = 0; count < 100; count++) {
      batch.set(doc(clients.ownDevice, CHILD_PATH, 'attempts', randomUUID()), ATTEMPT);
    }

    expect(await isAllowed(batch.commit())).toBe(true);
  });
});
