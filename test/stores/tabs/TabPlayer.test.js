import {TabDraft} from '../../../src/stores/models/TabDraft';
import {TabPlayer} from '../../../src/stores/tabs/TabPlayer';
import {createTestApp} from '../../support/create_test_app';
import {buildColumn, buildTab} from '../../support/tab_fixtures';

const FIRST_CELL = {columnIndex: 0, stringIndex: 0};
// At 60 bpm these last 500 ms each.
const COLUMNS = [buildColumn({1: 0}), buildColumn({1: 0}), buildColumn({1: 0})];

async function createPlayer(overrides) {
  const app = await createTestApp();
  const draft = new TabDraft(
    buildTab({tempoBpm: 60, columns: COLUMNS, ...overrides}),
    () => {},
  );
  const countSoundingNotes = () =>
    app.audioEngine.getContext().soundingSources.length;
  return {
    ...app,
    draft,
    countSoundingNotes,
    player: new TabPlayer({...app, draft}),
  };
}

describe('TabPlayer', () => {
  it('moves the playhead one column per eighth note, then ends', async () => {
    const {player} = await createPlayer();
    const indexes = [];

    await player.play();
    for (const delayMs of [250, 500, 500, 500]) {
      await jest.advanceTimersByTimeAsync(delayMs);
      indexes.push(player.playheadIndex);
    }

    expect(indexes).toEqual([0, 1, 2, null]);
    expect(player.isPlaying).toBe(false);
  });

  it('returns to the first column when repeat is on', async () => {
    const {player} = await createPlayer();
    player.toggleRepeat();

    await player.play();
    await jest.advanceTimersByTimeAsync(1750);

    expect(player.playheadIndex).toBe(0);
  });

  it('releases the audio engine after the last note has rung out', async () => {
    const {player, audioEngine} = await createPlayer();

    await player.play();
    await jest.advanceTimersByTimeAsync(4000);

    expect(audioEngine.isHeld).toBe(false);
  });

  it('leaves no scheduled note to sound after it stops', async () => {
    const {player, audioEngine, countSoundingNotes} = await createPlayer();
    await player.play();
    await jest.advanceTimersByTimeAsync(400);

    player.stop();
    await audioEngine.acquire(() => {});
    await jest.advanceTimersByTimeAsync(300);

    expect(countSoundingNotes()).toBe(0);
  });

  it('does not start if it is stopped while acquiring the audio engine', async () => {
    const {player, audioEngine} = await createPlayer();

    const playing = player.play();
    player.stop();
    await playing;
    await jest.advanceTimersByTimeAsync(100);

    expect(audioEngine.getContext().sources).toEqual([]);
    expect(audioEngine.isHeld).toBe(false);
  });

  it('stops on an audio interruption', async () => {
    const {player, device} = await createPlayer();
    await player.play();

    await device.interruptAudio();

    expect(player.isPlaying).toBe(false);
  });

  it('stays stopped and says why when a recording holds the audio engine', async () => {
    const {player, audioEngine, messageStore} = await createPlayer();
    await audioEngine.acquireForRecording(() => {});

    await player.play();

    expect(player.isPlaying).toBe(false);
    expect(messageStore.toast.text).toBe('Stop recording first.');
  });

  it('asks for a fret when the tab is empty', async () => {
    const {player, messageStore} = await createPlayer({
      columns: [buildColumn()],
    });

    await player.play();

    expect(messageStore.toast.text).toContain('Enter a fret first');
  });

  it('sounds a single cell', async () => {
    const {player, countSoundingNotes} = await createPlayer();

    await player.playCell(FIRST_CELL);

    expect(countSoundingNotes()).toBe(1);
  });

  it('leaves other audio playing instead of sounding a cell', async () => {
    const {player, audioEngine, countSoundingNotes} = await createPlayer();
    const onRevoked = jest.fn();
    await audioEngine.acquire(onRevoked);

    await player.playCell(FIRST_CELL);

    expect(onRevoked).not.toHaveBeenCalled();
    expect(countSoundingNotes()).toBe(0);
  });
});
