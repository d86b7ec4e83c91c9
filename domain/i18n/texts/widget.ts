import { translated } from '../translation';

export const widget = translated({
  en: {
    widget: {
      name: 'Next flight',
      description: 'Your next followed flight',
      empty: 'No followed flight',
      stale: 'No recent news. Open the app.',
    },
  },
  az: {
    widget: {
      name: 'Növbəti reys',
      description: 'İzlədiyiniz növbəti reys',
      empty: 'İzlənilən reys yoxdur',
      stale: 'Təzə məlumat yoxdur. Tətbiqi açın.',
    },
  },
  ru: {
    widget: {
      name: 'Ближайший рейс',
      description: 'Ближайший из ваших рейсов',
      empty: 'Нет отслеживаемых рейсов',
      stale: 'Нет свежих данных. Откройте приложение.',
    },
  },
});
