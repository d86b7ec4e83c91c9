import type { Names } from '../language';
import { foldText } from '../text';
import { PLACE_TABLE } from './placeTable';

export interface Point {
  lat: number;
  lon: number;
}

export interface Place extends Point {
  code: string;
  /** The ICAO code under which its weather is reported. */
  station: string;
  names: Names;
  otherSpellings: string[];
}

export const PLACES: Place[] = PLACE_TABLE.map(([code, station, lat, lon, en, az, ru, ...otherSpellings]) => ({
  code,
  station,
  lat,
  lon,
  names: { en, az, ru },
  otherSpellings,
}));

const byCode = new Map(PLACES.map((place) => [place.code, place]));

export const placeByCode = (code: string): Place | undefined => byCode.get(code);

export const HOME = byCode.get('GYD') as Place;

let byName: Map<string, Place> | undefined;

/** The place with this name in any of our languages or spellings. */
export function placeByName(name: string): Place | undefined {
  byName ??= new Map(
    [...PLACES]
      .reverse()
      .flatMap((place) =>
        [...Object.values(place.names), ...place.otherSpellings].map(
          (spelling) => [foldText(spelling), place] as const,
        ),
      ),
  );
  return byName.get(foldText(name));
}
