import { AppError } from '@pagesprout/domain/errors';

const REQUEST_TIMEOUT_MS = 20_000;

/**
 * Rejects with an `offline` AppError unless `request` settles within `timeoutMs`. A Firestore write
 * otherwise stays pending for as long as the server is unreachable.
 */
export async function withTimeout<Result>(
  request: Promise<Result>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    const error = new AppError('offline', `No response within timeoutMs ${timeoutMs}`);
    timer = setTimeout(() => reject(error), timeoutMs);
  });
  try {
    return await Promise.race([request, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
