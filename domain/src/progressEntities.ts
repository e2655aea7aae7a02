/** One child's history with one question. Its id is the question's. */
export interface QuestionSummary {
  id: string;
  subjectId: string;
  concept: string;
  /** Null while no attempt counts. */
  lastSeenAt: Date | null;
  wasLastAttemptCorrect: boolean | null;
  /** The server time of the latest write. */
  updatedAt: Date;
}

export interface ConceptMastery {
  id: string;
  childId: string;
  subjectId: string;
  concept: string;
  firstAttemptCorrect: number;
  firstAttemptTotal: number;
  recentStreak: number;
  state: 'new' | 'practising' | 'mastered';
  needsPractice: boolean;
  /** The server time of the latest write. */
  updatedAt: Date;
}

/** One subject's attempts on one calendar day of the family's time zone. */
export interface DailyTotal {
  id: string;
  subjectId: string;
  /** `yyyy-MM-dd` */
  dayKey: string;
  firstAttemptCorrect: number;
  firstAttemptTotal: number;
}
