import { create } from 'zustand';
import type { Permission } from '../services/push/pushService';

interface AlertStatus {
  /** Null until the system has told. */
  permission: Permission | null;
  /** The last try at registering for alerts failed. */
  registrationFailed: boolean;
  /** The server has said that it cannot send alerts to phones. */
  isUnavailable: boolean;
}

/** Whether alerts can reach this device. */
export const useAlertStatus = create<AlertStatus>(() => ({
  permission: null,
  registrationFailed: false,
  isUnavailable: false,
}));
