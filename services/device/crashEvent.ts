import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { Platform } from 'react-native';

const BUNDLE_FILE_PATTERN = /(index\.android\.bundle|main\.jsbundle)$/;
const ERROR_TYPE_PATTERN = /^\w*(Error|Exception)$/;
const FUNCTION_NAME_PATTERN = /^[\w$.]+$/;

/** Keeps bundle frames only, because the parser also turns lines of a multi-line message into frames. */
function rebuildFrame(frame: StackFrame): StackFrame[] {
  const bundleName = frame.filename?.match(BUNDLE_FILE_PATTERN)?.[0];
  if (!bundleName) return [];
  return [
    {
      filename: `app:///${bundleName}`,
      function: frame.function?.match(FUNCTION_NAME_PATTERN)?.[0],
      lineno: frame.lineno,
      // Hermes counts bytecode offsets from 0, and Sentry counts columns from 1.
      colno: (frame.colno ?? 0) + 1,
      in_app: true,
    },
  ];
}

/** Omits the message, which can quote user input. */
function rebuildException(exception: Exception): Exception {
  return {
    type: exception.type?.match(ERROR_TYPE_PATTERN)?.[0] ?? 'Error',
    mechanism: { type: 'generic', handled: exception.mechanism?.handled },
    stacktrace: { frames: exception.stacktrace?.frames?.flatMap(rebuildFrame) },
  };
}

/** Builds a new event from an allowlist, so that a field added by a later SDK version is not sent. */
export function rebuildCrashEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: 'javascript',
    level: event.level,
    release: event.release,
    environment: event.environment,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: { values: event.exception?.values?.map(rebuildException) },
  };
}
