import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../../frontend/src/App';
import { browserAdapters } from './adapters';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the API server');

registerRootComponent(() => createElement(App, { adapters: browserAdapters, apiUrl }));
