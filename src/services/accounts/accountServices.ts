import type { Billing } from './billing';
import type { FileSharer } from './fileSharer';
import type { PlatformSignIn } from './platformSignIn';

export interface CrashReporter {
  reportError(error: unknown): void;
}

export interface AccountServices {
  platformSignIn: PlatformSignIn;
  billing: Billing;
  fileSharer: FileSharer;
  crashReporter: CrashReporter;
}
