import type { LiveSource } from './liveSources';

/** Returns a source that makes `request` once for each subscription. */
export function createRequestSource<Data>(request: () => Promise<Data>): LiveSource<Data> {
  return (onData, onError) => {
    let isSubscribed = true;
    request().then(
      (data) => isSubscribed && onData(data),
      (error: unknown) => isSubscribed && onError(error),
    );
    return () => {
      isSubscribed = false;
    };
  };
}
