import { useState } from 'react';

import { type Action, useAction } from '../useAction';
import type { LiveData } from '../useLiveData';

export interface Deletable<Data> {
  liveData: LiveData<Data>;
  deletion: Action<[]>;
}

/** Keeps `liveData` as it was once its deletion starts, so that its screen closes without an error. */
export function useDeletable<Data>(
  liveData: LiveData<Data>,
  deleteData: () => Promise<void>,
): Deletable<Data> {
  const [retainedData, setRetainedData] = useState<LiveData<Data> | null>(null);
  const deletion = useAction(async () => {
    setRetainedData(liveData);
    try {
      await deleteData();
    } catch (error) {
      setRetainedData(null);
      throw error;
    }
  });
  return { liveData: retainedData ?? liveData, deletion };
}
