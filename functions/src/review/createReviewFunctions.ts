import { listSentencesContract, writeQuestionContract } from '@pagesprout/domain/contracts/review';

import type { Dependencies } from '../dependencies';
import { createParentCallable } from '../lib/callables';
import type { FunctionGroup } from '../lib/functionGroup';
import { listSentences, writeQuestion } from './writtenQuestions';

export function createReviewFunctions({ firestore }: Dependencies): FunctionGroup {
  return {
    listSentences: createParentCallable(listSentencesContract, ({ familyId }, input) =>
      listSentences(firestore, { familyId, ...input }),
    ),
    writeQuestion: createParentCallable(writeQuestionContract, ({ familyId }, input) =>
      writeQuestion(firestore, { familyId, ...input }),
    ),
  };
}
