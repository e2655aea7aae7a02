import { enqueueAttempt, enqueueRound, QUEUE_LIMITS } from '@pagesprout/domain/attemptQueue';
import { getDayKey } from '@pagesprout/domain/calendar';
import { getRecentDayKeys } from '@pagesprout/domain/playCache';
import type { RoundContext } from '@pagesprout/domain/roundSelection';
import {
  advanceRound,
  answerRound,
  createRound,
  flagCurrentQuestion,
  isAnswered,
  isCorrect,
  resumeRound,
  type RoundState,
} from '@pagesprout/domain/roundState';

import { type ActionContext, findPlayer, type Player, updatePlayer } from './state';

/** Each action applies to the active player and changes only memory; storage and network follow. */
export interface RoundActions {
  /** Resumes the subject's interrupted round, or starts one unless the queue is full. */
  openRound: (subjectId: string) => 'opened' | 'queueFull';
  answerQuestion: (chosenIndex: number) => void;
  showNextQuestion: () => 'shown' | 'ended';
  flagQuestion: () => void;
  setReadAloud: (isReadAloudOn: boolean) => void;
}

function getRoundContext({ cachedSubjects, progress }: Player, subjectId: string): RoundContext {
  const subject = progress.subjects.find(({ id }) => id === subjectId);
  return {
    questions: cachedSubjects.find((cached) => cached.subjectId === subjectId)?.questions ?? [],
    history: progress.history,
    needsPracticeConcepts: subject?.needsPracticeConcepts ?? [],
    now: Date.now(),
    random: Math.random,
  };
}

/** Sets the round, and queues it when its document has changed. It has none until it has an answer. */
function setRound({ playLog }: Player, round: RoundState): Partial<Player> {
  const previous = playLog.round;
  const hasChanged =
    previous?.id === round.id &&
    (previous.endedAt !== round.endedAt ||
      previous.flaggedQuestionIds !== round.flaggedQuestionIds);
  const shouldEnqueue = hasChanged && round.steps.some(isAnswered);
  const queue = shouldEnqueue ? enqueueRound(playLog.queue, round) : playLog.queue;
  return { playLog: { round, queue } };
}

export function createRoundActions({ store, createId }: ActionContext): RoundActions {
  function getActivePlayer(): Player | undefined {
    const state = store.getState();
    return findPlayer(state, state.activeDeviceId);
  }

  function updateActivePlayer(getChanges: (player: Player) => Partial<Player>): void {
    const { activeDeviceId } = store.getState();
    if (activeDeviceId !== null) updatePlayer(store, activeDeviceId, getChanges);
  }

  function updateRound(getChanges: (player: Player, round: RoundState) => Partial<Player>): void {
    updateActivePlayer((player) => {
      const { round } = player.playLog;
      return round ? getChanges(player, round) : {};
    });
  }

  function recordAnswer(player: Player, openRound: RoundState, index: number): Partial<Player> {
    const now = Date.now();
    const round = answerRound(openRound, index, now);
    const step = round.steps.at(-1);
    if (round === openRound || !step) return {};

    const { playLog, progress } = player;
    const attempt = { id: createId(), reportedAt: now };
    const todayKey = getDayKey(new Date(now), progress.timeZone);
    return {
      playLog: { round, queue: enqueueAttempt(enqueueRound(playLog.queue, round), round, attempt) },
      progress: {
        ...progress,
        history: { ...progress.history, [step.question.id]: [now, isCorrect(step)] },
        playedDayKeys: getRecentDayKeys([...progress.playedDayKeys, todayKey]),
      },
    };
  }

  return {
    openRound(subjectId) {
      const { round, queue = [] } = getActivePlayer()?.playLog ?? {};
      const canResume = round?.subjectId === subjectId && round.endedAt === null;
      if (!canResume && queue.length >= QUEUE_LIMITS.maxItemCount) return 'queueFull';

      updateActivePlayer((player) => {
        const context = getRoundContext(player, subjectId);
        return setRound(
          player,
          canResume ? resumeRound(round, context) : createRound(createId(), subjectId, context),
        );
      });
      return 'opened';
    },
    answerQuestion: (chosenIndex) =>
      updateRound((player, round) => recordAnswer(player, round, chosenIndex)),
    showNextQuestion() {
      updateRound((player, round) =>
        setRound(player, advanceRound(round, getRoundContext(player, round.subjectId))),
      );
      return getActivePlayer()?.playLog.round?.endedAt === null ? 'shown' : 'ended';
    },
    flagQuestion: () =>
      updateRound((player, round) => setRound(player, flagCurrentQuestion(round))),
    setReadAloud: (isReadAloudOn) =>
      updateActivePlayer(({ pairing }) => ({ pairing: { ...pairing, isReadAloudOn } })),
  };
}
