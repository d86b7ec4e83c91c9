import { useWords } from '../../hooks/useWords';
import { askForAlerts } from '../../services/flows/registration';
import { openSystemSettings } from '../../services/platform/systemSettings';
import { useAlertStatus } from '../../stores/alertStatus';
import { useFollows } from '../../stores/follows';
import { Strip } from '../ui/Strip';

/** Says so when followed flights will not alert. */
export function FollowNotice() {
  const { t } = useWords();
  const permission = useAlertStatus((status) => status.permission);
  const hasFailed = useAlertStatus(({ registrationFailed }) => registrationFailed);
  const isUnavailable = useAlertStatus((status) => status.isUnavailable);
  const isQueued = useFollows(({ follows }) => follows.some(({ serverRegistered }) => !serverRegistered));
  if (permission && permission !== 'granted') {
    const run = permission === 'undetermined' ? () => void askForAlerts() : openSystemSettings;
    return (
      <Strip
        tone="blue"
        icon="notifications-off-outline"
        text={t('push.alertsOff')}
        action={run ? { label: t('push.allow'), run } : undefined}
      />
    );
  }
  if (isUnavailable) return <Strip tone="blue" icon="notifications-off-outline" text={t('push.unavailable')} />;
  return hasFailed && isQueued ? <Strip tone="grey" icon="cloud-upload-outline" text={t('push.queued')} /> : null;
}
