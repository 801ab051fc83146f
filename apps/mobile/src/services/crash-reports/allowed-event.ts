import { ITEM_KINDS, PROBLEMS, REFUSALS } from '@cashier/core';
import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

export const SYNC_FAILED = 'A change failed to sync five times';

/** Every tag that may be sent, with every value that it may have. */
const TAG_VALUES: Readonly<Record<string, readonly string[]>> = {
  os: ['android', 'ios', 'web'],
  kind: [...Object.keys(ITEM_KINDS), 'photo.upload'],
  code: [...Object.keys(PROBLEMS), ...Object.keys(REFUSALS)],
};

const ERROR_CLASS = /^\w*(Error|Exception|Rejection)$/;
const FUNCTION_NAME = /^[\w$.<>]+$/;
const SCRIPT_NAME = /[\w.-]+\.(js|tsx?|bundle|jsbundle)(?=$|[?#])/;

function allowedFrames(
  { filename = '', function: name = '', lineno, colno }: StackFrame,
  message: string,
): StackFrame[] {
  const script = SCRIPT_NAME.exec(filename)?.[0];
  if (!script || lineno === undefined || colno === undefined) return [];
  // A stack starts with the error's message, whose lines the SDK may take for frames.
  if (message.includes(`${lineno}:`)) return [];
  return [
    {
      filename: `app:///${script}`,
      function: FUNCTION_NAME.test(name) ? name : '?',
      lineno,
      colno,
    },
  ];
}

/** Without its message, which may quote any text or figure that the code was handling. */
function allowedException({ type = '', value = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_CLASS.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace && {
      frames: stacktrace.frames?.flatMap((frame) => allowedFrames(frame, value)),
    },
  };
}

/** A new event of the allowed fields, so that what the SDK adds in future stays out too. */
export function allowedEvent(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment } = event;
  const tags = Object.fromEntries(
    Object.entries(event.tags ?? {}).filter(([name, value]) =>
      TAG_VALUES[name]?.includes(String(value)),
    ),
  );
  const common = { type, event_id, timestamp, level, platform, release, dist, environment, tags };
  if (event.message === SYNC_FAILED) {
    const fingerprint = ['sync', String(tags.kind), String(tags.code)];
    return { ...common, message: SYNC_FAILED, fingerprint };
  }
  return { ...common, exception: { values: event.exception?.values?.map(allowedException) } };
}
