import type { Registration } from '@gyd/domain/api/routes';
import { oneAtATime } from '@gyd/domain/oneAtATime';
import { useAlertStatus } from '../../stores/alertStatus';
import { useConnection } from '../../stores/connection';
import { useFlights } from '../../stores/flights';
import { followedIds, markFollows, useFollows } from '../../stores/follows';
import { currentWords, useSettings } from '../../stores/settings';
import { REQUEST_TIMEOUT, type Result } from '../api/transport';
import { services } from '../services';
import { activityTokens } from './activities';
import { keepFresh } from './schedule';

const UNAVAILABLE = 'alerts_unavailable';

/** What the server last acknowledged for each token. It is not stored, so every launch registers afresh. */
const acknowledged = new Map<string, string>();
/** A write that timed out may still reach the server after its successor, so the successor is later sent again. */
let mayBeOvertaken = false;

function succeeded(result: Result<unknown>): boolean {
  mayBeOvertaken ||= !result.ok && result.failure === 'timeout';
  return result.ok;
}

/** A phone with no connection may never answer. */
function tokenInTime(): Promise<string | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, REQUEST_TIMEOUT, null);
    void services.push
      .getToken()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

async function register(token: string, flightIds: string[]): Promise<boolean> {
  const body: Registration = { language: currentWords().language, appVersion: services.device.appVersion, flightIds };
  // The server keeps demo and real follows apart, so a change of source calls for a new registration.
  const wanted = JSON.stringify([body, useFlights.getState().demo]);
  if (wanted === acknowledged.get(token)) return true;
  acknowledged.delete(token);
  const { serverTokens } = useFollows.getState();
  if (!serverTokens.includes(token)) useFollows.setState({ serverTokens: [...serverTokens, token] });
  const result = await services.api('register', { token }, body);
  if (result.ok || result.code) useAlertStatus.setState({ isUnavailable: !result.ok && result.code === UNAVAILABLE });
  if (!succeeded(result)) return false;
  if (!mayBeOvertaken) acknowledged.set(token, wanted);
  return true;
}

async function unregister(token: string): Promise<boolean> {
  acknowledged.delete(token);
  if (!succeeded(await services.api('unregister', { token }))) return false;
  if (!mayBeOvertaken)
    useFollows.setState(({ serverTokens }) => ({ serverTokens: serverTokens.filter((it) => it !== token) }));
  return true;
}

/** Gives the phone's token once the server holds the follows under it. */
async function registerPhone(): Promise<string | null> {
  const token = await tokenInTime();
  const flightIds = followedIds();
  if (!token || !(await register(token, flightIds))) return null;
  markFollows('serverRegistered', (id) => flightIds.includes(id));
  return token;
}

async function bringServerInLine(): Promise<boolean> {
  const permission = await services.push.getPermission();
  useAlertStatus.setState({ permission });
  const isWanted = permission === 'granted' && followedIds().length > 0;
  const phoneToken = isWanted ? await registerPhone() : null;
  if (!isWanted) useAlertStatus.setState({ isUnavailable: false });
  if (!isWanted || useAlertStatus.getState().isUnavailable) markFollows('serverRegistered', () => false);
  if (isWanted && !phoneToken) return false;

  const activities = isWanted ? await activityTokens() : new Map<string, string>();
  for (const old of useFollows.getState().serverTokens) {
    if (old !== phoneToken && !activities.has(old) && !(await unregister(old))) return false;
  }
  for (const [token, flightId] of activities) if (!(await register(token, [flightId]))) return false;
  mayBeOvertaken = false;
  return true;
}

/** Makes the server hold exactly this device's follows and live activities. With nothing to change it sends nothing. */
export const syncRegistration = oneAtATime(async () => {
  const isInLine = await bringServerInLine().catch(() => false);
  useAlertStatus.setState({ registrationFailed: !isInLine });
  return isInLine;
});

export async function askForAlerts(): Promise<void> {
  await services.push.requestPermission().catch(() => {});
  await syncRegistration();
}

/** Keeps the registration in line, starting over at once whenever what it should hold changes. */
export function keepRegistered(): () => void {
  const wanted = () =>
    JSON.stringify([
      useFollows.getState().follows.map(({ flightId, liveActivityId }) => [flightId, liveActivityId]),
      currentWords().language,
      useFlights.getState().demo,
    ]);
  let [last, stop] = [wanted(), keepFresh(syncRegistration)];
  function restart() {
    stop();
    [last, stop] = [wanted(), keepFresh(syncRegistration)];
  }
  const stops = [
    ...[useFollows, useSettings, useFlights].map((store) => store.subscribe(() => wanted() !== last && restart())),
    services.push.onTokenChange(restart),
    services.widgets?.activities?.onTokenChange(restart),
    // A request that works again is as good a sign of a connection as any.
    useConnection.subscribe(({ failures }, before) => {
      const { registrationFailed } = useAlertStatus.getState();
      if (registrationFailed && Object.keys(before.failures).some((key) => before.failures[key] && !failures[key]))
        restart();
    }),
  ];
  return () => [stop, ...stops].forEach((it) => it?.());
}
