import { useState } from 'react';

import { type Action, useAction } from '../useAction';
import type { LiveData } from '../useLiveData';

export interface Deletable<Data> {
  liveData: LiveData<Data>;
  deletion: Action<[]>;
}

/**
 * Keeps `liveData` as it was once its deletion starts, so that its screen closes without an error.
 * It is also kept while a failure is shown, since only the deletion's response may have been lost.
 */
export function useDeletable<Data>(
  liveData: LiveData<Data>,
  deleteData: () => Promise<void>,
): Deletable<Data> {
  const [retainedData, setRetainedData] = useState<LiveData<Data> | null>(null);
  const [isDeleted, setIsDeleted] = useState(false);
  const deletion = useAction(async () => {
    if (liveData.status === 'ready') setRetainedData(liveData);
    await deleteData();
    setIsDeleted(true);
  });
  const isRetained = deletion.isRunning || deletion.errorCode !== null || isDeleted;
  return { liveData: isRetained && retainedData ? retainedData : liveData, deletion };
}
