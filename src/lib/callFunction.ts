import type { CallableContract } from '@pagesprout/domain/contracts/callable';
import { httpsCallable } from 'firebase/functions';

import { getErrorCode } from './errors';
import type { FirebaseClient } from './firebaseClient';

export async function callFunction<Input, Output>(
  client: FirebaseClient,
  contract: CallableContract<Input, Output>,
  input: Input,
): Promise<Output> {
  const response = await httpsCallable<Input, Output>(client.functions, contract.name)(input);
  return response.data;
}

/** Calls a function that deletes. `not_found` is a success: it answers a retry of a lost response. */
export async function callDeletionFunction<Input>(
  client: FirebaseClient,
  contract: CallableContract<Input, void>,
  input: Input,
): Promise<void> {
  try {
    await callFunction(client, contract, input);
  } catch (error) {
    if (getErrorCode(error) !== 'not_found') throw error;
  }
}
