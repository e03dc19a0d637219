import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { getApiOrigin } from './config/apiOrigin';
import { phoneAdapters } from './native/phoneAdapters';
import { setApiOrigin } from './services/apiClient';

setApiOrigin(getApiOrigin());
registerRootComponent(() => createElement(App, { adapters: phoneAdapters }));
