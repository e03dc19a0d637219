import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { TextInput } from 'react-native';
import { App } from '../App';
import { setApiOrigin } from '../services/apiClient';
import { previewControls } from './previewControls';
import { standInAdapters } from './standIns/standInAdapters';

// The bottom sheet calls this function, which react-native-web has only under its older name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// `npm run dev` and the end-to-end tests both serve the preview on the port after the API's.
setApiOrigin(`http://${location.hostname}:${Number(location.port) - 1}`);
window.previewControls = previewControls;
registerRootComponent(() => createElement(App, { adapters: standInAdapters }));
