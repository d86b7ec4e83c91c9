import { translated } from '../translation';

export const privacy = translated({
  en: {
    privacy: {
      title: 'Privacy',
      summary:
        'No account, no ads, no tracking. For alerts, the server gets only a push token, your language, the app version and the flights you follow.',
    },
  },
  az: {
    privacy: {
      title: 'Məxfilik',
      summary:
        'Hesab, reklam və izləmə yoxdur. Bildirişlər üçün server yalnız push-tokeni, dili, tətbiqin versiyasını və izlədiyiniz reysləri alır.',
    },
  },
  ru: {
    privacy: {
      title: 'Конфиденциальность',
      summary:
        'Без аккаунта, рекламы и слежки. Для оповещений сервер получает только push-токен, язык, версию приложения и список ваших рейсов.',
    },
  },
});
