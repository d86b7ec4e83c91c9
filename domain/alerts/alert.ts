import * as z from 'zod/mini';
import { timeSchema } from '../flights/flight';

/** The kinds that a user can switch off. */
export const SWITCHED_KINDS = ['gate', 'checkin', 'boarding', 'time', 'landed'] as const;

export type SwitchedKind = (typeof SWITCHED_KINDS)[number];
export type AlertSwitches = Record<SwitchedKind, boolean>;

export const alertMessageSchema = z.object({
  id: z.string(),
  at: timeSchema,
  /** A kind from a newer server is shown like any that has no switch. */
  kind: z.string(),
  flightId: z.string(),
  title: z.string(),
  body: z.string(),
  /** The start of `body`: the news alone, without the flight's time and place. */
  headline: z.optional(z.string()),
  /** Makes no sound, and replaces the flight's earlier notification of its kind. */
  quiet: z.boolean(),
});
export type AlertMessage = z.infer<typeof alertMessageSchema>;

export const isWanted = (kind: string, switches: AlertSwitches): boolean => switches[kind as SwitchedKind] !== false;

/** Notifications with one tag replace each other on a phone. ASCII, and well under the 64 bytes that Apple allows. */
export const notificationTag = ({ flightId, kind }: Pick<AlertMessage, 'flightId' | 'kind'>): string =>
  `${flightId}:${kind}`;
