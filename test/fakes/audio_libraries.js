export function createFakeAudioLibraries() {
  return {};
}
