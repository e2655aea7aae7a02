import type { Plot } from '../plot/readPlot';
import type { StoryQuestion } from '../types';
import { writeActorQuestions } from './writeActorQuestions';
import { writeBackgroundQuestions } from './writeBackgroundQuestions';
import { writeCompletionQuestions } from './writeCompletionQuestions';
import { writeDetailQuestions } from './writeDetailQuestions';
import { writeFeelingQuestions } from './writeFeelingQuestions';
import { writeIntentionQuestions } from './writeIntentionQuestions';
import { writeIntroductionQuestions } from './writeIntroductionQuestions';
import { writeOrderQuestions } from './writeOrderQuestions';
import { writeOriginQuestions } from './writeOriginQuestions';
import { writePurposeQuestions } from './writePurposeQuestions';
import { writeReactionQuestions } from './writeReactionQuestions';
import { writeReasonQuestions } from './writeReasonQuestions';
import { writeRequestQuestions } from './writeRequestQuestions';
import { writeSpeakerQuestions } from './writeSpeakerQuestions';
import { writeTraitQuestions } from './writeTraitQuestions';

const WRITERS = [
  writeIntroductionQuestions,
  writeBackgroundQuestions,
  writeTraitQuestions,
  writeReasonQuestions,
  writePurposeQuestions,
  writeOriginQuestions,
  writeFeelingQuestions,
  writeIntentionQuestions,
  writeRequestQuestions,
  writeSpeakerQuestions,
  writeDetailQuestions,
  writeReactionQuestions,
  writeActorQuestions,
  writeOrderQuestions,
  writeCompletionQuestions,
];

/** Returns every question that a writer can make of `plot`, however weak. */
export function writeQuestions(plot: Plot): StoryQuestion[] {
  return WRITERS.flatMap((write) => write(plot));
}
