import type { ErrorCode } from '@pagesprout/domain/errors';
import type { ReactElement } from 'react';

import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';

interface FormSheetProps extends SheetProps {
  /** The state of the action that `onSubmit` runs. */
  action: { isRunning: boolean; errorCode: ErrorCode | null };
  submitLabel: string;
  onSubmit: () => void;
  submitTestID: string;
}

/** A sheet whose fields are followed by the error of the last submission and a submit button. */
export function FormSheet({
  action,
  submitLabel,
  onSubmit,
  submitTestID,
  children,
  ...sheetProps
}: FormSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {children}
      <ErrorNotice errorCode={action.errorCode} />
      <Button
        label={submitLabel}
        isLoading={action.isRunning}
        onPress={onSubmit}
        testID={submitTestID}
      />
    </Sheet>
  );
}
