import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/src/App';
import { createProductionServices } from '@/src/createProductionServices';
import { systemClock } from '@/src/services/clock';

const services = createProductionServices(process.env.EXPO_PUBLIC_API_URL, systemClock);

registerRootComponent(() => createElement(App, { services }));
