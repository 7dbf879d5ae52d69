import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime, renderApp} from '../support/render_app';

it('navigates with the bottom tabs', async () => {
  await renderApp();

  fireEvent.press(screen.getByRole('tab', {name: 'Settings'}));
  await advanceTime();

  expect(screen.getByRole('heading', {name: 'Settings'})).toBeOnTheScreen();
});
