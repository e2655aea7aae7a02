import type { ErrorCode } from '@pagesprout/domain/errors';
import { useEffect, useState } from 'react';

import { getErrorCode } from '../lib/errors';
import type { LiveSource } from '../lib/liveSources';

export type LiveData<Data> =
  | { status: 'loading'; data?: undefined }
  | { status: 'error'; data?: undefined; errorCode: ErrorCode; retry: () => void }
  | { status: 'ready'; data: Data };

const LOADING = { status: 'loading' } as const;

/** Follows `source`, which the caller memoises. A new `source` starts again from `loading`. */
export function useLiveData<Data>(source: LiveSource<Data>): LiveData<Data> {
  const [latest, setLatest] = useState<{ source: unknown; liveData: LiveData<Data> } | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    function retry(): void {
      setLatest(null);
      setRetryCount(retryCount + 1);
    }
    return source(
      (data) => setLatest({ source, liveData: { status: 'ready', data } }),
      (error) =>
        setLatest({ source, liveData: { status: 'error', errorCode: getErrorCode(error), retry } }),
    );
  }, [source, retryCount]);

  return latest?.source === source ? latest.liveData : LOADING;
}

type DataOf<Parts> = {
  [Key in keyof Parts]: Parts[Key] extends LiveData<infer Data> ? Data : never;
};

/** Returns the data of every part once all are ready, or else the first error. */
export function combineLiveData<Parts extends Record<string, LiveData<unknown>>>(
  parts: Parts,
): LiveData<DataOf<Parts>> {
  const values = Object.values(parts);
  const failure = values.find((part) => part.status === 'error');
  if (failure) return failure;
  if (values.some((part) => part.status === 'loading')) return LOADING;
  const entries = Object.entries(parts).map(([key, part]) => [key, part.data]);
  return { status: 'ready', data: Object.fromEntries(entries) };
}
