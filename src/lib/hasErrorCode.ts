/** Whether `error`, as thrown by a Firebase SDK or a native module, has `code`. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return (Object(error) as { code?: string }).code === code;
}
