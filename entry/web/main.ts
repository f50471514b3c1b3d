import { createApp } from '@vanity/app/create-app';
import { registerRootComponent } from 'expo';
import { browserDevice } from './browser-device.ts';
import { cacheAppForOfflineUse } from './offline-cache.ts';

registerRootComponent(createApp(browserDevice));
// The app also works where a browser refuses to store it.
cacheAppForOfflineUse().catch(() => {});
