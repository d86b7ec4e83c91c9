import type { Direction } from '@gyd/domain/flights/flight';

// Everything that we assume of the airport's site is in this file. None of it has been checked against the site.

export const SITE = 'https://airport.az';

/** The Russian pages, because theirs are the status words that we have a record of. */
export const BOARD_PATHS: Record<Direction, string> = { dep: '/ru/flights/departures/', arr: '/ru/flights/arrivals/' };

/** Each flight is a link to its own page. */
export const FLIGHT_LINK = /[?&]flight=\d+(&|#|$)/;

/** A link's text: a time, perhaps a second one, day and month, city, number, then terminal and status. */
export const ROW_TEXT =
  /^(?<first>\d\d?:\d\d)(?: (?<second>\d\d?:\d\d))? (?<day>\d\d?) (?<month>\p{L}{3,9})\.?,? (?<city>\D+?) (?<number>(?:[A-Z]{3}|[A-Z][A-Z\d]|\d[A-Z])[ -]?\d{1,5}[A-Z]?)(?: (?<rest>.*))?$/u;

/** How a page might strike the old time through: by a tag, or by an element's style or class. */
export const STRUCK = { tags: ['s', 'del', 'strike'], look: /line-through|strike|crossed|\bold\b/i };

/** The start of the rest, when it names a terminal. A hall may follow. */
export const TERMINAL_TEXT = /^(?:(?:terminal|терминал) ?[\p{L}\d]+|[TТ][ -]?\d+|VIP|[-–—](?= ))/iu;

/** How the months' names start, in lower case. */
export const MONTHS = [
  'jan янв yan',
  'feb фев fev',
  'mar мар',
  'apr апр',
  'may май мая',
  'jun июн iyun iyn',
  'jul июл iyul iyl',
  'aug авг avq',
  'sep сен sen',
  'oct окт okt',
  'nov ноя noy',
  'dec дек dek',
];

/** How a flight's own page might label its gate and desk. */
export const LABELS = {
  gate: /^(?:(?:boarding |departure )?gate|выход(?: на посадку)?|гейт|[çÇ][ıI]x[ıI][şŞ](?: qapısı)?)(?!\p{L})/iu,
  checkInDesk:
    /^(?:check[- ]?in(?: (?:desk|counter)s?)?|(?:desk|counter)s?|стойк[аи](?: регистрации)?|qeydiyyat masa(?:sı|ları))(?!\p{L})/iu,
};

/** What a gate or desk looks like: "A5", "12", "21–24, 26". Other text beside a label, such as a time, is not taken. */
export const SIGN_TEXT = /^\p{L}?[ -]?\d{1,3}\p{L}?(?: ?[-–,/] ?\p{L}?\d{1,3}\p{L}?)*$/u;
