import {parseFileUrl} from '../../test/fakes/audio/audio_context';
import {createFakeAudioLibraries} from '../../test/fakes/audio_libraries';
import {openElementMedia} from './audio/element_media';
import {createBrowserMicrophone} from './audio/microphone';

/** The browser's AudioContext with audio-api's additions. */
function createAudioContextClass(volume) {
  return class extends AudioContext {
    async decodeAudioData(url) {
      const bytes = await volume.readFile(parseFileUrl(url));
      return super.decodeAudioData(new Uint8Array(bytes).buffer);
    }

    createBufferSource() {
      const source = super.createBufferSource();
      source.onended = event => source.onEnded?.(event);
      return source;
    }
  };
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
    AudioContext: createAudioContextClass(volume),
  };
}
