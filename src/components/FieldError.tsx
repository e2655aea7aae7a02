import { type ReactElement } from 'react';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message ?? null);
  if (message === undefined) return null;
  return (
    <Text variant="secondary" color="destructive" role="alert">
      {message}
    </Text>
  );
}
