import './platform/plurals';
import { useFollows } from '../stores/follows';
import { widgets } from '../widgets/adapter';
import { backendAddress } from './api/address';
import { createApi } from './api/transport';
import { followedNews } from './flows/live';
import { startApp } from './flows/start';
import { device } from './platform/device';
import { createPush } from './push/adapter';
import { storage } from './storage/adapter';

const clock = () => Date.now();
const api = createApi(backendAddress(), clock, device.isOnline);
const isRegistered = () => useFollows.getState().serverTokens.length > 0;
const push = createPush({ api, device, isRegistered, onNews: followedNews.on });

/** The adapters are chosen here, once. */
void startApp({ api, clock, storage, device, widgets, push });
