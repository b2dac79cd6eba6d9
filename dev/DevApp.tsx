import { type ReactElement, use, useState } from 'react';

import { App } from '@/src/App';
import { ThemeProvider } from '@/src/theme/ThemeProvider';

import { loadDevServices } from './loadDevServices';
import { DevPanel } from './panel/DevPanel';

const servicesPromise = loadDevServices();

export function DevApp(): ReactElement {
  const services = use(servicesPromise);
  const [launchCount, setLaunchCount] = useState(0);

  return (
    <>
      <App key={launchCount} services={services} />
      <ThemeProvider preference="system" highContrast={false}>
        <DevPanel services={services} onRelaunch={() => setLaunchCount(launchCount + 1)} />
      </ThemeProvider>
    </>
  );
}
