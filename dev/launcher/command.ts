import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');

/** A failure that the developer can fix, printed as one line with no stack trace. */
export class CommandError extends Error {}

const cleanups: (() => unknown)[] = [];
let exitPromise: Promise<never> | undefined;

/** Registers `cleanup` to run before the command exits, in reverse order of registration. */
export function registerCleanup(cleanup: () => unknown): void {
  cleanups.unshift(cleanup);
}

async function runCleanupsAndExit(exitCode: number): Promise<never> {
  for (const cleanup of cleanups) await cleanup();
  process.exit(exitCode);
}

function exitCommand(exitCode: number): Promise<never> {
  exitPromise ??= runCleanupsAndExit(exitCode);
  return exitPromise;
}

function isExiting(): boolean {
  return exitPromise !== undefined;
}

/** Runs `main`, then the cleanups, also after an error or a termination signal. */
export function runCommand(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => exitCommand(130));
  main().then(
    () => exitCommand(0),
    (error: unknown) => {
      if (!isExiting()) console.error(error instanceof CommandError ? error.message : error);
      return exitCommand(1);
    },
  );
}
