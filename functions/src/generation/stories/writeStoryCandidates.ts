import { QUESTION_LIMITS } from '@pagesprout/domain/limits';

import type { Candidate, GenerationInput } from '../types';
import { citeQuestion } from './citeQuestion';
import { classifyGenre } from './isNarrative';
import { readPlot } from './plot/readPlot';
import { writeActorQuestions } from './questions/writeActorQuestions';
import { writeBackgroundQuestions } from './questions/writeBackgroundQuestions';
import { writeDetailQuestions } from './questions/writeDetailQuestions';
import { writeFeelingQuestions } from './questions/writeFeelingQuestions';
import { writeIntentionQuestions } from './questions/writeIntentionQuestions';
import { writeIntroductionQuestions } from './questions/writeIntroductionQuestions';
import { writeOrderQuestions } from './questions/writeOrderQuestions';
import { writeOriginQuestions } from './questions/writeOriginQuestions';
import { writeReactionQuestions } from './questions/writeReactionQuestions';
import { writeReasonQuestions } from './questions/writeReasonQuestions';
import { writeRequestQuestions } from './questions/writeRequestQuestions';
import { writeSpeakerQuestions } from './questions/writeSpeakerQuestions';
import { getConfidence, rankQuestions } from './rankQuestions';
import { readStory } from './reading/readStory';
import type { QuestionForm } from './types';

/** A report does not tell its events in the order of time, and stock distractors do not suit real people. */
const REPORT_WRITERS = [writeIntroductionQuestions, writeSpeakerQuestions];
const STORY_WRITERS = [
  writeIntroductionQuestions,
  writeBackgroundQuestions,
  writeReasonQuestions,
  writeOriginQuestions,
  writeFeelingQuestions,
  writeIntentionQuestions,
  writeRequestQuestions,
  writeSpeakerQuestions,
  writeDetailQuestions,
  writeReactionQuestions,
  writeActorQuestions,
  writeOrderQuestions,
];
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
  const writers = plot.isReport ? REPORT_WRITERS : STORY_WRITERS;
  const citedQuestions = writers
    .flatMap((write) => write(plot))
    .flatMap((question) => {
      const source = citeQuestion(question, pages);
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
