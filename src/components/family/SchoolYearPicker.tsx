import { CHILD_LIMITS } from '@pagesprout/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../Chip';

const SCHOOL_YEARS = Array.from(
  { length: CHILD_LIMITS.maxSchoolYear - CHILD_LIMITS.minSchoolYear + 1 },
  (_, index) => CHILD_LIMITS.minSchoolYear + index,
);

interface SchoolYearPickerProps {
  value: number | null;
  /** Pressing the selected year clears it. */
  onChange: (schoolYear: number | null) => void;
}

export function SchoolYearPicker({ value, onChange }: SchoolYearPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRow isWrapping>
      {SCHOOL_YEARS.map((year) => (
        <Chip
          key={year}
          label={`${year}`}
          accessibilityLabel={t('family.home.year', { year })}
          isSelected={year === value}
          onPress={() => onChange(year === value ? null : year)}
        />
      ))}
    </ChipRow>
  );
}
