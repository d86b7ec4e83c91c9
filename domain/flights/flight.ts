import * as z from 'zod/mini';

export const DIRECTIONS = ['dep', 'arr'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const STATUSES = [
  'scheduled',
  'checkin_open',
  'boarding',
  'gate_closed',
  'departed',
  'delayed',
  'cancelled',
  'en_route',
  'landed',
  'arrived',
  'diverted',
  'unknown',
] as const;
export type FlightStatus = (typeof STATUSES)[number];

export const timeSchema = z.string().check(z.refine((text) => !Number.isNaN(Date.parse(text)), 'not a time'));
const maybeTime = z.nullable(timeSchema);
const maybeText = z.nullable(z.string());
/** For a field that records of an earlier release lack. */
const added = <Schema extends z.ZodMiniType>(schema: Schema) => z._default(z.nullable(schema), null);

/** What is known of a flight. It holds nothing that changes on a mere re-read, so equal records mean no news. */
export const flightSchema = z.object({
  id: z.string(),
  number: z.string(),
  codeShares: z.array(z.string()),
  airlineCode: z.string(),
  airlineName: z.string(),
  direction: z.enum(DIRECTIONS),
  /** Empty when the source names a city that our table lacks. */
  cityCode: z.string(),
  cityNames: z.object({ en: z.string(), az: z.string(), ru: z.string() }),
  /** Where that city's airport is. */
  cityPosition: added(z.object({ lat: z.number(), lon: z.number() })),
  scheduled: timeSchema,
  /** The first scheduled time seen, while `scheduled` is another. */
  firstScheduled: added(timeSchema),
  revised: maybeTime,
  actual: maybeTime,
  /** When it left, landed or was called off, as near as the reads of the source tell. */
  finishedAt: added(timeSchema),
  terminal: maybeText,
  terminalHall: maybeText,
  /** The terminal or hall that the flight last left. */
  movedFrom: z.nullable(z.object({ terminal: z.string(), terminalHall: maybeText })),
  movedAt: added(timeSchema),
  gate: maybeText,
  /** The gate that it last left, within its terminal. */
  formerGate: added(z.string()),
  checkInDesk: maybeText,
  // A status from a newer server must not cost an older app its whole board.
  status: z.catch(z.enum(STATUSES), 'unknown'),
  checkInOpen: maybeTime,
  boardingStart: maybeTime,
  position: z.nullable(z.object({ lat: z.number(), lon: z.number(), updatedAt: timeSchema })),
  /** Set once the source has stopped listing the flight: when it last did. */
  unconfirmedSince: maybeTime,
  demo: z.boolean(),
});
export type Flight = z.infer<typeof flightSchema>;

export const historyEntrySchema = z.object({
  flightId: z.string(),
  at: timeSchema,
  field: z.enum(['gate', 'time', 'status', 'terminal', 'desk']),
  from: maybeText,
  to: maybeText,
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
