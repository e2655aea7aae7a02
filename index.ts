import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { readEnvironment } from './src/config/environment';
import { createAppServices } from './src/services/createAppServices';

const services = createAppServices(readEnvironment());

registerRootComponent(() => createElement(App, { services }));
