import { translated } from '../translation';

export const freshness = translated({
  en: {
    freshness: {
      justNow: 'updated just now',
      updated: 'updated {{time}}',
      offline: 'Offline – showing data from {{time}}',
      error: 'Can’t update – showing data from {{time}}',
      updating: 'Updating – showing data from {{time}}',
      offlineEmpty: 'You’re offline',
      errorEmpty: 'Flight information is unavailable',
      emptyHint: 'Nothing is saved on this device yet. The app keeps trying by itself.',
      loading: 'Loading flights…',
    },
  },
  az: {
    freshness: {
      justNow: 'indicə yenilənib',
      updated: 'yenilənib: {{time}}',
      offline: 'Oflayn – məlumatın vaxtı: {{time}}',
      error: 'Yeniləmək olmur – məlumatın vaxtı: {{time}}',
      updating: 'Yenilənir – məlumatın vaxtı: {{time}}',
      offlineEmpty: 'İnternet bağlantısı yoxdur',
      errorEmpty: 'Reys məlumatı əlçatan deyil',
      emptyHint: 'Bu cihazda hələ heç nə saxlanmayıb. Tətbiq özü yenidən cəhd edəcək.',
      loading: 'Reyslər yüklənir…',
    },
  },
  ru: {
    freshness: {
      justNow: 'обновлено сейчас',
      updated: 'обновлено {{time}}',
      offline: 'Нет сети – данные на {{time}}',
      error: 'Не удаётся обновить – данные на {{time}}',
      updating: 'Обновляем – данные на {{time}}',
      offlineEmpty: 'Нет сети',
      errorEmpty: 'Данные о рейсах недоступны',
      emptyHint: 'На этом устройстве пока ничего не сохранено. Приложение повторит попытку само.',
      loading: 'Загружаем рейсы…',
    },
  },
});
