import airportData from 'airport-data-js';

const KIND_OF_PLACE = /\s+(International|Regional|Municipal|Airport|Airfield|Air Base)\b/g;

/**
 * A line for each IATA airport: code, ICAO code, latitude, longitude and name, parted by tabs.
 * The data set takes 70 MB to load, so the server's build replaces this module with its value.
 */
export const AIRPORT_LINES: string = (await airportData.findAirports({}))
  .filter(({ iata }) => iata)
  .map(({ iata, icao, latitude, longitude, airport }) =>
    [
      `\n${iata}`,
      /^[A-Z][A-Z\d]{3}$/.test(icao) ? icao : '',
      Number(latitude).toFixed(2),
      Number(longitude).toFixed(2),
      airport.replace(KIND_OF_PLACE, '').replace(/\s+/g, ' ').trim(),
    ].join('\t'),
  )
  .join('')
  .concat('\n');
