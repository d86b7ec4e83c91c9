import { type AlertMessage, SWITCHED_KINDS } from './alert';

/** Android's notification channels. The app creates them, and a push that the system draws names one. */
export const CHANNELS = { aloud: 'alerts', quiet: 'quiet-alerts' } as const;

export const channelOf = ({ quiet }: Pick<AlertMessage, 'quiet'>) => (quiet ? CHANNELS.quiet : CHANNELS.aloud);

/** While the app is out of view, Android draws the kinds that have no switch at once. The rest wait for JavaScript. */
export const isDrawnByAndroid = ({ kind }: Pick<AlertMessage, 'kind'>): boolean =>
  !SWITCHED_KINDS.some((switched) => switched === kind);
