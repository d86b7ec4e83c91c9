import { translated } from '../translation';

/** Settings shows the summary. The server's /privacy page shows all of it. */
export const privacy = translated({
  en: {
    privacy: {
      title: 'Privacy',
      summary:
        'No account, no ads, no tracking. For alerts, the server gets only a push token, your language, the app version and the flights you follow.',
      deviceTitle: 'On your device',
      device:
        'Your settings, alert switches, followed flights and a copy of the board stay on your device until you remove the app or clear the browser’s data. The app uses no cookies and no analytics, and does not ask for your location.',
      serverTitle: 'On our server',
      server:
        'Nothing is stored about you until you follow a flight and allow notifications. The server then keeps your push token, your language, the app version, the flights you follow and when it last heard from the app. It also keeps what it has told you about those flights, so that no alert comes twice. All of this is used only to send you alerts, and is never sold.',
      activityTitle: 'Live activities',
      activity:
        'On an iPhone, each live activity has a push token of its own. The app registers it in the same way, with that one flight, so that the Lock Screen stays up to date while the app is closed. It is deleted when you unfollow the flight or the activity ends.',
      deletingTitle: 'Deleting it',
      deleting:
        'Unfollow all your flights, and the server deletes everything that it holds under your token. It also does so when your last follow ends, about a day after the flight; when Apple or Google reports that the app was removed; and after 7 days without word from the app. A backup may hold a copy for up to 7 days more.',
      othersTitle: 'Who else sees it',
      others:
        'Apple or Google delivers every notification to a phone, and so handles your push token and the text of the alert. On Android, the app first contacts Google’s push service when you follow a flight with notifications allowed. Otherwise it contacts only our server.',
      addressTitle: 'Your network address',
      address:
        'Like any server, ours sees your IP address and what is asked for. It stores neither. It holds the address in memory only, to limit the number of requests, and its log has no addresses and no tokens.',
      contactTitle: 'Contact',
    },
  },
  az: {
    privacy: {
      title: 'Məxfilik',
      summary:
        'Hesab, reklam və izləmə yoxdur. Bildirişlər üçün server yalnız push-tokeni, dili, tətbiqin versiyasını və izlədiyiniz reysləri alır.',
      deviceTitle: 'Cihazınızda',
      device:
        'Ayarlarınız, bildiriş seçimləriniz, izlədiyiniz reyslər və tablonun surəti tətbiqi silənə və ya brauzerin məlumatlarını təmizləyənə qədər cihazınızda qalır. Tətbiq kukilərdən və analitikadan istifadə etmir, yerinizi soruşmur.',
      serverTitle: 'Serverimizdə',
      server:
        'Siz reysi izləməyə başlayıb bildirişlərə icazə verənə qədər haqqınızda heç nə saxlanmır. Bundan sonra server push-tokeninizi, dilinizi, tətbiqin versiyasını, izlədiyiniz reysləri və tətbiqlə son əlaqə vaxtını saxlayır. Heç bir bildiriş iki dəfə gəlməsin deyə, bu reyslər barədə sizə nə bildirdiyini də saxlayır. Bütün bunlar yalnız sizə bildiriş göndərmək üçün istifadə olunur və heç vaxt satılmır.',
      activityTitle: 'Canlı fəaliyyətlər',
      activity:
        'iPhone-da hər canlı fəaliyyətin öz push-tokeni var. Tətbiq bağlı olanda da kilid ekranı yenilənsin deyə, tətbiq onu eyni qaydada, yalnız həmin reyslə qeydiyyatdan keçirir. Reysi izləməyi dayandıranda və ya fəaliyyət bitəndə token silinir.',
      deletingTitle: 'Məlumatların silinməsi',
      deleting:
        'Bütün reysləri izləməyi dayandırsanız, server tokeninizlə bağlı saxladığı hər şeyi silir. Son izləmə bitəndə (reysdən təxminən bir gün sonra), Apple və ya Google tətbiqin silindiyini bildirəndə və tətbiq 7 gün əlaqə saxlamayanda da belə edir. Ehtiyat surətində məlumatlar daha 7 günə qədər qala bilər.',
      othersTitle: 'Başqa kim görür',
      others:
        'Telefona bütün bildirişləri Apple və ya Google çatdırır, ona görə də push-tokeniniz və bildirişin mətni onlardan keçir. Android-də tətbiq Google-un push xidmətinə ilk dəfə bildirişlərə icazə verib reysi izləməyə başladığınız zaman müraciət edir. Qalan hallarda yalnız bizim serverlə əlaqə saxlayır.',
      addressTitle: 'Şəbəkə ünvanınız',
      address:
        'Hər server kimi, bizim server də IP ünvanınızı və nəyin soruşulduğunu görür, lakin heç birini saxlamır. Ünvan yalnız sorğuların sayını məhdudlaşdırmaq üçün operativ yaddaşda tutulur; serverin jurnalında ünvanlar və tokenlər yoxdur.',
      contactTitle: 'Əlaqə',
    },
  },
  ru: {
    privacy: {
      title: 'Конфиденциальность',
      summary:
        'Без аккаунта, рекламы и слежки. Для оповещений сервер получает только push-токен, язык, версию приложения и список ваших рейсов.',
      deviceTitle: 'На вашем устройстве',
      device:
        'Настройки, выбор оповещений, ваши рейсы и копия табло хранятся на устройстве, пока вы не удалите приложение или не очистите данные браузера. Приложение не использует cookie и аналитику и не запрашивает ваше местоположение.',
      serverTitle: 'На нашем сервере',
      server:
        'Пока вы не начнёте следить за рейсом и не разрешите уведомления, о вас ничего не хранится. После этого сервер хранит ваш push-токен, язык, версию приложения, список ваших рейсов и время последней связи с приложением. Он также помнит, что уже сообщил вам об этих рейсах, чтобы оповещения не повторялись. Всё это нужно только для отправки оповещений и никогда не продаётся.',
      activityTitle: 'Эфир активности',
      activity:
        'На iPhone у каждого эфира активности есть собственный push-токен. Приложение регистрирует его так же, с одним этим рейсом, чтобы экран блокировки обновлялся и при закрытом приложении. Токен удаляется, когда вы перестаёте следить за рейсом или эфир завершается.',
      deletingTitle: 'Удаление данных',
      deleting:
        'Перестаньте следить за всеми рейсами, и сервер удалит всё, что связано с вашим токеном. То же происходит, когда заканчивается последняя подписка (примерно через сутки после рейса), когда Apple или Google сообщает об удалении приложения и когда приложение 7 дней не выходит на связь. В резервной копии данные могут оставаться ещё до 7 дней.',
      othersTitle: 'Кто ещё видит данные',
      others:
        'Все уведомления на телефон доставляет Apple или Google, поэтому через них проходят ваш push-токен и текст оповещения. На Android приложение впервые обращается к push-сервису Google, когда вы начинаете следить за рейсом и уведомления разрешены. В остальном оно связывается только с нашим сервером.',
      addressTitle: 'Ваш сетевой адрес',
      address:
        'Как и любой сервер, наш видит ваш IP-адрес и то, что вы запрашиваете, но не сохраняет ни то, ни другое. Адрес находится только в оперативной памяти, чтобы ограничивать число запросов; в журнале сервера нет ни адресов, ни токенов.',
      contactTitle: 'Связь с нами',
    },
  },
});
