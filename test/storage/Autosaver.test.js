import {Autosaver} from '../../src/storage/Autosaver';

function createAutosaver() {
  const save = jest.fn(async () => {});
  const onSettled = jest.fn();
  return {save, onSettled, autosaver: new Autosaver({save, onSettled})};
}

it('saves 1 s after the last edit', async () => {
  const {autosaver, save} = createAutosaver();

  autosaver.markEdited();
  await jest.advanceTimersByTimeAsync(900);
  autosaver.markEdited();
  await jest.advanceTimersByTimeAsync(999);
  expect(save).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(save).toHaveBeenCalledTimes(1);
});

it('saves every 5 s during continuous editing', async () => {
  const {autosaver, save} = createAutosaver();

  for (let editCount = 0; editCount < 20; editCount++) {
    autosaver.markEdited();
    await jest.advanceTimersByTimeAsync(500);
  }

  expect(save).toHaveBeenCalledTimes(2);
});

it('does not save on flush when nothing was edited', async () => {
  const {autosaver, save} = createAutosaver();

  await autosaver.flush();

  expect(save).not.toHaveBeenCalled();
});

it('retries a failed save', async () => {
  const {autosaver, save, onSettled} = createAutosaver();
  const error = new Error('write failed');
  save.mockRejectedValueOnce(error);

  autosaver.markEdited();
  await jest.advanceTimersByTimeAsync(6000);

  expect(onSettled.mock.calls).toEqual([[error], [null]]);
});

it('saves an edit that arrives during a save', async () => {
  const {autosaver, save} = createAutosaver();
  save.mockImplementationOnce(async () => autosaver.markEdited());

  autosaver.markEdited();
  await jest.advanceTimersByTimeAsync(2000);

  expect(save).toHaveBeenCalledTimes(2);
});

it('does not save after discard', async () => {
  const {autosaver, save} = createAutosaver();

  autosaver.markEdited();
  await autosaver.discard();
  await jest.advanceTimersByTimeAsync(6000);

  expect(save).not.toHaveBeenCalled();
});
