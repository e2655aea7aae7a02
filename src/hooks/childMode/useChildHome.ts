import { getDayKey } from '@pagesprout/domain/calendar';
import { getUnlockShortfall } from '@pagesprout/domain/nextStep';
import {
  getSubjectHint,
  getWeekDays,
  type SubjectHint,
  type WeekDay,
} from '@pagesprout/domain/playOverview';
import { getBaseSteps, isAnswered } from '@pagesprout/domain/roundState';

import { usePlayer } from '../../context/ChildModeContext';
import type { Player } from '../../stores/childMode/state';

interface PlayableSubject {
  id: string;
  name: string;
  hint: SubjectHint;
}

interface ChildHome {
  subjects: PlayableSubject[];
  weekDays: WeekDay[];
  /** False until every subject has been downloaded once. */
  isCacheComplete: boolean;
}

function getChildHome({ progress, cachedSubjects, playLog: { round } }: Player): ChildHome {
  const now = new Date();
  const answeredCount = round?.endedAt === null ? getBaseSteps(round).filter(isAnswered).length : 0;

  const subjects = progress.subjects.flatMap(({ id, name, masteredCount }) => {
    const questions = cachedSubjects.find(({ subjectId }) => subjectId === id)?.questions ?? [];
    if (getUnlockShortfall(questions.length) > 0) return [];
    const hint: SubjectHint =
      round?.subjectId === id && answeredCount > 0
        ? { type: 'answered', count: answeredCount }
        : getSubjectHint({ questions, masteredCount }, progress.history, now.getTime());
    return { id, name, hint };
  });
  return {
    subjects,
    weekDays: getWeekDays(getDayKey(now, progress.timeZone), progress.playedDayKeys),
    isCacheComplete:
      progress.syncedAt !== null && cachedSubjects.length >= progress.subjects.length,
  };
}

export function useChildHome(): ChildHome {
  return getChildHome(usePlayer());
}
