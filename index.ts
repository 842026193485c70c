import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from './src/App';
import { createNativePlatform } from './src/platform/native/createNativePlatform';

const platform = createNativePlatform();

function NativeApp(): ReactElement {
  return createElement(App, { platform });
}

registerRootComponent(NativeApp);
