import { isAnswered, isCorrect, type RoundStep } from '@pagesprout/domain/roundState';
import { useCallback, useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';
import { i18n } from '../../i18n';

export function getOptionLetter(displayIndex: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + displayIndex);
}

/** Returns the stem and options of an open question, or what follows a mistake. */
function getPassages(step: RoundStep): string[] {
  const { stem, options, correctIndex, explanation } = step.question;
  if (!isAnswered(step)) {
    return [
      stem.replace(/_{2,}/g, i18n.t('play.round.spokenBlank')),
      ...step.optionOrder.map(
        (index, position) => `${getOptionLetter(position)}: ${options[index]}`,
      ),
    ];
  }
  if (isCorrect(step)) return [i18n.t('play.round.spokenCorrect')];
  const answer = i18n.t('play.round.answerIs', { answer: options[correctIndex] });
  return [answer, explanation].filter(Boolean);
}

/** Reads `step` aloud whenever it changes, if `isOn`. The returned function reads it on request. */
export function useReadAloud(step: RoundStep, isOn: boolean): () => void {
  const { speaker } = useServices();
  const speakStep = useCallback(() => speaker.speak(getPassages(step)), [speaker, step]);
  useEffect(() => {
    if (isOn) speakStep();
    return () => speaker.stop();
  }, [isOn, speakStep, speaker]);
  return speakStep;
}
