export function createAudioServices() {
  return {};
}

export async function startAudioServices() {}
