import { AppError } from '@pagesprout/domain/errors';
import type { ErrorEvent, Exception } from '@sentry/react-native';

/** Keeps the type and code positions. A message can quote any value, so only a code replaces it. */
function scrubException({ type, mechanism, stacktrace }: Exception, value: string): Exception {
  const frames = stacktrace?.frames?.map((frame) => ({
    filename: frame.filename,
    function: frame.function,
    lineno: frame.lineno,
    colno: frame.colno,
    in_app: frame.in_app,
    platform: frame.platform,
  }));
  return {
    type,
    value,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: frames && { frames },
  };
}

/** Returns the fields of `event` that are known to hold no personal data, and no others. */
export function scrubCrashReport(event: ErrorEvent, originalError: unknown): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  const value = originalError instanceof AppError ? originalError.code : 'Message removed';
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: { values: event.exception?.values?.map((item) => scrubException(item, value)) },
  };
}
