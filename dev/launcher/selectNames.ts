import { CommandError } from './command';

/** Returns the `knownNames` that were requested, in their own order, or all when none was. */
export function selectNames<Name extends string>(
  knownNames: readonly Name[],
  requestedNames: readonly string[],
): Name[] {
  const unknownName = requestedNames.find((name) => !knownNames.some((known) => known === name));
  if (unknownName !== undefined) {
    throw new CommandError(`Unknown argument "${unknownName}": expected ${knownNames.join(', ')}.`);
  }
  return knownNames.filter((name) => requestedNames.length === 0 || requestedNames.includes(name));
}
