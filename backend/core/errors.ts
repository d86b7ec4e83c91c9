import type { Duplex } from 'node:stream';
import type { FastifyError, FastifyReply } from 'fastify';
import { LIMITS } from './limits';

export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

const envelope = ({ code, message }: ApiError) => ({ error: { code, message } });

/** The framework's own messages may quote the address, and with it a token, so refusals are worded here. */
const REFUSALS: Record<number, [code: string, message: string]> = {
  404: ['not_found', 'There is nothing at this address.'],
  408: ['too_slow', `The request did not arrive within ${LIMITS.requestTime / 1000} s.`],
  413: ['too_large', `The body is larger than the limit of ${LIMITS.requestBytes} bytes.`],
  414: ['too_long', 'The address is too long.'],
  415: ['not_json', 'The body must be sent as application/json.'],
};

export function refusal(status: number): ApiError {
  const [code, message] = REFUSALS[status] ?? [
    'bad_request',
    'The request is malformed: check its address, and that its body is valid JSON.',
  ];
  return new ApiError(status, code, message);
}

export function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const status = error.statusCode ?? 500;
  return status < 500 ? refusal(status) : new ApiError(500, 'internal', 'The server failed. Try again shortly.');
}

export const sendError = (reply: FastifyReply, error: ApiError): FastifyReply =>
  reply.code(error.statusCode).header('cache-control', 'no-store').send(envelope(error));

const SOCKET_FAULTS: Record<string, number> = { HPE_HEADER_OVERFLOW: 414, ERR_HTTP_REQUEST_TIMEOUT: 408 };

/** For a request too broken, slow or large to reach the framework. */
export function refuseOnSocket(error: NodeJS.ErrnoException, socket: Duplex): void {
  if (!socket.writable) return void socket.destroy();
  const refused = refusal(SOCKET_FAULTS[error.code ?? ''] ?? 400);
  const body = JSON.stringify(envelope(refused));
  const head = `HTTP/1.1 ${refused.statusCode} Refused\r\ncontent-type: application/json\r\ncontent-length: ${body.length}\r\nconnection: close`;
  socket.end(`${head}\r\n\r\n${body}`, () => socket.destroy());
}
