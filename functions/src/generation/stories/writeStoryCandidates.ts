import { QUESTION_LIMITS } from '@pagesprout/domain/limits';

import type { Candidate, GenerationInput } from '../types';
import { citeQuestion } from './citeQuestion';
import { classifyGenre } from './isNarrative';
import { readPlot } from './plot/readPlot';
import { writeQuestions } from './questions/writeQuestions';
import { getConfidence, rankQuestions } from './rankQuestions';
import { readStory } from './reading/readStory';
import type { QuestionForm } from './types';

const CHARACTER_FORMS: readonly QuestionForm[] = ['speaker', 'actor', 'feeling', 'identity'];

/** Removes the padding that `joinSyllables` leaves. */
function collapseSpaces(text: string): string {
  return text.replace(/ {2,}/g, ' ');
}

/** Writes comprehension questions for a story, a news article or a biography. */
export function writeStoryCandidates({ pages }: GenerationInput): Candidate[] {
  const genre = classifyGenre(pages);
  if (genre === 'other') return [];
  const plot = readPlot(readStory(pages, genre === 'report'));
  const { title } = plot;
  const opening = title ? `In “${title}”` : `In the ${plot.isReport ? 'article' : 'story'}`;
  const topic = title ?? 'Reading comprehension';
  const citedQuestions = writeQuestions(plot).flatMap((question) => {
    const source = citeQuestion(question, plot, pages);
    return source ? { ...question, source } : [];
  });

  return rankQuestions(citedQuestions, plot).map((question) => {
    const concept = `${topic}: ${CHARACTER_FORMS.includes(question.form) ? 'characters' : 'plot'}`;
    return {
      stem: collapseSpaces(`${opening}, ${question.question}`),
      answer: collapseSpaces(question.answer),
      distractors: question.distractors.map(collapseSpaces),
      explanation: collapseSpaces(question.explanation),
      concept: concept.length <= QUESTION_LIMITS.maxConceptLength ? concept : topic,
      broaderConcepts: [topic],
      source: question.source,
      factKey: `story:${question.key}`,
      confidence: getConfidence(question),
    };
  });
}
