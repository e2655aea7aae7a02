import { expect, it, vi } from 'vitest';

import { createProgressFunctions } from '../createProgressFunctions';
import { createProgressFixture, firestore } from './progressFixture';

const QUESTION_COUNT = 25;

/** Returns a spy that is called once for each attempt of each transaction. */
function spyOnTransactionAttempts() {
  const onAttempt = vi.fn();
  const runTransaction = firestore.runTransaction.bind(firestore);
  vi.spyOn(firestore, 'runTransaction').mockImplementation((update, options) =>
    runTransaction((transaction) => {
      onAttempt();
      return update(transaction);
    }, options),
  );
  return onAttempt;
}

it("repeats no transaction when one instance receives a material's questions at once", async () => {
  const fixture = await createProgressFixture();
  const questions = Array.from({ length: QUESTION_COUNT }, () => fixture.buildQuestion());
  await Promise.all(questions.map(fixture.writeQuestion));
  const { docs } = await fixture.getCollection('questions').get();
  const { recordQuestion } = createProgressFunctions({ firestore });
  const onAttempt = spyOnTransactionAttempts();

  await Promise.all(
    docs.map((after) => recordQuestion.run({ params: fixture.key, data: { after } })),
  );

  expect(await fixture.readSubject()).toMatchObject({ approvedCount: QUESTION_COUNT });
  expect(onAttempt.mock.calls.length).toBe(QUESTION_COUNT);
});
