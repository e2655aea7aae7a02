export function hasFirebaseCode(error: unknown, code: string): boolean {
  return (Object(error) as { code?: string }).code === code;
}
