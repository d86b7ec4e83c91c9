import { translated } from '../translation';

export const follows = translated({
  en: {
    follows: {
      subline: '{{followed}} of {{limit}} · times are Baku time',
      empty: 'Follow a flight to get alerts.',
      emptyHint: 'Open any flight on the board and tap Follow.',
      later: 'Later',
      earlier: 'Earlier',
      unfollowNamed: 'Unfollow {{number}}',
      unfollowed: 'Unfollowed {{number}}',
      undo: 'Undo',
      limit: 'You can follow up to {{limit}} flights. Unfollow one to add another.',
      ended: 'This flight is over and can no longer be followed.',
      noData: 'Details load once you are online.',
      notSaved: 'Couldn’t save to this device. Your last change may be lost when the app closes.',
    },
  },
  az: {
    follows: {
      subline: '{{followed}} / {{limit}} · Bakı vaxtı ilə',
      empty: 'Bildiriş almaq üçün reysi izləyin.',
      emptyHint: 'Tabloda istənilən reysi açın və «İzlə» düyməsinə toxunun.',
      later: 'Sonra',
      earlier: 'Əvvəl',
      unfollowNamed: 'İzləmə: {{number}}',
      unfollowed: '{{number}} artıq izlənilmir',
      undo: 'Geri al',
      limit: 'Ən çox {{limit}} reys izləyə bilərsiniz. Yenisi üçün birini silin.',
      ended: 'Bu reys başa çatıb, onu artıq izləmək olmur.',
      noData: 'Təfərrüatlar internetə qoşulanda yüklənəcək.',
      notSaved: 'Cihazda saxlamaq alınmadı. Tətbiq bağlananda son dəyişiklik itə bilər.',
    },
  },
  ru: {
    follows: {
      subline: '{{followed}} из {{limit}} · время Баку',
      empty: 'Следите за рейсом, чтобы получать оповещения.',
      emptyHint: 'Откройте любой рейс на табло и нажмите «Следить».',
      later: 'Позже',
      earlier: 'Ранее',
      unfollowNamed: 'Не следить за {{number}}',
      unfollowed: 'Вы больше не следите за {{number}}',
      undo: 'Вернуть',
      limit: 'Следить можно не более чем за {{limit}} рейсами. Уберите один, чтобы добавить другой.',
      ended: 'Этот рейс завершён, следить за ним уже нельзя.',
      noData: 'Подробности загрузятся, когда появится сеть.',
      notSaved: 'Не удалось сохранить на устройстве. Последнее изменение может пропасть после закрытия приложения.',
    },
  },
});
