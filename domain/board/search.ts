import type { Flight } from '../flights/flight';
import { isWithin } from '../flights/terminal';
import { airlineByCode } from '../reference/airlines';
import { latinCapitals } from '../text';
import { perFlight } from './perFlight';
import { namesOnlyBuilding, type NumberTerm, type Query } from './query';
import { airlineSpellings, citySpellings, wordsOfName } from './vocabulary';

/** A flight under one of its numbers, as a ticket would name it. */
interface Ticket {
  airline: string;
  icao: string | undefined;
  digits: string;
  bareDigits: string;
  /** The airline's names, each word with a space before it. */
  names: string;
}

export interface Matches {
  /** In the order given. */
  flights: Flight[];
  /** Those that have a typed number in full, and do not only begin with it. */
  exact: Flight[];
}

const bare = (digits: string) => digits.replace(/^0+(?=\d)/, '');
const wordsOf = (names: string[]) => ` ${names.flatMap(wordsOfName).join(' ')}`;

const indexOf = perFlight((flight) => {
  const tickets = [flight.number, ...flight.codeShares].map((number, position): Ticket => {
    const [airline = '', digits = ''] = number.split(' ');
    const names = wordsOf([...(position === 0 ? [flight.airlineName] : []), ...airlineSpellings(airline)]);
    return { airline, icao: airlineByCode(airline)?.icao, digits, bareDigits: bare(digits), names };
  });
  return { city: wordsOf([...citySpellings(flight), flight.cityCode]), tickets };
});

/** Does ahead of time the work that the first keystroke would otherwise pay for. */
export const prepareSearch = (flights: Flight[]): void => flights.forEach(indexOf);

const isAirline = (term: NumberTerm, ticket: Ticket) => term.airline === null || term.airline === ticket.airline;
const begins = (term: NumberTerm, ticket: Ticket) =>
  isAirline(term, ticket) && (ticket.digits.startsWith(term.digits) || ticket.bareDigits.startsWith(term.digits));
const equals = (term: NumberTerm, ticket: Ticket) => isAirline(term, ticket) && ticket.bareDigits === bare(term.digits);

/** Numbers are never matched fuzzily. A partner airline's name finds a flight only together with its number. */
export function searchFlights(flights: Flight[], query: Query | null): Matches {
  if (!query) return { flights, exact: [] };
  if (namesOnlyBuilding(query)) return { flights: [], exact: [] };
  const { numbers, building } = query;
  const words = query.words.map((word) => ({ start: ` ${word}`, code: latinCapitals(word) }));

  function has(flight: Flight, fits: (term: NumberTerm, ticket: Ticket) => boolean) {
    const { city, tickets } = indexOf(flight);
    return tickets.some(
      (ticket, position) =>
        (numbers.length === 0 || numbers.some((term) => fits(term, ticket))) &&
        words.every(
          ({ start, code }) =>
            code === ticket.airline ||
            code === ticket.icao ||
            city.includes(start) ||
            ((position === 0 || numbers.length > 0) && ticket.names.includes(start)),
        ),
    );
  }
  const fits = (term: NumberTerm, ticket: Ticket) => begins(term, ticket) || equals(term, ticket);
  const found = flights.filter((flight) => (!building || isWithin(flight, building)) && has(flight, fits));
  return { flights: found, exact: numbers.length > 0 ? found.filter((flight) => has(flight, equals)) : [] };
}
