import { createLogger } from '@glassine/server/http/logging';
import type { FastifyBaseLogger } from 'fastify';

export interface ServerLog {
  log: FastifyBaseLogger;
  logLines: string[];
  /** Names errors that the test provokes. They must have been logged when the server closes. */
  expectErrors(...words: string[]): void;
  requireExpectedErrors(): void;
}

const isError = (line: string): boolean => line.startsWith('{"level":50');

/** Keeps every line, and prints the errors that no test expects. */
export function createServerLog(): ServerLog {
  const logLines: string[] = [];
  const expected: string[] = [];

  function write(line: string): void {
    logLines.push(line);
    if (isError(line) && !expected.some((words) => line.includes(words))) console.error(line);
  }

  return {
    log: createLogger('info', { write }),
    logLines,
    expectErrors: (...words) => void expected.push(...words),
    requireExpectedErrors() {
      const errors = logLines.filter(isError).join('');
      const missing = expected.filter((words) => !errors.includes(words));
      if (missing.length > 0) throw new Error(`The server never logged: ${missing.join(', ')}`);
    },
  };
}
