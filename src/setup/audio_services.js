import {AudioEngine} from '../api/AudioEngine';

export function createAudioServices(device) {
  return {audioEngine: new AudioEngine(device)};
}

export async function startAudioServices() {}
