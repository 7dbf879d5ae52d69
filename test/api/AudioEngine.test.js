import {AudioEngine} from '../../src/api/AudioEngine';
import {createFakeAudioLibraries} from '../fakes/audio_libraries';

function createEngine() {
  const device = createFakeAudioLibraries({platform: global.TEST_PLATFORM});
  return {device, audioEngine: new AudioEngine(device)};
}

it('revokes the previous holder', async () => {
  const {audioEngine} = createEngine();
  const onRevoked = jest.fn();
  await audioEngine.acquire(onRevoked);

  await audioEngine.acquire(() => {});

  expect(onRevoked).toHaveBeenCalledTimes(1);
});

it('ignores the release of a revoked holder', async () => {
  const {audioEngine} = createEngine();
  const first = await audioEngine.acquire(() => {});
  const second = await audioEngine.acquire(() => {});

  first.release();
  await jest.advanceTimersByTimeAsync(1000);

  expect(second.context.state).toBe('running');
});

it('gives the session and the audio focus back when idle', async () => {
  const {audioEngine, device} = createEngine();
  const {context, release} = await audioEngine.acquire(() => {});

  release();
  await jest.advanceTimersByTimeAsync(1000);

  expect(context.state).toBe('suspended');
  expect(device.audioSession).toMatchObject({
    isActive: false,
    isObservingInterruptions: false,
  });
});

it('refuses playback during a recording', async () => {
  const {audioEngine} = createEngine();
  await audioEngine.acquireForRecording(() => {});

  await expect(audioEngine.acquire(() => {})).rejects.toThrow(
    'held by a recording',
  );
});
