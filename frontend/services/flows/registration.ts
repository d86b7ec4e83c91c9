import type { Registration } from '@gyd/domain/api/routes';
import { oneAtATime } from '@gyd/domain/oneAtATime';
import { useAlertStatus } from '../../stores/alertStatus';
import { useConnection } from '../../stores/connection';
import { useFlights } from '../../stores/flights';
import { followedIds, markFollows, useFollows } from '../../stores/follows';
import { currentWords, useSettings } from '../../stores/settings';
import { REQUEST_TIMEOUT, type Result } from '../api/transport';
import { services } from '../services';
import { keepFresh } from './schedule';

/** What the server last acknowledged. It is not stored, so every launch registers afresh. */
let acknowledged: string | null = null;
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

async function register(token: string): Promise<boolean> {
  const body: Registration = {
    language: currentWords().language,
    appVersion: services.device.appVersion,
    flightIds: followedIds(),
  };
  // The server keeps demo and real follows apart, so a change of source calls for a new registration.
  const wanted = JSON.stringify([token, body, useFlights.getState().demo]);
  if (wanted !== acknowledged) {
    acknowledged = null;
    const { serverTokens } = useFollows.getState();
    if (!serverTokens.includes(token)) useFollows.setState({ serverTokens: [...serverTokens, token] });
    if (!succeeded(await services.api('register', { token }, body))) return false;
    if (!mayBeOvertaken) acknowledged = wanted;
  }
  markFollows('serverRegistered', (id) => body.flightIds.includes(id));
  return true;
}

async function unregister(token: string): Promise<boolean> {
  if (!succeeded(await services.api('unregister', { token }))) return false;
  if (!mayBeOvertaken)
    useFollows.setState(({ serverTokens }) => ({ serverTokens: serverTokens.filter((it) => it !== token) }));
  return true;
}

async function bringServerInLine(): Promise<boolean> {
  const permission = await services.push.getPermission();
  useAlertStatus.setState({ permission });
  let token: string | null = null;
  if (permission === 'granted' && followedIds().length > 0) {
    token = await tokenInTime();
    if (!token || !(await register(token))) return false;
  } else {
    acknowledged = null;
    markFollows('serverRegistered', () => false);
  }
  for (const old of useFollows.getState().serverTokens) {
    if (old !== token && !(await unregister(old))) return false;
  }
  mayBeOvertaken = false;
  return true;
}

/** Makes the server hold exactly what this device follows, or nothing. With nothing to change it sends nothing. */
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
  const wanted = () => JSON.stringify([followedIds(), currentWords().language, useFlights.getState().demo]);
  let [last, stop] = [wanted(), keepFresh(syncRegistration)];
  function restart() {
    stop();
    [last, stop] = [wanted(), keepFresh(syncRegistration)];
  }
  const stops = [
    ...[useFollows, useSettings, useFlights].map((store) => store.subscribe(() => wanted() !== last && restart())),
    services.push.onTokenChange(restart),
    // A request that works again is as good a sign of a connection as any.
    useConnection.subscribe(({ failures }, before) => {
      const { registrationFailed } = useAlertStatus.getState();
      if (registrationFailed && Object.keys(before.failures).some((key) => before.failures[key] && !failures[key]))
        restart();
    }),
  ];
  return () => [stop, ...stops].forEach((it) => it());
}
