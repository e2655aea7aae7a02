import type { ConceptGroup } from '@pagesprout/domain/progress';

import type { Tone } from '../../config/colors';
import type { IconName } from '../Icon';

export const CONCEPT_APPEARANCE: Record<ConceptGroup, { icon: IconName; tone: Tone }> = {
  needsPractice: { icon: 'refresh', tone: 'orange' },
  mastered: { icon: 'ribbon', tone: 'green' },
  practising: { icon: 'leaf', tone: 'primary' },
};
