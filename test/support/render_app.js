import {render} from '@testing-library/react-native';
import {App} from '../../src/screens/App';
import {createFakeEnrichedTextInput} from '../fakes/enriched_text_input';
import {FakeMenuView} from '../fakes/menu_view';
import {advanceTime} from './advance_time';
import {createTestApp} from './create_test_app';

export {advanceTime};

/** Renders the whole app on the services of createTestApp(options). */
export async function renderApp(options = {}) {
  const app = await createTestApp({
    ...options,
    prepareDevice(device) {
      device.MenuView = FakeMenuView;
      device.EnrichedTextInput = createFakeEnrichedTextInput(device);
      options.prepareDevice?.(device);
    },
  });
  render(<App services={app.services} />);
  await advanceTime();
  return app;
}
