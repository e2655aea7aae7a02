import type { Child } from '@pagesprout/domain/child';

/** The "Play here" button of the Subjects tab's hero, with its confirmation. */
export function PlayHereButton(_props: { child: Child }): null {
  return null;
}
