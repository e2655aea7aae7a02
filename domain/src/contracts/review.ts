export type ReviewErrorCode = 'question_changed';
