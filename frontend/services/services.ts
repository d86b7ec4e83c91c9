import type { Clock } from '@gyd/domain/time';
import type { Widgets } from '../widgets/widgets';
import type { Api } from './api/transport';
import type { PushService } from './push/pushService';
import type { Unsubscribe } from './signal';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  /** Tells of a write by another copy of the app: a second browser tab. */
  onChange(handler: (key: string) => void): Unsubscribe;
}

export interface Device {
  appVersion: string;
  languages: (string | null)[];
  isInForeground(): boolean;
  /** The system's opinion. It only names the cause of a failed request, and never keeps one from being made. */
  isOnline: () => Promise<boolean>;
  /** Fires on a return to the foreground, and when the connection comes or goes. */
  onWake(handler: () => void): Unsubscribe;
  /** Fires on leaving the foreground. */
  onSleep(handler: () => void): Unsubscribe;
}

export interface Services {
  api: Api;
  /** The device's own, which may be wrong. `currentTime` corrects it. */
  clock: Clock;
  push: PushService;
  storage: KeyValueStorage;
  device: Device;
  widgets: Widgets | null;
}

/** Filled once, by `startApp`. */
export const services = {} as Services;
