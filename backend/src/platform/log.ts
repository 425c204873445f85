import { pino, type DestinationStream, type Logger } from 'pino';

/** Errors are logged by their stack alone: a database error's other fields quote the row's values. */
export function createLog(destination?: DestinationStream): Logger {
  return pino(
    { serializers: { err: (error) => (error instanceof Error ? error.stack : String(error)) } },
    destination,
  );
}
