import { ROUND_LIMITS } from '@pagesprout/domain/limits';
import type { Question } from '@pagesprout/domain/question';
import { getSeededFraction } from '@pagesprout/functions/generation/language/seededRandom';
import { subDays } from 'date-fns/subDays';

import { createTestRound, type DeviceKey } from '../testing/rounds';

const PLAYED_DAYS_AGO = [13, 12, 10, 9, 8, 6, 5, 3, 2, 1];
const NEW_QUESTIONS_PER_ROUND = 4;
const FIRST_ROUND_ACCURACY = 0.65;
const ACCURACY_GAIN_PER_ROUND = 0.035;

/** Returns the questions of a subject's round. Each round adds some unseen ones. */
function selectQuestions(questions: Question[], subjectRoundIndex: number): Question[] {
  const startIndex = (subjectRoundIndex * NEW_QUESTIONS_PER_ROUND) % questions.length;
  const rotated = [...questions.slice(startIndex), ...questions.slice(0, startIndex)];
  return rotated.slice(0, ROUND_LIMITS.baseQuestionCount);
}

/** Writes two weeks of rounds, alternating the subjects, for a child who slowly improves. */
export async function seedRounds(
  device: DeviceKey,
  questionsBySubject: Question[][],
): Promise<void> {
  const subjectCount = questionsBySubject.length;
  for (const [roundIndex, daysAgo] of PLAYED_DAYS_AGO.entries()) {
    const accuracy = FIRST_ROUND_ACCURACY + roundIndex * ACCURACY_GAIN_PER_ROUND;
    const questions = selectQuestions(
      questionsBySubject[roundIndex % subjectCount] ?? [],
      Math.floor(roundIndex / subjectCount),
    );
    const answers = questions.map((question) => ({
      question,
      correct: getSeededFraction(`${roundIndex} ${question.stem}`) < accuracy,
    }));
    await createTestRound(device, answers, subDays(new Date(), daysAgo));
  }
}
