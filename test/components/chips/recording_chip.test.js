import {fireEvent, screen, within} from '@testing-library/react-native';
import {getObserverTree} from 'mobx';
import {View} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';
import {chooseMenuItem, press} from '../../support/editor_actions';
import {createRecordingFiles} from '../../support/recordings';
import {advanceTime} from '../../support/render_app';
import {renderEditor} from '../../support/render_editor';
import {METADATA_PATH} from '../../support/sample_ids';

function renderChips(metadata = {label: 'Verse'}) {
  const {'song.md': body, ...files} = createRecordingFiles({metadata});
  return renderEditor(body, {files});
}

const readMetadata = ({files}) => JSON.parse(files.readText(METADATA_PATH));
const queryPlayerBar = () => screen.queryByLabelText('Player');

/** Puts every chip at `chipTop` in a viewport from 0 to 700. */
function positionChips(chipTop) {
  View.prototype.measureInWindow.mockImplementation(function (callback) {
    const isViewport = this.props.collapsable === false;
    callback(0, isViewport ? 0 : chipTop, 390, isViewport ? 700 : 60);
  });
}

describe('the chip', () => {
  it('plays on a tap and shows its progress', async () => {
    await renderChips();

    await press('Verse, 0:10');
    await advanceTime(2000);

    expect(screen.getByRole('button', {name: 'Pause Verse'})).toBeTruthy();
    expect(screen.getByText('0:02 / 0:10')).toBeTruthy();
  });

  it('is the only view that a progress event renders', async () => {
    const {playbackStore} = await renderChips();

    await press('Play Verse');

    const {observers} = getObserverTree(playbackStore, 'positionMs');
    expect(observers.map(({name}) => name)).toEqual(['observerChipSummary']);
  });

  it('is renamed from its menu', async () => {
    const app = await renderChips();

    await chooseMenuItem('Recording options', 'Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Chorus hum');
    await press('Save');

    expect(readMetadata(app).label).toBe('Chorus hum');
  });

  it('shows its loop region', async () => {
    await renderChips({loopStartMs: 1000});

    expect(screen.getAllByTestId('loop-region')).toHaveLength(1);
  });
});

describe('the loop sheet', () => {
  async function openLoopSheet(metadata) {
    const app = await renderChips(metadata);
    fireEvent(screen.getAllByRole('button', {name: 'Loop'})[0], 'longPress');
    await advanceTime(100);
    return app;
  }

  it('steps a marker, but not to within 0.2 s of the other', async () => {
    const app = await openLoopSheet({loopStartMs: 1000, loopEndMs: 1230});

    await press('Loop start later');
    expect(readMetadata(app).loopStartMs).toBe(1020);

    await press('Loop start later');
    expect(readMetadata(app).loopStartMs).toBe(1030);
  });

  it('sets a marker at the playhead and turns the loop on', async () => {
    const app = await openLoopSheet();
    await press('Play Verse');
    await advanceTime(2900);

    await press('Set loop end at playhead');

    expect(readMetadata(app).loopEndMs).toBe(3000);
    expect(screen.getByText('Looping 3.00 s of 0:10')).toBeTruthy();
  });

  it('seeks to a tap on the waveform', async () => {
    const {playbackStore} = await openLoopSheet();
    const waveform = screen.getByLabelText('Waveform');
    fireEvent(waveform, 'layout', {nativeEvent: {layout: {width: 224}}});

    fireEvent(waveform, 'responderGrant', {
      nativeEvent: {locationX: 112, pageX: 132},
    });
    fireEvent(waveform, 'responderRelease');

    expect(playbackStore.positionMs).toBe(5000);
  });

  it('removes both markers on Reset', async () => {
    const app = await openLoopSheet({loopStartMs: 1000, loopEndMs: 2000});

    await press('Reset');

    expect(readMetadata(app)).toMatchObject({
      loopStartMs: null,
      loopEndMs: null,
    });
  });
});

describe('the player bar', () => {
  it.each([
    ['in view', 500, 0, false],
    ['scrolled away', -100, 0, true],
    ['under the keyboard', 500, 300, true],
  ])('with the chip %s', async (name, chipTop, keyboardHeight, isShown) => {
    await renderChips();
    positionChips(chipTop);
    KeyboardController.isVisible.mockReturnValue(keyboardHeight > 0);
    KeyboardController.state.mockReturnValue({height: keyboardHeight});

    await press('Play Verse');
    await advanceTime(500);

    expect(queryPlayerBar() !== null).toBe(isShown);
  });

  it('stops the loop from the tab editor', async () => {
    const {playbackStore} = await renderChips();
    await press('Play Verse');
    await press('Insert tab');
    await advanceTime(500);

    fireEvent.press(
      within(queryPlayerBar()).getByRole('button', {name: 'Stop playback'}),
    );

    expect(playbackStore.status).toBe('idle');
  });
});
