import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

function getErrorCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

/** Omits pg's `detail`, which can hold a row, and a cause's message, which can hold a contact. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return { stack: error.stack, code: getErrorCode(error), causeCode: getErrorCode(error.cause) };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
