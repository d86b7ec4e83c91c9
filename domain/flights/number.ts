import { airlineByCode } from '../reference/airlines';
import { latinCapitals } from '../text';

export interface FlightNumber {
  airline: string;
  /** As shown: "J2 008". */
  text: string;
  /** The same for every spelling: "J2 8". */
  key: string;
}

const NUMBER = /^([A-Z]{3}|[A-Z][A-Z\d]|\d[A-Z])(\d{1,5})([A-Z]?)$/;

/** A number with its spaces and hyphens taken out, in Latin capitals. */
const compactNumber = (text: string): string => latinCapitals(text).replace(/[\s._‐-―-]/g, '');

export function parseFlightNumber(text: string): FlightNumber | null {
  const [, code, digits, suffix] = NUMBER.exec(compactNumber(text)) ?? [];
  if (!code) return null;
  const airline = airlineByCode(code)?.code ?? code;
  return { airline, text: `${airline} ${digits}${suffix}`, key: `${airline} ${Number(digits)}${suffix}` };
}

/** The key of a number that is already in its shown form. */
export const numberKey = (shown: string): string => shown.replace(/ 0+(?=\d)/, ' ');
