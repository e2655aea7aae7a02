import { QUESTION_LIMITS } from '@pagesprout/domain/limits';
import { rejectReasonSchema } from '@pagesprout/domain/questionContent';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useIsOffline } from '../../hooks/useIsOffline';
import { createFormResolver } from '../../lib/formResolver';
import { Button } from '../Button';
import { Chip, ChipRow } from '../Chip';
import { FormTextField } from '../FormTextField';
import { ErrorNotice } from '../Notice';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

const rejectFormSchema = z.object({ reason: rejectReasonSchema });

interface RejectSheetProps {
  stem: string;
  onReject: (reason: string | null) => void;
  onClose: () => void;
}

export function RejectSheet({ stem, onReject, onClose }: RejectSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { control, handleSubmit, setValue } = useForm({
    resolver: createFormResolver(rejectFormSchema),
    defaultValues: { reason: '' },
  });
  const typedReason = useWatch({ control, name: 'reason' });
  const suggestions = Object.values(t('review.reject.suggestions', { returnObjects: true }));

  return (
    <Sheet title={t('review.reject.title')} onClose={onClose}>
      <Text variant="secondary" color="secondary" numberOfLines={2}>
        {stem}
      </Text>
      <FormTextField
        control={control}
        name="reason"
        label={t('review.reject.reason')}
        characterLimit={QUESTION_LIMITS.maxRejectReasonLength}
        returnKeyType="done"
        testID="reject-reason"
      />
      <ChipRow isWrapping>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            isSelected={suggestion === typedReason}
            onPress={() => setValue('reason', suggestion === typedReason ? '' : suggestion)}
          />
        ))}
      </ChipRow>
      <ErrorNotice errorCode={isOffline ? 'offline' : null} />
      <Button
        label={t('review.reject.confirm')}
        tone="destructive"
        isDisabled={isOffline}
        onPress={handleSubmit(({ reason }) => onReject(reason || null))}
        testID="reject-confirm"
      />
    </Sheet>
  );
}
