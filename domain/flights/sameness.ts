import type { Flight } from './flight';

const withoutZeros = (sign: string) => sign.replace(/(?<!\d)0+(?=\d)/g, '');

/** Gates or desks: `05` is `5`. */
export const isSameSign = (a: string | null, b: string | null): boolean =>
  a === b || (a !== null && b !== null && withoutZeros(a) === withoutZeros(b));

export interface City {
  code: string;
  name: string;
}

export const cityOf = (flight: Pick<Flight, 'cityCode' | 'cityNames'>): City => ({
  code: flight.cityCode,
  name: flight.cityNames.en,
});

/** By code, or by name where a source gave no code. */
export const isSameCity = (a: City, b: City): boolean => (a.code && b.code ? a.code === b.code : a.name === b.name);
