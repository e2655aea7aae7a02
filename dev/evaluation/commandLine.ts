import path from 'node:path';

/** Resolves `argument` against the caller's directory, which npm leaves in `INIT_CWD`. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

export function exitWithError(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
