import { registerRootComponent } from 'expo';
import { createElement, type ReactNode } from 'react';

import { App } from './src/App';
import { deviceAdapters } from './src/services/device/deviceAdapters';

function Root(): ReactNode {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  return createElement(App, { adapters: deviceAdapters, apiUrl });
}

registerRootComponent(Root);
