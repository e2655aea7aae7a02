import type { ReactNode } from 'react';

import type { LiveData } from '../hooks/useLiveData';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface LiveContentProps<Data> {
  liveData: LiveData<Data>;
  /** The card heights of the loading skeleton. */
  skeletonHeights?: number[];
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton while `liveData` loads, an error with Retry if it fails, or else the content. */
export function LiveContent<Data>({
  liveData,
  skeletonHeights,
  children,
}: LiveContentProps<Data>): ReactNode {
  switch (liveData.status) {
    case 'loading':
      return <Skeleton cardHeights={skeletonHeights} />;
    case 'error':
      return <ErrorState errorCode={liveData.errorCode} onRetry={liveData.retry} />;
    case 'ready':
      return children(liveData.data);
  }
}
