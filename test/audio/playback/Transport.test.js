import {AudioEngine} from '../../../src/api/AudioEngine';
import {Transport} from '../../../src/audio/playback/Transport';
import {KeyedQueue} from '../../../src/utils/keyed_queue';
import {FakeLoopPlayer} from '../../fakes/audio/loop_player';
import {createFakeAudioLibraries} from '../../fakes/audio_libraries';

const REGION = {startMs: 1000, endMs: 3000};

/** The gapless player becomes available when the test calls finishDecoding. */
function createTransport() {
  const players = {};
  const listener = {onProgress: jest.fn(), onError: jest.fn()};
  const audioEngine = new AudioEngine(
    createFakeAudioLibraries({platform: 'ios'}),
  );
  let finishDecoding;
  const decoding = new Promise(resolve => {
    finishDecoding = resolve;
  });
  const playerFactory = {
    createStreamingPlayer: options =>
      (players.streaming = new FakeLoopPlayer(options)),
    async createGaplessPlayer(options) {
      await decoding;
      return (players.gapless = new FakeLoopPlayer(options));
    },
  };
  const transport = new Transport({
    audioEngine,
    playerFactory,
    listener,
    queue: new KeyedQueue(),
    file: {header: {durationMs: 10000}},
  });
  return {transport, players, listener, audioEngine, finishDecoding};
}

it('hands over at the position that streaming reached during decoding', async () => {
  const {transport, players, finishDecoding} = createTransport();
  await transport.play();

  const change = transport.setRegion(REGION);
  await jest.advanceTimersByTimeAsync(0);
  players.streaming.advance(1500);
  finishDecoding();
  await change;

  expect(players.streaming.state).toBe('stopped');
  expect(players.gapless).toMatchObject({
    state: 'playing',
    positionMs: 1500,
    region: REGION,
  });
});

it('never starts a loop that was stopped during decoding', async () => {
  const {transport, players, audioEngine, finishDecoding} = createTransport();
  transport.setRegion(REGION);
  transport.play();
  await jest.advanceTimersByTimeAsync(0);

  const stopping = transport.stop();
  finishDecoding();
  await stopping;

  expect(players.gapless.state).toBe('stopped');
  expect(audioEngine.isHeld).toBe(false);
});

it('follows the last of several quick commands', async () => {
  const {transport, players} = createTransport();

  transport.play();
  transport.pause();
  transport.seek(4000);
  await transport.play();

  expect(players.streaming).toMatchObject({state: 'playing', positionMs: 4000});
});

it('drops a progress event from before a seek', async () => {
  const {transport, players, listener} = createTransport();
  await transport.play();

  const seeking = transport.seek(4000);
  players.streaming.advance(50);
  await seeking;
  players.streaming.advance(50);

  expect(listener.onProgress.mock.calls).toEqual([[4050]]);
});

it('reports a player that fails', async () => {
  const {transport, players, listener} = createTransport();
  const error = new Error('No player instance');
  await transport.play();
  players.streaming.play = () => Promise.reject(error);

  await transport.seek(4000);

  expect(listener.onError).toHaveBeenCalledWith(error);
});
