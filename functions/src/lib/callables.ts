import type { CallableContract } from '@pagesprout/domain/contracts/callable';
import { AppError } from '@pagesprout/domain/errors';
import {
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  onCall,
} from 'firebase-functions/https';
import { z } from 'zod';

import { type ParentCaller, requireParent } from './callers';
import { toHttpsError } from './httpsErrors';

export function parseInput<Input>(schema: z.ZodType<Input>, value: unknown): Input {
  const result = schema.safeParse(value);
  if (!result.success) throw new AppError('invalid_argument', z.prettifyError(result.error));
  return result.data;
}

/** Returns a callable that runs `authorize`, validates the input, then runs `handle`. */
export function createCallable<Caller, Input, Output>(
  contract: CallableContract<Input, Output>,
  authorize: (request: CallableRequest<unknown>) => Caller | Promise<Caller>,
  handle: (caller: Caller, input: Input) => Promise<Output>,
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<Output>> {
  return onCall(options, async (request: CallableRequest<unknown>) => {
    try {
      const caller = await authorize(request);
      return await handle(caller, parseInput(contract.inputSchema, request.data));
    } catch (error) {
      throw toHttpsError(error);
    }
  });
}

/** Returns a callable that only a parent can call. */
export function createParentCallable<Input, Output>(
  contract: CallableContract<Input, Output>,
  handle: (parent: ParentCaller, input: Input) => Promise<Output>,
  options?: CallableOptions,
): CallableFunction<unknown, Promise<Output>> {
  return createCallable(contract, (request) => requireParent(request.auth?.token), handle, options);
}
