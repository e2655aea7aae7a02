import type { ReactElement, ReactNode } from 'react';

import type { LiveData } from '../hooks/useLiveData';
import { LiveContent } from './LiveContent';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface PendingScreenProps {
  liveData: LiveData<unknown>;
  header?: ReactNode;
  skeletonHeights?: number[];
}

/** The loading or error state of a screen whose whole frame depends on `liveData`. */
export function PendingScreen({
  liveData,
  header = <ScreenHeader />,
  skeletonHeights,
}: PendingScreenProps): ReactElement {
  return (
    <Screen header={header}>
      <LiveContent liveData={liveData} skeletonHeights={skeletonHeights}>
        {() => null}
      </LiveContent>
    </Screen>
  );
}
