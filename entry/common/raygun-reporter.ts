import { parse as parseStack } from 'stacktrace-parser';
import { createReportLimiter } from './report-limiter.ts';

const RAYGUN_ENDPOINT = 'https://api.raygun.com/entries';

// Raygun discards a report over 128 KB.
const MAX_MESSAGE_LENGTH = 2000;
const MAX_FRAME_COUNT = 50;
const MAX_FRAME_LENGTH = 600;

/** Raygun requires a stack trace with a line number. */
const UNKNOWN_FRAME = { lineNumber: 0, methodName: '<unknown>' };

function buildStackTrace({ stack = '', message }: Error) {
  // V8 and Hermes start the stack with the message, which can resemble a frame.
  const frameLines = stack
    .replace(`: ${message}\n`, '\n')
    .split('\n')
    .filter((line) => line.length <= MAX_FRAME_LENGTH)
    // Hermes marks a bytecode frame this way. Its column is the bytecode offset.
    .map((line) => line.replace('(address at ', '('));
  const frames = parseStack(frameLines.join('\n'))
    .slice(0, MAX_FRAME_COUNT)
    .map(({ file, methodName, lineNumber, column }) => ({
      fileName: file ?? 'native',
      methodName,
      lineNumber: lineNumber ?? 0,
      columnNumber: column ?? 0,
    }));
  return frames.length > 0 ? frames : [UNKNOWN_FRAME];
}

/** Reports the app's errors to Raygun with the user's id and nothing else about the person. */
export function createRaygunReporter(
  apiKey: string,
  endpoint = RAYGUN_ENDPOINT,
): (error: Error, userId: string | null) => Promise<void> {
  const allowReport = createReportLimiter();
  return async (error, userId) => {
    if (!allowReport()) return;
    try {
      const details = {
        error: {
          className: error.name,
          message: error.message.slice(0, MAX_MESSAGE_LENGTH),
          stackTrace: buildStackTrace(error),
        },
        user: userId ? { identifier: userId } : undefined,
      };
      await fetch(endpoint, {
        method: 'POST',
        headers: { 'X-ApiKey': apiKey, 'Content-Type': 'application/json' },
        body: JSON.stringify({ occurredOn: new Date().toISOString(), details }),
      });
    } catch {
      // A failed report must not cause another error.
    }
  };
}
