import type { NextStep } from '@pagesprout/domain/nextStep';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Hero } from '../Hero';
import { HeroButton } from '../HeroButton';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < AFTERNOON_START_HOUR) return 'morning';
  return hour < EVENING_START_HOUR ? 'afternoon' : 'evening';
}

interface NextStepHeroProps {
  step: NextStep;
  onPress: () => void;
}

export function NextStepHero({ step, onPress }: NextStepHeroProps): ReactElement {
  const { t } = useTranslation();
  const name = 'child' in step ? step.child.name : '';
  const count = 'questionCount' in step ? step.questionCount : 0;
  return (
    <Hero
      overline={t(`family.home.greeting.${getDayPeriod(new Date().getHours())}`)}
      title={t(`family.home.steps.${step.type}.title`, { name, count })}
      mood={step.type === 'viewProgress' ? 'cheer' : 'smile'}
    >
      <HeroButton
        label={t(`family.home.steps.${step.type}.action`)}
        icon="arrow-forward"
        onPress={onPress}
        testID="home-next-step"
      />
    </Hero>
  );
}
