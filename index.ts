import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { createAndroidServices } from '@/platform/androidServices';

import { App } from './App';

const services = createAndroidServices();

function Root(): ReactElement {
  return createElement(App, { services });
}

registerRootComponent(Root);
