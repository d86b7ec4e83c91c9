import type { LocalPushParts } from './localPush';
import { createPhonePush } from './phonePush';
import type { PushService } from './pushService';

export const createPush: (parts: LocalPushParts) => PushService = createPhonePush;
