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
  /** Fires on a return to the foreground, and when the connection comes or goes. */
  onWake(handler: () => void): Unsubscribe;
}

export interface Services {
  api: Api;
  push: PushService;
  storage: KeyValueStorage;
  device: Device;
  widgets: Widgets | null;
}

/** Filled once, by `startApp`. */
export const services = {} as Services;
