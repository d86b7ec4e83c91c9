import { translated } from '../translation';

export const alert = translated({
  en: {
    alert: {
      gateChanged: 'Gate changed: {{from}} → {{to}}.',
      gateAssigned: 'Gate assigned: {{to}}.',
      terminalMoved: 'Moved from {{from}} to {{to}}.',
      terminalAssigned: 'Assigned to {{to}}.',
      newTime: 'New time: {{to}}.',
      onTimeAgain: 'On time again.',
      checkin: 'Check-in is open.',
      boarding: 'Boarding has started.',
      landed: 'The plane has landed.',
      cancelled: 'The flight is cancelled.',
      diverted: 'The flight has been diverted.',
      reinstated: 'The flight operates again.',
    },
  },
  az: {
    alert: {
      gateChanged: 'Çıxış dəyişdi: {{from}} → {{to}}.',
      gateAssigned: 'Çıxış təyin edildi: {{to}}.',
      terminalMoved: 'Reys köçürüldü: {{from}} → {{to}}.',
      terminalAssigned: 'Təyin edildi: {{to}}.',
      newTime: 'Yeni vaxt: {{to}}.',
      onTimeAgain: 'Yenidən cədvəl üzrə.',
      checkin: 'Qeydiyyat başladı.',
      boarding: 'Minik başladı.',
      landed: 'Təyyarə endi.',
      cancelled: 'Reys ləğv edildi.',
      diverted: 'Reys başqa hava limanına yönləndirildi.',
      reinstated: 'Reys bərpa edildi.',
    },
  },
  ru: {
    alert: {
      gateChanged: 'Выход изменён: {{from}} → {{to}}.',
      gateAssigned: 'Назначен выход {{to}}.',
      terminalMoved: 'Рейс перенесён: {{from}} → {{to}}.',
      terminalAssigned: 'Назначен {{to}}.',
      newTime: 'Новое время: {{to}}.',
      onTimeAgain: 'Снова по расписанию.',
      checkin: 'Открыта регистрация.',
      boarding: 'Началась посадка.',
      landed: 'Самолёт приземлился.',
      cancelled: 'Рейс отменён.',
      diverted: 'Рейс направлен в другой аэропорт.',
      reinstated: 'Рейс снова выполняется.',
    },
  },
});
