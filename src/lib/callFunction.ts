import type { CallableContract } from '@pagesprout/domain/contracts/callable';
import { httpsCallable } from 'firebase/functions';

import type { FirebaseClient } from './firebaseClient';

export async function callFunction<Input, Output>(
  client: FirebaseClient,
  contract: CallableContract<Input, Output>,
  input: Input,
): Promise<Output> {
  const response = await httpsCallable<Input, Output>(client.functions, contract.name)(input);
  return response.data;
}
