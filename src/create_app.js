import {App} from './screens/App';
import {createServices, startServices} from './setup/services';

/**
 * Builds and starts the app on `device`, the device libraries that index.js
 * lists, and returns the root component.
 */
export function createApp(device) {
  const services = createServices(device);
  startServices(services);

  return function Root() {
    return <App services={services} />;
  };
}
