import type { z } from 'zod';

export const FUNCTIONS_REGION = 'europe-west2';

/** The name, input schema and output type of a callable function, shared by app and server. */
export interface CallableContract<Input, Output> {
  /** `{group}-{export}`, as Cloud Functions names a member of an exported group. */
  name: string;
  inputSchema: z.ZodType<Input, Input>;
  /** Never set; it carries the output type, which must survive JSON. */
  output?: Output;
}

/** Returns a contract builder. The two steps let `Output` be stated while `Input` is inferred. */
export function defineCallable<Output = void>(
  name: string,
): { withInput: <Input>(schema: z.ZodType<Input, Input>) => CallableContract<Input, Output> } {
  return { withInput: (inputSchema) => ({ name, inputSchema }) };
}
