import { toIso } from '@gyd/domain/time';

/** Takes one line about the service. Never give it a push token or a client's address. */
export type Log = (line: string) => void;

export const consoleLog: Log = (line) => console.error(`${toIso(Date.now())} ${line.replace(/\p{Cc}+/gu, ' ')}`);

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message || String((error as { code?: unknown }).code) : String(error);

/** Logs a fault when it starts or changes, and once when it ends, rather than at every attempt. */
export function faultReporter(log: Log, subject: string) {
  let current: string | null = null;
  return {
    get current() {
      return current;
    },
    failed(error: unknown) {
      const message = messageOf(error);
      if (message !== current) log(`${subject} failed: ${message}`);
      current = message;
    },
    recovered() {
      if (current !== null) log(`${subject} works again`);
      current = null;
    },
  };
}
