import { type Direction, type FlightStatus, STATUSES } from '@gyd/domain/flights/flight';
import { foldText } from '@gyd/domain/text';
import { readOnce } from './values';

type Meaning = FlightStatus | Record<Direction, FlightStatus>;

/** Beside our own names for the statuses. Letter case, accents, spaces and a time after the word make no difference. */
const WORDS: [Meaning, string[]][] = [
  ['scheduled', ['On time', 'Expected', 'Estimated', 'Est at', 'Early', 'Ожидается', 'По расписанию', 'Вовремя']],
  ['scheduled', ['Gözlənilir', 'Vaxtında', 'Cədvəl üzrə']],
  ['checkin_open', ['Check-in', 'Регистрация', 'Идёт регистрация', 'Qeydiyyat']],
  ['boarding', ['Now boarding', 'Final call', 'Last call', 'Идёт посадка', 'Последний вызов', 'Minik', 'Son çağırış']],
  ['gate_closed', ['Boarding closed', 'Выход закрыт', 'Посадка закончена', 'Çıxış bağlandı', 'Minik bitdi']],
  ['delayed', ['Delay', 'Late', 'Задержан', 'Задерживается', 'Gecikir', 'Təxirə salındı']],
  ['cancelled', ['Canceled', 'Отменён', 'Ləğv edildi', 'Ləğv edilib', 'Ləğv olundu']],
  ['landed', ['Приземлился', 'Совершил посадку', 'Endi']],
  ['arrived', ['Прибыл', 'Gəldi']],
  ['diverted', ['Перенаправлен', 'Yönləndirildi']],
  [{ dep: 'boarding', arr: 'landed' }, ['Посадка']],
  [{ dep: 'scheduled', arr: 'arrived' }, ['At gate']],
  [{ dep: 'departed', arr: 'en_route' }, ['Airborne', 'In air', 'В пути', 'Вылетел', 'Yoldadır', 'Uçdu']],
];

const keyOf = readOnce((text) => foldText(text.replace(/\d\d?:\d\d/, '')).replaceAll(' ', ''));

const MEANINGS = new Map<string, Meaning>([
  ...STATUSES.map((status) => [keyOf(status), status] as const),
  ...WORDS.flatMap(([meaning, words]) => words.map((word) => [keyOf(word), meaning] as const)),
]);

/** What any source means by a status word, if we know it. */
export function statusMeant(word: string, direction: Direction): FlightStatus | undefined {
  const meaning = MEANINGS.get(keyOf(word));
  return typeof meaning === 'object' ? meaning[direction] : meaning;
}
