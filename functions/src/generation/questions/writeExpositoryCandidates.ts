import type { StudyText } from '../analysis/studyText';
import { collectKeyTerms, type Knowledge } from '../distractors/termDistractors';
import { findGlossaryDefinitions } from '../facts/glossaryDefinitions';
import { findProseDefinitions } from '../facts/proseDefinitions';
import type { Candidate } from '../types';
import { writeDefinitionDrafts } from './definitionQuestions';
import { finishDraft } from './finishDraft';
import { createTopicFinder } from './topics';

/** Returns every question that the facts of non-fiction material support. */
export function writeExpositoryCandidates(text: StudyText): Candidate[] {
  const definitions = [...findGlossaryDefinitions(text), ...findProseDefinitions(text)];
  const knowledge: Knowledge = { text, definitions, keyTerms: collectKeyTerms(definitions, []) };
  const drafts = [...writeDefinitionDrafts(knowledge)];
  const findTopics = createTopicFinder(drafts, text);
  return drafts.flatMap((draft) => finishDraft(draft, findTopics(draft), text.schoolYear) ?? []);
}
