import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../src/App';
import { createDevServices } from './services/createDevServices';

const services = createDevServices();

registerRootComponent(() => createElement(App, { services }));
