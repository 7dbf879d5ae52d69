import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {renderApp} from '../../support/render_app';

it('dismisses a toast on a tap', async () => {
  const {messageStore} = await renderApp();
  act(() => messageStore.showToast('Copied'));

  fireEvent.press(screen.getByText('Copied'));

  expect(screen.queryByText('Copied')).toBeNull();
});

it('announces a new banner to screen readers', async () => {
  const {messageStore} = await renderApp();

  act(() => messageStore.setBanner('save', {text: 'Couldn’t save.'}));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Couldn’t save.',
  );
});
