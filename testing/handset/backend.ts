import { fork } from 'node:child_process';
import { join } from 'node:path';
import type { BackendCalls } from './backendProcess';

interface Reply {
  id: number;
  value?: unknown;
  error?: string;
}

/** Starts the process of the real backend and its stand-in gateway. */
export function forkBackend() {
  const child = fork(join(__dirname, 'backendProcess.ts'), { execArgv: ['--import', 'tsx'] });
  const waiting = new Map<number, (reply: Reply) => void>();
  child.on('message', (reply: Reply) => waiting.get(reply.id)?.(reply));
  child.on('exit', () => waiting.forEach((answer, id) => answer({ id, error: 'the backend’s process ended' })));
  return {
    async call<Name extends keyof BackendCalls>(name: Name, ...args: Parameters<BackendCalls[Name]>) {
      const id = waiting.size;
      const { value, error } = await new Promise<Reply>((resolve) => {
        waiting.set(id, resolve);
        child.send({ id, name, args });
      });
      if (error) throw new Error(error);
      return value as Awaited<ReturnType<BackendCalls[Name]>>;
    },
    stop: () => child.disconnect(),
  };
}
