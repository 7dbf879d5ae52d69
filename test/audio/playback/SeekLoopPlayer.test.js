import {SoundPlayer} from '../../../src/api/SoundPlayer';
import {SeekLoopPlayer} from '../../../src/audio/playback/SeekLoopPlayer';
import {buildM4a} from '../../fakes/audio/m4a_file';
import {createFakeAudioLibraries} from '../../fakes/audio_libraries';

const DURATION_MS = 2030;
const WHOLE_FILE = {startMs: 0, endMs: DURATION_MS};

async function startPlayer(region) {
  const platform = global.TEST_PLATFORM;
  const volume = {readFile: () => buildM4a({durationMs: DURATION_MS})};
  const device = createFakeAudioLibraries({platform, volume});
  const listener = {
    onProgress: jest.fn(),
    onEnd: jest.fn(),
    onInterrupted: jest.fn(),
  };
  const player = new SeekLoopPlayer({
    soundPlayer: new SoundPlayer({...device, platform}),
    absolutePath: '/a.m4a',
    listener,
  });
  await player.play(region?.startMs ?? 0, region);

  const positionsAtSeek = [];
  const {seekToPlayer} = device.Sound;
  device.Sound.seekToPlayer = positionMs => {
    positionsAtSeek.push(device.getPlayerMedia().getPositionMs());
    return seekToPlayer(positionMs);
  };
  return {player, device, listener, positionsAtSeek};
}

it.each([1510, 1540])(
  'seeks back within 25 ms of an end marker at %i ms',
  async endMs => {
    const {positionsAtSeek} = await startPlayer({startMs: 500, endMs});

    await jest.advanceTimersByTimeAsync(5300);

    expect(positionsAtSeek).toHaveLength(5);
    for (const positionMs of positionsAtSeek) {
      expect(Math.abs(positionMs - endMs)).toBeLessThanOrEqual(25);
    }
  },
);

it('plays a whole file to its last millisecond before each repeat', async () => {
  const {positionsAtSeek, listener} = await startPlayer(WHOLE_FILE);

  await jest.advanceTimersByTimeAsync(3 * DURATION_MS + 100);

  expect(positionsAtSeek).toEqual([DURATION_MS, DURATION_MS, DURATION_MS]);
  expect(listener.onEnd).not.toHaveBeenCalled();
});

it('reports the end only after the audio has ended', async () => {
  const {listener} = await startPlayer(null);

  await jest.advanceTimersByTimeAsync(DURATION_MS - 1);
  expect(listener.onEnd).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(listener.onEnd).toHaveBeenCalledTimes(1);
});

it('keeps one progress timer across seeks and pauses', async () => {
  const {player} = await startPlayer({startMs: 0, endMs: 500});

  await jest.advanceTimersByTimeAsync(2000);
  await player.pause();
  await player.play(100, null);
  await player.stop();

  expect(jest.getTimerCount()).toBe(0);
});

if (global.TEST_PLATFORM === 'ios') {
  it('does not restart the loop when an interruption arrives as an end event', async () => {
    const {player, device, listener} = await startPlayer(WHOLE_FILE);
    await jest.advanceTimersByTimeAsync(600);

    await device.interruptAudio({isReported: false});
    await jest.advanceTimersByTimeAsync(1000);

    expect(listener.onInterrupted).toHaveBeenCalledTimes(1);
    expect(device.getPlayerMedia().isPlaying()).toBe(false);
    expect(player.getPositionMs()).toBe(650);
  });
}
