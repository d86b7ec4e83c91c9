import { DEFAULT_APP_ID } from '@gyd/domain/appId';
import { MINUTE, SECOND } from '@gyd/domain/time';
import * as z from 'zod/mini';

/** A fault that the operator can mend. Its message names the setting. */
export class SettingError extends Error {}

export const isWebAddress = (text: string): boolean => /^https?:\/\//i.test(text);

const numberFrom = (least: number, most: number, isWhole: boolean) =>
  z.pipe(
    z
      .string()
      .check(
        z.refine(
          (text) => (isWhole ? /^\d+$/ : /^\d*\.?\d+$/).test(text) && Number(text) >= least && Number(text) <= most,
          `must be a ${isWhole ? 'whole ' : ''}number from ${least} to ${most}`,
        ),
      ),
    z.transform(Number),
  );
const checked = (isValid: (text: string) => boolean, expected: string) =>
  z.string().check(z.refine(isValid, `must be ${expected}`));
const isUrl = (text: string) => isWebAddress(text) && URL.canParse(text);
const addressRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const isAddressRange = (text: string) => addressRange.safeParse(text.trim()).success;
const urlOrPath = checked((text) => isUrl(text) || !text.includes('://'), 'an http(s) URL or a path');

const settingsSchema = z.partial(
  z.object({
    PORT: numberFrom(0, 65_535, true),
    HOST: z.string(),
    FEED: urlOrPath,
    FEED_POLL_SECONDS: numberFrom(0.05, 3600, false),
    WEATHER_FEED: urlOrPath,
    DATA_DIR: z.string(),
    DATABASE_URL: checked((text) => /^postgres(ql)?:\/\//.test(text), 'a postgres:// URL'),
    PUSH_GATEWAY_URL: checked(isUrl, 'an http(s) URL'),
    PUSH_GATEWAY_TIMEOUT_SECONDS: numberFrom(0.05, 300, false),
    APP_ID: checked((text) => /^[\w.-]+$/.test(text), 'the app’s bundle id'),
    PRIVACY_CONTACT: z.string(),
    WRITE_LIMIT_PER_MINUTE: numberFrom(1, 1_000_000_000, true),
    STORED_FOLLOWS_LIMIT: numberFrom(1, 1_000_000_000, true),
    TRUST_PROXY: checked(
      (text) => text.split(',').every(isAddressRange),
      'addresses or CIDR ranges, with commas between',
    ),
  }),
);

export function readConfig(env: Record<string, string | undefined>) {
  const given = Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const { data: settings, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error)
    throw new SettingError(error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`).join('; '));
  const isProduction = env.NODE_ENV === 'production';
  if (!settings.FEED && isProduction) {
    throw new SettingError('FEED is required in production: official, the URL or path of a JSON feed, or demo');
  }
  const feed = settings.FEED ?? 'demo';
  const pollEvery = (settings.FEED_POLL_SECONDS ?? (feed === 'official' ? 30 : 10)) * SECOND;
  return {
    port: settings.PORT ?? 8080,
    host: settings.HOST ?? '127.0.0.1',
    feed,
    pollEvery,
    staleAfter: Math.max(3 * MINUTE, 3 * pollEvery),
    weatherFeed: settings.WEATHER_FEED,
    dataDir: settings.DATA_DIR ?? './data',
    databaseUrl: settings.DATABASE_URL,
    gatewayUrl: settings.PUSH_GATEWAY_URL,
    // gorush answers only once Apple and Google have, and a request given up on may still be delivered.
    gatewayPatience: (settings.PUSH_GATEWAY_TIMEOUT_SECONDS ?? 60) * SECOND,
    // In development a phone's alerts are recorded, to be looked at. In production nobody would ever see them.
    refusesPhones: isProduction && !settings.PUSH_GATEWAY_URL,
    appId: settings.APP_ID ?? DEFAULT_APP_ID,
    privacyContact: settings.PRIVACY_CONTACT,
    writesPerMinute: settings.WRITE_LIMIT_PER_MINUTE ?? 600,
    storedFollows: settings.STORED_FOLLOWS_LIMIT ?? 250_000,
    trustProxy: settings.TRUST_PROXY,
  };
}

export type Config = ReturnType<typeof readConfig>;
