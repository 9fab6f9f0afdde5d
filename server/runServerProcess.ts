import closeWithGrace from 'close-with-grace';
import { serializeError } from './logging';

/** Longer than the slowest route, so that every request in progress gets its response. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Runs a server until a termination signal. A startup failure prints its message and exits with status 1. */
export function runServerProcess(startServer: () => Promise<{ close(): Promise<unknown> }>): void {
  startServer().then(
    (server) =>
      closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
        if (err) console.error(serializeError(err));
        await server.close();
      }),
    (error: Error) => {
      console.error(error.message);
      process.exit(1);
    },
  );
}
