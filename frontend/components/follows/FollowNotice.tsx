import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { askForAlerts } from '../../services/flows/following';
import { useConnection } from '../../stores/connection';
import { useFollows } from '../../stores/follows';
import { Strip } from '../ui/Strip';

/** Null in a browser, whose settings a page cannot open. */
export const openSystemSettings = Platform.OS === 'web' ? null : () => void Linking.openSettings();

/** Says so when followed flights will not alert. */
export function FollowNotice() {
  const { t } = useWords();
  const permission = useConnection((connection) => connection.permission);
  const hasFailed = useConnection(({ registrationFailed }) => registrationFailed);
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
  return hasFailed && isQueued ? <Strip tone="grey" icon="cloud-upload-outline" text={t('push.queued')} /> : null;
}
