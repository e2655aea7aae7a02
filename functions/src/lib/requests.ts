import { AppError } from '@pagesprout/domain/errors';
import { type HttpsFunction, type HttpsOptions, onRequest } from 'firebase-functions/https';

import { toHttpsError } from './httpsErrors';

/** Returns an HTTP function for one `method`, whose errors have the JSON format of a callable's. */
export function createRequestFunction(
  method: 'GET' | 'POST',
  options: HttpsOptions,
  handle: (...parameters: Parameters<HttpsFunction>) => Promise<void>,
): HttpsFunction {
  return onRequest(options, async (request, response) => {
    try {
      if (request.method !== method) {
        throw new AppError('invalid_argument', `Expected ${method}, received ${request.method}`);
      }
      await handle(request, response);
    } catch (error) {
      const httpsError = toHttpsError(error);
      response.status(httpsError.httpErrorCode.status).json({ error: httpsError.toJSON() });
    }
  });
}
