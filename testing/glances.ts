import { translatorFor } from '@gyd/domain/i18n/translator';
import type { Language } from '@gyd/domain/language';
import { at, flight } from './flights';

export const followedFlight = (fields: Record<string, unknown>, fetchedAt = '10:00') => ({
  flight: flight('J2 075', { terminal: 'T2 South', gate: '4', ...fields }, { demo: true }),
  fetchedAt: at(fetchedAt),
});

const WORDS = {
  en: {
    place: 'T2 South · Gate 4',
    shared: ['as of 10:00', 'Demo data'],
    delayed: 'Delayed',
    cancelled: 'Cancelled',
    none: 'No followed flight',
  },
  az: {
    place: 'T2 Cənub · Çıxış 4',
    shared: ['10:00', 'Demo məlumat'],
    delayed: 'Gecikir',
    cancelled: 'Ləğv edilib',
    none: 'İzlənilən reys yoxdur',
  },
  ru: {
    place: 'T2 Юг · Выход 4',
    shared: ['данные на 10:00', 'Демо-данные'],
    delayed: 'Задержан',
    cancelled: 'Отменён',
    none: 'Нет отслеживаемых рейсов',
  },
};

/** What every widget and activity must say at 10:00, in each language and state. */
export const GLANCE_CASES = Object.entries(WORDS).flatMap(([language, { place, shared, delayed, cancelled, none }]) =>
  [
    {
      state: 'delayed',
      followed: [followedFlight({ revised: at('14:40') })],
      texts: [...shared, place, '14:40', delayed],
      color: '#FBBF24',
    },
    {
      state: 'cancelled',
      followed: [followedFlight({ status: 'cancelled' })],
      texts: [...shared, '14:00', cancelled],
      color: '#F87171',
    },
    { state: 'no flight', followed: [], texts: [none], color: '#E6FCFF' },
  ].map((it) => ({ ...it, language, words: translatorFor(language as Language) })),
);
