export interface Round {
  id: string;
  childId: string;
  subjectId: string;
  deviceId: string;
  startedAt: Date;
  endedAt: Date | null;
  /** The number of base questions answered correctly. */
  score: number;
  /** The number of base questions. */
  questionCount: number;
  /** Questions that the child reported with "This looks wrong". */
  flaggedQuestionIds: string[];
}

/** An answer as the device writes it. The rules refuse any later change to these fields. */
export interface ReportedAttempt {
  id: string;
  childId: string;
  subjectId: string;
  deviceId: string;
  roundId: string;
  questionId: string;
  concept: string;
  /** An index into the question's stored options, whatever order they were shown in. */
  chosenIndex: number;
  chosenOptionText: string;
  answerKeyVersion: number;
  correct: boolean;
  isComeback: boolean;
  /** The time of the answer by the device's clock. */
  reportedAt: Date;
}

/** An answer with the fields that the functions derive. */
export interface Attempt extends ReportedAttempt {
  /** `reportedAt`, clamped between the device's pairing and the server's receipt. */
  answeredAt: Date;
  isFirstAttempt: boolean;
}
