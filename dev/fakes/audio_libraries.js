import {parseFileUrl} from '../../test/fakes/audio/audio_context';
import {createFakeAudioLibraries} from '../../test/fakes/audio_libraries';
import {openElementMedia} from './audio/element_media';
import {createBrowserMicrophone} from './audio/microphone';

/** The browser's AudioContext with audio-api's name for the end handler. */
class BrowserAudioContext extends AudioContext {
  createBufferSource() {
    const source = super.createBufferSource();
    source.onended = event => source.onEnded?.(event);
    return source;
  }
}

async function decodeFile(volume, url, sampleRate) {
  const bytes = await volume.readFile(parseFileUrl(url));
  const decoder = new OfflineAudioContext({length: 1, sampleRate});
  return decoder.decodeAudioData(new Uint8Array(bytes).buffer);
}

/** The iOS fakes of the tests, on the real microphone and speakers. */
export function createBrowserAudioLibraries({
  volume,
  isMicrophoneBlocked,
  openMedia = openElementMedia,
}) {
  return {
    ...createFakeAudioLibraries({
      platform: 'ios',
      volume,
      isMicrophoneBlocked,
      microphone: createBrowserMicrophone(),
      openMedia,
    }),
    AudioContext: BrowserAudioContext,
    decodeAudioData: (url, sampleRate) => decodeFile(volume, url, sampleRate),
  };
}
