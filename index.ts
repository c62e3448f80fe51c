import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { createDeviceAdapters } from './adapters/createDeviceAdapters';
import { AppRoot } from './AppRoot';

void preventAutoHideAsync();

const adapters = createDeviceAdapters();

registerRootComponent(() => createElement(AppRoot, { adapters }));
