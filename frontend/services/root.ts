import './platform/plurals';
import { useFollows } from '../stores/follows';
import { widgets } from '../widgets/adapter';
import { backendAddress } from './api/address';
import { createApi } from './api/transport';
import { startApp } from './flows/start';
import { device } from './platform/device';
import { createPush } from './push/adapter';
import { storage } from './storage/adapter';

const api = createApi(backendAddress());
const isRegistered = () => useFollows.getState().follows.some((follow) => follow.serverRegistered);

/** The adapters are chosen here, once. */
void startApp({ api, storage, device, widgets, push: createPush({ api, device, isRegistered }) });
