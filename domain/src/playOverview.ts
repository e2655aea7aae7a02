import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { ChildProfile } from './child';
import type { PlayableQuestion, PlayHistory } from './playableQuestion';
import { isStale } from './roundSelection';

const FIRST_SECONDARY_SCHOOL_YEAR = 7;
const DAYS_IN_WEEK = 7;

/** `plain` has less mascot and plainer praise. */
export type PlayStyle = 'playful' | 'plain';

export function getPlayStyle({ schoolYear }: ChildProfile): PlayStyle {
  return schoolYear !== null && schoolYear >= FIRST_SECONDARY_SCHOOL_YEAR ? 'plain' : 'playful';
}

export interface WeekDay {
  /** Local midnight on the day. */
  date: Date;
  isToday: boolean;
  hasPlayed: boolean;
}

/** Returns Monday to Sunday of the week that holds `todayKey`. */
export function getWeekDays(todayKey: string, playedDayKeys: readonly string[]): WeekDay[] {
  const monday = startOfISOWeek(parseISO(todayKey));
  return Array.from({ length: DAYS_IN_WEEK }, (_, dayIndex) => {
    const date = addDays(monday, dayIndex);
    const dayKey = format(date, 'yyyy-MM-dd');
    return { date, isToday: dayKey === todayKey, hasPlayed: playedDayKeys.includes(dayKey) };
  });
}

export type SubjectHint =
  | { type: 'newQuestions' | 'mastered' | 'questionsReady' | 'answered'; count: number }
  | { type: 'refresh' };

/** Returns the best reason to play a subject now. */
export function getSubjectHint(
  { questions, masteredCount }: { questions: readonly PlayableQuestion[]; masteredCount: number },
  history: PlayHistory,
  now: number,
): SubjectHint {
  const seenTimes = questions.flatMap(({ id }) => history[id]?.[0] ?? []);
  const newCount = questions.length - seenTimes.length;
  if (newCount > 0) return { type: 'newQuestions', count: newCount };
  if (isStale(Math.max(...seenTimes), now)) return { type: 'refresh' };
  if (masteredCount > 0) return { type: 'mastered', count: masteredCount };
  return { type: 'questionsReady', count: questions.length };
}
