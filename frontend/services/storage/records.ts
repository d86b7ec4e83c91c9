import type * as z from 'zod/mini';
import { services } from '../services';
import { migrate, VERSION } from './migrations';

const PREFIX = 'gyd/';

export const keyOf = (name: string) => PREFIX + name;

/** Undefined for a record that is absent or damaged. Each has a key of its own, so damage to one costs only that one. */
export async function readRecord<T>(name: string, schema: z.ZodMiniType<T>): Promise<T | undefined> {
  try {
    const stored = JSON.parse((await services.storage.getItem(keyOf(name))) ?? '') as {
      version: number;
      data: unknown;
    };
    return schema.parse(migrate(name, stored.version, stored.data));
  } catch {
    return undefined;
  }
}

export const removeRecord = (name: string): Promise<void> => services.storage.removeItem(keyOf(name)).catch(() => {});

/** Tells whether the record was saved. One longer than `limit` is not. */
export async function writeRecord(name: string, data: unknown, limit = Infinity): Promise<boolean> {
  const text = JSON.stringify({ version: VERSION, data });
  return (
    text.length <= limit &&
    services.storage.setItem(keyOf(name), text).then(
      () => true,
      () => false,
    )
  );
}

export async function recordNames(group: string): Promise<string[]> {
  const keys = await services.storage.getAllKeys().catch(() => []);
  return keys.filter((key) => key.startsWith(keyOf(group))).map((key) => key.slice(keyOf(group).length));
}
