import type { Socket } from 'node:net';
import type { onRequestHookHandler } from 'fastify';
import { LIMITS } from './limits';

const waitingOn = new WeakMap<Socket, number>();

/**
 * Starts a pipelined request only when its reply's turn has come. Node would start them all at once, and tell none
 * but the first that the connection has closed, so whatever the others had opened would stay open.
 */
export const takeTurns: onRequestHookHandler = ({ socket }, reply, start) => {
  if (reply.raw.socket) return start();
  const count = (change: number) => waitingOn.set(socket, (waitingOn.get(socket) ?? 0) + change);
  if (waitingOn.get(socket) === LIMITS.pipelinedRequests) return void socket.destroy();
  count(1);
  reply.raw.once('socket', () => {
    count(-1);
    // Node is still handing the connection over, and would finish a reply sent from here twice.
    process.nextTick(start);
  });
};
