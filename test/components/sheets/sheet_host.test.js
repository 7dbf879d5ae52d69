import {fireEvent, render, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Button} from '../../../src/components/controls/button';
import {Sheet} from '../../../src/components/sheets/sheet';
import {
  SheetHost,
  useShowSheet,
} from '../../../src/components/sheets/sheet_host';
import {TextPromptSheet} from '../../../src/components/sheets/text_prompt_sheet';
import {AppError} from '../../../src/utils/errors';
import {advanceTime} from '../../support/render_app';

function PromptButton({onSubmit, onResult}) {
  const showSheet = useShowSheet();
  const props = {title: 'Rename', label: 'Name', onSubmit};
  return (
    <Button
      label="Open"
      onPress={() => showSheet(TextPromptSheet, props).then(onResult)}
    />
  );
}

async function openPrompt(onSubmit = () => {}) {
  const onResult = jest.fn();
  render(
    <GestureHandlerRootView>
      <SheetHost>
        <PromptButton onSubmit={onSubmit} onResult={onResult} />
      </SheetHost>
    </GestureHandlerRootView>,
  );
  fireEvent.press(screen.getByLabelText('Open'));
  await advanceTime(1000);
  return onResult;
}

async function pressButton(label) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime();
  await advanceTime(1000);
}

it('resolves to the submitted value', async () => {
  const onResult = await openPrompt();

  fireEvent.changeText(screen.getByLabelText('Name'), 'Bridge');
  await pressButton('Save');

  expect(onResult).toHaveBeenCalledWith('Bridge');
});

it('resolves to null on cancel', async () => {
  const onResult = await openPrompt();

  await pressButton('Cancel');

  expect(onResult).toHaveBeenCalledWith(null);
});

it('shows the error of a rejected value beside the field', async () => {
  await openPrompt(() => {
    throw new AppError('name is empty', 'Enter a name.');
  });

  await pressButton('Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

it('consumes Android’s Back while a sheet is not dismissible', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  render(
    <GestureHandlerRootView>
      <Sheet isOpen isDismissible={false} />
    </GestureHandlerRootView>,
  );
  await advanceTime(1000);

  const results = addListener.mock.calls.map(([, pressBack]) => pressBack());

  expect(results).toContain(true);
});
