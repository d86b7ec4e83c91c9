import { createReadStream } from 'node:fs';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import manifest from '../../package.json' with { type: 'json' };
import { isWebAddress } from './config';
import { LIMITS } from './limits';

const USER_AGENT = `${manifest.name}/${manifest.version} (independent flight board; not affiliated with the airport)`;

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly retryAfter: string | null,
  ) {
    super(`the server answered ${status}`);
  }
}

/** Errors never repeat the address, which may hold a password. */
export async function request(
  address: string,
  init: Omit<RequestInit, 'headers'> & { headers?: Record<string, string> },
): Promise<Response> {
  const url = new URL(address);
  const headers: Record<string, string> = { 'user-agent': USER_AGENT, ...init.headers };
  if (url.username)
    headers.authorization = `Basic ${Buffer.from(decodeURIComponent(`${url.username}:${url.password}`)).toString('base64')}`;
  url.username = url.password = '';
  const response = await fetch(url, { ...init, headers }).catch((error: Error & { cause?: { code?: string } }) => {
    throw init.signal?.aborted
      ? error
      : new Error(`the server could not be reached (${error.cause?.code ?? 'no connection'})`);
  });
  if (response.ok) return response;
  await response.body?.cancel();
  throw new HttpError(response.status, response.headers.get('retry-after'));
}

/** The text at a URL or path. */
export async function download(location: string, signal: AbortSignal): Promise<string> {
  const stream = isWebAddress(location)
    ? (await request(location, { signal })).body
    : createReadStream(location, { signal });
  const chunks: Uint8Array[] = [];
  let size = 0;
  try {
    for await (const chunk of (stream ?? []) as AsyncIterable<Uint8Array>) {
      size += chunk.length;
      if (size > LIMITS.sourceBytes)
        throw new Error(`it is larger than the limit of ${LIMITS.sourceBytes / 2 ** 20} MB`);
      chunks.push(chunk);
    }
  } catch (error) {
    const { syscall, code } = error as NodeJS.ErrnoException;
    throw syscall ? new Error(`the file could not be read (${code})`) : error;
  }
  return legacyHookDecode(Buffer.concat(chunks));
}
