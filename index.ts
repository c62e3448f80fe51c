import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { installCryptoPolyfill } from './adapters/core/expoCrypto';
import { createDeviceAdapters } from './adapters/createDeviceAdapters';
import { logUncaughtErrors } from './adapters/logUncaughtErrors';
import { defineBackgroundTasks } from './adapters/reminders/defineBackgroundTasks';
import { AppRoot } from './AppRoot';

void preventAutoHideAsync();
installCryptoPolyfill();

const adapters = createDeviceAdapters();
logUncaughtErrors(adapters);

// The system can start the app for a task without any interface, so tasks are defined at module scope.
defineBackgroundTasks(adapters);

registerRootComponent(() => createElement(AppRoot, { adapters }));
