import type { Subject } from '@pagesprout/domain/subject';
import { getComparisonKey } from '@pagesprout/domain/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getSubjectAppearance } from '../../config/subjectAppearance';
import { Chip } from '../Chip';

interface SubjectSuggestionsProps {
  /** The child's subjects, which are not suggested. */
  subjects: Subject[];
  onPick: (name: string) => void;
}

/** A chip for each common school subject, for use inside a `ChipRow`. */
export function SubjectSuggestions({ subjects, onPick }: SubjectSuggestionsProps): ReactElement[] {
  const { t } = useTranslation();
  const usedNameKeys = subjects.map(({ name }) => getComparisonKey(name));
  return Object.values(t('family.subjects.suggestions', { returnObjects: true }))
    .filter((name) => !usedNameKeys.includes(getComparisonKey(name)))
    .map((name) => {
      const { icon, tone } = getSubjectAppearance(name);
      return (
        <Chip
          key={name}
          role="button"
          label={name}
          icon={icon}
          iconTone={tone}
          onPress={() => onPick(name)}
        />
      );
    });
}
