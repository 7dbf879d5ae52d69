import {buildM4a} from '../fakes/audio/m4a_file';
import {AUDIO_PATH, METADATA_PATH, RECORDING_ID} from './sample_ids';

export const OTHER_RECORDING_ID = '16fd2706-8baf-433b-82eb-8c7fada847da';

/** Returns the files of a note "song.md" with two recordings. */
export function createRecordingFiles({durationMs = 10000, metadata} = {}) {
  return {
    'song.md': `line one\n{{audio:${RECORDING_ID}}}\n{{audio:${OTHER_RECORDING_ID}}}\n`,
    [AUDIO_PATH]: buildM4a({durationMs}),
    [`media/${OTHER_RECORDING_ID}.m4a`]: buildM4a({durationMs: 4000}),
    ...(metadata && {[METADATA_PATH]: JSON.stringify(metadata)}),
  };
}

/** Returns which of the two audio libraries a listener would hear. */
export function getAudibleOutputs(device) {
  const context = device.AudioContext.instances.at(-1);
  return [
    ...(device.getPlayerMedia()?.isPlaying() ? ['stream'] : []),
    ...(context?.soundingSources.map(() => 'buffer') ?? []),
  ];
}
