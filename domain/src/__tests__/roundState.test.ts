import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getRoundResult } from '../roundResult';
import {
  advanceRound,
  answerRound,
  createRound,
  flagCurrentQuestion,
  getBaseSteps,
  isComeback,
  resumeRound,
} from '../roundState';
import { createContext, createHistory, createQuestions, NOW } from './roundFixtures';

/** Plays a round to its end, wrongly at each of `mistakeIndexes`. */
function playRound(context, mistakeIndexes = [], round = createRound('round', 'subject', context)) {
  while (round.endedAt === null) {
    const chosenIndex = mistakeIndexes.includes(round.steps.length - 1) ? 1 : 0;
    round = advanceRound(answerRound(round, chosenIndex, NOW), context);
  }
  return round;
}

const getQuestionIds = (steps) => steps.map((step) => step.question.id);

describe('comebacks', () => {
  it('follows a mistake on the last base question', () => {
    const { steps } = playRound(createContext(createQuestions('q', 12)), [7]);

    expect(steps.map(isComeback)).toEqual([...Array(8).fill(false), true]);
  });

  it('queues nothing after a missed comeback', () => {
    expect(playRound(createContext(createQuestions('q', 12)), [0, 8]).steps).toHaveLength(9);
  });

  it('prefers a question seen in an earlier round', () => {
    const seen = createQuestions('seen', 1);
    const history = createHistory(seen, 1, true);
    const context = createContext([...createQuestions('unseen', 20), ...seen], { history });

    expect(playRound(context, [0]).steps.at(-1).question.id).toBe('seen0');
  });

  it('holds for any questions and mistakes', () => {
    const concepts = fc.array(fc.constantFrom('Ice', ' ice', 'Steam', 'Rain', 'Fog'), {
      minLength: 5,
      maxLength: 14,
    });
    const mistakes = fc.uniqueArray(fc.nat(9));
    const seeds = fc.integer({ min: 1, max: 1_000_000 });
    const getKey = (question) => question.concept.trim().toLowerCase();

    const property = fc.property(concepts, mistakes, seeds, (names, mistakeIndexes, seed) => {
      const questions = createQuestions('q', names.length, { options: ['Right', 'Wrong'] }).map(
        (question, index) => ({ ...question, concept: names[index] }),
      );
      const round = playRound(createContext(questions, {}, seed), mistakeIndexes);
      const baseSteps = getBaseSteps(round);
      const missedSteps = baseSteps.filter((_, index) => mistakeIndexes.includes(index));

      expect(new Set(getQuestionIds(baseSteps)).size).toBe(Math.min(8, questions.length));
      expect(round.steps).toHaveLength(baseSteps.length + Math.min(2, missedSteps.length));
      expect(getRoundResult(round).base.correctCount).toBe(baseSteps.length - missedSteps.length);

      round.steps.slice(baseSteps.length).forEach((comeback, index) => {
        const missed = missedSteps[index];
        const shownIds = getQuestionIds(round.steps.slice(0, baseSteps.length + index));
        const eligibleQuestions = questions.filter(
          (question) =>
            !shownIds.includes(question.id) && getKey(question) === getKey(missed.question),
        );
        if (eligibleQuestions.length > 0) {
          expect(eligibleQuestions).toContain(comeback.question);
        } else {
          expect(comeback.question).toBe(missed.question);
          expect(comeback.optionOrder).not.toEqual(missed.optionOrder);
        }
      });
    });
    fc.assert(property, { seed: 5, numRuns: 300 });
  });
});

describe('a round in progress', () => {
  const questions = createQuestions('q', 9);
  const context = createContext(questions);
  const round = createRound('round', 'subject', context);
  const openId = round.steps[0].question.id;

  it('keeps only the first answer to a question', () => {
    expect(answerRound(answerRound(round, 1, NOW), 0, NOW).steps[0].chosenIndex).toBe(1);
  });

  it('does not advance past an open question', () => {
    expect(advanceRound(round, context)).toBe(round);
  });

  it('resumes at the open question', () => {
    expect(resumeRound(round, context).steps).toEqual(round.steps);
  });

  it('replaces a withdrawn question with another', () => {
    const remaining = createContext(questions.filter(({ id }) => id !== openId));

    const { steps } = playRound(remaining, [], resumeRound(round, remaining));

    expect(steps).toHaveLength(8);
    expect(getQuestionIds(steps)).not.toContain(openId);
  });

  it('resumes with the new text of an edited question', () => {
    const edited = createContext(createQuestions('q', 9, { revision: 3, stem: 'Edited?' }));

    expect(resumeRound(round, edited).steps).toMatchObject([{ question: { stem: 'Edited?' } }]);
  });

  it('ends when no question is left to show', () => {
    expect(advanceRound(answerRound(round, 1, NOW), createContext([])).endedAt).toBe(NOW);
  });

  it('records a flag once', () => {
    expect(flagCurrentQuestion(flagCurrentQuestion(round)).flaggedQuestionIds).toEqual([openId]);
  });
});
