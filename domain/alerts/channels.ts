import type { AlertMessage } from './alert';

/** Android's notification channels. The app creates them, and a push that the system draws names one. */
export const CHANNELS = { aloud: 'alerts', quiet: 'quiet-alerts' } as const;

export const channelOf = ({ quiet }: Pick<AlertMessage, 'quiet'>) => (quiet ? CHANNELS.quiet : CHANNELS.aloud);
